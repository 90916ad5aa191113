import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {presentQrCode} from '../support/camera';
import {enterKioskPin, startKiosk} from '../support/kiosk';
import {expect, test} from '../support/screenshotFixtures';

test('check-in, printer and kiosk screens pass axe', async ({app, api, page, context, captureScreen}) => {
  const owner = await api.signIn(TEST_LOGINS.owner);
  const event = await owner.get('/events/SUMMIT');
  const tickets = (await api.get('/dev/tickets')).items.filter(({eventTitle}) => eventTitle === event.title);
  const validTickets = tickets.filter(({status}) => status === 'valid');
  const captureScan = async (name, text, expectedText) => {
    await presentQrCode(page, text);
    await expect(app.getScanResult()).toContainText(expectedText);
    await captureScreen(name);
  };
  const captureAfterTap = async (name, buttonName) => {
    await app.tapButton(buttonName);
    await captureScreen(name);
  };

  await app.signIn(owner);
  await app.openTab('Manage');
  await app.tapButton(new RegExp(event.title));
  await app.tapButton('Scan log');
  await expect(app.getText('Duplicate')).toBeVisible();
  await captureScreen('check-in-log');
  await app.tapButton('Back');
  await app.tapButton('Start check-in');
  await expect(app.getText('Ready to scan')).toBeVisible();
  await captureScreen('check-in-ready');
  await context.setOffline(true);
  await captureScan('check-in-green', validTickets[0].qrToken, 'Checked in');
  await captureScan('check-in-amber', tickets.find(({status}) => status === 'checked_in').qrToken, 'Already');
  await captureScan('check-in-red', 'hello', 'Not a ticket');
  await context.setOffline(false);
  await app.tapButton('Search by name');
  await app.getField('Name, buyer or code').fill('an');
  await captureScreen('check-in-search');
  await app.tapButton('Close');
  await captureAfterTap('check-in-recent', 'Recent');
  await app.tapButton('Close');
  await captureAfterTap('check-in-walk-in', 'Walk-in');
  await app.tapButton('Back');

  await app.tapButton('Pair printer');
  await expect(app.getButton('TSC Alpha-30L')).toBeVisible();
  await captureScreen('printer-discovery');
  await captureAfterTap('printer-paired', 'Zebra ZD421');
  await app.setPreviewSetting('camera', 'denied');
  await captureAfterTap('check-in-camera-denied', 'Back');
  await app.tapButton('Open settings');

  await captureAfterTap('kiosk-setup', 'Kiosk mode');
  await app.tapButton('Close');
  await startKiosk(app, '2468');
  await captureScreen('kiosk');
  await captureScan('kiosk-welcome', validTickets[1].qrToken, 'Welcome,');
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: height, height: width});
  await captureScan('kiosk-rotated', validTickets[2].qrToken, validTickets[2].holderName);
  await page.setViewportSize({width, height});
  await app.tapButton('Find my name');
  await app.getField('Your first and last name').fill('maya okafor');
  await captureScreen('kiosk-search');
  await app.tapButton('Back to scanner');
  await app.tapButton('Exit kiosk');
  await enterKioskPin(app, '1111');
  await captureScreen('kiosk-pin');
});
