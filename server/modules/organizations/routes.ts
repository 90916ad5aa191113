import {organizationRoutes} from '../../../domain/api/organizations';
import {handleRoute} from '../../http/handler';
import {createMembership, createOrganization} from './service';

export const routes = [
  handleRoute(organizationRoutes.createOrganization, ({context, user, body, idempotencyKey}) =>
    createOrganization(context, user, body, idempotencyKey),
  ),

  handleRoute(organizationRoutes.createMembership, ({context, grant, body}) =>
    createMembership(context, grant, body),
  ),
];
