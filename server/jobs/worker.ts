import {setTimeout as sleep} from 'node:timers/promises';
import {run, type TaskList} from 'graphile-worker';
import type {AppContext} from '../context';
import {executeStatement} from '../db/query';
import type {ServerModule} from '../module';
import type {Stoppable} from '../process';
import {enqueueDueRowJobs} from './job';
import {createWorkerLogger} from './workerLogger';

const DUE_SCAN_INTERVAL_MS = 2000;
const CLEANUP_JOB_NAME = 'delete_expired_rows';

/** Finds the work that is due by the `Clock` in each module's own tables, and queues it. One failure skips no other source. */
export async function enqueueDueJobs(context: AppContext, modules: readonly ServerModule[]): Promise<void> {
  const now = context.clock.getCurrentTime();
  const errors: unknown[] = [];
  for (const source of modules.flatMap(({dueJobs = []}) => dueJobs)) {
    await enqueueDueRowJobs(context.db, source, now).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `due job sources failed: failureCount=${errors.length}`);
  }
}

function buildTaskList(context: AppContext, modules: readonly ServerModule[]): TaskList {
  const handlers = modules.flatMap(({jobs = []}) => jobs);
  const taskList: TaskList = {
    [CLEANUP_JOB_NAME]: async () => {
      for (const buildStatement of modules.flatMap(({cleanupStatements = []}) => cleanupStatements)) {
        await executeStatement(context.db, buildStatement(context.clock.getCurrentTime()));
      }
    },
  };
  for (const {jobName} of handlers) {
    taskList[jobName] = async payload => {
      for (const handler of handlers.filter(candidate => candidate.jobName === jobName)) {
        await handler.run(context, payload);
      }
    };
  }
  return taskList;
}

async function scanUntilAborted(
  context: AppContext,
  modules: readonly ServerModule[],
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await enqueueDueJobs(context, modules).catch(err => context.logger.error({err}, 'due job scan failed'));
    await sleep(DUE_SCAN_INTERVAL_MS, undefined, {signal}).catch(() => undefined);
  }
}

export async function startWorker(context: AppContext, modules: readonly ServerModule[]): Promise<Stoppable> {
  const runner = await run({
    pgPool: context.pool,
    taskList: buildTaskList(context, modules),
    crontab: `17 * * * * ${CLEANUP_JOB_NAME}`,
    concurrency: 6,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  });
  const scanController = new AbortController();
  const scanLoop = scanUntilAborted(context, modules, scanController.signal);
  return {
    async stop() {
      scanController.abort();
      await scanLoop;
      await runner.stop();
    },
  };
}
