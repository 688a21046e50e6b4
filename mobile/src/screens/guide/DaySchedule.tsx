import { guideBlockAt } from '@afterglow/core/guide/blocks';
import type { Program } from '@afterglow/core/guide/contract';
import { endOf, phaseOf, startOf } from '@afterglow/core/guide/listings';
import { useQuery } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { guideQuery } from '../../api/guide';
import { useServices } from '../../app/services';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { PageList } from '../../components/PageList';
import { PageScroll } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatDuration, formatTime, joinDetails } from '../../i18n/format';
import { colors } from '../../theme';
import { ProgramRow } from '../program/ProgramRow';
import type { Span } from './timeAxis';

interface Props {
  channelId: string;
  day: Span;
  now: number;
}

/** One channel's day as a list, opened at what is on. */
export function DaySchedule({ channelId, day, now }: Props) {
  const { t } = useTranslation('guide');
  const { api } = useServices();
  const query = useQuery(
    guideQuery(api, guideBlockAt(day.from), guideBlockAt(day.to - 1), [channelId]),
  );
  const inDay = (program: Program) => endOf(program) > day.from && startOf(program) < day.to;
  const programs = query.data?.get(channelId)?.filter(inDay) ?? [];

  if (programs.length === 0) {
    return (
      <PageScroll>
        {query.isPending && <SkeletonRows count={7} />}
        {query.isError && <LoadFailure query={query} />}
        {query.isSuccess && (
          <EmptyState icon={CalendarOff} title={t('noData')} message={t('noDataHint')} />
        )}
      </PageScroll>
    );
  }

  const airing = programs.findIndex((program) => phaseOf(program, now) === 'airing');
  return (
    <PageList
      data={programs}
      initialScrollIndex={airing > 1 ? airing - 1 : undefined}
      renderItem={({ item }) => (
        <ProgramRow
          program={item}
          now={now}
          detail={joinDetails(formatDuration(endOf(item) - startOf(item)), item.category)}
          leading={
            <Text variant="label" color={colors.dim} style={styles.start}>
              {formatTime(item.start)}
            </Text>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start', marginTop: 2, fontVariant: ['tabular-nums'] },
});
