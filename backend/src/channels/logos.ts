import { buffer } from 'node:stream/consumers';
import { SECOND } from '@afterglow/core/time';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { causeOf, isWebAddress, MEGABYTE, openBytes, upTo, type Source } from '../imports/source';
import type { Warn } from '../imports/warnings';
import { announce } from '../platform/announcements';
import { storeImage } from '../platform/images';
import type { MediaStore } from '../platform/media-store/media-store';
import type { Storage } from '../platform/storage';
import { CHANNELS_CHANGED } from './lineup';
import { channels } from './tables';

const BOX = { width: 320, height: 320 };
const MAX_SIZE = 5 * MEGABYTE;
const TIMEOUT_MS = 10 * SECOND;
const AT_ONCE = 8;

export async function storeLogo(media: MediaStore, source: Source) {
  const picture = await buffer(upTo(MAX_SIZE, await openBytes(source, TIMEOUT_MS)));
  return storeImage(media, picture, BOX);
}

/** Fetches the logos that a file names, and counts those stored. A failure is only a warning. */
export async function fetchLogos(
  { db, media }: Storage,
  wanted: { id: string; url: string }[],
  warn: Warn,
): Promise<number> {
  let stored = 0;
  await pLimit(AT_ONCE).map(wanted, async ({ id, url }) => {
    try {
      // An outside file must not be able to publish a picture from our own disk.
      if (!isWebAddress(url)) throw new Error('its address is not HTTP or HTTPS');
      const logo = await storeLogo(media, url);
      await db.update(channels).set({ logo, logoSource: url }).where(eq(channels.id, id));
      stored++;
    } catch (error) {
      warn('logo', `The logo of ${id} was not stored: ${causeOf(error)}`);
    }
  });
  if (stored > 0) await announce(db, CHANNELS_CHANGED);
  return stored;
}
