import type { ClipName } from '../../clips/clips';

export type Show = [title: string, minutes: number, premise: string];

export interface Genre {
  category: string;
  /** What the head-end plays while the genre is on. */
  clip: ClipName;
  /** Series number their episodes, coverage only names them, and films stand alone. */
  form: 'series' | 'coverage' | 'films';
  shows: Show[];
  /** Shared by the genre's shows, each of which takes them in an order of its own. */
  episodes?: [title: string, story: string][];
  /** Opens every hour. */
  bulletin?: Show;
  /** Takes the minutes that no show fits into. */
  filler: [title: string, premise: string];
}
