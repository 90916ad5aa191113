import {organizationRoutes} from '../../domain/api/organizations';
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
