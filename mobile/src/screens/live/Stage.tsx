import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Pictures } from './Pictures';
import { useTuner } from './tuning/TunerContext';
import type { Viewing } from './tuning/viewing';
import { useChannelSwipe } from './useChannelSwipe';
import type { Zapper } from './useZapper';

interface Props {
  viewing: Viewing;
  zapper: Zapper;
  /** Controls lie over the middle of the picture, where its logo would be. */
  covered: boolean;
  onTap(): void;
}

/** The row that a swipe slides along. Each render sets its gestures up anew, so a drag causes none. */
export const Stage = memo(function Stage({ viewing, zapper, covered, onTap }: Props) {
  const { t } = useTranslation('live');
  const tuner = useTuner();
  const name = useStore(viewing.store, (state) => state.channel.name);
  const { gesture, sliding, width } = useChannelSwipe({
    page: useStore(tuner.store, ({ current }) => current?.page ?? 0),
    enabled: zapper.hasNeighbours,
    onTouch: zapper.guess,
    onApproach: zapper.approach,
    onSwipe: zapper.step,
    onAbandon: tuner.release,
    onTap() {
      tuner.release(0);
      onTap();
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('pictureOf', { name })}
        onLayout={(event) => width.set(event.nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.row, sliding]}>
          <Pictures covered={covered} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ row: { flex: 1, pointerEvents: 'none' } });
