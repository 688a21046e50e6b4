import { SECOND } from '@afterglow/core/time';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useElapsed } from '../../hooks/useElapsed';
import { colors, radius, space } from '../../theme';
import { NowShowing } from './NowShowing';
import type { Viewing } from './tuning/viewing';
import { usePicture } from './usePicture';

const SHOWN_MS = 3 * SECOND;

function Banner({ viewing }: { viewing: Viewing }) {
  const { top, left } = useSafeAreaInsets();
  return (
    <View style={[styles.banner, { top, left }]}>
      <NowShowing overVideo picture={usePicture(viewing)} />
    </View>
  );
}

/** Names a new channel for a moment, where nothing else on the screen does. */
export function ZapBanner({ viewing, hidden }: { viewing: Viewing; hidden: boolean }) {
  const over = useElapsed(SHOWN_MS);
  return !over && !hidden && <Banner viewing={viewing} />;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    maxWidth: '80%',
    margin: space.sm,
    padding: space.sm,
    paddingRight: space.gutter,
    borderRadius: radius.panel,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
