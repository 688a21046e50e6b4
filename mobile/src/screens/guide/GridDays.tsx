import { set } from 'date-fns/set';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { colors, space } from '../../theme';
import { DayChips } from './DayChips';
import { contains, POINTS_PER_MS, type Span } from './timeAxis';
import { useShownTick } from './useDrawnSpan';
import { LEAD, spanInView, type TimeScroll } from './useTimeScroll';

interface Props {
  days: Span[];
  now: number;
  scroll: TimeScroll;
  scrollTo(moment: number): void;
  scrollToNow(): void;
}

/** The day chips and the Now button, following and steering the grid. */
export function GridDays({ days, now, scroll, scrollTo, scrollToNow }: Props) {
  const { t } = useTranslation('guide');
  const shownTick = useShownTick(scroll);
  // The programs are painted first.
  const chipDays = useDeferredValue(days, []);

  const showSameTimeOn = useCallback(
    (day: Span) => {
      const shown = new Date(spanInView(scroll).from + LEAD / POINTS_PER_MS);
      scrollTo(set(day.from, { hours: shown.getHours(), minutes: shown.getMinutes() }).getTime());
    },
    [scroll, scrollTo],
  );

  return (
    <Row gap={0}>
      <DayChips
        days={chipDays}
        now={now}
        selected={chipDays.find((day) => contains(day, shownTick))}
        onSelect={showSameTimeOn}
      />
      <Chip
        label={t('now')}
        leading={() => <LocateFixed size={15} color={colors.ember} />}
        onPress={scrollToNow}
        style={styles.now}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  now: { marginLeft: space.xs, marginRight: space.gutter },
});
