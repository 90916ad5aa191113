import sharp from 'sharp';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/TestApi';

async function submitRegistration(attendeeApp, submitLabel) {
  await attendeeApp.tapButton('Register');
  await attendeeApp.tapButton('Continue');
  await attendeeApp.tapButton('Continue');
  await attendeeApp.tapButton(submitLabel);
}

test.use({timezoneId: 'Europe/Berlin'});

test('acceptance check 2: a new account publishes a $20 tier with capacity 1, A buys it, B sees "Sold out", and a refund reopens it', async ({
  app,
  api,
  page,
  createDevice,
}) => {
  const organizer = await api.createUser('Rowan Ellis');
  await app.signIn(organizer);
  await app.openTab('Profile');
  await expect(page.getByRole('tab', {name: 'Manage'})).toHaveCount(0);
  await app.tapButton(/^Host an event/);
  await app.getField('Organization name').fill('Garden Club');
  await app.tapButton('Continue');
  await app.getField('Title').fill('Seed Swap');
  await app.tapButton(/^Time zone:/);
  await app.getField('Search').fill('singapore');
  await app.chooseOption('Singapore');
  await app.pickDate('Starts', '2090-05-06T09:00');
  await app.getField('Venue').fill('Grange Hall');
  const buffer = await sharp({create: {width: 64, height: 40, channels: 3, background: 'green'}})
    .png()
    .toBuffer();
  await app.pickFile('Add a picture', {name: 'cover.png', mimeType: 'image/png', buffer});
  await expect(app.getButton('Replace')).toBeVisible();
  await app.tapButton('Create draft');
  await expect(app.getButton('Publish event')).toBeDisabled();
  await app.tapButton(/^Add a ticket/);
  await app.getField('Name').fill('General');
  await app.getField('Price').fill('20');
  await app.getField('Capacity').fill('1');
  await app.tapButton('Save');
  await app.tapButton(/^Set up payouts/);
  await app.tapButton('Set up payouts');
  await app.getWebSheet().getByRole('button', {name: 'Connect account'}).click();
  await expect(app.getWebSheet().getByRole('heading', {name: 'Bank account connected'})).toBeVisible();
  await app.tapButton('Close');
  await expect(page.getByRole('heading', {name: 'Payouts are active'})).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Publish event');
  await expect(app.getText('Event code')).toBeVisible();
  const [event] = (await organizer.get('/me/management')).events;
  expect(event).toMatchObject({
    startsAt: '2090-05-06T01:00:00.000Z',
    endsAt: '2090-05-06T03:00:00.000Z',
    coverUrl: expect.any(String),
  });
  await expect(app.getText(event.code)).toBeVisible();

  const [buyerApp, secondBuyerApp] = [await createDevice(), await createDevice()];
  await buyerApp.signIn(await api.createUser('Ana Díaz'), `e/${event.code}`);
  await submitRegistration(buyerApp, 'Pay $20.00');
  await buyerApp.submitCard();
  await expect(buyerApp.getText('You’re going!')).toBeVisible();
  await secondBuyerApp.signIn(await api.createUser('Noah Feldman'), `e/${event.code}`);
  await expect(secondBuyerApp.getButton('Sold out')).toBeDisabled();

  await app.tapButton('Back');
  await expect(app.getText('$20')).toBeVisible();
  await app.tapButton('Registrations');
  await app.tapButton(/^Ana Díaz/);
  await app.tapButton('Refund');
  await expect(app.getText('Refund $20.00 and void 1 ticket?')).toBeVisible();
  await api.post('/dev/payments/behavior', {refundStatus: 'failed'});
  await app.tapButton('Refund $20.00');
  await expect(app.getText('The $20.00 refund failed and is still owed.'))
    .toBeVisible()
    .finally(() => api.post('/dev/payments/behavior', {refundStatus: 'succeeded'}));
  await app.tapButton('Try again');
  await expect(app.getText('Refunded')).toHaveCount(2);
  await expect(app.getText('Refunded by Rowan Ellis')).toBeVisible();
  await secondBuyerApp.resumeAppUntil(secondBuyerApp.getButton('Register', {disabled: false}));
});

