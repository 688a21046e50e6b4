import films from './films.json' with { type: 'json' };
import series from './series.json' with { type: 'json' };

/** Every title and person here is invented. */
export interface SampleTitle {
  id: string;
  name: string;
  year: number;
  /** Of the film, or of a usual episode. */
  minutes: number;
  ageLimit: number;
  categories: string[];
  synopsis: string;
  featured?: boolean;
  /** Each season's episodes in order, as a name and a synopsis. */
  seasons?: Partial<Record<string, string>>[];
}

export const SAMPLE_TITLES: SampleTitle[] = [...films, ...series];

export const STILLS = ['still-1', 'still-2', 'still-3', 'still-4'] as const;

export type Art = 'poster' | 'backdrop' | (typeof STILLS)[number];

export const artFile = (id: string, art: Art) => `${import.meta.dirname}/art/${id}-${art}.webp`;
