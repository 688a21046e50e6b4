import { expect, vi } from 'vitest';
import { forThisFile, useBackend } from '../../../test/support/backend';
import { mediaPlaylist, startFeed } from '../../../test/support/feed';
import { tuneIn } from '../../../test/support/hls';
import { addChannels } from '../../../test/support/listings';

/** A backend and a scripted feed server, on a clock that moves only when a test moves it. */
export function useOrigin() {
  let now = Date.parse('2027-01-15T12:00:00Z');
  const clock = { now: () => now, advance: (ms) => void (now += ms) };
  const backend = useBackend({ clock });
  const feed = forThisFile(startFeed);

  /** Makes `/{folder}/live.m3u8` list segments of which the last has just ended. */
  function air(folder, { count = 3, seconds = 2, ...rest } = {}) {
    const start = now - count * seconds * 1000;
    feed.files[`/${folder}/live.m3u8`] = mediaPlaylist({ count, seconds, start, ...rest });
  }

  /** Adds a channel that anyone may watch, fed from `/{id}/live.m3u8`, and tunes in to it. */
  async function openChannel(id, columns = {}) {
    const feedUrl = `${feed.url}/${id}/live.m3u8`;
    const open = { allowedAway: true, homeOnly: false };
    await addChannels(backend, { id, feedUrl, feedMode: 'copy', ...open, ...columns });
    return tuneIn(backend.api(), id);
  }

  const signal = async (id) => (await backend.api().get(`/channels/${id}/signal`)).body;
  return { clock, backend, feed, air, openChannel, signal };
}

/** Waits until the track lists this many segments besides gaps, and gives them. */
export const untilListed = (stream, count, track) =>
  vi.waitFor(async () => {
    const media = await stream.media(track);
    expect(media).toHaveLength(count);
    return media;
  }, 60_000);

/** The text that a made-up segment carries, such as "first /one/7.ts". */
export const textOf = async (stream, file) =>
  (await stream.get(file)).body.replace(/^G|^.{4}(mdat|moov)/s, '').trim();
