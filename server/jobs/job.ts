import type {AppContext} from '../context';
import {executeStatement, sql, type Database, type Sql} from '../db/query';

const DUE_SCAN_ROW_LIMIT = 2000;

export interface JobDefinition<Payload> {
  name: string;
  /** Carries the payload's type only; never set. */
  payloadType?: Payload;
}

/** A job about one row, which holds the state of the work. */
export type RowJob = JobDefinition<{id: string}>;

export interface JobHandler {
  jobName: string;
  run(context: AppContext, payload: unknown): Promise<void>;
}

export interface DueJobSource {
  job: RowJob;
  /** Selects the `id` of each row whose work is due at `now`. */
  selectDueIds(now: Date): Sql;
}

/** Lower values run first. */
const JOB_PRIORITIES = {urgent: -10, normal: 0, bulk: 10} as const;
export type JobPriority = keyof typeof JOB_PRIORITIES;

export function defineJob<Payload = {id: string}>(name: string): JobDefinition<Payload> {
  return {name};
}

/** Several modules can handle one job. A failure in one repeats them all, so `run` must be idempotent. */
export function handleJob<Payload>(
  job: JobDefinition<Payload>,
  run: (context: AppContext, payload: Payload) => Promise<unknown>,
): JobHandler {
  return {
    jobName: job.name,
    run: async (context, payload) => {
      await run(context, payload as Payload);
    },
  };
}

/** Adds a job; on a transaction's `db` it commits or rolls back with the change that caused it. */
export async function enqueueJob<Payload>(
  db: Database,
  job: JobDefinition<Payload>,
  payload: Payload,
  priority: JobPriority = 'normal',
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json,
          priority => ${JOB_PRIORITIES[priority]})`,
  );
}

/** Adds one job for each `id` that `selectIds` yields, replacing a waiting job for the same row. */
export async function enqueueSelectedRowJobs(
  db: Database,
  job: RowJob,
  selectIds: Sql,
  priority: JobPriority = 'normal',
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT count(graphile_worker.add_job(${job.name}, json_build_object('id', id),
          job_key => ${job.name} || ':' || id, job_key_mode => 'preserve_run_at',
          priority => ${JOB_PRIORITIES[priority]}))
        FROM (SELECT id FROM (${selectIds}) AS selected ORDER BY id) AS sorted`,
  );
}

export function enqueueRowJobs(
  db: Database,
  job: RowJob,
  rowIds: readonly string[],
  priority?: JobPriority,
): Promise<void> {
  return enqueueSelectedRowJobs(db, job, sql`SELECT unnest(${rowIds}::uuid[]) AS id`, priority);
}

/** Queues the work of one source that is due at `now`. */
export async function enqueueDueRowJobs(
  db: Database,
  {job, selectDueIds}: DueJobSource,
  now: Date,
): Promise<void> {
  // A job that is waiting or has just started is left alone. One locked for longer may belong to a dead
  // process, and one that keeps failing must not back off for hours. The queue itself runs on real time.
  const selectUnqueuedIds = sql`
    SELECT due.id FROM (${selectDueIds(now)}) AS due
    WHERE NOT EXISTS (
      SELECT FROM graphile_worker.jobs
      WHERE key = ${job.name} || ':' || due.id
        AND coalesce(locked_at > now() - interval '1 minute', run_at < now() + interval '1 minute'))
    LIMIT ${DUE_SCAN_ROW_LIMIT}`;
  await enqueueSelectedRowJobs(db, job, selectUnqueuedIds);
}

/**
 * Assignments that claim a row with `attempt_count` and `next_attempt_at` for one attempt. The row falls
 * due again after 1, 2, 4 … 64 minutes, which also covers a process that dies during the attempt.
 */
export function buildAttemptClaim(now: Date): Sql {
  return sql`attempt_count = attempt_count + 1,
    next_attempt_at = ${now}::timestamptz + interval '1 minute' * power(2, least(attempt_count, 6))`;
}
