import {createFundraiser} from './fundraising';

/** An event with a $1,000 package, worth $150, that includes lead scanning. */
export async function createSponsorScenario(api, packageFields = {}) {
  const {event, organizer} = await createFundraiser(api, {tier: {priceCents: 0}});
  const sponsorPackage = await organizer.post(`/events/${event.id}/sponsor-packages`, {
    name: 'Gold',
    priceCents: 100_000,
    goodsValueCents: 15_000,
    leadScanning: true,
    ...packageFields,
  });
  const packagePath = `/sponsor-packages/${sponsorPackage.id}`;
  return {
    event,
    organizer,
    packagePath,
    getSponsorship: (viewer = organizer) => viewer.get(`/events/${event.id}/sponsorship`),
    async recordSponsor(name = 'Bluestem') {
      const rep = await api.createUser('Marcus Chen');
      const sponsor = await organizer.post(`${packagePath}/offline-sponsors`, {
        profile: {name},
        payerName: name,
        payerEmail: rep.user.email,
        amountCents: 100_000,
        method: 'check',
      });
      const sponsorPath = `/sponsors/${sponsor.id}`;
      return {
        rep,
        sponsor,
        sponsorPath,
        listLeads: async () => (await rep.get(`${sponsorPath}/leads`)).items,
      };
    },
    async registerHolder(name = 'Zoë Brennan', orderFields = {}) {
      const holder = await api.createUser(name);
      await holder.post('/orders', {eventId: event.id, tierId: event.tiers[0].id, qty: 1, ...orderFields});
      const tickets = (await holder.get('/tickets')).items;
      return {holder, tickets, ticket: tickets[0]};
    },
  };
}
