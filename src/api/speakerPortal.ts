import {speakerPortalRoutes} from '../../domain/api/speakerPortal';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

export const speakerPortalApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOwnSpeakers: defineQuery(build, speakerPortalRoutes.listOwnSpeakers, {
      tags: ['Program'],
      isStored: true,
    }),
    listSpeakers: defineQuery(build, speakerPortalRoutes.listSpeakers, {tags: ['Program']}),
    getSpeakerPortal: defineQuery(build, speakerPortalRoutes.getSpeakerPortal, {
      tags: ['Program'],
      isStored: true,
    }),
    inviteSpeaker: defineMutation(build, speakerPortalRoutes.inviteSpeaker, ['Program']),
    remindSpeakers: defineMutation(build, speakerPortalRoutes.remindSpeakers, ['Program']),
    deleteSlides: defineMutation(build, speakerPortalRoutes.deleteSlides, ['Program']),
  }),
});

export function useOwnSpeakers() {
  return useStoredResponse(
    speakerPortalRoutes.listOwnSpeakers,
    {},
    speakerPortalApi.useListOwnSpeakersQuery(),
  );
}

export function useSpeakerPortal(speakerId: string) {
  const request = {params: {id: speakerId}};
  return useStoredResponse(
    speakerPortalRoutes.getSpeakerPortal,
    request,
    speakerPortalApi.useGetSpeakerPortalQuery(request),
  );
}
