import { MINUTE } from '@afterglow/core/time';
import { canRewind } from '@afterglow/core/timeshift/reach';
import Rewind from 'lucide-react-native/icons/rewind';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';
import type { Viewing } from './tuning/viewing';
import { usePicture } from './usePicture';

/** How far before the last picture the button goes. */
const REWIND_MS = 5 * MINUTE;

export function NoSignal({ viewing }: { viewing: Viewing }) {
  const { t } = useTranslation('live');
  const { reach } = usePicture(viewing);
  return (
    <Column gap={space.md} style={styles.layer}>
      <Column role="alert" gap={space.xs} style={styles.words}>
        <Row>
          <SatelliteDish size={20} color={colors.ember} />
          <Text variant="heading">{t('noSignal')}</Text>
        </Row>
        <Text variant="detail" color={colors.dim} centered>
          {t('noSignalHint')}
        </Text>
      </Column>
      {canRewind(reach) && (
        <Button
          compact
          look="secondary"
          icon={Rewind}
          label={t('rewind')}
          onPress={() => viewing.playFrom((reach.gaps.at(-1)?.from ?? reach.live) - REWIND_MS)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 60,
    pointerEvents: 'box-none',
  },
  words: { alignItems: 'center', pointerEvents: 'none' },
});
