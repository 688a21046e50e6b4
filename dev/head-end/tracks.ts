import { SECOND } from '@afterglow/core/time';
import { lightFormat } from 'date-fns';
import {
  CLIP_SECONDS,
  CLIPS,
  loadTrack,
  pictureFile,
  RENDITIONS,
  SEGMENT_SECONDS,
  tuneFile,
  type ClipName,
} from '../clips/clips';
import { writeInit, writeSegment } from '../clips/mp4';
import { startOfSegment } from './playlists';

export interface LiveTrack {
  extension: 'm4s' | 'vtt';
  init?(): Buffer;
  segment(clip: ClipName, sequence: number): Buffer | string;
}

const looped = (fileOf: (clip: ClipName) => string): LiveTrack => ({
  extension: 'm4s',
  // All clips are encoded alike, so the header of one serves for all.
  init: () => writeInit([loadTrack(fileOf('aurora'))]),
  segment: (clip, sequence) => writeSegment([loadTrack(fileOf(clip))], sequence, CLIP_SECONDS),
});

const broadcastTime: LiveTrack = {
  extension: 'vtt',
  segment(_clip, sequence) {
    const start = startOfSegment(sequence);
    const mpegTicks = (start * 90) % 2 ** 33;
    const cues = Array.from({ length: SEGMENT_SECONDS }, (_, second) => {
      const time = lightFormat(start + second * SECOND, 'HH:mm:ss');
      return `00:00:0${second}.000 --> 00:00:0${second + 1}.000\n${time}\n`;
    });
    return [`WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:${mpegTicks},LOCAL:00:00:00.000\n`, ...cues].join('\n');
  },
};

/** By the folder that the master playlist names. Nobody speaks, so the dub is another tune. */
export const LIVE_TRACKS = new Map<string, LiveTrack>([
  ...RENDITIONS.map(
    (rendition) => [rendition.name, looped((clip) => pictureFile(clip, rendition))] as const,
  ),
  ['en', looped((clip) => tuneFile(CLIPS[clip]))],
  ['nb', looped((clip) => tuneFile(CLIPS[clip] === 'calm' ? 'bright' : 'calm'))],
  ['time', broadcastTime],
]);
