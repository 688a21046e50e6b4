import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../app/services';
import { useSettings } from '../store/settings';
import type { Playback } from './playback';

/** Below any rendition, so the player takes its lowest. */
const HURRIED_BIT_RATE = 1;

interface Props {
  playback: Playback;
  allowsAirPlay: boolean;
  standby?: boolean;
  /** Without it, a stream that ends has failed. */
  onEnd?(): void;
}

/** Shows a playback on the device's player, with the viewer's choice of audio and subtitles. */
export function PlaybackView({ playback, allowsAirPlay, standby = false, onEnd }: Props) {
  const { Video } = useServices().device;
  const audioLanguage = useSettings((settings) => settings.audioLanguage);
  const subtitleLanguage = useSettings((settings) => settings.subtitleLanguage);
  const { opened, opening, paused, hurried } = useStore(
    playback.store,
    useShallow(({ opened, status, paused, hurried }) => ({
      opened,
      opening: status === 'opening',
      paused,
      hurried,
    })),
  );

  function followSystem(pause: boolean) {
    // Leaving the app pauses the player too, but the viewer expects it to be playing on return.
    const hasLeft = AppState.currentState === 'background' && !playback.store.getState().elsewhere;
    if (!hasLeft && !standby) playback.setPaused(pause);
  }

  return (
    opened && (
      <Video
        key={opened.serial}
        ref={playback.surface}
        source={opened.source}
        // A paused player may never say where it is, so it opens running, in silence.
        paused={paused && !opening}
        muted={standby || opening}
        standby={standby}
        maxBitRate={hurried ? HURRIED_BIT_RATE : 0}
        audioLanguage={audioLanguage}
        subtitleLanguage={subtitleLanguage}
        allowsAirPlay={allowsAirPlay}
        onProgress={playback.onProgress}
        onFailure={playback.onFailure}
        onEnd={onEnd ?? (() => playback.onFailure('network'))}
        onSystemPause={followSystem}
        onLoad={playback.onLoad}
        onElsewhere={(elsewhere) => playback.store.setState({ elsewhere })}
      />
    )
  );
}
