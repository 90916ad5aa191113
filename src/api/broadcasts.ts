import {skipToken} from '@reduxjs/toolkit/query';
import {broadcastRoutes, type AudienceCount, type AudienceFilter} from '../../domain/api/broadcasts';
import {baseApi, defineMutation, defineQuery} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

const AUDIENCE_POLLING_INTERVAL_MS = 10_000;

export const broadcastApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBroadcasts: defineQuery(build, broadcastRoutes.listBroadcasts, {tags: ['Broadcast'], isStored: true}),
    countAudience: defineQuery(build, broadcastRoutes.countAudience),
    createBroadcast: defineMutation(build, broadcastRoutes.createBroadcast, ['Broadcast']),
    replaceBroadcast: defineMutation(build, broadcastRoutes.replaceBroadcast, ['Broadcast']),
    cancelBroadcast: defineMutation(build, broadcastRoutes.cancelBroadcast, ['Broadcast']),
    retryBroadcast: defineMutation(build, broadcastRoutes.retryBroadcast, ['Broadcast']),
    deleteBroadcast: defineMutation(build, broadcastRoutes.deleteBroadcast, ['Broadcast']),
    sendTestBroadcast: defineMutation(build, broadcastRoutes.sendTestBroadcast),
  }),
});

export function useBroadcasts(eventId: string, pollingInterval = 0) {
  const request = {params: {id: eventId}};
  return useStoredResponse(
    broadcastRoutes.listBroadcasts,
    request,
    broadcastApi.useListBroadcastsQuery(request, {pollingInterval, skipPollingIfUnfocused: true}),
  );
}

export function useAudienceCount(
  eventId: string,
  {channel, audience, tierId}: AudienceFilter,
): AudienceCount | undefined {
  return broadcastApi.useCountAudienceQuery(
    audience === 'tier' && !tierId ? skipToken : {params: {id: eventId}, query: {channel, audience, tierId}},
    {pollingInterval: AUDIENCE_POLLING_INTERVAL_MS, skipPollingIfUnfocused: true},
  ).currentData;
}
