import { z } from 'zod';
import { ById, Id, Instant, SearchTerm, typedText } from '../api/fields';
import { defineRoute } from '../api/route';

/** The guide reaches this many days back, and as many ahead. */
export const GUIDE_REACH_DAYS = 7;

/** One call may ask for this many days, and for this many days of all its channels together. */
export const MAX_RANGE = { days: 31, channelDays: 2000 };

export const Program = z
  .object({
    id: Id,
    channelId: Id,
    title: z.string(),
    start: Instant,
    end: Instant,
    synopsis: z.string(),
    seriesId: Id.nullable(),
    restartAllowed: z.boolean(),
    episodeTitle: z.string().nullable(),
    season: z.int().nullable(),
    episode: z.int().nullable(),
    category: z.string().nullable(),
  })
  .meta({ id: 'Program' });
export type Program = z.infer<typeof Program>;

export const listPrograms = defineRoute({
  method: 'get',
  path: '/guide',
  summary: 'Every program that overlaps the range, by channel and then by start',
  access: 'anyone',
  query: z.object({
    from: Instant,
    to: Instant.describe(
      `At most ${MAX_RANGE.days} days after from, and at most ${MAX_RANGE.channelDays} days times channels`,
    ),
    channels: typedText(4000).optional().describe('Comma-separated channel ids; all by default'),
  }),
  response: z.array(Program),
});

export const searchPrograms = defineRoute({
  method: 'get',
  path: '/guide/search',
  summary: 'Programs whose title matches, ignoring case and accents',
  access: 'anyone',
  query: z.object({ q: SearchTerm }),
  response: z.array(Program),
});

export const getProgram = defineRoute({
  method: 'get',
  path: '/programs/{id}',
  summary: 'One program, at its current times',
  access: 'anyone',
  params: ById,
  response: Program,
  refusals: ['not_found'],
});

export const listOtherShowings = defineRoute({
  method: 'get',
  path: '/programs/{id}/showings',
  summary: 'Coming showings of the same episode or film',
  access: 'anyone',
  params: ById,
  response: z.array(Program),
  refusals: ['not_found'],
});
