import type {User} from '../../../domain/api/accounts';
import type {EventSummary} from '../../../domain/api/events';
import type {OfflinePaymentInput} from '../../../domain/api/fundraising';
import type {PaymentIntent} from '../../../domain/api/payments';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {addSeconds} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {ConflictError} from '../../http/errors';
import {upsertUserByEmail} from '../accounts/queries';
import {getVisibleEvent} from '../events/service';
import {startCardPayment} from '../payments/checkout';
import {CardsUnavailableError} from '../payments/purchases';
import type {Purchase} from '../payments/types';

const CHECKOUT_TIMEOUT_SECONDS = 30 * 60;

export type Payer = Pick<User, 'name' | 'email'> & {id: string | null};

export interface Viewer {
  id: string | null;
  isOrganizer: boolean;
}

/** Sees every field, and has no bid or raffle entry. */
export const SYSTEM_VIEWER: Viewer = {id: null, isOrganizer: true};

/** Throws 404 when the event is not visible to `userId`. */
export async function getViewer(context: AppContext, eventId: string, userId: string): Promise<Viewer> {
  const {viewerRoles} = await getVisibleEvent(context, eventId, userId);
  return {id: userId, isOrganizer: hasAnyRole(viewerRoles, ORGANIZER_ROLES)};
}

export function assertEventPublished({status}: Pick<EventSummary, 'status'>): void {
  if (status !== 'published') {
    throw new ConflictError(
      'event_not_published',
      status === 'draft' ? 'This event isn’t published yet.' : 'This event was cancelled.',
    );
  }
}

export function assertCardsAccepted(event: Pick<EventSummary, 'status'> & {acceptsCards: boolean}): void {
  assertEventPublished(event);
  if (!event.acceptsCards) {
    throw new CardsUnavailableError();
  }
}

export function buildPurchase(
  event: EventSummary,
  payer: Payer,
  details: Pick<Purchase, 'purpose' | 'purchaseId' | 'description' | 'amountCents' | 'goodsValueCents'>,
): Purchase {
  return {
    ...details,
    orgId: event.orgId,
    eventId: event.id,
    currency: event.currency,
    userId: payer.id,
    payerName: payer.name,
    payerEmail: payer.email,
  };
}

/** A payer with an email address gets a user row, so that the receipt is in their Profile when they sign in. */
export async function resolveOfflinePayer(
  {db, clock}: Transaction,
  input: OfflinePaymentInput,
): Promise<Payer> {
  const email = input.payerEmail ?? null;
  return {
    id: email && (await upsertUserByEmail(db, email, clock.getCurrentTime())).id,
    name: input.payerName,
    email,
  };
}

/** `startCardPayment` for a purchase that reserves nothing, and so has no deadline of its own. */
export function startContributionPayment(
  context: AppContext,
  purchaseId: string,
  loadPurchase: (transaction: Transaction) => Purchase | Promise<Purchase>,
): Promise<PaymentIntent> {
  return startCardPayment(context, purchaseId, async transaction => ({
    ...(await loadPurchase(transaction)),
    expiresAt: addSeconds(transaction.clock.getCurrentTime(), CHECKOUT_TIMEOUT_SECONDS),
  }));
}
