/** A program as one guide describes it, before it has an id. Times are epoch milliseconds. */
export interface Airing {
  title: string;
  /** The title as `foldText` gives it. */
  foldedTitle: string;
  start: number;
  end: number;
  synopsis: string;
  episodeTitle: string | null;
  season: number | null;
  episode: number | null;
  category: string | null;
  /** The publisher's own id. Some name an episode, some a whole series, and some nothing. */
  contentId: string | null;
}

/** An airing with what else its guide says, which is used on import and not stored. */
export interface ListedAiring extends Airing {
  /** From 1, for an episode shown in several parts. */
  part: number;
  isFilm: boolean;
  publishedSeriesId: string | null;
  /** The guide gave no end, and no later program to take one from. */
  endIsGuessed: boolean;
}

export interface StoredAiring extends Airing {
  id: string;
  seriesId: string | null;
  episodeKey: string | null;
  restartBlocked: boolean;
}
