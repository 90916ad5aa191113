import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import type {Logger} from 'pino';
import smpp from 'smpp';
import {z} from 'zod';
import {splitSmsSegments} from '../../domain/sms';
import {readOptionalEnvironment} from '../environment';
import {RecipientRejectedError} from './recipientRejectedError';
import {SmppConnection} from './smppConnection';
import type {SmsReply, SmsSender} from './smsSender';

const USER_DATA_HEADER_FLAG = 0x40;
/** Set in `esm_class` for delivery receipts and acknowledgements. */
const MESSAGE_TYPE_MASK = 0x3c;
const THROTTLE_DELAY_MS = 1000;
const MAX_THROTTLED_ATTEMPTS = 20;

/** The library calls the GSM 03.38 alphabet ASCII. */
const ENCODINGS = {
  gsm: {dataCoding: 0, codec: smpp.encodings.ASCII},
  ucs2: {dataCoding: 8, codec: smpp.encodings.UCS2},
};

function parseReply(pdu: smpp.PDU, sourceAddress: string): SmsReply {
  const digits = (pdu.source_addr ?? '').replace(/\D/g, '');
  const nationalNumber =
    pdu.source_addr_ton === smpp.TON.NATIONAL
      ? parsePhoneNumberFromString(digits, parsePhoneNumberFromString(sourceAddress)?.country)
      : undefined;
  return {
    from: nationalNumber?.number ?? `+${digits.replace(/^00/, '')}`,
    body: String((pdu.message_payload ?? pdu.short_message)?.message ?? ''),
  };
}

async function submitSegment(connection: SmppConnection, parameters: object): Promise<void> {
  const {ESME_ROK, ESME_RINVDSTADR, ESME_RTHROTTLED, ESME_RMSGQFUL} = smpp.errors;
  for (let attemptCount = 1; ; attemptCount++) {
    const status = (await connection.sendRequest('submit_sm', parameters)).command_status;
    if (status === ESME_ROK) {
      return;
    }
    if (![ESME_RTHROTTLED, ESME_RMSGQFUL].includes(status) || attemptCount === MAX_THROTTLED_ATTEMPTS) {
      const message = `SMPP server refused submit_sm: commandStatus=${status}`;
      throw status === ESME_RINVDSTADR ? new RecipientRejectedError(message) : new Error(message);
    }
    await sleep(THROTTLE_DELAY_MS);
  }
}

/** `sourceAddress` is a number in E.164 or a short code. */
export function createSmppSmsSender(smppUrl: string, sourceAddress: string, logger: Logger): SmsSender {
  let handleReply: (reply: SmsReply) => Promise<void> = () =>
    Promise.reject(new Error('receiveReplies has not been called'));
  let messageReference = randomInt(256);
  const isShortCode = !sourceAddress.startsWith('+');
  const connection = new SmppConnection(new URL(smppUrl), logger, async pdu => {
    if (((pdu.esm_class ?? 0) & MESSAGE_TYPE_MASK) === 0) {
      await handleReply(parseReply(pdu, sourceAddress));
    }
  });
  return {
    async sendSms({to, body}) {
      const {encoding, segments} = splitSmsSegments(body);
      const {dataCoding, codec} = ENCODINGS[encoding];
      const isConcatenated = segments.length > 1;
      const reference = messageReference++ % 256;
      for (const [index, segment] of segments.entries()) {
        const header = isConcatenated ? [5, 0, 3, reference, segments.length, index + 1] : [];
        await submitSegment(connection, {
          source_addr_ton: isShortCode ? smpp.TON.NETWORK_SPECIFIC : smpp.TON.INTERNATIONAL,
          source_addr_npi: isShortCode ? smpp.NPI.UNKNOWN : smpp.NPI.ISDN,
          source_addr: sourceAddress.replace('+', ''),
          dest_addr_ton: smpp.TON.INTERNATIONAL,
          dest_addr_npi: smpp.NPI.ISDN,
          destination_addr: to.replace('+', ''),
          esm_class: isConcatenated ? USER_DATA_HEADER_FLAG : 0,
          data_coding: dataCoding,
          short_message: Buffer.concat([Buffer.from(header), codec.encode(segment)]),
        });
      }
    },
    receiveReplies(handler) {
      handleReply = handler;
      connection.startKeepAlive();
    },
    close: () => connection.close(),
  };
}

export function loadSmsSender(logger: Logger): SmsSender | null {
  const environment = readOptionalEnvironment(
    z.object({
      SMPP_URL: z.url({protocol: /^s?smpp$/}),
      SMS_FROM: z.string().regex(/^(\+\d{7,15}|\d{3,8})$/, 'expected an E.164 number or a short code'),
    }),
  );
  return environment && createSmppSmsSender(environment.SMPP_URL, environment.SMS_FROM, logger);
}
