import { matchPrograms } from '@afterglow/core/guide/matcher';
import { reviseChannel } from '@afterglow/core/guide/revision';
import { layOut } from '@afterglow/core/guide/timeline';
import { foldText } from '@afterglow/core/text';
import { MINUTE } from '@afterglow/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const airing = (title, startMin, minutes = 30, more = {}) => ({
  title,
  foldedTitle: foldText(title),
  start: startMin * MINUTE,
  end: (startMin + minutes) * MINUTE,
  synopsis: '',
  episodeTitle: null,
  season: null,
  episode: null,
  category: null,
  contentId: null,
  ...more,
});

const moved = (program, minutes) => ({
  ...program,
  start: program.start + minutes * MINUTE,
  end: program.end + minutes * MINUTE,
});

/** For each new program, the index of the old one that it is, or -1. */
function origins(before, after) {
  const matches = matchPrograms(before, after);
  return after.map((next) => before.indexOf(matches.get(next)));
}

const hourlyNews = (hours, offset = 0) =>
  hours.map((hour) => airing('News', hour * 60 + offset, 10));

describe('a program in the same slot', () => {
  test.each([
    ['Nwes', 'News'],
    ['News', 'Morning News'],
    ['Count down', 'Countdown'],
    ['VÆRET', 'Været'],
    ['The Long Way Hom', 'The Long Way Home'],
    ['Great Coastal Rail Trips', 'Great Coastal Rail Journeys'],
  ])('is the same when "%s" is corrected to "%s"', (wrong, right) => {
    expect(origins([airing(wrong, 0)], [airing(right, 0)])).toEqual([0]);
  });

  test.each([
    ['News', 'Football'],
    ['Evening News', 'Evening Film'],
    ['Harbour Wars 2', 'Harbour Wars 3'],
    ['Harbour Wars II', 'Harbour Wars III'],
    ['The Great Escape', 'The Great Race'],
  ])('is another when "%s" gives way to "%s"', (first, second) => {
    expect(origins([airing(first, 0)], [airing(second, 0)])).toEqual([-1]);
  });

  test('is another when a like title has another story, or another episode number', () => {
    const storm = airing('Storm', 0, 90, { synopsis: 'Two sisters cross the ice.' });
    const storms = airing('Storms', 0, 90, { synopsis: 'How hurricanes form.' });
    expect(origins([storm], [storms])).toEqual([-1]);
    expect(origins([{ ...storm, episode: 1 }], [{ ...storm, episode: 2 }])).toEqual([-1]);
  });
});

describe('look-alikes', () => {
  test('a dropped bulletin is not taken for the next one added', () => {
    expect(origins(hourlyNews([10, 11, 12]), hourlyNews([10, 11, 13]))).toEqual([0, 1, -1]);
    expect(origins(hourlyNews([10, 11, 12]), hourlyNews([11, 12, 13], 5))).toEqual([1, 2, -1]);
  });

  test('bulletins that all move 40 minutes stay in order', () => {
    expect(origins(hourlyNews([10, 11, 12]), hourlyNews([10, 11, 12], 40))).toEqual([0, 1, 2]);
  });

  test("a daily program is not taken for the next day's", () => {
    const daily = (days) => days.map((day) => airing('Countdown', day * 1440));
    expect(origins(daily([0, 1, 2]), daily([1, 2, 3]))).toEqual([1, 2, -1]);
    expect(origins(daily([0]), daily([1]))).toEqual([-1]);
  });

  test('episodes that swap places are followed by number or by synopsis', () => {
    for (const [one, two] of [
      [{ episode: 1 }, { episode: 2 }],
      [{ synopsis: 'A wedding.' }, { synopsis: 'The flood.' }],
    ]) {
      const before = [airing('Drama', 0, 30, one), airing('Drama', 30, 30, two)];
      const after = [airing('Drama', 0, 30, two), airing('Drama', 30, 30, one)];
      expect(origins(before, after)).toEqual([1, 0]);
    }
  });

  test('an episode and its repeat each keep their own identity', () => {
    const before = [0, 3 * 1440].map((start) => airing('Drama', start, 60, { episode: 2 }));
    expect(
      origins(
        before,
        before.map((program) => moved(program, 20)),
      ),
    ).toEqual([0, 1]);
    expect(origins(before, [moved(before[1], 20)])).toEqual([1]);
  });

  test('a film is followed to another day', () => {
    const film = airing('Long Night', 1200, 120, { synopsis: 'A lighthouse keeper waits.' });
    expect(origins([film], [moved(film, 2 * 1440 + 120)])).toEqual([0]);
  });
});

