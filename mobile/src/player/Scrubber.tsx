import { clamp } from '@afterglow/core/numbers';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Text } from '../components/Text';
import { joinDetails } from '../i18n/format';
import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { useScrub } from './useScrub';

/** Room at each end for the thumb. */
export const SCRUBBER_INSET = 16;
const MIDDLE = TOUCH_TARGET / 2;
const TRACK = { y: MIDDLE - 2, height: 4, rx: 2 };
const BUBBLE_WIDTH = 132;

interface Props {
  label: string;
  from: number;
  to: number;
  value: number;
  notches?: number[];
  /** How far a screen reader's swipe up or down moves. */
  step: number;
  /** Pins the thumb at the end. */
  locked?: boolean;
  describe(value: number): { title: string; detail?: string };
  onHold?(held: boolean): void;
  /** The finger is moving, so `onSeek` will follow. */
  onMove?(): void;
  /** Where a finger rests or lifts. */
  onSeek(value: number): void;
}

export function Scrubber({ from, to, value, notches = [], step, locked, ...props }: Props) {
  const [width, setWidth] = useState(0);
  const length = Math.max(0, width - 2 * SCRUBBER_INSET);
  const fractionOf = (at: number) => (to > from ? clamp((at - from) / (to - from), 0, 1) : 1);
  const xOf = (at: number) => SCRUBBER_INSET + fractionOf(at) * length;
  const valueAt = (x: number) => from + clamp((x - SCRUBBER_INSET) / length, 0, 1) * (to - from);

  const { gesture, heldX } = useScrub({
    enabled: !locked,
    thumbX: xOf(value),
    onHold: props.onHold,
    onMove: props.onMove,
    onSettle: (x) => props.onSeek(valueAt(x)),
  });
  const held = heldX !== null;
  const shown = held ? valueAt(heldX) : locked ? to : value;
  const thumbX = xOf(shown);
  const { title, detail } = props.describe(shown);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // With `role="slider"`, VoiceOver could not move it.
        accessibilityRole="adjustable"
        aria-label={props.label}
        aria-disabled={locked}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fractionOf(shown) * 100)}
        aria-valuetext={joinDetails(title, detail)}
        accessibilityActions={locked ? [] : [{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          props.onSeek(clamp(value + (actionName === 'increment' ? step : -step), from, to))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.band}
      >
        <Svg aria-hidden width={width} height={TOUCH_TARGET}>
          <Rect {...TRACK} x={SCRUBBER_INSET} width={length} fill={colors.outlineStrong} />
          {!locked && (
            <Rect
              {...TRACK}
              x={SCRUBBER_INSET}
              width={thumbX - SCRUBBER_INSET}
              fill={colors.ember}
            />
          )}
          {notches
            .filter((at) => at > from && at < to)
            .map((at) => (
              <Rect key={at} {...TRACK} rx={0} x={xOf(at) - 1} width={2} fill={colors.page} />
            ))}
          {held && <Circle cx={thumbX} cy={MIDDLE} r={16} fill={colors.ember} opacity={0.3} />}
          <Circle cx={thumbX} cy={MIDDLE} r={held || locked ? 11 : 8} fill={colors.text} />
        </Svg>
        {locked && (
          <View style={[styles.lock, { left: thumbX - 6 }]}>
            <Lock size={12} color={colors.inverse} strokeWidth={3} />
          </View>
        )}
        {held && (
          <View
            style={[
              styles.bubble,
              { left: clamp(thumbX - BUBBLE_WIDTH / 2, space.sm, width - BUBBLE_WIDTH - space.sm) },
            ]}
          >
            <Text variant="heading" centered maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {!!detail && (
              <Text variant="caption" color={colors.dim} centered maxFontSizeMultiplier={1.3}>
                {detail}
              </Text>
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  band: { height: TOUCH_TARGET },
  lock: { position: 'absolute', top: MIDDLE - 6 },
  bubble: {
    position: 'absolute',
    bottom: TOUCH_TARGET + space.xs,
    width: BUBBLE_WIDTH,
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineMedium,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});
