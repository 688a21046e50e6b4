import type { Title, TitleDetail } from '@afterglow/core/catalogue/contract';
import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { entitlementFor, useLibrary } from '../../../api/entitlements';
import { Artwork } from '../../../components/Artwork';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ClampedText } from '../../../components/ClampedText';
import { Column, Row } from '../../../components/layout';
import { showNotice } from '../../../components/notices';
import { PictureWithWords } from '../../../components/PictureWithWords';
import { PlayDisc } from '../../../components/PlayDisc';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePosition } from '../../../store/positions';
import { colors, radius, space } from '../../../theme';
import { DownloadButton } from '../../downloads/DownloadButton';
import { WatchedBar } from '../WatchedBar';
import { lengthOf } from '../wording';

interface RowProps {
  episode: Title;
  series: Title;
  held: Entitlement | undefined;
}

function EpisodeRow({ episode, series, held }: RowProps) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  function open() {
    if (held) navigate('TitlePlayer', { titleId: episode.id });
    else showNotice('info', t('unlockEpisodes'));
  }
  const still = (
    <Artwork url={episode.backdropUrl} name="" style={styles.still}>
      <PlayDisc locked={!held} />
      <WatchedBar titleId={episode.id} />
    </Artwork>
  );
  return (
    <Column gap={6}>
      <Row>
        <Touchable onPress={open} style={styles.episode}>
          <PictureWithWords picture={still}>
            <ClampedText variant="strong" lines={2}>
              {`${episode.episode}. ${episode.name}`}
            </ClampedText>
            <Text variant="detail" color={colors.muted}>
              {lengthOf(episode)}
            </Text>
          </PictureWithWords>
        </Touchable>
        {held && <DownloadButton title={episode} series={series} entitlement={held} />}
      </Row>
      {!!episode.synopsis && (
        <Text variant="detail" color={colors.dim}>
          {episode.synopsis}
        </Text>
      )}
    </Column>
  );
}

export function Episodes({ title }: { title: TitleDetail }) {
  const { t } = useTranslation('catalogue');
  const held = entitlementFor(useLibrary().library, title);
  const watchedSeason = usePosition(title.id)?.title.season;
  const [chosen = watchedSeason, setChosen] = useState<number>();
  const { seasons } = title;
  const season = seasons.find(({ number }) => number === chosen) ?? seasons[0];
  return (
    <Column>
      <Column gap={space.xxs}>
        <Text role="heading" variant="heading">
          {t('episodes')}
        </Text>
        {!held && (
          <Text variant="detail" color={colors.muted}>
            {t('seriesTerms', { count: seasons.flatMap(({ episodes }) => episodes).length })}
          </Text>
        )}
      </Column>
      {seasons.length > 1 && (
        <View style={styles.toTheEdges}>
          <ChipRow role="radiogroup" aria-label={t('seasons', { count: seasons.length })}>
            {seasons.map(({ number }) => (
              <Chip
                key={number}
                label={t('season', { number })}
                selected={number === season?.number}
                onPress={() => setChosen(number)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <Column gap={space.gutter}>
        {season?.episodes.map((episode) => (
          <EpisodeRow key={episode.id} episode={episode} series={title} held={held} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -space.gutter },
  episode: { flex: 1 },
  still: { width: 120, height: 68, borderRadius: radius.cell },
});
