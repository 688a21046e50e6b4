import { MINUTE } from '@afterglow/core/time';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClampedText } from '../../components/ClampedText';
import { IconButton } from '../../components/IconButton';
import { Column, Panel, Row } from '../../components/layout';
import { PictureWithWords } from '../../components/PictureWithWords';
import { PlayDisc } from '../../components/PlayDisc';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatBytes, formatDuration, joinDetails } from '../../i18n/format';
import { navigator } from '../../navigation/navigator';
import { requireSignIn } from '../../session/requireSignIn';
import type { StoredDownload } from '../../store/downloads';
import { colors, radius, space } from '../../theme';
import { WatchedBar } from '../catalogue/WatchedBar';
import { KeptArtwork } from './KeptArtwork';
import { useLock } from './useLock';
import { useNextStep } from './useNextStep';
import { describeState, episodeLineOf, fractionOf, fullNameOf } from './wording';

interface Props {
  download: StoredDownload;
  onDelete(download: StoredDownload): void;
}

function Transfer({ download }: Pick<Props, 'download'>) {
  const { t } = useTranslation('downloads');
  const step = useNextStep(download);
  const name = fullNameOf(download.title);
  const failed = download.state === 'failed';
  return (
    <Row gap={space.md}>
      <Column grow gap={6}>
        <Row wrap gap={space.xs} style={styles.spread}>
          <Text variant="label" color={failed ? colors.error : colors.soft}>
            {describeState(download)}
          </Text>
          <Text variant="caption" color={colors.muted}>
            {t('bytesOf', {
              done: formatBytes(download.bytesDone),
              total: formatBytes(download.bytesTotal),
            })}
          </Text>
        </Row>
        <ProgressBar
          label={name}
          fraction={fractionOf(download)}
          height={4}
          color={download.state === 'downloading' ? colors.ember : colors.muted}
        />
      </Column>
      {step && (
        <IconButton
          icon={step.icon}
          label={t(`steps.${step.name}`, { name })}
          onPress={step.take}
        />
      )}
    </Row>
  );
}

export const DownloadCard = memo(function DownloadCard({ download, onDelete }: Props) {
  const { t } = useTranslation('downloads');
  const { title, titleId } = download;
  const name = fullNameOf(title);
  const lock = useLock(download);
  const done = download.state === 'done';
  const Summary = done ? Touchable : View;
  const about = episodeLineOf(title) || title.synopsis;
  const facts = joinDetails(
    formatDuration(title.durationMin * MINUTE),
    t(`quality.${download.quality}`),
    formatBytes(download.bytesTotal),
  );
  const spoken = joinDetails(t('play', { name: title.name }), about, facts);

  async function play() {
    if (await requireSignIn()) navigator.navigate('TitlePlayer', { titleId });
  }

  const poster = (
    <KeptArtwork titleId={titleId} title={title} kind="poster" style={styles.poster}>
      {done && <PlayDisc locked={lock !== null} />}
      <WatchedBar titleId={titleId} />
    </KeptArtwork>
  );
  return (
    <Panel gap={10} style={styles.card}>
      <Row gap={space.xs}>
        <Summary {...(done && { 'aria-label': spoken, onPress: play })} style={styles.summary}>
          <PictureWithWords picture={poster}>
            <ClampedText variant="strong" lines={2}>
              {title.name}
            </ClampedText>
            <ClampedText variant="detail" color={colors.dim} lines={2}>
              {about}
            </ClampedText>
            <Text variant="caption" color={colors.muted}>
              {facts}
            </Text>
          </PictureWithWords>
        </Summary>
        <IconButton
          look="bare"
          icon={Trash}
          color={colors.dim}
          label={t('delete', { name })}
          onPress={() => onDelete(download)}
        />
      </Row>
      {!done && <Transfer download={download} />}
      {lock && (
        <Text variant="detail" color={colors.warning}>
          {t(`locked.${lock}`)}
        </Text>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  summary: { flex: 1 },
  poster: { width: 64, height: 96, borderRadius: radius.cell },
  spread: { justifyContent: 'space-between' },
});
