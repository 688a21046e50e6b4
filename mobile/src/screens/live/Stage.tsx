import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { PlaybackView } from '../../player/PlaybackView';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { useTuner } from './tuning/TunerContext';
import type { Viewing } from './tuning/viewing';
import { useChannelSwipe } from './useChannelSwipe';
import type { Zapper } from './useZapper';

interface PictureProps {
  viewing: Viewing;
  page: number;
  standby: boolean;
  showsLogo: boolean;
}

/** One channel's video, or its logo until the first frame. */
const ChannelPicture = memo(function ChannelPicture({
  viewing,
  page,
  standby,
  showsLogo,
}: PictureProps) {
  const channel = useStore(viewing.store, (state) => state.channel);
  const onAir = useStore(viewing.store, (state) => state.onAir);
  const blank = useStore(
    viewing.playback.store,
    ({ status }) => status === 'opening' || status === 'stopped',
  );
  return (
    <View style={[styles.picture, { left: `${page * 100}%` }]}>
      <PlaybackView
        playback={viewing.playback}
        standby={standby}
        allowsAirPlay={!channel.homeOnly}
      />
      {blank && (
        <Column style={styles.cover}>
          {onAir && showsLogo && (
            <>
              <ChannelLogo channel={channel} size={64} />
              <Text variant="label" color={colors.dim} numberOfLines={1}>
                {channel.name}
              </Text>
            </>
          )}
        </Column>
      )}
    </View>
  );
});

interface Props {
  viewing: Viewing;
  zapper: Zapper;
  /** Controls lie over the middle of the picture, where its logo would be. */
  covered: boolean;
  onTap(): void;
}

/** The row of pictures that a swipe slides along. */
export function Stage({ viewing, zapper, covered, onTap }: Props) {
  const { t } = useTranslation('live');
  const tuner = useTuner();
  const { current, spare } = useStore(tuner.store);
  const name = useStore(viewing.store, (state) => state.channel.name);
  const page = current?.page ?? 0;
  const { gesture, sliding, width } = useChannelSwipe({
    page,
    enabled: zapper.hasNeighbours,
    onTouch(side) {
      zapper.approach(side);
      // It is only a guess, so it lapses unless a drag follows.
      tuner.release();
    },
    onApproach: zapper.approach,
    onSwipe: zapper.step,
    onAbandon: tuner.release,
    onTap() {
      tuner.release(0);
      onTap();
    },
  });
  // In a fixed order, because a player that is moved among its siblings starts again.
  const slots = [current, spare]
    .filter((slot) => slot !== null)
    .sort((a, b) => a.serial - b.serial);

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
          {slots.map((slot) => (
            <ChannelPicture
              key={slot.serial}
              viewing={slot.viewing}
              standby={slot === spare}
              showsLogo={!covered || slot === spare}
              // A tapped channel waits out of sight.
              page={slot === spare && slot.page === page ? page + 1 : slot.page}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, pointerEvents: 'none' },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    // Clear of the buttons in the corner.
    paddingHorizontal: 2 * (TOUCH_TARGET + space.sm),
    backgroundColor: colors.panel,
  },
});
