import { readFileSync } from 'node:fs';
import { readTrack, writeIndex, writeInit, writeSegment, type Track } from './mp4';

/** A multiple of 8 s holds whole AAC frames at 48 kHz, so sound and picture loop together. */
export const CLIP_SECONDS = 16;
export const SEGMENT_SECONDS = 2;
export const FRAME_RATE = 25;
export const CODECS = 'avc1.64001f,mp4a.40.2';

/** `bandwidth` is the most that a segment takes with its sound, in bits a second. */
export const RENDITIONS = [
  { name: 'low', width: 480, height: 270, bandwidth: 220_000 },
  { name: 'high', width: 960, height: 540, bandwidth: 900_000 },
] as const;
export type Rendition = (typeof RENDITIONS)[number];

export type Tune = 'calm' | 'bright' | 'urgent' | 'dark';

/** Every clip, and the tune that goes with it. */
export const CLIPS = {
  aurora: 'calm',
  balloons: 'bright',
  city: 'dark',
  concert: 'urgent',
  desert: 'dark',
  football: 'urgent',
  kitchen: 'bright',
  lighthouse: 'calm',
  newsroom: 'urgent',
  quiz: 'bright',
  racing: 'urgent',
  reef: 'calm',
  skiing: 'urgent',
  space: 'dark',
  train: 'bright',
  weather: 'calm',
} as const satisfies Record<string, Tune>;
export type ClipName = keyof typeof CLIPS;
export const CLIP_NAMES = Object.keys(CLIPS) as ClipName[];

const FOLDER = `${import.meta.dirname}/encoded`;
export const pictureFile = (clip: ClipName, { name }: Rendition) => `${FOLDER}/${clip}-${name}.mp4`;
export const tuneFile = (tune: Tune) => `${FOLDER}/${tune}.m4a`;

const tracks = new Map<string, Track>();

export function loadTrack(file: string) {
  const track = tracks.get(file) ?? readTrack(readFileSync(file));
  tracks.set(file, track);
  return track;
}

/**
 * A clip with its sound, looped to a length, in each rendition from low to high. The files are
 * fit for an HLS playlist, and `init` followed by all `segments` is one seekable MP4.
 */
export function loopClip(clip: ClipName, seconds: number) {
  const count = Math.ceil(seconds / SEGMENT_SECONDS);
  const sound = loadTrack(tuneFile(CLIPS[clip]));
  return RENDITIONS.map((rendition) => {
    const picture = loadTrack(pictureFile(clip, rendition));
    const segments = Array.from({ length: count }, (_, sequence) =>
      writeSegment([picture, sound], sequence, CLIP_SECONDS),
    );
    const init = Buffer.concat([
      writeInit([picture, sound], count * SEGMENT_SECONDS),
      writeIndex(picture, segments, SEGMENT_SECONDS),
    ]);
    return { ...rendition, codecs: CODECS, init, segments };
  });
}
