import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { importLineup } from '@afterglow/backend/channels/import-lineup';
import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { followGuide, refreshGuideIfDue } from '@afterglow/backend/guide/refresh';
import { setProgramRestart } from '@afterglow/backend/guide/restart';
import { programs } from '@afterglow/backend/guide/tables';
import { importHistory } from '@afterglow/backend/imports/history';
import { listen } from '@afterglow/backend/platform/http/listen';
import { HOUR, MINUTE } from '@afterglow/core/time';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { m3u, programme, xmltv } from '../../../test/support/guide-files';
import { at, useStorage } from './support';

const storage = useStorage();

const feed = (path) => `http://feed.invalid/${path}`;
const load = (...elements) => importGuide(storage, xmltv(...elements));
const stored = () => storage.db.select().from(programs).orderBy(programs.channelId, programs.start);
const clockTime = (date) => date.toISOString().slice(11, 16);
const slots = async () =>
  (await stored()).map(
    ({ channelId, title, start, end }) =>
      `${channelId} ${title} ${clockTime(start)}-${clockTime(end)}`,
  );
const number = (system, value) => `<episode-num system="${system}">${value}</episode-num>`;
const daily = (days, title, more, minutes = 30) =>
  days.map((day) => programme('one', at('18:00', day), minutes, title, more));

beforeEach(() =>
  importLineup(storage, m3u(['tvg-id="one"', 'One', feed(1)], ['tvg-id="two"', 'Two', feed(2)])),
);

describe('channels', () => {
  test('repeated channels and programs are taken once, and a second run changes nothing', async () => {
    const block = [
      '<channel id="one"/>',
      programme('one', at('20:00'), 30, 'A\\N'),
      programme('one', at('20:30'), 30, 'B'),
    ];
    const guide = [
      ...block,
      ...block,
      programme('two', at('20:00'), 30, 'C'),
      programme('nine', at('20:00'), 30, 'D'),
    ];

    const report = await load(guide);
    expect(report.warningCounts).toEqual({
      'duplicate-channel': 1,
      duplicate: 2,
      'unknown-channel': 1,
    });
    expect(await slots()).toEqual([
      'one A\\N 20:00-20:30',
      'one B 20:30-21:00',
      'two C 20:00-20:30',
    ]);

    const before = await stored();
    expect(await load(guide)).toMatchObject({ added: 0, changed: 0, removed: 0, unchanged: 3 });
    expect(await stored()).toEqual(before);
  });

  test('channels that share a guide id each get their own programs, shifted if they say so', async () => {
    await importLineup(
      storage,
      m3u(
        ['tvg-id="one"', 'One', feed(1)],
        ['tvg-id="one"', 'One HD', feed('hd')],
        ['tvg-id="one" tvg-shift="1"', 'One +1', feed('late')],
      ),
    );
    await load(programme('one', at('20:00'), 30, 'A'));
    expect(await slots()).toEqual([
      'one A 20:00-20:30',
      'one-1 A 21:00-21:30',
      'one-hd A 20:00-20:30',
    ]);
  });

  test('a channel is matched by id, and only failing that by name', async () => {
    const channel = (id, name) => [
      `<channel id="${id}"><display-name>${name}</display-name></channel>`,
      programme(id, at('20:00'), 30, id),
    ];
    await load(channel('x', 'One'), channel('one', 'First'), channel('y', 'TWO'));
    expect(await slots()).toEqual(['one one 20:00-20:30', 'two y 20:00-20:30']);
  });

  test('recordings and switches are told of the changed channels only', async () => {
    const unchanged = programme('one', at('20:00'), 30, 'A');
    await load(unchanged);
    await load(unchanged, programme('two', at('20:00'), 30, 'B'));
    const { rows } = await storage.pool.query(
      'select payload from graphile_worker._private_jobs order by id desc limit 2',
    );
    expect(rows).toEqual(Array(2).fill({ payload: { channelIds: ['two'] } }));
  });
});

describe('identity', () => {
  test.each([
    ['moves 45 seconds', '09:00:45', 89.25, 'News'],
    ['ends early', '09:00', 88, 'News'],
    ['moves 40 minutes', '09:40', 50, 'News'],
    ['has its title corrected', '09:00', 90, 'Morning News'],
  ])(
    'a program that %s keeps its id and its restart setting',
    async (_change, time, minutes, title) => {
      await load(programme('one', at('09:00'), 90, 'News'));
      const [{ id }] = await stored();
      await setProgramRestart(storage, id, false);
      expect(await load(programme('one', at(time), minutes, title))).toMatchObject({
        changed: 1,
        added: 0,
      });
      expect(await stored()).toMatchObject([
        { id, title, start: new Date(at(time)), restartBlocked: true },
      ]);
    },
  );

  test('a short program that moves clear of its slot is not doubled', async () => {
    await load(programme('one', at('20:00'), 15, 'Lottery'));
    const [{ id }] = await stored();
    await load(programme('one', at('20:20'), 15, 'Lottery'));
    expect(await stored()).toMatchObject([{ id, start: new Date(at('20:20')) }]);
  });

  test('another program in its place does not inherit its id', async () => {
    await load(programme('one', at('09:00'), 90, 'News'));
    const [{ id }] = await stored();
    await load(programme('one', at('09:00'), 60, 'Football'));
    expect(await stored()).toMatchObject([
      { title: 'Football', id: expect.not.stringMatching(id) },
    ]);
  });

  test('imports at the same time take turns', async () => {
    const reports = await Promise.all([1, 2, 3].map(() => load(daily([15, 16], 'Quiz'))));
    expect(reports.map(({ added }) => added).sort()).toEqual([0, 0, 2]);
  });
});

