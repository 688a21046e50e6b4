import { z } from 'zod';
import { ById, Id, Instant, SearchTerm, typedText } from '../api/fields';
import { defineRoute } from '../api/route';
import { Decimal } from './money';

export const TITLE_KINDS = ['movie', 'series', 'episode'] as const;

export const TITLES_PER_PAGE = 60;

export const Title = z
  .object({
    id: Id,
    kind: z.enum(TITLE_KINDS),
    name: z.string(),
    category: z.array(z.string()),
    synopsis: z.string(),
    year: z.int().nullable(),
    ageLimit: z.int().nullable(),
    posterUrl: z.string().describe('A path on the backend; empty when there is no poster'),
    backdropUrl: z.string().describe("The same for a wide picture, or an episode's still"),
    durationMin: z.int().describe('For a series, that of all its episodes'),
    seasonCount: z.int().describe('0 unless it is a series'),
    rentPrice: Decimal.nullable().describe('Null when it cannot be rented'),
    buyPrice: Decimal.nullable().describe('Null when it cannot be bought'),
    currency: z.string(),
    seriesId: Id.nullable(),
    season: z.int().nullable(),
    episode: z.int().nullable(),
  })
  .meta({ id: 'Title' });
export type Title = z.infer<typeof Title>;

const Season = z.object({ number: z.int(), episodes: z.array(Title) });
export type Season = z.infer<typeof Season>;

export const TitleDetail = Title.extend({
  directors: z.array(z.string()),
  cast: z.array(z.string()),
  series: Title.nullable().describe('The series that an episode belongs to'),
  seasons: z.array(Season).describe("Those of a series, or of an episode's series"),
  lastRentalEnd: Instant.nullable().describe("The end of the household's latest rental of it"),
}).meta({ id: 'TitleDetail' });
export type TitleDetail = z.infer<typeof TitleDetail>;

export const Storefront = z
  .object({
    hero: z.array(Title),
    categories: z.array(z.string()).describe('The largest first'),
    rows: z.array(
      z.object({
        category: z.string().nullable().describe('Null for the row of new releases'),
        titles: z.array(Title),
      }),
    ),
  })
  .meta({ id: 'Storefront' });
export type Storefront = z.infer<typeof Storefront>;

const TitleFilter = z.object({
  category: typedText(100).optional(),
  kind: z.enum(['movie', 'series']).optional(),
  q: SearchTerm.optional().describe('Matches names, forgiving accents and typos; best first'),
  sort: z.enum(['newest', 'name']).optional().describe('Newest first by default'),
});
export type TitleFilter = z.infer<typeof TitleFilter>;

export const listTitles = defineRoute({
  method: 'get',
  path: '/titles',
  summary: 'A page of the films and series on offer; a short page is the last',
  access: 'anyone',
  query: TitleFilter.extend({
    offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
    limit: z.coerce.number<number>().int().min(1).max(200).default(TITLES_PER_PAGE),
  }),
  response: z.array(Title),
});

export const getStorefront = defineRoute({
  method: 'get',
  path: '/storefront',
  summary: 'The featured titles, the categories and the first titles of the largest',
  access: 'anyone',
  response: Storefront,
});

export const getTitle = defineRoute({
  method: 'get',
  path: '/titles/{id}',
  summary: 'One film, series or episode; a withdrawn one only for households that paid for it',
  access: 'anyone',
  params: ById,
  response: TitleDetail,
  refusals: ['not_found'],
});
