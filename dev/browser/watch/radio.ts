import type { WatchLink } from '../../../mobile/src/platform/watch';

/** Stands in for Bluetooth between the watch page and the phone page. It carries only text. */
export const radio = new BroadcastChannel('watch.relay');

/** The phone's end. */
export const browserWatch: WatchLink = {
  answerWith(answer) {
    radio.addEventListener('message', async ({ data }: MessageEvent<{ toPhone?: string }>) => {
      if (data.toPhone !== undefined) radio.postMessage({ toWatch: await answer(data.toPhone) });
    });
  },
};
