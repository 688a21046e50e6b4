import { SECOND } from '@afterglow/core/time';
import type { Network } from '../../../platform/network';
import type { Playback } from '../../../player/playback';

/** The new picture has the link to itself while it fetches its full quality. */
const HEAD_START_MS = SECOND;
/** A viewer who stays this long has found something to watch. */
const SETTLED_MS = 8 * SECOND;

export interface SurfingWorld {
  network: Network;
  isHome(): boolean;
}

/**
 * Follows the channel that the viewer has just stepped to, through the time in which another step
 * is likely and a second stream harms nothing. Returns a function that ends that time early.
 */
export function followSurfing(
  { network, isHome }: SurfingWorld,
  { store }: Playback,
  { onBegin, onEnd }: { onBegin(): void; onEnd(): void },
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let ended = false;

  function end() {
    if (ended) return;
    ended = true;
    clearTimeout(timer);
    stopFollowingPicture();
    stopFollowingNetwork();
    onEnd();
  }

  async function begin() {
    timer = setTimeout(end, SETTLED_MS - HEAD_START_MS);
    // Wi-Fi away from home may be a train's or another phone's, with no room for two streams.
    if ((await network.current()) === 'wifi' && isHome() && !ended) onBegin();
  }

  function followPicture() {
    const { status, paused } = store.getState();
    if (status === 'showing' && !paused) timer ??= setTimeout(() => void begin(), HEAD_START_MS);
    else if (timer || status !== 'opening') end();
  }

  const stopFollowingPicture = store.subscribe(followPicture);
  const stopFollowingNetwork = network.onChange((connection) => connection !== 'wifi' && end());
  followPicture();
  return end;
}
