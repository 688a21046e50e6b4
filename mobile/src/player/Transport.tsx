import { SECOND } from '@afterglow/core/time';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radius, TOUCH_TARGET } from '../theme';

const SKIPS = {
  skipBack: { Glyph: RotateCcw, seconds: 10, sign: -1 },
  skipForward: { Glyph: RotateCw, seconds: 30, sign: 1 },
};

interface Props {
  paused: boolean;
  canSkipBack: boolean;
  canSkipForward: boolean;
  /** Larger, on dark discs. */
  overVideo?: boolean;
  onPause(paused: boolean): void;
  onSkip(byMs: number): void;
}

/** Skip back, pause or play, and skip forward. */
export function Transport({ paused, overVideo, onPause, onSkip, ...can }: Props) {
  const { t } = useTranslation('player');

  function skipButton(name: keyof typeof SKIPS, enabled: boolean) {
    const { Glyph, seconds, sign } = SKIPS[name];
    return (
      <Touchable
        aria-label={t(name, { seconds })}
        disabled={!enabled}
        onPress={() => onSkip(sign * seconds * SECOND)}
        style={[styles.skip, overVideo && styles.skipOverVideo]}
      >
        <Glyph size={32} color={colors.text} strokeWidth={1.4} />
        <Text variant="badge" allowFontScaling={false} style={styles.seconds}>
          {seconds}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row gap={0} style={[styles.spread, { width: overVideo ? 256 : 152 }]}>
      {skipButton('skipBack', can.canSkipBack)}
      <IconButton
        filled
        icon={paused ? Play : Pause}
        label={t(paused ? 'play' : 'pause')}
        look="overVideo"
        size={overVideo ? 72 : 48}
        color={overVideo ? colors.text : colors.inverse}
        style={!overVideo && styles.light}
        onPress={() => onPause(!paused)}
      />
      {skipButton('skipForward', can.canSkipForward)}
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { flexShrink: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  light: { backgroundColor: colors.text },
  skip: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  skipOverVideo: { width: 52, height: 52, backgroundColor: colors.scrimLight },
  seconds: { position: 'absolute', letterSpacing: 0 },
});
