import { MINUTE } from '@afterglow/core/time';
import type { ChannelRow } from '../../channels/tables';
import type { Storage } from '../../platform/storage';
import type { Broadcast, Track } from '../broadcast';
import { hasRestarted } from '../feed/airtimes';
import { createFeedClient, type FeedClient, type Resource } from '../feed/client';
import { readLayout } from '../feed/layout';
import { readMedia } from '../feed/media';
import { readMediaPlaylist, type FeedPlaylist } from '../feed/playlist';
import { keptFresh, keptFreshTimeline } from '../kept-fresh';
import { sequenceAfter } from '../timeline/runs';
import { adjoins, nameOf, reflect, type Mirror, type MirroredRun, type Shift } from './mirror';
import { raiseShift, shiftOf } from './shifts';

/** Leaves room for sibling tracks that had come a little further than the one that noticed. */
const RESTART_MARGIN = 10;

function shiftPast({ runs }: Mirror, { segments: [first] }: FeedPlaylist, shift: Shift): Shift {
  const last = runs.at(-1);
  if (!last || !first) return shift;
  return {
    sequenceShift: sequenceAfter(last) + RESTART_MARGIN - first.sequence,
    discontinuityShift: Math.max(last.discontinuity + 1 - first.discontinuity, 0),
  };
}

function relayedTrack(
  { db, clock, log }: Storage,
  channelId: string,
  name: string,
  client: FeedClient,
  source: Resource,
) {
  let shift: Shift;
  let deltasUntil = 0;

  function readPlaylist(asDelta: boolean) {
    const { uri, base } = track.source;
    const query = asDelta ? `${uri.includes('?') ? '&' : '?'}_HLS_skip=YES` : '';
    return readMediaPlaylist(client, { uri: uri + query, base });
  }

  async function reload(mirror?: Mirror) {
    const asDelta = performance.now() < deltasUntil;
    let playlist = await readPlaylist(asDelta);
    const restarted = mirror?.newest && hasRestarted(mirror.newest, playlist.segments);
    const carriesOn = mirror && !restarted && adjoins(mirror, playlist);
    if (!carriesOn) {
      if (asDelta) playlist = await readPlaylist(false);
      if (restarted) await raiseShift(db, channelId, shift, shiftPast(mirror, playlist, shift));
      shift = await shiftOf(db, channelId);
    }
    deltasUntil = performance.now() + playlist.skipUntilMs / 2;
    return reflect(name, playlist, shift, clock.now(), carriesOn ? mirror : undefined);
  }

  const track: Track<MirroredRun> & { source: Resource } = {
    source,
    timeline: keptFreshTimeline(log, reload),
    file(run, sequence) {
      const media =
        sequence === 'init' ? run.initSource : run.sources[sequence - run.firstSequence];
      return {
        id: `${channelId}-${name}-${sequence}-${media && nameOf(media, shift)}`,
        read: async () => (media ? readMedia(client, media) : null),
      };
    },
  };
  return track;
}

/** A channel whose feed holds the hours itself. Only a viewer's request makes us read it. */
export function relayedBroadcast(
  storage: Storage,
  channel: ChannelRow,
  stopped: AbortSignal,
): Broadcast {
  const client = createFeedClient(channel, stopped);
  let tracks = new Map<string, ReturnType<typeof relayedTrack>>();

  return keptFresh(storage.log, MINUTE, async () => {
    const layout = await readLayout(client, channel.feedUrl);
    tracks = new Map(
      [...layout.tracks].map(([name, source]) => {
        const track = tracks.get(name) ?? relayedTrack(storage, channel.id, name, client, source);
        return [name, Object.assign(track, { source })];
      }),
    );
    return { master: layout.master, tracks };
  });
}
