import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, PINNED_TEXT_SCALE, typeScale, type TypeVariant } from '../theme';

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

const IsPinned = createContext(false);

/** Holds what stays put while the rest scrolls. All text in it grows less, also on its buttons. */
export function Pinned({ children }: { children: ReactNode }) {
  return <IsPinned value>{children}</IsPinned>;
}

export function Text({ variant = 'body', color = colors.text, centered, style, ...rest }: Props) {
  const largestScale = use(IsPinned) ? PINNED_TEXT_SCALE : (LARGEST_SCALE[variant] ?? 2);
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale}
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
