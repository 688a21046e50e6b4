import { eq, ne } from 'drizzle-orm';
import { announce } from '../platform/announcements';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { titles } from './tables';
import { findTitle, TITLES_CHANGED, toTitle } from './titles';

/** Takes titles off sale, or puts them back. Households keep what they have paid for. */
export function setWithdrawn(db: Database, ids: string[], isWithdrawn: boolean) {
  return db.transaction(async (tx) => {
    const changed = [];
    for (const id of ids) {
      const { name, seriesId } = await findTitle(tx, id);
      if (seriesId) throw new Refusal('invalid_request', `${id} is sold with ${seriesId}`);
      await tx.update(titles).set({ withdrawn: isWithdrawn }).where(eq(titles.id, id));
      changed.push({ id, name, withdrawn: isWithdrawn });
    }
    await announce(tx, TITLES_CHANGED);
    return changed;
  });
}

/** Every film and series with its prices, on sale or not. */
export async function listStock(db: Database) {
  const rows = await db.select().from(titles).where(ne(titles.kind, 'episode')).orderBy(titles.id);
  return rows.map((row) => ({
    ...toTitle({ ...row, listed: true }),
    state: row.listed ? 'listed' : row.withdrawn ? 'withdrawn' : 'no episodes',
  }));
}
