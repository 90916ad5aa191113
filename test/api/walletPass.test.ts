import sharp from 'sharp';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {createPassScenarios, getPassField, listPassLinkPaths} from '../support/passScenarios';
import {buildFileForm} from '../support/programFactories';
import {verifyDetachedSignature} from '../support/verifyPassArchive';

const server = await startTestServer();
const {api, app, wallet} = server;
const {issuePass, downloadPass, readPass} = createPassScenarios(server);

function replaceWallet(replacement) {
  app.context.wallet = replacement;
  onTestFinished(() => {
    app.context.wallet = wallet;
  });
}

async function uploadImage(client, width, height, background) {
  const content = await sharp({create: {width, height, channels: 4, background}})
    .png()
    .toBuffer();
  return (await client.post('/images', buildFileForm(content, 'image.png'))).id;
}

async function readImageSizes(files, name) {
  const images = await Promise.all(
    ['', '@2x', '@3x'].map(scale => sharp(files[`${name}${scale}.png`]).metadata()),
  );
  return images.map(({format, width, height}) => `${format} ${width}x${height}`);
}

async function getRedirectLocation(linkUrl) {
  const {pathname, search} = new URL(linkUrl);
  return (await api.send('get', pathname + search)).headers.get('location');
}

describe('GET /tickets/:id/pass', () => {
  test('returns a signed event ticket with the QR token, fields, location and images at 3 scales', async () => {
    const host = await api.createOrganization({contactEmail: 'hello@example.org'});
    const {document, files, ticket, order, event} = await issuePass({
      host,
      address: '1 John Nolen Dr',
      latitude: 43.07,
      longitude: 0,
    });
    expect(document).toMatchObject({
      passTypeIdentifier: (await api.get('/config')).passTypeIdentifier,
      logoText: 'Clearwater Alliance',
      voided: false,
      barcodes: [{format: 'PKBarcodeFormatQR', message: ticket.qrToken}],
      locations: [{latitude: 43.07, longitude: 0}],
      semantics: {
        eventName: 'Watershed Summit',
        eventType: 'PKEventTypeConference',
        attendeeName: 'Maya Okafor',
      },
    });
    const keys = ['title', 'venue', 'holderName', 'tierName', 'order', 'address', 'contactEmail', 'eventUrl'];
    expect(keys.map(key => getPassField(document, key).value)).toEqual([
      'Watershed Summit',
      'Riverside Convention Center',
      'Maya Okafor',
      'General',
      order.reference,
      '1 John Nolen Dr',
      'hello@example.org',
      `${api.serverUrl}/e/${event.code}`,
    ]);
    expect(await readImageSizes(files, 'icon')).toEqual(['png 38x38', 'png 76x76', 'png 114x114']);
    expect(await readImageSizes(files, 'thumbnail')).toEqual(['png 90x90', 'png 180x180', 'png 270x270']);
    expect(
      verifyDetachedSignature(files.signature, Buffer.from('{}'), wallet.certificate.intermediatePem),
    ).toBe(false);
  });

  test('answers 200 to the holder, 403 to the organizer, 404 to another user and 401 without a session', async () => {
    const {ticket, buyer, organizer} = await issuePass();
    const responses = await Promise.all(
      [buyer, organizer, await api.createUser(), api].map(client =>
        client.send('get', `/tickets/${ticket.id}/pass`),
      ),
    );
    expect(responses.map(response => response.status)).toEqual([200, 403, 404, 401]);
    expect(responses[0].headers.get('Content-Type')).toBe('application/vnd.apple.pkpass');
  });

  test('writes 19:00 in Chicago with offset -06:00, and 20:00 under the same serial after a move', async () => {
    const {document, organizer, event, buyer, ticket} = await issuePass({
      startsAt: '2097-03-07T01:00:00Z',
      endsAt: '2097-03-07T04:00:00Z',
    });
    expect(getPassField(document, 'startsAt')).toMatchObject({
      value: '2097-03-06T19:00:00-06:00',
      ignoresTimeZone: true,
    });
    expect(Date.parse(document.relevantDate)).toBe(Date.parse(event.startsAt));
    await organizer.request('patch', `/events/${event.id}`, {startsAt: '2097-03-07T02:00:00Z'});
    const {document: moved} = await downloadPass(buyer, ticket);
    expect(moved).toMatchObject({
      serialNumber: document.serialNumber,
      authenticationToken: document.authenticationToken,
    });
    expect(getPassField(moved, 'startsAt').value).toBe('2097-03-06T20:00:00-06:00');
  });

  test('gives an event of 5–7 May 3 relevant intervals, no relevantDate and an expiry after its end', async () => {
    const {document, event} = await issuePass({
      startsAt: '2097-05-05T14:00:00Z',
      endsAt: '2097-05-07T22:00:00Z',
    });
    expect(document.relevantDates).toHaveLength(3);
    expect(document).not.toHaveProperty('relevantDate');
    expect(Date.parse(document.expirationDate)).toBeGreaterThan(Date.parse(event.endsAt));
  });

  test('keeps long and non-Latin names intact and groups the passes of one order', async () => {
    const holderNames = [
      'Łukasz Żak',
      'Nguyễn Thị Ánh',
      '王小明',
      'ليلى حسن',
      'W'.repeat(100),
      '2027-03-06',
      '007',
    ];
    const {tickets, buyer, order} = await issuePass({qty: holderNames.length, holderNames});
    const documents = await Promise.all(
      tickets.map(async ticket => (await downloadPass(buyer, ticket)).document),
    );
    expect(documents.map(document => getPassField(document, 'holderName').value)).toEqual(holderNames);
    expect(new Set(documents.map(document => document.groupingIdentifier))).toEqual(new Set([order.id]));
    expect(new Set(documents.map(document => document.serialNumber)).size).toBe(holderNames.length);
  });

  test('shows "Online" and the join link for a webinar without a venue', async () => {
    const {document} = await issuePass({
      kind: 'webinar',
      venue: '',
      joinUrl: 'https://meet.example.org/grants',
    });
    expect(getPassField(document, 'venue').value).toBe('Online');
    expect(await getRedirectLocation(getPassField(document, 'joinUrl').value)).toBe(
      'https://meet.example.org/grants',
    );
    expect(document).not.toHaveProperty('locations');
  });

  test('takes the thumbnail and background from a green cover, and fits a wide logo', async () => {
    const {organizer, organization, event, buyer, ticket} = await issuePass();
    await organizer.request('patch', `/events/${event.id}`, {
      coverFileId: await uploadImage(organizer, 1200, 600, '#20E040'),
    });
    await server.queryDatabase('UPDATE organizations SET logo_file_id = $2 WHERE id = $1', [
      organization.id,
      await uploadImage(organizer, 888, 120, '#00000080'),
    ]);
    const {document, files} = await downloadPass(buyer, ticket);
    const [red, green, blue] = document.backgroundColor.match(/\d+/g).map(Number);
    expect(green).toBeGreaterThan(2 * Math.max(red, blue));
    expect((await sharp(files['thumbnail@3x.png']).stats()).dominant.g).toBeGreaterThan(200);
    expect(await readImageSizes(files, 'logo')).toEqual(['png 80x16', 'png 160x32', 'png 240x48']);
  });

  test('signs once for 5 parallel requests and a repeat', async () => {
    const {tickets, buyer} = await issuePass({qty: 2});
    const signPass = vi.fn(wallet.signer.signPass);
    replaceWallet({...wallet, signer: {signPass}});
    await Promise.all(Array.from({length: 5}, () => downloadPass(buyer, tickets[1])));
    await downloadPass(buyer, tickets[1]);
    expect(signPass).toHaveBeenCalledOnce();
  });

  test.each([
    [
      'an expired certificate',
      503,
      {...wallet, certificate: {...wallet.certificate, expiresAt: new Date(0)}},
    ],
    ['no certificate', 404, null],
  ])('with %s answers %i, and the ticket still opens', async (_description, expectedStatus, replacement) => {
    const {ticket, buyer} = await issuePass();
    replaceWallet(replacement);
    const {status, body} = await buyer.send('get', `/tickets/${ticket.id}/pass`);
    expect([status, body.error.message]).toEqual([
      expectedStatus,
      'Wallet passes aren’t available right now.',
    ]);
    expect((await api.get('/config')).passTypeIdentifier).toBeNull();
    expect((await buyer.get('/tickets')).items).toEqual([ticket]);
  });
});

