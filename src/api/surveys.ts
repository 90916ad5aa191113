import {certificateRoutes} from '../../domain/api/certificates';
import {surveyRoutes} from '../../domain/api/surveys';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {defineCursorQuery} from './cursorLists';
import {useStoredResponse} from './useStoredResponse';

export const surveyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSurvey: defineQuery(build, surveyRoutes.getSurvey, {tags: ['Survey', 'Ticket'], isStored: true}),
    saveSurvey: defineMutation(build, surveyRoutes.saveSurvey, ['Survey']),
    submitSurveyResponse: defineMutation(build, surveyRoutes.submitSurveyResponse, ['Survey']),
    recordOnlineAttendance: defineMutation(build, certificateRoutes.recordOnlineAttendance, ['Ticket']),
    listSurveyComments: defineCursorQuery(build, surveyRoutes.listSurveyComments),
  }),
});

export function useSurvey(eventId: string) {
  const request = {params: {id: eventId}};
  return useStoredResponse(surveyRoutes.getSurvey, request, surveyApi.useGetSurveyQuery(request));
}
