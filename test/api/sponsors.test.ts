import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {listNotificationTitles, RAFFLE_TERMS} from '../support/fundraising';
import {createSponsorScenario} from '../support/sponsors';
import {generateEmail} from '../support/TestApi';

const server = await startTestServer();
const {api, processor, queryDatabase} = server;

test('a package counts after its payment succeeds, and is listed after the organizer accepts it', async () => {
  const {organizer, packagePath, getSponsorship} = await createSponsorScenario(api);
  const buyer = await api.createUser();
  const {id, paymentIntentId} = await buyer.post(`${packagePath}/sponsors`, {
    name: 'Acme',
    websiteUrl: ' acme.example ',
  });
  expect(await getSponsorship()).toMatchObject({sponsors: [], packages: [{soldCount: 0}]});
  await api.decidePayment(paymentIntentId);
  expect(await getSponsorship(buyer)).toMatchObject({
    listings: [],
    packages: [{soldCount: 1}],
    sponsors: [{id, reps: [{userId: buyer.user.id, isPayer: true}]}],
  });
  expect(await listNotificationTitles(organizer)).toContain('Acme is sponsoring Watershed Summit');
  await organizer.post(`/sponsors/${id}/review`, {isAccepted: true, version: 1});
  expect(await getSponsorship(await api.createUser())).toMatchObject({
    sponsors: [],
    listings: [{name: 'Acme', websiteUrl: 'https://acme.example'}],
  });
});

test('of three simultaneous payments for the last package, one counts and two are refunded', async () => {
  const {event, packagePath, getSponsorship} = await createSponsorScenario(api, {quantity: 1});
  const buyer = await api.createUser();
  const purchases = await Promise.all(
    ['A', 'B', 'C'].map(name => buyer.post(`${packagePath}/sponsors`, {name})),
  );
  await Promise.all(purchases.map(({paymentIntentId}) => api.decidePayment(paymentIntentId)));
  expect((await getSponsorship()).sponsors).toHaveLength(1);
  expect(
    await queryDatabase('SELECT FROM refunds JOIN payments ON payments.id = payment_id WHERE event_id = $1', [
      event.id,
    ]),
  ).toHaveLength(2);
  expect((await buyer.send('post', `${packagePath}/sponsors`, {name: 'D'})).status).toBe(409);
});

test('a rep’s edit is not listed until its own version is accepted, and a hidden profile is unlisted', async () => {
  const {organizer, recordSponsor, getSponsorship} = await createSponsorScenario(api);
  const {rep, sponsorPath} = await recordSponsor();
  const submitReview = async (isAccepted, version) => [
    (await organizer.send('post', `${sponsorPath}/review`, {isAccepted, version})).status,
    (await getSponsorship()).listings[0]?.name,
  ];
  await rep.request('patch', sponsorPath, {name: 'Renamed'});
  expect(await submitReview(true, 1)).toEqual([409, 'Bluestem']);
  expect(await submitReview(false, 2)).toEqual([200, 'Bluestem']);
  expect(await submitReview(true, 2)).toEqual([200, 'Renamed']);
  expect(await submitReview(false, 2)).toEqual([200, undefined]);
});

test.each(['data:text/html,a.b', 'ftp://acme.example', 'acme', 'https://bank.example@acme.example'])(
  'a profile with websiteUrl %s gets 422',
  async websiteUrl => {
    const {rep, sponsorPath} = await (await createSponsorScenario(api)).recordSponsor();
    expect((await rep.send('patch', sponsorPath, {name: 'Acme', websiteUrl})).status).toBe(422);
  },
);

test('a sold package cannot lose lead scanning or drop below its sold count, and archiving keeps its sponsors', async () => {
  const {organizer, packagePath, recordSponsor, getSponsorship} = await createSponsorScenario(api);
  await Promise.all([recordSponsor(), recordSponsor()]);
  expect((await organizer.send('patch', packagePath, {quantity: 1})).status).toBe(422);
  expect((await organizer.send('patch', packagePath, {leadScanning: false})).status).toBe(422);
  await organizer.request('delete', packagePath);
  expect(await getSponsorship()).toMatchObject({
    packages: [],
    listings: [{packageName: 'Gold'}, {packageName: 'Gold'}],
  });
});

