import {TEST_LOGINS} from '../../dev/shared/testLogins';
import {expect, test} from '../support/screenshotFixtures';

test('wallet and transfer screens pass axe', async ({app, api, page, captureScreen, captureEmail}) => {
  const event = await api.get('/events/SUMMIT');
  await app.signIn(await api.signIn(TEST_LOGINS.attendee), `events/${event.id}/ticket`);
  await expect(app.getButton('Add to Wallet')).toBeVisible();
  await captureScreen('wallet-ticket');
  await app.tapButton('Add to Wallet');
  await expect(app.getButton('Add')).toBeVisible();
  await captureScreen('wallet-pass-front');
  await app.tapButton('Details');
  await captureScreen('wallet-pass-back');
  await app.tapButton('Add');
  await expect(app.getButton('View in Wallet')).toBeVisible();
  await captureScreen('wallet-added');

  const gala = await api.createEvent({
    kind: 'gala',
    title: 'The Twenty-Fifth Annual Northern Lights Scholarship Gala and Auction',
    tier: {name: 'Benefactor table seat'},
  });
  const buyer = await api.createUser('Rowan Ellis');
  const holderNames = [
    'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre',
    'Rowan Ellis',
    'Nguyễn Thị Ánh',
  ];
  const {order, tickets} = await api.buyTickets(buyer, {...gala.orderInput, qty: 3, holderNames});
  await app.signIn(buyer, `events/${gala.event.id}/ticket`);
  await app.tapButton('Show ticket 2');
  await expect(app.getText('Ticket 2 of 3')).toBeVisible();
  await app.tapButton('Send to guest');
  await app.getField('Guest’s name').fill('Chidi Eze');
  await app.getField('Guest’s email').fill('chidi.eze@example.org');
  await captureScreen('wallet-transfer-form');
  await app.tapButton('Send ticket');
  await expect(app.getButton('Take back')).toBeVisible();
  await captureScreen('wallet-transfer-sent');
  await captureEmail('wallet-transfer-email', await api.waitForEmail('chidi.eze@example.org'));
  await app.tapButton('Edit name');
  await captureScreen('wallet-edit-name');
  await app.openLink('home/MyTickets');
  await captureScreen('wallet-ticket-list');
  await app.tapButton(/Northern Lights/);
  await app.tapButton('Add to Wallet');
  await app.tapButton('Add');
  await gala.organizer.request('patch', `/events/${gala.event.id}`, {venue: 'Monona Terrace Ballroom'});
  await app.tapButton('View in Wallet');
  await expect(app.getText(/^New venue/)).toBeVisible();
  await captureScreen('wallet-pass-updated');
  await gala.organizer.post(`/orders/${order.id}/refund`, {ticketIds: [tickets[0].id]});
  await app.tapButton('Refresh');
  await expect(page.getByRole('article')).toContainText('Void');
  await captureScreen('wallet-pass-voided');
});
