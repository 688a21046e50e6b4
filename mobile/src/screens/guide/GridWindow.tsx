import type { Channel } from '@afterglow/core/channels/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {
  createContext,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { PageScroll } from '../../components/Screen';
import { colors } from '../../theme';
import { slotsIn, type Slot } from './slots';
import { LOGO_COLUMN_WIDTH, POINTS_PER_MS, type Span } from './timeAxis';
import { useDrawnSpan } from './useDrawnSpan';
import { useListings } from './useListings';
import { useScrollStep } from './useScrollStep';
import { spanInView, type TimeScroll } from './useTimeScroll';

const ROWS_PER_STEP = 8;

/** Gives a row the slots it should draw. Rows read it directly, so the list itself never re-renders. */
export const DrawnSlots = createContext<(channel: Channel) => Slot[]>(() => []);

/** The moment at the left edge of the view when the grid last stood still. */
export const RestingEdge = createContext(0);

interface Props {
  channels: Channel[];
  scroll: TimeScroll;
  scrollY: SharedValue<number>;
  rowHeight: number;
  children: ReactNode;
}

/** Follows both scroll positions, fetches what lies near them, and says when there is nothing. */
export function GridWindow({ channels, scroll, scrollY, rowHeight, children }: Props) {
  const { t } = useTranslation(['guide', 'common']);
  const span = useDrawnSpan(scroll);
  const restingEdge = useDeferredValue(
    scroll.axis.from + useScrollStep(scroll.restingOffset, 1) / POINTS_PER_MS,
  );
  const step = useScrollStep(scrollY, ROWS_PER_STEP * rowHeight);
  const rowsInView = Math.ceil(useWindowDimensions().height / rowHeight);
  const last = Math.min(channels.length - 1, (step + 1) * ROWS_PER_STEP + rowsInView);
  // A list that has just shrunk is still scrolled past its end.
  const first = Math.max(0, Math.min((step - 1) * ROWS_PER_STEP, last - rowsInView));
  const { slotsOfRow, failure } = useListings(channels, { first, last }, span);

  const slotsDuring = useCallback(
    (drawn: Span) => (channel: Channel) => slotsIn(slotsOfRow(channels.indexOf(channel)), drawn),
    [channels, slotsOfRow],
  );
  const [firstView] = useState(() => spanInView(scroll));
  const latestSlots = useMemo(() => slotsDuring(span), [slotsDuring, span]);
  // Deferred, so that new cells give way to the scrolling, and those out of view to the first paint.
  const deferredSlots = useDeferredValue(latestSlots, slotsDuring(firstView));
  // Slots that were laid out for other channels would show the new ones as having no listings.
  const drawnSlots = useDeferredValue(channels) === channels ? deferredSlots : latestSlots;
  const anySlot = (test: (slot: Slot) => boolean) =>
    channels.slice(first, last + 1).some((channel) => drawnSlots(channel).some(test));

  const failed = failure && anySlot(({ content }) => content === 'loading');
  const loading = !failed && !anySlot(({ content }) => content !== 'loading');
  const empty = !anySlot(({ content }) => content !== 'gap');

  return (
    <View style={styles.window}>
      <DrawnSlots value={drawnSlots}>
        <RestingEdge value={restingEdge}>{children}</RestingEdge>
      </DrawnSlots>
      {loading && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.spoken}
        />
      )}
      {(failed || empty) && (
        <PageScroll style={styles.cover}>
          {failed ? (
            <LoadFailure query={failure} />
          ) : (
            <EmptyState icon={CalendarOff} title={t('noData')} message={t('noDataHint')} />
          )}
        </PageScroll>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  spoken: { ...StyleSheet.absoluteFill, left: LOGO_COLUMN_WIDTH, zIndex: -1 },
  cover: {
    ...StyleSheet.absoluteFill,
    left: LOGO_COLUMN_WIDTH,
    backgroundColor: colors.page,
  },
});
