import { createCipheriv, randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { feeds } from '@afterglow/backend/origin/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { forThisFile } from '../../../test/support/backend';
import { startFeed, tsSegment } from '../../../test/support/feed';
import { textOf, untilListed, useOrigin } from './setup';

const { backend, feed, air, openChannel, signal } = useOrigin();
const otherHost = forThisFile(startFeed);

const playlistOf = (...lines) => ['#EXTM3U', '#EXT-X-TARGETDURATION:2', ...lines].join('\n');

describe.each(['copy', 'relay'])('a channel in %s mode', (feedMode) => {
  test('carries fMP4 renditions with their sound and subtitles', async () => {
    const id = `${feedMode}-ladder`;
    feed.files[`/${id}/live.m3u8`] = `#EXTM3U
      #EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",NAME="Norsk",LANGUAGE="nb",URI="sound/live.m3u8"
      #EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="s",NAME="Norsk",LANGUAGE="nb",URI="text/live.m3u8"
      #EXT-X-STREAM-INF:BANDWIDTH=2500000,AUDIO="a",SUBTITLES="s"
      high/live.m3u8
      #EXT-X-STREAM-INF:BANDWIDTH=600000,AUDIO="a",SUBTITLES="s"
      low/live.m3u8`;
    const fmp4 = { v0: 'low', v1: 'high', 'a-nb0': 'sound' };
    for (const folder of Object.values(fmp4)) {
      air(`${id}/${folder}`, { extension: 'm4s', tags: ['#EXT-X-MAP:URI="init.mp4"'] });
    }
    air(`${id}/text`, { extension: 'vtt' });
    const stream = await openChannel(id, { feedMode });

    for (const [track, folder] of Object.entries(fmp4)) {
      const [{ file, map }] = await untilListed(stream, 3, track);
      expect(await textOf(stream, file)).toBe(`first /${id}/${folder}/0.m4s`);
      expect(await textOf(stream, `${track}/${map.uri}`)).toBe(`first /${id}/${folder}/init.mp4`);
      expect((await stream.get('master.m3u8')).body).toContain(`${track}/index.m3u8`);
    }
    const [cue] = await untilListed(stream, 3, 's-nb0');
    expect((await stream.get(cue.file)).headers.get('content-type')).toContain('text/vtt');
  });

  test('follows a change of init segment', async () => {
    const id = `${feedMode}-init`;
    feed.files[`/${id}/live.m3u8`] = playlistOf(
      '#EXT-X-MAP:URI="show.mp4"\n#EXTINF:2,\n0.m4s',
      '#EXT-X-DISCONTINUITY\n#EXT-X-MAP:URI="advert.mp4"\n#EXTINF:2,\n1.m4s',
    );
    const stream = await openChannel(id, { feedMode });

    const [show, advert] = await untilListed(stream, 2);
    expect(advert).toMatchObject({ discontinuity: true, programDateTime: new Date(show.end) });
    expect(await textOf(stream, `v0/${show.map.uri}`)).toBe(`first /${id}/show.mp4`);
    expect(await textOf(stream, `v0/${advert.map.uri}`)).toBe(`first /${id}/advert.mp4`);
  });

  test('serves the byte ranges of one long file as segments', async () => {
    const id = `${feedMode}-ranges`;
    const whole = Buffer.concat([tsSegment('part /1'), tsSegment('part /2')]);
    feed.files[`/${id}/all.ts`] = ({ headers }, response) => {
      const [start, end] = headers.range.match(/\d+/g).map(Number);
      response.writeHead(206).end(whole.subarray(start, end + 1));
    };
    feed.files[`/${id}/live.m3u8`] = playlistOf(
      '#EXTINF:2,\n#EXT-X-BYTERANGE:188@0\nall.ts',
      '#EXTINF:2,\n#EXT-X-BYTERANGE:188\nall.ts',
    );
    const stream = await openChannel(id, { feedMode });

    expect(await textOf(stream, (await untilListed(stream, 2))[1].file)).toBe('part /2');
  });

  test('opens AES-128 segments, and keeps the key to itself', async () => {
    const id = `${feedMode}-aes`;
    const key = (feed.files[`/${id}/key`] = randomBytes(16));
    const cipher = createCipheriv('aes-128-cbc', key, Buffer.alloc(16).fill(7, 15));
    feed.files[`/${id}/7.ts`] = Buffer.concat([
      cipher.update(tsSegment('clear /7')),
      cipher.final(),
    ]);
    air(id, { first: 7, count: 1, tags: ['#EXT-X-KEY:METHOD=AES-128,URI="key"'] });
    const stream = await openChannel(id, { feedMode });

    const [segment] = await untilListed(stream, 1);
    expect(segment.key).toBeFalsy();
    expect(await textOf(stream, segment.file)).toBe('clear /7');
  });

  test('serves nothing but whole media, whatever the feed lists', async () => {
    const id = `${feedMode}-odd`;
    const localFile = `${backend.scratch.dir}/local.ts`;
    await writeFile(localFile, tsSegment('local /file'));
    feed.files[`/${id}/page.ts`] = '<script>alert(1)</script>';
    feed.files[`/${id}/half.ts`] = tsSegment('half /segment').subarray(0, 100);
    feed.files[`/${id}/moved.ts`] = (_request, response) =>
      response.writeHead(302, { location: `file://${localFile}` }).end();
    const inline = `data:video/mp2t;base64,${tsSegment('inline /data').toString('base64')}`;
    const listed = [`file://${localFile}`, inline, 'page.ts', 'half.ts', 'moved.ts', 'good.ts'];
    feed.files[`/${id}/live.m3u8`] = playlistOf(...listed.map((uri) => `#EXTINF:2,\n${uri}`));
    const stream = await openChannel(id, { feedMode });

    const segments = await untilListed(stream, feedMode === 'copy' ? 1 : listed.length);
    const answers = await Promise.all(segments.map(({ file }) => stream.get(file)));
    expect(answers.pop().body).toContain('good.ts');
    for (const { body } of answers) expect(body.code).toBe('no_signal');
  });

  test("gives the feed's credentials to its own host, and to no other host, viewer or log", async () => {
    const id = `${feedMode}-login`;
    feed.files[`/${id}/live.m3u8`] = playlistOf(`#EXTINF:2,\n${otherHost.url}/0.ts?key=hush`);
    const feedUrl = `${feed.url.replace('//', '//operator:hush@')}/${id}/live.m3u8?key=hush`;
    const feedHeaders = { 'User-Agent': 'Head-end', Cookie: 'hush' };
    const stream = await openChannel(id, { feedMode, feedUrl, feedHeaders });
    const dead = await openChannel(`${id}-dead`, {
      feedMode,
      feedUrl: feedUrl.replace(id, 'gone'),
    });

    const [{ file }] = await untilListed(stream, 1);
    const answers = await Promise.all([
      ...['master.m3u8', 'v0/index.m3u8', file].map(stream.get),
      dead.get('master.m3u8'),
    ]);
    await expect.poll(() => backend.logLines.join()).toMatch(RegExp(`${id}-dead.*status 404`));

    const seen = JSON.stringify([
      answers.map(({ body, headers }) => [body, ...headers]),
      backend.logLines,
    ]);
    expect(seen).not.toMatch(/hush|127\.0\.0\.1/);
    expect(feed.requests.find(({ url }) => url.includes(id)).headers).toMatchObject({
      authorization: `Basic ${btoa('operator:hush')}`,
      cookie: 'hush',
    });
    const { headers } = otherHost.requests.at(-1);
    expect([headers['user-agent'], headers.authorization, headers.cookie]).toEqual([
      'Head-end',
      undefined,
      undefined,
    ]);
  });
});

test('bad feeds are told apart for the operator, harm no other channel, and are copied once they mend', async () => {
  const flood = (_request, response) => {
    const pour = () => response.write('#EXTM3U\n'.repeat(20_000));
    response.on('drain', pour);
    pour();
  };
  const BAD = {
    garbage: ['<html>Please sign in</html>', 'other than a playlist'],
    flooding: [flood, /file of over|too slow/],
    hanging: [(_request, response) => response.write('#EXTM3U\n'), 'too slow'],
    looping: [({ url }, response) => response.writeHead(302, { location: url }).end(), 'redirects'],
    frozen: ['#EXTM3U\n#EXT-X-TARGETDURATION:1', 'stalled'],
  };
  const faultOf = async (id) =>
    (await backend.platform.db.select().from(feeds).where(eq(feeds.channelId, id)))[0]?.fault ?? '';

  const streams = {};
  for (const [id, [answer]] of Object.entries(BAD)) {
    feed.files[`/${id}/live.m3u8`] = answer;
    streams[id] = await openChannel(id);
  }
  air('healthy');
  await untilListed(await openChannel('healthy'), 3);

  for (const [id, [, fault]] of Object.entries(BAD)) {
    await expect.poll(() => faultOf(id)).toMatch(fault);
    expect(await signal(id)).toMatchObject({ live: false, held: null });
    expect((await streams[id].get('v0/index.m3u8')).body.code).toBe('no_signal');
    air(id);
  }
  for (const stream of Object.values(streams)) await untilListed(stream, 3);
});
