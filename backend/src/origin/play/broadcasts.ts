import { setMaxListeners } from 'node:events';
import { MINUTE } from '@afterglow/core/time';
import { LRUCache } from 'lru-cache';
import type { Lineup } from '../../channels/lineup';
import type { ChannelRow } from '../../channels/tables';
import { startLoop } from '../../platform/loop';
import type { Storage } from '../../platform/storage';
import type { Broadcast } from '../broadcast';
import { copiedBroadcast } from '../copy/copied-broadcast';
import { createIndexReader } from '../copy/index-reader';
import { sameFeed } from '../feed/client';
import { relayedBroadcast } from '../relay/relayed-broadcast';

/** A channel that nobody has asked for in this long takes no memory. */
const IDLE_MS = 5 * MINUTE;

export interface Broadcasts {
  of(channel: ChannelRow): ReturnType<Broadcast>;
  stop(): Promise<void>;
}

/** The channels that are being watched through this node, each shared by all its viewers. */
export function startBroadcasts(storage: Storage, lineup: Lineup): Broadcasts {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const readIndex = createIndexReader(storage.db);
  const watched = new LRUCache<string, { channel: ChannelRow; broadcast: Broadcast }>({
    max: 10_000,
    ttl: IDLE_MS,
    updateAgeOnGet: true,
  });
  const sweeps = startLoop(storage.log, 'idle channels', MINUTE, async () => watched.purgeStale());

  lineup.onReload(() => {
    for (const { channel } of [...watched.values()]) {
      const current = lineup.get(channel.id);
      const isSame =
        current?.feedMode === channel.feedMode &&
        current.timeshiftHours === channel.timeshiftHours &&
        sameFeed(current, channel);
      if (!isSame) watched.delete(channel.id);
    }
  });

  function open(channel: ChannelRow) {
    const own = { ...storage, log: storage.log.child({ channel: channel.id }) };
    const broadcast =
      channel.feedMode === 'relay'
        ? relayedBroadcast(own, channel, stopping.signal)
        : copiedBroadcast(own, readIndex, channel.id);
    watched.set(channel.id, { channel, broadcast });
    return broadcast;
  }

  return {
    of: (channel) => (watched.get(channel.id)?.broadcast ?? open(channel))(),
    stop() {
      stopping.abort();
      return sweeps.stop();
    },
  };
}
