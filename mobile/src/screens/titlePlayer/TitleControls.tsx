import { clamp } from '@afterglow/core/numbers';
import { SECOND } from '@afterglow/core/time';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatPlayTime } from '../../i18n/format';
import { Scrubber, SCRUBBER_INSET } from '../../player/Scrubber';
import { Transport } from '../../player/Transport';
import { colors, space } from '../../theme';
import type { TitlePlayback } from './titlePlayback';

interface Props {
  showing: TitlePlayback;
  onNext?(): void;
  onScrub(scrubbing: boolean): void;
}

export function TitleControls({ showing: { playback, facts }, onNext, onScrub }: Props) {
  const { t } = useTranslation('titlePlayer');
  const paused = useStore(playback.store, (state) => state.paused);
  const position = useStore(
    playback.store,
    (state) => Math.floor((state.position ?? 0) / SECOND) * SECOND,
  );
  const duration = useStore(facts, (state) => state.durationMs);
  const seek = (target: number) => playback.seek(clamp(target, 0, duration - SECOND));
  if (duration === 0) return null;

  return (
    <>
      <Row style={styles.middle}>
        <Transport
          overVideo
          canSkipBack
          canSkipForward
          paused={paused}
          onPause={playback.setPaused}
          onSkip={(byMs) => seek(position + byMs)}
        />
      </Row>
      <Column gap={0} style={styles.bottom}>
        {onNext && (
          <Button
            compact
            look="secondary"
            icon={SkipForward}
            label={t('nextEpisode')}
            onPress={onNext}
            style={styles.next}
          />
        )}
        <Scrubber
          label={t('position')}
          from={0}
          to={duration}
          value={position}
          step={30 * SECOND}
          describe={(value) => ({ title: formatPlayTime(value) })}
          onHold={onScrub}
          onSeek={seek}
        />
        <Row aria-hidden style={styles.times}>
          <Text variant="label" style={styles.time}>
            {formatPlayTime(position)}
          </Text>
          <Text
            variant="label"
            color={colors.dim}
            style={styles.time}
          >{`−${formatPlayTime(duration - position)}`}</Text>
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'box-none' },
  bottom: { paddingBottom: space.gutter, pointerEvents: 'box-none' },
  next: { alignSelf: 'flex-end', marginRight: SCRUBBER_INSET },
  times: { justifyContent: 'space-between', paddingHorizontal: SCRUBBER_INSET },
  time: { fontVariant: ['tabular-nums'] },
});
