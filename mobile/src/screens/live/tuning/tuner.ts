import type { Channel } from '@afterglow/core/channels/contract';
import type { Position } from '@afterglow/core/timeshift/reach';
import { createStore } from 'zustand';
import { createViewing, type Viewing, type ViewingWorld } from './viewing';

/** Long enough for a picture to slide out of sight, and for a lifted finger to count as a tap. */
const LINGER_MS = 300;

/** Where a channel's picture lies beside the current one. At 0 it replaces it without sliding. */
export type Side = -1 | 0 | 1;

/** A viewing, and its place in the endless row of pictures that swipes move along. */
export interface Slot {
  viewing: Viewing;
  page: number;
  serial: number;
}

interface Slots {
  current: Slot | null;
  /** The only other player: a channel being readied, or the one that is sliding away. */
  spare: Slot | null;
}

interface TunerState extends Slots {
  /** What the parts under the picture are about. During a slide it waits for the new picture. */
  described?: Viewing;
}

export type Tuner = ReturnType<typeof createTuner>;

/** Decides which channels have a player. */
export function createTuner(world: Omit<ViewingWorld, 'onDecoderFault'>) {
  const store = createStore<TunerState>(() => ({ current: null, spare: null }));
  const { getState: state, setState: set } = store;
  let running = false;
  let hasSpareDecoder = true;
  let serials = 0;
  let lingering: ReturnType<typeof setTimeout> | undefined;

  function describe() {
    const { current, spare, described } = state();
    if (described === current?.viewing) return;
    const isOpening = current?.viewing.playback.store.getState().status === 'opening';
    const isSlidingAway = spare !== null && spare.viewing === described;
    if (!isOpening || !isSlidingAway) set({ described: current?.viewing });
  }

  function arrange(next: Slots) {
    clearTimeout(lingering);
    const kept = [next.current?.viewing, next.spare?.viewing];
    for (const slot of [state().current, state().spare]) {
      if (slot && !kept.includes(slot.viewing)) slot.viewing.setRunning(false);
    }
    set(next);
    describe();
  }

  const dropSpare = () => arrange({ current: state().current, spare: null });

  function release(afterMs = LINGER_MS) {
    clearTimeout(lingering);
    lingering = setTimeout(dropSpare, afterMs);
  }

  function onDecoderFault() {
    hasSpareDecoder = false;
    dropSpare();
  }

  function slotFor(channel: Channel, side: Side): Slot {
    const { current, spare } = state();
    const page = (current?.page ?? 0) + side;
    const isReady = spare?.viewing.store.getState().position === 'live';
    if (isReady && spare.viewing.channelId === channel.id) return { ...spare, page };
    const viewing = createViewing({ ...world, onDecoderFault }, channel);
    viewing.playback.store.subscribe(describe);
    viewing.setRunning(running);
    return { viewing, page, serial: ++serials };
  }

  const isCurrent = (channel: Channel) => state().current?.viewing.channelId === channel.id;

  /** Starts a channel in silence, because the viewer is about to choose it. */
  function ready(channel: Channel, side: Side = 0) {
    if (!running || !hasSpareDecoder || isCurrent(channel)) return;
    arrange({ current: state().current, spare: slotFor(channel, side) });
  }

  return {
    store,
    ready,
    /** Lets go of the spare player, unless it is tuned to first. */
    release,

    /** Readies a channel that a finger may be about to choose. It lapses unless more follows. */
    guess(channel: Channel, side: Side) {
      ready(channel, side);
      release();
    },

    tune(channel: Channel, { side = 0, from }: { side?: Side; from?: Position } = {}) {
      if (!isCurrent(channel)) {
        const slidesAway = side !== 0 && hasSpareDecoder;
        arrange({ current: slotFor(channel, side), spare: slidesAway ? state().current : null });
        if (slidesAway) release();
      }
      if (from) state().current?.viewing.playFrom(from);
    },

    setRunning(run: boolean) {
      if (run === running) return;
      running = run;
      dropSpare();
      state().current?.viewing.setRunning(run);
    },
  };
}
