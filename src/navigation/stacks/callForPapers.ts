import {AbstractDecisionScreen} from '../../screens/CallForPapers/AbstractDecisionScreen';
import {AbstractEditorScreen} from '../../screens/CallForPapers/AbstractEditorScreen';
import {CallForPapersScreen} from '../../screens/CallForPapers/CallForPapersScreen';
import {CfpOverviewScreen} from '../../screens/CallForPapers/CfpOverviewScreen';
import {CfpSetupScreen} from '../../screens/CallForPapers/CfpSetupScreen';
import {RankingScreen} from '../../screens/CallForPapers/RankingScreen';
import {ReviewersScreen} from '../../screens/CallForPapers/ReviewersScreen';
import {ReviewQueueScreen} from '../../screens/Review/ReviewQueueScreen';
import {ReviewScreen} from '../../screens/Review/ReviewScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    CallForPapers: {eventId: string};
    AbstractEditor: {eventId: string; abstractId?: string};
    CfpOverview: {eventId: string};
    CfpSetup: {eventId: string};
    Reviewers: {eventId: string; orgId: string};
    Ranking: {eventId: string};
    AbstractDecision: {abstractId: string};
    ReviewQueue: {eventId: string};
    Review: {eventId: string; abstractId: string};
  }
}

export const cfpScreens = [
  defineScreen('CallForPapers', CallForPapersScreen, {linkPath: 'events/:eventId/cfp'}),
  defineScreen('AbstractEditor', AbstractEditorScreen),
  defineScreen('CfpOverview', CfpOverviewScreen, {linkPath: 'events/:eventId/manage/cfp'}),
  defineScreen('CfpSetup', CfpSetupScreen),
  defineScreen('Reviewers', ReviewersScreen),
  defineScreen('Ranking', RankingScreen, {linkPath: 'events/:eventId/manage/ranking'}),
  defineScreen('AbstractDecision', AbstractDecisionScreen),
  defineScreen('ReviewQueue', ReviewQueueScreen, {linkPath: 'events/:eventId/reviews'}),
  defineScreen('Review', ReviewScreen),
];
