import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listen } from '@afterglow/backend/platform/http/listen';
import { SECOND, toIso } from '@afterglow/core/time';

export const SEGMENT_MS = 2 * SECOND;

/** Unless told otherwise, the encoder lists only this many segments. */
export const FEED_WINDOW = 3;

// The picture is the time in tenths of a second, as black and white bars, lowest bit on the left.
const BARS = 40;

/** When a frame was taken, in epoch milliseconds, from its RGBA pixels at any size. */
export function readPictureTime({ data, width, height }) {
  const middleRow = Math.floor(height / 2) * width;
  let tenths = 0;
  for (let bar = 0; bar < BARS; bar++) {
    const pixel = middleRow + Math.floor(((bar + 0.5) * width) / BARS);
    if (data[pixel * 4] > 127) tenths += 2 ** bar;
  }
  return tenths * 100;
}

/** Runs in the page: gives `pixels()` of the video now, and keeps those that each seek lands on. */
export function watchPixels() {
  const [width, height] = [160, 2];
  window.pixels = () => {
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.drawImage(document.querySelector('video'), 0, 0, width, height);
    return { data: [...canvas.getImageData(0, 0, width, height).data], width, height };
  };
  addEventListener('seeked', () => (window.landedOn = window.pixels()), true);
}

/** ffmpeg's arguments for H.264 and AAC whose picture counts on from `startedAt`. */
export function timePicture(startedAt) {
  const bit = `mod(floor((${startedAt}/100+T*10)/pow(2,X)),2)`;
  const picture = `color=s=${BARS}x2:r=10,format=gray,geq=lum='255*${bit}',scale=320:180:flags=neighbor,setsar=1`;
  return [
    ['-f', 'lavfi', '-i', `${picture}[out0];sine=r=48000[out1]`],
    ['-c:v', 'libx264', '-preset', 'ultrafast', '-tune', 'zerolatency', '-pix_fmt', 'yuv420p'],
    ['-g', '20', '-c:a', 'aac', '-b:a', '32k'],
  ].flat();
}

/** A live HLS feed from ffmpeg. Each start numbers its segments from 0 and reuses their names. */
export async function startEncoder(window = FEED_WINDOW) {
  let run;

  async function start() {
    const dir = await mkdtemp(path.join(tmpdir(), 'afterglow-encoder-'));
    const startedAt = Date.now();
    const output = `-t 1800 -f hls -hls_time ${SEGMENT_MS / SECOND} -hls_list_size ${window} -hls_flags temp_file live.m3u8`;
    const ffmpeg = spawn(
      'ffmpeg',
      ['-loglevel', 'error', '-re', ...timePicture(startedAt), ...output.split(' ')],
      { cwd: dir, stdio: ['ignore', 'ignore', 'inherit'] },
    );
    run = { dir, startedAt, ffmpeg, closed: once(ffmpeg, 'close') };
  }

  async function halt() {
    run.ffmpeg.kill('SIGKILL');
    await run.closed;
    await rm(run.dir, { recursive: true, force: true });
  }

  // ffmpeg's own dates would differ from the picture's by however long it took to start.
  const dated = (playlist, startedAt) =>
    playlist.replace(
      /#EXT-X-MEDIA-SEQUENCE:(\d+)/,
      (tag, first) => `${tag}\n#EXT-X-PROGRAM-DATE-TIME:${toIso(startedAt + first * SEGMENT_MS)}`,
    );

  const server = createServer(async (request, response) => {
    const { dir, startedAt } = run;
    const file = await readFile(path.join(dir, path.basename(request.url))).catch(() => null);
    if (!file) response.writeHead(404).end();
    else response.end(request.url.endsWith('.m3u8') ? dated(String(file), startedAt) : file);
  });

  await start();
  const listening = await listen(server, 0, '127.0.0.1');
  return {
    url: `${listening.url}/live.m3u8`,
    async restart(whileDown) {
      await halt();
      await whileDown?.();
      await start();
    },
    stop: () => Promise.all([halt(), listening.close()]),
  };
}
