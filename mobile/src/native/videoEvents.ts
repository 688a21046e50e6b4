import { SECOND } from '@afterglow/core/time';
import type { OnLoadData, OnProgressData, OnVideoErrorData } from 'react-native-video';
import { tellApart } from '../platform/tracks';
import type { VideoFailure, VideoProgress, VideoTracks } from '../platform/video';

/** No date since 1973 is a smaller number of milliseconds. */
const SMALLEST_EPOCH_MS = 1e11;

/** Android reports milliseconds and iOS whole seconds. Without dates, neither is above zero. */
function broadcastTimeOf(reported: number): number | null {
  if (reported <= 0) return null;
  return reported < SMALLEST_EPOCH_MS ? (reported + 0.5) * SECOND : reported;
}

/** The library sends `currentPlaybackTime` but leaves it out of its types. */
export const readProgress = (
  event: OnProgressData & { currentPlaybackTime?: number },
): VideoProgress => ({
  positionSec: event.currentTime,
  seekableSec: event.seekableDuration,
  broadcastAt: broadcastTimeOf(event.currentPlaybackTime ?? 0),
});

const tracksOf = (listed: { language?: string; title?: string }[]) =>
  tellApart(
    listed.flatMap(({ language, title }) =>
      language ? { language, name: title || language } : [],
    ),
  );

export const readTracks = (event: Pick<OnLoadData, 'audioTracks' | 'textTracks'>): VideoTracks => ({
  audio: tracksOf(event.audioTracks),
  subtitles: tracksOf(event.textTracks),
});

const FAILURES: [code: RegExp, failure: VideoFailure][] = [
  // Android: "2", then Media3's PlaybackException code.
  [/^21002$/, 'behind-window'],
  [/^22004$/, 'refused'],
  [/^24\d{3}$/, 'decoder'],
  // iOS: NSURLError for 401 and 403, CoreMedia's 403, then AVError's decoder failures.
  [/^-(1013|1102|12660)$/, 'refused'],
  [/^-118(21|33|39)$/, 'decoder'],
];

export function readFailure({ error }: OnVideoErrorData): VideoFailure {
  const reported = String(error.errorCode ?? error.code);
  return FAILURES.find(([code]) => code.test(reported))?.[1] ?? 'network';
}
