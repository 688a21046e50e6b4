import { getChannelSignal } from '@afterglow/core/channels/contract';
import { HOUR, SECOND, toIso } from '@afterglow/core/time';
import { QueryClient } from '@tanstack/react-query';
import { vi } from 'vitest';
import { ApiError } from '../../src/api/ApiError';
import { readFailure, readProgress } from '../../src/native/videoEvents';
import { createTuner } from '../../src/screens/live/tuning/tuner';

export const LIVE_DELAY = 10 * SECOND;
/** The backend calls a feed dead only after the player has run dry. */
export const NOTICED_AFTER = LIVE_DELAY + 3 * SECOND;
const WINDOW = 3 * HOUR;
const TICK = 250;

export const channelNumbered = (number, more) => ({
  id: `channel-${number}`,
  number,
  timeshiftHours: 3,
  ...more,
});

/** react-native-video as its source has it: Android's zero slides, and iOS's stays where it was. */
function simulatePlayer(platform, playback, feed) {
  const zeroAtLoad = Date.now() - WINDOW;
  const zero = () => (platform === 'android' ? Date.now() - WINDOW : zeroAtLoad);
  const newest = () => feed.diedAt ?? Date.now();
  const player = { picture: newest() - LIVE_DELAY - feed.playlistAge, tick };
  playback.surface.current = { seek: (seconds) => (player.picture = zero() + seconds * SECOND) };

  function tick() {
    const { paused, status } = playback.store.getState();
    const moving = !paused || status === 'opening';
    if (!feed.reachable || player.picture + TICK > newest()) return;
    if (moving) player.picture += TICK;
    if (platform === 'android' && player.picture < zero()) {
      player.picture = newest() - LIVE_DELAY;
      playback.onFailure(readFailure({ error: { errorCode: '21002' } }));
    }
    if (platform === 'ios' && !moving && status !== 'seeking') return;
    playback.onProgress(
      readProgress({
        currentTime: (player.picture - zero()) / SECOND,
        seekableDuration: WINDOW / SECOND,
        currentPlaybackTime:
          platform === 'ios' ? Math.floor(player.picture / SECOND) : player.picture,
      }),
    );
  }
  return player;
}

/** The real tuner between a simulated backend and simulated players, on vitest's fake clock. */
export function switchOn(platform, channel = channelNumbered(1)) {
  const feed = { diedAt: null, reachable: true, allowed: true, playlistAge: 0 };
  const told = { onDisplaced: vi.fn(), onRefused: vi.fn() };

  async function call(route, { params: { id } }) {
    const now = Date.now();
    if (!feed.reachable) throw new ApiError('unreachable');
    if (!feed.allowed) throw new ApiError('refused', { code: 'channel_not_allowed' });
    const held = { from: toIso(now - WINDOW), to: toIso(feed.diedAt ?? now) };
    const live = !feed.diedAt || now - feed.diedAt < NOTICED_AFTER;
    if (route === getChannelSignal) return { live, held, gaps: [] };
    return { channelId: id, url: `${id}/${now}`, expiresAt: toIso(now + HOUR) };
  }

  const clock = { now: () => Date.now() };
  const tuner = createTuner({ api: { call }, queries: new QueryClient(), clock, ...told });
  const playbacks = new Set();
  const players = new Map();
  tuner.store.subscribe(({ current, spare }) => {
    for (const slot of [current, spare]) if (slot) playbacks.add(slot.viewing.playback);
  });
  const running = () => [...playbacks].filter((playback) => playback.store.getState().opened);
  setInterval(() => {
    for (const playback of running()) {
      const { opened } = playback.store.getState();
      if (!players.has(opened)) players.set(opened, simulatePlayer(platform, playback, feed));
      players.get(opened).tick();
    }
  }, TICK);

  tuner.tune(channel);
  tuner.setRunning(true);
  const viewing = () => tuner.store.getState().current.viewing;

  return {
    ...told,
    feed,
    tuner,
    viewing,
    position: () => viewing().store.getState().position,
    /** When the frame that the player really shows was broadcast. */
    picture: () => players.get(viewing().playback.store.getState().opened)?.picture,
    playersRunning: () => running().length,
    addressesOpened: () => [...players.keys()].map(({ source }) => source.uri),
  };
}
