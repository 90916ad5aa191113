import ICAL from 'ical.js';
import {describe, expect, test} from 'vitest';
import {parseTicketToken} from '../../domain/ticketToken';
import {startTestServer} from '../support/apiServer';
import {decodeQrCode} from '../support/decodeQrCode';
import {createPassScenarios, listPassLinkPaths} from '../support/passScenarios';
import {generateEmail} from '../support/TestApi';

const server = await startTestServer();
const {api, queryDatabase} = server;
const {installPass, downloadPass, readPass} = createPassScenarios(server);

async function sendTicket() {
  const scenario = await installPass({qty: 2});
  const input = {email: generateEmail(), holderName: 'Chidi Eze'};
  const transferPath = `/tickets/${scenario.ticket.id}/transfer`;
  const response = await scenario.buyer.post(transferPath, input);
  const email = await api.waitForEmail(input.email, /sent you a ticket/);
  const claimToken = /claim(?:%2F|\/)([\w-]+)/.exec(email.text)[1];
  return {
    ...scenario,
    input,
    transferPath,
    response,
    email,
    signInRecipient: () => api.createUser('Chidi Eze', input.email),
    previewClaimLink: client => client.send('post', '/claims/preview', {claimToken}),
    redeemClaimLink: client => client.send('post', '/claims', {claimToken}),
  };
}

async function scanTicket({organizer, event, ticket}, revision) {
  const checkIns = [
    {id: crypto.randomUUID(), ticketId: ticket.id, at: await api.getTime(), deviceId: 'device-1', revision},
  ];
  return (await organizer.post('/checkins/batch', {eventId: event.id, checkIns})).items[0].result;
}

describe('POST /tickets/:id/transfer', () => {
  test('gives the recipient a new QR code and pass by email, and the ticket on sign-in', async () => {
    const {ticket, email, signInRecipient, document} = await sendTicket();
    const [received] = (await (await signInRecipient()).get('/tickets')).items;
    expect(received).toMatchObject({id: ticket.id, holderName: 'Chidi Eze', isHeldByBuyer: false});
    expect(parseTicketToken(received.qrToken).revision).toBe(1);
    expect(received.code).not.toBe(ticket.code);
    const qrImage = email.attachments.find(({filename}) => filename.startsWith('ticket-'));
    expect((await decodeQrCode(Buffer.from(qrImage.base64, 'base64'))).data).toBe(received.qrToken);
    const receivedPass = readPass(await api.get(listPassLinkPaths(email)[0])).document;
    expect(receivedPass.barcodes[0].message).toBe(received.qrToken);
    expect(receivedPass.serialNumber).not.toBe(document.serialNumber);
    expect(receivedPass.authenticationToken).not.toBe(document.authenticationToken);
  });

  test('invalidates the buyer’s QR code, pass and link, and never sends the buyer the new token', async () => {
    const scenario = await sendTicket();
    const {buyer, ticket, input} = scenario;
    const [received] = (await (await scenario.signInRecipient()).get('/tickets')).items;
    const ticketList = await buyer.get('/tickets');
    expect(ticketList.transferredItems).toMatchObject([
      {id: ticket.id, holderName: 'Chidi Eze', recipientEmail: input.email},
    ]);
    expect(await scenario.countSignals()).toBe(1);
    const supersededPass = await scenario.fetchDocument();
    expect(supersededPass.voided).toBe(true);
    const buyerJson = JSON.stringify([scenario.response, ticketList, supersededPass]);
    expect(buyerJson).not.toContain(received.qrToken);
    expect(buyerJson.replaceAll('-', '')).not.toContain(received.code);
    expect((await buyer.send('get', `/tickets/${ticket.id}/pass`)).status).toBe(404);
    const [linkPath] = listPassLinkPaths(await api.waitForEmail(buyer.user.email, /^Your tickets/));
    expect((await api.send('get', linkPath)).status).toBe(404);
    expect([await scanTicket(scenario, 0), await scanTicket(scenario, 1)]).toEqual(['rejected', 'accepted']);
  });

  test('repeats the email without a new revision for the same address, once per idempotency key', async () => {
    const {buyer, transferPath, input} = await sendTicket();
    const body = {...input, email: ` ${input.email.toUpperCase()} `};
    const responses = await Promise.all(
      [1, 2, 3].map(() => buyer.send('post', transferPath, body, {'Idempotency-Key': 'repeat-1'})),
    );
    expect(responses.map(response => response.body.revision)).toEqual([1, 1, 1]);
    await server.runDueJobs();
    expect(await api.listEmails(input.email)).toHaveLength(2);
  });

  test('to another address withdraws the first recipient’s ticket and links', async () => {
    const {buyer, transferPath, input, email, signInRecipient, previewClaimLink, redeemClaimLink} =
      await sendTicket();
    await buyer.post(transferPath, {email: generateEmail(), holderName: 'Ana de la Cruz'});
    await api.waitForEmail(input.email, /taken back/);
    expect((await previewClaimLink(await api.createUser())).status).toBe(404);
    expect((await redeemClaimLink(await api.createUser())).status).toBe(404);
    expect((await api.send('get', listPassLinkPaths(email)[0])).status).toBe(404);
    expect((await (await signInRecipient()).get('/tickets')).items).toEqual([]);
  });

  test('answers 404 to the recipient, 403 to the organizer, 422 for the buyer’s address and 409 past the limit', async () => {
    const {buyer, organizer, ticket, transferPath, signInRecipient} = await sendTicket();
    const getStatus = async (client, email = generateEmail()) =>
      (await client.send('post', transferPath, {email, holderName: 'Ana'})).status;
    expect([
      await getStatus(await signInRecipient()),
      await getStatus(organizer),
      await getStatus(buyer, buyer.user.email),
    ]).toEqual([404, 403, 422]);
    await queryDatabase('UPDATE tickets SET revision = 50 WHERE id = $1', [ticket.id]);
    expect(await getStatus(buyer)).toBe(409);
  });

  test('answers 409 after a refund, of which the recipient is notified', async () => {
    const {buyer, organizer, order, transferPath, input} = await sendTicket();
    await organizer.post(`/orders/${order.id}/refund`, {});
    await server.runDueJobs();
    expect((await api.listEmails(input.email))[0].subject).toBe(
      'Your ticket for Watershed Summit is no longer valid',
    );
    expect((await buyer.send('post', transferPath, input)).body.error.code).toBe('ticket_void');
  });
});

