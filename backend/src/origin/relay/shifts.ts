import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database';
import { feeds } from '../tables';
import type { Shift } from './mirror';

export async function shiftOf(db: Database, channelId: string): Promise<Shift> {
  const [shift] = await db
    .select({ sequenceShift: feeds.sequenceShift, discontinuityShift: feeds.discontinuityShift })
    .from(feeds)
    .where(eq(feeds.channelId, channelId));
  return shift ?? { sequenceShift: 0, discontinuityShift: 0 };
}

/** Of the tracks and nodes that notice the same restart, the first one decides. */
export async function raiseShift(db: Database, channelId: string, from: Shift, to: Shift) {
  await db
    .insert(feeds)
    .values({ channelId, ...to })
    .onConflictDoUpdate({
      target: feeds.channelId,
      set: to,
      setWhere: eq(feeds.sequenceShift, from.sequenceShift),
    });
}
