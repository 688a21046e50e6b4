import { createHash, randomBytes } from 'node:crypto';

/** A credential is 256 random bits, so a fast hash is enough to keep it out of the database. */
export const hashCredential = (credential: string) =>
  createHash('sha256').update(credential).digest('base64url');

export const newCredential = () => `agd_${randomBytes(32).toString('base64url')}`;

export const credentialIn = (authorization = '') =>
  /^Bearer (agd_[\w-]{43})$/i.exec(authorization)?.[1];
