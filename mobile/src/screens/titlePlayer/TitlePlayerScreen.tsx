import Captions from 'lucide-react-native/icons/captions';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../app/services';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { PageScroll } from '../../components/Screen';
import { Pinned, Text } from '../../components/Text';
import { BackButton } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { ControlsOverlay, useControls } from '../../player/ControlsOverlay';
import { PlaybackView } from '../../player/PlaybackView';
import { TrackSheet } from '../../player/TrackSheet';
import { WaitingSign } from '../../player/WaitingSign';
import { colors, space } from '../../theme';
import { episodeLineOf } from '../downloads/wording';
import { EndCard } from './EndCard';
import { ObstacleNotice } from './ObstacleNotice';
import { TitleControls } from './TitleControls';
import { createTitlePlayback } from './titlePlayback';
import { usePlayable } from './usePlayable';
import { useSavedPosition } from './useSavedPosition';

function TitlePlayer({ route, navigation }: ScreenProps<'TitlePlayer'>) {
  const { t } = useTranslation('player');
  const { titleId } = route.params;
  const services = useServices();
  const [showing] = useState(() => createTitlePlayback(services, titleId));
  const { playback, facts } = showing;
  const { title, next } = usePlayable(titleId);
  const ended = useStore(facts, (state) => state.ended);
  const obstacle = useStore(facts, (state) => state.obstacle);
  const still = useStore(playback.store, ({ paused, status }) => paused || status === 'opening');
  const [scrubbing, setScrubbing] = useState(false);
  const [choosingTracks, setChoosingTracks] = useState(false);
  const controls = useControls(still || scrubbing);
  const safeArea = [styles.safeArea, useSafeAreaInsets()];
  const interrupted = ended || obstacle !== null;
  const playNext = next && (() => navigation.setParams({ titleId: next.titleId }));

  useSavedPosition(showing, titleId, title, next);
  useEffect(() => {
    showing.start();
    return showing.playback.stop;
  }, [showing]);

  const heading = (
    <Row gap={space.md} style={styles.heading}>
      <BackButton look="overVideo" />
      <Column grow gap={0}>
        {title && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title.name}
          </Text>
        )}
        {!!title?.episodeName && (
          <Text variant="detail" color={colors.soft} numberOfLines={1}>
            {episodeLineOf(title)}
          </Text>
        )}
      </Column>
      {!interrupted && (
        <IconButton
          look="overVideo"
          icon={Captions}
          label={t('tracks')}
          onPress={() => setChoosingTracks(true)}
        />
      )}
    </Row>
  );

  return (
    <View style={styles.theatre}>
      <StatusBar hidden />
      <PlaybackView playback={playback} allowsAirPlay onEnd={showing.end} />
      {interrupted ? (
        <View style={safeArea}>
          <Pinned>{heading}</Pinned>
          <PageScroll>
            {obstacle && (
              <ObstacleNotice
                obstacle={obstacle}
                onRetry={showing.start}
                onShowOffers={() => navigation.popTo('Title', { titleId })}
              />
            )}
            {ended && title && (
              <EndCard
                featured={next ?? { titleId, title }}
                onNext={playNext}
                onReplay={showing.start}
              />
            )}
          </PageScroll>
        </View>
      ) : (
        <Pinned>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={controls.toggle}
          />
          <ControlsOverlay shaded controls={controls} style={safeArea}>
            {heading}
            <TitleControls showing={showing} onNext={playNext} onScrub={setScrubbing} />
          </ControlsOverlay>
          <WaitingSign playback={playback} />
        </Pinned>
      )}
      {choosingTracks && (
        <TrackSheet playback={playback} onClose={() => setChoosingTracks(false)} />
      )}
    </View>
  );
}

export const TitlePlayerScreen = (props: ScreenProps<'TitlePlayer'>) => (
  <TitlePlayer key={props.route.params.titleId} {...props} />
);

const styles = StyleSheet.create({
  theatre: { flex: 1, backgroundColor: colors.video },
  safeArea: { position: 'absolute', justifyContent: 'space-between' },
  heading: { padding: space.gutter, pointerEvents: 'box-none' },
});
