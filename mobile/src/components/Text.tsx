import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typeScale, type TypeVariant } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: string;
  centered?: boolean;
}

/** Large type grows less than small, so that its words still fit a line. */
const LARGEST_SCALE: Partial<Record<TypeVariant, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.8,
};

export function Text({ variant = 'body', color = colors.text, centered, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant] ?? 2}
      style={[styles[variant], { color }, centered ? styles.centered : styles.left, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: 'center' },
  // A name in a right-to-left script stays in line with the details under it.
  left: { textAlign: 'left' },
});
