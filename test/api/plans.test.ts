import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {describe, expect, test} from 'vitest';
import {createFakeBillingGateway} from '../../dev/shared/fakeBillingGateway';
import {startTestServer} from '../support/apiServer';
import {DAY_SECONDS} from '../support/TestApi';

const {api, databaseUrl, waitForJobs} = await startTestServer();
const billing = createFakeBillingGateway(api.serverUrl);

async function runCli(...args) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/cli.ts', ...args],
    {env: {...process.env, DATABASE_URL: databaseUrl}},
  );
  await waitForJobs();
  return JSON.parse(stdout);
}

async function advanceDays(dayCount) {
  await api.advanceClock(dayCount * DAY_SECONDS);
  await waitForJobs();
}

async function createHost(type = 'nonprofit') {
  const host = await api.createOrganization({type, hasPayouts: false});
  const {
    organizer,
    organization: {id: orgId},
  } = host;
  const sendRequest = (method, path, body?) => organizer.send(method, `/orgs/${orgId}${path}`, body);
  return {
    organizer,
    orgId,
    sendRequest,
    getPlan: () => organizer.get(`/orgs/${orgId}/plan`),
    async publishEvent(dayOffset = 100) {
      const scenario = await api.createEvent({
        host,
        isDraft: true,
        tier: {priceCents: 0},
        startsAt: await api.getTime((dayOffset - 0.5) * DAY_SECONDS),
        endsAt: await api.getTime(dayOffset * DAY_SECONDS),
      });
      return {...scenario, ...(await organizer.send('post', `/events/${scenario.event.id}/publish`))};
    },
    async purchaseSubscription(status, productId = 'paid_month', buyerOrgId = orgId) {
      await api.post('/dev/billing/behavior', {status});
      const {purchaseToken} = await billing.purchaseSubscription(buyerOrgId, productId);
      return sendRequest('put', '/subscription', {purchaseToken, status: 'active'});
    },
  };
}

// activate-plan reads the system clock, so its test runs before any that advances the server's.
describe('operator CLI', () => {
  test('activate-plan makes the plan paid until deactivate-plan or the end of its months', async () => {
    const {orgId, getPlan} = await createHost();
    await expect(runCli('activate-plan', 'unknown', '1')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('organization not found'),
    });
    await runCli('activate-plan', orgId, '12');
    expect(await runCli('deactivate-plan', orgId)).toMatchObject([{plan: 'free'}]);
    await runCli('activate-plan', orgId, '1');
    await advanceDays(27);
    expect(await getPlan()).toMatchObject({plan: 'paid', subscription: {source: 'operator'}});
    await advanceDays(5);
    expect((await getPlan()).plan).toBe('free');
  });

  test('the discount applies only after approval, outlasts the trial, and is cleared by a change of type', async () => {
    const {organizer, orgId, getPlan, sendRequest, purchaseSubscription} = await createHost('school');
    const listPrices = async () => (await getPlan()).products.map(({priceCents}) => priceCents);
    const requestDiscount = () => sendRequest('put', '/discount-request', {evidence: 'EIN 00-7654321'});
    await requestDiscount();
    await runCli('reject-discount', orgId, 'Not in the register.');
    expect(await getPlan()).toMatchObject({
      discountStatus: 'rejected',
      discountRejectionReason: 'Not in the register.',
    });
    await requestDiscount();
    expect(await listPrices()).toEqual([4900, 49_000]);
    expect((await purchaseSubscription('active', 'paid_month_discounted')).status).toBe(422);
    expect(await runCli('list-discount-requests')).toMatchObject([{id: orgId, evidence: 'EIN 00-7654321'}]);
    await runCli('approve-discount', orgId);
    await api.waitForEmail(organizer.user.email, /discount is approved/);
    await sendRequest('post', '/trial');
    await advanceDays(15);
    await sendRequest('patch', '', {name: 'Lincoln School', type: 'school'});
    expect(await listPrices()).toEqual([3920, 39_200]);
    expect((await purchaseSubscription('active', 'paid_month_discounted')).body.plan).toBe('paid');
    await sendRequest('patch', '', {type: 'nonprofit'});
    expect(await listPrices()).toEqual([4900, 49_000]);
    await requestDiscount();
    await sendRequest('patch', '', {type: 'association'});
    await expect(runCli('approve-discount', orgId)).rejects.toThrow('no discount request is pending');
    expect((await requestDiscount()).status).toBe(409);
  });
});

