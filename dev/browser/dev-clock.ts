import { SECOND } from '@afterglow/core/time';
import type { DevState } from '../backend/conditions';
import { backendUrl } from './backend-url';

/** Tells the listener the dev clock's time every second. Returns a function that stops. */
export function followDevClock(listener: (now: number) => void) {
  async function tick() {
    const state: DevState | null = await fetch(`${backendUrl}/dev/state`)
      .then((answer) => answer.json())
      .catch(() => null);
    // A device's clock runs on while the backend is down.
    offsetSec = state?.clockOffsetSec ?? offsetSec;
    listener(Date.now() + offsetSec * SECOND);
  }
  let offsetSec = 0;
  const ticking = setInterval(tick, SECOND);
  return () => clearInterval(ticking);
}
