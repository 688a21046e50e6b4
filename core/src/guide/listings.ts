import { groupBy } from '../collections';
import type { Program } from './contract';

type Times = Pick<Program, 'start' | 'end'>;

export const startOf = (program: Pick<Times, 'start'>) => Date.parse(program.start);

export const endOf = (program: Pick<Times, 'end'>) => Date.parse(program.end);

export type Phase = 'coming' | 'airing' | 'ended';

/** A program includes its start but not its end. */
export function phaseOf(program: Times, moment: number): Phase {
  if (moment < startOf(program)) return 'coming';
  return moment < endOf(program) ? 'airing' : 'ended';
}

export const programAt = <P extends Times>(programs: readonly P[], moment: number) =>
  programs.find((program) => phaseOf(program, moment) === 'airing');

/** From 0 at the start to 1 at the end. */
export const progressOf = (program: Times, moment: number) =>
  (moment - startOf(program)) / (endOf(program) - startOf(program));

export const groupByChannel = (programs: Program[]) =>
  groupBy(programs, ({ channelId }) => channelId);
