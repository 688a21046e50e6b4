import type { setPassword, signIn } from '@afterglow/core/accounts/contract';
import type { ParsedInput } from '@afterglow/core/api/route';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Platform } from '../platform/feature';
import { demandNotSuspended } from '../platform/http/viewer';
import { Refusal } from '../platform/refusal';
import { forgiveAttempts, limitAttempt } from './attempts';
import { redeemCode } from './codes';
import { endSignIns } from './ended-sign-ins';
import { startSignIn } from './sign-ins';
import { signIns } from './tables';
import type { SignIn } from './tokens';
import { storeSecrets, userNamed, type User } from './users';

type Login = ParsedInput<typeof signIn>['body'];
type PasswordChange = ParsedInput<typeof setPassword>['body'];

async function isPasswordOf(user: User | undefined, password: string) {
  if (user?.passwordHash) return verify(user.passwordHash, password);
  // Takes as long as a real check, so that the delay does not tell which accounts exist.
  await hash(password);
  return false;
}

export function signInByPassword(platform: Platform, login: Login, address: string) {
  return limitAttempt<SignIn>(
    platform,
    { address, password: login.username },
    async (tx, count) => {
      const user = await userNamed(tx, login.username);
      if (!(await isPasswordOf(user, login.password)) || !user) {
        await count();
        return new Refusal('wrong_credentials', 'Wrong username or password');
      }
      demandNotSuspended(user);
      await forgiveAttempts(platform, tx, 'password', user.username);
      return startSignIn(tx, user, platform.clock.now());
    },
  );
}

/** Also the way back in for someone whom a stranger's guesses have locked out. */
export function changePassword(platform: Platform, change: PasswordChange, address: string) {
  return redeemCode(platform, 'password', { ...change, address }, async (tx, user) => {
    demandNotSuspended(user);
    await forgiveAttempts(platform, tx, 'password', user.username);
    await storeSecrets(tx, user.id, change);
    await endSignIns(tx, eq(signIns.userId, user.id), platform.clock.now());
    return startSignIn(tx, user, platform.clock.now());
  });
}
