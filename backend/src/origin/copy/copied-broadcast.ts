import { MAX_TIMESHIFT_HOURS } from '@afterglow/core/channels/contract';
import { SECOND } from '@afterglow/core/time';
import type { Storage } from '../../platform/storage';
import type { Broadcast, Track } from '../broadcast';
import { FeedFault } from '../feed/client';
import { keptFresh, keptFreshTimeline } from '../kept-fresh';
import type { StoredRun } from '../tables';
import { NOTHING_HELD, sequenceAfter, type Timeline } from '../timeline/runs';
import { firstServed } from '../timeline/window';
import { factsOfFeed, keyOf } from './archive';
import type { IndexReader } from './index-reader';

/** What comes before a hole in the numbers is from before the track began afresh. */
function sinceFreshStart(runs: StoredRun[]) {
  const beforeHole = runs.findLastIndex(
    (run, index) => sequenceAfter(run) < (runs[index + 1]?.firstSequence ?? 0),
  );
  return runs.slice(beforeHole + 1);
}

function copiedTrack(
  { clock, log, media }: Storage,
  readRuns: (firstSequence: number) => Promise<StoredRun[]>,
): Track<StoredRun> {
  /** Only the newest run can have grown, so the index is read from there on. */
  async function reload(known: Timeline<StoredRun> = NOTHING_HELD) {
    const newer = await readRuns(known.runs.at(-1)?.firstSequence ?? 0);
    const oldest = firstServed(known, MAX_TIMESHIFT_HOURS, clock.now());
    const older = known.runs.slice(0, -1).filter((run) => sequenceAfter(run) > oldest);
    const runs = sinceFreshStart([...older, ...newer]);
    return { runs, heardAt: runs.at(-1)?.cursor.heardAt ?? 0 };
  }

  return {
    timeline: keptFreshTimeline(log, reload),
    file: (run, sequence) => ({
      id: sequence === 'init' ? `init-${run.init}` : `${run.id}-${sequence}`,
      read: () => media.read(keyOf(run, sequence)),
    }),
  };
}

/** A copied channel as the database and the media store hold it, whichever node copies it. */
export function copiedBroadcast(
  storage: Storage,
  readIndex: IndexReader,
  channelId: string,
): Broadcast {
  const open = (track: string) =>
    copiedTrack(storage, (firstSequence) => readIndex({ channelId, track, firstSequence }));
  let tracks = new Map<string, Track>();

  return keptFresh(storage.log, 5 * SECOND, async () => {
    const layout = await factsOfFeed(storage.db, channelId);
    if (!layout?.master) throw new FeedFault('Nothing has been copied from the feed yet');
    tracks = new Map(layout.tracks.map((name) => [name, tracks.get(name) ?? open(name)]));
    return { master: layout.master, tracks };
  });
}
