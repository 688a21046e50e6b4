import type { Decoder } from '../decoders/contract';
import { endOf, startOf } from '../guide/listings';
import { MINUTE } from '../time';
import { isActive } from './booking';
import type { Recording } from './contract';

type Wanted = Pick<Recording, 'programId' | 'start' | 'end'>;

const remainingMs = (program: Wanted, now: number) =>
  Math.max(0, endOf(program) - Math.max(now, startOf(program)));

/** How much broadcast the recordings have yet to write to disk. */
export const bookedMs = (recordings: Recording[], now: number) =>
  recordings.filter(isActive).reduce((sum, recording) => sum + remainingMs(recording, now), 0);

/** Whether the disk runs out before the program ends, counting what the decoder records first. */
export function lacksRoom(decoder: Decoder, recordings: Recording[], wanted: Wanted, now: number) {
  const earlier = recordings.filter(
    (recording) =>
      recording.decoderId === decoder.id &&
      recording.programId !== wanted.programId &&
      startOf(recording) < endOf(wanted),
  );
  const neededMs = bookedMs(earlier, now) + remainingMs(wanted, now);
  return decoder.storageKnown && neededMs > decoder.freeStorageMin * MINUTE;
}
