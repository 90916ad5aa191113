import {formatTime} from '../../domain/time';
import {CODE_ABSENCE_MS} from '../../src/components/scanner/RepeatedCodeFilter';
import {presentQrCode} from '../support/camera';
import {buildCheckIn, createCheckInScenario} from '../support/checkInScenario';
import {decodeQrCode} from '../support/decodeQrCode';
import {expect, test} from '../support/fixtures';
import {collectPrintedBadges} from '../support/printer';

async function openScanner(app, api, holderNames?) {
  const scenario = await createCheckInScenario(api, holderNames);
  await app.signIn(scenario.staff, `check-in/${scenario.event.id}`);
  await app.getText('Ready to scan').waitFor();
  return {...scenario, result: app.getScanResult()};
}

test('acceptance check 7: a second scan of a ticket is amber with the first check-in time', async ({
  app,
  api,
  page,
}) => {
  const {
    tickets: [ticket, otherTicket],
    result,
    getTicket,
    uploadItems,
    listLog,
    event,
  } = await openScanner(app, api, ['Jonas Lindqvist', 'Ana de la Cruz']);
  const vibrationPatterns = new Set();
  const scanCode = async (text, expectedText, expectedColor) => {
    await presentQrCode(page, text);
    await expect(result).toContainText(expectedText);
    await expect(result).toHaveCSS('background-color', expectedColor);
    vibrationPatterns.add(await page.locator('html').getAttribute('data-vibration'));
  };
  const scanDuplicate = ({qrToken, holderName}, at) =>
    scanCode(
      qrToken,
      new RegExp(`Already checked in at ${formatTime(at, event.timezone)}.*${holderName}`),
      'rgb(255, 197, 61)',
    );

  await scanCode('hello', 'Not a ticket', 'rgb(198, 40, 40)');
  await scanCode(ticket.qrToken, 'Checked inJonas Lindqvist', 'rgb(46, 125, 50)');
  const [otherDeviceScan] = await uploadItems([buildCheckIn(otherTicket, 600)]);
  await page.waitForTimeout(CODE_ABSENCE_MS);
  await expect(app.getText('2 of 2 in')).toBeVisible();
  await expect(app.getText('Synced just now')).toBeVisible();
  await scanDuplicate(ticket, (await getTicket(ticket)).checkedInAt);
  await scanDuplicate(otherTicket, otherDeviceScan.at);
  expect(vibrationPatterns.size).toBe(3);
  await expect.poll(() => listLog('duplicates')).toHaveLength(2);
});

test('the scanner admits a ticket sold after the last sync while the server does not answer, and undoes it', async ({
  app,
  api,
  page,
}) => {
  const {buyTickets, result} = await openScanner(app, api);
  const stalledRoutes = [];
  await page.route(/\/checkins\/batch|\/tickets\?cursor/, route => stalledRoutes.push(route));
  await expect.poll(() => stalledRoutes.length).toBe(1);
  const [ticket] = await buyTickets(['Ana de la Cruz']);
  await presentQrCode(page, ticket.qrToken);
  await expect(result).toContainText('Checked inNew ticketValid. Details will follow.');
  await expect(app.getText(/1 scan queued/)).toBeVisible();
  expect(stalledRoutes).toHaveLength(1);

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await expect(result).toContainText('Checked inAna de la CruzPatron');
  await app.tapButton('Recent');
  await app.tapButton('Undo check-in of Ana de la Cruz');
  await expect(app.getText('0 of 2 in')).toBeVisible();
});

test('the scanner without camera access offers settings, search and walk-in registration', async ({
  app,
  api,
  page,
}) => {
  const {result, listLog} = await openScanner(app, api, ['Łukasz Żak']);
  await app.setPreviewSetting('camera', 'denied');
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.tapButton('Search by name');
  await app.getField('Name, buyer or code').fill('zak lukasz');
  await app.tapButton('Check in');
  await expect(result).toContainText('Checked inŁukasz Żak');

  await app.tapButton('Walk-in');
  await app.getField('Full name').fill('Rosa Delgado');
  await app.tapButton('Register and check in');
  await expect(result).toContainText('Checked inRosa Delgado');
  await expect.poll(listLog).toMatchObject([{method: 'walk_in'}, {method: 'search'}]);

  await app.tapButton('Open settings');
  await app.tapButton('Turn torch on');
  await expect(page.locator('[data-camera=back]')).toHaveAttribute('data-torch', 'true');
});

test('a code in 30 frames prints one badge on the remembered printer, and a failed print can be retried', async ({
  app,
  api,
  page,
}) => {
  const badges = await collectPrintedBadges(page);
  const {tickets, listLog} = await openScanner(app, api, ['Łukasz Żak', '王小明', 'ليلى حسن']);
  await presentQrCode(page, tickets[0].qrToken);
  await app.tapButton('Badge not printed — retry');
  await expect(app.getText(/^There’s no printer yet/)).toBeVisible();
  await app.tapButton('Pair printer');
  await expect(app.getText(/^There’s no printer yet/)).toBeHidden();
  await app.tapButton('Zebra ZD421');
  await app.tapButton('Print a test badge');
  await expect.poll(() => badges.length).toBe(1);

  await page.reload();
  await app.openLink(`check-in/${tickets[0].eventId}`);
  await page.evaluate('window.decodeCount = 0; addEventListener("cameradecode", () => decodeCount++)');
  await presentQrCode(page, tickets[1].qrToken, 30);
  await page.waitForFunction('decodeCount === 30');
  await expect.poll(() => badges.length).toBe(2);

  await app.setPreviewSetting('printer', 'failing');
  await presentQrCode(page, tickets[2].qrToken);
  await expect(app.getText('3 of 3 in')).toBeVisible();
  await expect(app.getButton('Badge not printed — retry')).toBeVisible();
  await app.setPreviewSetting('printer', 'ready');
  await app.tapButton('Badge not printed — retry');
  await expect.poll(() => badges.length).toBe(3);
  expect((await Promise.all(badges.map(decodeQrCode))).map(({data}) => data)).toEqual([
    'TEST0000',
    tickets[1].code,
    tickets[2].code,
  ]);
  await expect.poll(listLog).toHaveLength(3);
});

test('the link home/Manage opens the Manage tab on a staff member’s first sign-in', async ({
  app,
  api,
  page,
}) => {
  await app.signIn((await createCheckInScenario(api)).staff, 'home/Manage');
  await expect(page.getByRole('tab', {name: 'Manage', selected: true})).toBeVisible();
});
