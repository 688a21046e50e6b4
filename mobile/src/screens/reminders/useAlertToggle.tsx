import type { Program } from '@afterglow/core/guide/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNotificationAccess } from '../../alerts/alerts';
import { useChannel } from '../../api/channels';
import { useRemindersByProgram } from '../../api/reminders';
import { useServices } from '../../app/services';
import { InlineNotice } from '../../components/InlineNotice';
import { describeFailure } from '../../i18n/describeFailure';
import { formatTime } from '../../i18n/format';
import { AccessNotice } from './AccessNotice';

export function useAlertToggle(program: Program) {
  const { alerts, device } = useServices();
  const channel = useChannel(program.channelId);
  const allowed = useNotificationAccess((access) => access.allowed);
  const current = useRemindersByProgram().get(program.id)?.alert;

  const {
    mutate,
    isPending,
    error,
    data: saved,
  } = useMutation({
    async mutationFn(wanted: boolean) {
      if (!wanted) return alerts.remove(program.id);
      await device.notifications.askPermission();
      return alerts.set(program, channel?.name ?? '');
    },
  });

  // A viewer who goes on to allow notifications in the phone's settings need not ask again.
  const refused = saved === false;
  useEffect(() => {
    if (refused && allowed) mutate(true);
  }, [refused, allowed, mutate]);

  return {
    setFor: current && formatTime(current.fireAt),
    busy: isPending,
    onPress: () => mutate(!current),
    remarks: (
      <>
        {error && <InlineNotice tone="error" message={describeFailure(error)} />}
        {(refused || current) && <AccessNotice whenDenied={current ? 'silenced' : 'notSaved'} />}
      </>
    ),
  };
}
