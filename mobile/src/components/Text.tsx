import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typeScale, type TypeVariant } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', color = colors.text, centered, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centered: { textAlign: 'center' } });
