import { MINUTE } from '@afterglow/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { forThisFile } from '../../../test/support/backend';
import { createScratch } from '../../../test/support/scratch';
import { listenForAnnouncements } from '../../src/platform/announcements';
import { createPool, queriesOn } from '../../src/platform/database';
import { createLogger } from '../../src/platform/logger';
import { startRateCounts } from '../../src/platform/rate-counts';

const log = createLogger('silent');
const scratch = forThisFile(async () => {
  const { env, remove } = await createScratch();
  return { url: env.DATABASE_URL, stop: remove };
});

async function startNode() {
  const pool = createPool(scratch.url, log);
  const announcements = await listenForAnnouncements(pool, log);
  const rates = startRateCounts({ db: queriesOn(pool), log }, announcements);
  onTestFinished(() => rates.stop().then(() => Promise.all([announcements.stop(), pool.end()])));
  const calls = rates.perMinute('calls', 1000);
  const heard = [];
  announcements.on('rates', (detail) => heard.push(detail));
  return {
    heard,
    call: (address, times) => Array.from({ length: times }, () => calls.count(address)),
    hitsOf: (address) => calls.usageOf(address).hits,
  };
}

test('nodes add up a flood in few statements, say nothing of ordinary callers, and forget after a minute', async () => {
  const [one, other] = [await startNode(), await startNode()];
  one.call('flood', 5000);
  other.call('flood', 700);
  one.call('viewer', 9);
  await expect.poll(() => [one.hitsOf('flood'), other.hitsOf('flood')]).toEqual([5700, 5700]);

  const latecomer = await startNode();
  await expect.poll(() => latecomer.hitsOf('flood')).toBe(5700);
  expect([one.hitsOf('flood'), one.hitsOf('viewer')]).toEqual([5700, 9]);
  expect(other.heard.length).toBeLessThanOrEqual(120);
  expect(other.heard.join()).not.toContain('viewer');

  const later = performance.now() + MINUTE;
  const clock = vi.spyOn(performance, 'now').mockReturnValue(later);
  onTestFinished(() => clock.mockRestore());
  other.call('flood', 1);
  expect([one.hitsOf('flood'), other.hitsOf('flood')]).toEqual([0, 1]);
});

test('more floods than one announcement holds take turns', async () => {
  const [one, other] = [await startNode(), await startNode()];
  const addresses = Array.from({ length: 150 }, (_, n) => `${n}`.padEnd(200, ':'));
  for (const address of addresses) one.call(address, 10);
  await expect.poll(() => new Set(addresses.map(other.hitsOf))).toEqual(new Set([10]));
});
