import { expect, onTestFinished, test, vi } from 'vitest';
import { transferFilm } from '../../src/downloads/transfer';
import { film, folder, licensed } from './folder';

const transfer = (files) =>
  transferFilm(files, 'film.mp4', licensed, {
    signal: new AbortController().signal,
    onProgress() {},
  });

test.each([
  ['a dropped connection', () => Promise.reject(new Error('reset'))],
  ['an error page', () => ({ status: 403, contentRange: null, body: Buffer.from('No') })],
  ['the whole file in place of a piece', () => ({ status: 200, contentRange: null, body: film })],
  ['a short piece reported as complete', () => ({ body: Buffer.alloc(10) })],
])('after %s at two fifths, the film carries on from there', async (_name, fault) => {
  const files = folder((start) => start === 800_000 && fault());
  await expect(transfer(files)).rejects.toThrow();
  expect([...files.stored.keys()]).toEqual(['film.mp4']);

  Object.assign(files, { tamper: () => ({}), starts: [] });
  await transfer(files);
  expect(files.starts[0]).toBe(800_000);
  expect(files.stored.get('film.mp4').equals(film)).toBe(true);
});

test('a film of the right size but the wrong bytes is thrown away', async () => {
  const files = folder((start) => start === 0 && { body: Buffer.alloc(100_000) });
  await expect(transfer(files)).rejects.toThrow('checksum');
  expect(files.stored.size).toBe(0);
});

test('a write that the system silently drops is noticed', async () => {
  const files = Object.assign(folder(), { append: async () => undefined });
  await expect(transfer(files)).rejects.toThrow('could not be written');
});

test('a transfer that stalls is given up', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const hang = (_start, signal) =>
    new Promise((_resolve, reject) => (signal.onabort = () => reject(new Error('cancelled'))));
  await Promise.all([
    expect(transfer(folder(hang))).rejects.toThrow('cancelled'),
    vi.advanceTimersByTimeAsync(30_000),
  ]);
});
