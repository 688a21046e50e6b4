import { useCallback, useEffect, useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

const HIDE_AFTER_MS = 3500;
const FADE = { duration: 160 };

export type Controls = ReturnType<typeof useControls>;

/** Whether the controls over a video show. They hide by themselves unless `held`. */
export function useControls(held: boolean) {
  // A new object each time, so that every touch starts the wait again.
  const [shown, setShown] = useState<{ pinned: boolean } | null>({ pinned: false });

  useEffect(() => {
    if (!shown || shown.pinned || held) return;
    const timer = setTimeout(() => setShown(null), HIDE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [shown, held]);

  return {
    visible: shown !== null,
    show: useCallback(() => setShown((was) => ({ pinned: was?.pinned ?? false })), []),
    toggle: useCallback(() => setShown((was) => (was ? null : { pinned: false })), []),
    pin: useCallback(() => setShown({ pinned: true }), []),
  };
}

function Shade() {
  const shade = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.untouchable}>
      <Defs>
        <LinearGradient id={shade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.page} stopOpacity={0.8} />
          <Stop offset="0.3" stopColor={colors.page} stopOpacity={0.3} />
          <Stop offset="0.55" stopColor={colors.page} stopOpacity={0.3} />
          <Stop offset="0.78" stopColor={colors.page} stopOpacity={0.75} />
          <Stop offset="1" stopColor={colors.page} stopOpacity={0.95} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${shade})`} />
    </Svg>
  );
}

interface Props {
  controls: Controls;
  /** Darkens the top and bottom, so that text can be read over any picture. */
  shaded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lies over a video. Touches that miss the controls reach the video. */
export function ControlsOverlay({ controls, shaded, style, children }: Props) {
  const { t } = useTranslation('player');
  const { visible } = controls;
  const fading = useAnimatedStyle(() => ({ opacity: withTiming(visible ? 1 : 0, FADE) }));

  function keepShowing() {
    controls.show();
    return false;
  }

  return (
    <>
      {!visible && (
        // Only a screen reader reaches this, and its user gets controls that stay.
        <View
          accessible
          role="button"
          aria-label={t('showControls')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={controls.pin}
          onFocus={controls.pin}
          style={styles.untouchable}
        />
      )}
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, fading]}>
        {shaded && <Shade />}
        {visible && (
          <View onStartShouldSetResponderCapture={keepShowing} style={[styles.layer, style]}>
            {children}
          </View>
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
