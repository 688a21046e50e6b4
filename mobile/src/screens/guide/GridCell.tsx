import type { Program } from '@afterglow/core/guide/contract';
import type { Phase } from '@afterglow/core/guide/listings';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type ScaledSize } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTime, formatTimeSpan } from '../../i18n/format';
import { colors, radius, space } from '../../theme';
import { describeMarks, MarkIcons, type Mark } from '../program/marks';
import { useOpenProgram } from '../program/useOpenProgram';
import { POINTS_PER_MS, type Span } from './timeAxis';
import type { TimeScroll } from './useTimeScroll';

const MAX_CELL_TEXT_SCALE = 1.5;

export const cellTextScale = ({ fontScale }: ScaledSize) =>
  Math.min(fontScale, MAX_CELL_TEXT_SCALE);

const GAP = 2;
const PADDING = { paddingLeft: 10, paddingRight: space.xs };
const LETTER_WIDTH = { title: 7.5, times: 6.2 };
const MARK_WIDTH = 15;
const NARROWEST_LABEL = 28;
const NARROWEST_STUCK_LABEL = 52;
const NARROWEST_GAP_LABEL = 110;

interface CellProps extends Span {
  scroll: TimeScroll;
  /** Later than `from` for a cell that has come to rest partly under the logos. */
  shownFrom: number;
}

const placeOf = ({ from, to, scroll }: CellProps) => ({
  left: (from - scroll.axis.from) * POINTS_PER_MS,
  width: Math.max(1, (to - from) * POINTS_PER_MS - GAP),
});

function labelWidthOf(cell: CellProps) {
  const { width } = placeOf(cell);
  const shown = width - (cell.shownFrom - cell.from) * POINTS_PER_MS;
  return shown < NARROWEST_STUCK_LABEL ? width : shown;
}

/** Judged by the number of letters, since measuring text would take a second layout. */
function fits(text: string, letterWidth: number, labelWidth: number) {
  const room = labelWidth - PADDING.paddingLeft - PADDING.paddingRight;
  return text.length * letterWidth * cellTextScale(Dimensions.get('window')) <= room;
}

/**
 * Stays at the left edge of the view while its cell scrolls out under the logos. Its words are
 * fitted to what is left of the cell only at rest, so that scrolling lays out no text.
 */
function StickyLabel({ children, ...cell }: CellProps & { children: ReactNode }) {
  const { left, width } = placeOf(cell);
  const { offset } = cell.scroll;
  const stuck = useAnimatedStyle(() => {
    const furthest = Math.max(0, width - NARROWEST_STUCK_LABEL);
    const translateX = clamp(offset.get() - left, 0, width);
    return { opacity: translateX > furthest ? 0 : 1, transform: [{ translateX }] };
  });
  return (
    <Animated.View style={[styles.label, { width: labelWidthOf(cell) }, stuck]}>
      {children}
    </Animated.View>
  );
}

interface ProgramCellProps extends CellProps {
  program: Program;
  channelName: string;
  phase: Phase;
  marks: Mark[];
}

export const ProgramCell = memo(function ProgramCell({
  program,
  channelName,
  phase,
  marks,
  ...cell
}: ProgramCellProps) {
  const openProgram = useOpenProgram();
  const place = placeOf(cell);
  const times = formatTimeSpan(program);
  const labelWidth = labelWidthOf(cell);
  const timesFit = fits(times, LETTER_WIDTH.times, labelWidth - marks.length * MARK_WIDTH);
  const wraps = program.title
    .split(' ')
    .every((word) => fits(word, LETTER_WIDTH.title, labelWidth));
  const { touchScrolled } = cell.scroll;

  function open() {
    if (!touchScrolled.get()) openProgram(program);
    touchScrolled.set(false);
  }

  return (
    <Touchable
      aria-label={[program.title, times, channelName, ...describeMarks(marks)].join(', ')}
      onPress={open}
      style={[styles.cell, styles[phase], place]}
    >
      {place.width >= NARROWEST_LABEL && (
        <StickyLabel {...cell}>
          <Text
            variant="label"
            color={phase === 'ended' ? colors.muted : colors.text}
            numberOfLines={wraps ? 2 : 1}
            maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
          >
            {program.title}
          </Text>
          <MarkIcons marks={marks}>
            <Text
              variant="caption"
              color={phase === 'airing' ? colors.dim : colors.muted}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
            >
              {timesFit ? times : formatTime(program.start)}
            </Text>
          </MarkIcons>
        </StickyLabel>
      )}
    </Touchable>
  );
});

export const BlankCell = memo(function BlankCell({
  kind,
  ...cell
}: CellProps & { kind: 'gap' | 'loading' }) {
  const place = placeOf(cell);
  return (
    <View style={[styles.cell, styles[kind], place]}>
      {kind === 'gap' && place.width >= NARROWEST_GAP_LABEL && (
        <StickyLabel {...cell}>
          <Text variant="caption" color={colors.muted} numberOfLines={1}>
            {t('guide:gap')}
          </Text>
        </StickyLabel>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: GAP,
    bottom: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.cell,
  },
  coming: { backgroundColor: colors.tile },
  airing: { backgroundColor: colors.onAir },
  ended: { backgroundColor: colors.panel },
  loading: { backgroundColor: colors.skeleton },
  gap: { borderWidth: 1, borderColor: colors.skeleton },
  label: { gap: 2, ...PADDING },
});
