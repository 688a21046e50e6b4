import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { SECOND } from '@afterglow/core/time';
import { isWebAddress } from '../../imports/source';
import { asFault, FeedFault, openFromFeed, type Feed } from './client';
import { openRemuxShelf, SHELVED_SEGMENTS } from './remux-shelf';

/** How long ffmpeg may go without finishing a segment. */
const STALL_MS = 30 * SECOND;

// Neither list has anything that opens local files, or that follows a reference in the stream.
const PROTOCOLS = 'pipe,udp,rtp,srt,tcp,tls,rtmp,rtmps';
const FORMATS = 'mpegts,rtp,rtsp,flv,live_flv,matroska,mp3,aac';

const isHttp = ({ feedUrl }: Feed) => isWebAddress(feedUrl);

/** These end an ffmpeg that has outlived both us and its feed. It refuses another protocol's. */
const TIMEOUT_OPTIONS: Record<string, string[]> = {
  udp: ['-timeout'],
  srt: ['-timeout', '-listen_timeout'],
  rtsp: ['-timeout'],
  rtmp: ['-rw_timeout'],
  rtmps: ['-rw_timeout'],
};

function timeoutsFor({ feedUrl }: Feed) {
  const options = TIMEOUT_OPTIONS[feedUrl.replace(/:.*/s, '')] ?? [];
  return options.flatMap((option) => [option, String(STALL_MS * 1000)]);
}

const argumentsFor = (feed: Feed, playlistUrl: string) =>
  [
    ['-nostdin', '-loglevel', 'quiet'],
    ['-protocol_whitelist', PROTOCOLS, '-format_whitelist', FORMATS],
    timeoutsFor(feed),
    ['-analyzeduration', '3000000', '-fflags', '+genpts+discardcorrupt'],
    ['-i', isHttp(feed) ? 'pipe:0' : feed.feedUrl],
    ['-map', '0:v:0?', '-map', '0:a?', '-c', 'copy'],
    ['-f', 'hls', '-hls_time', '2', '-hls_list_size', String(SHELVED_SEGMENTS)],
    ['-method', 'PUT', playlistUrl],
  ].flat();

/** We read an HTTP feed ourselves, which keeps its credentials off ffmpeg's command line. */
async function pour(feed: Feed, input: Writable, signal: AbortSignal) {
  const { chunks } = await openFromFeed(feed, { uri: feed.feedUrl }, signal).catch((error) => {
    throw asFault(error);
  });
  // However the stream ends, ffmpeg sees the end of its input and stops.
  await pipeline(chunks, input).catch(() => null);
}

/**
 * Cuts a feed into HLS segments without re-encoding it, and hands the result to `follow`.
 * It ends only by failing, or by being stopped.
 */
export async function remux(
  feed: Feed,
  stopped: AbortSignal,
  follow: (hls: Feed) => Promise<void>,
): Promise<never> {
  const shelf = await openRemuxShelf();
  const ended = new AbortController();
  const { signal } = ended;
  // Its messages quote the feed's address, and it has no use for our secrets or proxy settings.
  const ffmpeg = spawn('ffmpeg', argumentsFor(feed, shelf.playlistUrl), {
    stdio: ['pipe', 'ignore', 'ignore'],
    env: { PATH: process.env.PATH },
    killSignal: 'SIGKILL',
    signal,
  });
  const closed = new Promise((resolve) => ffmpeg.on('close', resolve));

  const end = (reason: unknown) => ended.abort(reason);
  const watch = () => setTimeout(() => end(new FeedFault('The feed has stalled')), STALL_MS);
  let watchdog = watch();
  shelf.uploads.on('playlist', () => {
    clearTimeout(watchdog);
    watchdog = watch();
  });
  ffmpeg.on('error', () =>
    end(new FeedFault('This feed needs ffmpeg, which could not be started')),
  );
  ffmpeg.on('exit', () => end(new FeedFault('The feed has ended, or ffmpeg cannot read it')));
  stopped.addEventListener('abort', end, { signal });
  if (stopped.aborted) end(stopped.reason);

  await Promise.all([
    closed,
    isHttp(feed) && pour(feed, ffmpeg.stdin, signal).catch(end),
    once(shelf.uploads, 'playlist', { signal })
      .then(() => follow({ feedUrl: shelf.playlistUrl, feedHeaders: {} }))
      .catch(end),
  ]);
  await shelf.close();
  clearTimeout(watchdog);
  throw signal.reason;
}
