import type { Program } from '@afterglow/core/guide/contract';
import { useTranslation } from 'react-i18next';
import { useChannel } from '../../api/channels';
import { useOtherShowings } from '../../api/guide';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column } from '../../components/layout';
import { SectionLabel } from '../../components/ListGroup';
import { formatDayAndTime } from '../../i18n/format';
import { space } from '../../theme';
import { ProgramRow } from './ProgramRow';

const MOST_SHOWN = 3;

function OtherShowing({ program, now }: { program: Program; now: number }) {
  const channel = useChannel(program.channelId);
  return (
    <ProgramRow
      program={program}
      now={now}
      leading={channel && <ChannelLogo channel={channel} size={40} />}
      heading={formatDayAndTime(program.start, now)}
      detail={channel?.name ?? ''}
    />
  );
}

export function OtherShowings({ programId, now }: { programId: string; now: number }) {
  const { t } = useTranslation('guide');
  const { data: showings = [] } = useOtherShowings(programId);
  if (showings.length === 0) return null;
  return (
    <Column style={{ marginTop: space.sm }}>
      <SectionLabel>{t('otherShowings')}</SectionLabel>
      {showings.slice(0, MOST_SHOWN).map((showing) => (
        <OtherShowing key={showing.id} program={showing} now={now} />
      ))}
    </Column>
  );
}
