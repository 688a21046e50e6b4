import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { guideEdition } from './tables';

export async function currentEdition(db: Database): Promise<string> {
  const [row] = await db.select().from(guideEdition);
  return row?.edition ?? '';
}

/**
 * The transaction for every change to channels or programs. Such changes take turns, and each
 * puts the answers that any node has cached out of date.
 */
export function inNewEdition<Result>(db: Database, change: (tx: Database) => Promise<Result>) {
  return db.transaction(async (tx) => {
    await tx
      .insert(guideEdition)
      .values({ edition: randomUUID() })
      .onConflictDoUpdate({ target: guideEdition.key, set: { edition: sql`excluded.edition` } });
    return change(tx);
  });
}
