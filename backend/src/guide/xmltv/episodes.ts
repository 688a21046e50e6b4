export interface EpisodeNumber {
  season: number | null;
  episode: number | null;
  part: number;
}

/** `season.episode.part`, each optional, counted from zero, and perhaps followed by `/total`. */
const XMLTV_NS = /^(\d{1,6})?(?:\/\d*)?\.(\d{1,8})?(?:\/\d*)?(?:\.(\d{1,3})?(?:\/\d*)?)?$/;
/** `S3E12`, `3x12`, `Season 3, Episode 12` or `Ep. 12`. A bare `427` could mean anything. */
const ON_SCREEN =
  /^(?:s(?:eason)?(\d{1,6})\W?)?e(?:p\.?|pisode)?(\d{1,8})(?!\d)|^(\d{1,6})x(\d{1,8})$/i;

const counted = (digits: string | undefined, from: 0 | 1) =>
  digits === undefined ? null : Number(digits) + 1 - from;

const matchOf = (pattern: RegExp, text: string | null) =>
  pattern.exec(text?.replaceAll(' ', '') ?? '') ?? [];

export function readEpisodeNumber(xmltvNs: string | null, onScreen: string | null): EpisodeNumber {
  const [, season, episode, partIndex] = matchOf(XMLTV_NS, xmltvNs);
  const part = counted(partIndex, 0) ?? 1;
  if (season ?? episode) return { season: counted(season, 0), episode: counted(episode, 0), part };
  const shown = matchOf(ON_SCREEN, onScreen);
  return {
    season: counted(shown[1] ?? shown[3], 1),
    episode: counted(shown[2] ?? shown[4], 1),
    part,
  };
}
