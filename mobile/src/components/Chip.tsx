import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip one of a set of choices. Leave it out for a chip that is a plain button. */
  selected?: boolean;
  /** Drawn before the label, in the label's colour. */
  leading?: (ink: string) => ReactNode;
}

export function Chip({ label, selected, leading, style, ...rest }: Props) {
  const ink = selected ? colors.inverse : colors.soft;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {leading?.(ink)}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.ember, borderColor: colors.emberRim },
});
