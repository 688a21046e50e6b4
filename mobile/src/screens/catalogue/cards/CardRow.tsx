import type { Title } from '@afterglow/core/catalogue/contract';
import { clamp } from '@afterglow/core/numbers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ClampedText } from '../../../components/ClampedText';
import { Row } from '../../../components/layout';
import { List } from '../../../components/List';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsPhone } from '../../../hooks/useIsPhone';
import { colors, space, TOUCH_TARGET } from '../../../theme';
import { PosterCard } from './PosterCard';

/** Each card has half the gap on either side. */
export const HALF_CARD_GAP = 5;

interface Heading {
  heading: string;
  onSeeAll?(): void;
}

interface Props<Item> extends Heading {
  items: Item[];
  renderCard(item: Item): ReactElement;
}

/** A heading over cards that scroll sideways, from edge to edge. Without cards it vanishes. */
export function CardRow<Item extends { id: string }>(props: Props<Item>) {
  const { heading, onSeeAll, items, renderCard } = props;
  const { t } = useTranslation('catalogue');
  if (items.length === 0) return null;
  return (
    <View role="group" aria-label={heading} style={styles.row}>
      <Row style={styles.header}>
        <ClampedText role="heading" variant="heading" lines={1} style={styles.heading}>
          {heading}
        </ClampedText>
        {onSeeAll && (
          <Touchable aria-label={t('seeAllOf', { heading })} onPress={onSeeAll} style={styles.all}>
            <Text variant="label" color={colors.dim}>
              {t('seeAll')}
            </Text>
            <ChevronRight size={16} color={colors.dim} />
          </Touchable>
        )}
      </Row>
      <List
        horizontal
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

export function usePosterWidth() {
  const { fontScale } = useWindowDimensions();
  const usual = useIsPhone() ? 108 : 140;
  return usual * clamp(fontScale, 1, 1.5);
}

export function PosterRow({ titles, ...heading }: Heading & { titles: Title[] }) {
  const width = usePosterWidth();
  return (
    <CardRow
      {...heading}
      items={titles}
      renderCard={(title) => <PosterCard title={title} style={{ width }} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.md },
  header: { minHeight: TOUCH_TARGET, paddingLeft: space.gutter, paddingRight: space.md },
  heading: { flex: 1 },
  all: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  cards: { paddingHorizontal: space.gutter - HALF_CARD_GAP },
  card: { paddingHorizontal: HALF_CARD_GAP },
});
