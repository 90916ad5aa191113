import type {User} from '../../../domain/api/accounts';
import type {DonationFields, OfflineDonationInput} from '../../../domain/api/donations';
import type {EventSummary} from '../../../domain/api/events';
import type {AppContext, Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {getEventSummary} from '../events/queries';
import {getVisibleEvent} from '../events/service';
import {assertCardsAccepted, assertEventPublished, startContributionPayment} from '../fundraising/purchases';
import {findSettings} from '../fundraising/queries';
import {recordOfflinePayment, resolveOfflinePayer} from '../payments/offlinePayments';
import {assertChargeableAmount, buildPurchase} from '../payments/purchases';
import type {Payer, PaymentHandler, Purchase} from '../payments/types';
import {getReceiptLinkPath} from '../receipts/receiptEmail';
import {insertDonation} from './queries';

function buildDonationPurchase(
  event: EventSummary,
  donor: Payer,
  purchaseId: string,
  amountCents: number,
): Purchase {
  return buildPurchase(event, donor, {
    purpose: 'donation',
    purchaseId,
    description: `Gift to ${event.organizationName}`,
    amountCents,
    goodsValueCents: 0,
  });
}

export async function createDonation(
  context: AppContext,
  donor: User,
  {eventId, ...fields}: DonationFields & {eventId: string},
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  const event = await getVisibleEvent(context, eventId, donor.id);
  const donationId = await createEntityOnce(context, idempotencyKey, async ({db, clock}, id) => {
    assertChargeableAmount('amountCents', fields.amountCents, event.currency);
    assertCardsAccepted(event);
    if ((await findSettings(db, eventId))?.acceptsDonations === false) {
      throw new ConflictError('donations_closed', 'This event isn’t taking gifts right now.');
    }
    await insertDonation(db, fields, {id, eventId, userId: donor.id, createdAt: clock.getCurrentTime()});
  });
  await startContributionPayment(context, donationId, () =>
    buildDonationPurchase(event, donor, donationId, fields.amountCents),
  );
  return donationId;
}

export function recordOfflineDonation(
  context: AppContext,
  eventId: string,
  input: OfflineDonationInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  return createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    const {db, clock} = transaction;
    const event = await getEventSummary(db, eventId);
    assertEventPublished(event);
    const donor = await resolveOfflinePayer(transaction, input);
    await insertDonation(db, input, {id, eventId, userId: donor.id, createdAt: clock.getCurrentTime()});
    await recordOfflinePayment(
      transaction,
      buildDonationPurchase(event, donor, id, input.amountCents),
      input.method,
    );
  });
}

export const donationPaymentHandler: PaymentHandler<Transaction> = {
  fulfillPurchase: async ({db}, payment) => assertEventPublished(await getEventSummary(db, payment.eventId)),
  // A donation has no state apart from its payment's.
  revokePurchase: () => Promise.resolve(),
  getLinkPath: getReceiptLinkPath,
};
