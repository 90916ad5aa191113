import {leadRoutes} from '../../../domain/api/leads';
import {sendDownload} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getEventSummary} from '../events/queries';
import {getSponsor} from '../sponsors/queries';
import {authorizeRep, authorizeSponsorActor} from '../sponsors/service';
import {renderLeadCsv} from './export';
import {deleteLead, listLeads} from './queries';
import {captureLead, updateLeadNote} from './service';

export const routes = [
  handleRoute(leadRoutes.captureLead, ({context, user, params, body}) =>
    captureLead(context, params.id, user.id, body),
  ),

  handleRoute(leadRoutes.listLeads, async ({context: {db}, user, params}) => {
    await authorizeRep(db, params.id, user.id);
    return {items: await listLeads(db, params.id)};
  }),

  handleRoute(leadRoutes.exportLeads, async request => {
    const {db} = request.context;
    await authorizeSponsorActor(request);
    const {id, name, eventId} = await getSponsor(db, request.params.id);
    const {timezone} = await getEventSummary(db, eventId);
    sendDownload(request.response, `${name} leads.csv`, renderLeadCsv(await listLeads(db, id), timezone));
  }),

  handleRoute(leadRoutes.updateLeadNote, async ({context: {db}, user, params, body}) => {
    await authorizeRep(db, params.id, user.id);
    return updateLeadNote(db, params.id, params.leadId, body);
  }),

  handleRoute(leadRoutes.deleteLead, async ({context: {db}, user, params}) => {
    await authorizeRep(db, params.id, user.id);
    await deleteLead(db, params.id, params.leadId);
  }),
];
