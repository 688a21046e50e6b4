import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database';
import type { FeedPlaylist } from '../feed/playlist';
import { feeds } from '../tables';
import type { Mirror, Shift } from './mirror';

/** Leaves room for sibling tracks that had come a little further than the one that noticed. */
const RESTART_MARGIN = 10;

export async function shiftOf(db: Database, channelId: string): Promise<Shift> {
  const [shift] = await db
    .select({ sequenceShift: feeds.sequenceShift, discontinuityShift: feeds.discontinuityShift })
    .from(feeds)
    .where(eq(feeds.channelId, channelId));
  return shift ?? { sequenceShift: 0, discontinuityShift: 0 };
}

/**
 * The shift that puts a restarted feed's numbers past the mirror's. Of the tracks and nodes
 * that notice the same restart, the first one decides.
 */
export async function shiftPast(
  db: Database,
  channelId: string,
  { shift, newest, runs }: Mirror,
  { firstSequence, firstDiscontinuity }: FeedPlaylist,
) {
  const setBack = Math.max((newest?.sequence ?? 0) - firstSequence, 0);
  const raised = {
    sequenceShift: shift.sequenceShift + setBack + RESTART_MARGIN,
    discontinuityShift: Math.max((runs.at(-1)?.discontinuity ?? 0) + 1 - firstDiscontinuity, 0),
  };
  await db
    .insert(feeds)
    .values({ channelId, ...raised })
    .onConflictDoUpdate({
      target: feeds.channelId,
      set: raised,
      setWhere: eq(feeds.sequenceShift, shift.sequenceShift),
    });
  return shiftOf(db, channelId);
}
