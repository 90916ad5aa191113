import type {Response} from 'express';
import {PASS_MEDIA_TYPE, walletRoutes} from '../../../domain/api/wallet';
import {handleRoute} from '../../http/handler';
import {prepareHeldPass, prepareLinkedPass, type PreparedPass} from './passes';
import {deleteRegistration} from './registrationQueries';
import {authenticatePassRequest, listChangedPasses, prepareIssuedPass, registerDevice} from './webService';

const MAX_LOG_ENTRIES = 10;
const MAX_LOG_ENTRY_LENGTH = 500;

async function sendPass(response: Response, pass: PreparedPass): Promise<void> {
  const archive = await pass.loadArchive();
  response
    .attachment('ticket.pkpass')
    .type(PASS_MEDIA_TYPE)
    .set('Last-Modified', new Date(pass.modifiedAt).toUTCString())
    .send(archive);
}

export const routes = [
  handleRoute(walletRoutes.getTicketPass, async ({context, user, params, response}) =>
    sendPass(response, await prepareHeldPass(context, params.id, user.id)),
  ),

  handleRoute(walletRoutes.getLinkedPass, async ({context, params, response}) =>
    sendPass(response, await prepareLinkedPass(context, params.ticketId, params.token)),
  ),

  handleRoute(walletRoutes.registerWalletDevice, async ({context, params, body, request, response}) => {
    authenticatePassRequest(context, params, request.headers.authorization);
    response.sendStatus((await registerDevice(context, params, body.pushToken)) ? 201 : 200);
  }),

  handleRoute(walletRoutes.unregisterWalletDevice, async ({context, params, request, response}) => {
    authenticatePassRequest(context, params, request.headers.authorization);
    await deleteRegistration(context.db, params);
    response.sendStatus(200);
  }),

  handleRoute(walletRoutes.listChangedPasses, async ({context, params, query, response}) => {
    const changes = await listChangedPasses(context, params, query.passesUpdatedSince);
    response.status(changes.serialNumbers.length > 0 ? 200 : 204);
    return changes;
  }),

  handleRoute(walletRoutes.getLatestPass, async ({context, params, request, response}) => {
    authenticatePassRequest(context, params, request.headers.authorization);
    const pass = await prepareIssuedPass(context, params.serialNumber);
    // request.fresh would be false for a client that also sends Cache-Control: no-cache.
    if (Date.parse(request.headers['if-modified-since'] ?? '') >= Date.parse(pass.modifiedAt)) {
      response.sendStatus(304);
    } else {
      await sendPass(response, pass);
    }
  }),

  handleRoute(walletRoutes.logWalletErrors, ({context, body, response}) => {
    const entries = body.logs.slice(0, MAX_LOG_ENTRIES).map(entry => entry.slice(0, MAX_LOG_ENTRY_LENGTH));
    context.logger.warn({entries}, 'wallet client reported errors');
    response.sendStatus(200);
  }),
];
