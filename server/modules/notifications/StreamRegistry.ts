import type {ServerResponse} from 'node:http';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {
  STREAM_HEARTBEAT_MS,
  type NotificationKind,
  type StreamMessage,
} from '../../../domain/api/notifications';
import {MINUTE_MS} from '../../../domain/time';
import {ChannelListener} from '../../db/ChannelListener';
import {executeStatement, sql, type Database} from '../../db/query';

const CHANNEL = 'turnout_streams';
/** Keeps a payload below the 8,000 bytes that NOTIFY accepts. */
const USER_IDS_PER_PAYLOAD = 180;
const MAX_STREAMS_PER_USER = 10;
/** Ending a stream bounds the client's buffer, and makes it present its token again. */
const STREAM_LIFETIME_MS = 10 * MINUTE_MS;

const HEARTBEAT_EVENT = 'event: heartbeat\ndata: {}\n\n';
const END_EVENT = 'event: end\ndata: {}\n\n';

function formatMessage(message: StreamMessage): string {
  return `data: ${JSON.stringify(message)}\n\n`;
}

/** Signals the open streams of `userIds` in every server process, once the transaction on `db` commits. */
export async function publishStreamMessage(
  db: Database,
  userIds: readonly string[],
  kind: NotificationKind,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT pg_notify(${CHANNEL}, json_build_object('kind', ${kind}::text, 'userIds', json_agg(user_id))::text)
        FROM unnest(${userIds}::uuid[]) WITH ORDINALITY AS recipients (user_id, ordinal)
        GROUP BY ordinal / ${USER_IDS_PER_PAYLOAD}::integer`,
  );
}

/** This process's open server-sent event streams. It connects to PostgreSQL when the first one opens. */
export class StreamRegistry {
  private readonly streamsByUserId = new Map<string, ServerResponse[]>();
  private listener?: ChannelListener;
  private isClosed = false;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger,
  ) {}

  openStream(userId: string, response: ServerResponse): void {
    // no-transform keeps the compression middleware, and X-Accel-Buffering a proxy, from buffering.
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    if (this.isClosed || response.destroyed) {
      response.end(END_EVENT);
      return;
    }
    const streams = [response, ...(this.streamsByUserId.get(userId) ?? [])];
    this.streamsByUserId.set(userId, streams);
    streams.slice(MAX_STREAMS_PER_USER).forEach(oldestStream => this.endStream(userId, oldestStream));

    const heartbeatTimer = setInterval(
      () => response.writableEnded || response.write(HEARTBEAT_EVENT),
      STREAM_HEARTBEAT_MS,
    );
    const lifetimeTimer = setTimeout(
      () => this.endStream(userId, response),
      STREAM_LIFETIME_MS * (0.5 + Math.random()),
    );
    response.once('close', () => {
      clearInterval(heartbeatTimer);
      clearTimeout(lifetimeTimer);
      this.removeStream(userId, response);
    });

    this.listener ??= new ChannelListener(this.pool, this.logger, CHANNEL, {
      onPayload: payload => {
        const {userIds, kind} = JSON.parse(payload);
        this.sendMessage(userIds, {kind});
      },
      onConnect: () => this.sendMessage(this.streamsByUserId.keys(), {kind: null}),
    });
    response.write(this.listener.isConnected ? formatMessage({kind: null}) : HEARTBEAT_EVENT);
  }

  /** Ends every stream, so that the HTTP server can drain. */
  close(): void {
    this.isClosed = true;
    this.listener?.close();
    this.streamsByUserId.forEach((streams, userId) =>
      streams.forEach(response => this.endStream(userId, response)),
    );
  }

  private sendMessage(userIds: Iterable<string>, message: StreamMessage): void {
    const text = formatMessage(message);
    for (const userId of userIds) {
      this.streamsByUserId.get(userId)?.forEach(response => response.write(text));
    }
  }

  private endStream(userId: string, response: ServerResponse): void {
    this.removeStream(userId, response);
    response.end(END_EVENT);
  }

  private removeStream(userId: string, response: ServerResponse): void {
    const otherStreams = this.streamsByUserId.get(userId)?.filter(stream => stream !== response) ?? [];
    if (otherStreams.length > 0) {
      this.streamsByUserId.set(userId, otherStreams);
    } else {
      this.streamsByUserId.delete(userId);
    }
  }
}
