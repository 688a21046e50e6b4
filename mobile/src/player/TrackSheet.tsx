import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Choice } from '../components/Choice';
import { ChoiceGroup, ChoiceGroups } from '../components/ChoiceGroups';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { findTrack } from '../platform/tracks';
import type { VideoTrack } from '../platform/video';
import { useSettings } from '../store/settings';
import { colors } from '../theme';
import type { Playback } from './playback';

const SETTINGS = { subtitles: 'subtitleLanguage', audio: 'audioLanguage' } as const;

function TrackChoices({ kind, tracks }: { kind: keyof typeof SETTINGS; tracks: VideoTrack[] }) {
  const { t } = useTranslation('player');
  const wanted = useSettings((settings) => settings[SETTINGS[kind]]);
  const choose = (language: string | null) => useSettings.setState({ [SETTINGS[kind]]: language });
  const chosen = findTrack(tracks, wanted);
  const hasChoice = tracks.length > (kind === 'audio' ? 1 : 0);

  return (
    <ChoiceGroup label={t(`${kind}.heading`)}>
      {hasChoice ? (
        <>
          <Choice label={t(`${kind}.unchosen`)} selected={!chosen} onPress={() => choose(null)} />
          {tracks.map(({ language, name }) => (
            <Choice
              key={language}
              label={name}
              selected={language === chosen?.language}
              onPress={() => choose(language)}
            />
          ))}
        </>
      ) : (
        <Text color={colors.dim}>{t(`${kind}.noChoice`)}</Text>
      )}
    </ChoiceGroup>
  );
}

/** The choice is kept by language, so it carries over to other channels and titles. */
export function TrackSheet({ playback, onClose }: { playback: Playback; onClose(): void }) {
  const { t } = useTranslation('player');
  const { audio, subtitles } = useStore(playback.store, (state) => state.tracks);
  return (
    <Sheet title={t('tracks')} onClose={onClose}>
      <ChoiceGroups>
        <TrackChoices kind="subtitles" tracks={subtitles} />
        <TrackChoices kind="audio" tracks={audio} />
      </ChoiceGroups>
    </Sheet>
  );
}