describe('event limit and trial', () => {
  test('the free plan publishes 3 of 5 parallel events, and another once one has ended', async () => {
    const {organizer, publishEvent} = await createHost();
    const results = await Promise.all(Array.from({length: 5}, () => publishEvent()));
    expect(results.map(({body}) => body.error?.code ?? body.status).sort()).toEqual([
      'plan_limit',
      'plan_limit',
      'published',
      'published',
      'published',
    ]);
    const eventPath = `/events/${results.find(({status}) => status === 200).event.id}`;
    await organizer.request('patch', eventPath, {
      startsAt: await api.getTime(-120),
      endsAt: await api.getTime(-60),
    });
    expect((await publishEvent()).status).toBe(200);
    expect(
      (await organizer.send('patch', eventPath, {endsAt: await api.getTime(DAY_SECONDS)})).body.error.code,
    ).toBe('plan_limit');
  });

  test('a trial lifts the limit for 14 days, once, and its end stops only new publishing', async () => {
    const {organizer, getPlan, publishEvent, sendRequest} = await createHost();
    expect(await getPlan()).toMatchObject({plan: 'free', trialEndsAt: null});
    await sendRequest('post', '/trial');
    await Promise.all([publishEvent(), publishEvent(), publishEvent()]);
    await advanceDays(13.99);
    const {status, event, orderInput} = await publishEvent();
    expect([status, (await getPlan()).plan, (await sendRequest('get', '')).body.plan]).toEqual([
      200,
      'paid',
      'paid',
    ]);
    await advanceDays(0.01);
    expect([
      (await publishEvent()).status,
      (await getPlan()).plan,
      (await sendRequest('get', '')).body.plan,
    ]).toEqual([409, 'free', 'free']);
    expect((await sendRequest('post', '/trial')).body.error.code).toBe('trial_used');
    expect((await organizer.get('/notifications')).items).toMatchObject([
      {title: 'Clearwater Alliance is back on the Free plan'},
    ]);
    await organizer.request('patch', `/events/${event.id}`, {endsAt: await api.getTime(200 * DAY_SECONDS)});
    expect((await api.buyTickets(await api.createUser(), orderInput)).tickets).toHaveLength(1);
  });
});

describe('PUT /orgs/:id/subscription', () => {
  test('refuses an unknown, expired or other organization’s purchase, whatever the app claims', async () => {
    const {getPlan, sendRequest, purchaseSubscription} = await createHost();
    expect(
      (await sendRequest('put', '/subscription', {purchaseToken: 'unknown', status: 'active'})).status,
    ).toBe(422);
    expect((await purchaseSubscription('expired')).status).toBe(409);
    expect((await purchaseSubscription('active', 'paid_month', (await createHost()).orgId)).status).toBe(422);
    expect(await getPlan()).toMatchObject({plan: 'free', subscription: null});
  });

  test('follows the store from trial through renewal to expiry, and grants no second trial', async () => {
    const {getPlan, purchaseSubscription} = await createHost();
    expect((await purchaseSubscription('trial')).body).toMatchObject({
      plan: 'paid',
      trialEndsAt: expect.any(String),
    });
    await advanceDays(15);
    expect(await getPlan()).toMatchObject({plan: 'paid', subscription: {status: 'active'}});
    await api.post('/dev/billing/behavior', {status: 'expired'});
    await advanceDays(32);
    expect(await getPlan()).toMatchObject({plan: 'free', subscription: {status: 'expired'}});
    expect((await purchaseSubscription('trial')).body.plan).toBe('free');
  });
});
