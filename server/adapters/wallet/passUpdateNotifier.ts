import {connect, type ClientHttp2Session} from 'node:http2';
import {text} from 'node:stream/consumers';
import type {PassCertificate} from './passCertificate';

const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface PassUpdateNotifier {
  /** Tells a device that one of its passes changed. Rejects when a later attempt may succeed. */
  notifyDevice(pushToken: string): Promise<'accepted' | 'unregistered'>;
  close(): void;
}

interface NotifierSettings {
  origin: string;
  /** Replaces the trusted root certificates. */
  rootCertificate?: string;
  timeoutMs?: number;
  /** How long calls fail at once after a connection error, so that timeouts do not occupy the job queue. */
  reconnectDelayMs?: number;
}

/** Sends Wallet's update signal: an empty push over HTTP/2, authenticated by the pass certificate. */
export function createPassUpdateNotifier(
  certificate: PassCertificate,
  {origin, rootCertificate, timeoutMs = 5000, reconnectDelayMs = 30_000}: NotifierSettings,
): PassUpdateNotifier {
  let sharedSession: ClientHttp2Session | undefined;
  let reconnectAtMs = 0;

  function openSession(): ClientHttp2Session {
    const session = connect(origin, {
      cert: certificate.certificatePem + certificate.intermediatePem,
      key: certificate.privateKeyPem,
      ca: rootCertificate,
    });
    // A session's error also fails its open requests, which report it.
    session.on('error', () => undefined).setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    return session;
  }

  async function sendPush(pushToken: string): Promise<{status: number; body: string}> {
    if (performance.now() < reconnectAtMs) {
      throw new Error(`pass update signals are suspended after a connection error: origin=${origin}`);
    }
    if (!sharedSession || sharedSession.closed || sharedSession.destroyed) {
      sharedSession = openSession();
    }
    const session = sharedSession;
    const stream = session.request(
      {':method': 'POST', ':path': `/3/device/${pushToken}`, 'apns-topic': certificate.passTypeIdentifier},
      {signal: AbortSignal.timeout(timeoutMs)},
    );
    // Stays 0 when the connection closes before a response.
    let status = 0;
    stream.once('response', headers => (status = headers[':status'] ?? 0));
    try {
      const body = await text(stream.end('{}'));
      return {status, body};
    } catch (error) {
      reconnectAtMs = performance.now() + reconnectDelayMs;
      session.destroy();
      throw error;
    }
  }

  return {
    async notifyDevice(pushToken) {
      const {status, body} = await sendPush(pushToken);
      if (status === 410 || (status === 400 && /BadDeviceToken|DeviceTokenNotForTopic/.test(body))) {
        return 'unregistered';
      }
      if (status !== 200) {
        throw new Error(`pass update signal refused: status=${status} body=${body}`);
      }
      return 'accepted';
    },
    close: () => sharedSession?.destroy(),
  };
}
