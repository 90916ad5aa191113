import {surveyRoutes} from '../../../domain/api/surveys';
import {handleRoute} from '../../http/handler';
import {listCommentPage} from './results';
import {getSurvey, saveSurvey, submitSurveyResponse} from './service';

export const routes = [
  handleRoute(surveyRoutes.getSurvey, ({context, params, user}) => getSurvey(context, params.id, user.id)),

  handleRoute(surveyRoutes.saveSurvey, async ({context, params, user, body}) => {
    await saveSurvey(context, params.id, user.id, body);
    return getSurvey(context, params.id, user.id);
  }),

  handleRoute(surveyRoutes.submitSurveyResponse, async ({context, params, user, body, idempotencyKey}) => {
    await submitSurveyResponse(context, params.id, user.id, body.answers, idempotencyKey);
    return getSurvey(context, params.id, user.id);
  }),

  handleRoute(surveyRoutes.listSurveyComments, ({context, params, query}) =>
    listCommentPage(context.db, params.id, params.questionId, query.cursor),
  ),
];
