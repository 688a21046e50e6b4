import type { Program } from '@afterglow/core/guide/contract';
import { useRemindersByProgram } from '../../api/reminders';
import { Row } from '../../components/layout';
import { AccessNotice } from './AccessNotice';
import { AlertToggle } from './AlertToggle';
import { AutoSwitchToggle } from './AutoSwitchToggle';

export function ReminderActions({ program }: { program: Program }) {
  const { alert, autoSwitch } = useRemindersByProgram().get(program.id) ?? {};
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
