import type { VideoTrack } from './video';

/** In a language tag, what follows this is for private use. */
const PRIVATE_USE = '-x-';

const languageIn = (tag: string) => tag.split(PRIVATE_USE)[0];

/**
 * A further track in one language, such as audio description or subtitles for the hard of hearing.
 * Players find it by its name.
 */
export const isAlternative = ({ language }: VideoTrack) => language !== languageIn(language);

/** Gives each track a tag of its own, so that the viewer can choose it and the choice can be kept. */
export function tellApart(tracks: VideoTrack[]): VideoTrack[] {
  const tagged = tracks.map((track) => {
    const first = tracks.find(({ language }) => language === track.language);
    return track.name === first?.name
      ? track
      : { ...track, language: track.language + PRIVATE_USE + track.name };
  });
  // A stream lists a track again for each quality that it comes in.
  return tagged.filter((track) => track === findTrack(tagged, track.language));
}

/** The track with this tag, or else the main one in its language. */
export function findTrack(tracks: VideoTrack[], tag: string | null) {
  const tagged = (wanted: string | undefined) => tracks.find(({ language }) => language === wanted);
  return tag === null ? undefined : (tagged(tag) ?? tagged(languageIn(tag)));
}
