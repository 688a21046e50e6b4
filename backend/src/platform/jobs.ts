import { sql } from 'drizzle-orm';
import { Logger as JobLogger, parseCronItems, run, runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { z } from 'zod';
import type { Database } from './database';
import { withoutQueryParameters, type Logger } from './logger';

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

export function startJobs(pgPool: pg.Pool, log: Logger, handlers: JobHandler[]) {
  return run({
    pgPool,
    logger: jobLogger(log),
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(handlers.map((handler) => [handler.job.name, handler.run])),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ job }) => (job.schedule ? { task: job.name, match: job.schedule } : [])),
    ),
  });
}
