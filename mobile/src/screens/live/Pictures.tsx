import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { PlaybackView } from '../../player/PlaybackView';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { useTuner } from './tuning/TunerContext';
import type { Viewing } from './tuning/viewing';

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

/** The watched channel and the spare one, each at its place in the row. */
export function Pictures({ covered }: { covered: boolean }) {
  const { current, spare } = useStore(useTuner().store);
  // In a fixed order, because a player that is moved among its siblings starts again.
  const slots = [current, spare]
    .filter((slot) => slot !== null)
    .sort((a, b) => a.serial - b.serial);

  return slots.map((slot) => (
    <ChannelPicture
      key={slot.serial}
      viewing={slot.viewing}
      standby={slot === spare}
      showsLogo={!covered || slot === spare}
      // A tapped channel waits out of sight.
      page={slot === spare && slot.page === current?.page ? slot.page + 1 : slot.page}
    />
  ));
}

const styles = StyleSheet.create({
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
