import { SECOND } from '@afterglow/core/time';
import { sql } from 'drizzle-orm';
import {
  Logger as JobLogger,
  parseCronItems,
  run,
  runMigrations,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { z } from 'zod';
import { onlyRow, type Database } from './database';
import { withoutQueryParameters, type Logger } from './logger';
import { startLoop } from './loop';
import type { Storage } from './storage';

/** Background work that is retried until it succeeds, so its handler must bear repeating. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A crontab line in UTC, for a job that also starts by itself. */
  schedule?: string;
}

export const defineJob = <Payload>(job: Job<Payload>) => job;

export interface JobHandler {
  job: Job<unknown>;
  run(payload: unknown): Promise<void>;
}

export function onJob<Payload>(
  job: Job<Payload>,
  work: (payload: Payload) => Promise<unknown>,
): JobHandler {
  return {
    job,
    async run(payload) {
      // The queue stores and logs a failure's message.
      await work(job.payload.parse(payload)).catch((error: unknown) => {
        throw withoutQueryParameters(error);
      });
    },
  };
}

/** Inside a transaction, the job exists only if it commits. Waiting jobs with one key merge. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { key = null, attempts = 25 }: { key?: string | null; attempts?: number } = {},
) {
  await db.execute(sql`select graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json, job_key := ${key}, max_attempts := ${attempts})`);
}

function jobLogger(log: Logger) {
  return new JobLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
    else log.debug(message);
  });
}

export const migrateJobs = (pgPool: pg.Pool, log: Logger) =>
  runMigrations({ pgPool, logger: jobLogger(log) });

/** Holds a lock for as long as the job runs, which PostgreSQL lets go of if this node dies. */
const underLock =
  (db: Database, handler: JobHandler): Task =>
  (payload, { job }) =>
    db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock_shared(hashtext(${job.locked_by}))`);
      await handler.run(payload);
    });

/** The queue by itself would leave a killed node's jobs for four hours. */
const freeAbandonedJobs = (db: Database) =>
  db.execute(sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 seconds'
    group by locked_by having pg_try_advisory_xact_lock(hashtext(locked_by))))`);

/** With a key, a scheduled job that keeps failing is replaced and does not pile up. */
const cronItemsOf = ({ job: { name, schedule } }: JobHandler) =>
  schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [];

export async function startJobs({ pool, db, log }: Storage, handlers: JobHandler[]) {
  const runner = await run({
    pgPool: pool,
    logger: jobLogger(log),
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers.map((each) => [each.job.name, underLock(db, each)])),
    parsedCronItems: parseCronItems(handlers.flatMap(cronItemsOf)),
  });
  const rescues = startLoop(log, 'abandoned jobs', 5 * SECOND, () => freeAbandonedJobs(db));
  return { stop: () => Promise.all([rescues.stop(), runner.stop()]) };
}

/** A job that has used up its attempts counts as failing for a day. */
export async function countJobsBehind(db: Database) {
  const { rows } = await db.execute<{ late: number; failing: number }>(sql`
    select
      count(*) filter (where run_at < now() - interval '1 minute'
        and locked_at is null and attempts < max_attempts)::int as late,
      count(*) filter (where last_error is not null
        and run_at > now() - interval '1 day')::int as failing
    from graphile_worker.jobs`);
  return onlyRow(rows);
}
