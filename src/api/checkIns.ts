import {checkInRoutes, type CheckInLogQuery} from '../../domain/api/checkIns';
import type {RouteResponse} from '../../domain/api/route';
import {baseApi, defineMutation} from './baseApi';

type CheckInLogPage = RouteResponse<typeof checkInRoutes.listCheckInLog>;

export const checkInApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCheckInLog: build.infiniteQuery<
      CheckInLogPage,
      {eventId: string; filter: CheckInLogQuery['filter']},
      string
    >({
      infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
      query: ({queryArg: {eventId, filter}, pageParam}) => ({
        route: checkInRoutes.listCheckInLog,
        params: {id: eventId},
        query: {filter, cursor: pageParam || undefined},
      }),
      providesTags: ['CheckIn'],
    }),
    mergeCheckIns: defineMutation(build, checkInRoutes.mergeCheckIns, ['CheckIn', 'Ticket']),
    resetStaffPin: defineMutation(build, checkInRoutes.resetStaffPin),
  }),
});
