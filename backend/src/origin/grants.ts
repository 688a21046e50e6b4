import { timingSafeEqual } from 'node:crypto';
import { HOUR } from '@afterglow/core/time';
import type { Request } from 'express';
import { LRUCache } from 'lru-cache';
import type { GrantHolder } from '../context/admission';
import { secretDigest } from '../platform/secret';

export const GRANT_LIFETIME_MS = 12 * HOUR;

/** What a player opens first, for a channel or a film. Stored films have a file of this name. */
export const MASTER_PLAYLIST = 'master.m3u8';

/** Permission to fetch one channel's or one title's media until `expiresAt`. */
export interface Grant extends GrantHolder {
  kind: 'channel' | 'stored';
  /** A channel's id, or the media store folder whose files may be read. */
  subject: string;
  expiresAt: number;
}

export interface Grants {
  /** An absolute address for `file` under the grant, on the host that the viewer called. */
  urlFor(request: Request, grant: Grant, file: string): string;
  /** Null unless we signed it. Expiry is the caller's to check. */
  open(token: string): Grant | null;
}

type Packed = [Grant['kind'], string, string | null, string | null, number];

export function createGrants(secret: string): Grants {
  const signatureOf = (payload: string) =>
    secretDigest(secret, `grant ${payload}`).toString('base64url').slice(0, 24);
  // A viewer shows the same grant every second, so its signature is checked only once.
  const verified = new LRUCache<string, Grant>({ max: 20_000 });

  return {
    urlFor(request, { kind, subject, householdId, signInId, expiresAt }, file) {
      const packed: Packed = [kind, subject, householdId, signInId, expiresAt];
      const payload = Buffer.from(JSON.stringify(packed)).toString('base64url');
      return `${request.protocol}://${request.host}/play/${payload}.${signatureOf(payload)}/${file}`;
    },
    open(token) {
      const known = verified.get(token);
      if (known) return known;
      const [payload = ''] = token.split('.', 1);
      const given = Buffer.from(token);
      const expected = Buffer.from(`${payload}.${signatureOf(payload)}`);
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      const [kind, subject, householdId, signInId, expiresAt] = JSON.parse(
        Buffer.from(payload, 'base64url').toString(),
      ) as Packed;
      const grant = { kind, subject, householdId, signInId, expiresAt };
      verified.set(token, grant);
      return grant;
    },
  };
}
