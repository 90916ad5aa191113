import {certificateRoutes} from '../../domain/api/certificates';
import type {RouteParams, RouteResponse} from '../../domain/api/route';
import {surveyRoutes} from '../../domain/api/surveys';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

type CommentRoute = typeof surveyRoutes.listSurveyComments;

export const surveyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSurvey: defineQuery(build, surveyRoutes.getSurvey, {tags: ['Survey', 'Ticket'], isStored: true}),
    saveSurvey: defineMutation(build, surveyRoutes.saveSurvey, ['Survey']),
    submitSurveyResponse: defineMutation(build, surveyRoutes.submitSurveyResponse, ['Survey']),
    recordOnlineAttendance: defineMutation(build, certificateRoutes.recordOnlineAttendance, ['Ticket']),
    listSurveyComments: build.infiniteQuery<
      RouteResponse<CommentRoute>,
      RouteParams<CommentRoute>,
      string | null
    >({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      query: ({queryArg, pageParam}) => ({
        route: surveyRoutes.listSurveyComments,
        params: queryArg,
        query: {cursor: pageParam},
      }),
    }),
  }),
});

export function useSurvey(eventId: string) {
  const request = {params: {id: eventId}};
  return useStoredResponse(surveyRoutes.getSurvey, request, surveyApi.useGetSurveyQuery(request));
}
