import {listStoredKeys, waitForStoredKey} from '../support/browserStorage';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/TestApi';

async function requestSignInEmail(app, api, address = generateEmail()) {
  await app.getField('Email').fill(` ${address.toUpperCase()} `);
  await app.tapButton('Email me a sign-in link');
  return api.waitForEmail(address, /sign-in code/);
}

async function enterName(app) {
  await app.getField('Full name').fill('Rowan Ellis');
  await app.tapButton('Continue');
}

async function signInWithEmailLink(app, api) {
  const email = await requestSignInEmail(app, api);
  await app.page.goto(/http\S+/.exec(email.text)[0]);
  await app.page.getByRole('link', {name: 'Open in Turnout'}).click();
  await enterName(app);
}

async function switchAccount(app, api, address) {
  await app.tapButton('Use another account');
  await app.confirmDialog('Sign out');
  const {subject} = await requestSignInEmail(app, api, address);
  await app.page.evaluate(text => navigator.clipboard.writeText(text), subject);
  await app.tapButton('Paste code');
}

test('acceptance check 1: signing in with the email link shows "No tickets yet"', async ({
  app,
  api,
  page,
}) => {
  await app.openLink();
  await signInWithEmailLink(app, api);
  await expect(page.getByRole('heading', {name: 'My Tickets'})).toBeVisible();
  await expect(app.getText('No tickets yet')).toBeVisible();
});

test('an event link opened while signed out shows that event after a pasted code', async ({
  app,
  api,
  page,
}) => {
  const {event} = await api.createEvent({title: 'Linked Gala'});
  await page.goto(`${api.serverUrl}/e/${event.code.toLowerCase()}`);
  await page.getByRole('link', {name: 'Open in Turnout'}).click();
  await expect(app.getText(/^Sign in to see the event and register/)).toBeVisible();
  const email = await requestSignInEmail(app, api);
  await expect(app.getButton(/^Resend in/)).toBeDisabled();
  await page.evaluate(text => navigator.clipboard.writeText(text), email.subject);
  await app.tapButton('Paste code');
  await enterName(app);
  await expect(app.getText('Linked Gala')).toBeVisible();
});

test('an event link opened while signed out shows that event after the email link restarts the app', async ({
  app,
  api,
  page,
}) => {
  const {event} = await api.createEvent({title: 'Linked Gala'});
  await app.openLink(`e/${event.code}`);
  await app.getField('Email').waitFor();
  await waitForStoredKey(page, /pendingLink/);
  await signInWithEmailLink(app, api);
  await expect(app.getText('Linked Gala')).toBeVisible();
  await expect.poll(async () => (await listStoredKeys(page)).join()).not.toContain('pendingLink');
});

test('an order link opened with another account shows the order after switching accounts', async ({
  app,
  api,
}) => {
  const buyer = await api.createUser();
  const {order} = await api.buyTickets(buyer, (await api.createEvent()).orderInput);
  await app.signIn(await api.createUser(), `orders/${order.id}`);
  await switchAccount(app, api, buyer.user.email);
  await expect(app.getButton('Add more tickets')).toBeVisible();
});

test('an invitation for another account reopens after switching to that account', async ({app, api}) => {
  const {organizer, organization} = await api.createEvent();
  const {email} = (await api.createUser()).user;
  await organizer.post(`/orgs/${organization.id}/memberships`, {email, role: 'staff'});
  await app.signIn(await api.createUser(), await api.waitForClaimPath(email));
  await expect(app.getText(/belongs to another account/)).toBeVisible();
  await switchAccount(app, api, email);
  await app.tapButton('Accept');
  await expect(app.getButton(/Watershed Summit/)).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`sign-in with ${provider} shows a banner on cancel and takes the name on success`, async ({app}) => {
    await app.openLink();
    await app.tapButton(`Continue with ${provider}`);
    await app.getWebSheet().getByRole('button', {name: 'Cancel'}).click();
    await expect(app.getText(`Sign-in with ${provider} was cancelled.`)).toBeVisible();
    await app.tapButton(`Continue with ${provider}`);
    await app.getWebSheet().getByLabel('Email').fill(generateEmail());
    await app.getWebSheet().getByRole('button', {name: 'Continue'}).click();
    await app.openTab('Profile');
    await expect(app.getText('Alex Morgan')).toBeVisible();
  });
}

test('a 401 response signs the user out', async ({app, api}) => {
  const user = await api.createUser();
  await app.signIn(user);
  await expect(app.getText('No tickets yet')).toBeVisible();
  await user.request('delete', '/auth/session');
  await app.resumeAppUntil(app.getText('You were signed out. Please sign in again.'));
});

test('signing out revokes the token and removes the stored tickets', async ({app, api, page}) => {
  const user = await api.createUser();
  await api.buyTickets(user, (await api.createEvent()).orderInput);
  await app.signIn(user);
  await expect(app.getText('Watershed Summit')).toBeVisible();
  const listUserKeys = async () => (await listStoredKeys(page)).filter(key => key.includes(user.user.id));
  await expect.poll(listUserKeys).not.toEqual([]);
  await app.openTab('Profile');
  await app.tapButton('Sign out');
  await app.confirmDialog('Sign out');
  await expect.poll(listUserKeys).toEqual([]);
  await expect.poll(async () => (await user.send('get', '/me')).status).toBe(401);
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await app.signIn(user);
  await expect(app.getText('This didn’t load')).toBeVisible();
});

test('Reload shows the provider buttons after GET /config has failed', async ({app, page}) => {
  await page.route('**/config', route => route.fulfill({status: 503}));
  await app.openLink();
  await expect(app.getButton('Reload')).toBeEnabled();
  await page.unroute('**/config');
  await app.tapButton('Reload');
  await expect(app.getButton('Continue with Apple')).toBeVisible();
});
