import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { Refusal } from '@afterglow/backend/platform/refusal';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { damaged, programme, xmltv } from '../../../test/support/guide-files';
import { at, checkedGuide } from './support';

const startingAt = (start, stop) =>
  `<programme channel="one" start="${start}"${stop ? ` stop="${stop}"` : ''}><title>A</title></programme>`;

const titled = (title, more) => programme('one', at('20:00'), 30, title, more);

const slots = ({ programs }) =>
  programs.map(({ title, start, end }) => `${title} ${start.slice(11, 16)}-${end.slice(11, 16)}`);

const inChunks = (bytes, size) =>
  Readable.from(
    Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
      bytes.subarray(index * size, (index + 1) * size),
    ),
  );

describe('times', () => {
  test.each([
    ['20270115200000', undefined, at('20:00')],
    ['20270115200000', 'Europe/Oslo', at('19:00')],
    ['20270715200000', 'Europe/Oslo', '2027-07-15T18:00:00.000Z'],
    ['20271031013000', 'Europe/Oslo', '2027-10-30T23:30:00.000Z'],
    ['20271031030000', 'Europe/Oslo', '2027-10-31T02:00:00.000Z'],
    ['20270328020000', 'Europe/Oslo', '2027-03-28T01:00:00.000Z'],
    ['20270328030000', 'Europe/Oslo', '2027-03-28T01:00:00.000Z'],
    ['20270115200000 +5:30', 'Europe/Oslo', at('14:30')],
    ['20270115200000 -0330', undefined, at('23:30')],
    ['20270115200000+100', undefined, at('19:00')],
    ['20270115120000 -0010', undefined, at('12:10')],
    ['20270115200000 +000', undefined, at('20:00')],
    ['20270115200000 +0', undefined, at('20:00')],
    ['202707152000 BST', undefined, '2027-07-15T19:00:00.000Z'],
    ['2027-01-15T20:00:00+01:00', undefined, at('19:00')],
    ['20270131240000', undefined, '2027-02-01T00:00:00.000Z'],
  ])('%s in zone %s is %s', async (written, zone, start) => {
    const { programs } = await checkedGuide(xmltv(startingAt(written)), { zone });
    expect(programs).toMatchObject([{ start }]);
  });

  test.each(['20270115200000 XYZ', '20270230200000', '20270115206100', '', 'a', '1'])(
    '"%s" is skipped and reported',
    async (written) => {
      const { titles, warnings } = await checkedGuide(xmltv(startingAt(written), titled('Good')));
      expect(titles).toEqual(['Good']);
      expect(warnings).toEqual([
        { kind: 'bad-time', message: expect.stringMatching(`^Line 3: .*"${written}"`) },
      ]);
    },
  );

  test('a program across the autumn clock change is an hour long', async () => {
    const guide = xmltv(startingAt('20271031023000 +0200', '20271031023000 +0100'));
    expect(slots(await checkedGuide(guide))).toEqual(['A 00:30-01:30']);
  });
});

describe("a channel's timeline", () => {
  test('programs with no stop end at the next start, and the last one provisionally', async () => {
    const entries = [
      ['21:00', 'C'],
      ['20:00', 'A'],
      ['20:30', 'B'],
    ].map(([time, title]) => programme('one', at(time), null, title));
    const result = await checkedGuide(xmltv(entries));
    expect(slots(result)).toEqual(['A 20:00-20:30', 'B 20:30-21:00', 'C 21:00-22:00']);
    expect(result.warningCounts).toEqual({ 'no-end': 1 });
  });

  test('zero and negative lengths are counted and left out', async () => {
    const result = await checkedGuide(
      xmltv(
        titled('A'),
        programme('one', at('20:10'), 0, 'B'),
        programme('one', at('20:20'), -5, 'C'),
      ),
    );
    expect(slots(result)).toEqual(['A 20:00-20:30']);
    expect(result.warningCounts).toEqual({ 'zero-length': 1, 'negative-length': 1 });
  });

  test('overlapping programs are each cut at the next start', async () => {
    const result = await checkedGuide(
      xmltv(
        programme('one', at('15:43'), 77, 'A'),
        programme('one', at('16:41'), 79, 'B'),
        programme('one', at('17:43'), 77, 'C'),
      ),
    );
    expect(slots(result)).toEqual(['A 15:43-16:41', 'B 16:41-17:43', 'C 17:43-19:00']);
    expect(result.warningCounts).toEqual({ overlap: 2 });
  });

  test('programs that share a slot on purpose are shown together', async () => {
    const inClump = (title, index) => titled(title).replace('>', ` clumpidx="${index}/2">`);
    const { titles } = await checkedGuide(xmltv(inClump('News', 0), inClump('Weather', 1)));
    expect(titles).toEqual(['News / Weather']);
  });
});

