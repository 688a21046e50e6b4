import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '../components/layout';
import { Text } from '../components/Text';
import { useElapsed } from '../hooks/useElapsed';
import { hasNoNetwork, useSession } from '../store/session';
import { colors, radius, space } from '../theme';
import type { Playback } from './playback';

/** Most waits are over before this, and a flash of a spinner would make them feel longer. */
const NOTICEABLE_MS = 800;

function LateSign({ label, offline }: { label: string; offline?: boolean }) {
  const late = useElapsed(NOTICEABLE_MS);
  return (
    late && (
      <Row role="status" style={styles.sign}>
        {offline ? (
          <WifiOff size={20} color={colors.ember} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.ember} />
        )}
        <Text variant="label">{label}</Text>
      </Row>
    )
  );
}

/** Says, over the video, that the picture is on its way. */
export function WaitingSign({ playback }: { playback: Playback }) {
  const { t } = useTranslation(['player', 'common']);
  const waiting = useStore(
    playback.store,
    ({ status }) => status !== 'showing' && status !== 'stopped',
  );
  const recovering = useStore(playback.store, ({ faults }) => faults > 0);
  const streaming = useStore(playback.store, ({ opened }) => opened?.source.format === 'hls');
  // A download may take a moment too, but not for want of a network.
  const offline = useSession(hasNoNetwork) && (streaming || recovering);
  if (!waiting) return null;
  if (offline) return <LateSign offline label={t('common:offline')} />;
  return <LateSign label={recovering ? t('reconnecting') : t('common:loading')} />;
}

const styles = StyleSheet.create({
  sign: {
    position: 'absolute',
    bottom: '76%',
    alignSelf: 'center',
    paddingVertical: 6,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
