import type { Entitlement, SaleType } from '@afterglow/core/catalogue/sales-contract';
import LibraryBig from 'lucide-react-native/icons/library-big';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../api/entitlements';
import { Button } from '../../components/Button';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { Row } from '../../components/layout';
import { OpenTabButton } from '../../components/OpenTabButton';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { joinDetails } from '../../i18n/format';
import { requireSignIn } from '../../session/requireSignIn';
import { space } from '../../theme';
import { CardGrid, SkeletonCards } from './cards/CardGrid';
import { PosterCard } from './cards/PosterCard';
import { TimeLeft } from './TimeLeft';

function Holdings({ library, now }: { library: Entitlement[]; now: number }) {
  const { t } = useTranslation('catalogue');
  function section(heading: string, type: SaleType) {
    const held = library.filter((entitlement) => entitlement.type === type);
    return held.length > 0 ? [joinDetails(heading, held.length), ...held] : [];
  }
  return (
    <CardGrid<Entitlement>
      items={[...section(t('library.rentals'), 'rent'), ...section(t('library.purchases'), 'buy')]}
      renderCard={(held) => (
        <PosterCard title={held.title} nameLines={2}>
          {held.type === 'rent' ? (
            <Row style={styles.timeLeft}>
              <TimeLeft rental={held} now={now} />
            </Row>
          ) : undefined}
        </PosterCard>
      )}
    />
  );
}

function NoHoldings({ query }: Pick<ReturnType<typeof useLibrary>, 'query'>) {
  const { t } = useTranslation(['catalogue', 'common']);
  if (!query.isEnabled) {
    return (
      <EmptyState icon={LogIn} title={t('library.signedOut')} message={t('library.signedOutHint')}>
        <Button compact label={t('common:signIn')} onPress={() => requireSignIn()} />
      </EmptyState>
    );
  }
  if (query.isError) return <LoadFailure query={query} />;
  return (
    <EmptyState icon={LibraryBig} title={t('library.empty')} message={t('library.emptyHint')}>
      <OpenTabButton tab="Catalogue" />
    </EmptyState>
  );
}

function Contents() {
  const { query, library, now } = useLibrary();
  if (library.length > 0) return <Holdings library={library} now={now} />;
  if (query.isLoading) return <SkeletonCards rows={2} />;
  return (
    <PageScroll>
      <NoHoldings query={query} />
    </PageScroll>
  );
}

export function LibraryScreen() {
  const { t } = useTranslation('catalogue');
  return (
    <Screen>
      <TopBar title={t('library.title')} />
      <Contents />
    </Screen>
  );
}

const styles = StyleSheet.create({ timeLeft: { marginTop: space.xxs } });
