import type { Reminder } from '@afterglow/core/reminders/contract';
import { isPending } from '@afterglow/core/reminders/rules';
import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { useDecoders } from '../../api/recordings';
import { removeAutoSwitch } from '../../api/reminders';
import { useServices } from '../../app/services';
import { Badge } from '../../components/Badge';
import { ChannelLogo } from '../../components/ChannelLogo';
import { ClampedText } from '../../components/ClampedText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { showNotice } from '../../components/notices';
import { Ornament } from '../../components/Ornament';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeFailure } from '../../i18n/describeFailure';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors, radius, space } from '../../theme';
import { REMINDER_ICONS } from './ReminderToggle';

const PENDING_TONES = { alert: 'brand', autoSwitch: 'info' } as const;

export function ReminderCard({ reminder, now }: { reminder: Reminder; now: number }) {
  const { id, programId, type, state, reason, title } = reminder;
  const { t } = useTranslation('reminders');
  const services = useServices();
  const navigation = useAppNavigation();
  const channel = useChannel(reminder.channelId);
  const decoder = useDecoders().data?.find((candidate) => candidate.id === reminder.decoderId);
  const pending = isPending(reminder);

  const removal = useMutation({
    mutationFn: () =>
      type === 'alert' ? services.alerts.remove(programId) : removeAutoSwitch(services, id),
    onSuccess: () => pending && showNotice('success', t(`cancelled.${type}`)),
    onError: (error) => showNotice('error', describeFailure(error)),
  });

  return (
    <Row role="listitem" gap={0} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Program', { programId })}
        style={styles.program}
      >
        <Ornament>{channel && <ChannelLogo channel={channel} size={48} />}</Ornament>
        <Column grow gap={space.xxs}>
          <ClampedText variant="strong" lines={2}>
            {title}
          </ClampedText>
          <Text variant="detail" color={colors.dim}>
            {joinDetails(formatDayAndTime(reminder.start, now), (decoder ?? channel)?.name)}
          </Text>
          <Row wrap gap={6} style={styles.badges}>
            <Badge
              tone={pending ? PENDING_TONES[type] : 'neutral'}
              icon={REMINDER_ICONS[type]}
              label={t(type)}
            />
            {state === 'fired' && <Badge tone="success" label={t(`fired.${type}`)} />}
            {reason && <Badge tone="warning" label={t(reason === 'missed' ? reason : 'dropped')} />}
          </Row>
          {reason && (
            <Text variant="detail" color={colors.muted}>
              {reason === 'missed' ? t(`missedBecause.${type}`) : t(`reason.${reason}`)}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton
        look="bare"
        icon={X}
        color={colors.dim}
        label={t(pending ? `cancelNamed.${type}` : 'clearNamed', { title })}
        disabled={removal.isPending}
        onPress={() => removal.mutate()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  program: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  badges: { marginVertical: space.xxs },
});
