import { execFile, spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { timePicture } from '../../../test/support/encoder';
import { lacksFfmpeg } from '../../../test/support/ffmpeg';
import { useOrigin } from './setup';

const { backend, feed, openChannel } = useOrigin();

const SLOWLY = { timeout: 100_000 };

/** Some seconds of MPEG-TS whose 33-bit timestamps wrap in the third segment. */
async function wrappingStream() {
  const output = '-t 13 -output_ts_offset 95437 -f mpegts pipe:1'.split(' ');
  const { stdout } = await promisify(execFile)('ffmpeg', [...timePicture(0), ...output], {
    encoding: 'buffer',
  });
  return stdout;
}

describe.skipIf(lacksFfmpeg)('a feed that is not HLS', () => {
  test('is remuxed from HTTP through a timestamp wrap, and again after it has dropped', async () => {
    const media = await wrappingStream();
    let connection;
    feed.files['/wrap'] = (_request, response) => (connection = response).write(media);
    const stream = await openChannel('wrap', { feedUrl: `${feed.url}/wrap?key=hush` });

    await expect.poll(async () => (await stream.media()).length, SLOWLY).toBeGreaterThanOrEqual(5);
    for (const segment of await stream.media()) {
      expect(segment).toMatchObject({ duration: expect.closeTo(2, 0), discontinuitySequence: 0 });
    }

    connection.destroy();
    backend.clock.advance(60_000);
    await expect
      .poll(async () => (await stream.media()).at(-1).discontinuitySequence, SLOWLY)
      .toBeGreaterThan(0);
    expect(backend.logLines.join()).toContain('The feed has ended');
    expect(backend.logLines.join()).not.toContain('hush');
  });

  test('is remuxed from UDP', async () => {
    const probe = createSocket('udp4').bind(0, '127.0.0.1');
    await once(probe, 'listening');
    const feedUrl = `udp://127.0.0.1:${probe.address().port}`;
    probe.close();
    const sender = spawn(
      'ffmpeg',
      ['-re', ...timePicture(0), '-t', '120', '-f', 'mpegts', feedUrl],
      { stdio: 'ignore' },
    );
    onTestFinished(() => sender.kill('SIGKILL'));
    const stream = await openChannel('udp', { feedUrl: `${feedUrl}?localaddr=127.0.0.1` });

    await expect.poll(async () => (await stream.media()).length, SLOWLY).toBeGreaterThan(0);
    const { file } = (await stream.media())[0];
    const { stderr } = await promisify(execFile)('ffprobe', [stream.urlOf(file)]);
    expect(stderr).toMatch(/Video: h264[^]*Audio: aac/);
  });
});
