import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Program } from '@afterglow/core/guide/contract';
import type { Reminder } from '@afterglow/core/reminders/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDecoders } from '../../api/recordings';
import { removeAutoSwitch, setAutoSwitch, switchInTheWay } from '../../api/reminders';
import { useServices } from '../../app/services';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showNotice } from '../../components/notices';
import { ReminderToggle } from './ReminderToggle';
import { useDecoderChoice } from './useDecoderChoice';
import { describeSwitch, describeSwitchConflict, describeSwitchFailure } from './wording';

export function AutoSwitchToggle({ program, current }: { program: Program; current?: Reminder }) {
  const { t } = useTranslation('reminders', { keyPrefix: 'conflict' });
  const services = useServices();
  const { choose, sheet } = useDecoderChoice();
  const currentDecoder = useDecoders().data?.find(({ id }) => id === current?.decoderId);

  async function toggle({ replacingOn }: { replacingOn?: Decoder }) {
    if (current && !replacingOn) return removeAutoSwitch(services, current.id);
    const decoder = replacingOn ?? (await choose());
    if (!decoder) return;
    try {
      const wish = { decoderId: decoder.id, programId: program.id, replace: !!replacingOn };
      const reminder = await setAutoSwitch(services, wish);
      showNotice(decoder.online ? 'success' : 'warning', describeSwitch(reminder, decoder));
    } catch (error) {
      const other = switchInTheWay(error);
      if (!other) throw error;
      return { other, decoder };
    }
  }
  const {
    mutate,
    reset,
    isPending,
    data: clash,
  } = useMutation({
    mutationFn: toggle,
    onError: (error) => showNotice('error', describeSwitchFailure(error)),
  });

  return (
    <>
      <ReminderToggle
        type="autoSwitch"
        setFor={current && (currentDecoder?.name ?? '')}
        busy={isPending}
        onPress={() => mutate({})}
      />
      {sheet}
      {clash && (
        <ConfirmSheet
          look="primary"
          title={t('title')}
          message={describeSwitchConflict(clash.other, clash.decoder)}
          confirmLabel={t('replace', { title: program.title })}
          keepLabel={t('keep', { title: clash.other.title })}
          onConfirm={() => mutate({ replacingOn: clash.decoder })}
          onClose={reset}
        />
      )}
    </>
  );
}
