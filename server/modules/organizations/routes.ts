import {organizationRoutes} from '../../../domain/api/organizations';
import {handleRoute} from '../../http/handler';
import {getOrganization} from './queries';
import {createMembership, createOrganization, updateOrganization} from './service';

export const routes = [
  handleRoute(organizationRoutes.createOrganization, ({context, user, body, idempotencyKey}) =>
    createOrganization(context, user, body, idempotencyKey),
  ),

  handleRoute(organizationRoutes.getOrganization, ({context, params}) =>
    getOrganization(context.db, params.id),
  ),

  handleRoute(organizationRoutes.updateOrganization, ({context, params, body}) =>
    updateOrganization(context, params.id, body),
  ),

  handleRoute(organizationRoutes.createMembership, ({context, grant, body}) =>
    createMembership(context, grant, body),
  ),
];
