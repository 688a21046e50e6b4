import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { useMutation } from '@tanstack/react-query';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import { showOnTv } from '../../api/reminders';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { Row } from '../../components/layout';
import { showNotice } from '../../components/notices';
import { ReminderToggle } from './ReminderToggle';
import { useAlertToggle } from './useAlertToggle';
import { useAutoSwitchToggle } from './useAutoSwitchToggle';
import { useDecoderChoice } from './useDecoderChoice';
import { describeSwitchFailure } from './wording';

/** Alert and Auto-switch for a coming program, and "Show on TV now" for one that is on. */
export function ReminderActions({ program, now }: { program: Program; now: number }) {
  const phase = phaseOf(program, now);
  if (phase === 'ended') return null;
  return phase === 'coming' ? (
    <Toggles program={program} />
  ) : (
    <ShowOnTv channelId={program.channelId} />
  );
}

function Toggles({ program }: { program: Program }) {
  const alert = useAlertToggle(program);
  const autoSwitch = useAutoSwitchToggle(program);
  return (
    <>
      <Row wrap>
        <ReminderToggle type="alert" {...alert} />
        <ReminderToggle type="autoSwitch" {...autoSwitch} />
      </Row>
      {alert.remarks}
      {autoSwitch.remarks}
    </>
  );
}

function ShowOnTv({ channelId }: { channelId: string }) {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { choose, sheet } = useDecoderChoice();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const decoder = await choose();
      if (!decoder) return;
      await showOnTv(services, decoder.id, channelId);
      showNotice('success', t('nowShowing', { decoder: decoder.name }));
    },
  });
  return (
    <>
      <Button
        look="secondary"
        icon={Tv}
        label={t('showOnTv')}
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && <InlineNotice tone="error" message={describeSwitchFailure(error)} />}
      {sheet}
    </>
  );
}
