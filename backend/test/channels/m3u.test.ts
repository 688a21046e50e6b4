import { Refusal } from '@afterglow/backend/platform/refusal';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { damaged, m3u } from '../../../test/support/guide-files';
import { checkedLineup } from '../guide/support';

const FEED = 'http://feed.invalid/one.m3u8';

test('punctuation and long addresses survive, and a bad entry spoils no other', async () => {
  const longAddress = `${FEED}?${'x'.repeat(2200)}`;
  const lines = [
    '\uFEFF#EXTM3U',
    `#EXTINF:-1 tvg-name="That's 60s" group-title="News, Local",That's 60s, North`,
    FEED,
    '#EXTINF:-1,Lost',
    '#EXTINF:-1,Long',
    longAddress,
  ];
  const { channels, warnings } = await checkedLineup(Buffer.from(lines.join('\r\n')));
  expect(channels).toMatchObject([
    { name: "That's 60s, North", group: 'News, Local', url: FEED },
    { name: 'Long', url: longAddress },
  ]);
  expect(warnings).toEqual([
    { kind: 'no-address', message: 'Line 4: "Lost" has no address and was skipped' },
  ]);
});

test('attributes are read in any case and quoting, with headers from wherever they are given', async () => {
  const attributes = `TVG-ID=one tvg-chno='7' tvg-shift="-1.5"`;
  const rest = `#EXTVLCOPT:http-referrer=http://site.invalid/\n${FEED}|User-Agent=Box/2`;
  const { channels } = await checkedLineup(m3u([attributes, 'One', rest]));
  expect(channels).toMatchObject([
    {
      guideId: 'one',
      number: 7,
      guideShiftMin: -90,
      url: FEED,
      headers: { Referer: 'http://site.invalid/', 'User-Agent': 'Box/2' },
    },
  ]);
});

test('an address that is not a network stream is skipped without being repeated', async () => {
  const { channels, warnings } = await checkedLineup(
    m3u(['', 'Local', 'file:///secret.ts'], ['', 'Multicast', 'udp://@233.252.0.1:1234']),
  );
  expect(channels).toMatchObject([{ name: 'Multicast' }]);
  expect(warnings).toEqual([
    { kind: 'bad-address', message: expect.not.stringContaining('secret') },
  ]);
});

test.each([
  ['an empty file', Buffer.from(''), /no #EXTM3U/],
  ['a web page', Buffer.from('<html>Gone</html>'), /no #EXTM3U/],
  ['only a header', m3u(), /no channel/],
  ['an HLS playlist', Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${FEED}`), /HLS/],
  ['Latin-1', Buffer.from(`#EXTM3U\n#EXTINF:-1,Blå\n${FEED}`, 'latin1'), /Line 2 is not UTF-8/],
  ['too many channels', m3u(...Array(5001).fill(['', 'One', FEED])), /5000 channels/],
  ['too large a file', Buffer.alloc(10_000_001, 'a'), /10 MB/],
])('%s is refused with the cause', async (_what, file, message) => {
  await expect(checkedLineup(file)).rejects.toThrow(message);
});

test('a damaged line-up gives sound channels or a refusal', async () => {
  const sample = m3u(
    ['tvg-id="a" tvg-chno="1" tvg-shift="1"', 'Én', `${FEED}|Referer=x`],
    ['group-title="B, C"', 'To', FEED],
  );
  await fc.assert(
    fc.asyncProperty(damaged(sample), async (file) => {
      const result = await checkedLineup(file).catch((error) => error);
      if (result instanceof Error) return void expect(result).toBeInstanceOf(Refusal);
      for (const channel of result.channels) {
        expect(channel).toMatchObject({
          name: expect.stringMatching(/\S/),
          url: expect.stringMatching(/^http:\/\//),
        });
        expect(JSON.stringify(channel)).not.toContain('\\u0000');
      }
    }),
    { numRuns: 300 },
  );
});
