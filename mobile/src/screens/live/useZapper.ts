import type { Channel } from '@afterglow/core/channels/contract';
import { useMemo } from 'react';
import { neighbourOf } from './tuning/lineup';
import { useTuner } from './tuning/TunerContext';

export type Zapper = ReturnType<typeof useZapper>;

/** Moves up and down the channels, for swipes and for their buttons. */
export function useZapper(channels: Channel[]) {
  const tuner = useTuner();
  return useMemo(() => {
    const withNeighbour = (act: (neighbour: Channel, side: -1 | 1) => void) => (side: -1 | 1) => {
      const watched = tuner.store.getState().current?.viewing.store.getState().channel;
      const neighbour = watched && neighbourOf(watched, channels, side);
      if (neighbour) act(neighbour, side);
    };
    return {
      hasNeighbours: channels.length > 1,
      guess: withNeighbour(tuner.guess),
      approach: withNeighbour(tuner.ready),
      step: withNeighbour((neighbour, side) => tuner.tune(neighbour, { side })),
    };
  }, [tuner, channels]);
}
