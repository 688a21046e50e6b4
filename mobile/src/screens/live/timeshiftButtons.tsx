import { canRewind } from '@afterglow/core/timeshift/reach';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Transport } from '../../player/Transport';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import type { Viewing } from './tuning/viewing';
import type { Picture } from './usePicture';

/** On a narrower screen, Restart has room for its icon alone. */
const WORDED_FROM_WIDTH = 375;

interface Props {
  viewing: Viewing;
  picture: Picture;
}

function Pill({ red, label, icon }: { red?: boolean; label: string; icon: ReactNode }) {
  return (
    <Row gap={space.xs} style={[styles.pill, red && styles.red]}>
      {icon}
      <Text variant="label" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Row>
  );
}

const GLYPH = { size: 13, color: colors.text, fill: colors.text };

export function RestartButton({ viewing, picture: { restartFrom } }: Props) {
  const { t } = useTranslation('live');
  const worded = useWindowDimensions().width >= WORDED_FROM_WIDTH;
  if (restartFrom === null) return null;
  const restart = () => viewing.playFrom(restartFrom);
  return worded ? (
    <Touchable onPress={restart} style={styles.target}>
      <Pill label={t('restart')} icon={<SkipBack {...GLYPH} />} />
    </Touchable>
  ) : (
    <IconButton filled look="bare" icon={SkipBack} label={t('restart')} onPress={restart} />
  );
}

/** A red sign at live; behind it, a button that returns there. */
export function LiveButton({ viewing, picture }: Props) {
  const { t } = useTranslation('live');
  const label = t('liveSign');
  return picture.live ? (
    <View style={styles.target}>
      <Pill red label={label} icon={<View style={styles.dot} />} />
    </View>
  ) : (
    <Touchable
      aria-label={t('goLive')}
      onPress={() => viewing.playFrom('live')}
      style={styles.target}
    >
      <Pill label={label} icon={<SkipForward {...GLYPH} />} />
    </Touchable>
  );
}

export function LiveTransport({ viewing, picture, overVideo }: Props & { overVideo?: boolean }) {
  const paused = useStore(viewing.playback.store, (state) => state.paused);
  const rewinds = canRewind(picture.reach);
  return (
    <Transport
      overVideo={overVideo}
      paused={paused}
      canSkipBack={rewinds}
      canSkipForward={rewinds && !picture.live}
      onPause={viewing.playback.setPaused}
      onSkip={viewing.skip}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    height: 32,
    paddingLeft: space.sm,
    paddingRight: 11,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  red: { backgroundColor: colors.live, borderColor: colors.live },
  // As wide as the icon it replaces, so that the timeline beside it keeps its length.
  dot: { width: 7, height: 7, margin: 3, borderRadius: radius.pill, backgroundColor: colors.text },
});
