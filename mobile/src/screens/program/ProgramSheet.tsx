import { SECOND } from '@afterglow/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '../../api/ApiError';
import { useProgram } from '../../api/guide';
import { LoadFailure } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { SheetFrame } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { OtherShowings } from './OtherShowings';
import { ProgramActions } from './ProgramActions';
import { ProgramFacts } from './ProgramFacts';
import { ProgramHeading } from './ProgramHeading';

export function ProgramSheet({ route, navigation }: ScreenProps<'Program'>) {
  const { t } = useTranslation('guide');
  const now = useNow(10 * SECOND);
  const focused = useIsFocused();
  const query = useProgram(route.params.programId);
  const { data: program } = query;
  const gone = refusalCodeOf(query.error) === 'not_found';

  if (!program || gone) {
    return (
      <SheetFrame title={program?.title ?? t('program')} onClose={navigation.goBack}>
        {query.isPending && <SkeletonRows count={3} height={52} />}
        {gone && <InlineNotice tone="info" message={t('programGone')} />}
        {query.isError && !gone && <LoadFailure query={query} />}
      </SheetFrame>
    );
  }

  return (
    <SheetFrame
      key={program.id}
      covered={!focused}
      title={program.title}
      header={<ProgramHeading program={program} now={now} />}
      onClose={navigation.goBack}
    >
      <ProgramFacts program={program} now={now} />
      <ProgramActions program={program} now={now} />
      <OtherShowings programId={program.id} now={now} />
    </SheetFrame>
  );
}
