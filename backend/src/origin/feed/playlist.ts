import { MINUTE, SECOND } from '@afterglow/core/time';
import { parse, setOptions, type types } from 'hls-parser';
import { FeedFault, type FeedClient, type Resource } from './client';

// Real feeds bend the standard, and the parser would print each breach.
setOptions({ strictMode: false, silent: true });

const MAX_PLAYLIST_BYTES = 8_000_000;
const MAX_RENDITIONS = 32;
const MAX_SEGMENTS = 100_000;
const MAX_SEGMENT_MS = MINUTE;

const RENDITION_TAG = /^#EXT-X-(MEDIA|STREAM-INF)(:|$)/;
const TAG_IN_USE =
  /^#EXT(M3U|INF|-X-(BYTERANGE|DISCONTINUITY|DISCONTINUITY-SEQUENCE|GAP|INDEPENDENT-SEGMENTS|KEY|MAP|MEDIA|MEDIA-SEQUENCE|PROGRAM-DATE-TIME|SERVER-CONTROL|SKIP|STREAM-INF|TARGETDURATION))(:|$)/;

export interface MediaResource extends Resource {
  encryption?: { key: Resource; iv: Buffer };
}

export interface FeedSegment {
  sequence: number;
  discontinuity: number;
  /** Follows a discontinuity tag. */
  afterBreak: boolean;
  durationMs: number;
  /** When it starts by the feed's own clock, if the playlist carries a date at all. */
  date: number | null;
  /** Null where the feed itself marks a gap. */
  media: MediaResource | null;
  init: MediaResource | null;
}

export interface FeedPlaylist {
  targetSec: number;
  /** How much a delta update still lists; 0 when the feed offers none. */
  skipUntilMs: number;
  /** In a delta update, these belong to the first segment that was skipped. */
  firstSequence: number;
  firstDiscontinuity: number;
  segments: FeedSegment[];
}

/** The parser fails on accents in a segment's title, and takes an apostrophe for a quote. */
const disarmed = (line: string) =>
  line.startsWith('#EXTINF')
    ? line.replace(/,.*/s, ',')
    : line.replace(/NAME="[^"]*"/, (name) => name.replaceAll("'", '’'));

export function parsePlaylist(text: string) {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => (line.startsWith('#') ? TAG_IN_USE.test(line) : line !== ''));
  if (lines[0] !== '#EXTM3U') throw new FeedFault('The feed sent something other than a playlist');
  if (lines.filter((line) => RENDITION_TAG.test(line)).length > MAX_RENDITIONS) {
    throw new FeedFault(`The feed has more than ${MAX_RENDITIONS} renditions`);
  }
  if (lines.filter((line) => !line.startsWith('#')).length > MAX_SEGMENTS) {
    throw new FeedFault(`The feed lists more than ${MAX_SEGMENTS} segments`);
  }
  try {
    return parse(lines.map(disarmed).join('\n'));
  } catch {
    throw new FeedFault("The feed's playlist is malformed");
  }
}

const isCount = (value: number) => Number.isInteger(value) && value >= 0 && value < 2 ** 52;

function resourceOf(
  { uri, byterange }: { uri: string; byterange?: types.Byterange },
  base: string,
  encryption: MediaResource['encryption'],
): MediaResource {
  const start = Math.max(byterange?.offset ?? 0, 0);
  return {
    uri,
    base,
    encryption,
    range: byterange && { start, end: start + byterange.length - 1 },
  };
}

function encryptionOf({ key, mediaSequenceNumber }: types.Segment, base: string) {
  if (!key || key.method === 'NONE') return undefined;
  if (key.method !== 'AES-128' || (key.format ?? 'identity') !== 'identity' || !key.uri) {
    throw new FeedFault('The feed is protected by DRM or sample encryption');
  }
  const iv = key.iv
    ? Buffer.from(key.iv)
    : Buffer.from(mediaSequenceNumber.toString(16).padStart(32, '0'), 'hex');
  return { key: { uri: key.uri, base }, iv };
}

function toFeedSegment(segment: types.Segment, base: string): FeedSegment {
  const durationMs = Math.max(Math.round(segment.duration * SECOND), 1);
  const { mediaSequenceNumber: sequence, discontinuitySequence: discontinuity } = segment;
  if (!(durationMs <= MAX_SEGMENT_MS && isCount(sequence) && isCount(discontinuity))) {
    throw new FeedFault('The feed lists a segment with an impossible length or number');
  }
  const encryption = encryptionOf(segment, base);
  return {
    sequence,
    discontinuity,
    afterBreak: segment.discontinuity ?? false,
    durationMs,
    date: segment.programDateTime?.getTime() || null,
    media: segment.gap ? null : resourceOf(segment, base, encryption),
    init: segment.map?.uri ? resourceOf(segment.map, base, encryption) : null,
  };
}

/** A playlist need only date one segment; the others follow from their lengths. */
function dateAll(segments: FeedSegment[]) {
  const firstDated = segments.findIndex(({ date }) => date !== null);
  const firstDate = segments[firstDated]?.date;
  if (!firstDate) return;
  let next = segments
    .slice(0, firstDated)
    .reduce((at, { durationMs }) => at - durationMs, firstDate);
  for (const segment of segments) {
    segment.date ??= next;
    next = segment.date + segment.durationMs;
  }
}

export function parseMediaPlaylist(text: string, url: string): FeedPlaylist {
  const playlist = parsePlaylist(text);
  if (playlist.isMasterPlaylist) throw new FeedFault('The feed sent a master playlist for a track');
  const segments = playlist.segments
    .filter(({ uri }) => uri)
    .map((segment) => toFeedSegment(segment, url));
  dateAll(segments);
  const declaredMs = Math.min(playlist.targetDuration * SECOND || 0, MAX_SEGMENT_MS);
  const longestMs = segments.reduce((most, { durationMs }) => Math.max(most, durationMs), SECOND);
  return {
    targetSec: Math.round(Math.max(declaredMs, longestMs) / SECOND),
    skipUntilMs: (playlist.lowLatencyCompatibility?.canSkipUntil ?? 0) * SECOND,
    firstSequence: playlist.mediaSequenceBase ?? 0,
    firstDiscontinuity: playlist.discontinuitySequenceBase ?? 0,
    segments,
  };
}

export async function readPlaylist<Parsed>(
  client: FeedClient,
  resource: Resource,
  parseText: (text: string, url: string) => Parsed,
) {
  const { bytes, url } = await client.read(resource, MAX_PLAYLIST_BYTES);
  return client.paced(() => parseText(bytes.toString(), url));
}

export const readMediaPlaylist = (client: FeedClient, resource: Resource) =>
  readPlaylist(client, resource, parseMediaPlaylist);
