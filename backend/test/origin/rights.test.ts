import { changeChannel } from '@afterglow/backend/channels/change-channel';
import { changeHouseholds } from '@afterglow/backend/context/household-directory';
import { households } from '@afterglow/backend/context/tables';
import { createGrants } from '@afterglow/backend/origin/grants';
import { HOUR, SECOND } from '@afterglow/core/time';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { tuneIn } from '../../../test/support/hls';
import { addHousehold, AWAY } from '../../../test/support/households';
import { untilListed, useOrigin } from './setup';

const { clock, backend, feed, air, openChannel } = useOrigin();

const FILES = ['master.m3u8', 'v0/index.m3u8', 'v0/0.ts'];

/** What the master, a playlist and a segment each answer: 'ok' or the refusal, if all agree. */
async function outcome(api, stream) {
  const answers = await Promise.all(FILES.map((file) => api.get(stream.urlOf(file))));
  return [
    ...new Set(answers.map(({ status, body }) => (status === 200 ? 'ok' : body.code))),
  ].join();
}

const addRelay = (id) =>
  openChannel(id, { feedMode: 'relay', feedUrl: `${feed.url}/any/live.m3u8` });

let home;
beforeAll(async () => {
  air('any');
  home = await addHousehold(backend);
});

test.each`
  allowedHome | away           | atHome   | signedInAtHome | outside  | signedInOutside
  ${true}     | ${'open'}      | ${true}  | ${true}        | ${true}  | ${true}
  ${true}     | ${'signed-in'} | ${true}  | ${true}        | ${false} | ${true}
  ${true}     | ${'never'}     | ${true}  | ${true}        | ${false} | ${false}
  ${false}    | ${'open'}      | ${false} | ${false}       | ${true}  | ${true}
  ${false}    | ${'signed-in'} | ${false} | ${false}       | ${false} | ${false}
  ${false}    | ${'never'}     | ${false} | ${false}       | ${false} | ${false}
`(
  'list, stream, playlists and segment agree when allowedHome is $allowedHome and away is $away',
  async ({ allowedHome, away, ...mayWatch }) => {
    const id = `${allowedHome}-${away}`;
    const viewers = {
      atHome: home.atHome,
      signedInAtHome: home.api,
      outside: backend.api({ from: AWAY }),
      signedInOutside: home.away,
    };
    // Everyone tunes in while the channel is open, so that the media itself has to refuse.
    await addRelay(id);
    const streams = {};
    for (const [who, api] of Object.entries(viewers)) streams[who] = await tuneIn(api, id);
    await changeChannel(backend.platform, id, { allowedHome, away, name: `Changed ${id}` });
    await expect
      .poll(async () => JSON.stringify((await home.api.get('/guide/channels')).body))
      .toContain(`Changed ${id}`);

    for (const [who, api] of Object.entries(viewers)) {
      const lists = async (path) => JSON.stringify((await api.get(path)).body).includes(`"${id}"`);
      const calls = async (what) => (await api.get(`/channels/${id}/${what}`)).body.code ?? 'ok';
      const expected = mayWatch[who] ? 'ok' : 'channel_not_allowed';
      expect([await lists('/channels'), await lists('/streams')], who).toEqual([
        mayWatch[who],
        mayWatch[who],
      ]);
      expect([await calls('stream'), await calls('signal')], who).toEqual([expected, expected]);
      expect(await outcome(api, streams[who]), who).toBe(expected);
    }
  },
);

