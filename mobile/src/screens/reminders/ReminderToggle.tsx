import type { Reminder } from '@afterglow/core/reminders/contract';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ClampedText } from '../../components/ClampedText';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radius, space } from '../../theme';

export const REMINDER_ICONS = { alert: Bell, autoSwitch: Tv };

interface Props {
  type: Reminder['type'];
  /** When or where it is set; undefined while it is not. */
  setFor: string | undefined;
  busy: boolean;
  onPress(): void;
}

export function ReminderToggle({ type, setFor, busy, onPress }: Props) {
  const { t } = useTranslation('reminders');
  const isSet = setFor !== undefined;
  const Glyph = isSet ? Check : REMINDER_ICONS[type];
  const ink = isSet ? colors.emberRim : colors.text;
  return (
    <Touchable
      role="switch"
      aria-checked={isSet}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.toggle, isSet && styles.set]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Glyph size={20} color={ink} strokeWidth={2.25} />
      )}
      <Column gap={0} style={styles.words}>
        <Text variant="strong" color={ink}>
          {t(type)}
        </Text>
        <ClampedText variant="caption" color={colors.dim} lines={1}>
          {setFor ?? t(`hint.${type}`)}
        </ClampedText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    minWidth: '42%',
    maxWidth: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineMedium,
    backgroundColor: colors.raised,
  },
  set: { borderColor: colors.ember, backgroundColor: colors.emberTint },
  words: { flexShrink: 1 },
});
