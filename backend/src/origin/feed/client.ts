import { unescape } from 'node:querystring';
import { SECOND } from '@afterglow/core/time';
import type { ChannelRow } from '../../channels/tables';
import type { ByteRange } from '../../platform/media-store/media-store';

const TIMEOUT_MS = 10 * SECOND;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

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

/** The messages of `fetch` and `URL` may quote the address, so only an error's code is kept. */
export function asFault(error: unknown) {
  if (error instanceof FeedFault) return error;
  const { code, cause } = error as { code?: string; cause?: { code?: string } };
  return new FeedFault(`The feed could not be read (${cause?.code ?? code ?? 'request failed'})`);
}

function headersFor({ feedUrl, feedHeaders }: Feed, url: URL, range?: ByteRange) {
  const home = new URL(feedUrl);
  const isHome = url.origin === home.origin;
  const headers = new Headers(
    Object.entries(feedHeaders).filter(
      ([name]) => isHome || HARMLESS_HEADERS.includes(name.toLowerCase()),
    ),
  );
  const { username, password } = isHome && !url.username ? home : url;
  if (username) {
    const login = Buffer.from(unescape(`${username}:${password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
  }
  if (range) headers.set('range', `bytes=${range.start}-${range.end}`);
  return headers;
}

/** The feed's answer with its body unread. Redirects obey the same rules as any other address. */
export async function openFromFeed(feed: Feed, resource: Resource, signal: AbortSignal) {
  let url = new URL(resource.uri, resource.base);
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    if (!/^https?:$/.test(url.protocol)) throw new FeedFault('The feed points outside HTTP');
    const response = await fetch(url.origin + url.pathname + url.search, {
      headers: headersFor(feed, url, resource.range),
      redirect: 'manual',
      signal,
    });
    if (response.status === (resource.range ? 206 : 200)) {
      return { url: response.url, chunks: response.body as AsyncIterable<Uint8Array> };
    }
    await response.body?.cancel();
    const location = REDIRECTS.includes(response.status) && response.headers.get('location');
    if (!location) throw new FeedFault(`The feed answered with status ${response.status}`);
    url = new URL(location, url);
  }
  throw new FeedFault('The feed redirects too many times');
}

/** Gives one exchange with a feed its time limit, and hangs up afterwards. */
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
    throw asFault(error);
  } finally {
    clearTimeout(timer);
    stopped.removeEventListener('abort', hangUp);
  }
}

export interface FeedClient {
  /** `url` is where the bytes came from, after redirects. Throws nothing but a FeedFault. */
  read(resource: Resource, maxBytes: number): Promise<{ bytes: Buffer; url: string }>;
}

export const createFeedClient = (feed: Feed, stopped: AbortSignal): FeedClient => ({
  read: (resource, maxBytes) =>
    exchange(stopped, async (signal) => {
      const { chunks, url } = await openFromFeed(feed, resource, signal);
      const parts: Uint8Array[] = [];
      let size = 0;
      for await (const chunk of chunks) {
        size += chunk.length;
        if (size > maxBytes) throw new FeedFault(`The feed sent a file of over ${maxBytes} bytes`);
        parts.push(chunk);
      }
      return { bytes: Buffer.concat(parts, size), url };
    }),
});
