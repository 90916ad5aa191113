import {once} from 'node:events';
import {get} from 'node:http';
import {createInterface} from 'node:readline';
import {SMTPServer} from 'smtp-server';
import {waitUntil} from './waitUntil';

let phoneCount = 0;

export function generatePhone() {
  return `+1202555${String(++phoneCount + 1000)}`;
}

export function createFreeEvent(api, fields = {}) {
  return api.createEvent({tier: {priceCents: 0}, ...fields});
}

export async function registerAttendee(api, orderInput, phone = null) {
  const attendee = await api.createUser();
  attendee.user = await attendee.request('patch', '/me', {phone});
  return Object.assign(attendee, await api.buyTickets(attendee, orderInput));
}

export function postBroadcast({organizer, event}, fields) {
  return organizer.post('/broadcasts', {
    eventId: event.id,
    channel: 'email',
    audience: 'all',
    body: 'Doors open at 6.',
    ...fields,
  });
}

export function waitForBroadcast(organizer, {id}, timeoutMs?) {
  return waitUntil(async () => {
    const broadcast = await organizer.get(`/broadcasts/${id}`);
    return ['sent', 'failed'].includes(broadcast.status) && broadcast;
  }, timeoutMs);
}

export async function sendBroadcast(scenario, fields = {}) {
  return waitForBroadcast(scenario.organizer, await postBroadcast(scenario, fields));
}

export async function listSmsBodies(api, phone) {
  return (await api.get(`/dev/sms?recipient=${encodeURIComponent(phone)}`)).items.map(({body}) => body);
}

/** Resolves once the stream is live. `kinds` collects the `kind` of each message. */
export async function openNotificationStream(serverUrl, {token}) {
  const request = get(`${serverUrl}/notifications/stream`, {
    headers: {authorization: `Bearer ${token}`, 'accept-encoding': 'gzip'},
  });
  const [response] = await once(request, 'response');
  const stream = {kinds: [], hasEnded: false, close: () => request.destroy()};
  await new Promise(resolve =>
    createInterface({input: response})
      .on('error', () => undefined)
      .on('line', line => {
        stream.hasEnded ||= line === 'event: end';
        if (line.startsWith('data: {"kind"')) {
          resolve(stream.kinds.push(JSON.parse(line.slice(6)).kind));
        }
      }),
  );
  return stream;
}

/** `handleRecipient(address)` may delay the answer to RCPT TO, or return an SMTP error code. */
export async function startScriptedSmtpServer() {
  const state = {recipients: [], handleRecipient: _address => undefined};
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onRcptTo({address}, _session, callback) {
      const responseCode = await state.handleRecipient(address);
      callback(responseCode && Object.assign(new Error('recipient refused'), {responseCode}));
    },
    onData(stream, {envelope}, callback) {
      stream.resume().on('end', () => {
        state.recipients.push(envelope.rcptTo[0].address);
        callback();
      });
    },
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    smtpUrl: `smtp://127.0.0.1:${server.server.address().port}`,
    stop: () => new Promise(resolve => server.close(resolve)),
  });
}