describe('text', () => {
  const body = `<tv>${titled('Været £')}</tv>`;

  test.each([
    ['Latin-1', Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${body}`, 'latin1')],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${body}`)],
    ['UTF-16', Buffer.from(`\uFEFF${body}`, 'utf16le')],
    ['gzip', gzipSync(body)],
    ['one byte at a time', inChunks(Buffer.from(body.padStart(1200)), 1)],
  ])('is read from %s', async (_form, source) => {
    expect(await checkedGuide(source)).toMatchObject({ titles: ['Været £'], warnings: [] });
  });

  test('entities are decoded once, and a bare ampersand costs one warning', async () => {
    const written = [
      'T&eacute;l&eacute;',
      'Tom &amp; Jerry',
      'Bl&#229;',
      '<![CDATA[A & B &lt;]]>',
      '&amp;amp;',
      'One<br>two\0',
    ];
    const entries = written.map((title, hour) => programme('one', at(`0${hour}:00`), 60, title));
    const result = await checkedGuide(
      xmltv(entries, titled('Last', '<icon src="a.png?w=1&h=2"/>')),
    );
    expect(result.titles).toEqual([
      'Télé',
      'Tom & Jerry',
      'Blå',
      'A & B &lt;',
      '&amp;',
      'One two',
      'Last',
    ]);
    expect(result.warningCounts).toEqual({ ampersand: 1 });
  });

  test('custom entities are not expanded', async () => {
    const doctype = '<!DOCTYPE tv SYSTEM "xmltv.dtd" [<!ENTITY a "ha"><!ENTITY b "&a;&a;">]>';
    const { titles } = await checkedGuide(Buffer.from(`${doctype}<tv>${titled('&b;')}</tv>`));
    expect(titles).toEqual(['&b;']);
  });

  test('comes in the chosen language', async () => {
    const guide = xmltv(
      titled('', '<title lang="en">Weather</title><title lang="no">Været</title>'),
    );
    expect((await checkedGuide(guide)).titles).toEqual(['Weather']);
    expect((await checkedGuide(guide, { language: 'nb-NO' })).titles).toEqual(['Været']);
  });
});

test.each([
  ['xmltv_ns', '2.19.0/1', 3, 20],
  ['xmltv_ns', ' . 36', null, 37],
  ['xmltv_ns', '0.0.', 1, 1],
  ['xmltv_ns', '4/9 . 1/12 . ', 5, 2],
  ['onscreen', 'S3E12', 3, 12],
  ['onscreen', 'Ep. 7', null, 7],
  ['onscreen', '427', null, null],
  ['made-up', '1.2.', null, null],
])('the %s number "%s" is season %s, episode %s', async (system, written, season, episode) => {
  const { programs } = await checkedGuide(
    xmltv(titled('A', `<episode-num system="${system}">${written}</episode-num>`)),
  );
  expect(programs).toMatchObject([{ season, episode }]);
});

describe('limits', () => {
  function* endless(opening, repeated) {
    yield Buffer.from(opening);
    for (let count = 0; ; count++) yield Buffer.from(repeated(count));
  }

  test.each([
    ['nesting', '<tv>', () => '<a>'.repeat(100), /nested 32 deep/],
    ['text', '<tv><programme><title>', () => 'a'.repeat(50_000), /1000000 characters/],
    ['attribute', '<tv a="', () => 'a'.repeat(50_000), /1000000 characters/],
    ['channel', '<tv>', () => titled('A', `<desc>${'a'.repeat(4000)}</desc>`), /10 MB/],
    ['list of channels', '<tv>', (count) => `<channel id="${count}"/>`, /20000 channels/],
  ])('an endless %s is refused', async (_what, opening, repeated, message) => {
    await expect(checkedGuide(Readable.from(endless(opening, repeated)))).rejects.toThrow(message);
  });
});

describe('fuzzing', () => {
  const sample = xmltv(
    '<channel id="one"><display-name>Én</display-name></channel>',
    ['18:00', '19:00', '20:00', '21:00', '22:00', '23:00'].map((time) =>
      programme(
        'one',
        at(time),
        60,
        'Blå &amp; <![CDATA[gul]]>',
        '<!-- x --><episode-num system="xmltv_ns">1.2.</episode-num><new/>',
      ),
    ),
  );

  test('the result does not depend on where chunks break', async () => {
    const whole = await checkedGuide(sample);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 200 }), async (size) => {
        expect(await checkedGuide(inChunks(sample, size))).toEqual(whole);
      }),
      { numRuns: 30 },
    );
  });

  test('a guide cut off anywhere is refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(sample.length - 2), async (length) => {
        await expect(checkedGuide(sample.subarray(0, length))).rejects.toBeInstanceOf(Refusal);
      }),
    );
  });

  test('a damaged guide gives sound programs or a refusal', async () => {
    await fc.assert(
      fc.asyncProperty(damaged(sample), async (guide) => {
        const result = await checkedGuide(guide).catch((error) => error);
        if (result instanceof Error) return void expect(result).toBeInstanceOf(Refusal);
        for (const { title, start, end } of result.programs) {
          expect(start < end).toBe(true);
          expect(title).not.toMatch(/\p{Cc}/u);
        }
      }),
      { numRuns: 300 },
    );
  });
});
