import { expect, test } from 'vitest';
import {
  CLIP_NAMES,
  CLIP_SECONDS,
  CLIPS,
  loadTrack,
  loopClip,
  pictureFile,
  RENDITIONS,
  SEGMENT_SECONDS,
  tuneFile,
} from '../clips/clips';
import { readTrack, writeInit } from '../clips/mp4';
import { CHANNELS } from '../schedule/channels';

const sizeOf = (clips) =>
  Buffer.concat(
    clips.flatMap((clip) => loopClip(clip, CLIP_SECONDS)).flatMap(({ segments }) => segments),
  ).length;

test('all clips share their headers, so that a channel can cut between them', () => {
  const pictures = RENDITIONS.map((rendition) =>
    CLIP_NAMES.map((clip) => pictureFile(clip, rendition)),
  );
  for (const files of [...pictures, Object.values(CLIPS).map(tuneFile)]) {
    expect(new Set(files.map((file) => writeInit([loadTrack(file)]).toString('hex'))).size).toBe(1);
  }
});

test('timestamps run on where a clip starts over', () => {
  const [{ init, segments }] = loopClip('aurora', 40);
  const { fragments, ticksPerSecond } = readTrack(Buffer.concat([init, ...segments]));
  expect(fragments.map(({ start }) => start / ticksPerSecond)).toEqual(
    Array.from({ length: 20 }, (_, index) => index * 2),
  );
});

test('no segment takes more than its rendition declares', () => {
  for (const { bandwidth, segments } of CLIP_NAMES.flatMap((clip) =>
    loopClip(clip, CLIP_SECONDS),
  )) {
    const largest = Math.max(...segments.map(({ length }) => length));
    expect((largest * 8) / SEGMENT_SECONDS).toBeLessThanOrEqual(bandwidth);
  }
});

test('the clips stay under 25 MB, and three hours of the copied channels under 1.5 GB', () => {
  expect(sizeOf(CLIP_NAMES)).toBeLessThan(25e6);
  const copied = CHANNELS.filter(({ copied }) => copied).flatMap(({ genres }) =>
    genres.map(({ clip }) => clip),
  );
  expect((sizeOf(copied) * 3 * 3600) / CLIP_SECONDS).toBeLessThan(1.5e9);
});
