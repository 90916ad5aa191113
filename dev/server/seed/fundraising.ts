import {auctionRoutes} from '../../../domain/api/auctions';
import {donationRoutes} from '../../../domain/api/donations';
import {fundraisingRoutes} from '../../../domain/api/fundraising';
import {raffleRoutes} from '../../../domain/api/raffles';
import {getDefaultSuggestedAmounts} from '../../../domain/fundraising';
import {addSeconds} from '../../../domain/time';
import {executeStatement, sql} from '../../../server/db/query';
import {runInTransaction} from '../../../server/db/transaction';
import {issueReceipts} from '../../../server/modules/receipts/service';
import {completePayment} from './payments';
import type {SeedContext} from './seedContext';

const AUCTION_ITEMS = [
  {
    title: 'Weekend at a lake cabin',
    description:
      'Two nights for up to six on Lake Wisconsin, with a canoe and a stocked woodpile. Any weekend from May to October. Donated by the Lindqvist family.',
    valueCents: 40_000,
    startCents: 30_000,
    incrementCents: 2000,
  },
  {
    title: 'Class art quilt',
    description: 'Twenty-four squares, each painted by a second grader and sewn together by Ms. Abramson.',
    valueCents: 7500,
    startCents: 12_000,
    incrementCents: 1000,
  },
  {
    title: 'Dinner for six',
    description: 'Chef Rosa Delgado cooks four courses in your kitchen, and does the dishes.',
    valueCents: 36_000,
    startCents: 20_000,
    incrementCents: 2500,
  },
  {
    title: 'Principal for a day',
    description: 'Your child makes the morning announcements and declares an extra recess.',
    valueCents: 0,
    startCents: 5000,
    incrementCents: 1000,
  },
];
const DONATION_NOTES = [
  'In memory of my mother, who read to me every night.',
  '',
  'For the graphic novel shelf!',
  '',
];

async function seedDonations({
  logins: {owner, attendee},
  guests,
  events: {gala, past},
}: SeedContext): Promise<void> {
  const campaigns = [
    {event: gala, cause: 'For the new school library', goalCents: 2_500_000, checkCents: 1_500_000},
    {event: past, cause: 'For next year’s greenhouse', goalCents: 300_000, checkCents: 250_000},
  ];
  for (const {
    event: {id},
    checkCents,
    ...settings
  } of campaigns) {
    await owner.callRoute(fundraisingRoutes.saveFundraisingSettings, {
      params: {id},
      body: {
        ...settings,
        acceptsDonations: true,
        suggestedAmountsCents: getDefaultSuggestedAmounts('USD'),
        thankYouMessage: 'From all 412 students at Lincoln: your gift means the world to us.',
      },
    });
    await owner.callRoute(donationRoutes.recordOfflineDonation, {
      params: {id},
      body: {payerName: 'Hartley Family Foundation', method: 'check', amountCents: checkCents},
    });
  }
  await Promise.all(
    [attendee, ...guests.slice(0, 7)].map(async (donor, index) => {
      const body = {
        eventId: gala.id,
        amountCents: [10_000, 25_000, 5000, 100_000, 50_000][index % 5] ?? 0,
        note: DONATION_NOTES[index],
        isAnonymous: index === 3,
      };
      const {paymentIntentId} = await donor.callRoute(donationRoutes.createDonation, {body});
      await completePayment(donor, paymentIntentId);
    }),
  );
}

/** The attendee login is outbid on the first item, leads on the second, and has won the last. */
async function seedAuction({
  context,
  logins: {owner, attendee},
  guests,
  events: {gala},
}: SeedContext): Promise<void> {
  const biddersByItem = [
    [...guests.slice(0, 5), attendee, ...guests.slice(5, 6)],
    [...guests.slice(6, 10), attendee],
    [],
    [...guests.slice(10, 13), attendee],
  ];
  let itemId = '';
  for (const [index, fields] of AUCTION_ITEMS.entries()) {
    const closesAt =
      index === 0 ? addSeconds(context.clock.getCurrentTime(), 3 * 3600).toISOString() : gala.endsAt;
    itemId = (
      await owner.callRoute(auctionRoutes.createAuctionItem, {
        params: {id: gala.id},
        body: {...fields, closesAt},
      })
    ).id;
    for (const [bidIndex, bidder] of (biddersByItem[index] ?? []).entries()) {
      await bidder.callRoute(auctionRoutes.createBid, {
        body: {itemId, amountCents: fields.startCents + bidIndex * fields.incrementCents},
      });
    }
  }
  await owner.callRoute(auctionRoutes.closeAuctionItem, {params: {id: itemId}});
}

async function seedRaffle({logins: {owner, attendee}, guests, events: {gala}}: SeedContext): Promise<void> {
  await owner.callRoute(raffleRoutes.saveRaffle, {
    params: {id: gala.id},
    body: {
      prize: 'A year of books from Lakeside Bookshop',
      priceCents: 1000,
      isConfirmedLawful: true,
      rules:
        'Open to Wisconsin residents aged 18 or older. We draw one winner at 9:30 PM on the night of the gala. You don’t need to be present, and you have 30 days to claim the prize.',
    },
  });
  await Promise.all(
    [attendee, ...guests.slice(12, 17)].map(async (buyer, index) => {
      const body = {eventId: gala.id, count: [5, 10, 20][index % 3] ?? 1};
      const {paymentIntentId} = await buyer.callRoute(raffleRoutes.createRaffleEntry, {body});
      await completePayment(buyer, paymentIntentId);
    }),
  );
}

/** Avoids rendering a PDF for each sample guest at the first start. */
function skipGuestReceiptEmails({context, guests, events}: SeedContext): Promise<void> {
  return runInTransaction(context, async transaction => {
    await issueReceipts(transaction, events.conference.orgId);
    await issueReceipts(transaction, events.gala.orgId);
    await executeStatement(
      transaction.db,
      sql`UPDATE payments SET is_receipt_email_due = false WHERE user_id = ANY(${guests.map(({user}) => user.id)})`,
    );
  });
}

export async function seedFundraising(seed: SeedContext): Promise<void> {
  await Promise.all([seedDonations(seed), seedAuction(seed), seedRaffle(seed)]);
  await skipGuestReceiptEmails(seed);
}
