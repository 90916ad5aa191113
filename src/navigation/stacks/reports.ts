import {PlanScreen} from '../../screens/Plan/PlanScreen';
import {ReportsScreen} from '../../screens/Reports/ReportsScreen';
import {SurveyCommentsScreen} from '../../screens/Reports/SurveyCommentsScreen';
import {SurveyEditorScreen} from '../../screens/Survey/SurveyEditorScreen';
import {SurveyScreen} from '../../screens/Survey/SurveyScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Survey: {eventId: string};
    SurveyEditor: {eventId: string};
    SurveyComments: {eventId: string; questionId: string; questionLabel: string};
    Reports: {eventId: string};
    Plan: {orgId: string};
  }
}

export const reportScreens = [
  defineScreen('Survey', SurveyScreen, {linkPath: 'events/:eventId/survey'}),
  defineScreen('SurveyEditor', SurveyEditorScreen),
  defineScreen('SurveyComments', SurveyCommentsScreen),
  defineScreen('Reports', ReportsScreen, {linkPath: 'events/:eventId/report'}),
  defineScreen('Plan', PlanScreen, {linkPath: 'orgs/:orgId/plan'}),
];
