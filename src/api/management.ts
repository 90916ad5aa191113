import {managementRoutes} from '../../domain/api/management';
import {baseApi, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

const managementApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getManagementOverview: defineQuery(build, managementRoutes.getManagementOverview, {
      tags: ['Organization', 'Event'],
      isStored: true,
    }),
    getEventStatistics: defineQuery(build, managementRoutes.getEventStatistics, {
      tags: ['Order', 'CheckIn'],
      isStored: true,
    }),
  }),
});

export function useManagementOverview(pollingInterval = 0) {
  return useStoredResponse(
    managementRoutes.getManagementOverview,
    {},
    managementApi.useGetManagementOverviewQuery(undefined, {pollingInterval, skipPollingIfUnfocused: true}),
  );
}

export function useEventStatistics(eventId: string, pollingInterval = 0) {
  const request = {params: {id: eventId}};
  return useStoredResponse(
    managementRoutes.getEventStatistics,
    request,
    managementApi.useGetEventStatisticsQuery(request, {pollingInterval, skipPollingIfUnfocused: true}),
  );
}
