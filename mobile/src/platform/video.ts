import type { Ref } from 'react';

export interface VideoSource {
  uri: string;
  format: 'hls' | 'mp4';
  /** Where a title starts. A live stream always starts at live. */
  startSec?: number;
}

export interface VideoProgress {
  /** On the scale that `seek` takes. In a live stream its zero differs by platform, and may move. */
  positionSec: number;
  /** A title's length, or how much of a live stream is listed. */
  seekableSec: number;
  /** When this picture was broadcast, in epoch milliseconds. Null for a title. */
  broadcastAt: number | null;
}

export interface VideoTrack {
  language: string;
  name: string;
}

export interface VideoTracks {
  audio: VideoTrack[];
  subtitles: VideoTrack[];
}

export type VideoFailure = 'refused' | 'network' | 'decoder' | 'behind-window';

export interface VideoHandle {
  seek(positionSec: number): void;
}

interface VideoEvents {
  /** The first media has been read. */
  onLoad(tracks: VideoTracks): void;
  /** About four times a second while there is a picture, and after each seek. */
  onProgress(progress: VideoProgress): void;
  onEnd(): void;
  onFailure(failure: VideoFailure): void;
  /** The system paused or resumed: a call, unplugged headphones, or its own buttons. */
  onSystemPause(paused: boolean): void;
  /** The picture left the app, or came back: picture in picture, or AirPlay. */
  onElsewhere(elsewhere: boolean): void;
}

/** A player that fills its parent. It plays one source: mount another to change it. */
export interface VideoProps extends VideoEvents {
  ref: Ref<VideoHandle>;
  source: VideoSource;
  paused: boolean;
  muted: boolean;
  /** A second player that is being readied. It leaves audio focus and the system to the first. */
  standby: boolean;
  /** In bits a second, or 0 for no limit. Below every rendition, the lowest plays. */
  maxBitRate: number;
  /** Null leaves the choice to the stream. */
  audioLanguage: string | null;
  /** Null turns subtitles off. */
  subtitleLanguage: string | null;
  allowsAirPlay: boolean;
}
