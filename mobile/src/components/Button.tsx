import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../theme';
import type { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: colors.ember, rim: colors.emberRim, ink: colors.inverse },
  secondary: { fill: colors.raised, rim: colors.outlineMedium, ink: colors.text },
  light: { fill: colors.text, rim: colors.text, ink: colors.inverse },
  record: { fill: colors.live, rim: colors.live, ink: colors.text },
  danger: { fill: 'transparent', rim: colors.error, ink: colors.error },
  quiet: { fill: 'transparent', rim: 'transparent', ink: colors.emberRim },
};

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: Icon;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon: Glyph,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const { fill, rim, ink } = LOOKS[look];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: rim },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Glyph && (
          <Glyph size={compact ? 17 : 20} color={ink} strokeWidth={2.25} style={styles.icon} />
        )
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: radius.sheet },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
