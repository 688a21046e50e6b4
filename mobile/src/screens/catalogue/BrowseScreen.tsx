import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStorefront } from '../../api/titles';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { TitleResults } from './cards/TitleResults';

const KINDS = [undefined, 'movie', 'series'] as const;

/** Opened on a kind of title, its chips narrow by category; opened on anything else, by kind. */
export function BrowseScreen({ route: { params: opened } }: ScreenProps<'Browse'>) {
  const { t } = useTranslation('catalogue');
  const categories = useStorefront().data?.categories ?? [];
  const [kind, setKind] = useState(opened.kind);
  const [category, setCategory] = useState(opened.category);
  const [sort, setSort] = useState<'newest' | 'name'>('newest');

  return (
    <Screen>
      <TopBar title={opened.category ?? t(`filter.${opened.kind ?? 'allTitles'}`)}>
        <Chip
          label={t(`filter.${sort}`)}
          aria-label={t('filter.sortedBy', { order: t(`filter.${sort}`) })}
          leading={(ink) => <ArrowDownUp size={15} color={ink} />}
          onPress={() => setSort(sort === 'newest' ? 'name' : 'newest')}
        />
      </TopBar>
      <View style={styles.filters}>
        <ChipRow role="radiogroup" aria-label={t(opened.kind ? 'filter.category' : 'filter.kind')}>
          {opened.kind
            ? [undefined, ...categories].map((choice) => (
                <Chip
                  key={choice ?? ''}
                  label={choice ?? t('filter.all')}
                  selected={choice === category}
                  onPress={() => setCategory(choice)}
                />
              ))
            : KINDS.map((choice) => (
                <Chip
                  key={choice ?? ''}
                  label={t(`filter.${choice ?? 'all'}`)}
                  selected={choice === kind}
                  onPress={() => setKind(choice)}
                />
              ))}
        </ChipRow>
      </View>
      <TitleResults filter={{ kind, category, sort }} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: space.sm } });
