import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStorefront } from '../../api/titles';
import { Screen, usePageEndPadding } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { useSearchTerm } from '../../hooks/useSearchTerm';
import { space } from '../../theme';
import { BrowseChips } from './BrowseChips';
import { PosterRow } from './cards/CardRow';
import { TitleResults } from './cards/TitleResults';

const SUGGESTED_CATEGORIES = 12;

function Suggestions() {
  const { t } = useTranslation('catalogue');
  const { categories = [], rows = [] } = useStorefront().data ?? {};
  const paddingBottom = usePageEndPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    >
      <View style={styles.chips}>
        <BrowseChips categories={categories.slice(0, SUGGESTED_CATEGORIES)} />
      </View>
      <PosterRow heading={t('newReleases')} titles={rows[0]?.titles ?? []} />
    </ScrollView>
  );
}

export function TitleSearchScreen() {
  const { t } = useTranslation('catalogue');
  const [typed, setTyped] = useState('');
  const q = useSearchTerm(typed);
  return (
    <Screen>
      <TopBar>
        <SearchField label={t('search')} value={typed} onChange={setTyped} />
      </TopBar>
      {q === null ? <Suggestions /> : <TitleResults filter={{ q }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
