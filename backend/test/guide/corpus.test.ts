import { readdirSync, readFileSync } from 'node:fs';
import { importLineup } from '@afterglow/backend/channels/import-lineup';
import { withGuideFile } from '@afterglow/backend/guide/import/guide-file';
import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { programs } from '@afterglow/backend/guide/tables';
import { programAt } from '@afterglow/core/guide/listings';
import { matchPrograms } from '@afterglow/core/guide/matcher';
import { MINUTE } from '@afterglow/core/time';
import { describe, expect, test } from 'vitest';
import { m3u } from '../../../test/support/guide-files';
import { checkedGuide, checkedLineup, useStorage } from './support';

// Guides and line-ups published by other projects. They name real hosts, so no logo is fetched.
const { CORPUS_DIR } = process.env;

const guidePath = (name) => `${CORPUS_DIR}/xmltv/${name}`;
const NEW_ZEALAND = 'epg-parser/large.xml.gz';
const UK = 'jellyfin-xmltv/UK_Data.xml';
const GREEK = ['greek-daily/2020-10-24.xml', 'greek-daily/2020-10-25.xml'];

const utc = (time) => new Date(`${time}Z`).toISOString();
const slot = (start, end) => ({ start: utc(start), end: utc(end) });
const SIMPLE = [[{ start: utc('2001-08-28T23:05') }, 'King of the Hill'], { 'no-end': 2 }];

/** A refusal, or the programs (a count, or titles and other fields) and the warnings by kind. */
const GUIDES = {
  'ektotv/broken.xml': /Line 9/,
  'ektotv/channel-only.xml': /no program/,
  'ektotv/comments.xml': [['Breaking Bad']],
  'ektotv/example.xml': [['Programme One'], { 'same-start': 4 }],
  'ektotv/invalid.xml': [['Breaking Bad']],
  'epg-parser/basic.xml': [
    [slot('2008-07-15T06:30', '2008-07-15T07:00'), slot('2008-07-15T07:00', '2008-07-15T08:30')],
    { 'no-title': 1 },
  ],
  'epg-parser/empty.xml': /empty/,
  [NEW_ZEALAND]: [12_636, { overlap: 16, 'no-title': 4 }],
  [GREEK[0]]: [343],
  [GREEK[1]]: [620, { 'zero-length': 1, 'negative-length': 1 }],
  'jellyfin-server/emptycategory.xml': [[''], { 'no-title': 1 }],
  'jellyfin-server/etag-base.xml': [[{ title: 'Base Program', season: 1, episode: 2 }]],
  'jellyfin-server/etag-description-change.xml': [['Base Program']],
  'jellyfin-server/etag-progid-change.xml': [['Base Program']],
  'jellyfin-server/etag-reordered.xml': [['Base Program']],
  'jellyfin-server/etag-title-change.xml': [['Changed Program']],
  'jellyfin-server/etag-unknown-field.xml': [['Base Program']],
  'jellyfin-server/no-optional-elements.xml': [['Programme Without Icon Or Rating']],
  'jellyfin-server/notitle.xml': [[''], { 'no-title': 1 }],
  'jellyfin-xmltv/MultilanguageData.xml': [2],
  [UK]: [1964 - 49, { 'zero-length': 49 }],
  'jellyfin-xmltv/custom.xml': [[{ title: 'Unforgettable', season: 1, episode: 10 }]],
  'jellyfin-xmltv/schedulesdirect.xml': [[{ season: 2, episode: 12 }, 'Unforgettable']],
  'xmltv-project/amp.xml': [['Ampersand Land', 'News'], { 'no-end': 1 }],
  'xmltv-project/clump.xml': [
    [
      {
        title: 'First in clump / Second in clump',
        ...slot('2002-04-20T17:25', '2002-04-20T18:00'),
      },
    ],
  ],
  'xmltv-project/dups.xml': [
    [
      { title: 'A', end: utc('2001-12-28T11:31:01') },
      { title: 'B', end: utc('2001-12-28T11:31:02') },
      'D',
      't',
    ],
    { duplicate: 3, 'no-end': 2 },
  ],
  'xmltv-project/empty.xml': /no program/,
  'xmltv-project/intervals.xml': [3, { 'zero-length': 1, 'same-start': 2, overlap: 2 }],
  'xmltv-project/overlap.xml': [
    ['A', 'B', 'G', 'I', 'J', 'One hour long'],
    { 'same-start': 6, 'no-end': 1, 'zero-length': 2 },
  ],
  'xmltv-project/simple.xml': SIMPLE,
  'xmltv-project/sort.xml': [
    ['ITV Nightscreen', 'Motorsport Mundial', { title: 'A', end: utc('2003-05-13T04:06') }, 'B'],
    { 'no-end': 1 },
  ],
  'xmltv-project/test.xml': [[{ title: 'blah', season: 3, episode: 10 }], { 'no-end': 1 }],
  'xmltv-project/test_livre.xml': [['£'], { 'no-end': 1 }],
  // The reference keeps ten, two of which start together with another. We show one at a time.
  'xmltv-project/test_remove_some_overlapping.xml': [
    [
      ...['A 0', 'A 1', 'A 2', 'B 0', 'B 1'].map((name) => `Contained ${name}`),
      'Overlap 0',
      'Container C',
      'Contained C 1',
    ],
    { 'same-start': 4, overlap: 1 },
  ],
  'xmltv-project/whitespace.xml': [['T'], { duplicate: 4, 'no-end': 1 }],
  'xmltv-project/x-whatever.xml': SIMPLE,
};

