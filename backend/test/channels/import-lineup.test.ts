import { createServer } from 'node:http';
import {
  changeChannel,
  findChannel,
  withdrawChannel,
} from '@afterglow/backend/channels/change-channel';
import { importLineup } from '@afterglow/backend/channels/import-lineup';
import { channels } from '@afterglow/backend/channels/tables';
import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { programs } from '@afterglow/backend/guide/tables';
import { listen } from '@afterglow/backend/platform/http/listen';
import { expect, onTestFinished, test } from 'vitest';
import { forThisFile } from '../../../test/support/backend';
import { startFeed } from '../../../test/support/feed';
import { m3u, programme, xmltv } from '../../../test/support/guide-files';
import { at, useStorage } from '../guide/support';

const storage = useStorage();
const feed = forThisFile(startFeed);

const entry = (id, name, more = '', host = 'old') => [
  `tvg-id="${id}" ${more}`,
  name,
  `http://${host}.invalid/${id}`,
];

const numbered = async () =>
  (await storage.db.select().from(channels).orderBy(channels.number)).map(
    ({ number, id }) => `${number} ${id}`,
  );

test('a new channel is home-only, with three hours and restart', async () => {
  expect(await importLineup(storage, m3u(entry('One.no', 'One')))).toMatchObject({
    added: ['one-no'],
  });
  expect(await findChannel(storage.db, 'one-no')).toMatchObject({
    number: 1,
    allowedHome: true,
    allowedAway: false,
    homeOnly: true,
    timeshiftHours: 3,
    restartAllowed: true,
    feedMode: 'copy',
  });
});

test("a new host, name and order keep the channel and the operator's work", async () => {
  await importLineup(storage, m3u(['tvg-id="one"', 'One', `${feed.url}/one`], entry('two', 'Two')));
  const work = {
    number: 5,
    timeshiftHours: 1,
    restartAllowed: false,
    feedMode: 'relay',
    guideId: 'mine',
  };
  await changeChannel(storage, 'one', { ...work, away: 'open' });
  await changeChannel(storage, 'two', { name: 'My Two' });

  const report = await importLineup(
    storage,
    m3u(
      entry('three', 'Three', 'tvg-chno="5"', 'new'),
      entry('two', 'Second', '', 'new'),
      entry('one', 'First', 'tvg-chno="1"', 'new'),
    ),
  );

  expect(report).toMatchObject({
    added: ['three'],
    changed: ['two', 'one'],
    warningCounts: { 'number-taken': 1 },
  });
  expect(await findChannel(storage.db, 'one')).toMatchObject({
    ...work,
    allowedAway: true,
    name: 'First',
    feedUrl: 'http://new.invalid/one',
  });
  expect(await findChannel(storage.db, 'two')).toMatchObject({ name: 'My Two' });
  expect(await numbered()).toEqual(['2 two', '5 one', '6 three']);
});

test('channels that share a guide id, or have none, are told apart after a rename and a move', async () => {
  const lineup = (host, suffix) =>
    [
      ['tvg-id="one"', 'One', 'sd'],
      ['tvg-id="one"', 'One HD', 'hd'],
      ['', 'Local', 'local'],
    ].map(([id, name, path]) => [id, name + suffix, `http://${host}.invalid/${path}`]);
  await importLineup(storage, m3u(...lineup('old', '')));
  const report = await importLineup(storage, m3u(...lineup('new', ' TV').reverse()));
  expect(report).toMatchObject({ added: [], changed: ['local', 'one-hd', 'one'] });
});

test("another channel at an old address does not inherit the old one's rights", async () => {
  await importLineup(storage, m3u(entry('one', 'One')));
  const report = await importLineup(
    storage,
    m3u(['tvg-id="film"', 'Film', 'http://old.invalid/one']),
  );
  expect(report).toMatchObject({ added: ['film'], missing: ['one'] });
});

test('no import removes a channel; withdrawing does, with its listings', async () => {
  await importLineup(storage, m3u(entry('one', 'One'), entry('two', 'Two')));
  await importGuide(
    storage,
    xmltv(['one', 'two'].map((id) => programme(id, at('20:00'), 30, 'A'))),
  );
  await expect(importLineup(storage, m3u())).rejects.toThrow(/no channel/);
  expect(await importLineup(storage, m3u(entry('two', 'Two')))).toMatchObject({
    unchanged: ['two'],
    missing: ['one'],
  });
  expect(await numbered()).toEqual(['1 one', '2 two']);

  await withdrawChannel(storage, 'one');
  expect(await numbered()).toEqual(['2 two']);
  expect(await storage.db.select().from(programs)).toMatchObject([{ channelId: 'two' }]);
});

test('taking a number swaps it, and bad changes are refused', async () => {
  await importLineup(storage, m3u(entry('one', 'One'), entry('two', 'Two')));
  await changeChannel(storage, 'two', { number: 1 });
  expect(await numbered()).toEqual(['1 two', '2 one']);
  await expect(changeChannel(storage, 'one', { timeshiftHours: 4 })).rejects.toThrow(
    /timeshiftHours/,
  );
  await expect(changeChannel(storage, 'one', {})).rejects.toThrow(/at least one/);
  await expect(changeChannel(storage, 'nine', { number: 9 })).rejects.toThrow(/No channel/);
});

test.each(['udp', 'http'])(
  'MPEG-TS over %s cannot be relayed, which would end its picture and discard its rewind',
  async (protocol) => {
    feed.files['/cast'] = (_request, response) => response.write(Buffer.alloc(188, 'G@\0'));
    await importLineup(
      storage,
      m3u(['tvg-id="cast"', 'Cast', `${feed.url.replace('http', protocol)}/cast`]),
    );
    await expect(changeChannel(storage, 'cast', { feedMode: 'relay' })).rejects.toThrow(/not HLS/);
    expect((await findChannel(storage.db, 'cast')).feedMode).toBe('copy');
  },
);

test('logos are stored once, from the line-up or else the guide, unless turned off', async () => {
  const asked = [];
  const picture =
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8"/></svg>';
  const server = createServer(({ url }, response) => {
    asked.push(url);
    response.end(url === '/bad' ? 'Not a picture' : picture);
  });
  const { url, close } = await listen(server, 0, '127.0.0.1');
  onTestFinished(() => close());
  const lineup = m3u(
    entry('one', 'One', `tvg-logo="${url}/one"`),
    entry('two', 'Two', `tvg-logo="${url}/bad"`),
    entry('three', 'Three', 'tvg-logo="logo.png"'),
  );
  const guide = xmltv(
    ['one', 'two'].flatMap((id) => [
      `<channel id="${id}"><icon src="${url}/guide-${id}"/></channel>`,
      programme(id, at('20:00'), 30, 'A'),
    ]),
  );

  await importLineup(storage, lineup, { logos: false });
  await importGuide(storage, guide, { logos: false });
  expect(asked).toEqual([]);

  expect(await importLineup(storage, lineup)).toMatchObject({
    logos: 1,
    warningCounts: { logo: 2 },
  });
  expect(await importLineup(storage, lineup)).toMatchObject({ logos: 0 });
  expect(await importGuide(storage, guide)).toMatchObject({ logos: 1 });
  expect(asked.sort()).toEqual(['/bad', '/bad', '/guide-two', '/one']);
  const { logo } = await findChannel(storage.db, 'two');
  expect((await storage.media.read(`images/${logo}`)).toString('latin1', 8, 12)).toBe('WEBP');
});
