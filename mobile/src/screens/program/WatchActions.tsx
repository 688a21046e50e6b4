import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf, startOf } from '@afterglow/core/guide/listings';
import { restartOfferFor } from '@afterglow/core/timeshift/restart';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { watchChannel } from '../../navigation/navigator';

export function WatchActions({ program, now }: { program: Program; now: number }) {
  const { t } = useTranslation('guide');
  const channel = useChannel(program.channelId);
  if (!channel) return null;
  const offer = restartOfferFor(channel, program, now);
  const watch = (from?: number) => watchChannel(channel.id, from);

  return (
    <Row wrap>
      <Button
        look={phaseOf(program, now) === 'airing' ? 'primary' : 'secondary'}
        icon={Play}
        label={t('goToChannel')}
        onPress={() => watch()}
        style={styles.action}
      />
      {offer && (
        <Button
          look={offer === 'restart' ? 'secondary' : 'primary'}
          icon={RotateCcw}
          label={t(offer)}
          onPress={() => watch(startOf(program))}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
