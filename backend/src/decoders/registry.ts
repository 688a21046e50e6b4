import { typedText } from '@afterglow/core/api/fields';
import { MAX_TUNERS } from '@afterglow/core/decoders/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { announce } from '../platform/announcements';
import { onlyRow } from '../platform/database';
import { orNotFound, parseOrRefuse, Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { hashCredential, newCredential } from './credentials';
import { AT_ONCE, decoders } from './tables';

export const CREDENTIALS_CHANGED = 'decoder-credentials';

const TUNER_RANGE = `Must be a whole number from 1 to ${MAX_TUNERS}`;

const Details = z.object({
  name: typedText(40).trim().min(1, 'Must not be empty'),
  tuners: z.int(TUNER_RANGE).min(1, TUNER_RANGE).max(MAX_TUNERS, TUNER_RANGE),
});
export type DecoderDetails = z.infer<typeof Details>;

const summary = { id: decoders.id, name: decoders.name, tuners: decoders.tuners };

/** The credential is given here once, and only its hash is kept. */
export async function addDecoder({ db }: Storage, householdId: string, details: DecoderDetails) {
  const checked = parseOrRefuse(Details, details);
  const credential = newCredential();
  const added = await db
    .insert(decoders)
    .values({ ...checked, householdId, credentialHash: hashCredential(credential) })
    .returning(summary);
  return { ...onlyRow(added), credential };
}

export async function changeDecoder({ db }: Storage, id: string, change: Partial<DecoderDetails>) {
  const checked = parseOrRefuse(Details.partial(), change);
  const [changed] = await db
    .update(decoders)
    .set({ ...checked, replanAt: AT_ONCE })
    .where(eq(decoders.id, id))
    .returning(summary);
  return orNotFound(changed, 'decoder');
}

async function replaceCredential({ db }: Storage, id: string, credentialHash: string | null) {
  const [changed] = await db
    .update(decoders)
    .set({ credentialHash, connectionId: null, nodeId: null })
    .where(eq(decoders.id, id))
    .returning(summary);
  await announce(db, CREDENTIALS_CHANGED);
  return orNotFound(changed, 'decoder');
}

/** Cuts the decoder off. Its recordings and rules are kept for a new credential. */
export const revokeDecoder = (storage: Storage, id: string) => replaceCredential(storage, id, null);

export async function reissueCredential(storage: Storage, id: string) {
  const credential = newCredential();
  return { ...(await replaceCredential(storage, id, hashCredential(credential))), credential };
}

/** Forgets a decoder, with its recordings, rules and auto-switches. It must be revoked first. */
export async function removeDecoder({ db }: Storage, id: string) {
  const [removed] = await db
    .delete(decoders)
    .where(and(eq(decoders.id, id), isNull(decoders.credentialHash)))
    .returning(summary);
  if (!removed && (await db.$count(decoders, eq(decoders.id, id))) > 0) {
    throw new Refusal('invalid_request', `This decoder is in use. First: decoders revoke ${id}`);
  }
  return orNotFound(removed, 'decoder');
}
