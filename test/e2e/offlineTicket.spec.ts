import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {AppDriver} from '../support/AppDriver';
import {getLaunchOptions, PHONE_CONTEXT_OPTIONS, serveBundleOffline} from '../support/browser';
import {decodeQrCode} from '../support/decodeQrCode';
import {expect, test} from '../support/fixtures';

/** The darkest pixel value in the four modules to the left of the code. */
async function measureQuietZoneMinimum(screenshot, {location: {topLeftCorner, topRightCorner}, version}) {
  const codeSize = topRightCorner.x - topLeftCorner.x;
  const zoneWidth = Math.ceil((4 * codeSize) / (17 + 4 * version));
  const region = {
    left: Math.floor(topLeftCorner.x) - zoneWidth - 1,
    top: Math.round(topLeftCorner.y),
    width: zoneWidth,
    height: Math.round(codeSize),
  };
  return (await sharp(screenshot).extract(region).greyscale().raw().toBuffer()).reduce((minimum, value) =>
    Math.min(minimum, value),
  );
}

test('acceptance check 5: unopened tickets show decodable QR codes after an offline restart in dark mode', async ({
  api,
}, testInfo) => {
  const launchApp = async options => {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...getLaunchOptions(),
      ...PHONE_CONTEXT_OPTIONS,
      ...options,
    });
    await serveBundleOffline(context, api.serverUrl);
    return new AppDriver(await context.newPage(), api.serverUrl);
  };
  const attendee = await api.createUser();
  const {intent} = await api.startCheckout(attendee, {
    ...(await api.createEvent()).orderInput,
    qty: 2,
    holderNames: ['Maya Okafor', 'Chidi Okafor'],
  });

  const onlineApp = await launchApp();
  await onlineApp.signIn(attendee);
  await expect(onlineApp.getText('Awaiting payment')).toBeVisible();
  await api.decidePayment(intent.id);
  await expect(onlineApp.getText('2 tickets · General')).toBeVisible();
  await onlineApp.page.context().close();

  const tickets = (await attendee.get('/tickets')).items;
  const app = await launchApp({offline: true, colorScheme: 'dark'});
  const {page} = app;
  await app.openLink();
  await expect(app.getText('You’re offline')).toBeVisible();
  await app.tapButton(/Watershed Summit/);
  await expect(app.getText('Maya Okafor')).toBeVisible();
  await expect(page.locator('html[data-full-brightness][data-sleep-prevented]')).toBeAttached();
  const screenshot = await page.screenshot();
  const qrCode = await decodeQrCode(screenshot);
  expect(qrCode).toMatchObject({data: tickets[0].qrToken, version: 7});
  expect(await measureQuietZoneMinimum(screenshot, qrCode)).toBe(255);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(390, 0);
  await expect.poll(async () => (await decodeQrCode(await page.screenshot()))?.data).toBe(tickets[1].qrToken);
  await app.tapButton('Back');
  await expect(page.locator('html[data-full-brightness]')).not.toBeAttached();
  await page.context().close();
});