describe('series', () => {
  const seriesIds = async () => [...new Set((await stored()).map(({ seriesId }) => seriesId))];
  const episodeKeys = async () => (await stored()).map(({ episodeKey }) => episodeKey);

  test('a daily program with only a title is a series, even when it comes a day at a time', async () => {
    await load(daily([15], 'Countdown'));
    await load(daily([16], 'Countdown'));
    await load(daily([17], 'Countdown'));
    expect(await seriesIds()).toEqual([null, expect.any(String)]);
  });

  test.each([
    ['marked as one', '<category>Film</category>', 60],
    ['not marked', '<desc>A keeper waits.</desc>', 110],
    ['with a series id', number('dd_seriesid', '77'), 110],
  ])('a film shown twice, %s, is not a series', async (_how, more, minutes) => {
    await load(daily([15, 18], 'Long Night', more, minutes));
    expect(await seriesIds()).toEqual([null]);
  });

  test('a series keeps its id through a new title, a published id and a break', async () => {
    await load(daily([15, 16], 'Cuontdown'));
    const [id] = await seriesIds();
    expect(id).toEqual(expect.any(String));
    await load(daily([15, 16, 17], 'Countdown'));
    expect(await seriesIds()).toEqual([id]);
    await load(daily([17], 'Countdown'), daily([18], 'Countdown', number('dd_seriesid', '42')));
    expect(await seriesIds()).toEqual([id]);

    await storage.db.delete(programs);
    await load(daily([28, 29], 'Countdown'));
    expect(await seriesIds()).toEqual([id]);
  });

  test.each([
    ['one generic id', `<desc>The latest.</desc>${number('dd_progid', 'SH00000001.0000')}`],
    ['one subtitle', '<sub-title>Evening edition</sub-title>'],
    ['a number that never changes', number('xmltv_ns', '0.0.')],
  ])('bulletins with %s are not taken for repeats', async (_what, more) => {
    await load(daily([15, 16, 17, 18, 19], 'News', more));
    expect(await episodeKeys()).toEqual(Array(5).fill(null));
    expect(await seriesIds()).toEqual([expect.any(String)]);
  });

  test('a repeat is one episode whatever its ids, and two parts are two', async () => {
    await load(
      daily([18], 'Drama', number('xmltv_ns', '0.1.') + number('dd_progid', 'EP00000002.0001')),
      daily([21], 'Drama', number('onscreen', 'S1E2') + number('dd_progid', 'EP00000009.0007')),
      daily([22], 'Drama', number('xmltv_ns', '0.2.0/2')),
      daily([23], 'Drama', number('xmltv_ns', '0.2.1/2')),
    );
    expect(await episodeKeys()).toEqual(['s1e2', 's1e2', 's1e3', 's1e3 part 2']);
    expect(await seriesIds()).toEqual([expect.any(String)]);
  });
});

