import { isDeepStrictEqual } from 'node:util';
import { MINUTE, SECOND } from '@afterglow/core/time';
import type { ChannelRow } from '../../channels/tables';
import { digestOf } from '../digest';
import { createFeedClient, type Feed } from '../feed/client';
import { readLayout } from '../feed/layout';
import { needsRemux } from '../feed/needs-remux';
import { remux } from '../feed/remux';
import { describeFeed, factsOfFeed, type FeedFacts } from './archive';
import { createSiblings } from './siblings';
import { createSupervisor } from './supervisor';
import { openTrackCopy, type TrackCopy, type TrackSource } from './track-copy';
import type { CopyContext } from './track-writer';

export type ChannelCopy = ReturnType<typeof startChannelCopy>;

/** The one reader of a channel's feed. */
export function startChannelCopy(context: CopyContext, channel: ChannelRow) {
  const { db, log, lease, inTurn } = context;
  const { signal, faults, repeat, stop } = createSupervisor(log);
  // One for the whole copy, since it keeps count of the time and memory that the feed takes.
  const feedClient = createFeedClient(channel, signal);
  const siblings = createSiblings();
  const copies = new Map<string, TrackCopy>();
  let sources = new Map<string, TrackSource>();
  let followedAt = -Infinity;
  let isRemuxed = false;
  let described: FeedFacts | undefined;

  async function describe(facts: Partial<FeedFacts>) {
    if (!described || isDeepStrictEqual(described, { ...described, ...facts })) return;
    await inTurn(describeFeed, db, lease, facts);
    Object.assign(described, facts);
  }

  async function copyTracks(tracks: Iterable<string>) {
    for (const track of tracks) {
      if (copies.has(track)) continue;
      const copy = await openTrackCopy(context, track, siblings);
      copies.set(track, copy);
      repeat(track, async () => {
        const source = sources.get(track);
        return source ? copy.catchUp(source) : SECOND / 2;
      });
    }
  }

  /** Copies the tracks that an HLS feed has now, in place of any that it had before. */
  async function follow(hls: Feed, client = createFeedClient(hls, signal)) {
    const { master, tracks } = await readLayout(client, hls.feedUrl);
    const feed = digestOf(hls.feedUrl);
    sources = new Map([...tracks].map(([track, playlist]) => [track, { client, playlist, feed }]));
    await copyTracks(tracks.keys());
    await describe({ master, tracks: [...tracks.keys()] });
    followedAt = performance.now();
  }

  repeat('feed', async (recovered) => {
    described ??= await inTurn(factsOfFeed, db, channel.id);
    // What is stored must be kept alive even if the feed never answers.
    await copyTracks(described?.tracks ?? []);
    if (sources.size === 0 || faults.has('feed')) isRemuxed = await needsRemux(channel, signal);
    if (isRemuxed) {
      await remux(channel, signal, (hls) => follow(hls).then(recovered)).finally(() => {
        sources = new Map();
      });
    }
    // A track that fails may have moved, which only the master playlist can tell.
    if (faults.size > 0 || performance.now() - followedAt > MINUTE)
      await follow(channel, feedClient);
    return 2 * SECOND;
  });

  repeat('keep-alive', async () => {
    for (const track of described?.tracks ?? []) copies.get(track)?.keepAlive();
    return SECOND / 2;
  });

  repeat('report', async () => {
    await describe({ fault: faults.get('feed') ?? [...faults.values()][0] ?? null });
    return 2 * SECOND;
  });

  return { channel, lease, isRemuxed: () => isRemuxed, stop };
}
