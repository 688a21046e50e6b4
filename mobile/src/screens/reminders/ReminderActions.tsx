import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { useRemindersByProgram } from '../../api/reminders';
import { Row } from '../../components/layout';
import { AccessNotice } from './AccessNotice';
import { AlertToggle } from './AlertToggle';
import { AutoSwitchToggle } from './AutoSwitchToggle';
import { ShowOnTvButton } from './ShowOnTvButton';

export function ReminderActions({ program, now }: { program: Program; now: number }) {
  const { alert, autoSwitch } = useRemindersByProgram().get(program.id) ?? {};
  const phase = phaseOf(program, now);
  if (phase === 'ended') return null;
  if (phase === 'airing') return <ShowOnTvButton channelId={program.channelId} />;
  return (
    <>
      <Row wrap>
        <AlertToggle program={program} current={alert} />
        <AutoSwitchToggle program={program} current={autoSwitch} />
      </Row>
      {alert && <AccessNotice />}
    </>
  );
}
