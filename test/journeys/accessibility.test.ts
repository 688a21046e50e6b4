import { expect, test } from 'vitest';
import { forThisFile } from '../support/backend';
import { audit } from '../tour/audit';
import { startTourWorld, TOUR_PARTS, walk } from '../tour/tour';

const world = forThisFile(startTourWorld);

test.each(TOUR_PARTS)(
  '%s: axe finds nothing serious, and controls are named and large',
  { timeout: 300_000 },
  async (part) => {
    // Polled, because a screen may be caught halfway through a change.
    await walk(world, part, (message, phone) =>
      expect.poll(() => audit(phone), { message }).toEqual([]),
    );
    expect(world.pageErrors.splice(0)).toEqual([]);
  },
);
