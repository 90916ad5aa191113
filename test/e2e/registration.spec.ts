import {expect, test} from '../support/fixtures';

async function advanceToReview(app) {
  await app.tapButton('Register');
  await app.tapButton('Continue');
  await expect(app.getText('Who’s coming?')).toBeVisible();
  await app.tapButton('Continue');
}

async function openNewEvent(app, api, eventOptions) {
  const scenario = await api.createEvent(eventOptions);
  const buyer = await api.createUser();
  await app.signIn(buyer, `e/${scenario.event.code}`);
  return {...scenario, buyer};
}

test('Discover opens an event by a spaced lowercase code and lists it as recent after a restart', async ({
  app,
  api,
  page,
}) => {
  const {event} = await api.createEvent({title: 'Library Night'});
  await app.signIn(await api.createUser());
  await app.tapButton('Find an event');
  await app.getField('Event code or link').fill('0000');
  await app.tapButton('Find event');
  await expect(app.getText(/couldn’t find that event/)).toBeVisible();
  await app.getField('Event code or link').fill([...event.code.toLowerCase()].join(' '));
  await app.tapButton('Find event');
  await app.tapButton('Back');
  await expect(app.getText('Recently opened')).toBeVisible();
  await page.reload();
  await app.openTab('Discover');
  await expect(app.getButton(/Library Night/)).toBeVisible();
});

test('a declined card offers Retry, and a pending payment becomes a ticket while the app is closed', async ({
  app,
  api,
  page,
}) => {
  const {buyer} = await openNewEvent(app, api);
  await advanceToReview(app);
  await app.tapButton('Pay $20.00');
  await app.submitCard('decline');
  await expect(app.getText('Payment declined')).toBeVisible();
  await expect(app.getText(/Your place is held for 1\d:\d\d/)).toBeVisible();
  await app.tapButton('Retry');
  await app.submitCard('pending');
  await expect(app.getText('Payment pending')).toBeVisible();
  await page.goto('about:blank');
  await api.decidePayment((await buyer.get('/orders')).items[0].paymentIntentId);
  await app.openLink();
  await expect(app.getText('1 ticket · General')).toBeVisible();
});

test('the review step shows the server’s "Sold out" when the last seat goes during registration', async ({
  app,
  api,
}) => {
  const {orderInput} = await openNewEvent(app, api, {tier: {capacity: 1}});
  await advanceToReview(app);
  await api.buyTickets(await api.createUser(), orderInput);
  await app.tapButton('Pay $20.00');
  await expect(app.page.getByRole('alert')).toHaveText('Sold out');
});

test('a promo code that is used up during registration returns to its field with "Code not valid"', async ({
  app,
  api,
}) => {
  const {organizer, event, orderInput} = await openNewEvent(app, api);
  await organizer.post(`/events/${event.id}/promo-codes`, {code: 'HALF', percentOff: 50, maxUses: 1});
  await app.tapButton('Register');
  await app.getField('Promo code').fill('half');
  await expect(app.getText('50% off')).toBeVisible();
  await app.tapButton('Continue');
  await expect(app.getText('Who’s coming?')).toBeVisible();
  await app.tapButton('Continue');
  await (await api.createUser()).post('/orders', {...orderInput, promoCode: 'HALF'});
  await app.tapButton('Pay $10.00');
  await expect(app.getText('Code not valid')).toBeVisible();
  await expect(app.getField('Promo code')).toBeVisible();
});

test('an order whose response times out after 15 s is not duplicated by Retry', async ({app, api, page}) => {
  const {buyer} = await openNewEvent(app, api, {tier: {priceCents: 0, capacity: 1}});
  await advanceToReview(app);
  let isResponseWithheld = false;
  await page.route('**/orders', route => {
    if (route.request().method() !== 'POST' || isResponseWithheld) {
      return route.continue();
    }
    isResponseWithheld = true;
    return route.fetch();
  });
  await app.tapButton('Confirm');
  await expect(app.getButton('Confirm')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getText(/took too long/)).toBeVisible({timeout: 30_000});
  await app.tapButton('Retry');
  await expect(app.getText('You’re going!')).toBeVisible();
  expect((await buyer.get('/orders')).items).toHaveLength(1);
});

test('"Add more tickets" starts on another tier with the earlier answers', async ({app, api, page}) => {
  const {organizer, event, orderInput} = await api.createEvent();
  await organizer.post(`/events/${event.id}/tiers`, {name: 'Child', priceCents: 0});
  const field = await organizer.post(`/events/${event.id}/custom-fields`, {
    label: 'School',
    type: 'text',
    required: true,
  });
  const buyer = await api.createUser();
  const {order} = await api.buyTickets(buyer, {...orderInput, answers: {[field.id]: 'Lincoln'}});
  await app.signIn(buyer, `orders/${order.id}`);
  await app.tapButton('Add more tickets');
  await expect(page.getByRole('radio', {name: 'Child'})).toBeChecked();
  await app.tapButton('Continue');
  await expect(app.getField('School')).toHaveValue('Lincoln');
});

test('a double tap on Continue stops at the review step, and a webinar’s ticket offers Join online', async ({
  app,
  api,
  page,
}) => {
  await page.clock.install();
  const {buyer} = await openNewEvent(app, api, {
    kind: 'webinar',
    joinUrl: 'https://meet.example/grants',
    tier: {priceCents: 0},
  });
  await app.tapButton('Register');
  await app.tapButton('Continue');
  await expect(app.getText('Who’s coming?')).toBeVisible();
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 5000);
  await app.getButton('Continue').dblclick();
  await expect(app.getButton('Confirm')).toBeDisabled();
  expect((await buyer.get('/orders')).items).toEqual([]);
  await page.clock.resume();
  await app.tapButton('Confirm');
  await app.tapButton('View ticket');
  await expect(app.getButton('Join online')).toBeVisible();
  expect((await api.waitForEmail(buyer.user.email, /^Your ticket/)).text).toContain('join from this email');
});
