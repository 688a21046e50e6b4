import { writeFile } from 'node:fs/promises';
import { changeChannel } from '@afterglow/backend/channels/change-channel';
import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { setProgramRestart } from '@afterglow/backend/guide/restart';
import { Program } from '@afterglow/core/guide/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { movableClock, useBackend } from '../../../test/support/backend';
import { m3u, programme, xmltv } from '../../../test/support/guide-files';
import { addChannels } from '../../../test/support/listings';
import { runOperator } from '../../../test/support/operator';
import { at } from './support';

const backend = useBackend({ clock: movableClock(at('12:10')) });

const episode = (index) => `<episode-num system="xmltv_ns">0.${index}.</episode-num>`;
const range = (from, to, more = '') => `/guide?from=${from}&to=${to}${more}`;
const get = async (path) => (await backend.api().get(path)).body;
const found = async (path) =>
  (await get(path)).map(({ channelId, start }) => `${channelId} ${start.slice(8, 16)}`);

beforeAll(async () => {
  await addChannels(backend, { id: 'one' }, { id: 'two' });
  await importGuide(
    backend.platform,
    xmltv(
      ['07:00', '10:00', '12:00', '18:00'].map((time) =>
        programme('one', at(time), 60, 'Været på Sørlandet'),
      ),
      programme('one', at('20:00'), 60, 'Drama', episode(1)),
      programme('one', at('20:00', 16), 60, 'Drama', episode(2)),
      programme('two', at('09:00'), 600, 'Marathon'),
      programme('two', at('22:00', 18), 60, 'Drama', episode(1)),
    ),
  );
});

describe('GET /guide', () => {
  test('returns everything that overlaps the range, and nothing that only touches it', async () => {
    expect(await found(range(at('11:00'), at('18:00')))).toEqual(['one 15T12:00', 'two 15T09:00']);
    expect(await found(range(at('10:59'), at('12:01'), '&channels=one,gone'))).toEqual([
      'one 15T10:00',
      'one 15T12:00',
    ]);
    expect(await get(range(at('00:00', 1), at('00:00', 2)))).toEqual([]);
  });

  test('serves all fifteen days, and refuses a range beyond the limits', async () => {
    expect(
      Program.strict()
        .array()
        .parse(await get(range(at('00:00', 8), at('00:00', 23)))),
    ).toHaveLength(8);
    const manyChannels = `&channels=${[...Array(200).keys()]}`;
    for (const path of [
      range(at('12:00'), at('11:00')),
      range(at('00:00'), '2027-03-01T00:00:00Z'),
      range(at('00:00', 8), at('00:00', 23), manyChannels),
    ]) {
      expect(await get(path)).toMatchObject({ code: 'invalid_request' });
    }
  });

  test('is compressed, and not sent again until it changes', async () => {
    const ask = (headers) =>
      fetch(backend.url + range(at('08:00'), at('10:00')), { headers, cache: 'no-cache' });
    const first = await ask();
    const known = { 'if-none-match': first.headers.get('etag') };
    expect(first.headers.get('content-encoding')).toBe('gzip');
    expect((await ask(known)).status).toBe(304);
    expect(await (await ask({ 'accept-encoding': 'identity' })).json()).toEqual(await first.json());

    await changeChannel(backend.platform, 'two', { restartAllowed: false });
    expect(await (await ask(known)).json()).toMatchObject([
      { title: 'Marathon', restartAllowed: false },
    ]);
  });
});

test('search ignores case and accents, and lists what just ended last', async () => {
  for (const term of ['VÆRET', 'sorlandet vaer', 'pa sør']) {
    expect(await found(`/guide/search?q=${term}`)).toEqual([
      'one 15T12:00',
      'one 15T18:00',
      'one 15T10:00',
    ]);
  }
  expect(await get('/guide/search?q=%25_')).toEqual([]);
});

test('search tells long titles apart by their ends', async () => {
  const opening = 'Long '.repeat(30);
  const parts = ['first', 'last'].map((word, index) =>
    programme('two', at('20:00', 27 + index), 30, opening + word),
  );
  await importGuide(backend.platform, xmltv(parts));
  expect(await found('/guide/search?q=last')).toEqual(['two 28T20:00']);
});

test('a program is found by id, with its own restart flag and its other showings', async () => {
  const [drama] = await get(range(at('20:00'), at('21:00')));
  await setProgramRestart(backend.platform, drama.id, false);
  expect(drama).toMatchObject({ season: 1, episode: 2, restartAllowed: true });
  expect(await get(`/programs/${drama.id}`)).toEqual({ ...drama, restartAllowed: false });
  expect(await found(`/programs/${drama.id}/showings`)).toEqual(['two 18T22:00']);

  const [weather] = await get(range(at('12:00'), at('13:00')));
  expect(await get(`/programs/${weather.id}/showings`)).toEqual([]);
  expect(await get('/programs/gone')).toMatchObject({ code: 'not_found' });
  expect(await get('/programs/gone/showings')).toMatchObject({ code: 'not_found' });
});

describe("the operator's commands", () => {
  async function saved(name, content) {
    const file = `${backend.scratch.dir}/${name}`;
    await writeFile(file, content);
    return file;
  }

  test('an import from another process is served at once', async () => {
    const path = range(at('00:00', 25), at('00:00', 26));
    const search = '/guide/search?q=new';
    expect([await get(path), await get(search)]).toEqual([[], []]);
    const file = await saved('plain.xml.gz', xmltv(programme('one', at('20:00', 25), 30, 'New')));
    const { stdout } = await runOperator(backend.scratch.env, 'guide', 'import', file);
    expect(stdout).toContain('1 added');
    expect(await found(path)).toEqual(['one 25T20:00']);
    expect(await found(search)).toEqual(['one 25T20:00']);
  });

  test('the checks need no database, and a refusal exits with its cause', async () => {
    const guide = await saved(
      'guide.xml',
      xmltv(['a', 'b'].map((id) => programme(id, at('20:00'), 30, 'A', episode(0)))),
    );
    const lineup = await saved(
      'lineup.m3u',
      m3u(['tvg-id="a" tvg-chno="4"', 'A', 'http://feed.invalid/a']),
    );
    const check = (topic, file) =>
      runOperator({ DATABASE_URL: '' }, topic, 'check', file, '--json');
    const [ofGuide, ofLineup, mistaken] = await Promise.all([
      check('guide', guide),
      check('channels', lineup),
      check('guide', lineup),
    ]);

    const program = { title: 'A', start: at('20:00'), end: at('20:30'), season: 1, episode: 1 };
    expect(JSON.parse(ofGuide.stdout)).toMatchObject({
      programs: [
        { channel: 'a', ...program },
        { channel: 'b', ...program },
      ],
      warnings: [],
    });
    expect(JSON.parse(ofLineup.stdout)).toMatchObject({
      channels: [{ name: 'A', number: 4, guideId: 'a', url: 'http://feed.invalid/a' }],
      warnings: [],
    });
    expect(mistaken).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('not an XMLTV guide'),
    });
  });
});
