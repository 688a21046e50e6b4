import { SECOND } from '@afterglow/core/time';
import type { Platform } from '../platform/feature';
import { startLoop } from '../platform/loop';
import { channels, type ChannelRow } from './tables';

export const CHANNELS_CHANGED = 'channels';

/** The channels table, kept in memory so that a rights check needs no query. */
export interface Lineup {
  /** In number order. */
  all(): ChannelRow[];
  get(id: string): ChannelRow | undefined;
  /** Called after every reload, whether or not anything changed. */
  onReload(listener: () => void): void;
  stop(): Promise<void>;
}

export async function startLineup({ db, log, announcements }: Platform): Promise<Lineup> {
  const listeners: (() => void)[] = [];
  let byId = new Map<string, ChannelRow>();

  async function reload() {
    const rows = await db.select().from(channels).orderBy(channels.number, channels.id);
    byId = new Map(rows.map((row) => [row.id, row]));
    for (const listener of listeners) listener();
  }

  await reload();
  const reloads = startLoop(log, 'line-up', 20 * SECOND, reload);
  announcements.on(CHANNELS_CHANGED, reloads.wake);

  return {
    all: () => [...byId.values()],
    get: (id) => byId.get(id),
    onReload: (listener) => void listeners.push(listener),
    stop: reloads.stop,
  };
}
