import {listStoredKeys, overwriteStoredValues, setStorageFull} from '../support/browserStorage';
import {presentQrCode} from '../support/camera';
import {createCheckInScenario} from '../support/checkInScenario';
import {expect, test} from '../support/fixtures';

test('the scanner shows “Scan not saved” and counts nobody while the store is full', async ({
  app,
  api,
  page,
}) => {
  const {staff, event, tickets, getTicket} = await createCheckInScenario(api, [
    'Jonas Lindqvist',
    'Ana Cruz',
  ]);
  await app.signIn(staff, `check-in/${event.id}`);
  await app.getText('Ready to scan').waitFor();
  await setStorageFull(page, true);
  await presentQrCode(page, tickets[0].qrToken);
  await expect(app.getScanResult()).toContainText('Scan not saved');
  await expect(app.getText('0 of 2 in')).toBeVisible();

  await setStorageFull(page, false);
  await presentQrCode(page, tickets[1].qrToken);
  await expect
    .poll(() => getTicket(tickets[1]))
    .toMatchObject({status: 'checked_in', checkedInBy: staff.user.id});
  expect((await getTicket(tickets[0])).status).toBe('valid');
});

test('the app downloads tickets again and scans when every stored record of the user is truncated', async ({
  app,
  api,
  page,
}) => {
  const {staff, event, orderInput, tickets} = await createCheckInScenario(api);
  await api.buyTickets(staff, orderInput);
  await app.signIn(staff, `check-in/${event.id}`);
  await app.getText('Ready to scan').waitFor();
  await page.goto(`${app.serverUrl}/health`);
  const userKeys = (await listStoredKeys(page)).filter(key => key.startsWith(staff.user.id));
  expect(userKeys).not.toEqual([]);
  await overwriteStoredValues(page, userKeys, '1:1:{"items":[{"id');

  await app.openLink();
  await expect(app.getText(event.title)).toBeVisible();
  await app.openLink(`check-in/${event.id}`);
  await app.getText('Ready to scan').waitFor();
  await presentQrCode(page, tickets[0].qrToken);
  await expect(app.getScanResult()).toContainText('Checked inJonas Lindqvist');
});
