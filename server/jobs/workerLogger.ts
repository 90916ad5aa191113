import {Logger as WorkerLogger} from 'graphile-worker';
import type {Logger} from 'pino';

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message));
}
