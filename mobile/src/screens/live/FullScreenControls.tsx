import type { Channel } from '@afterglow/core/channels/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/layout';
import { space } from '../../theme';
import { ChannelStrip } from './ChannelStrip';
import { FavouriteButton } from './FavouriteButton';
import { NowLink } from './NowShowing';
import { Timeline } from './Timeline';
import { LiveButton, LiveTransport, RestartButton } from './timeshiftButtons';
import type { Viewing } from './tuning/viewing';
import { usePicture } from './usePicture';

interface Props {
  viewing: Viewing;
  channels: Channel[];
  previous: ReactNode;
  next: ReactNode;
  options: ReactNode;
  hasTransport: boolean;
  onScrub(scrubbing: boolean): void;
}

export function FullScreenControls({
  viewing,
  channels,
  hasTransport,
  onScrub,
  ...buttons
}: Props) {
  const picture = usePicture(viewing);
  return (
    <Column style={[styles.safeArea, useSafeAreaInsets()]}>
      <Row style={[styles.row, styles.top]}>
        <Row style={styles.title}>
          <NowLink overVideo picture={picture} />
        </Row>
        <Row>
          <RestartButton viewing={viewing} picture={picture} />
          <FavouriteButton look="overVideo" channelId={viewing.channelId} />
          {buttons.options}
        </Row>
      </Row>
      <Row style={[styles.row, StyleSheet.absoluteFill]}>
        {buttons.previous}
        <Row grow style={styles.centre}>
          {hasTransport && <LiveTransport overVideo viewing={viewing} picture={picture} />}
        </Row>
        {buttons.next}
      </Row>
      <Column gap={space.xs}>
        <Row gap={0} style={styles.timeline}>
          <Column grow>
            <Timeline viewing={viewing} picture={picture} onHold={onScrub} />
          </Column>
          <LiveButton viewing={viewing} picture={picture} />
        </Row>
        <ChannelStrip channels={channels} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  safeArea: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingTop: space.gutter,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  row: { paddingHorizontal: space.gutter, pointerEvents: 'box-none' },
  // On an upright screen the title gets a line of its own, under the buttons.
  top: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexBasis: 240 },
  centre: { justifyContent: 'center', pointerEvents: 'box-none' },
  timeline: { alignItems: 'flex-start', paddingRight: space.gutter },
});
