import {registrationRoutes} from '../../domain/api/registrations';
import {baseApi, defineMutation, type CacheTag} from './baseApi';

const ORDER_CHANGE_TAGS: CacheTag[] = ['Order', 'Ticket', 'Event', 'Payment'];

export const registrationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createManualRegistration: defineMutation(
      build,
      registrationRoutes.createManualRegistration,
      ORDER_CHANGE_TAGS,
    ),
  }),
});
