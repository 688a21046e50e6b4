import { clamp } from '@afterglow/core/numbers';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without one the bar is decoration, hidden from screen readers. */
  label?: string;
  height?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, height = 3, color = colors.ember, style }: Props) {
  const percent = clamp(fraction || 0, 0, 1) * 100;
  const semantics = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...semantics} style={[styles.track, { height }, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.outline, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
