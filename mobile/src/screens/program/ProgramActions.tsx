import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { useChannel } from '../../api/channels';
import { Column, Row } from '../../components/layout';
import { space } from '../../theme';
import { RecordButton } from '../recordings/RecordButton';
import { ReminderActions } from '../reminders/ReminderActions';
import { ShowOnTvButton } from '../reminders/ShowOnTvButton';
import { buttonPair } from './buttonPair';
import { WatchActions } from './WatchActions';

/** What a viewer most likely came for is first: to watch, or else to plan. */
export function ProgramActions({ program, now }: { program: Program; now: number }) {
  const { channelId } = program;
  const channel = useChannel(channelId);
  const phase = phaseOf(program, now);
  const watchActions = channel && <WatchActions channel={channel} program={program} now={now} />;
  return (
    <Column style={{ marginTop: space.xs }}>
      {phase !== 'coming' && watchActions}
      {phase === 'airing' ? (
        <Row wrap>
          <ShowOnTvButton channelId={channelId} style={buttonPair.first} />
          <RecordButton program={program} now={now} buttonStyle={buttonPair.second} />
        </Row>
      ) : (
        <RecordButton program={program} now={now} />
      )}
      {phase === 'coming' && <ReminderActions program={program} />}
      {phase === 'coming' && watchActions}
    </Column>
  );
}
