import { createServer } from 'node:http';
import { DAY, HOUR, MINUTE } from '@afterglow/core/time';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { mediaPlaylist, startFeed } from '../../../test/support/feed';
import { m3u, programme, xmltv } from '../../../test/support/guide-files';
import { addHousehold } from '../../../test/support/households';
import { runOperator } from '../../../test/support/operator';
import { importLineup } from '../../src/channels/import-lineup';
import { addDecoder } from '../../src/decoders/registry';
import { importGuide } from '../../src/guide/import/import-guide';
import { listen } from '../../src/platform/http/listen';
import { createMetricsServer } from '../../src/status/metrics';
import { readStatus } from '../../src/status/status';

const backend = useBackend();

beforeAll(async () => {
  const { platform } = backend;
  const feed = await startFeed();
  feed.files['/good.m3u8'] = mediaPlaylist({ seconds: 60 });
  await importLineup(
    platform,
    m3u(...['good', 'gone'].map((id) => [`tvg-id="${id}"`, id, `${feed.url}/${id}.m3u8`])),
  );
  await importGuide(platform, xmltv(programme('good', Date.now() + 3 * DAY - HOUR, 60, 'News')));
  await importGuide(platform, Buffer.from('<tv><programme')).catch(() => {});
  await platform.pool.query(
    "select graphile_worker.add_job('unclaimed', run_at := now() - interval '1 hour')",
  );
  return () => feed.stop();
});

const untilFeedsAreTried = () =>
  expect
    .poll(async () => (await readStatus(backend.platform)).channels)
    .toMatchObject([{ lagSec: expect.any(Number) }, { fault: expect.any(String) }]);

test('a started backend is healthy and ready, and shows no metrics to the public', async () => {
  const statusOf = async (path) => (await backend.api().get(path)).status;
  expect(await statusOf('/health')).toBe(200);
  await expect.poll(() => statusOf('/ready')).toBe(200);
  expect(await statusOf('/metrics')).toBe(404);
});

test('the metrics give feed lag, days of guide left, decoders online, late jobs and disk', async () => {
  const household = await addHousehold(backend);
  await connectDecoder(backend, household.id);
  await addDecoder(backend.platform, household.id, { name: 'Unplugged', tuners: 1 });
  await untilFeedsAreTried();
  backend.clock.advance(10 * MINUTE);
  const { url, close } = await listen(
    createMetricsServer(backend.platform, createServer()),
    0,
    '127.0.0.1',
  );
  onTestFinished(() => close());

  const text = await (await fetch(`${url}/metrics`)).text();
  expect(text.replaceAll('afterglow_', '').split('\n')).toEqual(
    expect.arrayContaining([
      'feed_failing{channel="good"} 0',
      'feed_failing{channel="gone"} 1',
      expect.stringMatching(/^feed_lag_seconds\{channel="good"\} [67]\d\d\b/),
      'guide_days_left{channel="good"} 3',
      'guide_days_left{channel="gone"} 0',
      'guide_import_failing 1',
      'decoders_registered 2',
      'decoders_online 1',
      'jobs_late 1',
      expect.stringMatching(/^disk_free_bytes [1-9]/),
    ]),
  );
});

test('operator status names the cause of each failure, and the last good import', async () => {
  await untilFeedsAreTried();
  const { stdout } = await runOperator(backend.scratch.env, 'status');
  expect(stdout).toMatch(/good +Copying +\d+ s +3.0 days/);
  expect(stdout).toMatch(/gone +The feed answered with status 404/);
  expect(stdout).toMatch(/Last good import of the guide: \d{4}-.*cut off.*Imported/s);
});
