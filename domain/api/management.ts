import {z} from 'zod';
import {CHECK_IN_ROLES, ROLES} from '../roles';
import {AUTHENTICATED_ACCESS, requireRole} from './access';
import {eventSummarySchema} from './events';
import {organizationSchema} from './organizations';
import {idSchema} from './primitives';
import {defineRoute} from './route';

const rolesSchema = z.array(z.enum(ROLES));

const managedOrganizationSchema = organizationSchema.pick({id: true, name: true, logoUrl: true}).extend({
  /** The caller's roles that cover the whole organization; empty when they have only roles for single events. */
  roles: rolesSchema,
  /** All of the caller's memberships in it. */
  membershipIds: z.array(idSchema),
});
export type ManagedOrganization = z.infer<typeof managedOrganizationSchema>;

const managedEventSchema = eventSummarySchema.extend({
  roles: rolesSchema,
  /** Tickets that are not void. This and `pendingApprovalCount` are 0 for a reviewer or sponsor. */
  ticketCount: z.int(),
  pendingApprovalCount: z.int(),
});
export type ManagedEvent = z.infer<typeof managedEventSchema>;

const managementOverviewSchema = z.object({
  organizations: z.array(managedOrganizationSchema),
  events: z.array(managedEventSchema),
});

const eventStatisticsSchema = z.object({
  /** Tickets that are not void. */
  ticketCount: z.int(),
  checkedInCount: z.int(),
  pendingApprovalCount: z.int(),
  /** Null for a caller who is not an organizer. */
  ticketSales: z.object({netCents: z.int(), failedRefundCount: z.int()}).nullable(),
});
export type EventStatistics = z.infer<typeof eventStatisticsSchema>;

export const managementRoutes = {
  getManagementOverview: defineRoute({
    method: 'get',
    path: '/me/management',
    summary: 'List the organizations and events in which the caller has a role',
    access: AUTHENTICATED_ACCESS,
    response: managementOverviewSchema,
  }),
  getEventStatistics: defineRoute({
    method: 'get',
    path: '/events/:id/statistics',
    summary: 'Get the figures on an event’s dashboard',
    access: requireRole(CHECK_IN_ROLES, 'event'),
    response: eventStatisticsSchema,
  }),
};
