import { SECOND } from '@afterglow/core/time';
import { parse, subDays } from 'date-fns';
import { storeBeforeStart } from './browser';
import { button, expectVisible } from './journey';

export const WATCHED_VIDEO = 'video[data-standby=false]';

export const picture = (phone, channelName = '') =>
  phone.getByRole('img', { name: `Watching ${channelName}`.trim() });

/** Passes once the watched player has decoded new frames. */
export async function expectPlaying(phone, channelName) {
  await expectVisible(picture(phone, channelName));
  await phone.waitForFunction((selector) => {
    const video = document.querySelector(selector);
    if (!video?.videoWidth || video.paused || video.seeking) return false;
    const playedFor = video.currentTime - video.firstSeenAt;
    if (playedFor >= 0 && playedFor < 0.3) return false;
    video.firstSeenAt = playedFor > 0 ? undefined : video.currentTime;
    return playedFor > 0;
  }, WATCHED_VIDEO);
}

/** Opens a phone that has been used before, with these of its settings. */
export const openPhoneWith = (world, settings, device) =>
  world.openPhone({
    ...device,
    prepare: (page) =>
      storeBeforeStart(page, 'afterglow.settings', { state: settings, version: 1 }),
  });

/**
 * When the frame on screen was broadcast, and the earliest one played so far, as the sample
 * channels' own subtitles have it. They must be switched on.
 */
export async function readBroadcastTime(phone, clock) {
  const found = await phone.waitForFunction((selector) => {
    const video = document.querySelector(selector);
    const cue = [...(video?.textTracks ?? [])].find(({ mode }) => mode === 'showing')
      ?.activeCues[0];
    if (!cue || video.seeking || video.played.length === 0) return false;
    return { text: cue.text, sinceEarliest: cue.startTime - video.played.start(0) };
  }, WATCHED_VIDEO);
  const { text, sinceEarliest } = await found.jsonValue();
  const now = clock.now();
  const today = parse(text, 'HH:mm:ss', now);
  const shown = Number(today > now + 60 * SECOND ? subDays(today, 1) : today);
  return { shown, behind: now - shown, earliest: shown - sinceEarliest * SECOND };
}

/** Drags the time indicator to a fraction of the timeline, where 0 is far left and 1 is live. */
export async function dragTimeline(phone, fraction, whileHeld) {
  const timeline = phone.getByRole('slider', { name: 'Timeline', disabled: false });
  const { x, y, width, height } = await timeline.boundingBox();
  const pointAt = (share) => [x + 16 + share * (width - 32), y + height / 2];
  await phone.mouse.move(...pointAt((await timeline.getAttribute('aria-valuenow')) / 100));
  await phone.mouse.down();
  await phone.mouse.move(...pointAt(fraction), { steps: 4 });
  await whileHeld?.();
  await phone.mouse.up();
}

/** Drags the picture sideways by `distance` points. */
export async function swipe(phone, distance, whileHeld) {
  const { x, y, width, height } = await picture(phone).boundingBox();
  const [from, level] = [x + (width - distance) / 2, y + height / 4];
  await phone.mouse.move(from, level);
  await phone.mouse.down();
  await phone.mouse.move(from + distance, level, { steps: 5 });
  await whileHeld?.();
  await phone.mouse.up();
}

/** Drags across the picture through `[x, ms]` points, whose times hold on a busy machine too. */
export async function swipeThrough(phone, ...points) {
  const devTools = await phone.context().newCDPSession(phone);
  const began = Date.now() - points.at(-1)[1];
  const send = (type, [x, ms]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x, y: 50 }],
      timestamp: (began + ms) / SECOND,
    });
  await send('touchStart', points[0]);
  for (const point of points.slice(1)) await send('touchMove', point);
  await send('touchEnd', points.at(-1));
}

/** Presses a button over the video, where the controls hide by themselves. */
export async function pressOverVideo(phone, name) {
  const hidden = button(phone, 'Show controls');
  await phone.addLocatorHandler(hidden, () => phone.mouse.click(120, 100), { noWaitAfter: true });
  await button(phone, name).click();
  await phone.removeLocatorHandler(hidden);
}