test('a rep invitation moves to the account that claims it, and removal ends that account’s role', async () => {
  const {event, recordSponsor, getSponsorship} = await createSponsorScenario(api);
  const {rep, sponsorPath} = await recordSponsor();
  const email = generateEmail();
  await rep.post(`${sponsorPath}/reps`, {email});
  const [, claimToken] = /claim(?:\/|%2F)([\w-]+)/.exec((await api.waitForEmail(email)).text);
  const colleague = await api.createUser();
  await colleague.post('/claims', {claimToken});
  const {reps} = (await getSponsorship(colleague)).sponsors[0];
  expect(reps.map(({userId}) => userId)).toEqual([rep.user.id, colleague.user.id]);
  expect((await colleague.send('delete', `${sponsorPath}/reps/${reps[0].id}`)).status).toBe(403);
  await rep.request('delete', `${sponsorPath}/reps/${reps[1].id}`);
  expect((await colleague.get(`/events/${event.id}`)).viewerRoles).toEqual([]);
});

test('a refund unlists the sponsor, frees its package and ends its reps’ access', async () => {
  const {organizer, recordSponsor, getSponsorship} = await createSponsorScenario(api);
  const {rep, sponsorPath} = await recordSponsor();
  await organizer.post(`${sponsorPath}/refund`);
  expect(await getSponsorship()).toMatchObject({
    listings: [],
    packages: [{soldCount: 0}],
    sponsors: [{status: 'refunded', reps: []}],
  });
  expect((await rep.send('get', `${sponsorPath}/leads`)).status).toBe(404);
});

test('POST /events/:id/cancel refunds a card sponsor once and a check sponsor, and notifies an invited rep', async () => {
  const {event, organizer, packagePath, getSponsorship, recordSponsor} = await createSponsorScenario(api);
  await recordSponsor();
  const [buyer, rep] = [await api.createUser(), await api.createUser()];
  const {id, paymentIntentId} = await buyer.post(`${packagePath}/sponsors`, {name: 'Acme'});
  await api.decidePayment(paymentIntentId);
  await buyer.post(`/sponsors/${id}/reps`, {email: rep.user.email});
  await organizer.post(`/events/${event.id}/cancel`, {});
  await server.runDueJobs();
  await server.runDueJobs();
  expect(await getSponsorship()).toMatchObject({
    listings: [],
    sponsors: [{status: 'refunded'}, {status: 'refunded'}],
  });
  expect(await processor.listRefunds(paymentIntentId)).toMatchObject([{amount: 100_000}]);
  expect(await listNotificationTitles(rep)).toContain(`${event.title} is cancelled`);
});

test('PATCH /events/:id to JPY gets 422 for a $5 raffle ticket, and otherwise turns a $1,000 package into ¥1,000', async () => {
  const {event, organizer, getSponsorship} = await createSponsorScenario(api);
  const changeCurrency = async priceCents => {
    await organizer.request('put', `/events/${event.id}/raffle`, {...RAFFLE_TERMS, priceCents});
    return (await organizer.send('patch', `/events/${event.id}`, {currency: 'JPY'})).status;
  };
  expect(await changeCurrency(500)).toBe(422);
  expect((await getSponsorship()).packages).toMatchObject([{priceCents: 100_000}]);
  expect(await changeCurrency(10_000)).toBe(200);
  expect((await getSponsorship()).packages).toMatchObject([{priceCents: 1000, goodsValueCents: 150}]);
});

test('DELETE /events/:id deletes a draft with a package, an auction item and a raffle', async () => {
  const {event, organizer} = await api.createEvent({isDraft: true});
  const eventPath = `/events/${event.id}`;
  await organizer.post(`${eventPath}/sponsor-packages`, {
    name: 'Gold',
    priceCents: 100_000,
    leadScanning: true,
  });
  await organizer.post(`${eventPath}/auction-items`, {
    title: 'Lake cabin',
    startCents: 10_000,
    incrementCents: 1000,
    closesAt: event.endsAt,
  });
  await organizer.request('put', `${eventPath}/raffle`, RAFFLE_TERMS);
  await organizer.request('delete', eventPath);
  expect((await organizer.send('get', eventPath)).status).toBe(404);
});
