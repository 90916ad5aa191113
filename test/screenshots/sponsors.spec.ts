import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {presentQrCode} from '../support/camera';
import {expect, test} from '../support/screenshotFixtures';

test('sponsor screens for guests pass axe', async ({app, api, captureScreen}) => {
  const attendee = await api.signIn(TEST_LOGINS.attendee);
  await app.signIn(attendee, 'e/SUMMIT');
  await app.getButton(/^Become a sponsor/).scrollIntoViewIfNeeded();
  await captureScreen('sponsors-event');
  await app.tapButton(/^Become a sponsor/);
  await captureScreen('sponsors-packages');
  await app.tapButton('Choose Presenting');
  await captureScreen('sponsors-checkout');
  await app.openLink(`events/${(await attendee.get('/events/SUMMIT')).id}/ticket`);
  await app.getText('Share with sponsors').click();
  await expect(app.getText(/^Sponsors get nothing/)).toBeVisible();
  await app.getText('Share with sponsors').click();
  await app.getText(/^If you let a sponsor/).scrollIntoViewIfNeeded();
  await captureScreen('sponsors-ticket-notice');
});

test('sponsor screens for organizers pass axe', async ({app, api, captureScreen}) => {
  const owner = await api.signIn(TEST_LOGINS.owner);
  await app.signIn(owner, `events/${(await owner.get('/events/LIGHTS')).id}/manage/sponsors`);
  await expect(app.getText('Packages')).toBeVisible();
  await captureScreen('sponsors-manage');
  await app.tapButton(/Yahara/);
  await captureScreen('sponsors-review');
  await app.tapButton('Back');
  await app.tapButton(/^Presenting/);
  await captureScreen('sponsors-package-editor');
  await app.tapButton('Back');
  await app.tapButton('Record cash or check');
  await app
    .getButton(/^Community/)
    .last()
    .click();
  await app.getField('Sponsor name').fill('The Lindqvist and Abramson Family Foundation');
  await app.getField('Name on the receipt').fill('Jonas Lindqvist');
  await captureScreen('sponsors-offline');
  await app.tapButton('Record as paid');
  await expect(app.getText('Reps')).toBeVisible();
  await captureScreen('sponsors-recorded');
});

test('sponsor screens for reps pass axe', async ({app, api, captureScreen}) => {
  const attendee = await api.signIn(TEST_LOGINS.attendee);
  const ticket = (await attendee.get('/tickets')).items.find(({event}) => event.code === 'SUMMIT');
  await app.signIn(await api.signIn(TEST_LOGINS.sponsor), `events/${ticket.eventId}/manage`);
  await app.tapButton(/^Your sponsorship/);
  await captureScreen('leads-sponsorship');
  await app.tapButton('Edit name, logo and link');
  await captureScreen('sponsors-profile');
  await app.tapButton('Back');
  await app.tapButton('Scan leads');
  await presentQrCode(app.page, ticket.qrToken);
  await expect(app.getText('New lead')).toBeVisible();
  await captureScreen('leads-scanner');
  await app.tapButton('Type code');
  await app.getField('Ticket code').fill('abcd-2345');
  await app.tapButton('Add lead');
  await expect(app.getText('Not saved')).toBeVisible();
  await captureScreen('leads-rejected');
  await app.tapButton('Leads');
  await expect(app.getText(/culvert/)).toBeVisible();
  await captureScreen('leads-list');
  await app.tapButton(/culvert/);
  await captureScreen('leads-detail');
  await app.getField('Note').fill('Quote sent');
  await app.tapButton('Save note');
  await expect(app.getButton(/Quote sent/)).toBeVisible();
});
