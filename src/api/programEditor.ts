import {programRoutes} from '../../domain/api/program';
import {baseApi, defineMutation, defineQuery} from './baseApi';

export const programEditorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProgramManagement: defineQuery(build, programRoutes.getProgramManagement, {tags: ['Program']}),
    createRoom: defineMutation(build, programRoutes.createRoom, ['Program', 'Event']),
    updateRoom: defineMutation(build, programRoutes.updateRoom, ['Program']),
    deleteRoom: defineMutation(build, programRoutes.deleteRoom, ['Program']),
    createTrack: defineMutation(build, programRoutes.createTrack, ['Program']),
    updateTrack: defineMutation(build, programRoutes.updateTrack, ['Program']),
    deleteTrack: defineMutation(build, programRoutes.deleteTrack, ['Program']),
    createSpeaker: defineMutation(build, programRoutes.createSpeaker, ['Program']),
    updateSpeaker: defineMutation(build, programRoutes.updateSpeaker, ['Program']),
    deleteSpeaker: defineMutation(build, programRoutes.deleteSpeaker, ['Program']),
    createSession: defineMutation(build, programRoutes.createSession, ['Program', 'Event']),
    updateSession: defineMutation(build, programRoutes.updateSession, ['Program']),
    deleteSession: defineMutation(build, programRoutes.deleteSession, ['Program', 'Event']),
  }),
});

/** By session ID; undefined until loaded. */
export function useScheduleItemCounts(eventId: string): Record<string, number> | undefined {
  return programEditorApi.useGetProgramManagementQuery({params: {id: eventId}}).data?.scheduleItemCounts;
}
