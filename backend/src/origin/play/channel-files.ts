import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { MINUTE, type Clock } from '@afterglow/core/time';
import { LRUCache } from 'lru-cache';
import type { ChannelRow } from '../../channels/tables';
import { orNotFound, Refusal } from '../../platform/refusal';
import type { MediaFile, Track } from '../broadcast';
import { MASTER_PLAYLIST } from '../grants';
import { writePlaylist } from '../timeline/playlist';
import { runHolding } from '../timeline/runs';
import { firstServed, listedRange } from '../timeline/window';
import type { Broadcasts } from './broadcasts';
import { createRecentAnswers } from './recent-answers';
import { fileHeaders, pack, sendPlaylist, writeFileHead, type PackedPlaylist } from './send';

const MEDIA_CACHE_BYTES = 128 * 2 ** 20;

export const noSignal = () => new Refusal('no_signal', 'The channel has no signal');

const playlistAnswer =
  (playlist: PackedPlaylist): RequestListener =>
  (request, response) =>
    sendPlaylist(request, response, playlist);

/** Serves a channel's playlists and segments, each from one buffer that its viewers share. */
export function createChannelFiles(clock: Clock, broadcasts: Broadcasts) {
  const [recentHeads, recentBodies] = [createRecentAnswers(clock), createRecentAnswers(clock)];
  const masters = new LRUCache<string, PackedPlaylist>({ max: 1000, memoMethod: pack });
  const playlists = new WeakMap<
    Track,
    { first: number; next: number; whole?: PackedPlaylist; delta?: PackedPlaylist }
  >();
  const media = new LRUCache<string, Buffer, MediaFile>({
    maxSize: MEDIA_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + 1000,
    ttl: 10 * MINUTE,
    ignoreFetchAbort: true,
    fetchMethod: async (_id, _stale, { context }) => orNotFound(await context.read(), 'segment'),
  });

  /** Written when first asked for, and again only once the window has moved. */
  async function playlistOf(channel: ChannelRow, track: Track, kind: 'whole' | 'delta') {
    const timeline = await track.timeline();
    const range = listedRange(timeline, channel.timeshiftHours, clock.now());
    if (!range) throw noSignal();
    let packed = playlists.get(track);
    if (packed?.first !== range.first || packed.next !== range.next) {
      playlists.set(track, (packed = range));
    }
    return (packed[kind] ??= pack(writePlaylist(timeline.runs, range.first, kind === 'delta')));
  }

  async function segmentOf(channel: ChannelRow, track: Track, name: string, extension: string) {
    const sequence = Number(orNotFound(/^\d{1,16}$/.exec(name), 'file')[0]);
    const timeline = await track.timeline(sequence);
    const oldestHeld = timeline.runs[0]?.firstSequence ?? 0;
    if (
      sequence < Math.max(oldestHeld, firstServed(timeline, channel.timeshiftHours, clock.now()))
    ) {
      throw new Refusal('outside_window', 'This part of the broadcast is no longer available');
    }
    const run = runHolding(timeline.runs, sequence);
    const exists = run?.extension === extension && !run.gap;
    return track.file(orNotFound(exists ? run : null, 'segment'), sequence);
  }

  async function initOf(track: Track, name: string) {
    const { runs } = await track.timeline();
    const run = runs.findLast(({ init, gap }) => init && !gap && `init-${init}` === name);
    return track.file(orNotFound(run, 'file'), 'init');
  }

  async function answerFor(
    channel: ChannelRow,
    method: string | undefined,
    address: string,
  ): Promise<RequestListener> {
    const { master, tracks } = await broadcasts.of(channel);
    const [path = ''] = address.slice(channel.id.length + 1).split('?', 1);
    if (path === MASTER_PLAYLIST) return playlistAnswer(masters.memo(master));

    const [, trackName = '', name = '', extension = ''] =
      /^([^/]+)\/([\w-]+)\.(\w+)$/.exec(path) ?? [];
    const track = orNotFound(tracks.get(trackName), 'track');
    if (name === 'index' && extension === 'm3u8') {
      const kind = /[?&]_HLS_skip=(YES|v2)/.test(address) ? 'delta' : 'whole';
      return playlistAnswer(await playlistOf(channel, track, kind));
    }

    const file = await (extension === 'mp4'
      ? initOf(track, name)
      : segmentOf(channel, track, name, extension));
    const facts = { extension, id: file.id };
    // A caching proxy asks this way whether it may serve its copy, so nothing is read for it.
    if (method === 'HEAD')
      return (_, response) => response.writeHead(200, fileHeaders(facts)).end();
    const bytes = await media.forceFetch(file.id, { context: file });
    return (request, response) => {
      const range = writeFileHead(request, response, facts, bytes.length);
      response.end(range ? bytes.subarray(range.start, range.end + 1) : undefined);
    };
  }

  /** `address` starts with the channel's id, and may have a query. */
  return function serveChannelFile(
    channel: ChannelRow,
    address: string,
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const recent = request.method === 'HEAD' ? recentHeads : recentBodies;
    const known = recent.get(address);
    if (known) return void known(request, response);
    return answerFor(channel, request.method, address).then((answer) =>
      recent.keep(address, answer)(request, response),
    );
  };
}
