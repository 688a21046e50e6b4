import type { Title } from '@afterglow/core/catalogue/contract';
import { z } from 'zod';

/** What the phone keeps about a film or an episode, to show it without a network. */
export const TitleCard = z.object({
  /** For an episode, that of its series. */
  name: z.string(),
  episodeName: z.string().nullable(),
  seriesId: z.string().nullable(),
  season: z.int().nullable(),
  episode: z.int().nullable(),
  synopsis: z.string(),
  year: z.int().nullable(),
  durationMin: z.int(),
  posterUrl: z.string(),
  backdropUrl: z.string(),
});
export type TitleCard = z.infer<typeof TitleCard>;

export const cardOf = (title: Title, series: Title | null): TitleCard =>
  TitleCard.parse({
    ...title,
    name: (series ?? title).name,
    episodeName: series && title.name,
    posterUrl: (series ?? title).posterUrl,
    backdropUrl: title.backdropUrl || (series?.backdropUrl ?? ''),
  });

export interface Playable {
  titleId: string;
  title: TitleCard;
}
