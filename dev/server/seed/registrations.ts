import type {CustomField} from '../../../domain/api/customFields';
import type {EventDetail} from '../../../domain/api/events';
import {orderRoutes} from '../../../domain/api/orders';
import {executeStatement, sql} from '../../../server/db/query';
import type {UserClient} from '../../shared/apiClient';
import {payOrder} from './payments';
import {getSeedTime, type SeedContext} from './seedContext';

const COMPANION_FIRST_NAMES = ['Robin', 'Sam', 'Jordan', 'Nina', 'Theo'];

function chooseAnswers(fields: readonly CustomField[], holderName: string) {
  const requiredFields = fields.filter(field => field.required);
  return Object.fromEntries(
    requiredFields.map(({id, options}) => [id, options[holderName.length % options.length] ?? '']),
  );
}

export async function registerAndPay(
  buyer: UserClient,
  event: EventDetail,
  tierIndex: number,
  companionNames: string[] = [],
): Promise<void> {
  const holderNames = [buyer.user.name, ...companionNames];
  const order = await buyer.callRoute(orderRoutes.createOrder, {
    body: {
      eventId: event.id,
      tierId: event.tiers[tierIndex]?.id ?? '',
      qty: holderNames.length,
      holderNames,
      ticketAnswers: holderNames.map(name => chooseAnswers(event.customFields, name)),
    },
  });
  if (order.status === 'awaiting_payment') {
    await payOrder(buyer, order.id);
  }
}

/** Moves the past event into the past, and spreads each event's sales over the weeks before it. */
async function backdateSales({context, events: {past}}: SeedContext): Promise<void> {
  Object.assign(past, {startsAt: getSeedTime(-12, '17:30'), endsAt: getSeedTime(-12, '20:30')});
  await executeStatement(
    context.db,
    sql`UPDATE events SET starts_at = ${past.startsAt}, ends_at = ${past.endsAt} WHERE id = ${past.id}`,
  );
  await executeStatement(
    context.db,
    sql`WITH moved_orders AS (
          UPDATE orders
          SET created_at = least(events.starts_at, now()) - interval '1 minute' * (abs(hashtext(buyer_name || code)) % 50000)
          FROM events WHERE events.id = orders.event_id RETURNING orders.id, orders.created_at),
        moved_tickets AS (
          UPDATE tickets SET created_at = moved.created_at FROM moved_orders AS moved WHERE order_id = moved.id)
        UPDATE payments SET created_at = moved.created_at, succeeded_at = moved.created_at
        FROM moved_orders AS moved WHERE purchase_id = moved.id`,
  );
}

export async function seedRegistrations(seed: SeedContext): Promise<void> {
  const {logins, guests, events} = seed;
  await Promise.all(
    guests.map(async (guest, index) => {
      const companionName = `${COMPANION_FIRST_NAMES[index % COMPANION_FIRST_NAMES.length]} ${guest.user.name.split(' ').at(-1)}`;
      await registerAndPay(guest, events.conference, [0, 1, 0, 1, 0, 2][index % 6] ?? 0);
      await registerAndPay(guest, index % 2 === 0 ? events.gala : events.past, Number(index % 3 === 0), [
        companionName,
      ]);
      if (index % 4 === 0) {
        await registerAndPay(guest, events.meeting, 0);
        await registerAndPay(guest, events.webinar, 0);
      }
    }),
  );
  await registerAndPay(logins.attendee, events.past, 0);
  await registerAndPay(logins.attendee, events.gala, 0);
  await registerAndPay(logins.attendee, events.conference, 0, ['Chidi Okafor']);
  await backdateSales(seed);
}
