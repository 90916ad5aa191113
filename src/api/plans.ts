import {planRoutes} from '../../domain/api/plans';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

export const planApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPlan: defineQuery(build, planRoutes.getPlan, {tags: ['Organization', 'Event'], isStored: true}),
    startTrial: defineMutation(build, planRoutes.startTrial, ['Organization']),
    recordSubscription: defineMutation(build, planRoutes.recordSubscription, ['Organization']),
    requestDiscount: defineMutation(build, planRoutes.requestDiscount, ['Organization']),
  }),
});

export function usePlan(orgId: string) {
  const request = {params: {id: orgId}};
  return useStoredResponse(planRoutes.getPlan, request, planApi.useGetPlanQuery(request));
}
