import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LINK_LIMITS, readDecoderMessage } from '../../src/decoders/protocol';

const MAX_CLOSE_REASON_BYTES = 123;

const REPORT = {
  id: 'r1',
  state: 'failed',
  reason: 'disk_full',
  from: '2027-01-11T20:00:00Z',
  until: '2027-01-11T21:30:00+01:00',
};
const STATUS = { type: 'status', scheduleVersion: 3, freeStorageMin: 600, recordings: [REPORT] };
const TUNE_RESULT = { type: 'tune-result', id: 't1', outcome: 'tuned' };

const withOneFieldSpoiled = (valid) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(valid)), fc.jsonValue())
    .map(([key, value]) => ({ ...valid, [key]: value }));

const spliced = fc
  .tuple(fc.nat(200), fc.nat(3), fc.string({ maxLength: 3 }))
  .map(([index, cut, added]) => {
    const text = JSON.stringify(STATUS);
    return text.slice(0, index) + added + text.slice(index + cut);
  });

const hostileText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  spliced,
  fc
    .oneof(
      withOneFieldSpoiled(STATUS),
      withOneFieldSpoiled(TUNE_RESULT),
      withOneFieldSpoiled(REPORT).map((report) => ({ ...STATUS, recordings: [report] })),
    )
    .map((message) => JSON.stringify(message)),
);

test('fields that a later box adds are ignored', () => {
  for (const message of [STATUS, TUNE_RESULT]) {
    expect(readDecoderMessage(JSON.stringify({ ...message, firmware: '2.1' }))).toEqual(message);
  }
});

test('a problem names the field', () => {
  const status = { ...STATUS, recordings: [{ ...REPORT, until: '2027-02-30T20:00:00Z' }] };
  expect(readDecoderMessage(JSON.stringify(status))).toEqual({
    problem: 'Invalid recordings.0.until',
  });
});

test('deep nesting and long lists are refused', () => {
  const depth = LINK_LIMITS.messageBytes / 2;
  const long = { ...STATUS, recordings: Array(LINK_LIMITS.reports + 1).fill(REPORT) };
  expect(readDecoderMessage('['.repeat(depth) + ']'.repeat(depth))).toHaveProperty('problem');
  expect(readDecoderMessage(JSON.stringify(long))).toEqual({ problem: 'Invalid recordings' });
});

test('any text gives either a message that can be stored or a problem that can be sent', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      const read = readDecoderMessage(text);
      if (read.problem) return Buffer.byteLength(read.problem) <= MAX_CLOSE_REASON_BYTES;
      if (read.type === 'tune-result') return /^[\w-]+$/.test(read.id);
      const isCount = (value) => (value | 0) === value && value >= 0;
      const times = read.recordings.flatMap(({ from, until }) => [from, until]).map(Date.parse);
      return (
        [read.scheduleVersion, read.freeStorageMin].every(isCount) && times.every(Number.isFinite)
      );
    }),
    { numRuns: 5000 },
  );
});
