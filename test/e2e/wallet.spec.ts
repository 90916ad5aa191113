import {decodeQrCode} from '../support/decodeQrCode';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/TestApi';

async function openTickets(app, api, holderNames) {
  const scenario = await api.createEvent();
  const buyer = await api.createUser();
  const purchase = await api.buyTickets(buyer, {
    ...scenario.orderInput,
    qty: holderNames.length,
    holderNames,
  });
  await app.signIn(buyer);
  await app.tapButton(/Watershed Summit/);
  return {...scenario, ...purchase, buyer};
}

test('Add to Wallet reports a cancellation, adds all passes, and the pass follows a venue change', async ({
  app,
  api,
  page,
}) => {
  const {organizer, event, tickets} = await openTickets(app, api, ['Maya Okafor', 'Chidi Okafor']);
  const pass = page.getByRole('article', {name: 'Ticket for Watershed Summit'});
  await app.tapButton('Add to Wallet');
  expect((await decodeQrCode(await pass.screenshot())).data).toBe(tickets[0].qrToken);
  await app.tapButton('Close');
  await expect(app.getText(/^Not added/)).toBeVisible();

  await app.tapButton('Add all 2');
  await app.tapButton('Add');
  await expect(pass).toContainText('Chidi Okafor');
  await expect(app.getButton('Adding 2 of 2…')).toBeVisible();
  await app.tapButton('Add');
  await expect(app.getText('2 tickets added to Wallet')).toBeVisible();

  await organizer.request('patch', `/events/${event.id}`, {venue: 'Town Hall'});
  await app.tapButton('View in Wallet');
  await expect(app.getText('New venue: Town Hall')).toBeVisible();
  await app.tapButton('Remove');
  await expect(app.getButton('Add to Wallet')).toBeVisible();

  const {content} = await app.downloadFile('Calendar');
  expect(String(content)).toContain('LOCATION:Town Hall');
});

test('Add to Wallet explains a missing wallet app and an offline restart, and the QR code stays', async ({
  app,
  api,
  page,
}) => {
  const {tickets} = await openTickets(app, api, ['Maya Okafor']);
  await app.setPreviewSetting('wallet', 'missing');
  await app.tapButton('Add to Wallet');
  await expect(app.getText(/^No wallet app was found/)).toBeVisible();

  await app.disableNetwork();
  await page.emulateMedia({colorScheme: 'dark'});
  await page.reload();
  await app.tapButton(/Watershed Summit/);
  await app.tapButton('Add to Wallet');
  await expect(
    app.getText('Adding to Wallet needs a connection. Your ticket here still works.'),
  ).toBeVisible();
  expect((await decodeQrCode(await page.screenshot())).data).toBe(tickets[0].qrToken);
});

test('a buyer sends their only ticket, finds it in My Tickets, corrects the name and takes it back', async ({
  app,
  api,
  page,
  createDevice,
}) => {
  await openTickets(app, api, ['Maya Okafor']);
  const email = generateEmail();
  await app.tapButton('Send to guest');
  await app.getField('Guest’s name').fill('Chidi Eze');
  await app.getField('Guest’s email').fill('chidi@');
  await app.tapButton('Send ticket');
  await expect(app.getText('Enter a valid email address.')).toBeVisible();
  await app.getField('Guest’s email').fill(email);
  await app.tapButton('Send ticket');
  await expect(app.getText(email)).toBeVisible();
  await expect(page.getByRole('img', {name: /^QR code/})).toHaveCount(0);

  await app.tapButton('Back');
  await app.tapButton(/1 sent to a guest/);
  await app.tapButton('Edit name');
  await app.getField('Name on the ticket').fill('Chidi Ezeh');
  await app.tapButton('Save');
  await expect(app.getText('Chidi Ezeh')).toBeVisible();

  const recipientApp = await createDevice();
  const claimPath = await api.waitForClaimPath(email);
  await recipientApp.signIn(await api.createUser('Chidi Ezeh'), claimPath);
  await recipientApp.tapButton('Accept');
  await expect(recipientApp.page.getByRole('img', {name: 'QR code for Chidi Ezeh'})).toBeVisible();
  await expect(recipientApp.getButton('Send to guest')).toHaveCount(0);

  await app.tapButton('Take back');
  await app.confirmDialog('Take it back');
  await expect(page.getByRole('img', {name: 'QR code for Maya Okafor'})).toBeVisible();
  await recipientApp.resumeAppUntil(recipientApp.getText('No ticket here'));
});
