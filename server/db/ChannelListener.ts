import {Client, type Pool} from 'pg';
import type {Logger} from 'pino';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 20_000;

interface ChannelHandlers {
  onPayload(payload: string): void;
  /** Called after each connection. Whatever was published while disconnected is lost. */
  onConnect(): void;
}

/** Holds a LISTEN on a connection of its own, and restores it whenever PostgreSQL drops it. */
export class ChannelListener {
  isConnected = false;
  private client?: Client;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger,
    private readonly channel: string,
    private readonly handlers: ChannelHandlers,
  ) {
    this.openConnection();
  }

  close(): void {
    const {client} = this;
    this.client = undefined;
    this.isConnected = false;
    clearTimeout(this.timer);
    client?.end().catch(() => undefined);
  }

  private openConnection(): void {
    const client = (this.client = new Client({...this.pool.options, query_timeout: PING_INTERVAL_MS / 2}));
    const handleError = (err: unknown) => {
      if (this.client === client) {
        this.logger.warn({err, channel: this.channel}, 'LISTEN connection lost');
        this.close();
        this.timer = setTimeout(() => this.openConnection(), RECONNECT_DELAY_MS);
      }
    };
    client.on('error', handleError).on('notification', ({payload = ''}) => this.handlers.onPayload(payload));
    client
      .connect()
      .then(() => client.query(`LISTEN ${client.escapeIdentifier(this.channel)}`))
      .then(() => {
        if (this.client === client) {
          this.isConnected = true;
          this.timer = setInterval(() => client.query('SELECT 1').catch(handleError), PING_INTERVAL_MS);
          this.handlers.onConnect();
        }
      }, handleError);
  }
}
