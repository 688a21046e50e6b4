import type { TuneOutcome } from '@afterglow/core/decoders/protocol';
import { SECOND } from '@afterglow/core/time';
import { and, eq, gt, inArray, isNull, lte, min, not, or, sql, type SQL } from 'drizzle-orm';
import { rowsOf } from '../platform/bulk';
import type { Platform } from '../platform/feature';
import { startLoop } from '../platform/loop';
import type { Connection } from './connection';
import type { DecoderLink } from './link';
import { decoders, tunes } from './tables';
import { TUNES_WAITING } from './tunes';

const REPEAT_AFTER_MS = 2 * SECOND;

/** Sends this node's decoders their tune commands, again and again until each has an outcome. */
export function startTuneDelivery(
  { db, clock, log, announcements }: Platform,
  link: DecoderLink,
  isWithheld: SQL,
) {
  const answers: { id: string; decoderId: string; outcome: TuneOutcome }[] = [];
  const inFlight = new WeakMap<Connection, { id: string; repeatAt: number }>();
  let alarm: ReturnType<typeof setTimeout> | undefined;

  async function wakeWhenNextIsDue(after: Date) {
    const [held] = await db
      .select({ until: min(tunes.dueAt) })
      .from(tunes)
      .where(and(isNull(tunes.outcome), gt(tunes.dueAt, after)));
    clearTimeout(alarm);
    if (!held?.until) return;
    alarm = setTimeout(deliveries.wake, Math.min(held.until.getTime() - clock.now() + 1, SECOND));
  }

  async function deliver() {
    const now = new Date(clock.now());
    await wakeWhenNextIsDue(now);
    const { id, decoderId, channelId, dueAt, expiresAt } = tunes;
    const pending = await db
      .select({ id, decoderId, channelId, expiresAt })
      .from(tunes)
      .innerJoin(decoders, and(eq(decoders.id, decoderId), eq(decoders.nodeId, link.nodeId)))
      .where(
        and(
          isNull(tunes.outcome),
          or(isNull(dueAt), lte(dueAt, now)),
          gt(expiresAt, now),
          not(isWithheld),
        ),
      )
      .orderBy(tunes.position);

    const served = new Set<string>();
    for (const { decoderId, expiresAt, ...command } of pending) {
      const connection = link.connections.get(decoderId);
      // One at a time, so that a command that was lost cannot overtake a later one.
      if (!connection || served.has(decoderId)) continue;
      served.add(decoderId);
      const sent = inFlight.get(connection);
      if (sent?.id === command.id && performance.now() < sent.repeatAt) continue;
      connection.send({ type: 'tune', ...command, expiresAt: expiresAt.toISOString() });
      inFlight.set(connection, { id: command.id, repeatAt: performance.now() + REPEAT_AFTER_MS });
    }
  }

  /** The decoder's word also corrects an expiry that was noted while its answer was on the way. */
  async function storeAnswers(settledAt: Date) {
    const batch = [...answers];
    if (batch.length === 0) return;
    const { id, decoderId, outcome } = tunes;
    await db
      .update(tunes)
      .set({ outcome: sql`answer.outcome`, settledAt })
      .from(rowsOf('answer', { id, decoderId, outcome }, batch))
      .where(sql`${id} = answer.id and ${decoderId} = answer.decoder_id
        and coalesce(${outcome}, 'expired') = 'expired'`);
    answers.splice(0, batch.length);
    deliveries.wake();
  }

  async function settle() {
    const settledAt = new Date(clock.now());
    await storeAnswers(settledAt);
    const overdue = db
      .select({ id: tunes.id })
      .from(tunes)
      .where(and(isNull(tunes.outcome), lte(tunes.expiresAt, settledAt), not(isWithheld)))
      .for('update', { skipLocked: true });
    await db.update(tunes).set({ outcome: 'expired', settledAt }).where(inArray(tunes.id, overdue));
  }

  const deliveries = startLoop(log, 'tune delivery', SECOND, deliver);
  const settlements = startLoop(log, 'tune outcomes', SECOND, settle);
  announcements.on(TUNES_WAITING, deliveries.wake);
  link.messages.on('tune-result', (connection, { id, outcome }) => {
    if (inFlight.get(connection)?.id === id) inFlight.set(connection, { id, repeatAt: Infinity });
    answers.push({ id, decoderId: connection.decoderId, outcome });
    settlements.wake();
  });

  return { stop: async () => void (await Promise.all([deliveries.stop(), settlements.stop()])) };
}
