import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMessage, writeReply } from '../../src/watch/messages';
import {
  MAX_MESSAGE_BYTES,
  WatchLook,
  WatchReply,
  WatchRequest,
  WatchRow,
  WatchSymbol,
  WatchTone,
} from '../../src/watch/protocol';
import { samples } from './samples';

test.each(samples)('$name is read and written unchanged', ({ request, reply }) => {
  expect(readMessage(WatchRequest, JSON.stringify(request))).toEqual(request);
  expect(readMessage(WatchReply, writeReply(reply))).toEqual(reply);
});

test('the samples use every field and every word of the protocol', () => {
  const replies = samples.map(({ reply }) => reply);
  const rows = replies.flatMap((reply) => reply.rows);
  const expectSame = (used, declared) => expect(new Set(used)).toEqual(new Set(declared));
  expectSame(replies.flatMap(Object.keys), Object.keys(WatchReply.shape));
  expectSame(rows.flatMap(Object.keys), Object.keys(WatchRow.shape));
  expectSame(
    replies.map((reply) => reply.tone),
    WatchTone.options,
  );
  expectSame(
    rows.map((row) => row.look),
    WatchLook.options,
  );
  expectSame(
    rows.flatMap((row) => row.symbols ?? []),
    WatchSymbol.options,
  );
});

test('a damaged message is a valid request or nothing', () => {
  const damaged = fc
    .tuple(fc.constantFrom(...samples), fc.nat(80), fc.nat(5), fc.string({ unit: 'binary' }))
    .map(([{ request }, at, cut, noise]) => {
      const text = JSON.stringify(request);
      return text.slice(0, at) + noise + text.slice(at + cut);
    });
  fc.assert(
    fc.property(fc.oneof(damaged, fc.json(), fc.string({ unit: 'binary' })), (text) => {
      const request = readMessage(WatchRequest, text);
      if (request) expect(JSON.parse(text)).toMatchObject(WatchRequest.parse(request));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['too long', JSON.stringify({ requestId: 'r', target: '', pad: 'x'.repeat(MAX_MESSAGE_BYTES) })],
  ['deeply nested', '['.repeat(15_000) + ']'.repeat(15_000)],
  ['without an id', '{"target":""}'],
])('a message that is %s is refused', (_name, text) => {
  expect(readMessage(WatchRequest, text)).toBeUndefined();
});

test('any reply fits in one message', () => {
  const words = fc
    .tuple(fc.constantFrom('a', 'å', '📺', '\u0001', '\ud83d', '"'), fc.nat(3000))
    .map(([character, count]) => character.repeat(count));
  const row = fc.record({
    target: fc.constant('"'.repeat(600)),
    look: fc.constant('channel'),
    title: words,
    detail: words,
    logo: fc.nat(2000).map((count) => 'AAAA'.repeat(count)),
  });
  const rows = fc.array(row, { minLength: 10, maxLength: 20 });
  fc.assert(
    fc.property(fc.record({ title: words, text: words, rows }), (screen) => {
      const message = writeReply({ requestId: 'r', tone: 'plain', ...screen });
      expect(Buffer.byteLength(message)).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
      expect(readMessage(WatchReply, message)).toBeDefined();
    }),
  );
});
