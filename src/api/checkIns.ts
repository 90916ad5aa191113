import {checkInRoutes} from '../../domain/api/checkIns';
import {baseApi, defineMutation} from './baseApi';
import {defineCursorQuery} from './cursorLists';

export const checkInApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCheckInLog: defineCursorQuery(build, checkInRoutes.listCheckInLog, {tags: ['CheckIn']}),
    mergeCheckIns: defineMutation(build, checkInRoutes.mergeCheckIns, ['CheckIn', 'Ticket']),
    resetStaffPin: defineMutation(build, checkInRoutes.resetStaffPin),
  }),
});
