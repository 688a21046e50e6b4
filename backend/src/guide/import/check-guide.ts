import { toIso } from '@afterglow/core/time';
import type { Source } from '../../imports/source';
import { collectWarnings, type Warned } from '../../imports/warnings';
import { withGuideFile, type ReadOptions } from './guide-file';

export interface CheckedProgram {
  channel: string;
  title: string;
  start: string;
  end: string;
  season: number | null;
  episode: number | null;
}

/** Hands over each channel's programs as an import would store them. Needs no database. */
export async function checkGuide(
  source: Source,
  options: ReadOptions,
  onChannel: (programs: CheckedProgram[]) => unknown,
): Promise<Warned> {
  const [warned, warn] = collectWarnings();
  await withGuideFile(source, options, warn, async (guide) => {
    for (const channel of guide.idsWithPrograms) {
      const programs = (await guide.airingsOn(channel)).map(
        ({ title, start, end, season, episode }) => ({
          channel,
          title,
          start: toIso(start),
          end: toIso(end),
          season,
          episode,
        }),
      );
      if (programs.length > 0) await onChannel(programs);
    }
  });
  return warned;
}