/** A refusal, or the names. Other line-ups are compared with the expected file beside them. */
const LINEUPS = {
  'ektotv/basic.m3u': ['Channel Name', 'Something Else', 'Third_Channel'],
  'ektotv/comments.m3u8': ['Channel 1', 'Channel 2', 'Channel 3'],
  'ektotv/example.m3u8': Array.from({ length: 50 }, (_, index) => `Channel ${index + 1}`),
  'iptv-playlist-parser/duplicate.m3u': ['Agromais'],
  'iptv-playlist-parser/user_agent.m3u': ['Agromais'],
  'iptvnator/edge_blank_only.m3u': /no #EXTM3U/,
  'iptvnator/edge_no_header.m3u': /no #EXTM3U/,
  'iptvnator/edge_no_comma.m3u': ['Synthetic2'],
  'iptvnator/edge_trailing_extinf.m3u': /no channel/,
};

const filesIn = (folder, pattern) =>
  CORPUS_DIR
    ? readdirSync(`${CORPUS_DIR}/${folder}`, { recursive: true }).filter((name) =>
        pattern.test(name),
      )
    : [];

const airingsIn = (name) =>
  withGuideFile(
    guidePath(name),
    {},
    () => {},
    async ({ declared, idsWithPrograms, airingsOn }) => ({
      declared,
      ids: idsWithPrograms,
      byChannel: await Promise.all(idsWithPrograms.map(airingsOn)),
    }),
  );