describe('ticket claim link', () => {
  test('moves the ticket to an account with another address, once, and never to the buyer', async () => {
    const {buyer, ticket, input, redeemClaimLink} = await sendTicket();
    const claimant = await api.createUser();
    expect((await redeemClaimLink(buyer)).status).toBe(409);
    expect((await redeemClaimLink(claimant)).status).toBe(200);
    expect((await redeemClaimLink(await api.createUser())).status).toBe(409);
    expect((await claimant.get('/tickets')).items).toMatchObject([{id: ticket.id, revision: 1}]);
    expect((await buyer.get('/tickets')).transferredItems[0].recipientEmail).toBe(input.email);
  });

  test('has a preview that names the event, moves nothing, and answers 409 once another account holds it', async () => {
    const {event, previewClaimLink, redeemClaimLink} = await sendTicket();
    const viewer = await api.createUser();
    expect((await previewClaimLink(viewer)).body).toEqual({
      kind: 'ticket',
      title: `Your ticket for ${event.title}`,
      wasAccepted: false,
    });
    expect((await viewer.get('/tickets')).items).toEqual([]);
    const claimant = await api.createUser();
    await redeemClaimLink(claimant);
    expect((await previewClaimLink(claimant)).body.wasAccepted).toBe(true);
    expect((await previewClaimLink(viewer)).status).toBe(409);
  });
});

describe('DELETE /tickets/:id/transfer', () => {
  test('returns the ticket to the buyer under 1 new revision for 2 calls, and voids the recipient’s pass', async () => {
    const {buyer, ticket, device, transferPath, signInRecipient} = await sendTicket();
    const recipient = await signInRecipient();
    const {document} = await downloadPass(recipient, ticket);
    await Promise.all([1, 2].map(() => buyer.request('delete', transferPath)));
    const {items, transferredItems} = await buyer.get('/tickets');
    expect(items[0]).toMatchObject({id: ticket.id, revision: 2, holderName: 'Maya Okafor'});
    expect([transferredItems, (await recipient.get('/tickets')).items]).toEqual([[], []]);
    expect(readPass((await device.fetchPass(document)).body).document.voided).toBe(true);
  });

  test('answers 409 after check-in', async () => {
    const scenario = await sendTicket();
    await scanTicket(scenario, 1);
    expect((await scenario.buyer.send('delete', scenario.transferPath)).body.error.code).toBe(
      'ticket_checked_in',
    );
  });
});

test('PATCH /tickets/:id admits buyer, holder and organizer, and only the organizer after check-in', async () => {
  const scenario = await sendTicket();
  const recipient = await scenario.signInRecipient();
  const clients = [scenario.buyer, recipient, scenario.organizer, await api.createUser()];
  const renameHolder = holderName =>
    Promise.all(
      clients.map(
        async client => (await client.send('patch', `/tickets/${scenario.ticket.id}`, {holderName})).status,
      ),
    );
  expect(await renameHolder('Chidi Ezeh')).toEqual([200, 200, 200, 404]);
  await scanTicket(scenario, 1);
  expect(await renameHolder('Chidi N. Ezeh')).toEqual([409, 409, 200, 404]);
  expect((await recipient.get('/tickets')).items).toMatchObject([{holderName: 'Chidi N. Ezeh', revision: 1}]);
});

test('GET /tickets/:id/calendar.ics keeps the UID and raises the sequence after an edit', async () => {
  const title = 'Gala; “Lights”, 王\nEND:VEVENT';
  const {buyer, organizer, event, ticket} = await installPass({
    title,
    startsAt: '2097-03-07T01:00:00Z',
    endsAt: '2097-03-07T04:00:00Z',
  });
  const downloadEntry = async () => {
    const text = Buffer.from(await buyer.get(`/tickets/${ticket.id}/calendar.ics`)).toString();
    return new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent'));
  };
  const entry = await downloadEntry();
  expect([entry.summary, entry.startDate.toJSDate().toISOString()]).toEqual([title, event.startsAt]);
  await organizer.request('patch', `/events/${event.id}`, {venue: 'Town Hall', address: '2 Main St'});
  const edited = await downloadEntry();
  expect([edited.uid, edited.sequence, edited.location]).toEqual([
    entry.uid,
    entry.sequence + 1,
    'Town Hall, 2 Main St',
  ]);
});
