import { SECOND } from '@afterglow/core/time';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, {
  SelectedTrackType,
  type OnPlaybackStateChangedData,
  type VideoRef,
} from 'react-native-video';
import type { VideoProps } from '../platform/video';
import { readFailure, readProgress, readTracks } from './videoEvents';

const trackIn = (language: string | null, otherwise: SelectedTrackType) =>
  language ? { type: SelectedTrackType.LANGUAGE, value: language } : { type: otherwise };

export function NativeVideo({ ref, source, paused, standby, ...props }: VideoProps) {
  const player = useRef<VideoRef>(null);
  const seeking = useRef(false);

  useImperativeHandle(ref, () => ({
    seek(positionSec) {
      seeking.current = true;
      player.current?.seek(positionSec);
    },
  }));

  const nativeSource = useMemo(
    () => ({
      uri: source.uri,
      type: source.format === 'hls' ? 'm3u8' : 'mp4',
      // iOS seeks even to zero, which in a live stream is hours ago.
      startPosition: source.startSec ? Math.round(source.startSec * SECOND) : undefined,
    }),
    [source],
  );

  // iOS tells of a call only by pausing, and pauses for a seek too. Android sends this for every
  // stall, and tells of a call through audio focus.
  function followSystem({ isPlaying }: OnPlaybackStateChangedData) {
    if (Platform.OS === 'ios' && !seeking.current && isPlaying === paused) {
      props.onSystemPause(!isPlaying);
    }
  }

  return (
    <Video
      ref={player}
      source={nativeSource}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      paused={paused}
      muted={props.muted}
      maxBitRate={props.maxBitRate}
      selectedAudioTrack={trackIn(props.audioLanguage, SelectedTrackType.SYSTEM)}
      selectedTextTrack={trackIn(props.subtitleLanguage, SelectedTrackType.DISABLED)}
      disableFocus={standby}
      enterPictureInPictureOnLeave={!standby && !paused}
      allowsExternalPlayback={!standby && props.allowsAirPlay}
      preventsDisplaySleepDuringVideoPlayback
      ignoreSilentSwitch="ignore"
      playWhenInactive
      onLoad={(event) => props.onLoad(readTracks(event))}
      onProgress={(event) => props.onProgress(readProgress(event))}
      onSeek={() => (seeking.current = false)}
      onEnd={props.onEnd}
      onError={(event) => props.onFailure(readFailure(event))}
      onPlaybackStateChanged={followSystem}
      onAudioBecomingNoisy={() => props.onSystemPause(true)}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || props.onSystemPause(true)}
      onPictureInPictureStatusChanged={({ isActive }) => props.onElsewhere(isActive)}
      onExternalPlaybackChange={(event) => props.onElsewhere(event.isExternalPlaybackActive)}
    />
  );
}
