import {managementRoutes} from '../../../domain/api/management';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {handleRoute} from '../../http/handler';
import {getEventStatistics, listManagedEvents, listManagedOrganizations} from './queries';

export const routes = [
  handleRoute(managementRoutes.getManagementOverview, async ({context: {db}, user}) => {
    const organizations = await listManagedOrganizations(db, user.id);
    return {organizations, events: organizations.length > 0 ? await listManagedEvents(db, user.id) : []};
  }),

  handleRoute(managementRoutes.getEventStatistics, async ({context, grant, params}) => {
    const statistics = await getEventStatistics(context.db, params.id);
    return hasAnyRole(grant.roles, ORGANIZER_ROLES) ? statistics : {...statistics, ticketSales: null};
  }),
];
