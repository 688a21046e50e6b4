import type { Channel } from '@afterglow/core/channels/contract';
import { useMemo } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Column } from '../../components/layout';
import { RightsNotice } from '../../components/RightsNotice';
import { useSession, verdictOn } from '../../store/session';
import { colors, space } from '../../theme';
import { AboutChannel } from './AfterPicture';
import { ChannelGrid } from './ChannelGrid';
import { ChannelStrip } from './ChannelStrip';
import { Deck } from './Deck';
import { NowAndNext } from './NowAndNext';
import { Player } from './Player';
import { useInView, useRunning } from './tuning/useRunning';
import type { Viewing } from './tuning/viewing';
import { useFullScreen } from './useFullScreen';
import { useZapper } from './useZapper';

/** The channel list's share of a wide screen. */
const LIST_SHARE = 0.4;
const NARROWEST_LIST = 360;
/** What the timeline, its buttons and the tab bar need under the video. */
const UNDER_VIDEO = 176;

/** Beside the list, the video is as wide as the screen's height allows, within reason. */
function videoWidthBeside(width: number, height: number) {
  const widest = width - Math.max(NARROWEST_LIST, width * LIST_SHARE);
  return Math.max(width * LIST_SHARE, 320, Math.min(widest, ((height - UNDER_VIDEO) * 16) / 9));
}

/** Lays out the video and the channels. The video stays mounted through every change of layout. */
export function Television({ viewing, channels }: { viewing: Viewing; channels: Channel[] }) {
  const channel = useStore(viewing.store, (state) => state.channel);
  const verdict = useSession((session) => verdictOn(channel, session));
  const playing = useInView() && verdict === 'allowed';
  useRunning(viewing, playing);
  const zapper = useZapper(channels);

  const { fullScreen, landscape, isPhone, toggle } = useFullScreen(playing);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = window.width - left - right;
  const videoWidth = landscape ? videoWidthBeside(width, window.height - top - bottom) : width;
  const inset = { paddingTop: top, paddingLeft: left, paddingRight: right };
  const hasRoomUnderVideo = landscape && !isPhone;

  // The same element each time, so that a channel change does not render the grid again.
  const overview = useMemo(
    () => (
      <Column gap={space.md}>
        <AboutChannel part={NowAndNext} />
        <ChannelStrip channels={channels} />
      </Column>
    ),
    [channels],
  );

  return (
    <View style={[styles.page, landscape && styles.sideBySide, !fullScreen && inset]}>
      {fullScreen && <StatusBar hidden />}
      <View style={fullScreen ? styles.growing : { width: videoWidth }}>
        {verdict === 'allowed' ? (
          <>
            <Player {...{ viewing, channels, zapper, fullScreen }} onToggleFullScreen={toggle} />
            {!fullScreen && <AboutChannel part={Deck} />}
          </>
        ) : (
          <View style={[styles.refusal, { height: Math.max(216, (videoWidth * 9) / 16) }]}>
            <RightsNotice compact verdict={verdict} onOtherChannel={() => zapper.step(1)} />
          </View>
        )}
        {!fullScreen && hasRoomUnderVideo && overview}
      </View>
      {!fullScreen && (
        <View style={[styles.growing, !landscape && styles.underVideo]}>
          <ChannelGrid
            channels={channels}
            width={landscape ? width - videoWidth : width}
            header={!hasRoomUnderVideo && overview}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  sideBySide: { flexDirection: 'row' },
  growing: { flex: 1 },
  underVideo: { borderTopWidth: 1, borderTopColor: colors.outline },
  refusal: { backgroundColor: colors.panel },
});
