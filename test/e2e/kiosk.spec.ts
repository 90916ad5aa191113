import {presentQrCode} from '../support/camera';
import {createCheckInScenario} from '../support/checkInScenario';
import {expect, test} from '../support/fixtures';
import {enterKioskPin, fillNewPin, startKiosk} from '../support/kiosk';

async function openKiosk(app, api) {
  const scenario = await createCheckInScenario(api, ['Jonas Lindqvist', 'Ana de la Cruz']);
  await app.signIn(scenario.staff, `check-in/${scenario.event.id}`);
  await startKiosk(app, '2468');
  return scenario;
}

test('acceptance check 8: a kiosk ignores back, links, a restart and a wrong PIN, and exits offline with the right one', async ({
  app,
  api,
  page,
  context,
}) => {
  await openKiosk(app, api);
  const escapeAttempts = [
    () => page.goBack(),
    () => page.goBack(),
    () => page.keyboard.press('Escape'),
    () => page.reload(),
    () => app.openLink('orders'),
  ];
  for (const attemptEscape of escapeAttempts) {
    await attemptEscape();
    await expect(page.getByRole('button')).toHaveText(['', 'Find my name']);
    await expect(page.getByRole('tab')).toHaveCount(0);
  }
  await context.setOffline(true);
  await app.tapButton('Exit kiosk');
  await enterKioskPin(app, '1111');
  await expect(app.getText('Wrong PIN')).toBeVisible();
  await enterKioskPin(app, '2468');
  await expect(app.getText('Ready to scan')).toBeVisible();
  await app.tapButton('Back');
  await app.openTab('Profile');
  await expect(app.getButton('Back')).toHaveCount(0);
});

test('a kiosk welcomes a scanned guest, finds only a nearly full name, and returns to the scanner when idle', async ({
  app,
  api,
  page,
}) => {
  await page.clock.install();
  const {tickets, listLog} = await openKiosk(app, api);
  await presentQrCode(page, tickets[0].qrToken);
  await expect(app.getText('Welcome, Jonas Lindqvist!')).toBeVisible();

  await app.tapButton('Find my name');
  for (const query of ['ana', tickets[1].code]) {
    await app.getField('Your first and last name').fill(query);
    await expect(app.getText('Ana de la Cruz')).toBeHidden();
  }
  await app.getField('Your first and last name').fill('ana cruz');
  await app.tapButton('Check me in');
  await expect(app.getText('Welcome, Ana de la Cruz!')).toBeVisible();
  await expect
    .poll(async () => (await listLog()).map(({method}) => method))
    .toEqual(['kiosk_name', 'kiosk_scan']);

  await app.tapButton('Find my name');
  await app.getField('Your first and last name').fill('jonas');
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 10_000);
  await expect(page.locator('[data-camera=front]')).toBeVisible();
});

test('a locked kiosk accepts the PIN that an owner resets on the Team screen', async ({
  app,
  api,
  page,
  createDevice,
}) => {
  const {organizer, organization, staff, event} = await openKiosk(app, api);
  const getPinHash = async () => (await staff.get(`/events/${event.id}/tickets`)).staffPinHash;
  await expect.poll(getPinHash).not.toBeNull();
  const ownerApp = await createDevice();
  await ownerApp.signIn(organizer, `orgs/${organization.id}/team`);
  await ownerApp.tapButton(new RegExp(staff.user.name));
  await ownerApp.tapButton('Reset kiosk PIN');
  await fillNewPin(ownerApp, '975310');
  await ownerApp.tapButton('Reset PIN');
  await expect(ownerApp.getField('New PIN')).toBeHidden();

  await page.waitForFunction(pinHash => JSON.stringify(localStorage).includes(pinHash), await getPinHash());
  await app.tapButton('Exit kiosk');
  await enterKioskPin(app, '975310');
  await expect(app.getText('Ready to scan')).toBeVisible();
});
