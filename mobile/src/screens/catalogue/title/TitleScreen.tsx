import type { Title, TitleDetail } from '@afterglow/core/catalogue/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refusalCodeOf } from '../../../api/ApiError';
import { useTitle, useTitles } from '../../../api/titles';
import { Badge } from '../../../components/Badge';
import { LoadFailure } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/layout';
import { Ornament } from '../../../components/Ornament';
import { PageScroll, Screen } from '../../../components/Screen';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { colors, CONTENT_MAX_WIDTH, space } from '../../../theme';
import { PosterRow } from '../cards/CardRow';
import { Poster } from '../cards/PosterCard';
import { TitleName } from '../TitleName';
import { lengthOf } from '../wording';
import { BackdropPage } from './BackdropPage';
import { Episodes } from './Episodes';
import { TitleActions } from './TitleActions';

const RELATED_TITLES = 12;

function Masthead({ title }: { title: Title }) {
  const { t } = useTranslation('catalogue');
  const { name, ageLimit: age } = title;
  return (
    <Row gap={space.gutter} style={styles.masthead}>
      <Ornament>
        <Poster title={title} style={styles.poster} />
      </Ornament>
      <Column grow gap={6}>
        <TitleName name={name} />
        <Text variant="detail" color={colors.dim}>
          {joinDetails(t(`kind.${title.kind}`), title.year, lengthOf(title))}
        </Text>
        <Row wrap gap={6}>
          {age !== null && (
            <Badge tone="brand" label={age ? t('ageLimit', { age }) : t('allAges')} />
          )}
          {title.category.map((category) => (
            <Badge key={category} label={category} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

function Credit({ label, names }: { label: string; names: string[] }) {
  if (names.length === 0) return null;
  return (
    <Text variant="detail" color={colors.muted}>
      {`${label}: `}
      <Text variant="detail" color={colors.soft}>
        {names.join(', ')}
      </Text>
    </Text>
  );
}

function MoreLikeThis({ title }: { title: Title }) {
  const { t } = useTranslation('catalogue');
  const { data = [] } = useTitles({ category: title.category[0] });
  const shared = (other: Title) => other.category.filter((name) => title.category.includes(name));
  const related = data
    .filter(({ id }) => id !== title.id)
    .sort((a, b) => shared(b).length - shared(a).length);
  return <PosterRow heading={t('moreLikeThis')} titles={related.slice(0, RELATED_TITLES)} />;
}

function Details({ title }: { title: TitleDetail }) {
  const { t } = useTranslation('catalogue');
  return (
    <BackdropPage title={title}>
      <Column gap={space.lg} style={styles.body}>
        <Masthead title={title} />
        <TitleActions title={title} />
        <Column>
          {!!title.synopsis && <Text color={colors.soft}>{title.synopsis}</Text>}
          <Credit label={t('cast')} names={title.cast} />
          <Credit label={t('directors')} names={title.directors} />
        </Column>
        {title.seasons.length > 0 && <Episodes title={title} />}
      </Column>
      {title.category.length > 0 && <MoreLikeThis title={title} />}
    </BackdropPage>
  );
}

/** Given an episode, it shows that episode's series. */
function TitlePage({ titleId }: { titleId: string }) {
  const query = useTitle(titleId);
  if (query.data?.seriesId) return <TitlePage titleId={query.data.seriesId} />;
  if (query.data && refusalCodeOf(query.error) !== 'not_found')
    return <Details title={query.data} />;
  return (
    <>
      <TopBar />
      <PageScroll>
        {query.isError ? (
          <LoadFailure query={query} />
        ) : (
          <>
            <Skeleton style={styles.skeletonArt} />
            <SkeletonRows count={3} height={52} />
          </>
        )}
      </PageScroll>
    </>
  );
}

export function TitleScreen({ route }: ScreenProps<'Title'>) {
  return (
    <Screen>
      <TitlePage titleId={route.params.titleId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { maxWidth: CONTENT_MAX_WIDTH, padding: space.gutter, paddingTop: 0 },
  masthead: { alignItems: 'flex-end' },
  poster: { width: 104 },
  skeletonArt: { height: 290 },
});
