import { readFile } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';

/** Node ends a process whose heap outgrows this. */
export const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=300' };

/** Buffers lie outside the heap, so only this shows whether they were bounded too. */
export async function peakMegabytes({ pid }) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'));
  return kilobytes / 1000;
}

/** Whoever refuses this has done so without waiting for its end. */
export const endless = (opening, repeated) =>
  Readable.from(
    (async function* () {
      const block = Buffer.from(repeated.repeat(Math.ceil(65_536 / repeated.length)));
      yield Buffer.from(opening);
      for (;;) yield await new Promise((resolve) => setImmediate(resolve, block));
    })(),
  );

/** Answers a request with an endless body, optionally through further streams. */
export const sendEndless = (response, opening, repeated, ...through) =>
  pipeline(endless(opening, repeated), ...through, response, () => {});
