import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { Chip } from '../../components/Chip';
import { formatDay } from '../../i18n/format';
import { space } from '../../theme';
import type { Span } from './timeAxis';

// Enough of the day before stays in view to show that there is one.
const PEEK = 40;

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
  );
});

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
