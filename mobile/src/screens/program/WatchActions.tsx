import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf, startOf } from '@afterglow/core/guide/listings';
import { restartOfferFor } from '@afterglow/core/timeshift/restart';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { Button } from '../../components/Button';
import { Panel, Row } from '../../components/layout';
import { RightsNotice } from '../../components/RightsNotice';
import { watchChannel } from '../../navigation/navigator';
import { useSession, verdictOn } from '../../store/session';
import { colors } from '../../theme';

export function WatchActions({ program, now }: { program: Program; now: number }) {
  const { t } = useTranslation('guide');
  const channel = useChannel(program.channelId);
  const session = useSession();
  const [refused, setRefused] = useState<{ from?: number } | null>(null);
  if (!channel) return null;

  const offer = restartOfferFor(channel, program, now);
  const verdict = verdictOn(channel, session);
  const watch = (from?: number) =>
    verdict === 'allowed' ? watchChannel(channel.id, from) : setRefused({ from });

  if (refused && verdict !== 'allowed') {
    return (
      <Panel style={styles.notice}>
        <RightsNotice
          compact
          verdict={verdict}
          onSignedIn={() => watchChannel(channel.id, refused.from)}
        />
      </Panel>
    );
  }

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

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  notice: { padding: 4, backgroundColor: colors.tile },
});
