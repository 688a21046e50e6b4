import { createHash } from 'node:crypto';

/** A short name for some content that tells nothing about it. */
export const digestOf = (content: Buffer | string) =>
  createHash('sha256').update(content).digest('hex').slice(0, 16);
