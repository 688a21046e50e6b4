import { StyleSheet, View } from 'react-native';
import { Pinned, Text } from '../../components/Text';
import { formatTime, formatWeekday } from '../../i18n/format';
import { colors, fonts, radius } from '../../theme';
import { Lane } from './Lane';
import { LOGO_COLUMN_WIDTH, POINTS_PER_MS, ticksIn } from './timeAxis';
import { useDrawnSpan, useShownTick } from './useDrawnSpan';
import type { TimeScroll } from './useTimeScroll';

const PILL_ROOM = 96;

/** Whether the now pill would cover a tick's label, which runs to the right of its tick. */
function underNowPill(tick: number, now: number) {
  const distance = (now - tick) * POINTS_PER_MS;
  return distance > -30 && distance < 88;
}

export function Ruler({ scroll, now }: { scroll: TimeScroll; now: number }) {
  const ticks = ticksIn(useDrawnSpan(scroll), scroll.axis);
  const shownTick = useShownTick(scroll);
  const placeOf = (moment: number) => (moment - scroll.axis.from) * POINTS_PER_MS;
  return (
    <Pinned>
      <View aria-hidden testID="guide-ruler" style={styles.ruler}>
        <View style={styles.corner}>
          <Text variant="badge" color={colors.dim}>
            {formatWeekday(shownTick)}
          </Text>
        </View>
        <Lane scroll={scroll}>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              color={colors.dim}
              style={[styles.tick, { left: placeOf(tick) }]}
            >
              {underNowPill(tick, now) ? ' ' : formatTime(tick)}
            </Text>
          ))}
          <View style={[styles.pillRoom, { left: placeOf(now) - PILL_ROOM / 2 }]}>
            <Text variant="caption" color={colors.inverse} style={styles.pill}>
              {formatTime(now)}
            </Text>
            <View style={styles.stem} />
          </View>
        </Lane>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  ruler: {
    height: 32,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  corner: { width: LOGO_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  tick: {
    position: 'absolute',
    top: 8,
    bottom: 0,
    paddingLeft: 8,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineMedium,
  },
  pillRoom: { position: 'absolute', bottom: 0, width: PILL_ROOM, alignItems: 'center' },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.ember,
    fontFamily: fonts.bold,
  },
  stem: { width: 2, height: 5, backgroundColor: colors.ember },
});
