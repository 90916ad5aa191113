import {customFieldRoutes} from '../../domain/api/customFields';
import {eventRoutes} from '../../domain/api/events';
import {promoCodeRoutes} from '../../domain/api/promoCodes';
import {tierRoutes} from '../../domain/api/tiers';
import {baseApi, defineMutation, defineQuery} from './baseApi';

export const eventEditorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createEvent: defineMutation(build, eventRoutes.createEvent, ['Event']),
    updateEvent: defineMutation(build, eventRoutes.updateEvent, ['Event', 'Ticket', 'Order', 'Program']),
    publishEvent: defineMutation(build, eventRoutes.publishEvent, ['Event']),
    cancelEvent: defineMutation(build, eventRoutes.cancelEvent, ['Event', 'Ticket', 'Order']),
    deleteEvent: defineMutation(build, eventRoutes.deleteEvent, ['Event']),
    createTier: defineMutation(build, tierRoutes.createTier, ['Event']),
    updateTier: defineMutation(build, tierRoutes.updateTier, ['Event']),
    archiveTier: defineMutation(build, tierRoutes.archiveTier, ['Event']),
    reorderTiers: defineMutation(build, tierRoutes.reorderTiers, ['Event']),
    listPromoCodes: defineQuery(build, promoCodeRoutes.listPromoCodes, {tags: ['Event']}),
    createPromoCode: defineMutation(build, promoCodeRoutes.createPromoCode, ['Event']),
    updatePromoCode: defineMutation(build, promoCodeRoutes.updatePromoCode, ['Event']),
    archivePromoCode: defineMutation(build, promoCodeRoutes.archivePromoCode, ['Event']),
    createCustomField: defineMutation(build, customFieldRoutes.createCustomField, ['Event']),
    updateCustomField: defineMutation(build, customFieldRoutes.updateCustomField, ['Event']),
    archiveCustomField: defineMutation(build, customFieldRoutes.archiveCustomField, ['Event']),
    reorderCustomFields: defineMutation(build, customFieldRoutes.reorderCustomFields, ['Event']),
  }),
});
