import {ConfigurationError} from './environment';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface Stoppable {
  stop(): Promise<void>;
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}

/** Runs a long-lived entry point, and stops it gracefully on SIGINT or SIGTERM. */
export function runProcess(start: () => Promise<Stoppable>): void {
  start().then(service => {
    let shutdown: Promise<void> | undefined;
    const shutDown = () => {
      setTimeout(
        () => exitWithError(`shutdown timed out: timeoutMs=${SHUTDOWN_TIMEOUT_MS}`),
        SHUTDOWN_TIMEOUT_MS,
      );
      shutdown ??= service.stop().then(() => process.exit(0), exitWithError);
    };
    process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  }, exitWithError);
}
