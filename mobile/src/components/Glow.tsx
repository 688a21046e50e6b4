import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

const HEIGHT = 520;

/** Ember light behind a page, brightest at `top`. */
export function Glow({ top }: { top: `${number}%` }) {
  const light = useId();
  return (
    <View aria-hidden style={styles.behind}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox="0 0 2 2"
        preserveAspectRatio="none"
        style={[styles.light, { top }]}
      >
        <Defs>
          <RadialGradient id={light}>
            <Stop offset="0" stopColor={colors.ember} stopOpacity={0.22} />
            <Stop offset="0.5" stopColor={colors.ember} stopOpacity={0.07} />
            <Stop offset="1" stopColor={colors.ember} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x="-0.3" width="2.6" height="2" fill={`url(#${light})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  light: { position: 'absolute', marginTop: -HEIGHT / 2 },
});
