import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radius } from '../theme';

const TRAVEL = 20;

/** Only the picture of a switch: the whole row around it is the control. */
export function Toggle({ on }: { on: boolean }) {
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.knob, slid]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 30 + TRAVEL,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.disabled,
  },
  on: { backgroundColor: colors.ember },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.text },
});
