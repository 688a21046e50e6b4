import { DAY, MINUTE } from '@afterglow/core/time';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { onlyRow, type Database } from '../platform/database';
import type { Storage } from '../platform/storage';
import { endSignIns, REMEMBER_ENDED_MS } from './ended-sign-ins';
import { signIns, users } from './tables';
import type { RefreshClaims, SignIn } from './tokens';
import type { User } from './users';

const IDLE_LIFETIME_MS = 90 * DAY;

/** Repeats this close together may be answered out of order, so they all get the same token. */
const SAME_ANSWER_MS = 2 * MINUTE;

export const isActiveAt = (now: number) =>
  and(isNull(signIns.endedAt), gt(signIns.refreshedAt, new Date(now - IDLE_LIFETIME_MS)));

export async function startSignIn(db: Database, user: User, now: number): Promise<SignIn> {
  const { id, issuedSerial } = onlyRow(
    await db
      .insert(signIns)
      .values({ userId: user.id, refreshedAt: new Date(now) })
      .returning(),
  );
  return { signInId: id, serial: issuedSerial, userId: user.id, householdId: user.householdId };
}

/**
 * Trades a refresh token for the next. It can be traded again until its successor is used, since
 * the reply may have been lost. Any other token shows that two devices hold the sign-in, and ends it.
 */
export function renewSignIn({ db, clock, log }: Storage, { signInId, serial }: RefreshClaims) {
  const now = clock.now();
  const thisSignIn = eq(signIns.id, signInId);

  return db.transaction(async (tx): Promise<SignIn | null> => {
    const [found] = await tx
      .select({ stored: signIns, userId: users.id, householdId: users.householdId })
      .from(signIns)
      .innerJoin(users, eq(users.id, signIns.userId))
      .where(and(thisSignIn, isActiveAt(now)))
      .for('update', { of: signIns });
    if (!found) return null;

    const { stored, ...holder } = found;
    const repeated = serial === stored.tradedSerial;
    if (!repeated && serial !== stored.issuedSerial) {
      log.warn({ userId: holder.userId }, 'ended a sign-in whose refresh token was used twice');
      await endSignIns(tx, thisSignIn, now);
      return null;
    }
    if (repeated && now - stored.refreshedAt.getTime() < SAME_ANSWER_MS) {
      return { ...holder, signInId, serial: stored.issuedSerial };
    }
    const issuedSerial = stored.issuedSerial + 1;
    await tx
      .update(signIns)
      .set({ issuedSerial, tradedSerial: serial, refreshedAt: new Date(now) })
      .where(thisSignIn);
    return { ...holder, signInId, serial: issuedSerial };
  });
}

export async function pruneSignIns(db: Database, now: number) {
  await db
    .delete(signIns)
    .where(
      or(
        lt(signIns.endedAt, new Date(now - REMEMBER_ENDED_MS)),
        lt(signIns.refreshedAt, new Date(now - IDLE_LIFETIME_MS)),
      ),
    );
}
