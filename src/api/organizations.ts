import {organizationRoutes} from '../../domain/api/organizations';
import {payoutRoutes} from '../../domain/api/payouts';
import {teamRoutes} from '../../domain/api/team';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

export const organizationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createOrganization: defineMutation(build, organizationRoutes.createOrganization, ['Organization']),
    getOrganization: defineQuery(build, organizationRoutes.getOrganization, {
      tags: ['Organization'],
      isStored: true,
    }),
    updateOrganization: defineMutation(build, organizationRoutes.updateOrganization, [
      'Organization',
      'Event',
    ]),
    getTeam: defineQuery(build, teamRoutes.getTeam, {tags: ['Organization']}),
    createMembership: defineMutation(build, organizationRoutes.createMembership, ['Organization']),
    updateMembership: defineMutation(build, teamRoutes.updateMembership, ['Organization', 'Event']),
    deleteMembership: defineMutation(build, teamRoutes.deleteMembership, ['Organization', 'Event']),
    getPayoutSummary: defineQuery(build, payoutRoutes.getPayoutSummary, {tags: ['Organization', 'Payment']}),
    createPayoutAccount: defineMutation(build, organizationRoutes.createPayoutAccount, [
      'Organization',
      'Event',
    ]),
  }),
});

export function useOrganization(orgId: string) {
  const request = {params: {id: orgId}};
  return useStoredResponse(
    organizationRoutes.getOrganization,
    request,
    organizationApi.useGetOrganizationQuery(request),
  );
}
