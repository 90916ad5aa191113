import type {Logger} from 'pino';
import smpp from 'smpp';

const RESPONSE_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_INTERVAL_MS = 15_000;
const SMPP_VERSION_3_4 = 0x34;

function exchangePdu(session: smpp.Session, command: string, parameters?: object): Promise<smpp.PDU> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => session.destroy(), RESPONSE_TIMEOUT_MS);
    const settleRequest = (response?: smpp.PDU) => {
      clearTimeout(timer);
      session.off('close', settleRequest);
      return response ? resolve(response) : reject(new Error(`SMPP connection closed: command=${command}`));
    };
    session.once('close', settleRequest);
    if (!session.send(new smpp.PDU(command, parameters), settleRequest)) {
      settleRequest();
    }
  });
}

/** One transceiver bind, which the next request or keep-alive restores after it is lost. */
export class SmppConnection {
  private current?: {session: smpp.Session; binding: Promise<void>};
  private keepAliveTimer?: NodeJS.Timeout;

  constructor(
    private readonly url: URL,
    private readonly logger: Logger,
    private readonly handleDelivery: (pdu: smpp.PDU) => Promise<void>,
  ) {}

  async sendRequest(command: string, parameters?: object): Promise<smpp.PDU> {
    const {session, binding} = (this.current ??= this.openSession());
    await binding;
    return exchangePdu(session, command, parameters);
  }

  startKeepAlive(): void {
    const checkLink = () =>
      this.sendRequest('enquire_link').catch(err => this.logger.error({err}, 'SMPP link is down'));
    checkLink();
    this.keepAliveTimer = setInterval(checkLink, KEEP_ALIVE_INTERVAL_MS);
  }

  close(): void {
    clearInterval(this.keepAliveTimer);
    this.current?.session.send(new smpp.PDU('unbind'));
    this.current?.session.close();
  }

  private openSession() {
    const {hostname, port, protocol, username, password} = this.url;
    const session = smpp.connect({
      host: hostname,
      port: Number(port),
      tls: protocol === 'ssmpp:',
      noDelay: true,
    });
    const discardSession = () => {
      session.destroy();
      if (this.current?.session === session) {
        this.current = undefined;
      }
    };
    session
      .setMaxListeners(0)
      .on('close', discardSession)
      .on('error', err => {
        this.logger.warn({err}, 'SMPP connection failed');
        discardSession();
      })
      .on('enquire_link', (pdu: smpp.PDU) => session.send(pdu.response()))
      .on('unbind', (pdu: smpp.PDU) => session.send(pdu.response(), discardSession))
      .on('deliver_sm', (pdu: smpp.PDU) =>
        this.handleDelivery(pdu).then(
          () => session.send(pdu.response()),
          err => {
            this.logger.error({err}, 'SMS reply was not stored');
            session.send(pdu.response({command_status: smpp.errors.ESME_RX_T_APPN}));
          },
        ),
      );
    const binding = exchangePdu(session, 'bind_transceiver', {
      system_id: decodeURIComponent(username),
      password: decodeURIComponent(password),
      interface_version: SMPP_VERSION_3_4,
    }).then(response => {
      if (response.command_status !== smpp.errors.ESME_ROK) {
        discardSession();
        throw new Error(`SMPP bind refused: commandStatus=${response.command_status}`);
      }
    });
    return {session, binding};
  }
}
