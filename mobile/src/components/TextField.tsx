import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radius, space } from '../theme';
import type { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  icon: Icon;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Hides the text, with a button that shows it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon: Glyph,
  hint,
  error,
  secret,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation('account');
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Column gap={6}>
      <Text aria-hidden variant="overline" color={colors.dim}>
        {label}
      </Text>
      <Row gap={10} style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        <Glyph size={18} color={focused ? colors.ember : colors.muted} />
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          secureTextEntry={secret && !revealed}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          selectionColor={colors.ember}
          maxFontSizeMultiplier={2}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...input}
        />
        {secret && (
          <IconButton
            look="bare"
            icon={revealed ? EyeOff : Eye}
            color={colors.dim}
            label={t(revealed ? 'fields.hide' : 'fields.show')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </Row>
      {!!(error ?? hint) && (
        <Text aria-live="polite" variant="detail" color={error ? colors.error : colors.muted}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineMedium,
    backgroundColor: colors.tile,
  },
  focused: { borderColor: colors.ember },
  refused: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
});
