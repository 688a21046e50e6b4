import { SECOND } from '@afterglow/core/time';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { SelectedTrackType, type OnLoadData, type VideoRef } from 'react-native-video';
import { findTrack, isAlternative } from '../platform/tracks';
import type { VideoProps, VideoTrack, VideoTracks } from '../platform/video';
import { useInterruptions } from './useInterruptions';
import { usePictureInPicture } from './usePictureInPicture';
import { readFailure, readProgress, readTracks } from './videoEvents';

/** Asked for a language that the source lacks, the player would turn the sound off. */
function trackIn(offered: VideoTrack[], language: string | null, otherwise: SelectedTrackType) {
  const track = findTrack(offered, language);
  if (!track) return { type: otherwise };
  return isAlternative(track)
    ? { type: SelectedTrackType.TITLE, value: track.name }
    : { type: SelectedTrackType.LANGUAGE, value: track.language };
}

export function NativeVideo({ ref, source, paused, standby, ...props }: VideoProps) {
  const player = useRef<VideoRef>(null);
  const seeking = useRef(false);
  const [tracks, setTracks] = useState<VideoTracks>({ audio: [], subtitles: [] });
  const interruptions = useInterruptions(player, seeking, { ...props, paused, standby });
  const pictureInPicture = usePictureInPicture(player, !standby && !paused, props.onElsewhere);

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

  function onLoad(event: OnLoadData) {
    const offered = readTracks(event);
    setTracks(offered);
    props.onLoad(offered);
  }

  return (
    <Video
      ref={player}
      {...interruptions}
      {...pictureInPicture}
      source={nativeSource}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      paused={paused}
      muted={props.muted}
      maxBitRate={props.maxBitRate}
      selectedAudioTrack={trackIn(tracks.audio, props.audioLanguage, SelectedTrackType.SYSTEM)}
      selectedTextTrack={trackIn(
        tracks.subtitles,
        props.subtitleLanguage,
        SelectedTrackType.DISABLED,
      )}
      allowsExternalPlayback={!standby && props.allowsAirPlay}
      preventsDisplaySleepDuringVideoPlayback={!paused}
      ignoreSilentSwitch="ignore"
      playWhenInactive
      onLoad={onLoad}
      onProgress={(event) => props.onProgress(readProgress(event))}
      onSeek={() => (seeking.current = false)}
      onEnd={props.onEnd}
      onError={(event) => props.onFailure(readFailure(event))}
      onExternalPlaybackChange={(event) => props.onElsewhere(event.isExternalPlaybackActive)}
    />
  );
}
