import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../../components/layout';
import { List } from '../../../components/List';
import { SectionLabel } from '../../../components/ListGroup';
import { usePageEndPadding } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { space } from '../../../theme';
import { HALF_CARD_GAP, usePosterWidth } from './CardRow';
import { POSTER_RATIO } from './PosterCard';

function useColumnCount() {
  const cardWidth = usePosterWidth() + 2 * HALF_CARD_GAP;
  return Math.max(2, Math.floor(useWindowDimensions().width / cardWidth));
}

type ListProps = Pick<FlashListProps<unknown>, 'onEndReached' | 'ListFooterComponent'>;

interface Props<Item> extends ListProps {
  /** A string among them is a heading, on a line of its own. */
  items: (Item | string)[];
  renderCard(item: Item): ReactElement;
}

/** A page of poster-shaped cards, in as many columns as fit. */
export function CardGrid<Item extends { id: string }>({ items, renderCard, ...list }: Props<Item>) {
  const columns = useColumnCount();
  const paddingBottom = usePageEndPadding();
  return (
    <List
      data={items}
      numColumns={columns}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => (layout.span = typeof item === 'string' ? columns : 1)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionLabel>{item}</SectionLabel>
          </View>
        ) : (
          <View style={styles.cell}>{renderCard(item)}</View>
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={2}
      contentContainerStyle={{ ...styles.grid, paddingBottom }}
      {...list}
    />
  );
}

export function SkeletonCards({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const columns = useColumnCount();
  return (
    <Row accessible wrap role="progressbar" aria-label={t('loading')} gap={0} style={styles.grid}>
      {Array.from({ length: rows * columns }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${99.9 / columns}%` }]}>
          <Skeleton style={{ aspectRatio: POSTER_RATIO }} />
          <Skeleton style={styles.skeletonName} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: space.md, paddingHorizontal: space.gutter - HALF_CARD_GAP },
  heading: { paddingHorizontal: HALF_CARD_GAP, paddingTop: space.sm, paddingBottom: space.md },
  cell: { paddingHorizontal: HALF_CARD_GAP, paddingBottom: space.gutter },
  skeletonName: { width: '80%', height: 12, marginVertical: space.md },
});
