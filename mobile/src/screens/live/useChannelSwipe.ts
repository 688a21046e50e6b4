import { useEffect } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_STARTS = 6;
const SWIPE_DISTANCE = 60;
/** A flick counts for as far as it would travel in this many seconds. */
const FLICK_CARRY_SEC = 0.05;
const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

interface Options {
  /** The current picture's place in the row. */
  page: number;
  enabled: boolean;
  /** A finger has landed, where a swipe towards this side would start. */
  onTouch(side: -1 | 1): void;
  onApproach(side: -1 | 1): void;
  onSwipe(side: -1 | 1): void;
  onAbandon(): void;
  onTap(): void;
}

/** Slides the row of pictures under the finger, on the UI thread. */
export function useChannelSwipe({ page, enabled, ...events }: Options) {
  const { onTouch, onApproach, onSwipe, onAbandon, onTap } = events;
  const width = useSharedValue(1);
  const shownPage = useSharedValue(page);
  const dragged = useSharedValue(0);
  const furthest = useSharedValue(0);
  const touchedAt = useSharedValue(0);
  const approached = useSharedValue(0);

  useEffect(() => shownPage.set(withTiming(page, SLIDE)), [page, shownPage]);

  const follow = ({ absoluteX }: { absoluteX: number }) => {
    'worklet';
    dragged.set(absoluteX - touchedAt.get());
    furthest.set(Math.max(furthest.get(), Math.abs(dragged.get())));
    const side = dragged.get() < 0 ? 1 : -1;
    if (side !== approached.get()) scheduleOnRN(onApproach, side);
    approached.set(side);
  };

  const pan = usePanGesture({
    enabled,
    activeOffsetX: [-DRAG_STARTS, DRAG_STARTS],
    onBegin: ({ absoluteX, x }) => {
      'worklet';
      touchedAt.set(absoluteX);
      furthest.set(0);
      approached.set(0);
      scheduleOnRN(onTouch, x < width.get() / 2 ? -1 : 1);
    },
    onActivate: follow,
    onUpdate: follow,
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const side = approached.get() > 0 ? 1 : -1;
      const distance = Math.abs(dragged.get());
      const flick = -side * velocityX * FLICK_CARRY_SEC;
      // Speed is estimated, and unevenly timed touches can turn it round, so a flick back counts
      // only if the finger has come back.
      const carried = distance + (distance < furthest.get() ? flick : Math.max(0, flick));
      dragged.set(withTiming(0, SLIDE));
      if (canceled || carried < SWIPE_DISTANCE) return scheduleOnRN(onAbandon);
      // Waiting for the next render would let the picture spring back first.
      shownPage.set(withTiming(page + side, SLIDE));
      scheduleOnRN(onSwipe, side);
    },
  });
  const tap = useTapGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });

  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: dragged.get() - shownPage.get() * width.get() }],
  }));

  return { gesture: useCompetingGestures(pan, tap), sliding, width };
}
