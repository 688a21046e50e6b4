import { isWebAddress } from '../../imports/source';
import { exchange, openFromFeed, type Feed } from './client';

/** Goes by what the address gives and not by its name: media is binary, and a playlist is text. */
export async function needsRemux(feed: Feed, stopped: AbortSignal) {
  if (!isWebAddress(feed.feedUrl)) return true;
  return exchange(stopped, async (signal) => {
    const { chunks } = await openFromFeed(feed, { uri: feed.feedUrl }, signal);
    for await (const head of chunks) return head.includes(0);
    return false;
  });
}
