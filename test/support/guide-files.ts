import { MINUTE } from '@afterglow/core/time';
import fc from 'fast-check';

const stamp = (moment) => `${new Date(moment).toISOString().replace(/\D/g, '').slice(0, 14)} +0000`;

/** An XMLTV `<programme>`. `more` is further XML inside it; null `minutes` leaves out the stop. */
export function programme(channel, start, minutes, title, more = '') {
  const stop = minutes === null ? '' : ` stop="${stamp(+new Date(start) + minutes * MINUTE)}"`;
  return `<programme channel="${channel}" start="${stamp(start)}"${stop}><title>${title}</title>${more}</programme>`;
}

export const xmltv = (...elements) =>
  Buffer.from(
    `<?xml version="1.0" encoding="UTF-8"?>\n<tv>\n${elements.flat().join('\n')}\n</tv>\n`,
  );

/** An M3U line-up from `[attributes, name, address]` entries. */
export const m3u = (...entries) =>
  Buffer.from(
    [
      '#EXTM3U',
      ...entries.map(([attributes, name, url]) => `#EXTINF:-1 ${attributes},${name}\n${url}`),
    ].join('\n'),
  );

/** Copies of a file with a few stretches replaced by stray bytes and punctuation. */
export function damaged(file) {
  const punctuation = fc.string({ unit: fc.constantFrom(...'<>/&;"=,#|:.\n\0 09-'), maxLength: 4 });
  const edit = fc.tuple(
    fc.nat(file.length),
    fc.nat(12),
    fc.oneof(punctuation, fc.uint8Array({ maxLength: 3 })),
  );
  const apply = (bytes, [position, length, put]) =>
    Buffer.concat([
      bytes.subarray(0, position),
      Buffer.from(put),
      bytes.subarray(position + length),
    ]);
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => edits.reduce(apply, file));
}
