import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ClampedText } from '../../components/ClampedText';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Playable } from '../../store/titleCard';
import { colors, radius, space } from '../../theme';
import { KeptArtwork } from '../downloads/KeptArtwork';
import { episodeLineOf } from '../downloads/wording';

interface Props {
  /** The next episode if there is one, and otherwise what has just ended. */
  featured: Playable;
  onNext?(): void;
  onReplay(): void;
}

export function EndCard({ featured, onNext, onReplay }: Props) {
  const { t } = useTranslation('titlePlayer');
  const { title } = featured;
  return (
    <Row wrap gap={space.lg} style={styles.end}>
      <KeptArtwork {...featured} kind="backdrop" style={styles.still} />
      <Column gap={6} style={styles.words}>
        <Text variant="overline" color={colors.emberRim}>
          {t(onNext ? 'upNext' : 'finished')}
        </Text>
        <ClampedText role="heading" variant="title" lines={2}>
          {episodeLineOf(title) || title.name}
        </ClampedText>
        <ClampedText variant="detail" color={colors.dim} lines={3}>
          {title.synopsis}
        </ClampedText>
        <Row wrap style={styles.actions}>
          {onNext && <Button compact icon={Play} label={t('nextEpisode')} onPress={onNext} />}
          <Button
            compact
            look="secondary"
            icon={RotateCcw}
            label={t('watchAgain')}
            onPress={onReplay}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { flexGrow: 1, alignContent: 'center' },
  still: { flexGrow: 1, flexBasis: 240, aspectRatio: 16 / 9, borderRadius: radius.panel },
  words: { flexGrow: 1, flexBasis: 280 },
  actions: { marginTop: space.sm },
});
