import EventSource from 'react-native-sse';
import {notificationRoutes, STREAM_HEARTBEAT_MS} from '../../domain/api/notifications';
import {buildAuthHeaders} from '../api/httpClient';
import {generateId} from '../utils/generateId';
import type {SecureStorage} from './device';
import type {PushService} from './push';

const PUSH_TOKEN_KEY = 'org.turnout.push-token';
const IDLE_TIMEOUT_MS = 1.5 * STREAM_HEARTBEAT_MS;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** The part of `PushService` that talks to our server, which is the same on every platform. */
export function createPushTransport(
  serverUrl: string,
  storage: SecureStorage,
): Pick<PushService, 'register' | 'onMessage'> {
  return {
    async register() {
      const pushToken = (await storage.getItem(PUSH_TOKEN_KEY)) ?? generateId();
      await storage.setItem(PUSH_TOKEN_KEY, pushToken);
      return pushToken;
    },

    onMessage(authToken, listener) {
      let source: EventSource<'heartbeat' | 'end'> | undefined;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
      let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

      function closeStream() {
        clearTimeout(reconnectTimer);
        source?.removeAllEventListeners();
        source?.close();
      }
      function scheduleReconnect(delayMs: number) {
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(openStream, delayMs);
      }
      function handleDisconnect() {
        closeStream();
        scheduleReconnect(reconnectDelayMs * (0.5 + Math.random()));
        reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
      }
      function openStream() {
        closeStream();
        // The library's own reconnection is off: it covers neither a network error nor a half-open connection.
        source = new EventSource(serverUrl + notificationRoutes.openStream.path, {
          headers: buildAuthHeaders(authToken),
          pollingInterval: 0,
          timeoutBeforeConnection: 0,
          lineEndingCharacter: '\n',
        });
        source.addEventListener('message', ({data}) => {
          reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
          listener(JSON.parse(data ?? ''));
        });
        source.addEventListener('heartbeat', () => scheduleReconnect(IDLE_TIMEOUT_MS));
        source.addEventListener('end', handleDisconnect);
        source.addEventListener('error', handleDisconnect);
        scheduleReconnect(IDLE_TIMEOUT_MS);
      }

      openStream();
      return closeStream;
    },
  };
}
