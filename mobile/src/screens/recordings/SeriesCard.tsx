import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Recording, SeriesRule } from '@afterglow/core/recordings/contract';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { Button } from '../../components/Button';
import { ChannelLogo } from '../../components/ChannelLogo';
import { ClampedText } from '../../components/ClampedText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { formatDayAndTime, formatEpisodeLine } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors, space } from '../../theme';
import { RecordingRow } from './RecordingRow';

const SHOWN_AT_FIRST = 3;

interface Props {
  rule: SeriesRule;
  episodes: Recording[];
  decoder: Decoder;
  now: number;
}

export function SeriesCard({ rule, episodes, decoder, now }: Props) {
  const { t } = useTranslation('recordings');
  const navigation = useAppNavigation();
  const channel = useChannel(rule.channelId);
  const [showingAll, setShowingAll] = useState(false);
  const count = episodes.filter(({ state }) => state === 'scheduled').length;

  return (
    <ListGroup>
      <Row gap={space.md} style={styles.rule}>
        {channel && <ChannelLogo channel={channel} size={48} />}
        <Column grow gap={space.xxs}>
          <ClampedText role="heading" variant="heading" lines={2}>
            {rule.title}
          </ClampedText>
          <Text variant="detail" color={colors.dim}>
            {t('rule.episodes', { count })}
          </Text>
        </Column>
        <IconButton
          look="bare"
          icon={X}
          color={colors.dim}
          label={t('action.cancelSeries', { title: rule.title })}
          onPress={() => navigation.navigate('CancelRecording', { target: rule })}
        />
      </Row>
      {(showingAll ? episodes : episodes.slice(0, SHOWN_AT_FIRST)).map((recording) => (
        <RecordingRow
          key={recording.id}
          {...{ recording, decoder, now }}
          title={formatEpisodeLine(recording) || recording.title}
          detail={formatDayAndTime(recording.start, now)}
          onPress={() => navigation.navigate('Program', { programId: recording.programId })}
        />
      ))}
      {episodes.length > SHOWN_AT_FIRST && (
        <Button
          compact
          look="quiet"
          aria-expanded={showingAll}
          label={showingAll ? t('rule.showFewer') : t('rule.showAll', { count: episodes.length })}
          onPress={() => setShowingAll(!showingAll)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  rule: { padding: space.md, paddingRight: space.xs, backgroundColor: colors.tile },
});
