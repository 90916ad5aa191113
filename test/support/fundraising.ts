import {HOUR_SECONDS} from './TestApi';

export const RAFFLE_TERMS = {
  prize: 'Dinner for two',
  priceCents: 500,
  rules: 'Entrants must be 18 or older.',
  isConfirmedLawful: true,
};

/** A published event of an organization with a tax ID. */
export async function createFundraiser(api, eventFields = {}) {
  return api.createEvent({host: await api.createOrganization({taxId: '00-1234567'}), ...eventFields});
}

export async function recordCashDonations({event, organizer}, payerNames) {
  for (const payerName of payerNames) {
    await organizer.post(`/events/${event.id}/offline-donations`, {
      payerName,
      method: 'cash',
      amountCents: 500,
    });
  }
}

/** One item that starts at $100, goes up by $10, is worth $60 and closes in an hour. */
export async function createAuction(api, itemFields = {}) {
  const scenario = await createFundraiser(api);
  const itemsPath = `/events/${scenario.event.id}/auction-items`;
  const item = await scenario.organizer.post(itemsPath, {
    title: 'Lake cabin',
    startCents: 10_000,
    incrementCents: 1000,
    valueCents: 6000,
    closesAt: await api.getTime(HOUR_SECONDS),
    ...itemFields,
  });
  return {
    ...scenario,
    item,
    sendBid: (bidder, amountCents, headers?) =>
      bidder.send('post', '/bids', {itemId: item.id, amountCents}, headers),
    getItem: async (viewer = scenario.organizer) => (await viewer.get(itemsPath)).items[0],
    closeItem: () => scenario.organizer.post(`/auction-items/${item.id}/close`),
  };
}

export async function listNotificationTitles(user) {
  return (await user.get('/notifications')).items.map(({title}) => title);
}
