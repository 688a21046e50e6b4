import { HOUR, MINUTE } from '@afterglow/core/time';
import { addDays, parseISO } from 'date-fns';
import { expect, test } from 'vitest';
import { CHANNELS, DAY_PARTS } from '../schedule/channels';
import { genreAt, scheduleFor } from '../schedule/schedule';

const MONDAY = parseISO('2027-01-11');

test.each(['2027-01-11', '2027-03-28', '2027-10-31'])(
  'every channel fills %s from midnight to midnight, whether or not the clocks change',
  (date) => {
    const day = parseISO(date);
    for (const channel of CHANNELS) {
      const showings = scheduleFor(channel, day);
      expect([...showings.map(({ start }) => start), +addDays(day, 1)]).toEqual([
        +day,
        ...showings.map(({ end }) => end),
      ]);
      const lengths = showings.map(({ start, end }) => end - start);
      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(15 * MINUTE);
      expect(Math.max(...lengths)).toBeLessThan(3 * HOUR);
    }
  },
);

test("an evening's episode is repeated the next day, before the next one airs", () => {
  const [channel] = CHANNELS;
  const premiere = scheduleFor(channel, MONDAY).find(({ start }) => start === +MONDAY + 19 * HOUR);
  const tuesday = scheduleFor(channel, addDays(MONDAY, 1)).filter(
    ({ title }) => title === premiere.title,
  );
  expect(tuesday[0]).toMatchObject({
    numbering: premiere.numbering,
    episodeTitle: premiere.episodeTitle,
  });
  expect(tuesday.at(-1).numbering.episode).toBe(premiere.numbering.episode + 1);
});

test('neighbouring channels never show the same clip', () => {
  const alike = DAY_PARTS.flatMap((hour) => {
    const clips = CHANNELS.map((channel) => genreAt(channel, +MONDAY + hour * HOUR).clip);
    return CHANNELS.filter((_, index) => clips[index] === clips.at(index - 1)).map(
      ({ name }) => `${name} at ${hour}`,
    );
  });
  expect(alike).toEqual([]);
});
