import { useEffect, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../theme';

/** A finger that stays put this long gets its picture before it lifts. */
const REST_MS = 120;
/** A resting finger still trembles by this many points. */
const TREMOR = 1;

interface Options {
  enabled: boolean;
  thumbX: number;
  onHold?(held: boolean): void;
  onMove?(): void;
  onSettle(x: number): void;
}

/** Follows a finger along a track, and tells where it rests or lifts. */
export function useScrub({ enabled, thumbX, onHold, onMove, onSettle }: Options) {
  const [heldX, setHeldX] = useState<number | null>(null);
  const finger = useRef({ x: 0, settled: true });
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(rest.current), []);

  function settle() {
    clearTimeout(rest.current);
    if (!finger.current.settled) onSettle(finger.current.x);
    finger.current.settled = true;
  }

  function moveTo(x: number) {
    finger.current = { x, settled: false };
    setHeldX(x);
    onMove?.();
    clearTimeout(rest.current);
    rest.current = setTimeout(settle, REST_MS);
  }

  const gesture = usePanGesture({
    enabled,
    disableReanimated: true,
    minDistance: 0,
    onBegin({ x }) {
      onHold?.(true);
      // Taking hold of the thumb moves nothing; a touch elsewhere on the track goes there.
      if (Math.abs(x - thumbX) > TOUCH_TARGET / 2) return moveTo(x);
      finger.current = { x, settled: true };
      setHeldX(thumbX);
    },
    onUpdate({ x }) {
      if (Math.abs(x - finger.current.x) >= TREMOR) moveTo(x);
    },
    onFinalize() {
      settle();
      setHeldX(null);
      onHold?.(false);
    },
  });

  return { gesture, heldX };
}