describe.skipIf(!CORPUS_DIR)('the files in CORPUS_DIR', () => {
  test.each(filesIn('xmltv', /\.xml(\.gz)?$/))('guide %s', async (name) => {
    const checking = checkedGuide(guidePath(name));
    if (GUIDES[name] instanceof RegExp) return expect(checking).rejects.toThrow(GUIDES[name]);
    const [expected, warningCounts = {}] = GUIDES[name];
    const result = await checking;
    expect(result.warningCounts).toEqual(warningCounts);
    if (typeof expected === 'number') expect(result.programs).toHaveLength(expected);
    else
      expect(result.programs).toMatchObject(
        expected.map((title) => (typeof title === 'string' ? { title } : title)),
      );
  });

  test.each(filesIn('m3u', /\.m3u8?$/))('line-up %s', async (name) => {
    const file = `${CORPUS_DIR}/m3u/${name}`;
    const checking = checkedLineup(file);
    if (LINEUPS[name] instanceof RegExp) return expect(checking).rejects.toThrow(LINEUPS[name]);
    const { channels } = await checking;
    if (LINEUPS[name])
      return expect(channels.map((channel) => channel.name)).toEqual(LINEUPS[name]);

    const { items } = JSON.parse(readFileSync(file.replace(/m3u$/, 'expected.json'))).result;
    expect(channels).toMatchObject(
      items.map(({ name, url, tvg, group, http }) => ({
        name: name.trim(),
        url,
        group: group.title || null,
        logoUrl: tvg.logo || null,
        guideShiftMin: tvg.shift * 60,
        ...(tvg.id && { guideId: tvg.id }),
        headers: {
          ...(http.referrer && { Referer: http.referrer }),
          ...(http['user-agent'] && { 'User-Agent': http['user-agent'] }),
        },
      })),
    );
  });

  test.each([
    ['xmltv-project/amp.xml', { synopsis: '& hello && there &amp; everyone < &< <amp;' }],
    ['xmltv-project/whitespace.xml', { synopsis: 'Blah.' }],
    ['jellyfin-server/emptycategory.xml', { category: 'sports' }],
  ])('the first program of %s has %o', async (name, fields) => {
    expect((await airingsIn(name)).byChannel[0][0]).toMatchObject(fields);
  });

  test.each([
    [NEW_ZEALAND, 85, 60],
    [UK, 5, 5],
    [GREEK[0], 32, 18],
    ['ektotv/example.xml', 2, 1],
    ['jellyfin-xmltv/schedulesdirect.xml', 2, 1],
  ])('%s declares %i channels and fills %i', async (name, declaredCount, filledCount) => {
    const { declared, ids } = await airingsIn(name);
    expect([declared.size, ids.length]).toEqual([declaredCount, filledCount]);
  });

  test.each([
    ['es', 'Spanish'],
    ['en', 'English'],
    ['fi', 'No Language'],
  ])('language %s gives the %s title', async (language, ending) => {
    const { titles } = await checkedGuide(guidePath('jellyfin-xmltv/MultilanguageData.xml'), {
      language,
    });
    expect(titles[0]).toBe(`Homes Under the Hammer - ${ending}`);
  });

  test('overlaps are reported on the channels that the reference names', async () => {
    const { warnings } = await checkedGuide(guidePath('xmltv-project/overlap.xml'));
    expect(new Set(warnings.map(({ message }) => /^Channel (\w+)/.exec(message)[1]))).toEqual(
      new Set('125a'),
    );
  });

  test('what is on at 13:30 says so', async () => {
    const { programs } = await checkedGuide(guidePath('xmltv-project/intervals.xml'));
    expect(programAt(programs, Date.parse('2003-02-16T13:30Z')).title).toMatch(/^On both/);
  });

  test('the UK guide has the stated episode on a day of 27 entries', async () => {
    const { programs, warnings } = await checkedGuide(guidePath(UK));
    const episode = programs.find(
      ({ title, start }) =>
        title.startsWith('The Secret Life of') && start === utc('2015-11-26T20:00'),
    );
    expect(episode).toMatchObject({ end: utc('2015-11-26T21:00'), season: 1, episode: 4 });
    const shown = programs.filter(
      ({ channel, start }) => channel === episode.channel && start.startsWith('2015-11-26'),
    );
    const skipped = warnings.filter(
      ({ message }) => message.includes(`${episode.channel}:`) && message.includes('2015-11-26'),
    );
    expect(shown.length + skipped.length).toBe(27);
  });

  test('a Greek program with the same clock time at both ends lasts an hour', async () => {
    const { programs } = await checkedGuide(guidePath(GREEK[0]));
    expect(programs).toContainEqual(
      expect.objectContaining({ channel: '6', ...slot('2020-10-25T00:30', '2020-10-25T01:30') }),
    );
  });

  test.each([...GREEK, UK, NEW_ZEALAND])(
    'every program of %s is known again after moves',
    async (name) => {
      const movesInMinutes = [(index) => (index % 10 === 3 ? 0.75 : 0), () => 7.5, () => -12.5];
      for (const before of (await airingsIn(name)).byChannel) {
        for (const moveOf of movesInMinutes) {
          const after = before.map((old, index) => ({
            ...old,
            start: old.start + moveOf(index) * MINUTE,
            end: old.end + moveOf(index + 1) * MINUTE,
          }));
          const matches = matchPrograms(before, after);
          expect(
            after
              .filter((next, index) => matches.get(next) !== before[index])
              .map(({ title }) => title),
          ).toEqual([]);
        }
      }
    },
  );

  describe('imported', () => {
    const storage = useStorage();
    const stored = () => storage.db.select().from(programs).orderBy(programs.start, programs.id);

    async function load(name) {
      const { ids } = await airingsIn(name);
      await importLineup(
        storage,
        m3u(...ids.map((id) => [`tvg-id="${id}"`, id, `http://feed.invalid/${id}`])),
      );
      return importGuide(storage, guidePath(name), { logos: false });
    }

    test("the second Greek day takes no id from the first day's programs", async () => {
      storage.clock.set('2020-10-25T03:00Z');
      await load(GREEK[0]);
      const firstDay = await stored();
      expect(await load(GREEK[1])).toMatchObject({ added: 620, changed: 0, removed: 0 });
      expect((await stored()).filter(({ id }) => firstDay.some((old) => old.id === id))).toEqual(
        firstDay,
      );
    });

    test('the New Zealand guide is stored whole and once, and its films are not series', async () => {
      expect(await load(NEW_ZEALAND)).toMatchObject({ added: 12_636, channels: 60 });
      expect(await load(NEW_ZEALAND)).toMatchObject({ unchanged: 12_636 });
      const film = (await stored()).filter(({ title }) => title === 'Patch Adams');
      expect(film.map(({ seriesId }) => seriesId)).toEqual([null, null]);
    });

    test('a program with no title has no series', async () => {
      await load('jellyfin-server/notitle.xml');
      expect(await stored()).toMatchObject([{ title: '', seriesId: null }]);
    });

    test.each([
      ['description-change', 1],
      ['progid-change', 1],
      ['title-change', 1],
      ['reordered', 0],
      ['unknown-field', 0],
    ])('etag-%s changes %i', async (name, changed) => {
      await load('jellyfin-server/etag-base.xml');
      expect(await load(`jellyfin-server/etag-${name}.xml`)).toMatchObject({ added: 0, changed });
    });
  });
});
