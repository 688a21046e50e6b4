import { DAY, MINUTE } from '@afterglow/core/time';
import { and, gt, isNull, type SQL } from 'drizzle-orm';
import { announce } from '../platform/announcements';
import type { Database } from '../platform/database';
import type { Storage } from '../platform/storage';
import { signIns } from './tables';

export const SIGN_INS_ENDED = 'sign-ins';

/** Longer than any token or media grant outlives the sign-in that it was issued to. */
export const REMEMBER_ENDED_MS = 3 * DAY;

// Covers a slow commit, and the difference between two nodes' clocks.
const OVERLAP_MS = 5 * MINUTE;

export async function endSignIns(db: Database, which: SQL, now: number) {
  await db
    .update(signIns)
    .set({ endedAt: new Date(now) })
    .where(and(which, isNull(signIns.endedAt)));
  await announce(db, SIGN_INS_ENDED);
}

/** A node's memory of the sign-ins whose tokens and grants it must no longer honour. */
export function createEndedSignIns({ db, clock }: Storage) {
  const learnedAt = new Map<string, number>();
  let readUpTo = Infinity;

  return {
    has: (signInId: string) => learnedAt.has(signInId),

    async catchUp() {
      const now = clock.now();
      // Everything is read at first, and again whenever the clock has been set back.
      const since = now < readUpTo ? now - REMEMBER_ENDED_MS : readUpTo - OVERLAP_MS;
      const ended = await db
        .select({ id: signIns.id })
        .from(signIns)
        .where(gt(signIns.endedAt, new Date(since)));
      readUpTo = now;
      for (const [id, moment] of learnedAt) {
        if (moment > now - REMEMBER_ENDED_MS) break;
        learnedAt.delete(id);
      }
      for (const { id } of ended) learnedAt.set(id, now);
    },
  };
}
