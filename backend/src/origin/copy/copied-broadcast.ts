import { MINUTE, SECOND } from '@afterglow/core/time';
import type { Storage } from '../../platform/storage';
import type { Broadcast, Track } from '../broadcast';
import { FeedFault } from '../feed/client';
import { keptFresh, keptFreshTimeline } from '../kept-fresh';
import type { StoredRun } from '../tables';
import { sequenceAfter, type Timeline } from '../timeline/runs';
import { keyOf, factsOfFeed, storedRuns } from './archive';

/** What comes before a hole in the numbers is from before the track began afresh. */
function sinceFreshStart(runs: StoredRun[]) {
  const beforeHole = runs.findLastIndex(
    (run, index) => sequenceAfter(run) < (runs[index + 1]?.firstSequence ?? 0),
  );
  return runs.slice(beforeHole + 1);
}

function copiedTrack(
  { db, log, media }: Storage,
  channelId: string,
  name: string,
): Track<StoredRun> {
  let readWholeAt = 0;

  /** Reads only the end of the index, except now and then, to forget what has been pruned. */
  async function reload(known?: Timeline<StoredRun>) {
    const kept = performance.now() - readWholeAt < MINUTE ? (known?.runs ?? []) : [];
    const newer = await storedRuns(db, channelId, name, kept.at(-1)?.firstSequence);
    if (kept.length === 0) readWholeAt = performance.now();
    const runs = sinceFreshStart([...kept.slice(0, -1), ...newer]);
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
export function copiedBroadcast(storage: Storage, channelId: string): Broadcast {
  let tracks = new Map<string, Track>();

  return keptFresh(storage.log, 5 * SECOND, async () => {
    const layout = await factsOfFeed(storage.db, channelId);
    if (!layout?.master) throw new FeedFault('Nothing has been copied from the feed yet');
    tracks = new Map(
      layout.tracks.map((name) => [
        name,
        tracks.get(name) ?? copiedTrack(storage, channelId, name),
      ]),
    );
    return { master: layout.master, tracks };
  });
}
