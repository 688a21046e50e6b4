import type { types } from 'hls-parser';
import { FeedFault, type FeedClient, type Resource } from './client';
import { parsePlaylist, readPlaylist } from './playlist';

/** A master playlist must state a bandwidth, though with one rendition it decides nothing. */
const NOMINAL_BANDWIDTH = 2_500_000;

/** The lowest video rendition, which every channel has. */
export const LEAD_TRACK = 'v0';

export const isSubtitleTrack = (track: string) => track.startsWith('s');

/** A feed's tracks under our own names, and the master playlist that offers them to viewers. */
export interface Layout {
  master: string;
  tracks: Map<string, Resource>;
}

type Attributes = Record<string, string | number | false | undefined>;

const tag = (name: string, attributes: Attributes) =>
  `#EXT-X-${name}:${Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${value}`)
    .join(',')}`;

/** Labels are all that a viewer gets of a feed's own text, so they cannot hold an address. */
const label = (text?: string) =>
  text &&
  `"${text
    .replace(/["\p{C}]/gu, '')
    .replace(/\/\/.*/s, '')
    .slice(0, 200)}"`;

const amount = (value = 0) => (value >= 1 && value < 1e9 ? Number(value.toFixed(3)) : 0);

const renditionTag = (rendition: types.Rendition, track?: string) =>
  tag('MEDIA', {
    TYPE: rendition.type,
    'GROUP-ID': label(rendition.groupId),
    NAME: label(rendition.name || track),
    LANGUAGE: label(rendition.language),
    DEFAULT: rendition.isDefault && 'YES',
    AUTOSELECT: rendition.autoselect && 'YES',
    FORCED: rendition.forced && 'YES',
    'INSTREAM-ID': label(rendition.instreamId),
    CHARACTERISTICS: label(rendition.characteristics),
    CHANNELS: label(rendition.channels),
    URI: track && `"${track}/index.m3u8"`,
  });

const variantTag = ({ resolution, ...variant }: Partial<types.Variant>) =>
  tag('STREAM-INF', {
    BANDWIDTH: Math.ceil(amount(variant.bandwidth)) || NOMINAL_BANDWIDTH,
    'AVERAGE-BANDWIDTH': Math.ceil(amount(variant.averageBandwidth)),
    CODECS: label(variant.codecs),
    RESOLUTION: resolution && `${amount(resolution.width)}x${amount(resolution.height)}`,
    'FRAME-RATE': amount(variant.frameRate),
    'VIDEO-RANGE': ['SDR', 'HLG', 'PQ'].find((range) => range === variant.videoRange),
    AUDIO: label(variant.audio?.[0]?.groupId),
    SUBTITLES: label(variant.subtitles?.[0]?.groupId),
    'CLOSED-CAPTIONS': label(variant.closedCaptions?.[0]?.groupId),
  });

const isSoundOnly = ({ codecs }: types.Variant) =>
  codecs?.split(',').every((codec) => /^\s*(mp4a|[ae]c-3|opus)/i.test(codec)) ?? false;

/** Players start on the first variant: the cheapest one that has a picture. */
const inStartingOrder = (variants: types.Variant[]) =>
  variants.toSorted(
    (one, other) =>
      Number(isSoundOnly(one)) - Number(isSoundOnly(other)) || one.bandwidth - other.bandwidth,
  );

/** Audio description, subtitles for the hard of hearing, or those for foreign speech alone. */
const isSpecial = ({ forced, characteristics }: types.Rendition) =>
  !!forced || !!characteristics?.includes('public.accessibility.describes-');

export function parseLayout(text: string, base: string, feedUrl = base): Layout {
  const playlist = parsePlaylist(text);
  const tracks = new Map<string, Resource>();

  function trackFor(uri: string, prefix: string) {
    const known = [...tracks].filter(([name]) => name.replace(/\d+$/, '') === prefix);
    const [name] = known.find(([, resource]) => resource.uri === uri) ?? [prefix + known.length];
    tracks.set(name, { uri, base });
    return name;
  }

  const variants: (Partial<types.Variant> & { uri: string })[] = playlist.isMasterPlaylist
    ? inStartingOrder(playlist.variants).filter(({ uri }) => typeof uri === 'string')
    : [{ uri: feedUrl }];
  if (variants.length === 0) throw new FeedFault('The feed lists no rendition');

  const variantLines = variants.map(
    (variant) => `${variantTag(variant)}\n${trackFor(variant.uri, 'v')}/index.m3u8`,
  );
  const renditionLines = variants
    .flatMap(({ audio = [], subtitles = [], closedCaptions = [] }) =>
      [audio, subtitles, closedCaptions].flat(),
    )
    // A viewer who chooses a language gets the first track in it.
    .sort((one, other) => Number(isSpecial(one)) - Number(isSpecial(other)))
    .map((rendition) => {
      // Named by language, so that a stored track keeps its meaning when the feed reorders them.
      const language = /^[a-z]{2,3}/.exec(rendition.language?.toLowerCase() ?? '')?.[0] ?? 'und';
      const prefix = `${rendition.type === 'AUDIO' ? 'a' : 's'}-${language}`;
      return renditionTag(rendition, rendition.uri && trackFor(rendition.uri, prefix));
    });

  const head = playlist.independentSegments ? '#EXTM3U\n#EXT-X-INDEPENDENT-SEGMENTS' : '#EXTM3U';
  return { master: [head, ...new Set(renditionLines), ...variantLines, ''].join('\n'), tracks };
}

export const readLayout = (client: FeedClient, feedUrl: string) =>
  readPlaylist(client, { uri: feedUrl }, (text, url) => parseLayout(text, url, feedUrl));
