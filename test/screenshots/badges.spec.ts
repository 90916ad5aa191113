import {mkdir, writeFile} from 'node:fs/promises';
import {presentQrCode} from '../support/camera';
import {createCheckInScenario} from '../support/checkInScenario';
import {decodeQrCode} from '../support/decodeQrCode';
import {collectPrintedBadges} from '../support/printer';
import {expect, test} from '../support/screenshotFixtures';

const OUTPUT_DIRECTORY = 'build/screenshots/badges';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre';
const BADGE_CASES = [
  ['Łukasz Żak', 'Epson TM-P20II', '58 mm roll'],
  ['Nguyễn Thị Ánh', 'TSC Alpha-30L', '3 × 2 in label'],
  ['王小明', 'Zebra ZD421', '4 × 3 in label'],
  ['ليلى حسن', 'Epson TM-P20II', '80 mm roll'],
  [LONG_NAME, 'Zebra ZD421', '3 × 2 in label'],
  [LONG_NAME, 'TSC Alpha-30L', '2¼ × 1¼ in label'],
];

test('badges in four scripts decode on every printer language and paper size', async ({app, api, page}) => {
  const badges = await collectPrintedBadges(page);
  const {staff, event, tickets} = await createCheckInScenario(
    api,
    BADGE_CASES.map(([holderName]) => holderName),
  );
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await app.signIn(staff, `check-in/${event.id}`);
  await app.tapButton('Pair printer');
  for (const [index, [, printerName, paperLabel]] of BADGE_CASES.entries()) {
    await app.tapButton(printerName);
    await app.tapButton(/^Paper:/);
    await app.chooseOption(paperLabel);
    await app.tapButton('Back');
    await presentQrCode(page, tickets[index].qrToken);
    await expect.poll(() => badges.length).toBe(index + 1);
    await writeFile(`${OUTPUT_DIRECTORY}/badge-${index}.png`, badges[index]);
    expect((await decodeQrCode(badges[index])).data).toBe(tickets[index].code);
    await app.tapButton('Printer');
    await app.tapButton('Forget');
  }
});

test('the dev panel holds a chosen ticket up to the camera and shows the printed badge', async ({
  app,
  api,
  page,
}) => {
  const {staff, event, tickets} = await createCheckInScenario(api);
  await app.signIn(staff, `check-in/${event.id}`);
  await app.tapButton('Pair printer');
  await app.tapButton('Zebra ZD421');
  await app.getText('Connected').waitFor();
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto(`${app.serverUrl}/app/#check-in/${event.id}`);
  await page.frameLocator('#app-frame').getByText('Ready to scan').waitFor();
  await page.getByRole('combobox', {name: 'Ticket'}).selectOption(tickets[0].id);
  await app.tapButton('Show ticket');
  await expect(page.getByAltText('Printed badge')).toBeVisible();
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/dev-panel.png`});
});
