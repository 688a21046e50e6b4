import { randomUUID } from 'node:crypto';
import { CHANNELS_CHANGED } from '@afterglow/backend/channels/lineup';
import { channels } from '@afterglow/backend/channels/tables';
import { inNewEdition } from '@afterglow/backend/guide/edition';
import { programs } from '@afterglow/backend/guide/tables';
import { announce } from '@afterglow/backend/platform/announcements';
import { foldText } from '@afterglow/core/text';
import { MINUTE } from '@afterglow/core/time';
import { vi } from 'vitest';

let lastNumber = 0;

/** Stores channels, each given as an id and any other columns, and waits until they are served. */
export async function addChannels(backend, ...given) {
  const { db } = backend.platform;
  const rows = given.map((channel) => ({
    name: channel.id,
    number: ++lastNumber,
    // A relayed feed is read only while watched, so nothing calls this address.
    feedUrl: `${backend.url}/no-feed.m3u8`,
    feedMode: 'relay',
    ...channel,
  }));
  await db.insert(channels).values(rows);
  await announce(db, CHANNELS_CHANGED);
  await vi.waitUntil(async () => {
    const { body } = await backend.api().get('/guide/channels');
    return body.some(({ id }) => id === rows[0].id);
  }, 30_000);
}

/** Stores programs, each given as `channelId`, `title`, `start` and optionally `minutes`. */
export function addPrograms(backend, ...given) {
  const rows = given.map(({ start, minutes = 30, ...program }) => ({
    id: randomUUID(),
    foldedTitle: foldText(program.title),
    start: new Date(start),
    end: new Date(new Date(start).getTime() + minutes * MINUTE),
    ...program,
  }));
  return inNewEdition(backend.platform.db, (tx) => tx.insert(programs).values(rows).returning());
}
