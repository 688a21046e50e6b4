import type { Storefront } from '@afterglow/core/catalogue/contract';
import { useScrollToTop } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStorefront } from '../../api/titles';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout';
import { PageScroll, Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors, PINNED_TEXT_SCALE, radius, space, TOUCH_TARGET } from '../../theme';
import { BrowseChips } from './BrowseChips';
import { SkeletonCards } from './cards/CardGrid';
import { PosterRow } from './cards/CardRow';
import { ContinueWatching } from './ContinueWatching';
import { Hero, useHeroHeight } from './Hero';

function SearchButton() {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  return (
    <Touchable onPress={() => navigate('TitleSearch')} style={styles.search}>
      <Search size={18} color={colors.dim} />
      <Text
        color={colors.dim}
        numberOfLines={1}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.searchLabel}
      >
        {t('search')}
      </Text>
    </Touchable>
  );
}

function Shelves({ hero, categories, rows }: Storefront) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);
  // FlashLists inside a FlashList overflow React's update depth if they mount on a hidden screen.
  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={({ category }) => category ?? ''}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      ListHeaderComponent={
        <Column style={styles.header}>
          <SearchButton />
          <ChipRow>
            <BrowseChips categories={categories} />
          </ChipRow>
          <Hero titles={hero} />
          <ContinueWatching />
        </Column>
      }
      renderItem={({ item: { category, titles } }) => (
        <PosterRow
          heading={category ?? t('newReleases')}
          titles={titles}
          onSeeAll={() => navigate('Browse', { category: category ?? undefined })}
        />
      )}
    />
  );
}

function Store() {
  const { t } = useTranslation('catalogue');
  const query = useStorefront();
  const heroHeight = useHeroHeight();

  if (query.data?.rows.length) return <Shelves {...query.data} />;
  if (query.isPending) {
    return (
      <>
        <Column style={styles.header}>
          <SearchButton />
          <Skeleton style={styles.skeletonChips} />
          <Skeleton style={{ height: heroHeight, marginHorizontal: space.gutter }} />
        </Column>
        <SkeletonCards rows={2} />
      </>
    );
  }
  return (
    <PageScroll>
      {query.data ? (
        <EmptyState icon={Clapperboard} title={t('emptyStore')} message={t('emptyStoreHint')}>
          <Button
            compact
            label={t('checkAgain')}
            busy={query.isFetching}
            onPress={() => query.refetch()}
          />
        </EmptyState>
      ) : (
        <LoadFailure query={query} />
      )}
    </PageScroll>
  );
}

export function CatalogueScreen() {
  const { t } = useTranslation(['common', 'catalogue']);
  const { navigate } = useAppNavigation();
  return (
    <Screen>
      <TopBar leading="mark" title={t('tabs.Catalogue')}>
        <IconButton
          icon={LibraryBig}
          label={t('catalogue:library.title')}
          onPress={() => navigate('Library')}
        />
      </TopBar>
      <Store />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.xs },
  search: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  searchLabel: { flex: 1 },
  skeletonChips: {
    height: 36,
    marginVertical: space.xs,
    marginHorizontal: space.gutter,
    borderRadius: radius.pill,
  },
});
