import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { POINTS_PER_MS } from './timeAxis';
import type { TimeScroll } from './useTimeScroll';

/** A window on the whole time axis. Children are placed from the axis's start. */
export function Lane({ scroll, style, children, ...rest }: ViewProps & { scroll: TimeScroll }) {
  const { axis, offset } = scroll;
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  return (
    <View style={[styles.window, style]} {...rest}>
      <Animated.View
        style={[styles.axis, { width: (axis.to - axis.from) * POINTS_PER_MS }, scrolled]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  axis: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
