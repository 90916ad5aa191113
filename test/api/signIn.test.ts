import {createHash} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {ApiClient} from '../../dev/shared/apiClient';
import {createLogger} from '../../server/logger';
import {buildAuthSessionCleanup} from '../../server/modules/accounts/queries';
import {startTestServer} from '../support/apiServer';
import {DAY_SECONDS, generateEmail} from '../support/TestApi';

const logLines = [];
const {api, url, queryDatabase} = await startTestServer({
  logger: createLogger('debug', {write: line => logLines.push(line)}),
});

async function requestChallenge() {
  const email = generateEmail();
  await api.post('/auth/email/request', {email});
  const {text} = await api.waitForEmail(email);
  return {email, code: /^\d{6}$/m.exec(text)[0], linkToken: /sign-in\/(\S+)/.exec(text)[1]};
}

async function getVerificationStatus(body) {
  return (await api.send('post', '/auth/email/verify', body)).status;
}

describe('email sign-in', () => {
  test('a link survives HEAD and GET, signs in once by POST, and uses up its code', async () => {
    const {email, code, linkToken} = await requestChallenge();
    for (const method of ['head', 'get', 'head', 'get']) {
      expect((await api.send(method, `/sign-in/${linkToken}`)).status).toBe(200);
    }
    expect((await Promise.all([1, 2].map(() => getVerificationStatus({linkToken})))).sort()).toEqual([
      200, 422,
    ]);
    expect(await getVerificationStatus({email, code})).toBe(422);
  });

  test.each([
    [12, 200],
    [15, 422],
  ])('a code used after %i minutes gets %i', async (minutes, expectedStatus) => {
    const {email, code} = await requestChallenge();
    await api.advanceClock(minutes * 60);
    expect(await getVerificationStatus({email: email.toUpperCase(), code})).toBe(expectedStatus);
  });

  test('five wrong codes disable the code and leave the link valid', async () => {
    const {email, code, linkToken} = await requestChallenge();
    await Promise.all(Array.from({length: 5}, () => getVerificationStatus({email, code: 'wrong'})));
    expect([await getVerificationStatus({email, code}), await getVerificationStatus({linkToken})]).toEqual([
      422, 200,
    ]);
  });

  test('the seventh request for one address gets 429 while another address succeeds', async () => {
    const email = generateEmail();
    const responses = await Promise.all(
      [...Array(7).fill(email), generateEmail()].map(address =>
        api.send('post', '/auth/email/request', {email: address}),
      ),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([...Array(7).fill(200), 429]);
    expect(responses.at(-1).status).toBe(200);
  });

  test('the link token and bearer token appear in neither the log nor the database', async () => {
    const {email, linkToken} = await requestChallenge();
    await api.get(`/sign-in/${linkToken}`);
    const challenges = await queryDatabase('SELECT email_challenges::text FROM email_challenges');
    const {token} = await api.post('/auth/email/verify', {linkToken});
    expect((await new ApiClient(url, token).get('/me')).email).toBe(email);
    const recordedText = JSON.stringify([
      logLines,
      challenges,
      await queryDatabase('SELECT auth_sessions::text FROM auth_sessions'),
    ]);
    expect(recordedText).toContain('/sign-in/:linkToken');
    expect([linkToken, token].filter(secret => recordedText.includes(secret))).toEqual([]);
  });
});

test('an AuthSession expires after 90 idle days unless it was used or its user holds an upcoming ticket', async () => {
  const users = await Promise.all([api.createUser(), api.createUser(), api.createUser()]);
  const [, activeUser, ticketHolder] = users;
  const {orderInput} = await api.createEvent({
    startsAt: await api.getTime(200 * DAY_SECONDS),
    endsAt: await api.getTime(201 * DAY_SECONDS),
  });
  await api.buyTickets(ticketHolder, orderInput);
  await api.advanceClock(60 * DAY_SECONDS);
  await activeUser.get('/me');
  await api.advanceClock(31 * DAY_SECONDS);
  expect(await Promise.all(users.map(async user => (await user.send('get', '/me')).status))).toEqual([
    401, 200, 200,
  ]);
});

test('buildAuthSessionCleanup keeps an expired AuthSession expired after its user gets a ticket', async () => {
  const idleDevice = await api.createUser();
  await api.advanceClock(91 * DAY_SECONDS);
  const newDevice = await api.signIn(idleDevice.user);
  const {text, values} = buildAuthSessionCleanup(new Date(await api.getTime()));
  await queryDatabase(text, values);
  await api.buyTickets(newDevice, (await api.createEvent()).orderInput);
  expect((await idleDevice.send('get', '/tickets')).status).toBe(401);
});

describe.each(['apple', 'google'])('sign-in with %s', provider => {
  const codeVerifier = 'v'.repeat(43);

  function startAuthorization(redirectUri = `${url}/dev/oauth-return`) {
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    return api.send(
      'get',
      `/auth/${provider}/authorize?${new URLSearchParams({redirect_uri: redirectUri, state: 'client', code_challenge: codeChallenge, code_challenge_method: 'S256'})}`,
    );
  }

  function getRedirectQuery(response) {
    return new URL(response.headers.get('location')).searchParams;
  }

  async function obtainAuthorizationCode(account) {
    const providerQuery = getRedirectQuery(await startAuthorization());
    const callbackFields = getRedirectQuery(
      await api.send('get', `/dev/oidc/authorize?${providerQuery}&${new URLSearchParams(account)}`),
    );
    const callbackUrl = `${url}/auth/${provider}/callback`;
    const response = await (provider === 'apple'
      ? fetch(callbackUrl, {method: 'POST', body: callbackFields, redirect: 'manual'})
      : fetch(`${callbackUrl}?${callbackFields}`, {redirect: 'manual'}));
    return getRedirectQuery(response).get('code');
  }

  test.each([
    ['true', true],
    ['false', false],
  ])('email_verified=%s links to the existing account: %s', async (verified, expectedLink) => {
    const {user: existingUser} = await api.createUser();
    const authorizationCode = await obtainAuthorizationCode({
      email: existingUser.email,
      name: 'Other Name',
      verified,
    });
    const {user} = await api.post(`/auth/${provider}`, {authorizationCode, codeVerifier});
    expect(user).toMatchObject(
      expectedLink ? {id: existingUser.id, name: existingUser.name} : {email: null, name: 'Other Name'},
    );
    expect((await api.send('post', `/auth/${provider}`, {authorizationCode, codeVerifier})).status).toBe(422);
  });

  test('a wrong PKCE verifier gets 422', async () => {
    const authorizationCode = await obtainAuthorizationCode({email: generateEmail()});
    expect(
      (await api.send('post', `/auth/${provider}`, {authorizationCode, codeVerifier: 'w'.repeat(43)})).status,
    ).toBe(422);
  });

  test('a redirect_uri that is not the app’s gets 422', async () => {
    expect((await startAuthorization('other-app://callback')).status).toBe(422);
  });
});
