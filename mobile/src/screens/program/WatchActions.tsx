import type { Channel } from '@afterglow/core/channels/contract';
import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf, startOf } from '@afterglow/core/guide/listings';
import { restartOfferFor } from '@afterglow/core/timeshift/restart';
import { useQuery } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signalQuery } from '../../api/streams';
import { useServices } from '../../app/services';
import { Button } from '../../components/Button';
import { Panel, Row } from '../../components/layout';
import { RightsNotice } from '../../components/RightsNotice';
import { watchChannel } from '../../navigation/navigator';
import { useSession, verdictOn } from '../../store/session';
import { colors } from '../../theme';
import { buttonPair } from './buttonPair';

interface Props {
  channel: Channel;
  program: Program;
  now: number;
}

export function WatchActions({ channel, program, now }: Props) {
  const { t } = useTranslation('guide');
  const { api } = useServices();
  const verdict = verdictOn(channel, useSession());
  const [refused, setRefused] = useState<{ from?: number } | null>(null);

  // Nearly every channel holds its full hours, so the offer stands until the signal says otherwise.
  const { data: signal } = useQuery({
    ...signalQuery(api, channel.id),
    enabled: verdict === 'allowed' && restartOfferFor(channel, program, now) !== null,
  });
  const offer = restartOfferFor(channel, program, now, signal?.heldFrom);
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
        style={buttonPair.first}
      />
      {offer && (
        <Button
          look={offer === 'restart' ? 'secondary' : 'primary'}
          icon={SkipBack}
          label={t(offer)}
          onPress={() => watch(startOf(program))}
          style={buttonPair.second}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 4, backgroundColor: colors.tile },
});
