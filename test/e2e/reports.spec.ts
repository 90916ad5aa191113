import {decodeQrCode} from '../support/decodeQrCode';
import {expect, test} from '../support/fixtures';
import {readPdf} from '../support/readPdf';
import {createRunningEvent} from '../support/reportScenario';

test('acceptance check 11: a checked-in attendee’s certificate is locked until the survey is submitted, then downloads', async ({
  app,
  api,
  page,
  createDevice,
}) => {
  const {organizer, event, addAttendee, checkInTickets, endEvent} = await createRunningEvent(api);
  const attendee = await addAttendee('Łukasz Żak');
  await checkInTickets(attendee.tickets);
  await endEvent();

  const organizerApp = await createDevice();
  await organizerApp.signIn(organizer, `events/${event.id}/manage`);
  await organizerApp.tapButton('Survey and certificate');
  await organizerApp.tapButton('Add a question');
  await organizerApp.getField('Question').fill('Best meal?');
  await organizerApp.chooseOption('Choice');
  await organizerApp.getField('Choices').fill('Lunch\n\nDinner\n');
  await organizerApp.tapButton('Done');
  await organizerApp.getField('Credit hours').fill('1,5');
  await organizerApp.tapButton('Save');
  await expect(organizerApp.getText('Survey saved')).toBeVisible();

  await app.signIn(attendee);
  await app.openTab('Past');
  await app.tapButton(/Watershed Summit/);
  await app.tapButton(/^Take the survey/);
  await expect(app.getText('Certificate locked')).toBeVisible();
  await app.tapButton('Submit survey');
  await expect(app.getText('Choose a rating from 1 to 5.')).toBeVisible();
  await app.chooseOption('4 stars');
  await app.chooseOption('Dinner');
  await app.getField('What did you enjoy most?').fill('The river walk');
  await app.tapButton('Submit survey');
  await app.tapButton('View certificate');
  const pageImageUrl = await page.locator('canvas[aria-busy=false]').evaluate(canvas => canvas.toDataURL());
  const verificationUrl = (await decodeQrCode(Buffer.from(pageImageUrl.split(',')[1], 'base64'))).data;
  expect(await (await fetch(verificationUrl)).text()).toContain('1.5 credit hours');
  expect((await readPdf((await app.downloadFile('Save')).content)).text).toContain(
    'Łukasz Żak attended Watershed Summit',
  );

  await organizerApp.tapButton('Reports');
  await organizerApp.openTab('Survey');
  await expect(organizerApp.getText('4.0 of 5')).toBeVisible();
  await expect(organizerApp.getText('The river walk')).toBeVisible();
});

test('acceptance check 12: 10 tickets with 7 checked in show a 70% check-in rate, on screen and in the shared PDF', async ({
  app,
  api,
}) => {
  const {organizer, event, addAttendee, checkInTickets} = await createRunningEvent(api, {
    tier: {priceCents: 2000},
  });
  await app.signIn(organizer, `events/${event.id}/manage`);
  await app.tapButton('Reports');
  await expect(app.getText('No one has registered yet.')).toBeVisible();
  await expect(app.getText('–')).toBeVisible();
  const {tickets, intent} = await addAttendee('Maya Okafor', {qty: 10});
  await checkInTickets(tickets.slice(0, 7));
  await app.resumeAppUntil(app.getText('70%'));
  await app.tapButton('Show registrations as a list');
  await expect(app.getText('10 tickets')).toBeVisible();
  expect((await readPdf((await app.downloadFile('Share report')).content)).text).toContain(
    'Check-in rate 70%',
  );
  await app.openTab('Revenue');
  await app.page.route('**/*.csv', route => route.abort(), {times: 1});
  await app.tapButton('Export transactions (CSV)');
  expect(String((await app.downloadFile('Retry')).content)).toContain(`Card,200,,USD,${intent.id}`);
  await app.page.context().setOffline(true);
  await app.tapButton('Export transactions (CSV)');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton('Retry')).toHaveCount(0, {timeout: 3000});
  await app.tapButton('Reports');
  await expect(app.getText(/^These figures are from/)).toBeVisible();
  await expect(app.getText('70%')).toBeVisible();
});

test('a fourth event is refused on the free plan, and publishes after starting the trial from the refusal', async ({
  app,
  api,
}) => {
  const host = await api.createOrganization();
  const [{event}] = await Promise.all(
    [true, false, false, false].map(isDraft => api.createEvent({host, isDraft})),
  );
  await app.signIn(host.organizer, `events/${event.id}/manage`);
  await app.tapButton('Publish event');
  await expect(app.getText(/^The Free plan covers 3 upcoming/)).toBeVisible();
  await app.tapButton(/^Start your free trial/);
  await app.tapButton('Start 14-day free trial');
  await app.confirmDialog('Start trial');
  await expect(app.getText('14 days left')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Publish event');
  await expect(app.getText('Your event is published')).toBeVisible();

  await app.openLink(`orgs/${event.orgId}`);
  await app.tapButton(/^Plan/);
  await app.tapButton(/^Request 20% off/);
  await app.getField('Registration number or link').fill('EIN 00-1234567');
  await app.tapButton('Send request');
  await expect(app.getText('Discount requested')).toBeVisible();
  await app.chooseOption('Yearly');
  await app.tapButton('Subscribe yearly');
  await expect(app.getText(/^Paid through/)).toBeVisible();
});

test('Join online opens a running webinar’s link and checks the attendee in', async ({app, api, context}) => {
  const joinUrl = `${api.serverUrl}/health`;
  const {event, addAttendee, getReport} = await createRunningEvent(api, {kind: 'webinar', joinUrl});
  await app.signIn(await addAttendee(), `e/${event.code}`);
  await Promise.all([
    context.waitForEvent('request', request => request.url() === joinUrl && request.isNavigationRequest()),
    app.tapButton(/^Join online/),
  ]);
  await expect(app.getText('You’re checked in')).toBeVisible();
  expect((await getReport()).checkInRate).toBe(1);
});
