import {organizationRoutes} from '../../../domain/api/organizations';
import {teamRoutes} from '../../../domain/api/team';
import {handleRoute} from '../../http/handler';
import {getOrganization} from './queries';
import {createOrganization, updateOrganization} from './service';
import {createMembership, deleteMembership, updateMembership} from './team';
import {listMembers, listRoleChanges} from './teamQueries';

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

  handleRoute(organizationRoutes.createMembership, ({context, user, grant, body}) =>
    createMembership(context, {user, grant}, body),
  ),

  handleRoute(teamRoutes.getTeam, async ({context: {db}, params}) => ({
    items: await listMembers(db, params.id),
    history: await listRoleChanges(db, params.id),
  })),

  handleRoute(teamRoutes.updateMembership, ({context, user, grant, params, body}) =>
    updateMembership(context, {user, grant}, params.id, body),
  ),

  handleRoute(teamRoutes.deleteMembership, ({context, user, grant, params}) =>
    deleteMembership(context, {user, grant}, params.id),
  ),
];
