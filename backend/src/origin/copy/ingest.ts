import { randomUUID } from 'node:crypto';
import { SECOND } from '@afterglow/core/time';
import pLimit from 'p-limit';
import type { Lineup } from '../../channels/lineup';
import { startLoop } from '../../platform/loop';
import type { Storage } from '../../platform/storage';
import { sameFeed } from '../feed/client';
import { startChannelCopy, type ChannelCopy } from './channel-copy';
import { startIndexWriter } from './index-writer';
import {
  checkIn,
  checkOut,
  claimLeases,
  countNodes,
  dismissSilentNodes,
  leasesOf,
  releaseLease,
  SILENCE_LIMIT_MS,
  type Lease,
} from './leases';

/** Copies this node's share of the channels, taking over those of a node that has gone. */
export function startIngest(storage: Storage, lineup: Lineup) {
  const { db, log } = storage;
  const nodeId = randomUUID();
  const index = startIndexWriter(storage);
  const inTurn = pLimit(3);
  const copies = new Map<string, ChannelCopy>();
  let checkedInAt: number | undefined;
  let lenientUntil = 0;

  async function stopCopies(shouldStop: (copy: ChannelCopy) => boolean) {
    const stopping = [...copies.values()].filter(shouldStop);
    for (const { channel } of stopping) copies.delete(channel.id);
    await Promise.all(stopping.map((copy) => copy.stop()));
    await index.flush();
  }

  function isOutdated({ channelId }: Lease) {
    const [channel, copy] = [lineup.get(channelId), copies.get(channelId)];
    return channel?.feedMode !== 'copy' || (copy && !sameFeed(copy.channel, channel));
  }

  /** A surplus goes one channel at a time, and never one that would lose pictures by moving. */
  function leasesToGiveUp(held: Lease[], share: number) {
    const outdated = held.filter(isOutdated);
    if (outdated.length > 0 || held.length <= share) return outdated;
    return held.filter(({ channelId }) => !copies.get(channelId)?.isRemuxed()).slice(0, 1);
  }

  /** After an outage of the database every node looks silent, so they get time to check in. */
  async function rollCall() {
    await checkIn(db, nodeId);
    const now = performance.now();
    if (now - (checkedInAt ?? now) > SILENCE_LIMIT_MS / 2)
      lenientUntil = now + SILENCE_LIMIT_MS / 2;
    checkedInAt = now;
    if (now > lenientUntil) await dismissSilentNodes(db, nodeId);
    return countNodes(db);
  }

  async function takeShare() {
    const nodes = await rollCall();
    const copied = lineup.all().filter(({ feedMode }) => feedMode === 'copy');
    const share = Math.ceil(copied.length / nodes);
    const held = await leasesOf(db, nodeId);
    const givenUp = leasesToGiveUp(held, share);
    const kept = held.filter((lease) => !givenUp.includes(lease));

    const terms = new Map(kept.map(({ channelId, term }) => [channelId, term]));
    await stopCopies(({ lease }) => terms.get(lease.channelId) !== lease.term);
    for (const lease of givenUp) await releaseLease(db, lease);
    if (kept.length < share) kept.push(...(await claimLeases(db, nodeId, share - kept.length)));

    for (const lease of kept) {
      const channel = lineup.get(lease.channelId);
      if (!channel || copies.has(channel.id)) continue;
      const own = { ...storage, log: log.child({ channel: channel.id }) };
      copies.set(channel.id, startChannelCopy({ ...own, index, lease, inTurn }, channel));
    }
  }

  const rounds = startLoop(log, 'ingest', SECOND, takeShare);
  lineup.onReload(rounds.wake);
  rounds.wake();

  return {
    async stop() {
      await rounds.stop();
      await index.stop();
      // Without the database there is nobody to tell: the leases simply run out.
      await stopCopies(() => true)
        .then(() => checkOut(db, nodeId))
        .catch((err: unknown) => log.warn({ err }, 'could not hand over the copied channels'));
    },
  };
}