describe('properties', () => {
  const TITLES = ['News', 'Nwes', 'Weather', 'Drama', 'Drama Extra', ''];
  const anyGuide = fc
    .array(
      fc.record({
        title: fc.constantFrom(...TITLES),
        slot: fc.nat(200),
        slots: fc.option(fc.integer({ min: -1, max: 20 })),
        episode: fc.option(fc.nat(2), { freq: 2 }),
        synopsis: fc.constantFrom('', 'One story.', 'Quite another.'),
      }),
      { maxLength: 40, size: 'max' },
    )
    .map((drawn) =>
      layOut(
        drawn.map(({ title, slot, slots, ...more }) => ({
          ...airing(title, slot * 10, 0, more),
          stop: slots === null ? null : (slot + slots) * 10 * MINUTE,
          part: 1,
          publishedSeriesId: null,
        })),
        () => {},
      ),
    );

  /** Each hour is ten minutes of identical news and then a numbered episode. */
  const schedule = (hours) =>
    Array.from({ length: hours }, (_, hour) => [
      airing('News', hour * 60, 10),
      airing('Drama', hour * 60 + 10, 50, { episode: hour }),
    ]).flat();

  test('an unchanged guide matches itself', () => {
    fc.assert(
      fc.property(anyGuide, (guide) => {
        expect(origins(guide, structuredClone(guide))).toEqual([...guide.keys()]);
      }),
    );
  });

  test('no old program is matched twice, nor to one with an unrelated title', () => {
    fc.assert(
      fc.property(anyGuide, anyGuide, (before, after) => {
        const matches = matchPrograms(before, after);
        expect(new Set(matches.values()).size).toBe(matches.size);
        for (const [next, old] of matches) expect(next.title[0]).toBe(old.title[0]);
      }),
    );
  });

  test('programs keep their identity through small moves and cancellations', () => {
    const fates = fc.array(fc.option(fc.integer({ min: -4, max: 4 })), {
      minLength: 48,
      maxLength: 48,
    });
    fc.assert(
      fc.property(fates, (moves) => {
        const before = schedule(24);
        const kept = [...before.keys()].filter((index) => moves[index] !== null);
        expect(
          origins(
            before,
            kept.map((index) => moved(before[index], moves[index])),
          ),
        ).toEqual(kept);
      }),
    );
  });

  test('an overrun of any length carries the news along with the programs around it', () => {
    fc.assert(
      fc.property(fc.nat(22), fc.integer({ min: 1, max: 200 }), (from, delay) => {
        const before = schedule(12);
        const after = before.map((program, index) => moved(program, index < from ? 0 : delay));
        const found = origins(before, after);
        // After whole hours, a bulletin that is still in its own slot stays what it was.
        const stayed = (index) => before[found[index]]?.start === after[index].start;
        for (const index of after.keys()) {
          if (delay % 60 !== 0 || after[index].title === 'Drama') expect(found[index]).toBe(index);
          else if (after[index].start < before.at(-1).start) expect(stayed(index)).toBe(true);
        }
      }),
      { numRuns: 400 },
    );
  });

  test('after any run of guides, no programs overlap, and the last guide changes nothing twice', () => {
    fc.assert(
      fc.property(fc.array(anyGuide, { minLength: 1, maxLength: 4 }), (guides) => {
        let lastId = 0;
        const renamed = new Map();
        const identities = {
          newProgramId: () => String(++lastId),
          idOf: (name) => renamed.get(name) ?? name,
          rename: (name, id) => renamed.set(name, id),
        };
        const byId = new Map();
        const stored = () => [...byId.values()].sort((a, b) => a.start - b.start);
        for (const guide of guides) {
          const { added, changed, removed } = reviseChannel(stored(), guide, identities);
          for (const { id } of removed) byId.delete(id);
          for (const program of [...added, ...changed]) byId.set(program.id, program);
        }

        const programs = stored();
        for (const [index, { start, end }] of programs.entries()) {
          expect(end).toBeGreaterThan(start);
          expect(end).toBeLessThanOrEqual(programs[index + 1]?.start ?? Infinity);
        }
        expect(reviseChannel(programs, guides.at(-1), identities)).toEqual({
          added: [],
          changed: [],
          removed: [],
          unchanged: guides.at(-1).length,
        });
      }),
      { numRuns: 150 },
    );
  });
});
