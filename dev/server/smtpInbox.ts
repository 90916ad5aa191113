import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Stoppable} from '../../server/process';
import type {ReceivedEmail} from '../shared/previewSettings';

const MAX_RETAINED_EMAILS = 3000;
const MAX_LISTED_EMAILS = 30;

export interface SmtpInbox extends Stoppable {
  smtpUrl: string;
  /** Newest first. */
  listEmails(recipient?: string): Promise<ReceivedEmail[]>;
}

interface InboxEntry {
  id: number;
  to: string;
  source: Buffer;
  parsed?: Promise<ReceivedEmail>;
}

async function parseEntry({id, to, source}: InboxEntry): Promise<ReceivedEmail> {
  const {subject = '', text = '', html, headerLines, attachments} = await simpleParser(source);
  return {
    id,
    to,
    subject,
    text,
    html: html || '',
    headers: Object.fromEntries(
      headerLines.map(({key, line}) => [
        key,
        line
          .slice(key.length + 1)
          .replace(/\s+/g, ' ')
          .trim(),
      ]),
    ),
    attachments: attachments.map(({filename = '', content}) => ({
      filename,
      base64: content.toString('base64'),
    })),
  };
}

export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const entries: InboxEntry[] = [];
  let receivedCount = 0;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const chunks: Buffer[] = [];
      stream.on('data', chunk => chunks.push(chunk));
      stream.on('end', () => {
        const source = Buffer.concat(chunks);
        entries.push(
          ...session.envelope.rcptTo.map(({address}) => ({
            id: ++receivedCount,
            to: address.toLowerCase(),
            source,
          })),
        );
        entries.splice(0, entries.length - MAX_RETAINED_EMAILS);
        callback();
      });
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    listEmails(recipient) {
      const matchingEntries = entries.filter(({to}) => !recipient || to === recipient.toLowerCase());
      return Promise.all(
        matchingEntries
          .slice(-MAX_LISTED_EMAILS)
          .reverse()
          .map(entry => (entry.parsed ??= parseEntry(entry))),
      );
    },
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
}
