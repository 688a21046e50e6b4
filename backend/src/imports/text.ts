const UNTIDY = /\p{Cc}| {2}/u;

/** Outside text as it is stored: one line with no control characters, cut to a length. */
export function oneLine(text: string, maxLength: number) {
  const line = (UNTIDY.test(text) ? text.replace(/[ \p{Cc}]+/gu, ' ') : text).trim();
  // The cut must not leave half of a character behind.
  return line.length > maxLength ? line.slice(0, maxLength).replace(/\p{Surrogate}$/u, '') : line;
}

/** A copy to keep. A piece cut from a chunk of a file would keep the whole chunk in memory. */
export const detached = structuredClone;
