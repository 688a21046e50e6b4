import { SECOND } from '@afterglow/core/time';
import { format, set } from 'date-fns';
import { afterEach, beforeEach, expect } from 'vitest';
import { forThisFile } from './backend';
import { startWorld } from './world';

/** One world for the file. Each test starts at home, on time, with no phone open. */
export function useWorld(everyPhone) {
  const world = forThisFile(() => startWorld(everyPhone));
  afterEach(async () => {
    await world.closePhones();
    await world.backend.changeState({
      network: 'home',
      clockOffsetSec: 0,
      delayMs: 0,
      cutChannel: null,
    });
    expect(world.pageErrors.splice(0)).toEqual([]);
  });
  return world;
}

export const setDevClock = (world, moment) =>
  world.backend.changeState({ clockOffsetSec: (moment - Date.now()) / SECOND });

export const NOON = set(Date.now(), { hours: 12, minutes: 5, seconds: 0 }).getTime();

/** Each test starts at the same hour on every run, so that neither night nor midnight gets in. */
export function useWorldAtNoon(everyPhone) {
  const world = useWorld(everyPhone);
  beforeEach(() => setDevClock(world, NOON));
  return world;
}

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
