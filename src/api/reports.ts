import {reportRoutes} from '../../domain/api/reports';
import {baseApi, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

const reportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReport: defineQuery(build, reportRoutes.getReport, {tags: ['Survey'], isStored: true}),
  }),
});

export function useReport(eventId: string, pollingInterval: number) {
  const request = {params: {id: eventId}};
  return useStoredResponse(
    reportRoutes.getReport,
    request,
    reportApi.useGetReportQuery(request, {pollingInterval, skipPollingIfUnfocused: true}),
  );
}
