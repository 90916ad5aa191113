import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {
  createFreeEvent,
  generatePhone,
  listSmsBodies,
  postBroadcast,
  registerAttendee,
  sendBroadcast,
  waitForBroadcast,
} from '../support/messaging';

const {api, queryDatabase, waitForJobs} = await startTestServer();

const SMS_TEXT = 'Clearwater Alliance: Doors open at 6.\nReply STOP to opt out';

test('a scheduled SMS goes out at sendAt, once for each number in the audience of that moment', async () => {
  const scenario = await createFreeEvent(api);
  const {organizer, orderInput} = scenario;
  const phones = [generatePhone(), generatePhone(), generatePhone()];
  await registerAttendee(api, {...orderInput, qty: 3}, phones[0]);
  await registerAttendee(api, orderInput, phones[0]);
  await registerAttendee(api, orderInput);
  await queryDatabase("UPDATE users SET phone = '+1555' WHERE id = $1", [
    (await registerAttendee(api, orderInput)).user.id,
  ]);
  const formerAttendee = await registerAttendee(api, orderInput, phones[1]);
  const broadcast = await postBroadcast(scenario, {channel: 'sms', sendAt: await api.getTime(3600)});
  await formerAttendee.post(`/orders/${formerAttendee.order.id}/cancel`);
  await registerAttendee(api, orderInput, phones[2]);

  await api.advanceClock(3400);
  await waitForJobs();
  expect(await organizer.get(`/broadcasts/${broadcast.id}`)).toMatchObject({
    status: 'scheduled',
    sentCount: 0,
  });
  await api.advanceClock(200);
  expect(await waitForBroadcast(organizer, broadcast)).toMatchObject({
    status: 'sent',
    sentCount: 2,
    skippedCount: 3,
    failedCount: 0,
  });
  expect(await Promise.all(phones.map(phone => listSmsBodies(api, phone)))).toEqual([
    [SMS_TEXT],
    [],
    [SMS_TEXT],
  ]);
});

test('each audience selects its own holders, and the live count agrees', async () => {
  const scenario = await createFreeEvent(api);
  const {organizer, event, orderInput} = scenario;
  const {id: tierId} = await organizer.post(`/events/${event.id}/tiers`, {name: 'Patron', priceCents: 0});
  const attendees = [
    await registerAttendee(api, {...orderInput, qty: 2}),
    await registerAttendee(api, {...orderInput, tierId}),
    await registerAttendee(api, orderInput),
  ];
  await queryDatabase("UPDATE tickets SET status = 'checked_in', checked_in_at = now() WHERE id = $1", [
    attendees[0].tickets[0].id,
  ]);

  for (const audience of ['all', 'tier', 'checked_in', 'not_checked_in']) {
    const {recipientCount} = await organizer.get(
      `/events/${event.id}/broadcasts/audience?channel=push&audience=${audience}&tierId=${tierId}`,
    );
    expect(
      (await sendBroadcast(scenario, {channel: 'push', audience, tierId, body: audience})).sentCount,
    ).toBe(recipientCount);
  }
  const inboxes = await Promise.all(attendees.map(attendee => attendee.get('/notifications')));
  expect(inboxes.map(({items}) => items.map(({body}) => body))).toEqual([
    ['checked_in', 'all'],
    ['not_checked_in', 'tier', 'all'],
    ['not_checked_in', 'all'],
  ]);
});

test('POST /broadcasts answers 422 with the field for invalid input', async () => {
  const {organizer, event} = await createFreeEvent(api);
  for (const [fields, fieldName] of [
    [{sendAt: await api.getTime(120)}, 'sendAt'],
    [{sendAt: await api.getTime(-60)}, 'sendAt'],
    [{body: ' '}, 'body'],
    [{body: 'a'.repeat(1600)}, 'body'],
    [{channel: 'fax'}, 'channel'],
    [{audience: 'tier'}, 'tierId'],
    [{audience: 'tier', tierId: (await createFreeEvent(api)).tier.id}, 'tierId'],
  ]) {
    const {status, body} = await organizer.send('post', '/broadcasts', {
      eventId: event.id,
      channel: 'sms',
      audience: 'all',
      body: 'Hello',
      ...fields,
    });
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([422, [fieldName]]);
  }
  expect((await organizer.get(`/events/${event.id}/broadcasts`)).items).toEqual([]);
});

test('a cancelled broadcast stays a draft past sendAt, can be edited and sent, and is then immutable', async () => {
  const scenario = await createFreeEvent(api);
  const {organizer} = scenario;
  const attendee = await registerAttendee(api, scenario.orderInput);
  const path = `/broadcasts/${(await postBroadcast(scenario, {channel: 'push', sendAt: await api.getTime(600)})).id}`;
  await organizer.post(`${path}/cancel`);
  await api.advanceClock(700);
  await waitForJobs();
  expect((await organizer.get(path)).status).toBe('draft');

  const fields = {channel: 'push', audience: 'all', body: 'Edited'};
  const responses = await Promise.all(
    [1, 2].map(() => organizer.send('put', path, fields, {'Idempotency-Key': 'send'})),
  );
  expect(responses.map(({body}) => body.status)).toEqual(['sent', 'sent']);
  expect((await attendee.get('/notifications')).items).toMatchObject([{body: 'Edited'}]);
  const refusals = await Promise.all([
    organizer.send('put', path, fields),
    organizer.send('post', `${path}/cancel`),
    organizer.send('delete', path),
    attendee.send('get', path),
  ]);
  expect(refusals.map(({status}) => status)).toEqual([409, 409, 409, 404]);
});

