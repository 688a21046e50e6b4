import { setWithdrawn } from '@afterglow/backend/catalogue/stock';
import { beforeAll, expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { addTitle } from '../../../test/support/titles';

const backend = useBackend();

const get = async (path) => (await backend.api().get(path)).body;
const namesOf = (titles) => titles.map(({ name }) => name);
const list = async (query) => namesOf(await get(`/titles?${new URLSearchParams(query)}`));

beforeAll(async () => {
  const titles = [
    { name: 'The Last Lighthouse', year: 2026, categories: ['Drama'], featured: true },
    { name: 'Blåbærøya', year: 2025, categories: ['Drama', 'Family'] },
    { name: 'Café Été', year: 2024, categories: ['Comédie'] },
    { name: 'Light', year: 2001, categories: ['Drama'] },
    { name: 'Night Flight', year: 2027 },
    { name: '東京の夜' },
    { id: 'gone', name: 'Lights Out', categories: ['Horror'] },
    { id: 'empty', name: 'Light Years', kind: 'series' },
    { id: 'ward', name: 'The Ward', kind: 'series', year: 2020, categories: ['Drama'] },
    { id: 'return', name: 'Return', seriesId: 'ward', season: 2, episode: 1 },
    { name: 'Tenth', seriesId: 'ward', season: 1, episode: 10 },
    { name: 'First Light', seriesId: 'ward', season: 1, episode: 2 },
  ];
  for (const title of titles) await addTitle(backend, title);
  await setWithdrawn(backend.platform.db, ['gone'], true);
});

test('a category lists its films and series, newest first, a page at a time', async () => {
  const drama = ['The Last Lighthouse', 'Blåbærøya', 'The Ward', 'Light'];
  expect(await list({ category: 'Drama' })).toEqual(drama);
  expect(await list({ category: 'drama', offset: 1, limit: 2 })).toEqual(drama.slice(1, 3));
  expect(await list({ category: 'Drama', kind: 'series' })).toEqual(['The Ward']);
  expect(await list({ category: 'Drama', sort: 'name', limit: 2 })).toEqual(['Blåbærøya', 'Light']);
  expect(await list({ category: 'Horror' })).toEqual([]);
});

test.each([
  ['light', ['Light', 'The Last Lighthouse', 'Night Flight']],
  ['li', ['Light', 'The Last Lighthouse']],
  ['CAFE ete', ['Café Été']],
  ['blabaeroya', ['Blåbærøya']],
  ['lighthouse last', ['The Last Lighthouse']],
  ['ligthhouse', ['The Last Lighthouse']],
  ['nigt flite', ['Night Flight']],
  ['京の', ['東京の夜']],
  ['zebra', []],
  ['%_', []],
])('searching for "%s" finds %j', async (q, names) => {
  expect(await list({ q })).toEqual(names);
});

test('the page after the last match is empty', async () => {
  expect(await list({ q: 'lighthouse', offset: 1 })).toEqual([]);
});

test.each(['q=a', 'limit=201', 'offset=-1', 'kind=episode'])('%s is refused', async (query) => {
  expect((await get(`/titles?${query}`)).code).toBe('invalid_request');
});

test('a series comes with its seasons in order, and an episode with its series', async () => {
  const series = await get('/titles/ward');
  expect(series).toMatchObject({ seasonCount: 2, durationMin: 270, buyPrice: '129.50' });
  expect(series.seasons.map(({ number, episodes }) => [number, namesOf(episodes)])).toEqual([
    [1, ['First Light', 'Tenth']],
    [2, ['Return']],
  ]);
  expect(await get('/titles/return')).toMatchObject({
    buyPrice: null,
    series: { id: 'ward' },
    seasons: series.seasons,
  });
});

test('the storefront has a hero and rows, and follows a change', async () => {
  const { hero, categories, rows } = await get('/storefront');
  expect(namesOf(hero)).toEqual(['The Last Lighthouse']);
  expect(categories).toEqual(['Drama', 'Comédie', 'Family']);
  expect(rows.map(({ category }) => category)).toEqual([null, ...categories]);
  expect(namesOf(rows[1].titles).slice(0, 2)).toEqual(['The Ward', 'Light']);

  await setWithdrawn(backend.platform.db, ['gone'], false);
  await expect.poll(async () => (await get('/storefront')).categories).toContain('Horror');
});
