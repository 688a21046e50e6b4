import { programAt, startOf } from '@afterglow/core/guide/listings';
import { SECOND } from '@afterglow/core/time';
import { reachOf } from '@afterglow/core/timeshift/reach';
import { restartOfferFor } from '@afterglow/core/timeshift/restart';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useProgramsAround } from '../../api/guide';
import { useNow } from '../../hooks/useNow';
import type { Viewing } from './tuning/viewing';

export type Picture = ReturnType<typeof usePicture>;

/** What is in the picture, to the second. Call it low in the tree: it renders every second. */
export function usePicture(viewing: Viewing) {
  const now = useNow(SECOND);
  const { channel, position, ...holding } = useStore(
    viewing.store,
    useShallow(({ position, ...rest }) => ({
      ...rest,
      position: position === 'live' ? null : Math.ceil(position / SECOND) * SECOND,
    })),
  );
  const programs = useProgramsAround(channel.id, now);
  const reach = reachOf(channel, now, holding);
  const moment = position ?? reach.live;
  const program = programAt(programs, moment);
  const restartable = program && restartOfferFor(channel, program, now, holding.heldFrom);

  return {
    channel,
    reach,
    moment,
    live: position === null,
    programs,
    program,
    next: programs.find((listed) => startOf(listed) > moment),
    restartFrom: restartable ? startOf(program) : null,
  };
}
