import type { TitleFilter } from '@afterglow/core/catalogue/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTitles } from '../../../api/titles';
import { EmptyState, LoadFailure } from '../../../components/EmptyState';
import { PageScroll } from '../../../components/Screen';
import { colors } from '../../../theme';
import { CardGrid, SkeletonCards } from './CardGrid';
import { PosterCard } from './PosterCard';

/** The titles that pass a filter, fetched a page at a time as the viewer scrolls. */
export function TitleResults({ filter }: { filter: TitleFilter }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const query = useTitles(filter);
  const { data: titles, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;

  if (query.isPending || (query.isPlaceholderData && !titles?.length)) return <SkeletonCards />;
  if (!titles?.[0]) {
    const hint = t(filter.q ? 'noMatchesHint' : 'noTitlesHint');
    return (
      // Kept at the top, clear of the keyboard.
      <PageScroll contentContainerStyle={{ flexGrow: 0 }}>
        {titles ? (
          <EmptyState icon={SearchX} title={t('noTitles')} message={hint} />
        ) : (
          <LoadFailure query={query} />
        )}
      </PageScroll>
    );
  }

  const nextPage = isFetchNextPageError ? (
    <LoadFailure query={{ error: query.error, isFetching, refetch: fetchNextPage }} />
  ) : (
    <ActivityIndicator aria-label={t('common:loading')} color={colors.ember} />
  );
  return (
    <CardGrid
      // Other results start from their top.
      key={titles[0].id}
      items={titles}
      renderCard={(title) => <PosterCard title={title} nameLines={2} />}
      onEndReached={() => hasNextPage && !isFetchNextPageError && fetchNextPage()}
      ListFooterComponent={hasNextPage ? nextPage : null}
    />
  );
}
