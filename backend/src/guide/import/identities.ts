import { hash, randomBytes } from 'node:crypto';
import type { Identities } from '@afterglow/core/guide/revision';
import type { Database } from '../../platform/database';
import { renamedSeries } from '../tables';

/** Gives out the ids of one import. `save` remembers the series that it renamed. */
export async function loadIdentities(db: Database) {
  const rows = await db.select().from(renamedSeries);
  const keptIds = new Map(rows.map(({ derivedId, seriesId }) => [derivedId, seriesId]));
  const renamed: typeof rows = [];
  // Ids that count up from a random stem are much quicker to index than wholly random ones.
  const stem = randomBytes(7).toString('hex');
  let count = 0;

  return {
    on(channelId: string): Identities {
      const derive = (name: string) => hash('sha256', `${channelId}\n${name}`).slice(0, 20);
      return {
        newProgramId: () => stem + (count++).toString(36).padStart(5, '0'),
        idOf(name) {
          const derivedId = derive(name);
          return keptIds.get(derivedId) ?? derivedId;
        },
        rename: (name, seriesId) => void renamed.push({ derivedId: derive(name), seriesId }),
      };
    },
    async save() {
      for (const row of renamed) {
        await db
          .insert(renamedSeries)
          .values(row)
          .onConflictDoUpdate({ target: renamedSeries.derivedId, set: row });
      }
    },
  };
}
