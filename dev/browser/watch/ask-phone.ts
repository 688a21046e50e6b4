import { readMessage } from '@afterglow/core/watch/messages';
import { WATCH_PATIENCE_MS, WatchReply, type WatchRequest } from '@afterglow/core/watch/protocol';
import { radio } from './radio';

// A real watch knows almost at once that the phone is out of range.
const OUT_OF_RANGE_MS = 400;

export const wrist = { inRange: true };

export const offersRetry = ({ tone }: WatchReply) => tone === 'error' || tone === 'phone';

/** Never fails: silence becomes a reply that says what to do. */
export function askPhone(target: string): Promise<WatchReply> {
  const request: WatchRequest = { requestId: crypto.randomUUID(), target };
  const { requestId } = request;
  const signal = AbortSignal.timeout(wrist.inRange ? WATCH_PATIENCE_MS : OUT_OF_RANGE_MS);

  return new Promise((resolve) => {
    function hear({ data }: MessageEvent<{ toWatch?: string }>) {
      const reply = readMessage(WatchReply, data.toWatch ?? '');
      if (wrist.inRange && reply?.requestId === requestId) resolve(reply);
    }
    signal.onabort = () =>
      resolve({ requestId, tone: 'phone', title: 'Open the app on your phone', rows: [] });
    radio.addEventListener('message', hear, { signal });
    if (wrist.inRange) radio.postMessage({ toPhone: JSON.stringify(request) });
  });
}

/** Adds the rows that follow. A failure takes the page's place. */
export async function extend(page: WatchReply, more: string): Promise<WatchReply> {
  const next = await askPhone(more);
  if (offersRetry(next)) return next;
  const rows = new Map([...page.rows, ...next.rows].map((row) => [row.target, row]));
  return { ...page, rows: [...rows.values()], more: next.more };
}
