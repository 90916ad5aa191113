import {registrationRoutes} from '../../../domain/api/registrations';
import {handleRoute} from '../../http/handler';
import {createManualRegistration} from './manualRegistration';

export const routes = [
  handleRoute(registrationRoutes.createManualRegistration, ({context, user, params, body, idempotencyKey}) =>
    createManualRegistration(context, {...body, eventId: params.id, actorId: user.id}, idempotencyKey),
  ),
];
