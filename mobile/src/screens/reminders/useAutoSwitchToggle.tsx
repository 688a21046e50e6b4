import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Program } from '@afterglow/core/guide/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDecoders } from '../../api/recordings';
import {
  removeAutoSwitch,
  setAutoSwitch,
  switchInTheWay,
  useRemindersByProgram,
} from '../../api/reminders';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { useDecoderChoice } from './useDecoderChoice';
import { describeSwitch, describeSwitchConflict, describeSwitchFailure } from './wording';

export function useAutoSwitchToggle({ id: programId, title }: Program) {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { choose, sheet } = useDecoderChoice();
  const current = useRemindersByProgram().get(programId)?.autoSwitch;
  const currentDecoder = useDecoders().data?.find(({ id }) => id === current?.decoderId);

  async function toggle({ replacingOn }: { replacingOn?: Decoder }) {
    if (current && !replacingOn) return removeAutoSwitch(services, current.id);
    const decoder = replacingOn ?? (await choose());
    if (!decoder) return;
    try {
      await setAutoSwitch(services, { decoderId: decoder.id, programId, replace: !!replacingOn });
    } catch (error) {
      const other = switchInTheWay(error);
      if (!other) throw error;
      return { other, decoder };
    }
  }
  const { mutate, reset, isPending, error, data: clash } = useMutation({ mutationFn: toggle });

  return {
    setFor: current && (currentDecoder?.name ?? ''),
    busy: isPending,
    onPress: () => mutate({}),
    remarks: (
      <>
        {sheet}
        {error && <InlineNotice tone="error" message={describeSwitchFailure(error)} />}
        {current && currentDecoder?.online === false && (
          <InlineNotice tone="warning" message={describeSwitch(current, currentDecoder)} />
        )}
        {clash && (
          <InlineNotice
            tone="warning"
            message={`${describeSwitchConflict(clash.other, clash.decoder)} ${t('conflict.title')}`}
          >
            <Button
              compact
              look="secondary"
              label={t('conflict.keep', { title: clash.other.title })}
              onPress={reset}
            />
            <Button
              compact
              label={t('conflict.replace', { title })}
              onPress={() => mutate({ replacingOn: clash.decoder })}
            />
          </InlineNotice>
        )}
      </>
    ),
  };
}
