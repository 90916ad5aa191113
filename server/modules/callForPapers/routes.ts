import {cfpRoutes} from '../../../domain/api/callForPapers';
import {decisionRoutes} from '../../../domain/api/decisions';
import {reviewRoutes} from '../../../domain/api/reviews';
import {sendDownload} from '../../http/download';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {getVisibleEvent} from '../events/service';
import {listOwnAbstracts} from './abstractQueries';
import {createAbstract, deleteAbstract, listVisibleAbstracts, updateAbstract} from './abstracts';
import {assignReviewers, getAssignmentOverview, saveAssignmentSettings} from './assignments';
import {getCfp, saveCfp} from './cfp';
import {findAbstractDetail, listRankedAbstracts, listRankingExportRows} from './decisionQueries';
import {saveDecisions, sendDecisions} from './decisions';
import {renderRankingCsv} from './rankingExport';
import {listReviewQueue} from './reviewQueries';
import {getReviewTask, saveReview} from './reviews';
import {scheduleAbstract} from './scheduling';

export const routes = [
  handleRoute(cfpRoutes.saveCfp, ({context, params, body}) => saveCfp(context, params.id, body)),

  handleRoute(cfpRoutes.getCfp, async ({context, user, params}) => {
    await getVisibleEvent(context, params.id, user?.id ?? null);
    return getCfp(context, params.id);
  }),

  handleRoute(cfpRoutes.createAbstract, ({context, user, params, body, idempotencyKey}) =>
    createAbstract(context, {eventId: params.id, userId: user.id}, body, idempotencyKey),
  ),

  handleRoute(cfpRoutes.updateAbstract, ({context, params, body}) =>
    updateAbstract(context, params.id, body),
  ),

  handleRoute(cfpRoutes.deleteAbstract, ({context, params}) => deleteAbstract(context, params.id)),

  handleRoute(cfpRoutes.listAbstracts, async ({context, user, params}) => ({
    items: await listVisibleAbstracts(context, params.id, user.id),
  })),

  handleRoute(cfpRoutes.listOwnAbstracts, async ({context, user}) => ({
    items: await listOwnAbstracts(context.db, user.id),
  })),

  handleRoute(reviewRoutes.getReviewQueue, async ({context, user, params}) => ({
    items: await listReviewQueue(context.db, params.id, user.id),
  })),

  handleRoute(reviewRoutes.getReviewTask, ({context, user, params}) =>
    getReviewTask(context, params.id, user.id),
  ),

  handleRoute(reviewRoutes.saveReview, ({context, user, params, body}) =>
    saveReview(context, params.id, user.id, body),
  ),

  handleRoute(reviewRoutes.getAssignments, ({context, params}) => getAssignmentOverview(context, params.id)),

  handleRoute(reviewRoutes.saveAssignments, async ({context, params, body}) => {
    await saveAssignmentSettings(context, params.id, body);
    return getAssignmentOverview(context, params.id);
  }),

  handleRoute(reviewRoutes.assignReviewers, ({context, params, body}) =>
    assignReviewers(context, params.id, body.reviewerIds),
  ),

  handleRoute(decisionRoutes.getRanking, async ({context, params}) => ({
    items: await listRankedAbstracts(context.db, params.id),
  })),

  handleRoute(decisionRoutes.exportRanking, async ({context, params, response}) =>
    sendDownload(
      response,
      'Abstracts.csv',
      renderRankingCsv(await listRankingExportRows(context.db, params.id)),
    ),
  ),

  handleRoute(decisionRoutes.getAbstractDetail, async ({context, params}) =>
    requireFound(await findAbstractDetail(context.db, params.id), 'This abstract is no longer submitted.'),
  ),

  handleRoute(decisionRoutes.saveDecisions, ({context, params, body}) =>
    saveDecisions(context, params.id, body.abstractIds, body.decision),
  ),

  handleRoute(decisionRoutes.sendDecisions, async ({context, params}) => ({
    sentCount: await sendDecisions(context, params.id),
  })),

  handleRoute(decisionRoutes.scheduleAbstract, ({context, params, body}) =>
    scheduleAbstract(context, params.id, body),
  ),
];
