import { SECOND } from '@afterglow/core/time';
import type { AiredSegment } from '../feed/airtimes';
import { FeedFault, type FeedClient, type Resource } from '../feed/client';
import { extensionOf, readMedia } from '../feed/media';
import { readMediaPlaylist, type MediaResource } from '../feed/playlist';
import { pendingOf, place } from './placement';
import type { Siblings } from './siblings';
import { openTrackWriter, type CopyContext } from './track-writer';

const PARALLEL_DOWNLOADS = 3;

/** A playlist that gains nothing in this many target durations has stalled. */
const STALLED_TARGETS = 5;

/** Where a track is read from just now. */
export interface TrackSource {
  client: FeedClient;
  playlist: Resource;
  /** Changes when the segments come from another feed, or another run of the remuxer. */
  feed: string;
}

export type TrackCopy = Awaited<ReturnType<typeof openTrackCopy>>;

export async function openTrackCopy(context: CopyContext, track: string, siblings: Siblings) {
  const { clock } = context;
  const writer = await openTrackWriter(context, track);
  let heldInit: { name: string; bytes: Buffer } | undefined;
  let isStoring = false;
  let advancedAt = performance.now();

  /** A feed may put a new init segment under the old name, but only at a discontinuity. */
  async function initFor(client: FeedClient, init: MediaResource, discontinuity: number) {
    const name = `${discontinuity} ${init.range?.start} ${init.uri}`;
    if (heldInit?.name !== name) heldInit = { name, bytes: await readMedia(client, init) };
    return heldInit.bytes;
  }

  async function store(
    { client, feed }: TrackSource,
    segment: AiredSegment,
    bytes: Buffer,
    listing: { restarted: boolean; targetSec: number },
  ) {
    const alone = place(siblings.timed(track, segment), listing, writer.tip(), clock.now());
    if (!alone) return false;
    const placement = siblings.agree(track, segment, alone);
    const { sequence, discontinuity, date } = segment;
    const end = placement.start + placement.durationMs;
    await writer.append(placement, {
      bytes,
      init: segment.init && (await initFor(client, segment.init, placement.discontinuity)),
      extension: extensionOf(track, segment),
      targetSec: listing.targetSec,
      cursor: { feed, sequence, discontinuity, date, end, heardAt: clock.now() },
    });
    return true;
  }

  /** Tries twice, since a segment that is passed over becomes a gap for good. */
  async function download(client: FeedClient, { media }: AiredSegment) {
    if (!media) return null;
    return readMedia(client, media)
      .catch(() => readMedia(client, media))
      .catch((fault: FeedFault) => fault);
  }

  return {
    /** Copies what is new in the feed, and says how long to wait before looking again. */
    async catchUp(source: TrackSource) {
      const began = performance.now();
      const playlist = await readMediaPlaylist(source.client, source.playlist);
      const { segments, restarted } = pendingOf(playlist, source.feed, writer.tip(), clock.now());
      const listing = { restarted, targetSec: playlist.targetSec };
      const targetMs = playlist.targetSec * SECOND;
      if (segments.length > 0) advancedAt = began;
      if (began - advancedAt > STALLED_TARGETS * targetMs)
        throw new FeedFault('The feed has stalled');

      const downloads = new Map<AiredSegment, ReturnType<typeof download>>();
      for (const [position, segment] of segments.entries()) {
        for (const coming of segments.slice(position, position + PARALLEL_DOWNLOADS)) {
          if (!downloads.has(coming)) downloads.set(coming, download(source.client, coming));
        }
        const bytes = await downloads.get(segment);
        downloads.delete(segment);
        if (bytes instanceof FeedFault) {
          if (segment === segments.at(-1)) throw bytes;
        } else if (bytes) {
          isStoring = true;
          const stored = await store(source, segment, bytes, listing).finally(
            () => (isStoring = false),
          );
          if (stored) listing.restarted = false;
        }
      }

      // Looking a little early each time keeps us just behind the feed, at about one read a segment.
      const nextDueMs = (segments.at(-1)?.durationMs ?? 0) * 0.9 - (performance.now() - began);
      return Math.max(nextDueMs, targetMs / 4);
    },

    keepAlive() {
      if (!isStoring) writer.keepAlive();
    },
  };
}
