import type { Program } from '@afterglow/core/guide/contract';
import type { Reminder } from '@afterglow/core/reminders/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationAccess } from '../../alerts/alerts';
import { useChannel } from '../../api/channels';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { showNotice } from '../../components/notices';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeFailure } from '../../i18n/describeFailure';
import { formatTime } from '../../i18n/format';
import { colors } from '../../theme';
import { ReminderToggle } from './ReminderToggle';

export function AlertToggle({ program, current }: { program: Program; current?: Reminder }) {
  const { t } = useTranslation('reminders', { keyPrefix: 'permission' });
  const { alerts, device } = useServices();
  const channel = useChannel(program.channelId);
  const allowed = useNotificationAccess((access) => access.allowed);

  const {
    mutate,
    reset,
    isPending,
    data: saved,
  } = useMutation({
    async mutationFn(wanted: boolean) {
      if (!wanted) return alerts.remove(program.id);
      await device.notifications.askPermission();
      return alerts.set(program, channel?.name ?? '');
    },
    onError: (error) => showNotice('error', describeFailure(error)),
  });

  // A viewer who goes on to allow notifications in the phone's settings need not ask again.
  const refused = saved === false;
  useEffect(() => {
    if (refused && allowed) mutate(true);
  }, [refused, allowed, mutate]);

  return (
    <>
      <ReminderToggle
        type="alert"
        setFor={current && formatTime(current.fireAt)}
        busy={isPending}
        onPress={() => mutate(!current)}
      />
      {refused && (
        <Sheet
          title={t('ask')}
          onClose={reset}
          footer={
            <>
              <Button
                label={t('openSettings')}
                onPress={() => device.notifications.openSettings('allowed')}
              />
              <Button look="secondary" label={t('notNow')} onPress={reset} />
            </>
          }
        >
          <Text color={colors.dim}>{t('notSaved')}</Text>
        </Sheet>
      )}
    </>
  );
}
