import sharp from 'sharp';
import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {buildFileForm} from '../support/programFactories';

const {api} = await startTestServer();

test('GET /events/:id shows a draft to its organizer only', async () => {
  const {organizer, event} = await api.createEvent({isDraft: true});
  const statuses = await Promise.all(
    [organizer, await api.createUser(), api].map(
      async client => (await client.send('get', `/events/${event.code}`)).status,
    ),
  );
  expect(statuses).toEqual([200, 404, 404]);
});

test('GET /events/:id includes joinUrl only while the caller holds a ticket', async () => {
  const joinUrl = 'https://meet.example.org/private';
  const {event, orderInput} = await api.createEvent({kind: 'webinar', joinUrl, tier: {priceCents: 0}});
  const attendee = await api.createUser();
  const getJoinUrl = async () => (await attendee.get(`/events/${event.id}`)).joinUrl;
  expect(await getJoinUrl()).toBeNull();
  const {order} = await api.buyTickets(attendee, orderInput);
  expect(await getJoinUrl()).toBe(joinUrl);
  await attendee.post(`/orders/${order.id}/cancel`);
  expect(await getJoinUrl()).toBeNull();
});

test('GET /e/:code escapes markup in the title', async () => {
  const {event} = await api.createEvent({title: '"><script>alert(1)</script>'});
  const html = Buffer.from(await api.get(`/e/${event.code}`)).toString();
  expect(html).toContain('&quot;&gt;&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

async function uploadImage(content) {
  return (await api.createUser()).send('post', '/images', buildFileForm(content, 'cover.jpg'));
}

function createBlankImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}

test('POST /images rotates, resizes and strips the metadata of a photo', async () => {
  const {body} = await uploadImage(
    await createBlankImage(4800, 2400).withMetadata({orientation: 6}).jpeg().toBuffer(),
  );
  const {width, height, exif} = await sharp(await api.get(body.url)).metadata();
  expect({width, height, exif}).toEqual({width: 1200, height: 2400, exif: undefined});
});

test.each([
  [
    'an SVG file',
    422,
    /JPEG, PNG/,
    async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['16 MB', 413, /15 MB/, async () => Buffer.alloc(16 * 1024 * 1024)],
  ['56 megapixels', 413, /50 megapixels/, () => createBlankImage(8000, 7000).jpeg().toBuffer()],
])('POST /images refuses %s with %i', async (_description, status, messagePattern, createContent) => {
  expect(await uploadImage(await createContent())).toMatchObject({
    status,
    body: {error: {message: expect.stringMatching(messagePattern)}},
  });
});
