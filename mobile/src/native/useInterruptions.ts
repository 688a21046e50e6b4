import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { AppState, Platform } from 'react-native';
import type { ReactVideoProps, VideoRef } from 'react-native-video';
import type { VideoProps } from '../platform/video';
import AudioFocus from './specs/NativeAudioFocus';

/** The player's props for giving way to calls, other apps and unplugged headphones. */
export function useInterruptions(
  player: RefObject<VideoRef | null>,
  seeking: RefObject<boolean>,
  { paused, standby, onSystemPause }: Pick<VideoProps, 'paused' | 'standby' | 'onSystemPause'>,
): ReactVideoProps {
  const interrupted = useRef(false);

  function setPaused(pause: boolean) {
    // In Android's picture in picture no change of props arrives, but commands do.
    if (pause && Platform.OS === 'android') player.current?.pause();
    onSystemPause(pause);
  }

  const followFocus = useEffectEvent((hasFocus: boolean) => {
    if (hasFocus ? !interrupted.current : paused) return;
    interrupted.current = !hasFocus;
    setPaused(!hasFocus);
  });

  // Android pauses the player when its small window is closed, and does not say so. Another app
  // may have taken the sound since.
  const carryOn = useEffectEvent(() => {
    if (paused) return;
    player.current?.resume();
    AudioFocus?.take();
  });

  useEffect(() => {
    if (standby || !AudioFocus) return;
    const subscriptions = [
      AudioFocus.onChange(followFocus),
      AppState.addEventListener('change', (state) => state === 'active' && carryOn()),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      AudioFocus?.giveUp();
    };
  }, [standby]);

  useEffect(() => {
    if (standby || paused) return;
    interrupted.current = false;
    AudioFocus?.take();
  }, [standby, paused]);

  return {
    // The library's own audio focus is settled as a player starts, so one that began on standby
    // would never hear of a call.
    disableFocus: true,
    onAudioBecomingNoisy: () => standby || setPaused(true),
    // iOS tells of a call only by pausing, and pauses for a seek too. Android sends this for stalls.
    onPlaybackStateChanged({ isPlaying }) {
      if (Platform.OS === 'ios' && !seeking.current && isPlaying === paused) setPaused(!isPlaying);
    },
  };
}
