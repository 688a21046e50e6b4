import { and, eq, exists, lt, ne, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { programs } from '../guide/tables';
import { isAnyOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import { autoSwitches, isWaiting } from './tables';

const itsProgram = eq(programs.id, autoSwitches.programId);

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
    eq(older.stage, 'waiting'),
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