test('the confirmation email’s pass link works without a session, for its own ticket, until a refund', async () => {
  const {buyer, organizer, order, tickets} = await issuePass({qty: 2});
  const paths = listPassLinkPaths(await api.waitForEmail(buyer.user.email, /^Your tickets/));
  const tokens = await Promise.all(
    paths.map(async path => readPass(await api.get(path)).document.barcodes[0].message),
  );
  expect(tokens).toEqual(tickets.map(ticket => ticket.qrToken));
  expect((await api.send('get', paths[0].replace(tickets[0].id, tickets[1].id))).status).toBe(404);
  await organizer.post(`/orders/${order.id}/refund`, {ticketIds: [tickets[0].id]});
  expect(await Promise.all(paths.map(async path => (await api.send('get', path)).status))).toEqual([
    404, 200,
  ]);
});

test('the confirmation and guest emails of a webinar each have a join link, and a revoked guest’s stops working', async () => {
  const joinUrl = 'https://meet.example.org/grants';
  const {orderInput} = await api.createEvent({kind: 'webinar', joinUrl});
  const [buyer, guest] = [await api.createUser(), await api.createUser()];
  const {tickets} = await api.buyTickets(buyer, {...orderInput, qty: 2});
  await buyer.post(`/tickets/${tickets[1].id}/transfer`, {email: guest.user.email, holderName: 'Ana Cruz'});
  const emails = await Promise.all([buyer, guest].map(({user}) => api.waitForEmail(user.email, /ticket/)));
  const followLinks = () =>
    Promise.all(emails.map(({text}) => getRedirectLocation(/Join online\W+(http\S+)/.exec(text)[1])));
  expect(await followLinks()).toEqual([joinUrl, joinUrl]);
  await buyer.request('delete', `/tickets/${tickets[1].id}/transfer`);
  expect(await followLinks()).toEqual([joinUrl, null]);
});
