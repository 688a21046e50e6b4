/**
 * Consecutive segments of one track that differ only in length. Three hours are a few hundred
 * runs, which is what keeps the index small in memory and in the database.
 */
export interface Run {
  firstSequence: number;
  discontinuity: number;
  start: number;
  end: number;
  durationsMs: number[];
  targetSec: number;
  /** Names the init segment, if the format has one. */
  init: string | null;
  extension: string;
  /** The feed delivered nothing here. A gap keeps its length, so that dates never jump. */
  gap: boolean;
}

/** What a node knows of one track. */
export interface Timeline<R extends Run = Run> {
  /** Oldest first, and numbered without a hole. */
  runs: R[];
  /** When the newest media arrived. */
  heardAt: number;
  /** A relayed feed no longer lists what comes before this number. */
  listedFrom?: number;
}

export const NOTHING_HELD: Timeline<never> = { runs: [], heardAt: 0 };

export const sequenceAfter = (run: Run) => run.firstSequence + run.durationsMs.length;

export const runHolding = <R extends Run>(runs: R[], sequence: number) =>
  runs.findLast((run) => run.firstSequence <= sequence && sequence < sequenceAfter(run));

const startOf = (run: Run, sequence: number) =>
  run.durationsMs.slice(0, sequence - run.firstSequence).reduce((sum, ms) => sum + ms, run.start);

/** The number of the first segment that starts at or after `time`, or of the next one to come. */
export function sequenceAt(runs: Run[], time: number) {
  const run = runs.find(({ end }) => end > time) ?? runs.at(-1);
  if (!run) return 0;
  let { firstSequence: sequence, start } = run;
  for (const durationMs of run.durationsMs) {
    if (start >= time) break;
    start += durationMs;
    sequence++;
  }
  return sequence;
}

export const sequenceDuring = (runs: Run[], time: number) => sequenceAt(runs, time + 1) - 1;

/** The runs from segment `sequence` on, with the first one cut to begin there. */
export function runsFrom<R extends Run>(runs: R[], sequence: number): R[] {
  const [first, ...rest] = runs.filter((run) => sequenceAfter(run) > sequence);
  if (!first) return [];
  const firstSequence = Math.max(sequence, first.firstSequence);
  const durationsMs = first.durationsMs.slice(firstSequence - first.firstSequence);
  return [{ ...first, firstSequence, durationsMs, start: startOf(first, firstSequence) }, ...rest];
}

/** Whether `next` could be the end of `run`. */
export const continues = (run: Run, next: Run) =>
  sequenceAfter(run) === next.firstSequence &&
  run.end === next.start &&
  run.discontinuity === next.discontinuity &&
  run.targetSec === next.targetSec &&
  run.init === next.init &&
  run.extension === next.extension &&
  run.gap === next.gap;

export function extend(run: Run, next: Run) {
  run.durationsMs.push(...next.durationsMs);
  run.end = next.end;
}
