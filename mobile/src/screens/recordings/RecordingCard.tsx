import type { Decoder } from '@afterglow/core/decoders/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import type { Recording } from '@afterglow/core/recordings/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { Button } from '../../components/Button';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Panel } from '../../components/layout';
import { formatDayAndTime, formatEpisodeLine } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme';
import { RecordingRow } from './RecordingRow';

interface Props {
  recording: Recording;
  decoder: Decoder;
  now: number;
}

export function RecordingCard(props: Props) {
  const { t } = useTranslation('recordings');
  const navigation = useAppNavigation();
  const { recording, now } = props;
  const { programId, decoderId } = recording;
  const channel = useChannel(recording.channelId);
  return (
    <Panel gap={0} style={styles.card}>
      <RecordingRow
        {...props}
        title={recording.title}
        subtitle={formatEpisodeLine(recording)}
        detail={formatDayAndTime(recording.start, now)}
        leading={channel && <ChannelLogo channel={channel} size={48} />}
        onPress={() => navigation.navigate('Program', { programId })}
      />
      {recording.reason === 'conflict' && phaseOf(recording, now) !== 'ended' && (
        <Button
          compact
          look="secondary"
          label={t('action.resolve')}
          onPress={() => navigation.navigate('Record', { programId, decoderId })}
          style={styles.resolve}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  resolve: { margin: space.md, marginTop: 0 },
});
