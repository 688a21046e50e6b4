import { createHash } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { monthIn, writeBillingCsv } from '@afterglow/backend/catalogue/billing';
import { setWithdrawn } from '@afterglow/backend/catalogue/stock';
import { charges } from '@afterglow/backend/catalogue/tables';
import { checkDownloadLicense } from '@afterglow/core/catalogue/license';
import { DAY, HOUR, MINUTE } from '@afterglow/core/time';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { addHousehold, AWAY } from '../../../test/support/households';
import { addTitle } from '../../../test/support/titles';

const backend = useBackend();
let home;
let film;

beforeEach(async () => {
  [home, film] = await Promise.all([addHousehold(backend), addTitle(backend)]);
});

const order = (type, title = film, body) =>
  home.api.post(`/titles/${title.id}/${type}`, { pin: home.pin, ...body });
const library = async () => (await home.api.get('/entitlements')).body;
const streamOf = (title, api = home.api) => api.get(`/titles/${title.id}/stream`);
const codeOf = async (answer) => (await answer).body.code;
const statusOf = async (answer) => (await answer).status;

async function amountsCharged() {
  const { db } = backend.platform;
  const rows = await db.select().from(charges).where(eq(charges.userId, home.userId));
  return rows.map(({ amount }) => amount).sort((a, b) => a - b);
}

async function advance(ms) {
  backend.clock.advance(ms);
  await home.signIn();
}

describe('renting and buying', () => {
  test('20 simultaneous Rent calls charge once, and all get the one rental', async () => {
    const answers = await Promise.all(Array.from({ length: 20 }, () => order('rent')));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await amountsCharged()).toEqual([4900]);
  });

  test('a rental lasts 48 hours, and can then be rented again', async () => {
    const { body: rental } = await order('rent');
    expect(Date.parse(rental.expiresAt) - Date.parse(rental.acquiredAt)).toBe(48 * HOUR);
    expect(await library()).toEqual([rental]);

    await advance(48 * HOUR + MINUTE);
    expect(await library()).toEqual([]);
    expect(await codeOf(streamOf(film))).toBe('not_entitled');
    expect(await statusOf(order('rent'))).toBe(201);
    expect(await amountsCharged()).toEqual([4900, 4900]);
  });

  test('a rented title can be bought once, and an owned one cannot be rented', async () => {
    await order('rent');
    await Promise.all([order('buy'), order('buy')]);
    expect(await codeOf(order('rent'))).toBe('already_owned');
    expect(await library()).toMatchObject([{ type: 'buy', expiresAt: null }]);
    expect(await amountsCharged()).toEqual([4900, 12950]);
  });

  test('a changed price asks again', async () => {
    await addTitle(backend, { ...film, rentPrice: 5990 });
    const { body } = await order('rent', film, { price: '49.00' });
    expect(body).toMatchObject({ code: 'price_changed', price: '59.90', currency: 'NOK' });
    expect(await codeOf(order('rent', film, { price: 59.9, currency: 'SEK' }))).toBe(body.code);
    expect(await statusOf(order('rent', film, { price: 59.9 }))).toBe(201);
    expect(await amountsCharged()).toEqual([5990]);
  });

  test('nothing is charged without sign-in, the PIN and an offer', async () => {
    const signedOut = home.atHome.post(`/titles/${film.id}/buy`, { pin: home.pin });
    expect(await codeOf(signedOut)).toBe('sign_in_required');
    expect(await codeOf(order('buy', film, { pin: '0000' }))).toBe('wrong_pin');
    expect(await codeOf(order('buy', { id: 'unknown' }))).toBe('not_found');
    const buyOnly = await addTitle(backend, { rentPrice: null });
    expect(await codeOf(order('rent', buyOnly))).toBe('not_for_sale');
    expect(await amountsCharged()).toEqual([]);
  });

  test('a withdrawn title stays with its buyers alone', async () => {
    const neighbour = await addHousehold(backend);
    await order('buy');
    await setWithdrawn(backend.platform.db, [film.id], true);

    expect(await library()).toMatchObject([{ title: { id: film.id, buyPrice: null } }]);
    expect(await statusOf(home.api.get(`/titles/${film.id}`))).toBe(200);
    expect(await statusOf(streamOf(film))).toBe(200);
    expect(await statusOf(neighbour.api.get(`/titles/${film.id}`))).toBe(404);
    const purchase = neighbour.api.post(`/titles/${film.id}/buy`, { pin: neighbour.pin });
    expect(await codeOf(purchase)).toBe('not_for_sale');
  });
});

