import { MINUTE } from '@afterglow/core/time';
import { differenceInCalendarDays, isWeekend, setHours, startOfDay } from 'date-fns';
import { cycle, seededRandom, shuffled } from '../random';
import { DAY_PARTS, type SampleChannel } from './channels';
import type { Genre, Show } from './genres/genre';

export interface Showing {
  title: string;
  start: number;
  end: number;
  synopsis: string;
  category: string;
  episodeTitle?: string;
  numbering?: { season: number; episode: number };
}

/** New episodes air from this hour on; earlier showings repeat the evening before. */
const PREMIERE_HOUR = 18;
const SEASONS = [1, 2, 3, 4, 5, 6];
const FIRST_DAY = new Date(1970, 0, 1);

export function genreAt({ genres }: SampleChannel, moment: number) {
  const hour = new Date(moment).getHours();
  return cycle(
    genres,
    DAY_PARTS.findLastIndex((from) => from <= hour),
  );
}

/** The day's stretches of one genre each. */
function blocksOf({ genres }: SampleChannel, day: Date) {
  const at = (hour: number) => setHours(startOfDay(day), hour).getTime();
  return DAY_PARTS.map((hour, part) => ({ hour, genre: cycle(genres, part) }))
    .filter(({ genre }, part, all) => genre !== all[part - 1]?.genre)
    .map((block, index, all) => ({
      ...block,
      from: at(block.hour),
      to: at(all[index + 1]?.hour ?? 24),
    }));
}

/** Every episode of a show's seasons, in the order in which the channel airs them, one a day. */
function planRun(channel: SampleChannel, { episodes = [], form }: Genre, [title, , premise]: Show) {
  const order = shuffled(episodes, seededRandom(title));
  const run = SEASONS.flatMap((season) =>
    order.map(([episodeTitle, story], index) => ({
      episodeTitle,
      synopsis: `${premise} ${story}`,
      numbering: form === 'series' ? { season, episode: index + 1 } : undefined,
    })),
  );
  const headStart = seededRandom(channel.id, title)(0, 99);
  return run.map((_, day) => cycle(run, day + headStart));
}

const runs = new Map<string, ReturnType<typeof planRun>>();

function episodeOf(channel: SampleChannel, genre: Genre, show: Show, dayNumber: number) {
  const key = `${channel.id}/${show[0]}`;
  const run = runs.get(key) ?? planRun(channel, genre, show);
  runs.set(key, run);
  return cycle(run, dayNumber);
}

/** Takes the first show that fits and sends it to the back of the queue. */
function takeNext(queue: Show[], minutesLeft: number) {
  const index = queue.findIndex(([, minutes]) => minutes <= minutesLeft);
  if (index < 0) return undefined;
  queue.push(...queue.splice(index, 1));
  return queue.at(-1);
}

/** A channel's programs from one local midnight to the next. The same day is always the same. */
export function scheduleFor(channel: SampleChannel, day: Date): Showing[] {
  const dayNumber = differenceInCalendarDays(day, FIRST_DAY);
  return blocksOf(channel, day).flatMap(({ genre, hour, from, to }) => {
    // Series keep their slots through the week, while films change daily.
    const edition = genre.form === 'films' ? day.toDateString() : String(isWeekend(day));
    const queue = shuffled(genre.shows, seededRandom(channel.id, hour, edition));
    const { bulletin, filler, category } = genre;
    const showings: Showing[] = [];
    for (let start = from; start < to;) {
      const pastTheHour = new Date(start).getMinutes();
      const minutesLeft = bulletin ? 60 - pastTheHour : (to - start) / MINUTE;
      const show = bulletin && pastTheHour === 0 ? bulletin : takeNext(queue, minutesLeft);
      const [title, minutes, synopsis] = show ?? [filler[0], minutesLeft, filler[1]];
      // A show runs over rather than leave a sliver after it.
      const end = start + (minutesLeft - minutes < 15 ? minutesLeft : minutes) * MINUTE;
      const isRepeat = new Date(start).getHours() < PREMIERE_HOUR;
      showings.push({
        title,
        start,
        end,
        synopsis,
        category,
        ...(show && episodeOf(channel, genre, show, isRepeat ? dayNumber - 1 : dayNumber)),
      });
      start = end;
    }
    return showings;
  });
}
