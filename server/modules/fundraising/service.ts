import {eventSummarySchema, type EventSummary} from '../../../domain/api/events';
import type {Fundraising, FundraisingSettings} from '../../../domain/api/fundraising';
import {getDefaultSuggestedAmounts} from '../../../domain/fundraising';
import type {AppContext} from '../../context';
import {getEventSummary} from '../events/queries';
import {getVisibleEvent} from '../events/service';
import {assertChargeableAmount} from '../payments/purchases';
import {findSettings, getProgress, upsertSettings} from './queries';

function getDefaultSettings({currency}: EventSummary): FundraisingSettings {
  return {
    acceptsDonations: true,
    cause: '',
    goalCents: null,
    suggestedAmountsCents: getDefaultSuggestedAmounts(currency),
    thankYouMessage: '',
  };
}

export async function getFundraising(
  context: AppContext,
  eventId: string,
  viewerId: string,
): Promise<Fundraising> {
  const event = await getVisibleEvent(context, eventId, viewerId);
  const [settings, progress] = await Promise.all([
    findSettings(context.db, eventId),
    getProgress(context.db, eventId),
  ]);
  return {
    ...(settings ?? getDefaultSettings(event)),
    ...progress,
    event: eventSummarySchema.parse(event),
    acceptsCards: event.acceptsCards,
    isConfigured: settings !== undefined,
  };
}

export async function saveSettings(
  {db}: AppContext,
  eventId: string,
  settings: FundraisingSettings,
): Promise<void> {
  const {currency} = await getEventSummary(db, eventId);
  settings.suggestedAmountsCents.forEach((amountCents, index) =>
    assertChargeableAmount(`suggestedAmountsCents.${index}`, amountCents, currency),
  );
  const suggestedAmountsCents = [...new Set(settings.suggestedAmountsCents)].sort(
    (left, right) => left - right,
  );
  await upsertSettings(db, eventId, {...settings, suggestedAmountsCents});
}
