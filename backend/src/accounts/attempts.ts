import { DAY, HOUR, MINUTE, SECOND } from '@afterglow/core/time';
import { eq, lt } from 'drizzle-orm';
import pLimit from 'p-limit';
import { onlyRow, type Database } from '../platform/database';
import type { Platform } from '../platform/feature';
import { Refusal } from '../platform/refusal';
import { secretDigest } from '../platform/secret';
import { attempts } from './tables';

const LIMITS = {
  password: { allowed: 10, windowMs: 15 * MINUTE },
  code: { allowed: 5, windowMs: 15 * MINUTE },
  pin: { allowed: 5, windowMs: 15 * MINUTE },
  mail: { allowed: 5, windowMs: HOUR },
  address: { allowed: 200, windowMs: 15 * MINUTE },
};

type Limit = keyof typeof LIMITS;

/** Whom each limit is counted against: a username, an account or an address. */
type Subjects = Partial<Record<Limit, string>>;

// An attempt holds a database connection while it hashes; a flood must not take them all.
const fewAtOnce = pLimit(4);
const MAX_WAITING = 500;

const keyOf = ({ settings }: Platform, limit: string, subject: string) =>
  secretDigest(settings.TOKEN_SECRET, `attempt ${limit} ${subject}`).toString('base64url');

/** Locks the counter until the transaction ends, and refuses if it is used up. */
async function lockCounter(tx: Database, limit: Limit, key: string, now: number) {
  const { allowed, windowMs } = LIMITS[limit];
  const unused = { key, count: 0, since: new Date(now) };
  const stored = onlyRow(
    await tx
      .insert(attempts)
      .values(unused)
      .onConflictDoUpdate({ target: attempts.key, set: { key } })
      .returning(),
  );
  const age = Math.abs(now - stored.since.getTime());
  const counter = stored.count > 0 && age < windowMs ? stored : unused;
  if (counter.count >= allowed) {
    const retryAfterSec = Math.ceil((windowMs - age) / SECOND);
    throw new Refusal('too_many_requests', 'Too many attempts. Try again later', { retryAfterSec });
  }
  return { ...counter, left: allowed - counter.count };
}

/**
 * Runs an attempt if its limits allow one. Attempts on one subject take turns on all nodes, so a
 * race gains no guesses. The attempt calls `count` to be counted, which gives the number left, and
 * returns its Refusal: a thrown one would roll the count back.
 */
export async function limitAttempt<Result>(
  platform: Platform,
  subjects: Subjects,
  attempt: (tx: Database, count: () => Promise<number>) => Promise<Result | Refusal>,
): Promise<Result> {
  async function underLocks(tx: Database) {
    const counters: Awaited<ReturnType<typeof lockCounter>>[] = [];
    // Always in the same order, so that two attempts cannot wait for each other.
    for (const limit of Object.keys(LIMITS).sort() as Limit[]) {
      const subject = subjects[limit];
      if (subject === undefined) continue;
      const key = keyOf(platform, limit, subject);
      counters.push(await lockCounter(tx, limit, key, platform.clock.now()));
    }
    return attempt(tx, async () => {
      for (const { key, count, since } of counters) {
        await tx
          .update(attempts)
          .set({ count: count + 1, since })
          .where(eq(attempts.key, key));
      }
      return Math.min(...counters.map(({ left }) => left - 1));
    });
  }

  if (fewAtOnce.pendingCount >= MAX_WAITING) {
    throw new Refusal('unavailable', 'We are busy. Try again in a moment');
  }
  const outcome = await fewAtOnce(() => platform.db.transaction(underLocks));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Waits for any attempt in progress, and keeps others out until the transaction ends. */
export async function forgiveAttempts(
  platform: Platform,
  tx: Database,
  limit: Limit,
  subject: string,
) {
  const key = keyOf(platform, limit, subject);
  await tx
    .insert(attempts)
    .values({ key, count: 0, since: new Date(platform.clock.now()) })
    .onConflictDoUpdate({ target: attempts.key, set: { count: 0 } });
}

export async function pruneAttempts(db: Database, now: number) {
  await db.delete(attempts).where(lt(attempts.since, new Date(now - DAY)));
}
