import { useTranslation } from 'react-i18next';
import { useOtherShowings } from '../../api/guide';
import { Column } from '../../components/layout';
import { SectionLabel } from '../../components/ListGroup';
import { space } from '../../theme';
import { Showing } from './ProgramRow';

const MOST_SHOWN = 3;

export function OtherShowings({ programId, now }: { programId: string; now: number }) {
  const { t } = useTranslation('guide');
  const { data: showings = [] } = useOtherShowings(programId);
  if (showings.length === 0) return null;
  return (
    <Column style={{ marginTop: space.sm }}>
      <SectionLabel>{t('otherShowings')}</SectionLabel>
      {showings.slice(0, MOST_SHOWN).map((showing) => (
        <Showing key={showing.id} program={showing} now={now} />
      ))}
    </Column>
  );
}
