import Hls, { type ErrorData, type MediaPlaylist } from 'hls.js';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { findTrack, tellApart } from '../../../mobile/src/platform/tracks';
import type { VideoFailure, VideoProps } from '../../../mobile/src/platform/video';

const tracksOf = (playlists: MediaPlaylist[]) =>
  tellApart(playlists.flatMap(({ lang, name }) => (lang ? { language: lang, name } : [])));

function chooseAudio(hls: Hls, language: string | null) {
  const track = findTrack(tracksOf(hls.allAudioTracks), language);
  hls.setAudioOption(track ? { name: track.name } : hls.audioTracks.find((each) => each.default));
}

function chooseSubtitles(hls: Hls, language: string | null) {
  const track = findTrack(tracksOf(hls.allSubtitleTracks), language);
  if (track) hls.setSubtitleOption({ name: track.name });
  else hls.subtitleTrack = -1;
}

/** Null while hls.js is still dealing with the error itself. */
function failureOf({ fatal, type, response }: ErrorData): VideoFailure | null {
  if (response?.code === 401 || response?.code === 403) return 'refused';
  if (!fatal) return null;
  return type === Hls.ErrorTypes.NETWORK_ERROR ? 'network' : 'decoder';
}

function capBitRate(hls: Hls, maxBitRate: number) {
  const highestWithin = hls.levels.findLastIndex((level) => level.bitrate <= maxBitRate);
  hls.autoLevelCapping = maxBitRate === 0 ? -1 : Math.max(0, highestWithin);
}

/** The browser's stand-in for the phone's player: hls.js with its stock settings. */
export function BrowserVideo({ ref, source, paused, muted, maxBitRate, ...props }: VideoProps) {
  const element = useRef<HTMLVideoElement>(null);
  const player = useRef<Hls>(null);
  const { audioLanguage, subtitleLanguage } = props;
  const onLoad = useEffectEvent(props.onLoad);
  const onFailure = useEffectEvent(props.onFailure);
  const onTracksListed = useEffectEvent((hls: Hls) => {
    chooseAudio(hls, audioLanguage);
    chooseSubtitles(hls, subtitleLanguage);
  });

  useImperativeHandle(ref, () => ({
    seek: (positionSec) => void (element.current!.currentTime = positionSec),
  }));

  useLayoutEffect(() => {
    const video = element.current!;
    if (source.format === 'mp4') {
      video.onloadedmetadata = () => onLoad({ audio: [], subtitles: [] });
      video.src = source.uri;
      video.currentTime = source.startSec ?? 0;
      return () => {
        video.removeAttribute('src');
        video.load();
      };
    }
    const hls = (player.current = new Hls({ startPosition: source.startSec ?? -1 }));
    hls.once(Hls.Events.MANIFEST_PARSED, () => onTracksListed(hls));
    hls.once(Hls.Events.FRAG_PARSED, () =>
      onLoad({ audio: tracksOf(hls.allAudioTracks), subtitles: tracksOf(hls.allSubtitleTracks) }),
    );
    hls.on(Hls.Events.ERROR, (_event, error) => {
      const failure = failureOf(error);
      if (failure) onFailure(failure);
    });
    hls.loadSource(source.uri);
    hls.attachMedia(video);
    return () => hls.destroy();
  }, [source]);

  useLayoutEffect(() => {
    if (player.current) capBitRate(player.current, maxBitRate);
  }, [maxBitRate]);

  useLayoutEffect(() => {
    if (player.current) chooseAudio(player.current, audioLanguage);
  }, [audioLanguage]);

  useLayoutEffect(() => {
    if (player.current) chooseSubtitles(player.current, subtitleLanguage);
  }, [subtitleLanguage]);

  useLayoutEffect(() => {
    const video = element.current!;
    // A browser plays no sound until the page has been touched.
    const allowSound = () => (video.muted = muted || !navigator.userActivation.hasBeenActive);
    allowSound();
    addEventListener('click', allowSound, true);
    return () => removeEventListener('click', allowSound, true);
  }, [muted]);

  useLayoutEffect(() => {
    if (paused) element.current!.pause();
    // It rejects when a pause overtakes it; real failures arrive as error events.
    else element.current!.play().catch(() => {});
  }, [paused]);

  function report() {
    const video = element.current;
    if (!video || video.seeking || video.readyState < video.HAVE_CURRENT_DATA) return;
    props.onProgress({
      positionSec: video.currentTime,
      seekableSec: player.current?.latestLevelDetails?.totalduration ?? video.duration,
      broadcastAt: player.current?.playingDate?.getTime() ?? null,
    });
  }

  return (
    <video
      ref={element}
      aria-hidden
      playsInline
      crossOrigin="anonymous"
      data-standby={props.standby}
      onLoadedData={report}
      onSeeked={report}
      onTimeUpdate={report}
      onEnded={props.onEnd}
      onError={({ currentTarget: { error } }) =>
        props.onFailure(error?.code === MediaError.MEDIA_ERR_DECODE ? 'decoder' : 'network')
      }
      style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}
    />
  );
}
