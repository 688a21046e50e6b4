import { PIN_LENGTH } from '@afterglow/core/accounts/contract';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space, TOUCH_TARGET } from '../../../theme';

const DIGIT_ROWS = ['123', '456', '789'];
const SHAKE = [10, -10, 10, -10, 0];

function Dots({ count, refused }: { count: number; refused: boolean }) {
  const { t } = useTranslation('catalogue');
  const shift = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  useEffect(() => {
    if (refused) shift.set(withSequence(...SHAKE.map((to) => withTiming(to, { duration: 50 }))));
  }, [refused, shift]);
  return (
    <Animated.View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('sale.digitsEntered', { count, length: PIN_LENGTH })}
      style={[styles.dots, shaking]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < count && styles.filled]} />
      ))}
    </Animated.View>
  );
}

interface Props {
  busy: boolean;
  refused: boolean;
  /** Called at the last digit, after which the pad starts again. */
  onSubmit(pin: string): void;
  onForgot(): void;
}

export function PinPad({ busy, refused, onSubmit, onForgot }: Props) {
  const { t } = useTranslation('catalogue');
  const [typed, setTyped] = useState('');
  const key = [styles.key, { minHeight: useWindowDimensions().height < 700 ? TOUCH_TARGET : 56 }];

  function type(digit: string) {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onSubmit(pin);
  }

  const digitKey = (digit: string) => (
    <Touchable key={digit} disabled={busy} onPress={() => type(digit)} style={[key, styles.digit]}>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column style={styles.pad}>
      <Dots count={busy ? PIN_LENGTH : typed.length} refused={refused} />
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(digitKey)}</Row>
      ))}
      <Row>
        <Touchable disabled={busy} onPress={onForgot} style={key}>
          <Text variant="label" color={colors.emberRim} maxFontSizeMultiplier={1.5} centered>
            {t('sale.forgotPin')}
          </Text>
        </Touchable>
        {digitKey('0')}
        <Touchable
          aria-label={t('sale.deleteDigit')}
          disabled={typed === ''}
          onPress={() => setTyped(typed.slice(0, -1))}
          style={key}
        >
          <Delete size={24} color={colors.soft} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.lg,
    marginTop: space.xs,
    marginBottom: space.md,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  filled: { borderColor: colors.ember, backgroundColor: colors.ember },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  digit: { backgroundColor: colors.raised },
});
