import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { importTitles } from '@afterglow/backend/catalogue/import/import-titles';
import { changeChannel } from '@afterglow/backend/channels/change-channel';
import { importLineup } from '@afterglow/backend/channels/import-lineup';
import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { DAY, HOUR, toIso } from '@afterglow/core/time';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { startTestBackend } from '../support/backend';
import { connectDecoder } from '../support/decoders';
import { timePicture } from '../support/encoder';
import { mediaPlaylist, startFeed } from '../support/feed';
import { m3u, programme, xmltv } from '../support/guide-files';
import { tuneIn } from '../support/hls';
import { addHousehold } from '../support/households';
import { button, expectVisible } from '../support/journey';
import { preparePhoneAt } from '../support/phone';
import { comingPrograms, openOnPhone, withNotifications } from '../support/reminders';
import { openFromMenu, signIn } from '../support/session';
import { answersTo, ledgerOf, readPhoneStorage, sampleFile } from './sample';

async function addChannel({ platform }, api) {
  const feed = await startFeed();
  feed.files['/one.m3u8'] = mediaPlaylist({});
  await importLineup(platform, m3u(['tvg-id="one"', 'One', `${feed.url}/one.m3u8`]));
  await changeChannel(platform, 'one', { away: 'signed-in', timeshiftHours: 2 });
  const episode = (n) =>
    programme(
      'one',
      Date.now() + 3 * HOUR + n * DAY,
      45,
      'Quiz Night',
      `<episode-num system="xmltv_ns">0.${n}.</episode-num>`,
    );
  await importGuide(platform, xmltv([0, 1, 2].map(episode)));
  await expect.poll(async () => (await tuneIn(api, 'one')).media()).toHaveLength(3);
  await feed.stop();
}

async function addFilms({ platform, scratch: { dir } }) {
  const ffmpeg = (...args) => execFileSync('ffmpeg', ['-loglevel', 'error', ...args], { cwd: dir });
  ffmpeg(...timePicture(0), '-an', '-t', '30', 'film.mp4');
  ffmpeg('-i', 'film.mp4', '-ss', '17', '-frames:v', '1', 'poster.png');
  const rows = ['Kept', 'Borrowed'].map(
    (name) => `${name.toLowerCase()},${name},49,129.50,NOK,film.mp4,poster.png`,
  );
  await writeFile(
    `${dir}/titles.csv`,
    ['id,name,rent price,buy price,currency,video,poster', ...rows].join('\n'),
  );
  await importTitles(platform, `${dir}/titles.csv`, () => {});
}

/** Leaves something in each of the phone's stores. */
async function fillPhone(backend, household, program) {
  const { phone, open, stop } = await preparePhoneAt(backend.url);
  onTestFinished(stop);
  await withNotifications({ allowed: true })(phone);
  await open();
  await button(phone, 'Add to favourites').click();
  await signIn(phone, household.login);
  await openOnPhone(phone, program);
  await phone.getByRole('switch', { name: 'Alert' }).click();
  await expectVisible(phone.getByRole('switch', { name: 'Alert', checked: true }));

  await open();
  await openFromMenu(phone, 'My library');
  await phone.getByRole('button', { name: 'Kept' }).click();
  await button(phone, 'Download').click();
  await expectVisible(button(phone, 'Downloaded'));
  await button(phone, 'Play').click();
  await phone.waitForFunction(() => localStorage['afterglow.positions']?.includes('kept'));
  return readPhoneStorage(phone);
}

/** Plain SQL without psql's own commands, so that any client can load it. */
const dump = (url) =>
  execFileSync('pg_dump', ['--column-inserts', '--no-owner', '--no-privileges', url], {
    encoding: 'utf8',
  })
    .replace(/^(--|\\(un)?restrict ).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n');

test(`saves what version ${manifest.version} stores on the server and on a phone`, async () => {
  const backend = await startTestBackend();
  onTestFinished(backend.stop);
  const { env } = backend.scratch;
  const household = await addHousehold(backend, { address: '127.0.0.1' });
  const { api, login, pin } = household;
  await Promise.all([addChannel(backend, api), addFilms(backend)]);

  const [program] = await comingPrograms(backend, Date.now());
  const decoder = await connectDecoder(backend, household.id);
  const order = { decoderId: decoder.id, programId: program.id, kind: 'series', pin };
  for (const route of [
    '/recordings',
    `/decoders/${decoder.id}/tune`,
    '/titles/kept/buy',
    '/titles/borrowed/rent',
  ]) {
    expect((await api.post(route, order)).status).toBe(201);
  }
  const { files, ...stores } = await fillPhone(backend, household, program);
  await decoder.control({ network: false });

  const madeAt = toIso(Date.now());
  const facts = {
    madeAt,
    secrets: { TOKEN_SECRET: env.TOKEN_SECRET, login, pin, credential: decoder.credential },
    ledger: await ledgerOf(backend, madeAt),
    answers: await answersTo(api),
  };

  const file = (name) => sampleFile(manifest.version, name);
  await rm(file(), { recursive: true, force: true });
  await mkdir(file('phone-files'), { recursive: true });
  await cp(env.MEDIA_DIR, file('media'), { recursive: true });
  await writeFile(file('database.sql'), dump(env.DATABASE_URL));
  await writeFile(file('facts.json'), JSON.stringify(facts, null, 2));
  await writeFile(file('phone.json'), JSON.stringify(stores, null, 2));
  for (const [name, bytes] of Object.entries(files)) {
    await writeFile(file(`phone-files/${name}`), Buffer.from(bytes));
  }
});
