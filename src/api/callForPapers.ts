import {useState} from 'react';
import {cfpRoutes, type Abstract, type Cfp} from '../../domain/api/callForPapers';
import {decisionRoutes} from '../../domain/api/decisions';
import {reviewRoutes} from '../../domain/api/reviews';
import {createNotFoundError, isAccessError} from './apiError';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse, type QueryState} from './useStoredResponse';

const ABSTRACT_NOT_FOUND_ERROR = createNotFoundError('This abstract was deleted.');

export const cfpApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCfp: defineQuery(build, cfpRoutes.getCfp, {tags: ['Cfp'], isStored: true}),
    saveCfp: defineMutation(build, cfpRoutes.saveCfp, ['Cfp', 'Event']),
    listOwnAbstracts: defineQuery(build, cfpRoutes.listOwnAbstracts, {tags: ['Cfp'], isStored: true}),
    createAbstract: defineMutation(build, cfpRoutes.createAbstract, ['Cfp']),
    updateAbstract: defineMutation(build, cfpRoutes.updateAbstract, ['Cfp']),
    deleteAbstract: defineMutation(build, cfpRoutes.deleteAbstract, ['Cfp']),
    getReviewQueue: defineQuery(build, reviewRoutes.getReviewQueue, {tags: ['Cfp']}),
    getReviewTask: defineQuery(build, reviewRoutes.getReviewTask, {tags: ['Cfp']}),
    saveReview: defineMutation(build, reviewRoutes.saveReview, ['Cfp']),
    getAssignments: defineQuery(build, reviewRoutes.getAssignments, {tags: ['Cfp', 'Organization']}),
    saveAssignments: defineMutation(build, reviewRoutes.saveAssignments, ['Cfp']),
    assignReviewers: defineMutation(build, reviewRoutes.assignReviewers, ['Cfp']),
    getRanking: defineQuery(build, decisionRoutes.getRanking, {tags: ['Cfp', 'Program']}),
    getAbstractDetail: defineQuery(build, decisionRoutes.getAbstractDetail, {tags: ['Cfp', 'Program']}),
    saveDecisions: defineMutation(build, decisionRoutes.saveDecisions, ['Cfp']),
    sendDecisions: defineMutation(build, decisionRoutes.sendDecisions, ['Cfp']),
    scheduleAbstract: defineMutation(build, decisionRoutes.scheduleAbstract, ['Cfp', 'Program', 'Event']),
  }),
});

export function useCfp(eventId: string) {
  const request = {params: {id: eventId}};
  return useStoredResponse(cfpRoutes.getCfp, request, cfpApi.useGetCfpQuery(request));
}

/**
 * As `useCfp`, with null as the data of an event that has no call for papers. Like any data, the null outlives a
 * failed refetch, so that a form stays mounted.
 */
export function useOptionalCfp(eventId: string): QueryState<Cfp | null> {
  const query = useCfp(eventId);
  const isAbsent = isAccessError(query.error);
  const [wasAbsent, setWasAbsent] = useState(isAbsent);
  if (isAbsent && !wasAbsent) {
    setWasAbsent(true);
  }
  return isAbsent || (wasAbsent && !query.data) ? {...query, data: null, error: undefined} : query;
}

export function useOwnAbstracts() {
  return useStoredResponse(cfpRoutes.listOwnAbstracts, {}, cfpApi.useListOwnAbstractsQuery());
}

/** Reads one abstract from the stored list of the user's abstracts. Without `abstractId`, the data is null. */
export function useOwnAbstract(abstractId: string | undefined): QueryState<Abstract | null> {
  const query = useOwnAbstracts();
  const abstract = abstractId ? query.data?.items.find(({id}) => id === abstractId) : null;
  return {
    ...query,
    data: abstract,
    error: query.error ?? (abstract === undefined ? ABSTRACT_NOT_FOUND_ERROR : undefined),
  };
}
