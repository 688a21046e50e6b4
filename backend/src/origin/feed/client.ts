import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import { urlToHttpOptions } from 'node:url';
import { createGunzip } from 'node:zlib';
import { SECOND } from '@afterglow/core/time';
import type { ChannelRow } from '../../channels/tables';
import type { ByteRange } from '../../platform/media-store/media-store';
import { createPacer, type Paced } from './pacing';

const TIMEOUT_MS = 10 * SECOND;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/** Every track fetches several files at once, so a limit on each would not protect the node. */
const MAX_UNFINISHED_BYTES = 200_000_000;

/** These identify a player, not a customer, so they may go to any host that a feed names. */
const HARMLESS_HEADERS = ['user-agent', 'referer', 'origin'];

export type Feed = Pick<ChannelRow, 'feedUrl' | 'feedHeaders'>;

export const sameFeed = (one: Feed, other: Feed) =>
  one.feedUrl === other.feedUrl &&
  JSON.stringify(one.feedHeaders) === JSON.stringify(other.feedHeaders);

/** What is wrong with a feed, in words that never include its address or its content. */
export class FeedFault extends Error {
  override name = 'FeedFault';
}

/** An address as a playlist wrote it, and the address of that playlist. */
export interface Resource {
  uri: string;
  base?: string;
  range?: ByteRange;
}

/** An error's message may quote the address, so only its code is kept. */
export function asFault(error: unknown) {
  if (error instanceof FeedFault) return error;
  const { code = 'request failed' } = error as { code?: string };
  return new FeedFault(`The feed could not be read (${code})`);
}

function optionsFor({ feedUrl, feedHeaders }: Feed, url: URL, range?: ByteRange): RequestOptions {
  const home = new URL(feedUrl);
  const isHome = url.origin === home.origin;
  const headers = Object.entries(feedHeaders).filter(
    ([name]) => isHome || HARMLESS_HEADERS.includes(name.toLowerCase()),
  );
  return {
    ...urlToHttpOptions(url),
    ...(isHome && home.username && { auth: urlToHttpOptions(home).auth }),
    headers: {
      'user-agent': 'Afterglow',
      ...Object.fromEntries(headers),
      ...(range ? { range: `bytes=${range.start}-${range.end}` } : { 'accept-encoding': 'gzip' }),
    },
  };
}

// `fetch` costs several times as much for each request, which hundreds of channels add up.
const get = (options: RequestOptions) =>
  new Promise<IncomingMessage>((resolve, reject) => {
    (options.protocol === 'https:' ? https : http).get(options, resolve).on('error', reject);
  });

function unpacked(response: IncomingMessage): AsyncIterable<Buffer> {
  if (response.headers['content-encoding'] !== 'gzip') return response;
  // A failure reaches whoever reads the result.
  return pipeline(response, createGunzip(), () => {});
}

/** The feed's answer with its body unread. Redirects obey the same rules as any other address. */
export async function openFromFeed(feed: Feed, resource: Resource, signal: AbortSignal) {
  let url = new URL(resource.uri, resource.base);
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    if (!/^https?:$/.test(url.protocol)) throw new FeedFault('The feed points outside HTTP');
    const response = await get({ ...optionsFor(feed, url, resource.range), signal });
    const { statusCode = 0, headers } = response;
    if (statusCode === (resource.range ? 206 : 200)) {
      return { url: url.href, chunks: unpacked(response) };
    }
    response.destroy();
    if (!REDIRECTS.includes(statusCode) || !headers.location) {
      throw new FeedFault(`The feed answered with status ${statusCode}`);
    }
    url = new URL(headers.location, url);
  }
  throw new FeedFault('The feed redirects too many times');
}

/** Gives one exchange with a feed its time limit, and words its failure as a fault. */
export async function exchange<Result>(
  stopped: AbortSignal,
  talk: (signal: AbortSignal) => Promise<Result>,
) {
  // AbortSignal.any would leave something behind on the long-lived signal for every call.
  const call = new AbortController();
  const hangUp = () => call.abort();
  const timer = setTimeout(() => call.abort(new FeedFault('The feed is too slow')), TIMEOUT_MS);
  stopped.addEventListener('abort', hangUp);
  try {
    stopped.throwIfAborted();
    return await talk(call.signal);
  } catch (error) {
    throw asFault(call.signal.reason ?? error);
  } finally {
    clearTimeout(timer);
    stopped.removeEventListener('abort', hangUp);
  }
}

export interface FeedClient {
  /** `url` is where the bytes came from, after redirects. Throws nothing but a FeedFault. */
  read(resource: Resource, maxBytes: number): Promise<{ bytes: Buffer; url: string }>;
  paced: Paced;
}

export function createFeedClient(feed: Feed, stopped: AbortSignal): FeedClient {
  let unfinishedBytes = 0;

  async function gather(chunks: AsyncIterable<Buffer>, maxBytes: number) {
    const parts: Buffer[] = [];
    let size = 0;
    try {
      for await (const chunk of chunks) {
        size += chunk.length;
        unfinishedBytes += chunk.length;
        if (size > maxBytes) throw new FeedFault(`The feed sent a file of over ${maxBytes} bytes`);
        if (unfinishedBytes > MAX_UNFINISHED_BYTES) {
          throw new FeedFault(
            `The feed sent over ${MAX_UNFINISHED_BYTES} bytes of unfinished files`,
          );
        }
        parts.push(chunk);
      }
      return Buffer.concat(parts, size);
    } finally {
      unfinishedBytes -= size;
    }
  }

  return {
    read: (resource, maxBytes) =>
      exchange(stopped, async (signal) => {
        const { chunks, url } = await openFromFeed(feed, resource, signal);
        return { bytes: await gather(chunks, maxBytes), url };
      }),
    paced: createPacer(stopped),
  };
}
