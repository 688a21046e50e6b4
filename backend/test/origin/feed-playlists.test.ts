import { FeedFault } from '@afterglow/backend/origin/feed/client';
import { parseLayout } from '@afterglow/backend/origin/feed/layout';
import { parseMediaPlaylist } from '@afterglow/backend/origin/feed/playlist';
import { reflect } from '@afterglow/backend/origin/relay/mirror';
import { writePlaylist } from '@afterglow/backend/origin/timeline/playlist';
import { listedRange } from '@afterglow/backend/origin/timeline/window';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const FEED_URL = 'http://feed.invalid/live/index.m3u8';
const NOON = Date.parse('2027-01-15T12:00:00Z');

const MASTER = `#EXTM3U
#EXT-X-INDEPENDENT-SEGMENTS
#EXT-X-SESSION-DATA:DATA-ID="origin",VALUE="${FEED_URL}"
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Director's cut",LANGUAGE="en-GB",URI="en.m3u8"
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Norsk bokmål",LANGUAGE="nb",DEFAULT=YES,URI="nb.m3u8"
#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="From ${FEED_URL}",LANGUAGE="nb",URI="text.m3u8"
#EXT-X-MEDIA:TYPE=CLOSED-CAPTIONS,GROUP-ID="cc",NAME="Captions",INSTREAM-ID="CC1"
#EXT-X-STREAM-INF:BANDWIDTH=2500000,RESOLUTION=1280x720,AUDIO="sound",SUBTITLES="text",CLOSED-CAPTIONS="cc"
high.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=64000,CODECS="mp4a.40.2"
radio.m3u8
#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=9000,URI="frames.m3u8"
#EXT-X-STREAM-INF:BANDWIDTH=600000,CODECS="avc1.4d401e,mp4a.40.2",AUDIO="sound"
low.m3u8
`;

const MEDIA = `#EXTM3U
#EXT-X-TARGETDURATION:2
#EXT-X-SERVER-CONTROL:CAN-SKIP-UNTIL=12
#EXT-X-MEDIA-SEQUENCE:70
#EXT-X-DISCONTINUITY-SEQUENCE:4
#EXT-X-MAP:URI="all.mp4",BYTERANGE="700"
#EXTINF:2.002,Været på Sørlandet
#EXT-X-BYTERANGE:1000@700
all.mp4
#EXT-X-PROGRAM-DATE-TIME:2027-01-15T13:00:00.000+0100
#EXTINF:2
#EXT-X-BYTERANGE:500
all.mp4
#EXT-X-GAP
#EXTINF:2,
lost.mp4
#EXT-X-CUE-OUT:30
#EXT-X-DISCONTINUITY
#EXT-X-KEY:METHOD=AES-128,URI="key"
#EXT-X-MAP:URI="advert.mp4"
#EXTINF:3.6,
advert.m4s
#EXT-X-PROGRAM-DATE-TIME:2027-01-15T12:00:07.600Z
#EXT-X-PART:DURATION=0.5,URI="unfinished.m4s"
`;

