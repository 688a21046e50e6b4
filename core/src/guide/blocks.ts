import { HOUR, toIso } from '../time';

/** Everyone asks for the same UTC-aligned blocks of time, so the backend can cache its answers. */
export const GUIDE_BLOCK_MS = 4 * HOUR;

export const guideBlockAt = (moment: number) => Math.floor(moment / GUIDE_BLOCK_MS);

export const periodOfBlocks = (first: number, last = first) => ({
  from: toIso(first * GUIDE_BLOCK_MS),
  to: toIso((last + 1) * GUIDE_BLOCK_MS),
});
