import type { Channel } from '@afterglow/core/channels/contract';
import { MINUTE } from '@afterglow/core/time';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { List } from '../../components/List';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import { useMarks } from '../program/marks';
import { cellTextScale } from './GridCell';
import { GridDays } from './GridDays';
import { GridRow } from './GridRow';
import { GridWindow } from './GridWindow';
import { Lane } from './Lane';
import { Ruler } from './Ruler';
import { LOGO_COLUMN_WIDTH, POINTS_PER_MS, spanOfAll } from './timeAxis';
import { useGuideDays } from './useGuideDays';
import { useTimeScroll } from './useTimeScroll';

const ROW_HEIGHT = 64;

/** Left alone, the list draws and measures its first rows two at a time. */
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 24 };

interface Props {
  channels: Channel[];
  barWith(days: ReactNode): ReactNode;
}

export function Grid({ channels, barWith }: Props) {
  const now = useNow(MINUTE);
  const days = useGuideDays(now);
  const axis = useMemo(() => spanOfAll(days), [days]);
  const { scroll, pan, ...steering } = useTimeScroll(axis, now);
  const marksOf = useMarks();
  const scrollY = useSharedValue(0);
  const list = useRef<FlashListRef<Channel>>(null);
  useScrollToTop(list);

  const height = Math.round(ROW_HEIGHT * Math.max(1, 0.9 * cellTextScale(useWindowDimensions())));
  const drawDistance = useDeferredValue(2 * height, 0);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Channel>) => (
      <GridRow channel={item} height={height} scroll={scroll} now={now} marksOf={marksOf} />
    ),
    [height, marksOf, now, scroll],
  );

  return (
    <>
      {barWith(<GridDays days={days} now={now} scroll={scroll} {...steering} />)}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} testID="guide-grid" style={styles.grid}>
          <Ruler scroll={scroll} now={now} />
          <GridWindow channels={channels} scroll={scroll} scrollY={scrollY} rowHeight={height}>
            <Lane aria-hidden scroll={scroll} style={styles.behindRows}>
              <View style={[styles.nowLine, { left: (now - axis.from) * POINTS_PER_MS - 1 }]} />
            </Lane>
            <List
              ref={list}
              data={channels}
              renderItem={renderRow}
              drawDistance={drawDistance}
              overrideProps={A_SCREENFUL_AT_ONCE}
              onScroll={({ nativeEvent }) => scrollY.set(nativeEvent.contentOffset.y)}
            />
          </GridWindow>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  behindRows: { ...StyleSheet.absoluteFill, left: LOGO_COLUMN_WIDTH },
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.ember,
  },
});
