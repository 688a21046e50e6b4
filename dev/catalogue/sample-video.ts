import {
  downloadFile,
  downloadFolder,
  registerVideo,
  streamFolder,
} from '@afterglow/backend/catalogue/videos';
import { MASTER_PLAYLIST } from '@afterglow/backend/origin/grants';
import type { Storage } from '@afterglow/backend/platform/storage';
import { loopClip, SEGMENT_SECONDS, type ClipName } from '../clips/clips';

const VIDEO_SECONDS = 96;

type Rendition = ReturnType<typeof loopClip>[number];

const playlist = (lines: string[]) => Buffer.from(['#EXTM3U', ...lines, ''].join('\n'));

const masterPlaylist = (renditions: Rendition[]) =>
  playlist(
    renditions.flatMap(({ name, bandwidth, width, height, codecs }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${width}x${height},CODECS="${codecs}"`,
      `${name}.m3u8`,
    ]),
  );

/** The segments are ranges of one file, which is far quicker to store than a file for each. */
function mediaPlaylist({ name, init, segments }: Rendition) {
  let end = init.length;
  return playlist([
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-MAP:URI="${name}.m4s",BYTERANGE="${init.length}@0"`,
    ...segments.flatMap(({ length }) => {
      end += length;
      return [
        `#EXTINF:${SEGMENT_SECONDS},`,
        `#EXT-X-BYTERANGE:${length}@${end - length}`,
        `${name}.m4s`,
      ];
    }),
    '#EXT-X-ENDLIST',
  ]);
}

export const sampleVideoId = (clip: ClipName) => `sample-${clip}`;

/** Stores a looped clip as the title import stores a film, but without ffmpeg. */
export async function storeSampleVideo(storage: Storage, clip: ClipName) {
  const id = sampleVideoId(clip);
  const renditions = loopClip(clip, VIDEO_SECONDS);
  const files = { [`${streamFolder(id)}/${MASTER_PLAYLIST}`]: masterPlaylist(renditions) };
  for (const rendition of renditions) {
    const { name, init, segments } = rendition;
    const whole = Buffer.concat([init, ...segments]);
    files[`${streamFolder(id)}/${name}.m3u8`] = mediaPlaylist(rendition);
    files[`${streamFolder(id)}/${name}.m4s`] = whole;
    files[`${downloadFolder(id)}/${downloadFile(name === 'high' ? 'high' : 'standard')}`] = whole;
  }
  await Promise.all(Object.entries(files).map(([key, content]) => storage.media.put(key, content)));
  await registerVideo(storage, id, VIDEO_SECONDS);
}
