import { createServer } from 'node:http';
import { listen } from '@afterglow/backend/platform/http/listen';
import { toIso } from '@afterglow/core/time';

/** The smallest files that pass for media, each carrying a text to know it by. */
export const tsSegment = (text) => Buffer.from(`G${text}`.padEnd(188));

export function mp4Segment(text, type = 'mdat') {
  const box = Buffer.from(`....${type}${text}`);
  box.writeUInt32BE(box.length);
  return box;
}

/** A media playlist of `count` segments from number `first`, dated if `start` is given. */
export function mediaPlaylist({
  first = 0,
  count = 3,
  seconds = 2,
  start,
  extension = 'ts',
  tags = [],
}) {
  return [
    '#EXTM3U',
    `#EXT-X-TARGETDURATION:${Math.round(seconds)}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    ...tags,
    ...(start === undefined ? [] : [`#EXT-X-PROGRAM-DATE-TIME:${toIso(start)}`]),
    ...Array.from({ length: count }, (_, n) => `#EXTINF:${seconds},\n${first + n}.${extension}`),
  ].join('\n');
}

const MADE_UP = {
  ts: tsSegment,
  m4s: mp4Segment,
  mp4: (text) => mp4Segment(text, 'moov'),
  vtt: (text) => `WEBVTT\n\nNOTE ${text}`,
};

/**
 * A feed server that tests script. `files` maps a path to its content, or to a function that
 * answers the request. Any other segment is made up, and holds the take's name and its own path.
 */
export async function startFeed() {
  let take = 'first';
  const server = createServer((request, response) => {
    const path = request.url.split('?')[0];
    feed.requests.push({ url: request.url, headers: request.headers });
    const file = feed.files[path] ?? MADE_UP[path.split('.').at(-1)]?.(`${take} ${path}`);
    if (typeof file === 'function') file(request, response);
    else response.writeHead(file === undefined ? 404 : 200).end(file);
  });
  const { url, close } = await listen(server, 0, '127.0.0.1');
  const feed = { url, files: {}, requests: [], retake: (name) => void (take = name), stop: close };
  return feed;
}
