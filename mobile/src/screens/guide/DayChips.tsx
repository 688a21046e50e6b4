import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Chip } from '../../components/Chip';
import { Shade } from '../../components/Shade';
import { formatDay } from '../../i18n/format';
import { space } from '../../theme';
import type { Span } from './timeAxis';

// Enough of the day before stays in view to show that there is one.
const PEEK = 20;

const FADED_EDGES = [
  { offset: 0, opacity: 1 },
  { offset: 0.04, opacity: 0 },
  { offset: 0.88, opacity: 0 },
  { offset: 1, opacity: 1 },
];

interface Props {
  days: Span[];
  now: number;
  selected: Span | undefined;
  onSelect(day: Span): void;
}

export const DayChips = memo(function DayChips({ days, now, selected, onSelect }: Props) {
  const { t } = useTranslation('guide');
  const strip = useRef<ScrollView>(null);
  const places = useRef<LayoutRectangle[]>([]);
  const selectedIndex = days.findIndex((day) => day === selected);

  useEffect(() => {
    const place = places.current[selectedIndex];
    if (place) strip.current?.scrollTo({ x: Math.max(0, place.x - PEEK) });
  }, [selectedIndex]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={strip}
        horizontal
        role="radiogroup"
        aria-label={t('day')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {days.map((day, index) => (
          <Chip
            key={index}
            label={formatDay(day.from, now)}
            selected={index === selectedIndex}
            onPress={() => onSelect(day)}
            onLayout={({ nativeEvent: { layout } }) => {
              places.current[index] = layout;
              if (index === selectedIndex)
                strip.current?.scrollTo({ x: Math.max(0, layout.x - PEEK), animated: false });
            }}
          />
        ))}
      </ScrollView>
      <Shade sideways stops={FADED_EDGES} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flex: 1 },
  chips: { gap: space.sm, paddingLeft: space.gutter, paddingRight: 3 * space.gutter },
});
