import { createLogger } from '@afterglow/backend/platform/logger';
import { readStorageSettings } from '@afterglow/backend/platform/settings';
import { openStorage } from '@afterglow/backend/platform/storage';
import { expect, onTestFinished } from 'vitest';
import { runBuiltOperator, spawnBackend } from '../../support/production';
import { S3_ENV } from '../../support/s3';
import { createScratch } from '../../support/scratch';

/** For `test.skipIf`. Under CI nothing is skipped. */
export const lacksS3 = !S3_ENV;

if (lacksS3 && process.env.CI) throw new Error('TEST_S3_URL is not set');
if (lacksS3) console.warn('SKIPPED: tests that need S3, since TEST_S3_URL is not set.');

/** An empty installation, for the length of the test. `platform` is the test's own way into it. */
export async function installService(settings = {}) {
  const scratch = await createScratch();
  onTestFinished(scratch.remove);
  const env = Object.assign(
    scratch.env,
    { TRUSTED_PROXIES: '127.0.0.1', METRICS_PORT: '0' },
    settings,
  );
  const platform = await openStorage(readStorageSettings(env), Date, createLogger('silent'));
  onTestFinished(() => platform.pool.end());

  const operator = (...args) => runBuiltOperator(env, ...args);

  /** One process of the built backend. It can stand in for `backend` in the shared helpers. */
  async function startNode(ownSettings) {
    const node = await spawnBackend({ ...env, ...ownSettings });
    onTestFinished(() => node.stop('SIGKILL'));
    const metrics = () => scrape(node);
    return Object.assign(node, { scratch, platform, operator, metrics, clock: Date });
  }

  return { scratch, platform, operator, startNode };
}

export const startSingleNode = async (settings) => (await installService(settings)).startNode();

/** Every sample by its name and labels, as in `afterglow_feed_failing{channel="one"}`. */
async function scrape({ logLines }) {
  const { metricsUrl } = JSON.parse(logLines.findLast((line) => line.includes('metricsUrl')));
  const text = await (await fetch(metricsUrl)).text();
  const samples = [...text.matchAll(/^(\w\S*) (\S+)$/gm)];
  return Object.fromEntries(samples.map(([, name, value]) => [name, Number(value)]));
}

/** Takes a lock in the test's database, so that work stops at a known point and can be hit there. */
export async function holdLock({ platform: { pool } }, statement) {
  const holder = await pool.connect();
  await holder.query(`begin; ${statement}`);
  const waiting = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
  let isHeld = true;
  function release() {
    if (isHeld) holder.release(true);
    isHeld = false;
  }
  onTestFinished(release);
  return {
    release,
    untilAwaited: () =>
      expect
        .poll(async () => (await pool.query(waiting, [holder.processID])).rowCount)
        .toBeGreaterThan(0),
  };
}
