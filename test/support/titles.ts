import { BLANK_DRAFT, saveTitles } from '@afterglow/backend/catalogue/editing';
import {
  downloadFile,
  downloadFolder,
  registerVideo,
  streamFolder,
} from '@afterglow/backend/catalogue/videos';
import { MASTER_PLAYLIST } from '@afterglow/backend/origin/grants';

let lastNumber = 0;

/** A video of 90 minutes whose files hold a few words each. */
export async function addVideo(platform, id) {
  await platform.media.put(`${streamFolder(id)}/${MASTER_PLAYLIST}`, Buffer.from('#EXTM3U\n'));
  for (const quality of ['standard', 'high']) {
    const key = `${downloadFolder(id)}/${downloadFile(quality)}`;
    await platform.media.put(key, Buffer.from(`${id} in ${quality} quality`));
  }
  return registerVideo(platform, id, 90 * 60);
}

/** Adds or replaces a title: unless told otherwise, a film at 49.00 to rent and 129.50 to buy. */
export async function addTitle({ platform }, given = {}) {
  const { id = `title-${++lastNumber}`, kind = given.seriesId ? 'episode' : 'movie' } = given;
  const title = {
    ...BLANK_DRAFT,
    id,
    kind,
    name: id,
    currency: 'NOK',
    ...(kind !== 'episode' && { rentPrice: 4900, buyPrice: 12950 }),
    ...(kind !== 'series' && { videoId: (await addVideo(platform, id)).id, durationMin: 90 }),
    ...given,
  };
  await saveTitles(platform.db, [title]);
  return title;
}