test('acceptance check 3: SAVE50 from the editor totals $10.00, and an expired code shows "Code not valid"', async ({
  app,
  api,
  createDevice,
}) => {
  const {organizer, event} = await api.createEvent();
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Tickets and promo codes');
  await app.tapButton('Add a promo code');
  await app.getField('Code').fill('save50');
  await app.getField('Percent off').fill('50');
  await app.tapButton('Save');
  await app.tapButton('Add a promo code');
  await app.getField('Code').fill('OLD5');
  await app.chooseOption('Fixed amount');
  await app.getField('Amount off').fill('5');
  await app.pickDate('Expires', '2020-01-15');
  await app.tapButton('Save');
  await expect(app.getText('Expired')).toBeVisible();

  const buyerApp = await createDevice();
  await buyerApp.signIn(await api.createUser(), `e/${event.code}`);
  await buyerApp.tapButton('Register');
  await buyerApp.getField('Promo code').fill('SAVE50');
  await expect(buyerApp.page.getByTestId('order-total')).toContainText('$10.00');
  await buyerApp.getField('Promo code').fill('OLD5');
  await expect(buyerApp.getText('Code not valid')).toBeVisible();
});

test('acceptance check 4: with approval on, a free registration is pending until approved, and then has a ticket', async ({
  app,
  api,
  page,
  createDevice,
}) => {
  const {organizer, event} = await api.createEvent({tier: {priceCents: 0}});
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Edit event');
  await app.tapButton(/^Event details/);
  await page.getByRole('switch', {name: 'Require approval'}).click();
  await app.tapButton('Save');
  await expect(app.getText('Event saved')).toBeVisible();

  const attendeeApp = await createDevice();
  await attendeeApp.signIn(await api.createUser(), `e/${event.code}`);
  await submitRegistration(attendeeApp, 'Send request');
  await expect(attendeeApp.getText('Pending approval')).toBeVisible();

  await app.tapButton('Back');
  await app.tapButton('Registrations 1 to approve');
  await app.chooseOption('Pending approval · 1');
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await app.tapButton('Approve');
  await app.tapButton('Approve 1 registration');
  await expect(app.getText('Pending approval · 0')).toBeVisible();
  await attendeeApp.resumeAppUntil(attendeeApp.getButton('View ticket'));
  await attendeeApp.tapButton('View ticket');
  await expect(attendeeApp.page.getByRole('img', {name: /^QR/})).toBeVisible();
});

async function startTitleEdit(app, api, title) {
  const {organizer, event} = await api.createEvent();
  await app.signIn(organizer, `events/${event.id}/edit`);
  await app.tapButton(/^Event details/);
  await app.getField('Title').fill(title);
  return {organizer, event};
}

test('the event form reports a concurrent edit, and saving again keeps both admins’ changes', async ({
  app,
  api,
}) => {
  const {organizer, event} = await startTitleEdit(app, api, 'River Summit');
  await organizer.request('patch', `/events/${event.id}`, {venue: 'Boathouse'});
  await app.tapButton('Save');
  await app.tapButton('Load their changes');
  await expect(app.getField('Venue')).toHaveValue('Boathouse');
  await app.tapButton('Save');
  await expect(app.getText('Event saved')).toBeVisible();
  expect(await organizer.get(`/events/${event.id}`)).toMatchObject({
    title: 'River Summit',
    venue: 'Boathouse',
  });
});

test('"Load their changes" applies changes whose response arrives after the tap', async ({
  app,
  api,
  page,
}) => {
  const {organizer, event} = await startTitleEdit(app, api, 'River Summit');
  let releaseRequests;
  const releasePromise = new Promise(resolve => (releaseRequests = resolve));
  await page.route(`**/events/${event.id}`, route =>
    route.request().method() === 'GET' ? releasePromise.then(() => route.continue()) : route.continue(),
  );
  await organizer.request('patch', `/events/${event.id}`, {venue: 'Boathouse'});
  await app.tapButton('Save');
  await app.tapButton('Load their changes');
  await expect(app.getButton('Load their changes')).toBeDisabled();
  releaseRequests();
  await expect(app.getField('Venue')).toHaveValue('Boathouse');
  await expect(app.getField('Title')).toHaveValue('River Summit');
});

test('"Load their changes" shows a failed request and loads on Retry', async ({app, api, page}) => {
  const {organizer, event} = await startTitleEdit(app, api, 'River Summit');
  let isReachable = false;
  await page.route(`**/events/${event.id}`, route =>
    isReachable || route.request().method() !== 'GET' ? route.continue() : route.abort(),
  );
  await organizer.request('patch', `/events/${event.id}`, {venue: 'Boathouse'});
  await app.tapButton('Save');
  await app.tapButton('Load their changes');
  await expect(app.getButton('Retry')).toBeVisible();
  isReachable = true;
  await app.tapButton('Retry');
  await expect(app.getField('Venue')).toHaveValue('Boathouse');
});