describe('what an import leaves alone', () => {
  const evening = (id, day) =>
    ['18:00', '19:00', '20:00'].map((time, index) =>
      programme(id, at(time, day), 60, ['News', 'Quiz', 'Drama'][index]),
    );

  test("an overrun by the guide's last program shortens the next one, which keeps its id", async () => {
    await load(evening('one', 15));
    const ids = async () => (await stored()).map(({ id }) => id);
    const before = await ids();
    await load(programme('one', at('19:00', 15), 65, 'Quiz'));
    expect(await slots()).toEqual([
      'one News 18:00-19:00',
      'one Quiz 19:00-20:05',
      'one Drama 20:05-21:00',
    ]);
    expect(await ids()).toEqual(before);
  });

  test('a bad file loses nothing, and its cause is kept beside the last good import', async () => {
    await load(evening('one', 15));
    const before = await stored();
    const other = xmltv(daily([15, 16, 17, 18], 'Other'));
    const zipped = gzipSync(other);
    const failures = [
      [Buffer.alloc(0), /empty/],
      [Buffer.from('<!DOCTYPE html><html><body>Bad gateway'), /<html> in place of <tv>/],
      [Buffer.from('<tv/>'), /no program/],
      [other.subarray(0, other.length / 2), /cut off/],
      [zipped.subarray(0, zipped.length / 2), /unexpected end of file/],
      [Buffer.from(String(other).replace('</title>', '')), /Line 3: <title> is never closed/],
      [xmltv(programme('nine', at('18:00'), 30, 'A')), /None of the guide's channels/],
      [`${storage.scratch.dir}/missing.xml`, /no such file/],
    ];
    for (const [file, cause] of failures) {
      await expect(importGuide(storage, file)).rejects.toThrow(cause);
      const { recent, lastGood } = await importHistory(storage.db, 'guide');
      expect(recent[0].failure).toMatch(cause);
      expect(lastGood.report).toMatchObject({ added: 3 });
    }
    expect(await stored()).toEqual(before);
  });

  test('a failure while storing undoes what was already stored', async () => {
    await load(evening('one', 15));
    const before = await stored();
    await storage.pool.query("alter table programs add constraint fault check (title <> 'Fault')");
    onTestFinished(() => storage.pool.query('alter table programs drop constraint fault'));
    const many = Array.from({ length: 2100 }, (_, index) =>
      programme('one', Date.parse(at('00:00')) + index * MINUTE, 1, 'Clip'),
    );
    await expect(load(many, programme('two', at('20:00'), 30, 'Fault'))).rejects.toThrow(/fault/);
    expect(await stored()).toEqual(before);
  });

  test('a failure between two channels ends the COPY, and stores neither', async () => {
    function onProgress(step) {
      if (step === 'Stored 1 channels') throw new Error('Interrupted');
    }
    const guide = xmltv(evening('one', 15), evening('two', 15));
    await expect(importGuide(storage, guide, { onProgress })).rejects.toThrow('Interrupted');
    expect(await stored()).toEqual([]);
  });

  test('a partial guide touches only the channels and hours that it covers', async () => {
    await load(evening('one', 15), evening('one', 16), evening('one', 17), evening('two', 15));
    const report = await load(
      programme('one', at('19:30'), 30, 'Extra'),
      evening('one', 17).toSpliced(1, 1),
    );
    expect(report).toMatchObject({
      added: 1,
      changed: 1,
      removed: 1,
      unchanged: 2,
      warningCounts: { 'not-covered': 1 },
    });
    expect(await stored()).toHaveLength(12);
    expect((await slots()).slice(0, 4)).toEqual([
      'one News 18:00-19:00',
      'one Quiz 19:00-19:30',
      'one Extra 19:30-20:00',
      'one Drama 20:00-21:00',
    ]);
  });

  test('a provisional end is corrected by the next guide, and never overrules a known one', async () => {
    const open = programme('one', at('21:00'), null, 'C');
    await load(open);
    await load(open, programme('one', at('21:20'), 30, 'D'));
    expect(await load(open)).toMatchObject({ unchanged: 1, removed: 0 });
    expect(await slots()).toEqual(['one C 21:00-21:20', 'one D 21:20-21:50']);
  });

  test('past days are kept for a week', async () => {
    expect(await load(daily([1, 8, 12, 15], 'Quiz'))).toMatchObject({ added: 3, tooOld: 1 });
    storage.clock.set(at('23:00', 19));
    await load(daily([20], 'Quiz'));
    expect((await stored()).map(({ start }) => start.getUTCDate())).toEqual([12, 15, 20]);
  });

  test('a guide from years ago is stored whole, with a warning', async () => {
    const report = await load(
      programme('one', '2021-01-16T10:00Z', 30, 'A'),
      programme('one', '2021-01-28T10:00Z', 30, 'B'),
    );
    expect(report).toMatchObject({ added: 2, tooOld: 0, warningCounts: { outdated: 1 } });
  });
});

test('a followed guide is refreshed when due, with its zone, and retried after a failure', async () => {
  const guideWith = (title) =>
    gzipSync(xmltv(programme('one', at('20:00'), 30, title).replaceAll(' +0000', '')));
  const answers = [guideWith('First'), null, guideWith('Second')];
  const logins = [];
  const server = createServer(({ headers }, response) => {
    const answer = answers[logins.push(headers.authorization) - 1];
    response.writeHead(answer ? 200 : 503).end(answer);
  });
  const { url, close } = await listen(server, 0, '127.0.0.1');
  onTestFinished(() => close());

  await followGuide(storage, `${url.replace('//', '//user:secret@')}/guide.xml?key=secret`, {
    zone: 'Europe/Oslo',
    everyHours: 6,
  });
  await refreshGuideIfDue(storage);
  expect(logins).toEqual([`Basic ${btoa('user:secret')}`]);

  storage.clock.advance(6 * HOUR);
  await Promise.all([refreshGuideIfDue(storage), refreshGuideIfDue(storage)]);
  expect(await slots()).toEqual(['one First 19:00-19:30']);

  storage.clock.advance(30 * MINUTE);
  await refreshGuideIfDue(storage);
  expect(await slots()).toEqual(['one Second 19:00-19:30']);
  const { recent } = await importHistory(storage.db, 'guide');
  expect(recent.map(({ failure }) => failure)).toEqual([
    null,
    expect.stringContaining('503'),
    null,
  ]);
  expect(JSON.stringify(recent)).not.toContain('secret');
});
