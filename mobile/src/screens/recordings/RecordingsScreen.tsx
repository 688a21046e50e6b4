import type { Decoder } from '@afterglow/core/decoders/contract';
import { SECOND } from '@afterglow/core/time';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecoders, useRecordings, useSeriesRules } from '../../api/recordings';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/layout';
import { SectionLabel } from '../../components/ListGroup';
import { OpenTabButton } from '../../components/OpenTabButton';
import { PageList } from '../../components/PageList';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { DecoderDot } from './DecoderDot';
import { DecoderPanel } from './DecoderPanel';
import { NoDecoders } from './NoDecoders';
import { RecordingCard } from './RecordingCard';
import { listItems, type ListItem } from './sections';
import { SeriesCard } from './SeriesCard';
import { describeLink } from './wording';

function Item({ item, ...context }: { item: ListItem; decoder: Decoder; now: number }) {
  const { t } = useTranslation('recordings');
  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.spaced}>
          <SectionLabel>{t(`section.${item.id}`)}</SectionLabel>
        </View>
      );
    case 'recording':
      return <RecordingCard recording={item.recording} {...context} />;
    case 'rule':
      return <SeriesCard key={item.id} rule={item.rule} episodes={item.episodes} {...context} />;
  }
}

function NothingSet() {
  const { t } = useTranslation('recordings');
  return (
    <View style={styles.spaced}>
      <EmptyState icon={CircleDot} title={t('empty.title')} message={t('empty.message')}>
        <OpenTabButton tab="Guide" />
      </EmptyState>
    </View>
  );
}

export function RecordingsScreen({ route, navigation }: ScreenProps<'Recordings'>) {
  const { t } = useTranslation('recordings');
  const now = useNow(10 * SECOND);
  const queries = [
    useDecoders('watched'),
    useRecordings('watched'),
    useSeriesRules('watched'),
  ] as const;
  const [{ data: decoders = [] }, { data: recordings }, { data: rules }] = queries;
  const decoder = decoders.find(({ id }) => id === route.params?.decoderId) ?? decoders[0];
  const isItsOwn = ({ decoderId }: { decoderId: string }) => decoderId === decoder?.id;

  const chips = decoders.map((option) => (
    <Chip
      key={option.id}
      label={option.name}
      aria-label={`${option.name}, ${describeLink(option)}`}
      selected={option === decoder}
      leading={(ink) => (
        <DecoderDot online={option.online} color={option === decoder ? ink : undefined} />
      )}
      onPress={() => navigation.setParams({ decoderId: option.id })}
      style={styles.chip}
    />
  ));

  return (
    <Screen>
      <TopBar title={t('title')} />
      {decoder && recordings && rules ? (
        <PageList
          data={listItems(recordings.filter(isItsOwn), rules.filter(isItsOwn), now)}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <Item {...{ item, decoder, now }} />}
          ListEmptyComponent={NothingSet}
          ListHeaderComponent={
            <Column>
              <Row wrap role="radiogroup" aria-label={t('decoder.label')}>
                {chips}
              </Row>
              <DecoderPanel decoder={decoder} recordings={recordings.filter(isItsOwn)} now={now} />
            </Column>
          }
        />
      ) : (
        <PageScroll>
          <NoDecoders queries={[...queries]} />
        </PageScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.gutter },
  chip: { maxWidth: '100%' },
});
