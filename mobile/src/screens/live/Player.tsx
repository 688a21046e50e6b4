import type { Channel } from '@afterglow/core/channels/contract';
import Captions from 'lucide-react-native/icons/captions';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Pinned } from '../../components/Text';
import { ControlsOverlay, useControls } from '../../player/ControlsOverlay';
import { TrackSheet } from '../../player/TrackSheet';
import { WaitingSign } from '../../player/WaitingSign';
import { colors, space } from '../../theme';
import { FullScreenControls } from './FullScreenControls';
import { NoSignal } from './NoSignal';
import { Stage } from './Stage';
import { hasNoSignal, type Viewing } from './tuning/viewing';
import type { Zapper } from './useZapper';
import { ZapBanner } from './ZapBanner';

interface Props {
  viewing: Viewing;
  channels: Channel[];
  zapper: Zapper;
  fullScreen: boolean;
  onToggleFullScreen(): void;
}

const overVideo = (icon: Icon, label: string, onPress: () => void) => (
  <IconButton look="overVideo" icon={icon} label={label} onPress={onPress} />
);

/** The video and everything that lies over it. */
export function Player({ viewing, channels, zapper, fullScreen, onToggleFullScreen }: Props) {
  const { t } = useTranslation(['live', 'player']);
  const [choosingTracks, setChoosingTracks] = useState(false);
  const [scrubbing, setScrubbing] = useState(false);
  const paused = useStore(viewing.playback.store, (state) => state.paused);
  const noSignal = useStore(viewing.store, hasNoSignal);
  const controls = useControls(paused || (fullScreen && scrubbing) || choosingTracks);

  const arrow = (side: -1 | 1, icon: Icon, label: string) =>
    zapper.hasNeighbours && (
      <IconButton
        look="overVideo"
        icon={icon}
        label={label}
        onTouchStart={() => zapper.guess(side)}
        onPress={() => zapper.step(side)}
      />
    );
  const previous = arrow(-1, ChevronLeft, t('previousChannel'));
  const next = arrow(1, ChevronRight, t('nextChannel'));
  const options = (
    <>
      {overVideo(Captions, t('player:tracks'), () => setChoosingTracks(true))}
      {fullScreen
        ? overVideo(Minimize, t('leaveFullScreen'), onToggleFullScreen)
        : overVideo(Maximize, t('fullScreen'), onToggleFullScreen)}
    </>
  );

  return (
    <View style={[styles.frame, fullScreen ? styles.full : styles.wide]}>
      <Pinned>
        <Stage
          viewing={viewing}
          zapper={zapper}
          covered={fullScreen && controls.visible}
          onTap={controls.toggle}
        />
        {fullScreen && (
          <ZapBanner key={viewing.channelId} viewing={viewing} hidden={controls.visible} />
        )}
        <ControlsOverlay controls={controls} shaded={fullScreen}>
          {fullScreen ? (
            <FullScreenControls
              {...{ viewing, channels, previous, next, options }}
              hasTransport={!noSignal}
              onScrub={setScrubbing}
            />
          ) : (
            <>
              <Row grow style={styles.sides}>
                {previous}
                {next}
              </Row>
              <Row style={styles.corner}>{options}</Row>
            </>
          )}
        </ControlsOverlay>
        {noSignal ? <NoSignal viewing={viewing} /> : <WaitingSign playback={viewing.playback} />}
      </Pinned>
      {choosingTracks && (
        <TrackSheet playback={viewing.playback} onClose={() => setChoosingTracks(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.video },
  full: { flex: 1 },
  wide: { width: '100%', aspectRatio: 16 / 9 },
  sides: { justifyContent: 'space-between', padding: space.sm, pointerEvents: 'box-none' },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