describe("a feed's master playlist", () => {
  test('becomes one with our own names, the low rendition first and no address', () => {
    const { master, tracks } = parseLayout(MASTER, FEED_URL);

    expect(Object.fromEntries([...tracks].map(([name, { uri }]) => [name, uri]))).toEqual({
      v0: 'low.m3u8',
      v1: 'high.m3u8',
      v2: 'radio.m3u8',
      'a-en0': 'en.m3u8',
      'a-nb0': 'nb.m3u8',
      's-nb0': 'text.m3u8',
    });
    expect(master.match(/BANDWIDTH=\d+/)[0]).toBe('BANDWIDTH=600000');
    expect(master).toContain(
      'NAME="Norsk bokmål",LANGUAGE="nb",DEFAULT=YES,URI="a-nb0/index.m3u8"',
    );
    expect(master).toContain('NAME="Captions",INSTREAM-ID="CC1"\n');
    expect(master).not.toContain('feed.invalid');
  });

  test("lists a language's ordinary tracks before the described and the forced", () => {
    const text = `#EXTM3U
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",NAME="Described",LANGUAGE="nb",CHARACTERISTICS="public.accessibility.describes-video",URI="1.m3u8"
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",NAME="Main",LANGUAGE="nb",URI="2.m3u8"
#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="s",NAME="Forced",LANGUAGE="nb",FORCED=YES,URI="3.m3u8"
#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="s",NAME="Sounds",LANGUAGE="nb",CHARACTERISTICS="public.accessibility.describes-music-and-sound",URI="5.m3u8"
#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="s",NAME="Full",LANGUAGE="nb",URI="4.m3u8"
#EXT-X-STREAM-INF:BANDWIDTH=600000,AUDIO="a",SUBTITLES="s"
low.m3u8`;
    const names = parseLayout(text, FEED_URL).master.match(/(?<=NAME=")\w+/g);
    expect(names).toEqual(['Main', 'Full', 'Described', 'Forced', 'Sounds']);
  });

  test('may be missing', () => {
    expect([...parseLayout(MEDIA, FEED_URL).tracks]).toMatchObject([['v0', { uri: FEED_URL }]]);
  });
});

describe("a feed's media playlist", () => {
  test.each([
    ['as written', MEDIA],
    ['with a byte order mark and CRLF', `\uFEFF${MEDIA.replaceAll('\n', '\r\n')}`],
  ])('is read %s', (_how, text) => {
    expect(parseMediaPlaylist(text, FEED_URL)).toMatchObject({
      targetSec: 4,
      skipUntilMs: 12_000,
      segments: [
        {
          sequence: 70,
          discontinuity: 4,
          date: NOON - 2002,
          media: { range: { start: 700, end: 1699 } },
          init: { range: { start: 0, end: 699 } },
        },
        { date: NOON, durationMs: 2000, media: { range: { start: 1700, end: 2199 } } },
        { media: null },
        { afterBreak: true, discontinuity: 5, date: NOON + 4000, init: { uri: 'advert.mp4' } },
      ],
    });
  });

  test.each([
    ['<html>Sign in</html>', 'other than a playlist'],
    [MASTER, 'master playlist for a track'],
    [MEDIA.replace('AES-128', 'SAMPLE-AES'), 'DRM'],
    [MEDIA.replace('3.6', '3600'), 'impossible length'],
    [`#EXTM3U\n${'#EXT-X-STREAM-INF:BANDWIDTH=1\na\n'.repeat(33)}`, 'more than 32 renditions'],
    [`#EXTM3U\n${'a\n'.repeat(100_001)}`, 'more than 100000 segments'],
  ])('is refused with its cause (%#)', (text, cause) => {
    expect(() => parseMediaPlaylist(text, FEED_URL)).toThrow(cause);
  });
});

describe('a damaged playlist gives a sound one of ours, or a fault', () => {
  const oddNumber = fc.constantFrom(
    '',
    '-1',
    '0',
    '0.5',
    '1e400',
    '1e15',
    '9'.repeat(30),
    '275760',
  );
  const damage = fc.oneof(
    fc.constant(() => ''),
    fc.constant((line) => `${line}\n${line}`),
    fc.nat(80).map((at) => (line) => line.slice(0, at)),
    oddNumber.map((number) => (line) => line.replace(/(?<=[:=])[\d.]+/g, number)),
    fc.constantFrom(...(MASTER + MEDIA).split('\n')).map((other) => (line) => `${other}\n${line}`),
    fc.tuple(fc.nat(80), fc.string({ unit: 'binary' })).map(
      ([at, noise]) =>
        (line) =>
          line.slice(0, at) + noise + line.slice(at),
    ),
  );

  function fuzz(sample, republish) {
    const property = fc.property(
      fc.array(fc.tuple(fc.nat(), damage), { maxLength: 6 }),
      (edits) => {
        const lines = sample.split('\n');
        for (const [at, edit] of edits) lines[at % lines.length] = edit(lines[at % lines.length]);
        let ours = '';
        try {
          ours = republish(lines.join('\n'));
        } catch (error) {
          if (!(error instanceof FeedFault)) throw error;
        }
        expect(ours).not.toMatch(/NaN|Infinity|undefined|null|[:=]-\d|e\+|\/\/feed|all\.mp4/);
      },
    );
    fc.assert(property, { numRuns: 2000 });
  }

  test('as a master', () => fuzz(MASTER, (text) => parseLayout(text, FEED_URL).master));

  test('as a track', () =>
    fuzz(MEDIA, (text) => {
      const shift = { sequenceShift: 0, discontinuityShift: 0 };
      const mirror = reflect('v0', parseMediaPlaylist(text, FEED_URL), shift, NOON);
      const range = listedRange(mirror, 3, NOON);
      return range ? writePlaylist(mirror.runs, range.first, false) : '';
    }));
});
