import { isDeepStrictEqual } from 'node:util';
import type { DecoderStatus } from '@afterglow/core/decoders/protocol';
import { SECOND } from '@afterglow/core/time';
import type { Connection } from '../decoders/connection';
import type { DecoderLink } from '../decoders/link';
import type { Platform } from '../platform/feature';
import { startLoop, type Loop } from '../platform/loop';
import { SCHEDULES_CHANGED } from './plans';
import { DECODERS_PER_BATCH } from './replanning';
import { findUnconfirmed, loadSchedules, storeStatuses } from './schedules';

const resultsIn = (status: DecoderStatus) =>
  status.recordings.filter(({ state }) => state !== 'recording').map(({ id }) => id);

/**
 * Keeps this node's decoders and the database in step. Each side sends its whole state, so a
 * message may be lost or repeated. Thousands of decoders speak at once at the top of the hour,
 * which is why they are served in batches.
 */
export function startScheduleSync(platform: Platform, link: DecoderLink): Loop {
  const { db, log } = platform;
  const unread = new Map<Connection, DecoderStatus>();
  const stored = new WeakMap<Connection, DecoderStatus>();
  const owedSchedule = new Set<Connection>();
  const sentVersion = new WeakMap<Connection, number>();

  function toChange([connection, status]: [Connection, DecoderStatus]) {
    const known = isDeepStrictEqual(status.recordings, stored.get(connection)?.recordings);
    return { ...status, id: connection.decoderId, reports: known ? null : status.recordings };
  }

  async function readStatuses() {
    const batch = [...unread].slice(0, DECODERS_PER_BATCH);
    if (batch.length > 0) await storeStatuses(platform, batch.map(toChange));
    for (const [connection, status] of batch) {
      stored.set(connection, status);
      if (unread.get(connection) !== status) continue;
      unread.delete(connection);
      const ids = resultsIn(status);
      if (ids.length > 0) connection.send({ type: 'results-stored', ids });
      if (status.scheduleVersion !== sentVersion.get(connection)) owedSchedule.add(connection);
    }
  }

  async function noteChangedSchedules() {
    for (const { id, version } of await findUnconfirmed(db, link.nodeId)) {
      const connection = link.connections.get(id);
      // What a decoder recorded while away may change its schedule, so it speaks first.
      if (connection && stored.has(connection) && sentVersion.get(connection) !== version) {
        owedSchedule.add(connection);
      }
    }
  }

  async function sendSchedules() {
    const batch = [...owedSchedule].slice(0, DECODERS_PER_BATCH);
    if (batch.length === 0) return;
    const scheduleOf = await loadSchedules(
      db,
      batch.map(({ decoderId }) => decoderId),
    );
    for (const connection of batch) {
      owedSchedule.delete(connection);
      const schedule = scheduleOf(connection.decoderId);
      if (!schedule) continue;
      connection.send({ type: 'schedule', ...schedule });
      sentVersion.set(connection, schedule.version);
    }
  }

  const loop = startLoop(log, 'decoder schedules', 5 * SECOND, async () => {
    await readStatuses();
    // A backlog is listed once, and not again for each of its batches.
    if (owedSchedule.size <= DECODERS_PER_BATCH) await noteChangedSchedules();
    await sendSchedules();
    if (unread.size > 0 || owedSchedule.size > 0) loop.wake();
  });
  platform.announcements.on(SCHEDULES_CHANGED, loop.wake);

  link.messages.on('status', (connection, status) => {
    const isHeartbeat =
      status.scheduleVersion === sentVersion.get(connection) &&
      resultsIn(status).length === 0 &&
      isDeepStrictEqual(status, unread.get(connection) ?? stored.get(connection));
    if (isHeartbeat) return;
    unread.set(connection, status);
    loop.wake();
  });

  return loop;
}
