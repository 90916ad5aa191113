import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {getLaunchOptions} from '../support/browser';
import {createCheckInScenario} from '../support/checkInScenario';
import {expect, test} from '../support/fixtures';

const VIDEO_PATH = path.join(tmpdir(), `turnout-webcam-${process.pid}.y4m`);

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});
test.afterEach(() => rm(VIDEO_PATH, {force: true}));

/** One 640 × 480 frame, which Chromium loops as its webcam. */
async function writeQrVideo(text) {
  const luma = await sharp(await QRCode.toBuffer(text))
    .resize(640, 480, {fit: 'contain', background: 'gray'})
    .extractChannel(0)
    .raw()
    .toBuffer();
  await writeFile(VIDEO_PATH, [
    'YUV4MPEG2 W640 H480 F10:1 Ip A1:1 C420jpeg\nFRAME\n',
    luma,
    Buffer.alloc(luma.length / 2, 128),
  ]);
}

test('acceptance check 6: a ticket in the webcam of an offline scanner is green and queued, and checked in after reconnecting', async ({
  app,
  api,
  page,
  context,
  createDevice,
}) => {
  const {
    staff,
    buyer,
    event,
    tickets: [ticket],
    getTicket,
    listLog,
  } = await createCheckInScenario(api);
  await writeQrVideo(ticket.qrToken);
  const openScanner = async () => {
    await app.openTab('Manage');
    await app.tapButton(new RegExp(event.title));
    await app.tapButton('Start check-in');
  };
  await app.signIn(staff);
  await openScanner();
  await expect(app.getText('0 of 1 in')).toBeVisible();

  await app.disableNetwork();
  await app.setPreviewSetting('camera', 'webcam');
  await page.reload();
  await openScanner();
  const result = app.getScanResult();
  await expect(result).toContainText('Checked inJonas LindqvistPatron');
  await expect(result).toHaveCSS('background-color', 'rgb(46, 125, 50)');
  await expect(app.getText(/^Offline · 1 scan queued/)).toBeVisible();
  await page.reload();
  expect((await getTicket(ticket)).status).toBe('valid');

  const attendeeApp = await createDevice();
  await attendeeApp.signIn(buyer);
  await attendeeApp.tapButton(new RegExp(event.title));
  await expect(attendeeApp.getText('Jonas Lindqvist')).toBeVisible();
  await context.setOffline(false);
  await expect(attendeeApp.getText(/^Checked in/)).toBeVisible();
  expect((await getTicket(ticket)).status).toBe('checked_in');
  expect(await listLog()).toHaveLength(1);
});
