import type {User} from '../../../domain/api/accounts';
import type {EventSummary} from '../../../domain/api/events';
import {
  isPackageSoldOut,
  type OfflineSponsorInput,
  type SponsorPackage,
  type SponsorProfile,
} from '../../../domain/api/sponsors';
import {isEventOpen} from '../../../domain/availability';
import type {AppContext, Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {getEventSummary} from '../events/queries';
import {getVisibleEvent} from '../events/service';
import {assertStoredImages} from '../files/service';
import {assertCardsAccepted, assertEventPublished, startContributionPayment} from '../fundraising/purchases';
import {sendNotification} from '../notifications/service';
import {recordOfflinePayment, resolveOfflinePayer} from '../payments/offlinePayments';
import {buildPurchase} from '../payments/purchases';
import type {Payer, PaymentHandler, Purchase} from '../payments/types';
import {getReceiptLinkPath} from '../receipts/receiptEmail';
import {getPackage, lockPackage} from './packages';
import {requestProfileReview} from './profiles';
import {acceptProfile, getSponsor, getSponsorPackageId, insertSponsor, updateSponsorStatus} from './queries';
import {deleteReps} from './repQueries';
import {addRep, inviteRep} from './reps';
import {getSponsorLinkPath} from './service';

interface PackageOffer {
  event: EventSummary;
  sponsorPackage: SponsorPackage;
}

async function lockAvailablePackage(transaction: Transaction, packageId: string): Promise<PackageOffer> {
  const sponsorPackage = await lockPackage(transaction, packageId);
  const event = await getEventSummary(transaction.db, sponsorPackage.eventId);
  assertEventPublished(event);
  if (isPackageSoldOut(sponsorPackage)) {
    throw new ConflictError('sold_out', `“${sponsorPackage.name}” is sold out.`);
  }
  return {event, sponsorPackage};
}

function buildSponsorPurchase(
  {event, sponsorPackage}: PackageOffer,
  payer: Payer,
  sponsor: {id: string; name: string},
): Purchase {
  return buildPurchase(event, payer, {
    purpose: 'sponsorship',
    purchaseId: sponsor.id,
    description: `Sponsorship: ${sponsorPackage.name}, for ${sponsor.name}`,
    amountCents: sponsorPackage.priceCents,
    goodsValueCents: sponsorPackage.goodsValueCents,
  });
}

async function insertUnpaidSponsor(
  transaction: Transaction,
  id: string,
  packageId: string,
  profile: SponsorProfile,
): Promise<PackageOffer> {
  const offer = await lockAvailablePackage(transaction, packageId);
  await assertStoredImages(transaction, {logoFileId: profile.logoFileId});
  await insertSponsor(transaction.db, {
    ...profile,
    id,
    packageId,
    eventId: offer.event.id,
    createdAt: transaction.clock.getCurrentTime(),
  });
  return offer;
}

/** Reserves nothing: a payment that succeeds after the package sold out is refunded. */
export async function createSponsor(
  context: AppContext,
  buyer: User,
  packageId: string,
  profile: SponsorProfile,
  idempotencyKey: IdempotencyKey | null,
): Promise<{id: string; paymentIntentId: string}> {
  const event = await getVisibleEvent(context, (await getPackage(context.db, packageId)).eventId, buyer.id);
  const id = await createEntityOnce(context, idempotencyKey, (transaction, sponsorId) => {
    assertCardsAccepted(event);
    if (!isEventOpen(event, context.clock.getCurrentTime().getTime())) {
      throw new ConflictError('event_ended', 'This event has ended.');
    }
    return insertUnpaidSponsor(transaction, sponsorId, packageId, profile);
  });
  const intent = await startContributionPayment(context, id, async transaction =>
    buildSponsorPurchase(await lockAvailablePackage(transaction, packageId), buyer, {id, name: profile.name}),
  );
  return {id, paymentIntentId: intent.id};
}

export function recordOfflineSponsor(
  context: AppContext,
  organizer: User,
  packageId: string,
  {profile, ...payment}: OfflineSponsorInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  return createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    const offer = await insertUnpaidSponsor(transaction, id, packageId, profile);
    const payer = await resolveOfflinePayer(transaction, payment);
    const purchase = buildSponsorPurchase(offer, payer, {id, name: profile.name});
    await recordOfflinePayment(transaction, {...purchase, amountCents: payment.amountCents}, payment.method);
    await updateSponsorStatus(transaction.db, id, 'paid');
    await acceptProfile(transaction.db, id);
    if (payer.email) {
      await inviteRep(transaction, organizer, id, payer.email);
    }
  });
}

export const sponsorPaymentHandler: PaymentHandler<Transaction> = {
  async fulfillPurchase(transaction, {purchaseId, userId}) {
    const {db} = transaction;
    const {event} = await lockAvailablePackage(transaction, await getSponsorPackageId(db, purchaseId));
    await updateSponsorStatus(db, purchaseId, 'paid');
    const sponsor = await getSponsor(db, purchaseId);
    if (userId) {
      await addRep(transaction, sponsor, userId);
    }
    const title = `${sponsor.name} is sponsoring ${event.title}`;
    await sendNotification(transaction, {
      userIds: [userId],
      eventId: event.id,
      kind: 'team',
      title,
      body: 'Thank you! You can now invite your reps.',
      linkPath: getSponsorLinkPath(sponsor),
    });
    await requestProfileReview(transaction, sponsor, title);
  },
  async revokePurchase({db}, {purchaseId}) {
    await updateSponsorStatus(db, purchaseId, 'refunded');
    await deleteReps(db, purchaseId);
  },
  getLinkPath: getReceiptLinkPath,
};
