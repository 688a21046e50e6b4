import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, TOUCH_TARGET } from '../../theme';

const CENTRE = TOUCH_TARGET / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: 15, fill: 'none', strokeWidth: 2.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Fills clockwise around the icon button that it lies over. */
export function ProgressRing({ fraction }: { fraction: number }) {
  return (
    <View aria-hidden style={styles.fromTheTop}>
      <Svg width={TOUCH_TARGET} height={TOUCH_TARGET}>
        <Circle {...RING} stroke={colors.outlineMedium} />
        <Circle
          {...RING}
          stroke={colors.ember}
          strokeDasharray={[(fraction || 0) * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