test('the editor reorders questions, duplicates the event, deletes the copy and cancels the original', async ({
  app,
  api,
}) => {
  const {organizer, event} = await api.createEvent();
  for (const label of ['Employer', 'Allergies']) {
    await organizer.post(`/events/${event.id}/custom-fields`, {label, type: 'text'});
  }
  await app.signIn(organizer, `events/${event.id}/edit`);
  await app.tapButton(/^Registration questions/);
  await app.tapButton('Reorder');
  await app.tapButton('Move Allergies up');
  await expect
    .poll(async () => (await organizer.get(`/events/${event.id}`)).customFields[0].label)
    .toBe('Allergies');
  await app.tapButton('Back');
  await app.tapButton(/^Duplicate event/);
  await app.tapButton('Create draft');
  await expect(app.getButton('Publish event')).toBeEnabled();
  await expect(app.getText('2 questions')).toBeVisible();
  await app.tapButton('Edit event');
  await app.tapButton('Delete draft');
  await app.confirmDialog('Delete');
  await expect(app.getButton(/Watershed Summit/)).toHaveCount(1);
  await app.tapButton(/^Published Watershed Summit/);
  await app.tapButton('Edit event');
  await app.tapButton(/^Cancel event/);
  await app.tapButton('Cancel event and refund');
  await expect(app.getText('Cancelled')).toBeVisible();
});

test('a cash registration added in the app is found without accents, renamed and exported', async ({
  app,
  api,
}) => {
  const {organizer, event} = await api.createEvent();
  await organizer.post(`/events/${event.id}/custom-fields`, {
    label: 'Allergies',
    type: 'text',
    scope: 'ticket',
  });
  await app.signIn(organizer, `events/${event.id}/registrations`);
  await app.tapButton('Add');
  await app.getField('Full name').fill('Łukasz Żak');
  await app.getField('Allergies').fill('Nuts');
  await app.tapButton('Add registration');
  await app.getField(/^Search/).fill('nobody');
  await expect(app.getText('Nothing here')).toBeVisible();
  await app.getField(/^Search/).fill('zak lukasz');
  await app.tapButton(/^Łukasz Żak 1 ×/);
  await app.tapButton(/^Correct the name/);
  await app.getField('Name on the ticket').fill('Zoë Żak');
  await app.tapButton(/^Save/);
  await expect(app.getText('Zoë Żak')).toBeVisible();
  await app.tapButton('Back');
  const {content} = await app.downloadFile('Export CSV');
  expect(String(content)).toMatch(/\nZoë Żak,.*,Cash,20,,Nuts\r\n$/);
});

test('an invitation accepted under another address opens the Manage tab with staff tools, and removal closes it', async ({
  app,
  api,
  createDevice,
}) => {
  const {organizer, organization} = await api.createEvent();
  const email = generateEmail();
  await app.signIn(organizer, `orgs/${organization.id}/team`);
  await app.tapButton('Invite someone');
  await app.getField('Email').fill(email);
  await app.tapButton('Send invitation');
  const claimPath = await api.waitForClaimPath(email);

  const staffApp = await createDevice();
  await staffApp.signIn(await api.createUser('Tomás Rivera'), claimPath);
  await expect(staffApp.getText(`Join the team at ${organization.name}`)).toBeVisible();
  await staffApp.tapButton('Accept');
  await staffApp.tapButton(/Watershed Summit/);
  await expect(staffApp.getText('Checked in')).toBeVisible();
  await expect(staffApp.getText(/Ticket sales|Registrations/)).toHaveCount(0);
  await staffApp.tapButton('Back');

  await app.resumeAppUntil(app.getButton(/^Tomás Rivera/));
  await app.tapButton(/^Tomás Rivera/);
  await app.tapButton('Remove from team');
  await app.confirmDialog('Remove');
  await app.openTab('History');
  await expect(app.getText('Priya Raman removed Tomás Rivera as check-in staff')).toBeVisible();
  await staffApp.resumeAppUntil(staffApp.page.getByRole('tab', {name: 'Manage'}), 'hidden');
});

test('the registration list finds the oldest of 101 orders without a search response, and loads it on scrolling to the end', async ({
  app,
  api,
  page,
}) => {
  const {organizer, event, tier} = await api.createEvent();
  const addRegistration = buyerName =>
    organizer.post(`/events/${event.id}/registrations`, {
      tierId: tier.id,
      qty: 1,
      buyerName,
      paymentMethod: 'complimentary',
    });
  await addRegistration('Ana Díaz');
  await Promise.all(Array.from({length: 100}, () => addRegistration('Guest')));
  await app.signIn(organizer, `events/${event.id}/registrations`);
  await page.route(/registrations\?.*search=/, () => {});
  await app.getField(/^Search/).fill('diaz');
  await expect(app.getText('Ana Díaz')).toBeVisible();
  await app.tapButton('Clear search');
  await expect(app.getText('Ana Díaz')).toHaveCount(0);
  await app.getText('Guest').first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 10_000);
      return app.getText('Ana Díaz').count();
    })
    .toBe(1);
});
