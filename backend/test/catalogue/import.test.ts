import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { importTitles } from '@afterglow/backend/catalogue/import/import-titles';
import { findTitle } from '@afterglow/backend/catalogue/titles';
import { streamFolder } from '@afterglow/backend/catalogue/videos';
import { MASTER_PLAYLIST } from '@afterglow/backend/origin/grants';
import { DAY } from '@afterglow/core/time';
import { parse } from 'hls-parser';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { lacksFfmpeg } from '../../../test/support/ffmpeg';
import { addHousehold } from '../../../test/support/households';
import { runOperator } from '../../../test/support/operator';

const HEADER =
  'id,kind,name,category,rent price,buy price,currency,video,poster,series,season,episode';
const ROWS = [
  'pilot,episode,Pilot,,,,,silent.mkv,,show,1,1',
  'film,movie,Blå time,"Drama, Music","49,50",129,NOK,film.mp4,poster.png,,,',
  'show,series,The Show,Drama,,199,NOK,,,,,',
];

describe.skipIf(lacksFfmpeg)('importing titles', () => {
  const backend = useBackend();
  const inFolder = (name) => path.join(backend.scratch.dir, name);
  const ffmpeg = (options) =>
    promisify(execFile)('ffmpeg', `-v error ${options}`.split(' '), { cwd: backend.scratch.dir });
  const titleOf = async (id) => (await backend.api().get(`/titles/${id}`)).body;

  async function importRows(...lines) {
    const onEncoding = vi.fn();
    await writeFile(inFolder('titles.csv'), lines.join('\n'));
    const result = await importTitles(backend.platform, inFolder('titles.csv'), onEncoding);
    return { ...result, encodedRows: [...new Set(onEncoding.mock.calls.map(([{ row }]) => row))] };
  }

  let first;
  let home;
  let purchase;

  beforeAll(async () => {
    const picture = (size, seconds) => `-f lavfi -i testsrc2=s=${size}:r=2:d=${seconds}`;
    await ffmpeg(`${picture('1280x544', 6)} -f lavfi -i sine=d=6 -preset ultrafast film.mp4`);
    await ffmpeg(`${picture('160x90', 20)} silent.mkv -frames:v 1 poster.png`);
    await writeFile(inFolder('playlist.mp4'), 'ffconcat version 1.0\nfile film.mp4\n');
    const whole = await readFile(inFolder('silent.mkv'));
    await writeFile(inFolder('cut.mkv'), whole.subarray(0, whole.length / 2));

    first = await importRows(HEADER, ...ROWS);
    home = await addHousehold(backend);
    purchase = (await home.api.post('/titles/film/buy', { pin: home.pin })).body;
  });

  test('adds films, series and episodes in any order, and reports its progress', async () => {
    expect(first).toMatchObject({ added: 3, skipped: [], encodedRows: [3, 2] });
    const film = await titleOf('film');
    expect(film).toMatchObject({
      category: ['Drama', 'Music'],
      rentPrice: '49.50',
      durationMin: 1,
    });
    expect((await backend.api().get(film.posterUrl)).status).toBe(200);
    expect((await titleOf('show')).seasons).toMatchObject([{ episodes: [{ name: 'Pilot' }] }]);
  });

  test('makes a ladder up to the size of the source, and two downloads, that all decode', async () => {
    const { url } = (await home.api.get('/titles/film/stream')).body;
    const { variants } = parse((await home.api.get(url)).body);
    expect(variants.map(({ resolution }) => resolution.width)).toEqual([640, 960, 1280]);

    const license = (quality) => home.api.post(`/downloads/${purchase.id}/license`, { quality });
    const [standard, high] = [(await license('standard')).body, (await license('high')).body];
    expect(high.bytesTotal).toBeGreaterThan(standard.bytesTotal);
    for (const address of [url, standard.url, high.url]) {
      const { stdout } = await ffmpeg(`-xerror -i ${address} -map 0:v:0 -map 0:a:0 -f framecrc -`);
      expect(stdout.match(/^0,/gm)).toHaveLength(12);
    }
  });

  test('a second import encodes nothing; an empty cell keeps, and a dash clears', async () => {
    expect(await importRows(HEADER, ...ROWS)).toMatchObject({ unchanged: 3, encodedRows: [] });
    await importRows('id;name;rent price;year', 'film;;-;1999');
    expect(await titleOf('film')).toMatchObject({
      name: 'Blå time',
      year: 1999,
      rentPrice: null,
      buyPrice: '129.00',
    });
  });

  test('names each bad row, and imports the others', async () => {
    const bad = {
      'a,,A,,cheap,,NOK,film.mp4': '"cheap" is not a price in NOK',
      'b,,B,,49,,kroner,film.mp4': 'currency: Must be a currency code',
      'c,,C,,49,,NOK,missing.mp4': 'There is no file missing.mp4',
      'd,,D,,49,,NOK,playlist.mp4': 'playlist.mp4: ffmpeg cannot use it',
      'e,,E,,49,,NOK,cut.mkv': 'cut.mkv: It ends early',
      'film,,Renamed,,,,,,film.mp4': 'film.mp4: The picture cannot be read',
      'show,movie,The Show': 'taken by a title of the kind series',
      'f,,F,,,,,film.mp4,,nothing,1,1': 'There is no series with the id nothing',
      'g,,G,,,,,film.mp4,,show,1,1': 'Season 1, episode 1 of show is taken by pilot',
      'good,,Again,,49,,NOK,film.mp4': 'The id good is taken by row 2',
    };
    const result = await importRows(HEADER, 'good,,Good,,49,,NOK,silent.mkv', ...Object.keys(bad));
    expect(result).toMatchObject({
      added: 1,
      changed: 0,
      skipped: Object.values(bad).map((problem, index) => ({
        row: index + 3,
        problem: expect.stringContaining(problem),
      })),
    });
    expect([(await titleOf('good')).name, (await titleOf('film')).name]).toEqual([
      'Good',
      'Blå time',
    ]);
  });

  test('the command prints what it skipped, and exits with a failure', async () => {
    await writeFile(inFolder('bad.csv'), 'id,name\nnew,No Video');
    const { exitCode, stdout } = await runOperator(
      backend.scratch.env,
      'titles',
      'import',
      inFolder('bad.csv'),
    );
    expect(stdout).toContain('Row 2 (new): A film or episode needs a video');
    expect(exitCode).toBe(1);
  });

  test('a replaced video plays on for those watching it, and is removed days later', async () => {
    const { db, media } = backend.platform;
    const oldPlaylist = `${streamFolder((await findTitle(db, 'film')).videoId)}/${MASTER_PLAYLIST}`;
    const { url } = (await home.api.get('/titles/film/stream')).body;

    await importRows('id,name,video', 'film,,silent.mkv');
    expect((await home.api.get(url)).status).toBe(200);

    backend.clock.advance(3 * DAY);
    await importRows('id,name,video', 'film,,silent.mkv');
    expect(await media.size(oldPlaylist)).toBeNull();
  });
});
