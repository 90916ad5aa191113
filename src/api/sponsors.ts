import {leadRoutes} from '../../domain/api/leads';
import {sponsorRoutes} from '../../domain/api/sponsors';
import {baseApi, defineMutation, defineQuery, type CacheTag} from './baseApi';
import {useStoredResponse} from './useStoredResponse';

const tags: CacheTag[] = ['Sponsor'];
const PAYMENT_TAGS: CacheTag[] = ['Sponsor', 'Payment', 'Order'];
const REP_TAGS: CacheTag[] = ['Sponsor', 'Event'];

export const sponsorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSponsorship: defineQuery(build, sponsorRoutes.getSponsorship, {tags, isStored: true}),
    createSponsorPackage: defineMutation(build, sponsorRoutes.createSponsorPackage, tags),
    updateSponsorPackage: defineMutation(build, sponsorRoutes.updateSponsorPackage, tags),
    archiveSponsorPackage: defineMutation(build, sponsorRoutes.archiveSponsorPackage, tags),
    createSponsor: defineMutation(build, sponsorRoutes.createSponsor),
    recordOfflineSponsor: defineMutation(build, sponsorRoutes.recordOfflineSponsor, PAYMENT_TAGS),
    updateSponsorProfile: defineMutation(build, sponsorRoutes.updateSponsorProfile, tags),
    reviewSponsorProfile: defineMutation(build, sponsorRoutes.reviewSponsorProfile, tags),
    refundSponsor: defineMutation(build, sponsorRoutes.refundSponsor, PAYMENT_TAGS),
    inviteSponsorRep: defineMutation(build, sponsorRoutes.inviteSponsorRep, REP_TAGS),
    removeSponsorRep: defineMutation(build, sponsorRoutes.removeSponsorRep, REP_TAGS),
    listLeads: defineQuery(build, leadRoutes.listLeads, {tags, isStored: true}),
    updateLeadNote: defineMutation(build, leadRoutes.updateLeadNote, tags),
    deleteLead: defineMutation(build, leadRoutes.deleteLead, tags),
    getLeadSharing: defineQuery(build, leadRoutes.getLeadSharing, {tags, isStored: true}),
    saveLeadSharing: defineMutation(build, leadRoutes.saveLeadSharing, tags),
  }),
});

export function useSponsorship(eventId: string) {
  const request = {params: {id: eventId}};
  return useStoredResponse(sponsorRoutes.getSponsorship, request, sponsorApi.useGetSponsorshipQuery(request));
}

export function useLeads(sponsorId: string) {
  const request = {params: {id: sponsorId}};
  return useStoredResponse(leadRoutes.listLeads, request, sponsorApi.useListLeadsQuery(request));
}

export function useLeadSharing(eventId: string) {
  const request = {params: {id: eventId}};
  return useStoredResponse(leadRoutes.getLeadSharing, request, sponsorApi.useGetLeadSharingQuery(request));
}
