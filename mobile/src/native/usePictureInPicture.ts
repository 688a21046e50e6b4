import { useEffect, useState, type RefObject } from 'react';
import type { ReactVideoProps, VideoRef } from 'react-native-video';
import { create } from 'zustand';

/** Long enough for a player that React has dropped to have been closed. */
const CLOSING_MS = 300;

const usePlayerCount = create(() => 0);

/** The player's props for moving to a small window when the viewer leaves the app. */
export function usePictureInPicture(
  player: RefObject<VideoRef | null>,
  wanted: boolean,
  onChange: (isActive: boolean) => void,
): ReactVideoProps {
  useEffect(() => {
    usePlayerCount.setState((count) => count + 1);
    return () => usePlayerCount.setState((count) => count - 1);
  }, []);

  // On Android a player that closes turns it off for the whole app, so the last one asks again.
  const possible = usePlayerCount((count) => count === 1) && wanted;
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    if (!possible) return setAsked(false);
    const timer = setTimeout(() => setAsked(true), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [possible]);

  const setRestored = (restored: boolean) =>
    player.current?.restoreUserInterfaceForPictureInPictureStopCompleted(restored);

  return {
    enterPictureInPictureOnLeave: asked,
    // iOS waits for this answer before it brings the picture back. The library sends it as a prop,
    // which counts only when it changes.
    onRestoreUserInterfaceForPictureInPictureStop: () => setRestored(true),
    onPictureInPictureStatusChanged({ isActive }) {
      if (isActive) setRestored(false);
      onChange(isActive);
    },
  };
}
