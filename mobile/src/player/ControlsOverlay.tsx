import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { NoticeFloor } from '../components/NoticeFloor';
import { Shade } from '../components/Shade';

const HIDE_AFTER_MS = 3500;
const FADE = { duration: 160 };
const TOP_OF_PLAY_BUTTON = '40%';

type Controls = ReturnType<typeof useControls>;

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

const SHADED_EDGES = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.3, opacity: 0.3 },
  { offset: 0.55, opacity: 0.3 },
  { offset: 0.78, opacity: 0.75 },
  { offset: 1, opacity: 0.95 },
];

interface Props {
  controls: Controls;
  /** For a full screen: darkens the top and bottom, so that text can be read over any picture. */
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
          onAccessibilityTap={controls.pin}
          onFocus={controls.pin}
          style={styles.untouchable}
        />
      )}
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, fading]}>
        {shaded && <Shade stops={SHADED_EDGES} />}
        {visible && (
          <View onStartShouldSetResponderCapture={keepShowing} style={[styles.layer, style]}>
            {children}
            {shaded && <NoticeFloor top={TOP_OF_PLAY_BUTTON} />}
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
