import type { Program } from '@afterglow/core/guide/contract';
import type { Reminder } from '@afterglow/core/reminders/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationAccess } from '../../alerts/alerts';
import { useChannel } from '../../api/channels';
import { useServices } from '../../app/services';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showNotice } from '../../components/notices';
import { describeFailure } from '../../i18n/describeFailure';
import { formatTime } from '../../i18n/format';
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
        <ConfirmSheet
          look="primary"
          title={t('ask')}
          message={t('notSaved')}
          confirmLabel={t('openSettings')}
          keepLabel={t('notNow')}
          onConfirm={() => device.notifications.openSettings('allowed')}
          onClose={reset}
        />
      )}
    </>
  );
}
