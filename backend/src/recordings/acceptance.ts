import type { Decoder } from '@afterglow/core/decoders/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { hasLost, isActive } from '@afterglow/core/recordings/booking';
import type { AcceptedRecording, Recording } from '@afterglow/core/recordings/contract';
import { lacksRoom } from '@afterglow/core/recordings/storage';
import { onlyRow, type Database } from '../platform/database';
import { recordingsOf } from './listing';

function describeSeries(ruleId: string, recordings: Recording[], now: number) {
  const coming = recordings.filter(
    (episode) => episode.ruleId === ruleId && phaseOf(episode, now) !== 'ended',
  );
  const clashing = coming.filter(hasLost);
  return { ruleId, scheduled: coming.filter(isActive).length, clashing: clashing.length };
}

/** What came of a request that has just been stored. */
export async function acceptance(
  db: Database,
  decoder: Decoder,
  { programId, ruleId }: Pick<Recording, 'programId' | 'ruleId'>,
  now: number,
): Promise<AcceptedRecording> {
  const all = await recordingsOf(db, decoder.householdId, now);
  const recording = onlyRow(
    all.filter((listed) => listed.decoderId === decoder.id && listed.programId === programId),
  );
  return {
    ...recording,
    queued: !decoder.online,
    storageFull: lacksRoom(decoder, all, recording, now),
    startedLate: recording.state === 'scheduled' && phaseOf(recording, now) === 'airing',
    series: ruleId === null ? null : describeSeries(ruleId, all, now),
  };
}
