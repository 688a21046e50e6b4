import { SECOND } from '@afterglow/core/time';
import { format } from 'date-fns';
import { afterEach, beforeEach, expect } from 'vitest';
import { forThisFile } from './backend';
import { startWorld } from './world';

/** A Wednesday. The sample schedule differs from day to day, but a date's is always the same. */
export const NOON = Date.parse('2040-01-11T12:05+01:00');

const clockAt = (moment) => ({ clockOffsetSec: (moment - Date.now()) / SECOND });

export const setDevClock = (world, moment) => world.backend.changeState(clockAt(moment));

/** One world for the file, whose clock runs on. Each test starts at home, with no phone open. */
export function useWorldFrom(moment, everyPhone) {
  const world = forThisFile(() => startWorld(everyPhone, clockAt(moment)));
  afterEach(async () => {
    await world.closePhones();
    await world.backend.changeState({ network: 'home', delayMs: 0, cutChannel: null });
    expect(world.pageErrors.splice(0)).toEqual([]);
  });
  return world;
}

function useWorldSetTo(timeToStart, everyPhone) {
  const world = useWorldFrom(timeToStart(), everyPhone);
  beforeEach(() => setDevClock(world, timeToStart()));
  return world;
}

/** Each test starts at the real time, which is also the phone's. */
export const useWorld = (everyPhone) => useWorldSetTo(Date.now, everyPhone);

export const useWorldAtNoon = (everyPhone) => useWorldSetTo(() => NOON, everyPhone);

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** With or without marks after the channel's name, which may be the start of another's. */
export function guideCell(phone, channel, { title, start, end }) {
  const name = `${title}, ${format(start, 'HH:mm')}–${format(end, 'HH:mm')}, ${channel.name}`;
  return button(phone, name).or(phone.getByRole('button', { name: `${name}, ` }));
}

export const openTab = (phone, name) => phone.getByRole('tab', { name, exact: true }).click();

/** Passes once the element is on screen. */
export const expectVisible = (locator) => locator.filter({ visible: true }).first().waitFor();

export const expectGone = (locator) =>
  locator.filter({ visible: true }).first().waitFor({ state: 'detached' });
