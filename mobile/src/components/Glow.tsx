import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

/** Ember light behind a page, brightest at `height` from its top. */
export function Glow({ height = '12%' }: { height?: `${number}%` }) {
  const light = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.behind}>
      <Defs>
        <RadialGradient id={light} cx="50%" cy={height} r="50%">
          <Stop offset="0" stopColor={colors.ember} stopOpacity={0.2} />
          <Stop offset="0.5" stopColor={colors.ember} stopOpacity={0.06} />
          <Stop offset="1" stopColor={colors.ember} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${light})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ behind: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
