/** Outside text as it is stored: one line with no control characters, cut to a length. */
export const oneLine = (text: string, maxLength: number) =>
  text
    .replace(/[ \p{Cc}]{2,}|\p{Cc}/gu, ' ')
    .trim()
    .slice(0, maxLength);

/** A copy to keep. A piece cut from a chunk of a file would keep the whole chunk in memory. */
export const detached = (text: string) => Buffer.from(text).toString();
