import {customFieldRoutes} from '../../../domain/api/customFields';
import {promoCodeRoutes} from '../../../domain/api/promoCodes';
import {tierRoutes} from '../../../domain/api/tiers';
import {handleRoute} from '../../http/handler';
import {
  createCustomField,
  createPromoCode,
  createTier,
  updateCustomField,
  updatePromoCode,
  updateTier,
} from './catalog';
import {archiveCatalogRow, reorderCatalogRows} from './catalogEditQueries';
import {listPromoCodes} from './catalogQueries';

export const catalogRoutes = [
  handleRoute(tierRoutes.createTier, ({context, params, body, idempotencyKey}) =>
    createTier(context, params.id, body, idempotencyKey),
  ),
  handleRoute(tierRoutes.updateTier, ({context, params, body}) => updateTier(context, params.id, body)),
  handleRoute(tierRoutes.archiveTier, ({context, params}) =>
    archiveCatalogRow(context.db, 'ticket_tiers', params.id),
  ),
  handleRoute(tierRoutes.reorderTiers, ({context, params, body}) =>
    reorderCatalogRows(context.db, 'ticket_tiers', params.id, body.ids),
  ),

  handleRoute(promoCodeRoutes.listPromoCodes, async ({context, params}) => ({
    items: await listPromoCodes(context.db, params.id),
  })),
  handleRoute(promoCodeRoutes.createPromoCode, ({context, params, body, idempotencyKey}) =>
    createPromoCode(context, params.id, body, idempotencyKey),
  ),
  handleRoute(promoCodeRoutes.updatePromoCode, ({context, params, body}) =>
    updatePromoCode(context, params.id, body),
  ),
  handleRoute(promoCodeRoutes.archivePromoCode, ({context, params}) =>
    archiveCatalogRow(context.db, 'promo_codes', params.id),
  ),

  handleRoute(customFieldRoutes.createCustomField, ({context, params, body, idempotencyKey}) =>
    createCustomField(context, params.id, body, idempotencyKey),
  ),
  handleRoute(customFieldRoutes.updateCustomField, ({context, params, body}) =>
    updateCustomField(context, params.id, body),
  ),
  handleRoute(customFieldRoutes.archiveCustomField, ({context, params}) =>
    archiveCatalogRow(context.db, 'custom_fields', params.id),
  ),
  handleRoute(customFieldRoutes.reorderCustomFields, ({context, params, body}) =>
    reorderCatalogRows(context.db, 'custom_fields', params.id, body.ids),
  ),
];
