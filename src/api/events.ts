import {eventRoutes} from '../../domain/api/events';
import {baseApi, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

export const eventApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getEvent: defineQuery(build, eventRoutes.getEvent, {tags: ['Event'], isStored: true}),
  }),
});

export function useEvent(idOrCode: string) {
  const request = {params: {idOrCode}};
  return useStoredResponse(eventRoutes.getEvent, request, eventApi.useGetEventQuery(request));
}
