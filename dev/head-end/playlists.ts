import { SECOND, toIso } from '@afterglow/core/time';
import { CODECS, FRAME_RATE, RENDITIONS, SEGMENT_SECONDS } from '../clips/clips';
import type { SampleChannel } from '../schedule/channels';

const SHORT_WINDOW = 3;
const LONG_WINDOW = (3 * 3600) / SEGMENT_SECONDS;
/** A delta update keeps this many segments, the fewest that HLS allows. */
const DELTA_WINDOW = 6;

/** Segments are numbered from 1970, so a number alone says when it was broadcast. */
export const startOfSegment = (sequence: number) => sequence * SEGMENT_SECONDS * SECOND;
export const newestSegmentAt = (moment: number) => Math.floor(moment / startOfSegment(1)) - 1;

export function writeMasterPlaylist({ dubbed }: SampleChannel) {
  const audio = (language: string, name: string, isDefault: string) =>
    `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",LANGUAGE="${language}",NAME="${name}",DEFAULT=${isDefault},AUTOSELECT=YES,CHANNELS="1",URI="${language}/index.m3u8"`;
  return [
    '#EXTM3U',
    '#EXT-X-INDEPENDENT-SEGMENTS',
    audio('en', 'English', 'YES'),
    ...(dubbed ? [audio('nb', 'Norsk', 'NO')] : []),
    '#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",LANGUAGE="en",NAME="Broadcast time",DEFAULT=NO,AUTOSELECT=NO,URI="time/index.m3u8"',
    ...RENDITIONS.flatMap(({ name, width, height, bandwidth }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${width}x${height},FRAME-RATE=${FRAME_RATE},CODECS="${CODECS}",AUDIO="audio",SUBTITLES="text"`,
      `${name}/index.m3u8`,
    ]),
    '',
  ].join('\n');
}

export function writeMediaPlaylist(
  { copied }: SampleChannel,
  { newest, extension, delta }: { newest: number; extension: string; delta: boolean },
) {
  const held = copied ? SHORT_WINDOW : LONG_WINDOW;
  const listed = delta ? Math.min(held, DELTA_WINDOW) : held;
  const segments = Array.from({ length: listed }, (_, index) => {
    const sequence = newest - listed + 1 + index;
    return `#EXT-X-PROGRAM-DATE-TIME:${toIso(startOfSegment(sequence))}\n#EXTINF:${SEGMENT_SECONDS}.000,\n${sequence}.${extension}`;
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:9',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-SERVER-CONTROL:CAN-SKIP-UNTIL=${DELTA_WINDOW * SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${newest - held + 1}`,
    ...(listed < held ? [`#EXT-X-SKIP:SKIPPED-SEGMENTS=${held - listed}`] : []),
    ...(extension === 'm4s' ? ['#EXT-X-MAP:URI="init.mp4"'] : []),
    ...segments,
    '',
  ].join('\n');
}
