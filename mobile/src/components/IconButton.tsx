import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../theme';
import type { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** Read out by screen readers. */
  label: string;
  look?: 'raised' | 'overVideo' | 'bare';
  size?: number;
  color?: string;
  filled?: boolean;
}

export function IconButton({
  icon: Glyph,
  label,
  look = 'raised',
  size = TOUCH_TARGET,
  color = colors.text,
  filled,
  style,
  ...rest
}: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.disc, styles[look], { width: size, height: size }, style]}
      {...rest}
    >
      <Glyph size={Math.round(size * 0.46)} color={color} fill={filled ? color : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  raised: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.outline },
  overVideo: { backgroundColor: colors.scrimLight },
  bare: {},
});
