import {
  and,
  eq,
  exists,
  inArray,
  isNull,
  lt,
  ne,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { tunes } from '../decoders/tables';
import { programs } from '../guide/tables';
import { isAnyOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import type { Storage } from '../platform/storage';
import { autoSwitches, isWaiting } from './tables';

const itsProgram = eq(programs.id, autoSwitches.programId);

const isOutdated = sql`not exists (
  select from ${programs} where ${itsProgram} and ${programs.start} = ${autoSwitches.start})`;

/** True of a tune command for a start that is no longer in the guide, until it is recalled. */
export const awaitsRecall = sql`exists (
  select from ${autoSwitches} where ${autoSwitches.id} = ${tunes.id} and ${isOutdated})`;

/** Brings the channels' switches in line with a new guide, until each has an outcome. */
export const followNewGuide = ({ db }: Storage, channelIds: string[]) =>
  db.transaction(async (tx) => {
    const onChannels = isAnyOf(autoSwitches.channelId, channelIds);
    // This waits for switches that are becoming commands just now, so the recall sees them.
    await alignWithGuide(tx, onChannels);
    if (await recallOutdated(tx, onChannels)) await alignWithGuide(tx, onChannels);
  });

/** Takes back the commands of outdated switches, and counts them. */
async function recallOutdated(db: Database, which: SQL) {
  const unanswered = db.select({ id: tunes.id }).from(tunes).where(isNull(tunes.outcome));
  const recalled = await db
    .update(autoSwitches)
    .set({ stage: 'waiting' })
    .where(and(which, inArray(autoSwitches.id, unanswered), isOutdated))
    .returning({ id: autoSwitches.id });
  const ids = recalled.map(({ id }) => id);
  await db.delete(tunes).where(isAnyOf(tunes.id, ids));
  return ids.length;
}

/** Brings the chosen waiting switches in line with the guide. */
export const alignWithGuide = (db: Database, which: SQL) =>
  db.transaction(async (tx) => {
    await tx
      .update(autoSwitches)
      .set({ stage: 'dropped', reason: 'left_guide' })
      .where(and(isWaiting, which, notExists(tx.select().from(programs).where(itsProgram))));

    const hasMoved = ne(programs.start, autoSwitches.start);
    const changed = await tx
      .update(autoSwitches)
      .set({
        title: programs.title,
        start: programs.start,
        fireAt: sql`case when ${hasMoved} then ${programs.start} else ${autoSwitches.fireAt} end`,
      })
      .from(programs)
      .where(
        and(isWaiting, which, itsProgram, or(hasMoved, ne(programs.title, autoSwitches.title))),
      )
      .returning({ decoderId: autoSwitches.decoderId });

    const decoderIds = changed.map(({ decoderId }) => decoderId);
    if (decoderIds.length > 0) await dropClashes(tx, decoderIds);
  });

/** Nobody is there to ask which to keep, so the older request wins. */
async function dropClashes(db: Database, decoderIds: string[]) {
  const older = alias(autoSwitches, 'older');
  const inTheWay = and(
    ne(older.stage, 'dropped'),
    eq(older.decoderId, autoSwitches.decoderId),
    eq(older.fireAt, autoSwitches.fireAt),
    lt(older.position, autoSwitches.position),
  );
  await db
    .update(autoSwitches)
    .set({ stage: 'dropped', reason: 'clash' })
    .where(
      and(
        isWaiting,
        isAnyOf(autoSwitches.decoderId, decoderIds),
        exists(db.select().from(older).where(inTheWay)),
      ),
    );
}
