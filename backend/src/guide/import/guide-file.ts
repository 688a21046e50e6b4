import type { ListedAiring } from '@afterglow/core/guide/airing';
import { layOut, type Flaw, type GuideEntry } from '@afterglow/core/guide/timeline';
import { toIso } from '@afterglow/core/time';
import { MEGABYTE, readText, type Source } from '../../imports/source';
import type { Warn } from '../../imports/warnings';
import { Refusal } from '../../platform/refusal';
import { readXmltv, type XmltvChannel, type XmltvOptions } from '../xmltv/reader';
import { fromLine, toLine } from './entry-lines';
import { createSpool } from './spool';

const MAX_SIZE = 2000 * MEGABYTE;
const MAX_CHANNELS = 20_000;
const MAX_PROGRAMS = 3_000_000;
const MAX_CHANNEL_SIZE = 10 * MEGABYTE;
const PROGRESS_STEP = 10_000;

const FLAWS: Record<Flaw, string> = {
  'zero-length': 'has no length and was skipped',
  'negative-length': 'ends before it starts and was skipped',
  duplicate: 'is listed again and was taken once',
  'same-start': 'overlaps a program with the same start and was skipped',
  overlap: 'overlaps the next program and was cut short',
  'no-end': 'has no stop time and was given a provisional one',
};

export interface ReadOptions extends XmltvOptions {
  onProgress?(step: string): void;
}

/** A guide that has been read to its end and found whole. Channels go by the guide's own ids. */
export interface GuideFile {
  declared: Map<string, XmltvChannel>;
  idsWithPrograms: string[];
  latestMoment: number;
  airingsOn(channelId: string): Promise<ListedAiring[]>;
}

function demandAtMost(limit: number, amount: number, what: string) {
  if (amount > limit) throw new Refusal('too_large', `A guide may have at most ${limit} ${what}`);
}

/** Reads a whole guide before `use` sees any of it, in memory that does not grow with the file. */
export async function withGuideFile<Result>(
  source: Source,
  options: ReadOptions,
  warn: Warn,
  use: (guide: GuideFile) => Promise<Result>,
): Promise<Result> {
  const spool = await createSpool();
  const declared = new Map<string, XmltvChannel>();
  let [count, latestMoment] = [0, -Infinity];

  function onChannel(channel: XmltvChannel) {
    if (declared.has(channel.id))
      warn('duplicate-channel', `Channel ${channel.id} is declared again and was taken once`);
    else declared.set(channel.id, channel);
    demandAtMost(MAX_CHANNELS, declared.size, 'channels');
  }

  function onEntry(channelId: string, entry: GuideEntry) {
    demandAtMost(
      MAX_CHANNEL_SIZE / MEGABYTE,
      spool.add(channelId, toLine(entry)) / MEGABYTE,
      'MB of programs on one channel',
    );
    demandAtMost(MAX_CHANNELS, spool.pileCount(), 'channels');
    demandAtMost(MAX_PROGRAMS, ++count, 'programs');
    latestMoment = Math.max(latestMoment, entry.stop ?? entry.start);
    if (count % PROGRESS_STEP === 0) options.onProgress?.(`Read ${count} programs`);
  }

  const airingsOn = async (channelId: string) =>
    layOut((await spool.read(channelId)).map(fromLine), (flaw, { title, start }) =>
      warn(flaw, `Channel ${channelId}: "${title}" at ${toIso(start)} ${FLAWS[flaw]}`),
    );

  try {
    await readXmltv(
      readText(source, MAX_SIZE),
      options,
      { onChannel, onEntry, drain: spool.drain },
      warn,
    );
    if (count === 0)
      throw new Refusal(
        'invalid_request',
        'The guide has no program with a channel and a readable time',
      );
    return await use({ declared, idsWithPrograms: spool.keys(), latestMoment, airingsOn });
  } finally {
    await spool.close();
  }
}
