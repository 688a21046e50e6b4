import type { Decoder } from '@afterglow/core/decoders/contract';
import { startOf } from '@afterglow/core/guide/listings';
import type { Recording, RecordingReason } from '@afterglow/core/recordings/contract';
import { DAY } from '@afterglow/core/time';
import { surveyDecoders } from '../decoders/queries';
import type { Database } from '../platform/database';
import { recordingsOf, seriesRulesOf } from './listing';

const REASONS: Record<RecordingReason, string> = {
  conflict: 'Other recordings held every tuner',
  left_guide: 'The program left the guide',
  moved_earlier: 'A guide moved it to a time that had passed',
  other_showing: 'Another showing of the episode was chosen',
  episode_cancelled: 'The viewer cancelled another showing of the episode',
  disk_full: "The decoder's disk was full",
  no_signal: 'The decoder had no signal',
  decoder_off: 'The decoder had no power',
  decoder_fault: 'The decoder reported a fault',
  decoder_unreachable: 'The decoder was out of reach and has not reported on it',
  replaced: 'The viewer gave it up for another recording',
  series_cancelled: 'The viewer cancelled the series',
  partial: 'The decoder missed part of it',
};

function explain({ state, reason, confirmed }: Recording, { online }: Decoder): string {
  if (reason) return REASONS[reason];
  if (state === 'cancelled') return 'The viewer cancelled it';
  if (confirmed) return 'The decoder has it';
  return online ? 'The decoder has yet to confirm it' : 'It waits for the decoder to connect';
}

/** Answers "it didn't record": the last 30 days of each decoder's recordings, and the next one. */
export async function explainRecordings(db: Database, householdId: string, now: number) {
  const [decoders, rules, recordings] = await Promise.all([
    surveyDecoders(db, householdId),
    seriesRulesOf(db, householdId),
    recordingsOf(db, householdId, now),
  ]);
  return decoders.map((decoder) => ({
    ...decoder,
    seriesRules: rules.filter(({ decoderId }) => decoderId === decoder.id),
    recordings: recordings
      .filter((recording) => recording.decoderId === decoder.id && startOf(recording) < now + DAY)
      .map((recording) => ({ ...recording, explanation: explain(recording, decoder) })),
  }));
}

export type ExplainedDecoder = Awaited<ReturnType<typeof explainRecordings>>[number];
