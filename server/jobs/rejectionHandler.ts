import type {Logger} from 'pino';

/** The stack frames of the graphile-worker functions that record a job's success or failure. */
const OUTCOME_WRITE_FRAME_PATTERN = /\bbatch(Complete|Fail)Jobs\b.*graphile-worker/;

/**
 * graphile-worker neither awaits the write of a job's outcome nor emits its failure, so a connection lost during it is
 * an unhandled rejection. That one is logged, and the job runs again later. Any other still ends the process.
 */
export function installJobRejectionHandler(logger: Logger): void {
  process.on('unhandledRejection', err => {
    if (!(err instanceof Error && OUTCOME_WRITE_FRAME_PATTERN.test(err.stack ?? ''))) {
      throw err;
    }
    logger.error({err}, 'job outcome was not recorded');
  });
}
