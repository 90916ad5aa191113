import {registrationRoutes} from '../../../domain/api/registrations';
import {streamDownload} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getEventSummary} from '../events/queries';
import {generateRegistrationCsv} from './export';
import {createManualRegistration} from './manualRegistration';
import {
  buildRegistrationIndex,
  decideRegistrations,
  getRegistration,
  listRegistrations,
  resendConfirmation,
} from './service';

export const routes = [
  handleRoute(registrationRoutes.createManualRegistration, ({context, user, params, body, idempotencyKey}) =>
    createManualRegistration(context, {...body, eventId: params.id, actorId: user.id}, idempotencyKey),
  ),

  handleRoute(registrationRoutes.listRegistrations, ({context, params, query}) =>
    listRegistrations(context, params.id, query),
  ),

  handleRoute(registrationRoutes.getRegistrationIndex, async ({context, params}) => ({
    items: await buildRegistrationIndex(context, params.id),
  })),

  handleRoute(registrationRoutes.exportRegistrations, async ({context, params, query, response}) => {
    const event = await getEventSummary(context.db, params.id);
    await streamDownload(
      response,
      `${event.title} registrations.csv`,
      generateRegistrationCsv(context, event, query),
    );
  }),

  handleRoute(registrationRoutes.decideRegistrations, ({context, user, params, body}) =>
    decideRegistrations(context, params.id, user.id, body),
  ),

  handleRoute(registrationRoutes.getRegistration, ({context, params}) => getRegistration(context, params.id)),

  handleRoute(registrationRoutes.resendConfirmation, ({context, user, params}) =>
    resendConfirmation(context, params.id, user.id),
  ),
];
