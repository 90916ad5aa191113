import {useMemo} from 'react';
import {programRoutes, type Program} from '../../domain/api/program';
import {buildRoutePath} from '../../domain/api/route';
import {buildProgramIndex, type ProgramIndex} from '../../domain/program/programIndex';
import {getCurrentUserStorage} from '../store/authThunks';
import type {AppThunk, CoreState} from '../store/dependencies';
import {getLocalRecordKey, loadLocalRecord, saveLocalRecord} from '../store/localRecordsSlice';
import {isAccessError} from './apiError';
import {baseApi, STORED_RESPONSE_RECORD} from './baseApi';
import {storeMapImage} from './mapImage';
import {runQueryThunk} from './runQueryThunk';
import {sendRequest} from './sendRequest';
import {useStoredResponse, type QueryState} from './useStoredResponse';

const NOT_MODIFIED_STATUS = 304;

function getProgramPath(eventId: string): string {
  return buildRoutePath(programRoutes.getProgram, {params: {id: eventId}});
}

/** Undefined until the record has been read, and null when none is stored. */
export function selectStoredProgram(
  state: CoreState & {localRecords?: Record<string, unknown>},
  eventId: string,
) {
  return state.localRecords?.[getLocalRecordKey(STORED_RESPONSE_RECORD, getProgramPath(eventId))] as
    Program | null | undefined;
}

/** Downloads the program unless the stored one is current, and stores it with its floor plan. */
function refreshProgram(eventId: string): AppThunk<Promise<Program>> {
  return async (dispatch, getState) => {
    const path = getProgramPath(eventId);
    const userStorage = dispatch(getCurrentUserStorage());
    if (selectStoredProgram(getState(), eventId) === undefined) {
      await dispatch(loadLocalRecord(STORED_RESPONSE_RECORD, path));
    }
    const storedProgram = selectStoredProgram(getState(), eventId);
    const storeProgram = async (program: Program | null) => {
      if (userStorage === dispatch(getCurrentUserStorage())) {
        dispatch(storeMapImage(eventId, program?.mapImage)).catch(console.warn);
        if (program !== storedProgram) {
          await dispatch(saveLocalRecord(STORED_RESPONSE_RECORD, program, path)).catch(console.warn);
        }
      }
    };
    try {
      const {status, data} = await dispatch(
        sendRequest({
          route: programRoutes.getProgram,
          params: {id: eventId},
          headers: storedProgram ? {'If-None-Match': storedProgram.version} : undefined,
        }),
      );
      const program = storedProgram && status === NOT_MODIFIED_STATUS ? storedProgram : (data as Program);
      await storeProgram(program);
      return program;
    } catch (error) {
      if (isAccessError(error)) {
        await storeProgram(null);
      }
      throw error;
    }
  };
}

export const programApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProgram: build.query<Program, string>({
      queryFn: (eventId, {dispatch}) => runQueryThunk(dispatch, refreshProgram(eventId)),
      providesTags: ['Program', 'Event'],
      structuralSharing: false,
    }),
  }),
});

export function refetchProgram(eventId: string) {
  return programApi.endpoints.getProgram.initiate(eventId, {subscribe: false, forceRefetch: true});
}

const indexesByEventId = new Map<string, ProgramIndex>();

/** Every caller gets the same index for one version of a program. */
export function getProgramIndex(program: Program): ProgramIndex {
  const cachedIndex = indexesByEventId.get(program.event.id);
  const index = cachedIndex?.version === program.version ? cachedIndex : buildProgramIndex(program);
  indexesByEventId.set(program.event.id, index);
  return index;
}

export function useProgram(eventId: string): QueryState<ProgramIndex> {
  const {data, error, isFetching, refetch} = useStoredResponse(
    programRoutes.getProgram,
    {params: {id: eventId}},
    programApi.useGetProgramQuery(eventId),
  );
  return {data: useMemo(() => data && getProgramIndex(data), [data]), error, isFetching, refetch};
}