describe("a channel's address", () => {
  beforeAll(async () => {
    air('members');
    await untilListed(await openChannel('members'), 3);
    await changeChannel(backend.platform, 'members', { away: 'signed-in' });
    await addRelay('other');
  });

  test('works only in its own home when signed out, and anywhere when signed in', async () => {
    const neighbour = await addHousehold(backend);
    const stream = await tuneIn(home.atHome, 'members');

    expect(await outcome(home.atHome, stream)).toBe('ok');
    expect(await outcome(neighbour.atHome, stream)).toBe('channel_not_allowed');
    expect(await outcome(home.away, stream)).toBe('channel_not_allowed');
    expect(await outcome(backend.api({ from: AWAY }), await tuneIn(home.api, 'members'))).toBe(
      'ok',
    );
  });

  test('opens no other channel, and cannot be altered', async () => {
    const { urlOf } = await tuneIn(home.api, 'members');
    for (const [part, other] of [
      ['/members/', '/other/'],
      ['/play/W', '/play/X'],
    ]) {
      const altered = { urlOf: (file) => urlOf(file).replace(part, other) };
      expect(await outcome(home.api, altered)).toBe('grant_refused');
    }
  });

  test('ends with sign-out, even at home, where a new one can be had', async () => {
    const household = await addHousehold(backend);
    const stream = await tuneIn(household.api, 'members');
    await household.signOut();

    await expect.poll(() => outcome(household.atHome, stream)).toBe('grant_refused');
    expect(await outcome(household.atHome, await tuneIn(household.atHome, 'members'))).toBe('ok');
  });

  test('ends when the household is suspended', async () => {
    const { id, atHome, api } = await addHousehold(backend);
    const streams = [await tuneIn(atHome, 'members'), await tuneIn(api, 'members')];
    await changeHouseholds(backend.platform.db, (tx) =>
      tx
        .update(households)
        .set({ suspended: true, revision: sql`default` })
        .where(eq(households.id, id)),
    );

    for (const stream of streams)
      await expect.poll(() => outcome(atHome, stream)).toBe('grant_refused');
  });

  test('goes on working while the database is away', async () => {
    const stream = await tuneIn(home.api, 'members');
    const query = vi.spyOn(backend.platform.pool, 'query').mockRejectedValue(new Error('away'));
    await expect
      .poll(() => outcome(home.api, stream).then(() => backend.logLines.join()))
      .toMatch(/away.*up to date/);

    expect(await outcome(home.api, stream)).toBe('ok');
    query.mockRestore();
  });

  test('tells a proxy by HEAD whether it may serve a segment, under one tag for all viewers', async () => {
    const head = async (api, from) => {
      const url = (await tuneIn(api, 'members')).urlOf('v0/1.ts');
      return fetch(url, { method: 'HEAD', headers: { 'x-forwarded-for': from } });
    };
    const read = vi.spyOn(backend.platform.media, 'read');
    const [one, other] = [await head(home.atHome, home.address), await head(home.away, AWAY)];

    expect([one.status, other.status, (await head(home.atHome, AWAY)).status]).toEqual([
      200, 200, 403,
    ]);
    expect(one.headers.get('etag')).toMatch(other.headers.get('etag'));
    expect(one.headers.get('cache-control')).toBe('no-store');
    expect(read).not.toHaveBeenCalled();
  });

  test("gets an answer of its own just after another viewer's request for the same segment", async () => {
    const ask = async (url, from, method, headers) => {
      const answer = await fetch(url, { method, headers: { 'x-forwarded-for': from, ...headers } });
      return [answer.status, (await answer.arrayBuffer()).byteLength];
    };
    const [signedIn, signedOut] = await Promise.all(
      [home.api, home.atHome].map(async (api) => (await tuneIn(api, 'members')).urlOf('v0/0.ts')),
    );

    expect(await ask(signedIn, AWAY, 'HEAD')).toEqual([200, 0]);
    expect(await ask(signedIn, AWAY, 'GET', { range: 'bytes=0-9' })).toEqual([206, 10]);
    expect(await ask(signedOut, home.address, 'GET', { range: 'bytes=0-4' })).toEqual([206, 5]);
    expect((await ask(signedOut, AWAY, 'GET'))[0]).toBe(403);
  });

  test('lasts twelve hours', async () => {
    const stream = await tuneIn(home.atHome, 'other');
    clock.advance(12 * HOUR - SECOND);
    expect(await outcome(home.atHome, stream)).toBe('ok');
    clock.advance(SECOND);
    expect(await outcome(home.atHome, stream)).toBe('grant_refused');
  });
});

describe("a stored folder's address", () => {
  function get(file, headers = {}) {
    const holder = { householdId: home.id, signInId: null };
    const grant = {
      kind: 'stored',
      subject: 'films/one',
      expiresAt: clock.now() + HOUR,
      ...holder,
    };
    const called = { protocol: 'http', host: new URL(backend.url).host };
    const url = createGrants(backend.scratch.env.TOKEN_SECRET).urlFor(called, grant, file);
    return fetch(url, { headers: { 'x-forwarded-for': home.address, ...headers } });
  }

  beforeAll(async () => {
    await backend.platform.media.put('films/one/film.mp4', Buffer.from('0123456789'));
    await backend.platform.media.put('films/two/film.mp4', Buffer.from('another film'));
  });

  test.each([
    [{}, 200, null, '0123456789'],
    [{ range: 'bytes=2-4' }, 206, 'bytes 2-4/10', '234'],
    [{ range: 'bytes=8-99' }, 206, 'bytes 8-9/10', '89'],
    [{ range: 'bytes=10-' }, 416, 'bytes */10', ''],
    [{ range: 'bytes=2-4', 'if-range': '"older"' }, 200, null, '0123456789'],
  ])('answers %j with %i', async (headers, ...expected) => {
    const answer = await get('film.mp4', headers);
    expect([answer.status, answer.headers.get('content-range'), await answer.text()]).toEqual(
      expected,
    );
  });

  test('reaches nothing outside the folder', async () => {
    for (const file of ['missing.mp4', '..%2Ftwo%2Ffilm.mp4', '%00.mp4']) {
      expect((await get(file)).status).toBe(404);
    }
  });

  test('works only at home when signed out', async () => {
    expect((await get('film.mp4', { 'x-forwarded-for': AWAY })).status).toBe(403);
  });
});
