import type { Channel } from '@afterglow/core/channels/contract';
import { favouritesFirst } from '@afterglow/core/channels/favourites';
import type { FlashListRef } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ChannelLogo } from '../../components/ChannelLogo';
import { List } from '../../components/List';
import { useIsFavourite, useSettings } from '../../store/settings';
import { colors, radius, space } from '../../theme';
import { ChannelButton } from './ChannelButton';
import { useTuner } from './tuning/TunerContext';

const LOGO_SIZE = 56;
const RING = 2;
const CELL_SIZE = LOGO_SIZE + 4 * RING;
const EDGE = space.gutter - 2 * RING;
/** The new picture comes first, and the logos hold still for a quick second tap. */
const CENTRE_AFTER_MS = 450;

const StripLogo = memo(function StripLogo({ channel }: { channel: Channel }) {
  const favourite = useIsFavourite(channel.id);
  return (
    <ChannelButton channel={channel} label={channel.name} style={styles.ring}>
      <ChannelLogo channel={channel} size={LOGO_SIZE} />
      {favourite && (
        <View style={styles.star}>
          <Star size={10} color={colors.ember} fill={colors.ember} />
        </View>
      )}
    </ChannelButton>
  );
});

/** One row of logos, favourites first, that keeps the watched channel in view. */
export const ChannelStrip = memo(function ChannelStrip({ channels }: { channels: Channel[] }) {
  const { t } = useTranslation('live');
  const { store } = useTuner();
  const list = useRef<FlashListRef<Channel>>(null);
  const [laidOut, setLaidOut] = useState(false);
  const stillness = useReducedMotion();
  const favouriteIds = useSettings((settings) => settings.favouriteChannelIds);
  const ordered = useMemo(() => favouritesFirst(channels, favouriteIds), [channels, favouriteIds]);

  useEffect(() => {
    if (!laidOut) return;
    function centreWatched(animated: boolean) {
      const index = ordered.findIndex(
        ({ id }) => id === store.getState().current?.viewing.channelId,
      );
      if (index === -1 || !list.current) return;
      const offset = EDGE + (index + 0.5) * CELL_SIZE - list.current.getWindowSize().width / 2;
      list.current.scrollToOffset({ offset: Math.max(0, offset), animated });
    }
    centreWatched(false);
    let waiting: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((now, before) => {
      if (now.current === before.current) return;
      clearTimeout(waiting);
      waiting = setTimeout(() => centreWatched(!stillness), CENTRE_AFTER_MS);
    });
    return () => {
      clearTimeout(waiting);
      unsubscribe();
    };
  }, [laidOut, ordered, stillness, store]);

  return (
    <View role="radiogroup" aria-label={t('strip')} style={styles.strip}>
      <List
        ref={list}
        horizontal
        data={ordered}
        keyExtractor={(channel) => channel.id}
        renderItem={({ item }) => <StripLogo channel={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setLaidOut(true)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: CELL_SIZE },
  content: { paddingHorizontal: EDGE },
  ring: {
    padding: RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: radius.panel,
  },
  star: {
    position: 'absolute',
    top: -RING,
    right: -RING,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
