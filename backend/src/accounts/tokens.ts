import { createSecretKey, type KeyObject } from 'node:crypto';
import type { Tokens } from '@afterglow/core/accounts/contract';
import { SECOND } from '@afterglow/core/time';
import jwt from 'jsonwebtoken';
import type { Platform } from '../platform/feature';
import { secretDigest } from '../platform/secret';

const ACCESS_LIFETIME = '15 minutes';

interface AccessClaims {
  userId: string;
  householdId: string;
  signInId: string;
}

export interface RefreshClaims {
  signInId: string;
  serial: number;
}

export type SignIn = AccessClaims & RefreshClaims;

export function createTokenSigner({ settings, clock }: Platform) {
  // With a key of its own, neither kind of token can pass for the other.
  const keyFor = (use: string) => createSecretKey(secretDigest(settings.TOKEN_SECRET, use));
  const accessKey = keyFor('access tokens');
  const refreshKey = keyFor('refresh tokens');
  const nowSec = () => Math.floor(clock.now() / SECOND);

  function read<Claims>(token: string, key: KeyObject): Claims | null {
    try {
      return jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: nowSec() }) as Claims;
    } catch {
      return null;
    }
  }

  return {
    issue: ({ userId, householdId, signInId, serial }: SignIn): Tokens => ({
      token: jwt.sign({ userId, householdId, signInId, iat: nowSec() }, accessKey, {
        expiresIn: ACCESS_LIFETIME,
      }),
      refreshToken: jwt.sign({ signInId, serial }, refreshKey, { noTimestamp: true }),
      userId,
      householdId,
    }),
    readAccessToken: (token: string) => read<AccessClaims>(token, accessKey),
    readRefreshToken: (token: string) => read<RefreshClaims>(token, refreshKey),
  };
}
