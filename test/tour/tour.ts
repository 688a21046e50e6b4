import { SECOND } from '@afterglow/core/time';
import { startWorld } from '../support/world';
import { account, obstacles } from './parts/account';
import { failures } from './parts/failures';
import { guide } from './parts/guide';
import { away, live } from './parts/live';
import { recordings, reminders } from './parts/plans';
import { states } from './parts/states';
import { playback, store } from './parts/store';
import { startVisitor } from './visitor';

const PARTS = {
  live,
  away,
  guide,
  recordings,
  reminders,
  store,
  playback,
  account,
  obstacles,
  states,
  failures,
};

export const TOUR_PARTS = Object.keys(PARTS);

/** One evening, so that every tour meets the same programs. Its download licences lie ahead. */
const EVENING = Date.parse('2040-01-13T20:18+01:00');

const eveningAtHome = () => ({ network: 'home', clockOffsetSec: (EVENING - Date.now()) / SECOND });

export const startTourWorld = () => startWorld({}, eveningAtHome());

/** Walks one part on a new phone, and calls `atStop(name, phone)` on each of its screens. */
export async function walk(world, part, atStop, device = {}) {
  await world.backend.changeState(eveningAtHome());
  const visitor = await startVisitor(world, { ...device, livePicture: part === 'live' });
  await PARTS[part]({
    ...visitor,
    world,
    get: async (path) => (await world.api().get(path)).body,
    stop: (name) => atStop(`${part}-${name}`, visitor.phone),
  }).finally(world.closePhones);
}
