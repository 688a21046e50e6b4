import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A way into each kind of title and each category. */
export function BrowseChips({ categories }: { categories: string[] }) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  return (
    <>
      {(['movie', 'series'] as const).map((kind) => (
        <Chip key={kind} label={t(`filter.${kind}`)} onPress={() => navigate('Browse', { kind })} />
      ))}
      {categories.map((category) => (
        <Chip key={category} label={category} onPress={() => navigate('Browse', { category })} />
      ))}
    </>
  );
}
