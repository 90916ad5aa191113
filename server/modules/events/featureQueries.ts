import type {EventFeature} from '../../../domain/api/events';
import {join, raw, sql, type Sql} from '../../db/query';

/** For each optional part of an event, the condition on `events` under which it has content. */
const FEATURE_CONDITIONS: Record<EventFeature, Sql> = {
  cfp: sql`EXISTS (SELECT FROM cfps WHERE event_id = events.id)`,
  fundraising: sql`EXISTS (SELECT FROM fundraising_settings WHERE event_id = events.id AND accepts_donations)
    OR EXISTS (SELECT FROM auction_items WHERE event_id = events.id)
    OR EXISTS (SELECT FROM raffles WHERE event_id = events.id)`,
  program: sql`EXISTS (SELECT FROM sessions WHERE event_id = events.id)`,
  map: sql`events.map_file_id IS NOT NULL OR EXISTS (SELECT FROM rooms WHERE event_id = events.id)`,
};

export const EVENT_FEATURES_ARRAY = sql`array_remove(ARRAY[${join(
  Object.entries(FEATURE_CONDITIONS).map(
    ([feature, condition]) => sql`CASE WHEN ${condition} THEN '${raw(feature)}' END`,
  ),
)}], NULL)`;
