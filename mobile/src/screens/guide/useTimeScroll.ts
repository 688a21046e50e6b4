import { HOUR } from '@afterglow/core/time';
import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LOGO_COLUMN_WIDTH, POINTS_PER_MS, type Span } from './timeAxis';

/** Points from the left edge to the moment that the view is about, which at first is now. */
export const LEAD = 80;

// Gliding further would only flash days of listings past.
const LONGEST_GLIDE = 1500;

/** A view that has been left alone this long returns to now. */
const PLACE_KEPT_MS = HOUR;

/** Holds the old value to the end, and starts again whenever its target moves. */
const ONCE_STILL = {
  duration: 150,
  easing: Easing.steps(1, false),
  reduceMotion: ReduceMotion.Never,
};

/** The one horizontal position that the ruler and every row follow. */
export interface TimeScroll {
  axis: Span;
  /** Points from the start of the axis to the left edge of the view. */
  offset: SharedValue<number>;
  /** The offset at which the grid last stood still. */
  restingOffset: DerivedValue<number>;
  viewMs: number;
  /** The latest touch scrolled the grid or stopped it, so it was not a tap. */
  touchScrolled: SharedValue<boolean>;
}

export function spanInView({ axis, offset, viewMs }: TimeScroll): Span {
  const from = axis.from + offset.get() / POINTS_PER_MS;
  return { from, to: from + viewMs };
}

export function useTimeScroll(axis: Span, now: number) {
  const { left, right } = useSafeAreaInsets();
  const viewWidth = useWindowDimensions().width - left - right - LOGO_COLUMN_WIDTH;
  const furthest = (axis.to - axis.from) * POINTS_PER_MS - viewWidth;
  const offsetOf = (moment: number) =>
    Math.round(clamp((moment - axis.from) * POINTS_PER_MS - LEAD, 0, furthest));
  const nowOffset = offsetOf(now);

  const offset = useSharedValue(nowOffset);
  const restingOffset = useDerivedValue(() => withTiming(offset.get(), ONCE_STILL));
  const touchScrolled = useSharedValue(false);
  const coasting = useSharedValue(false);
  /** When the viewer last scrolled away from now. */
  const wanderedAt = useSharedValue(0);
  const origin = useRef(axis.from);

  useEffect(() => {
    // At midnight the axis loses its first day.
    const lost = (axis.from - origin.current) * POINTS_PER_MS;
    origin.current = axis.from;
    if (Math.abs(now - wanderedAt.get()) >= PLACE_KEPT_MS) offset.set(nowOffset);
    else if (lost || offset.get() > furthest) offset.set(clamp(offset.get() - lost, 0, furthest));
  }, [axis.from, furthest, now, nowOffset, offset, wanderedAt]);

  const pan = usePanGesture({
    activeOffsetX: [-8, 8],
    failOffsetY: [-14, 14],
    enableTrackpadTwoFingerGesture: true,
    onBegin: () => {
      touchScrolled.set(coasting.get());
      cancelAnimation(offset);
    },
    onUpdate: ({ changeX }) => {
      touchScrolled.set(true);
      wanderedAt.set(now);
      offset.set(clamp(offset.get() - changeX, 0, furthest));
    },
    onDeactivate: ({ velocityX }) => {
      coasting.set(true);
      offset.set(
        withDecay({ velocity: -velocityX, clamp: [0, furthest] }, () => coasting.set(false)),
      );
    },
  });

  function moveTo(target: number, wandering: boolean) {
    wanderedAt.set(wandering ? now : 0);
    offset.set(Math.abs(target - offset.get()) > LONGEST_GLIDE ? target : withTiming(target));
  }

  const viewMs = viewWidth / POINTS_PER_MS;
  const scroll: TimeScroll = useMemo(
    () => ({ axis, offset, restingOffset, viewMs, touchScrolled }),
    [axis, offset, restingOffset, viewMs, touchScrolled],
  );
  return {
    scroll,
    pan,
    scrollTo: (moment: number) => moveTo(offsetOf(moment), true),
    scrollToNow: () => moveTo(nowOffset, false),
  };
}
