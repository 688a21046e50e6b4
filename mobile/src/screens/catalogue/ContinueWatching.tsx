import { SECOND } from '@afterglow/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../api/entitlements';
import { Artwork } from '../../components/Artwork';
import { ClampedText } from '../../components/ClampedText';
import { PlayDisc } from '../../components/PlayDisc';
import { Touchable } from '../../components/Touchable';
import { formatEpisode, formatTimeLeft, joinDetails } from '../../i18n/format';
import { navigator } from '../../navigation/navigator';
import { findPosition, usePositions, type PlaybackPosition } from '../../store/positions';
import { colors, radius } from '../../theme';
import { CardRow } from './cards/CardRow';
import { WatchedBar } from './WatchedBar';

function StillCard({ position }: { position: PlaybackPosition }) {
  const { t } = useTranslation('titlePlayer');
  const { titleId, title, positionSec, durationSec } = position;
  const timeLeft = formatTimeLeft((durationSec - positionSec) * SECOND);
  return (
    <Touchable onPress={() => navigator.navigate('TitlePlayer', { titleId })} style={styles.card}>
      <Artwork url={title.backdropUrl} name="" style={styles.still}>
        <PlayDisc />
        <WatchedBar titleId={titleId} />
      </Artwork>
      <ClampedText variant="label" lines={1}>
        {title.name}
      </ClampedText>
      <ClampedText variant="caption" color={colors.muted} lines={1}>
        {joinDetails(formatEpisode(title), positionSec > 0 ? timeLeft : t('upNext'))}
      </ClampedText>
    </Touchable>
  );
}

/** One card for each unfinished film or series that the household can still play. */
export function ContinueWatching() {
  const { t } = useTranslation('titlePlayer');
  const stored = usePositions();
  const items = useLibrary()
    .library.flatMap(({ titleId }) => findPosition(titleId, stored) ?? [])
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .map((position) => ({ id: position.titleId, position }));
  return (
    <CardRow
      heading={t('continueWatching')}
      items={items}
      renderCard={({ position }) => <StillCard position={position} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { width: 200 },
  still: { aspectRatio: 16 / 9, marginBottom: 6, borderRadius: radius.card },
});
