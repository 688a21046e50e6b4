import type { Decoder } from '@afterglow/core/decoders/contract';
import { eq, sql } from 'drizzle-orm';
import { households } from '../context/tables';
import type { Database } from '../platform/database';
import { orNotFound, Refusal } from '../platform/refusal';
import { isOnline } from './presence';
import { decoders } from './tables';

/** Selects a decoder as the API shows it. */
const decoderFields = {
  id: decoders.id,
  name: decoders.name,
  householdId: decoders.householdId,
  online: isOnline,
  freeStorageMin: sql<number>`coalesce(${decoders.freeStorageMin}, 0)`,
  storageKnown: sql<boolean>`${decoders.freeStorageMin} is not null`,
  tuners: decoders.tuners,
  revoked: sql<boolean>`${decoders.credentialHash} is null`,
};

export const decodersOf = (db: Database, householdId: string): Promise<Decoder[]> =>
  db
    .select(decoderFields)
    .from(decoders)
    .where(eq(decoders.householdId, householdId))
    .orderBy(decoders.position);

/** The decoder that a viewer gives a command to. Refuses another household's, and a revoked one. */
export async function commandableDecoder(db: Database, householdId: string, id: string) {
  const owned = await decodersOf(db, householdId);
  const decoder = orNotFound(
    owned.find((candidate) => candidate.id === id),
    'decoder',
  );
  if (decoder.revoked) throw new Refusal('decoder_revoked', 'This decoder has been disconnected');
  return decoder;
}

/** Decoders as the operator sees them: one household's, or everyone's. */
export const surveyDecoders = (db: Database, householdId?: string) =>
  db
    .select({ ...decoderFields, household: households.reference, lastSeenAt: decoders.lastSeenAt })
    .from(decoders)
    .innerJoin(households, eq(households.id, decoders.householdId))
    .where(householdId === undefined ? undefined : eq(decoders.householdId, householdId))
    .orderBy(decoders.position);

export type SurveyedDecoder = Awaited<ReturnType<typeof surveyDecoders>>[number];
