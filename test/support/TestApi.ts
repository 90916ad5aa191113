import {randomUUID} from 'node:crypto';
import {ApiClient} from '../../dev/shared/apiClient';
import {addSeconds} from '../../domain/time';
import {waitUntil} from './waitUntil';

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export function generateEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.org`;
}

/** Factories that arrange a scenario over HTTP, for API tests, browser tests and benchmarks. */
export class TestApi extends ApiClient {
  createUser(name = 'Maya Okafor', email = generateEmail()) {
    return this.signIn({name, email});
  }

  /** The server's time plus `offsetSeconds`, as ISO 8601. */
  async getTime(offsetSeconds = 0) {
    return addSeconds((await this.get('/dev/clock')).currentTime, offsetSeconds).toISOString();
  }

  advanceClock(advanceSeconds) {
    return this.post('/dev/clock', {advanceSeconds});
  }

  async createOrganization({hasPayouts = true, ...fields} = {}) {
    const organizer = await this.createUser('Priya Raman');
    const organization = await organizer.post('/orgs', {
      name: 'Clearwater Alliance',
      type: 'nonprofit',
      ...fields,
    });
    if (hasPayouts) {
      await this.post(`/dev/payout-accounts/${organization.id}`);
    }
    return {organizer, organization};
  }

  /** A published event 30 days ahead with one $20 tier, in a new organization unless `host` gives one. */
  async createEvent({host, tier: tierFields, isDraft = false, ...eventFields} = {}) {
    const {organizer, organization} = host ?? (await this.createOrganization());
    const draft = await organizer.post('/events', {
      orgId: organization.id,
      title: 'Watershed Summit',
      kind: 'conference',
      startsAt: await this.getTime(30 * DAY_SECONDS),
      endsAt: await this.getTime(30 * DAY_SECONDS + 4 * HOUR_SECONDS),
      timezone: 'America/Chicago',
      venue: 'Riverside Convention Center',
      currency: 'USD',
      requiresApproval: false,
      ...eventFields,
    });
    const tier = await organizer.post(`/events/${draft.id}/tiers`, {
      name: 'General',
      priceCents: 2000,
      ...tierFields,
    });
    const event = isDraft ? draft : await organizer.post(`/events/${draft.id}/publish`);
    return {organizer, organization, event, tier, orderInput: {eventId: event.id, tierId: tier.id, qty: 1}};
  }

  /** Creates an order and its payment intent, leaving the payment undecided. */
  async startCheckout(buyer, orderInput) {
    const order = await buyer.post('/orders', orderInput);
    const intent =
      order.status === 'awaiting_payment' ? await buyer.post('/payments/intents', {orderId: order.id}) : null;
    return {order, intent};
  }

  decidePayment(intentId, outcome = 'succeed', options = {}) {
    return this.post(`/dev/payments/${intentId}`, {outcome, ...options});
  }

  /** Orders, pays if there is anything to pay, and returns the order with its tickets. */
  async buyTickets(buyer, orderInput) {
    const {order, intent} = await this.startCheckout(buyer, orderInput);
    if (intent) {
      await this.decidePayment(intent.id);
    }
    const tickets = (await buyer.get('/tickets')).items.filter(ticket => ticket.orderId === order.id);
    return {order: await buyer.get(`/orders/${order.id}`), intent, tickets};
  }

  async listEmails(recipient) {
    return (await this.get(`/dev/emails?recipient=${encodeURIComponent(recipient)}`)).items;
  }

  waitForEmail(recipient, subjectPattern = /./) {
    return waitUntil(async () =>
      (await this.listEmails(recipient)).find(email => subjectPattern.test(email.subject)),
    );
  }

  /** The link path in an emailed ticket or invitation. */
  async waitForClaimPath(recipient) {
    return /claim\/[\w-]+/.exec(decodeURIComponent((await this.waitForEmail(recipient)).text))[0];
  }
}