describe('playback', () => {
  test("signed out, the household's titles play at home and nowhere else", async () => {
    await order('rent');
    const { url } = (await streamOf(film, home.atHome)).body;
    expect((await home.atHome.get(url)).body).toContain('#EXTM3U');

    const away = backend.api({ from: AWAY });
    expect(await codeOf(streamOf(film, away))).toBe('sign_in_required');
    expect(await statusOf(away.get(url))).toBeOneOf([401, 403]);
  });

  test('a rental that ends during playback gets one running time more', async () => {
    const { body: rental } = await order('rent');
    await advance(47 * HOUR);
    const { url, license } = (await streamOf(film)).body;
    expect(Date.parse(license.expiresAt) - Date.parse(rental.expiresAt)).toBe(90 * MINUTE);

    await advance(2 * HOUR);
    expect(await statusOf(home.atHome.get(url))).toBe(200);
    await advance(31 * MINUTE);
    expect(await statusOf(home.atHome.get(url))).toBeOneOf([401, 403]);
  });

  test('a rental gets no licence to download, and its stream address reaches no MP4', async () => {
    const { body: rental } = await order('rent');
    expect(await codeOf(home.api.post(`/downloads/${rental.id}/license`))).toBe('not_downloadable');
    const { url } = (await streamOf(film)).body;
    for (const file of ['high.mp4', '..%2Fdownload%2Fhigh.mp4']) {
      expect(await statusOf(home.api.get(url.replace('master.m3u8', file)))).toBe(404);
    }
  });

  test('a purchase gets its file, and a licence that holds offline for 30 days', async () => {
    const path = `/downloads/${(await order('buy')).body.id}/license`;
    const { body: download } = await home.away.post(path, { quality: 'high' });
    const { body: content } = await home.away.get(download.url);
    expect(content).toBe(`${film.id} in high quality`);
    expect(download.bytesTotal).toBe(content.length);
    expect(download.sha256).toBe(createHash('sha256').update(content).digest('hex'));

    const checkAfter = (days) =>
      checkDownloadLicense(download.license, download.publicKey, {
        titleId: film.id,
        householdId: home.id,
        now: backend.clock.now() + days * DAY,
      });
    expect([checkAfter(29), checkAfter(30)]).toEqual(['valid', 'expired']);

    const neighbour = await addHousehold(backend);
    expect(await codeOf(neighbour.api.post(path))).toBe('not_found');
    expect(await codeOf(streamOf(film, neighbour.api))).toBe('not_entitled');
  });

  test('a series covers its episodes and nothing else', async () => {
    const series = await addTitle(backend, { kind: 'series' });
    const second = await addTitle(backend, { seriesId: series.id, season: 1, episode: 2 });
    const first = await addTitle(backend, { seriesId: series.id, season: 1, episode: 1 });
    expect(await codeOf(order('buy', first))).toBe('not_for_sale');

    const path = `/downloads/${(await order('buy', series)).body.id}/license`;
    const licensed = async (answer) => (await answer).body.license.titleId;
    expect(await licensed(streamOf(second))).toBe(second.id);
    expect(await licensed(streamOf(series))).toBe(first.id);
    expect(await licensed(home.api.post(path))).toBe(first.id);
    expect(await licensed(home.api.post(path, { episodeId: second.id }))).toBe(second.id);
    expect(await codeOf(home.api.post(path, { episodeId: film.id }))).toBe('not_entitled');
  });
});

test('the billing export holds one local month, and no cell that a spreadsheet would run', async () => {
  const sales = {
    '2020-02-29T23:30+01:00': 'February',
    '2020-03-01T00:30+01:00': '=1+1',
    '2020-03-31T23:30+02:00': 'Blå; "himmel"',
    '2020-04-01T00:30+02:00': 'April',
  };
  for (const [moment, name] of Object.entries(sales)) {
    await advance(Date.parse(moment) - backend.clock.now());
    await order('buy', await addTitle(backend, { name }));
  }

  const file = new PassThrough();
  const march = monthIn('2020-03', 'Europe/Oslo');
  const [csv] = await Promise.all([
    buffer(file),
    writeBillingCsv(backend.platform.db, march, file),
  ]);
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { household: home.reference, type: 'buy', title: "'=1+1", amount: '129.50', currency: 'NOK' },
    { title: 'Blå; "himmel"' },
  ]);
  expect(() => monthIn('March', 'UTC')).toThrow('YYYY-MM');
  expect(() => monthIn('2020-03', 'Mars/Olympus')).toThrow('Unknown time zone');
});
