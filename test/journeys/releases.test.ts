import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { createPool } from '@afterglow/backend/platform/database';
import { createLogger } from '@afterglow/backend/platform/logger';
import { HOUR } from '@afterglow/core/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSimulatedDecoder } from '../../dev/decoders/simulated-decoder';
import { answersTo, ledgerOf, sampleFile, writePhoneStorage } from '../releases/sample';
import { forThisFile, movableClock, useBackend } from '../support/backend';
import { startFeed, tsSegment } from '../support/feed';
import { tuneIn } from '../support/hls';
import { button, expectVisible } from '../support/journey';
import { preparePhoneAt } from '../support/phone';
import { openFromMenu } from '../support/session';

const versions = readdirSync(sampleFile('')).filter((name) => /^\d/.test(name));

describe.each(versions)('what version %s stored', (version) => {
  const read = (name) => readFileSync(sampleFile(version, name));
  const { madeAt, secrets, ledger, answers } = JSON.parse(read('facts.json'));
  const clock = movableClock(Date.parse(madeAt) + HOUR);
  const emptyFeed = forThisFile(startFeed);

  const backend = useBackend({
    clock,
    env: { TOKEN_SECRET: secrets.TOKEN_SECRET },
    async prepare({ DATABASE_URL, MEDIA_DIR }) {
      await cp(sampleFile(version, 'media'), MEDIA_DIR, { recursive: true });
      const pool = createPool(DATABASE_URL, createLogger('silent'));
      // The port of the sample's feed may be anyone's by now.
      await pool.query(
        String(read('database.sql')).replace(/http:\/\/127\.0\.0\.1:\d+/g, emptyFeed.url),
      );
      await pool.end();
    },
  });

  test('on the server gives the same answers, ledger and media, to the same secrets', async () => {
    const api = backend.api((await backend.api().post('/auth/login', secrets.login)).body);
    expect(await answersTo(api)).toMatchObject(answers);
    expect(await ledgerOf(backend, madeAt)).toMatchObject(ledger);
    expect((await api.post('/titles/kept/buy', { pin: secrets.pin })).status).toBe(200);

    const film = (await api.get('/titles/borrowed/stream')).body.url;
    expect((await api.get(film)).body).toContain('#EXT-X-STREAM-INF');
    expect((await api.get(answers['/titles'][0].posterUrl)).status).toBe(200);
    const channel = await tuneIn(api, 'one');
    const [oldest] = await channel.media();
    expect((await channel.get(oldest.file)).body).toBe(String(tsSegment('first /0.ts')));

    const decoder = startSimulatedDecoder({
      backendUrl: backend.url,
      credential: secrets.credential,
      clock,
    });
    onTestFinished(decoder.stop);
    await expect.poll(() => decoder.view().scheduled).toBe(3);
  });

  test('on a phone keeps its favourite, sign-in, alert, download and position', async () => {
    const { phone, open, stop } = await preparePhoneAt(backend.url);
    onTestFinished(stop);
    const names = readdirSync(sampleFile(version, 'phone-files'));
    const files = Object.fromEntries(names.map((name) => [name, [...read(`phone-files/${name}`)]]));
    await phone.clock.setSystemTime(clock.now());
    await phone.goto(`${backend.url}/health`);
    await writePhoneStorage(phone, { ...JSON.parse(read('phone.json')), files });
    // Only the stored file and licence can play.
    await phone.route(/\/(license|titles\/kept\/stream)$/, (route) => route.abort());

    const [renewal] = await Promise.all([phone.waitForResponse('**/auth/refresh'), open()]);
    expect(renewal.status()).toBe(200);
    await expectVisible(button(phone, 'Remove from favourites'));
    await openFromMenu(phone, 'Reminders');
    await expect
      .poll(() => phone.getByRole('button', { name: /^Cancel.*Quiz Night/ }).count())
      .toBe(2);

    await open();
    await openFromMenu(phone, 'Downloads');
    await phone.evaluate(() => {
      const noteFilm = ({ target }) =>
        target.duration === 30 && (window.resumedAt = target.currentTime);
      addEventListener('loadeddata', noteFilm, true);
    });
    await button(phone, /^Play Kept/).click();
    await expect.poll(() => phone.evaluate('window.resumedAt')).toBeGreaterThan(1);
  });
});
