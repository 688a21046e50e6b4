import { MINUTE } from '@afterglow/core/time';
import type { ChannelRow } from '../../channels/tables';
import type { Storage } from '../../platform/storage';
import type { Broadcast, Track } from '../broadcast';
import { hasRestarted } from '../feed/airtimes';
import { createFeedClient, FeedFault } from '../feed/client';
import { LEAD_TRACK, readLayout, type Layout } from '../feed/layout';
import { readMedia } from '../feed/media';
import { readMediaPlaylist } from '../feed/playlist';
import { keptFresh, keptFreshTimeline } from '../kept-fresh';
import { createFaultReport } from './fault-report';
import { adjoins, nameOf, reflect, type Mirror, type MirroredRun, type Shift } from './mirror';
import { shiftOf, shiftPast } from './shifts';

/** A channel whose feed holds the hours itself. Only a viewer's request makes us read it. */
export function relayedBroadcast(
  storage: Storage,
  channel: ChannelRow,
  stopped: AbortSignal,
): Broadcast {
  const { db, clock, log } = storage;
  const client = createFeedClient(channel, stopped);
  const reported = createFaultReport(storage, channel.id, stopped);
  let tracks = new Map<string, Track>();
  let layout: Layout;
  let shift: Shift;

  function readPlaylist(track: string, asDelta: boolean) {
    const source = layout.tracks.get(track);
    if (!source) throw new FeedFault('The feed has dropped the track');
    const query = asDelta ? `${source.uri.includes('?') ? '&' : '?'}_HLS_skip=YES` : '';
    const read = readMediaPlaylist(client, { ...source, uri: source.uri + query });
    // Only the lead track is sure to be read again, and so to have its fault cleared.
    return track === LEAD_TRACK ? reported(track, read) : read;
  }

  /** The signal is judged by when the lead track last grew, whichever tracks are being watched. */
  function followLead() {
    const lead = tracks.get(LEAD_TRACK);
    lead?.timeline().catch(() => {});
  }

  function relayedTrack(name: string): Track<MirroredRun> {
    let deltasUntil = 0;

    async function reload(mirror?: Mirror) {
      if (name !== LEAD_TRACK) followLead();
      const asDelta = performance.now() < deltasUntil;
      let playlist = await readPlaylist(name, asDelta);
      if (mirror?.newest && hasRestarted(mirror.newest, playlist.segments)) {
        shift = await shiftPast(db, channel.id, mirror, playlist);
      }
      const carriesOn =
        mirror?.shift.sequenceShift === shift.sequenceShift && adjoins(mirror, playlist);
      if (asDelta && !carriesOn) playlist = await readPlaylist(name, false);
      deltasUntil = performance.now() + playlist.skipUntilMs / 2;
      return reflect(name, playlist, shift, clock.now(), carriesOn ? mirror : undefined);
    }

    return {
      timeline: keptFreshTimeline(log, reload),
      file(run, sequence) {
        const media =
          sequence === 'init' ? run.initSource : run.sources[sequence - run.firstSequence];
        return {
          id: `${channel.id}-${name}-${sequence}-${media && nameOf(media, shift)}`,
          read: async () => (media ? readMedia(client, media) : null),
        };
      },
    };
  }

  return keptFresh(log, MINUTE, async () => {
    layout = await reported('master', readLayout(client, channel.feedUrl));
    shift = await shiftOf(db, channel.id);
    const names = [...layout.tracks.keys()];
    tracks = new Map(names.map((name) => [name, tracks.get(name) ?? relayedTrack(name)]));
    return { master: layout.master, tracks };
  });
}