test('a broadcast email has escaped HTML, links, a text part and the organizer as reply-to', async () => {
  const scenario = await createFreeEvent(api);
  const {user} = await registerAttendee(api, scenario.orderInput);
  const body = 'Bring <b>boots</b>.\nhttps://example.org/map?a=1&b=2';
  await sendBroadcast(scenario, {subject: 'Field\r\ntrip', body});
  const {html, text, headers} = await api.waitForEmail(user.email, /^Field trip$/);
  expect(text).toContain(body);
  expect(html).toContain('Bring &lt;b&gt;boots&lt;/b&gt;.<br><a href="https://example.org/map?a=1&amp;b=2"');
  expect(headers).toMatchObject({
    'reply-to': scenario.organizer.user.email,
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
});

test('a POST to the unsubscribe link stops one organization’s broadcasts and no tickets; a GET stops nothing', async () => {
  const [scenario, otherScenario] = [await createFreeEvent(api), await createFreeEvent(api)];
  const attendee = await registerAttendee(api, scenario.orderInput);
  await api.buyTickets(attendee, otherScenario.orderInput);
  await sendBroadcast(scenario, {subject: 'Newsletter'});
  const url = (await api.waitForEmail(attendee.user.email, /Newsletter/)).headers['list-unsubscribe'].slice(
    1,
    -1,
  );
  const request = {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  };

  expect((await fetch(url)).status).toBe(200);
  expect(
    (await fetch(url.replace(scenario.organization.id, otherScenario.organization.id), request)).status,
  ).toBe(404);
  expect((await sendBroadcast(scenario)).sentCount).toBe(1);
  expect((await fetch(url, request)).status).toBe(200);
  expect(await sendBroadcast(scenario)).toMatchObject({status: 'sent', sentCount: 0, skippedCount: 1});
  expect((await sendBroadcast(otherScenario)).sentCount).toBe(1);

  await api.buyTickets(attendee, {...scenario.orderInput, holderNames: ['Second Guest']});
  await waitForJobs();
  expect((await api.listEmails(attendee.user.email))[0].text).toContain('Second Guest');
  await attendee.request('patch', '/me/notification-preferences', {
    organization: {id: scenario.organization.id, allowsEmail: true},
  });
  expect((await sendBroadcast(scenario)).sentCount).toBe(1);
});

test('an SMS broadcast skips a user whose allowsSms is false', async () => {
  const scenario = await createFreeEvent(api);
  const attendee = await registerAttendee(api, scenario.orderInput, generatePhone());
  await attendee.request('patch', '/me/notification-preferences', {allowsSms: false});
  expect(await sendBroadcast(scenario, {channel: 'sms'})).toMatchObject({sentCount: 0, skippedCount: 1});
});

test('a test message reaches only the caller, and by SMS needs their number', async () => {
  const {organizer, event, orderInput} = await createFreeEvent(api);
  const attendee = await registerAttendee(api, orderInput, generatePhone());
  const sendTest = channel =>
    organizer.send('post', `/events/${event.id}/broadcasts/test`, {
      channel,
      subject: 'Trial',
      body: 'Doors open at 6.',
    });
  expect((await sendTest('sms')).body.error.code).toBe('phone_missing');
  const {phone} = await organizer.request('patch', '/me', {phone: generatePhone()});
  await Promise.all(['email', 'sms', 'push'].map(sendTest));
  await waitForJobs();
  expect(await listSmsBodies(api, phone)).toEqual([SMS_TEXT]);
  expect((await api.listEmails(organizer.user.email))[0].subject).toBe('Trial');
  expect((await organizer.get('/notifications')).items[0].title).toBe('Trial');
  expect([
    await listSmsBodies(api, attendee.user.phone),
    (await attendee.get('/notifications')).items,
  ]).toEqual([[], []]);
});

test('an email broadcast carries the recipient’s join link only for an online event', async () => {
  for (const joinUrl of ['https://meet.example/grants', null]) {
    const scenario = await createFreeEvent(api, {joinUrl});
    const {user} = await registerAttendee(api, scenario.orderInput);
    await sendBroadcast(scenario, {subject: 'Starting soon'});
    const {text} = await api.waitForEmail(user.email, /^Starting soon/);
    const personalUrl = /Join online: (\S+)/.exec(text)?.[1];
    const response = personalUrl ? await fetch(personalUrl, {redirect: 'manual'}) : null;
    expect(response && response.headers.get('location')).toBe(joinUrl);
  }
});
