import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { FEED_WINDOW, readPictureTime, SEGMENT_MS } from '../support/encoder';
import { lacksFfmpeg } from '../support/ffmpeg';
import { tuneIn } from '../support/hls';
import { startLiveProduction } from '../support/production';

const run = promisify(execFile);

async function pictureTimeOf(url) {
  const output = '-frames:v 1 -s 160x2 -pix_fmt rgba -f rawvideo pipe:1'.split(' ');
  const { stdout: data } = await run('ffmpeg', ['-i', url, ...output], { encoding: 'buffer' });
  return readPictureTime({ data, width: 160, height: 2 });
}

test.skipIf(lacksFfmpeg)(
  'the built backend turns a short live feed into rewind that outlasts restarts of the encoder and of itself',
  { timeout: 300_000 },
  async () => {
    const { backend, encoder, channelId, stop } = await startLiveProduction();
    onTestFinished(stop);
    const stream = await tuneIn(backend.api(), channelId);
    const untilNewest = (field) =>
      expect.poll(async () => (await stream.media()).at(-1)?.[field], { timeout: 100_000 });

    const [oldest] = await stream.media();
    await untilNewest('start').toBeGreaterThan(oldest.start + FEED_WINDOW * SEGMENT_MS);
    const probe = '-of json -show_streams -count_frames -read_intervals %+1'.split(' ');
    const { streams } = JSON.parse((await run('ffprobe', [...probe, stream.url])).stdout);
    expect(streams.map((one) => [one.codec_name, one.nb_read_frames > 0])).toEqual([
      ['h264', true],
      ['aac', true],
    ]);

    const before = await stream.media();
    const encoderRestartedAt = Date.now();
    await encoder.restart();
    await untilNewest('start').toBeGreaterThan(encoderRestartedAt);
    await backend.restart({ signal: 'SIGKILL' });
    await untilNewest('start').toBeGreaterThan(Date.now());

    const after = await stream.media();
    expect(after.slice(0, before.length)).toEqual(before);
    const resumed = after.filter(({ discontinuity }) => discontinuity);
    expect(resumed).toHaveLength(1);
    for (const { file, start } of [oldest, ...resumed, after.at(-1)]) {
      const shown = await pictureTimeOf(stream.urlOf(file));
      expect(Math.abs(shown - start)).toBeLessThan(SEGMENT_MS / 2);
    }
  },
);
