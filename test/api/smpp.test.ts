import {once} from 'node:events';
import smpp from 'smpp';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {RecipientRejectedError} from '../../server/adapters/recipientRejectedError';
import {createSmppSmsSender} from '../../server/adapters/smppSmsSender';
import {runInTransaction} from '../../server/db/transaction';
import {createLogger} from '../../server/logger';
import {sendNotification} from '../../server/modules/notifications/service';
import {startTestServer} from '../support/apiServer';
import {createFreeEvent, generatePhone, registerAttendee, sendBroadcast} from '../support/messaging';

const submissions = [];
const responseStatuses = [];
let boundSession;
const carrier = smpp.createServer(session =>
  session
    .on('error', () => undefined)
    .on('enquire_link', pdu => session.send(pdu.response()))
    .on('bind_transceiver', pdu => {
      const isAuthorized = pdu.system_id === 'turnout' && pdu.password === 'p@ss';
      boundSession = isAuthorized ? session : boundSession;
      session.send(pdu.response({command_status: isAuthorized ? 0 : smpp.ESME_RINVPASWD}));
    })
    .on('submit_sm', pdu => {
      submissions.push(pdu);
      session.send(pdu.response({command_status: responseStatuses.shift() ?? 0}));
    }),
);
await once(carrier.listen(0, '127.0.0.1'), 'listening');
afterAll(() => carrier.close());

const createSender = password =>
  createSmppSmsSender(
    `smpp://turnout:${password}@127.0.0.1:${carrier.address().port}`,
    '+12025550100',
    createLogger('silent'),
  );
const smsSender = createSender('p%40ss');
const {api, app, waitForJobs} = await startTestServer({overrides: {smsSender}});
const sms = {to: '+12025550123', body: 'Tickets are €5 @ the door'};

beforeEach(() => {
  submissions.length = 0;
});

test('sendSms submits short GSM text as one PDU with international addresses', async () => {
  await smsSender.sendSms(sms);
  expect(submissions).toMatchObject([
    {
      source_addr: '12025550100',
      destination_addr: '12025550123',
      dest_addr_ton: 1,
      data_coding: 0,
      esm_class: 0,
      short_message: {message: sms.body},
    },
  ]);
});

test('sendSms submits long Unicode text as numbered UCS-2 segments', async () => {
  const body = 'Łódź 🎉 '.repeat(12);
  await smsSender.sendSms({...sms, body});
  expect(submissions).toMatchObject([
    {data_coding: 8, esm_class: 0x40},
    {data_coding: 8, esm_class: 0x40},
  ]);
  const headers = submissions.map(pdu => [...pdu.short_message.udh[0]]);
  expect(headers).toEqual([1, 2].map(index => [0, 3, headers[0][2], 2, index]));
  expect(submissions.map(pdu => pdu.short_message.message).join('')).toBe(body);
});

test('sendSms repeats a throttled submission, and rejects permanently for an invalid destination', async () => {
  responseStatuses.push(smpp.ESME_RTHROTTLED, smpp.ESME_RINVDSTADR);
  await expect(smsSender.sendSms(sms)).rejects.toThrow(RecipientRejectedError);
  expect(submissions).toHaveLength(2);
});

test('sendSms rejects when the bind is refused', async () => {
  await expect(createSender('wrong').sendSms(sms)).rejects.toThrow('SMPP bind refused');
});

test('sendSms binds again after the carrier unbinds', async () => {
  boundSession.unbind();
  await once(boundSession, 'close');
  await smsSender.sendSms(sms);
  expect(submissions).toHaveLength(1);
});

test('a STOP reply is confirmed once and blocks every SMS until a START reply', async () => {
  const scenario = await createFreeEvent(api);
  const attendee = await registerAttendee(api, scenario.orderInput, generatePhone());
  const deliverReply = (text, fields = {}) =>
    new Promise(resolve =>
      boundSession.deliver_sm(
        {source_addr: attendee.user.phone.slice(1), short_message: text, ...fields},
        resolve,
      ),
    );
  const sendAllMessages = async () => {
    await runInTransaction(app.context, transaction =>
      sendNotification(transaction, {
        userIds: [attendee.user.id],
        eventId: scenario.event.id,
        kind: 'fundraising',
        title: 'Outbid',
        body: 'Bid again',
        linkPath: 'orders',
        includeSms: true,
      }),
    );
    await waitForJobs();
    await sendBroadcast(scenario, {channel: 'sms'});
    return submissions.splice(0).map(pdu => pdu.short_message.message.split('\n')[0]);
  };

  await deliverReply('Stop');
  await deliverReply('STOP');
  expect(await sendAllMessages()).toEqual([expect.stringContaining('no more texts')]);
  expect(await attendee.request('patch', '/me/notification-preferences', {allowsSms: true})).toMatchObject({
    hasRepliedStop: true,
  });
  await deliverReply('start', {
    source_addr: attendee.user.phone.slice(2),
    source_addr_ton: smpp.TON.NATIONAL,
  });
  await deliverReply('id:1 stat:DELIVRD text:Reply STOP', {esm_class: 0x04});
  expect(await sendAllMessages()).toEqual([
    'Clearwater Alliance: Outbid',
    'Clearwater Alliance: Doors open at 6.',
  ]);
});
