import {scheduleRoutes} from '../../domain/api/schedule';
import {exchangeScheduleChanges} from '../store/scheduleThunks';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {runQueryThunk} from './runQueryThunk';

export const scheduleApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** A query, so that it polls, runs on reconnect and never runs twice at once. Its result is in `scheduleSlice`. */
    syncSchedule: build.query<null, void>({
      queryFn: (_argument, {dispatch}) => runQueryThunk(dispatch, exchangeScheduleChanges()),
      providesTags: ['Program'],
    }),
    getCalendarSubscription: defineQuery(build, scheduleRoutes.getCalendarSubscription, {tags: ['Program']}),
    createCalendarSubscription: defineMutation(build, scheduleRoutes.createCalendarSubscription, ['Program']),
    revokeCalendarSubscription: defineMutation(build, scheduleRoutes.revokeCalendarSubscription, ['Program']),
  }),
});

export function syncSchedule() {
  return scheduleApi.endpoints.syncSchedule.initiate(undefined, {subscribe: false, forceRefetch: true});
}
