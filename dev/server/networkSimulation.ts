import type {RequestListener} from 'node:http';
import {readPreviewSetting} from '../shared/previewSettings';

/** A browser sends six requests at a time, so a queued request waits for several `slow` delays. */
const DELAYS_MS = {slow: 2000, stalled: 20_000};

/** Delays or drops the requests of a browser whose dev panel has set a network condition. */
export function simulateNetwork(listener: RequestListener): RequestListener {
  return (request, response) => {
    const condition = readPreviewSetting(request.headers.cookie, 'network');
    if (condition === 'online') {
      listener(request, response);
    } else if (condition === 'offline') {
      request.socket.destroy();
    } else {
      setTimeout(() => request.destroyed || listener(request, response), DELAYS_MS[condition]).unref();
    }
  };
}
