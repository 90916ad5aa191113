import {setTimeout as sleep} from 'node:timers/promises';

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  for (const deadlineMs = Date.now() + timeoutMs; Date.now() < deadlineMs; await sleep(25)) {
    const value = await getValue();
    if (value) {
      return value;
    }
  }
  throw new Error(`condition not met: timeoutMs=${timeoutMs} condition=${getValue}`);
}
