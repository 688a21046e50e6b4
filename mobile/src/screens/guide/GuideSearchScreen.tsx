import { MINUTE } from '@afterglow/core/time';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgramSearch } from '../../api/guide';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { PageList } from '../../components/PageList';
import { PageScroll, Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useNow } from '../../hooks/useNow';
import { useSearchTerm } from '../../hooks/useSearchTerm';
import { Showing } from '../program/ProgramRow';

export function GuideSearchScreen() {
  const { t } = useTranslation('guide');
  const now = useNow(MINUTE);
  const [typed, setTyped] = useState('');
  const term = useSearchTerm(typed);
  const search = useProgramSearch(term);

  function whyNoResults() {
    if (term === null)
      return <EmptyState icon={Search} title={t('searchPrompt')} message={t('searchHint')} />;
    if (search.isError) return <LoadFailure query={search} />;
    if (!search.data || search.isPlaceholderData) return <SkeletonRows />;
    return <EmptyState icon={SearchX} title={t('noResults')} message={t('noResultsHint')} />;
  }

  return (
    <Screen>
      <TopBar>
        <SearchField label={t('search')} value={typed} onChange={setTyped} />
      </TopBar>
      {term !== null && search.data?.length ? (
        <PageList
          key={search.data[0]?.id}
          data={search.data}
          renderItem={({ item }) => <Showing program={item} now={now} />}
        />
      ) : (
        // Kept at the top, clear of the keyboard.
        <PageScroll contentContainerStyle={{ flexGrow: 0 }}>{whyNoResults()}</PageScroll>
      )}
    </Screen>
  );
}
