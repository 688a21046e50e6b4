import { DAY } from '@afterglow/core/time';
import { beforeEach } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold } from '../../../test/support/households';
import { recorderOf } from './support';

export const SERIES = { kind: 'series' };

export const at = (time, daysLater = 0) => Date.parse(`2031-03-03T${time}Z`) + daysLater * DAY;

export const program = (title, channelId, time, minutes = 30) => ({
  title,
  channelId,
  start: at(time),
  minutes,
});

/** A backend on which each test starts at six in the morning, with a household of its own. */
export function useHousehold() {
  const backend = useBackend();
  const [home, viewer] = [{}, {}];

  beforeEach(async () => {
    backend.clock.set(at('06:00'));
    Object.assign(home, await addHousehold(backend));
    Object.assign(viewer, recorderOf(home));
  });

  const install = (tuners, name) => connectDecoder(backend, home.id, { tuners, name });
  return { backend, home, viewer, install };
}
