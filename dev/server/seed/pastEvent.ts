import {auctionRoutes} from '../../../domain/api/auctions';
import {customFieldRoutes} from '../../../domain/api/customFields';
import {orderRoutes} from '../../../domain/api/orders';
import {promoCodeRoutes} from '../../../domain/api/promoCodes';
import {registrationRoutes} from '../../../domain/api/registrations';
import {surveyRoutes} from '../../../domain/api/surveys';
import {DEFAULT_SURVEY_QUESTIONS} from '../../../domain/surveys';
import {executeStatement, sql} from '../../../server/db/query';
import {payOrder} from './payments';
import {getSeedTime, type SeedContext} from './seedContext';

const OFFLINE_BUYER_NAMES = [
  'Beth Sorensen',
  'Carlos Medina',
  'Pa Kou Vang',
  'Tom Ridley',
  'Aisha Bello',
  'Greta Voss',
];
const MEAL_OPTIONS = ['Roast chicken', 'Squash ravioli', 'Three-bean chili'];
const PRAISE_COMMENTS = [
  'Being served tomatoes by the third grader who grew them.',
  'The long tables. We finally met the other parents in our class.',
  'The squash ravioli, and the garden tour at sunset.',
  'Seeing the greenhouse drawings made it easy to give.',
  'Check-in took five seconds, even with two toddlers.',
];
const SUGGESTION_COMMENTS = [
  'More heaters. The courtyard got chilly after seven.',
  'It was hard to hear the speeches at the back.',
  'Please share the recipes!',
  'Start half an hour earlier for the little ones.',
];

async function seedPromoOrders({logins: {owner}, guests, events: {past}}: SeedContext): Promise<void> {
  const promoCodes = [
    {code: 'FAMILY', percentOff: 20},
    {code: 'VOLUNTEER', amountOffCents: 2000},
  ];
  for (const body of promoCodes) {
    await owner.callRoute(promoCodeRoutes.createPromoCode, {params: {id: past.id}, body});
  }
  await Promise.all(
    guests
      .filter((_, index) => index % 4 === 2)
      .map(async (buyer, index) => {
        const body = {
          eventId: past.id,
          tierId: past.tiers[0]?.id ?? '',
          qty: 3 + (index % 3),
          promoCode: promoCodes[Number(index % 3 === 0)]?.code,
        };
        const {id: orderId} = await buyer.callRoute(orderRoutes.createOrder, {body});
        await payOrder(buyer, orderId);
        if (index === 1) {
          await owner.callRoute(orderRoutes.refundOrder, {params: {id: orderId}, body: {}});
        }
      }),
  );
}

async function seedOfflineSales(
  {logins: {owner}, events: {past}}: SeedContext,
  closesAt: string,
): Promise<void> {
  const params = {id: past.id};
  for (const [index, buyerName] of OFFLINE_BUYER_NAMES.entries()) {
    const tierId = past.tiers[Number(index === 3)]?.id ?? '';
    await owner.callRoute(registrationRoutes.createManualRegistration, {
      params,
      body: {buyerName, tierId, qty: 4 + (index % 4), paymentMethod: index % 2 ? 'check' : 'cash'},
    });
  }
  const item = await owner.callRoute(auctionRoutes.createAuctionItem, {
    params,
    body: {title: 'A season of garden vegetable boxes', startCents: 40_000, incrementCents: 2500, closesAt},
  });
  await owner.callRoute(auctionRoutes.recordOfflineSale, {
    params: {id: item.id},
    body: {payerName: 'Tom Ridley', amountCents: 85_000, method: 'check'},
  });
}

/** Reopens the past event to add promo, cash and auction sales and a meal choice, then dates them before its end. */
export async function seedPastEventSales(seed: SeedContext): Promise<void> {
  const {
    context: {db},
    events: {past},
  } = seed;
  const temporaryEnd = getSeedTime(2, '12:00');
  await executeStatement(db, sql`UPDATE events SET ends_at = ${temporaryEnd} WHERE id = ${past.id}`);
  await Promise.all([seedPromoOrders(seed), seedOfflineSales(seed, temporaryEnd)]);
  const mealField = await seed.logins.owner.callRoute(customFieldRoutes.createCustomField, {
    params: {id: past.id},
    body: {label: 'Main course', type: 'choice', scope: 'ticket', options: MEAL_OPTIONS},
  });
  await executeStatement(
    db,
    sql`WITH moved_orders AS (
          UPDATE orders SET
            created_at = CASE WHEN created_at < ${past.startsAt} THEN created_at
              ELSE ${past.startsAt}::timestamptz - interval '1 minute' * (abs(hashtext(buyer_name)) % 25000) END,
            ticket_answers = (
              SELECT jsonb_agg(jsonb_build_object(${mealField.id}::text,
                (${MEAL_OPTIONS}::text[])[1 + abs(hashtext(buyer_name || seat_number)) % 5 / 2]))
              FROM generate_series(1, qty) AS seat_number)
          WHERE event_id = ${past.id} RETURNING id, created_at),
        moved_tickets AS (
          UPDATE tickets SET created_at = moved.created_at FROM moved_orders AS moved WHERE order_id = moved.id),
        moved_payments AS (
          UPDATE payments SET (created_at, succeeded_at) = (
            SELECT coalesce(max(created_at), ${past.endsAt}), coalesce(max(created_at), ${past.endsAt})
            FROM moved_orders WHERE id = purchase_id)
          WHERE event_id = ${past.id})
        UPDATE events SET ends_at = ${past.endsAt} WHERE id = ${past.id}`,
  );
}

/** The attendee login is checked in and has yet to answer, so its certificate is one survey away. */
export async function seedSurveyResponses({
  logins: {owner},
  guests,
  events: {past, conference},
}: SeedContext): Promise<void> {
  await owner.callRoute(surveyRoutes.saveSurvey, {
    params: {id: conference.id},
    body: {questions: DEFAULT_SURVEY_QUESTIONS, creditHours: 14.5},
  });
  await Promise.all(
    guests
      .filter((_, index) => index % 2 === 1)
      .map((guest, index) => {
        const values = [
          [5, 4, 5, 5, 4, 5, 3][index % 7],
          index % 5 === 1 ? 'Maybe' : 'Yes',
          PRAISE_COMMENTS[index],
          SUGGESTION_COMMENTS[index - 4],
        ];
        const answers = Object.fromEntries(
          DEFAULT_SURVEY_QUESTIONS.map(({id}, questionIndex) => [id, values[questionIndex] ?? null]),
        );
        return guest.callRoute(surveyRoutes.submitSurveyResponse, {params: {id: past.id}, body: {answers}});
      }),
  );
}
