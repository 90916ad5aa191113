/** The part of the `smpp` package that the adapter uses. */
declare module 'smpp' {
  import type {EventEmitter} from 'node:events';

  namespace smpp {
    class PDU {
      constructor(command: string, parameters?: object);
      command: string;
      command_status: number;
      esm_class?: number;
      source_addr?: string;
      source_addr_ton?: number;
      short_message?: {message: string | Buffer};
      message_payload?: {message: string | Buffer};
      response(parameters?: {command_status: number}): PDU;
    }

    interface Session extends EventEmitter {
      /** Returns false when the socket is not writable. */
      send(pdu: PDU, onResponse?: (response: PDU) => void): boolean;
      close(): void;
      destroy(): void;
    }

    function connect(options: {host: string; port?: number; tls: boolean; noDelay: boolean}): Session;

    const encodings: Record<'ASCII' | 'UCS2', {encode(text: string): Buffer}>;
    const errors: Record<
      'ESME_ROK' | 'ESME_RINVDSTADR' | 'ESME_RTHROTTLED' | 'ESME_RMSGQFUL' | 'ESME_RX_T_APPN',
      number
    >;
    const TON: Record<'INTERNATIONAL' | 'NATIONAL' | 'NETWORK_SPECIFIC', number>;
    const NPI: Record<'UNKNOWN' | 'ISDN', number>;
  }

  export = smpp;
}
