import {once} from 'node:events';
import {readdirSync, readFileSync} from 'node:fs';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {replaceDatabaseName} from '../../dev/server/database';
import {getDatabaseUrl} from '../../dev/server/settings';
import {ApiClient} from '../../dev/shared/apiClient';
import {createProductionDeployment} from '../support/productionDeployment';
import {waitUntil} from '../support/waitUntil';

const {nodes, services, spawnServer} = await createProductionDeployment(2);
await Promise.all(nodes.map(node => node.startProcess()));
const {api} = nodes[0];

async function countRows(source) {
  return (await services.pool.query(`SELECT count(*) FROM ${source}`)).rows[0].count;
}

test('two processes that start together apply each migration once and seed no account', async () => {
  expect(await countRows('schema_migrations')).toBe(readdirSync('server/migrations').length);
  expect(await countRows('users')).toBe(0);
});

test.each(['post /dev/auth-sessions', 'get /dev/emails', 'post /dev/clock', 'get /app/'])(
  '%s is 404 in production',
  async request => {
    expect((await api.send(...request.split(' '))).status).toBe(404);
  },
);

test('GET /config and the association files reflect only what is configured', async () => {
  expect(await api.get('/config')).toMatchObject({
    hasCardPayments: true,
    identityProviders: [],
    termsUrl: null,
  });
  expect((await api.get('/.well-known/apple-app-site-association')).applinks.details[0].appIDs).toEqual([
    'ABCDE12345.org.turnout.app',
  ]);
  expect((await api.send('get', '/.well-known/assetlinks.json')).status).toBe(404);
});

test('the event page and the open-app page link only to the configured store', async () => {
  const {event} = await api.createEvent();
  for (const path of [`/e/${event.code}`, '/open?path=orders']) {
    const html = await (await fetch(api.serverUrl + path)).text();
    expect(html).toContain('href="https://store.example/turnout">Get it on the App Store');
    expect(html).not.toContain('Google Play');
  }
});

test('two processes sell 5 seats and 2 promo uses once each, and send each confirmation once', async () => {
  const {organizer, event, orderInput} = await api.createEvent({tier: {capacity: 5}});
  await organizer.post(`/events/${event.id}/promo-codes`, {code: 'TWO', percentOff: 50, maxUses: 2});
  const buyers = await Promise.all(Array.from({length: 12}, (_, index) => nodes[index % 2].api.createUser()));
  const orderInParallel = async body =>
    (await Promise.all(buyers.map(buyer => buyer.send('post', '/orders', body))))
      .filter(({status}) => status === 200)
      .map(response => response.body);
  const promoOrders = await orderInParallel({...orderInput, promoCode: 'TWO'});
  const fullPriceOrders = await orderInParallel(orderInput);
  expect([promoOrders.length, fullPriceOrders.length]).toEqual([2, 3]);

  for (const order of [...promoOrders, ...fullPriceOrders]) {
    const {token} = buyers.find(buyer => buyer.user.id === order.userId);
    const postToBothNodes = (path, body) =>
      Promise.all(nodes.map(node => new ApiClient(node.api.serverUrl, token).post(path, body)));
    const [intent, otherIntent] = await postToBothNodes('/payments/intents', {orderId: order.id});
    expect(otherIntent.id).toBe(intent.id);
    await services.processor.applyOutcome(intent.id, 'succeed');
    await Promise.all([
      services.processor.sendCallbacks(intent.id),
      postToBothNodes(`/payments/intents/${intent.id}/reconcile`),
    ]);
  }
  await waitUntil(async () => (await countRows('email_deliveries')) === 0);
  const emails = (await Promise.all(buyers.map(buyer => api.listEmails(buyer.user.email)))).flat();
  expect([
    await countRows('tickets'),
    emails.filter(({subject}) => subject.startsWith('Your ticket')).length,
  ]).toEqual([5, 5]);
});

test('SIGTERM stops a process with exit code 0', async () => {
  expect(await nodes[1].stop('SIGTERM')).toEqual([0, null]);
});

test.each([
  ['SECRET_KEY is missing', {SECRET_KEY: ''}, /^invalid environment: SECRET_KEY is not set$/],
  [
    'a service is half configured',
    {PAYMENT_ROUTER_API_KEY: ''},
    /^invalid environment: PAYMENT_ROUTER_API_KEY is not set$/,
  ],
  [
    'PostgreSQL refuses the connection',
    {DATABASE_URL: replaceDatabaseName(getDatabaseUrl(), 'turnout_absent')},
    /^cannot connect to PostgreSQL .* set DATABASE_URL .*$/,
  ],
])('the server exits with one line when %s', async (_condition, overrides, expectedPattern) => {
  const childProcess = spawnServer(overrides);
  const [errorOutput, [exitCode]] = await Promise.all([
    text(childProcess.stderr),
    once(childProcess, 'exit'),
  ]);
  expect([exitCode, errorOutput.trim()]).toEqual([1, expect.stringMatching(expectedPattern)]);
});

test('.env.example lists exactly the variables that the server reads', () => {
  const listMatches = (content, pattern) =>
    [...new Set(Array.from(content.matchAll(pattern), match => match[1]))].sort();
  const sources = readdirSync('server', {recursive: true})
    .filter(file => file.endsWith('.ts'))
    .map(file => readFileSync(`server/${file}`, 'utf8'));
  expect(listMatches(readFileSync('.env.example', 'utf8'), /^([A-Z_]+)=/gm)).toEqual(
    listMatches(sources.join(), /\b([A-Z][A-Z_]+): z\b/g),
  );
});
