import type { Title, TitleDetail } from '@afterglow/core/catalogue/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useTitle, useTitles } from '../../../api/titles';
import { Badge } from '../../../components/Badge';
import { LoadFailure } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { PageScroll, Screen, usePageEndPadding } from '../../../components/Screen';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { colors, CONTENT_MAX_WIDTH, space } from '../../../theme';
import { Backdrop } from '../Backdrop';
import { PosterRow } from '../cards/CardRow';
import { Poster } from '../cards/PosterCard';
import { lengthOf } from '../wording';
import { Episodes } from './Episodes';
import { TitleActions } from './TitleActions';

const RELATED_TITLES = 12;

function Masthead({ title }: { title: Title }) {
  const { t } = useTranslation('catalogue');
  const { width, fontScale } = useWindowDimensions();
  const { name, ageLimit: age } = title;
  const roomForDisplayType = name.length <= 24 && width / fontScale >= 360;
  return (
    <Row gap={space.gutter} style={styles.masthead}>
      <Poster title={title} style={styles.poster} />
      <Column grow gap={6}>
        <Text role="heading" variant={roomForDisplayType ? 'display' : 'title'}>
          {name}
        </Text>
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
  const { width, height } = useWindowDimensions();
  const paddingBottom = usePageEndPadding();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <Backdrop
        title={title}
        style={{ height: Math.round(Math.min(width * 0.8, height * 0.42)) }}
      />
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
    </ScrollView>
  );
}

function Page({ titleId }: { titleId: string }) {
  const query = useTitle(titleId);
  if (query.data?.seriesId) return <Page titleId={query.data.seriesId} />;
  if (query.data) return <Details title={query.data} />;
  return (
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
  );
}

/** Given an episode, it shows that episode's series. */
export function TitleScreen({ route, navigation }: ScreenProps<'Title'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column grow gap={0}>
        <IconButton
          look="overVideo"
          icon={ChevronLeft}
          label={t('back')}
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
        <Page titleId={route.params.titleId} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', top: space.sm, left: space.gutter, zIndex: 1 },
  body: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    marginTop: -96,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  masthead: { alignItems: 'flex-end' },
  poster: { width: 104 },
  skeletonArt: { height: 320 },
});
