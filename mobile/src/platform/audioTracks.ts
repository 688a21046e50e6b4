import type { VideoTrack } from './video';

/** In a language tag, what follows this is for private use. */
const PRIVATE_USE = '-x-';

const languageIn = (tag: string) => tag.split(PRIVATE_USE)[0];

/** A further track in one language, such as audio description. Players find it by its name. */
export const isAlternative = ({ language }: VideoTrack) => language !== languageIn(language);

/** Gives each track a tag of its own, so that the viewer can choose it and the choice can be kept. */
export function tellApart(tracks: VideoTrack[]): VideoTrack[] {
  return tracks.map((track) => {
    const first = tracks.find(({ language }) => language === track.language);
    return track.name === first?.name
      ? track
      : { ...track, language: track.language + PRIVATE_USE + track.name };
  });
}

/** The track with this tag, or else the main one in its language. */
export const findTrack = (tracks: VideoTrack[], tag: string) =>
  tracks.find(({ language }) => language === tag) ??
  tracks.find(({ language }) => language === languageIn(tag));
