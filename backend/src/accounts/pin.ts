import { verify } from '@node-rs/argon2';
import type { Platform } from '../platform/feature';
import { Refusal } from '../platform/refusal';
import { forgiveAttempts, limitAttempt } from './attempts';
import { redeemCode } from './codes';
import { storeSecrets, userWithId } from './users';

/**
 * Refuses with `pin_not_set`, `wrong_pin` (and `attemptsLeft`) or `too_many_requests` (and
 * `retryAfterSec`). It needs a connection of its own, so call it outside any transaction.
 */
export function verifyPin(platform: Platform, userId: string, pin: string) {
  return limitAttempt<void>(platform, { pin: userId }, async (tx, count) => {
    const pinHash = (await userWithId(tx, userId))?.pinHash;
    if (!pinHash) return new Refusal('pin_not_set', 'Choose a PIN first');
    if (await verify(pinHash, pin)) return forgiveAttempts(platform, tx, 'pin', userId);
    return new Refusal('wrong_pin', 'Wrong PIN', { attemptsLeft: await count() });
  });
}

export function changePin(
  platform: Platform,
  change: { username: string; code: string; pin: string },
  address: string,
) {
  return redeemCode(platform, 'pin', { ...change, address }, async (tx, user) => {
    await forgiveAttempts(platform, tx, 'pin', user.id);
    await storeSecrets(tx, user.id, { pin: change.pin });
  });
}
