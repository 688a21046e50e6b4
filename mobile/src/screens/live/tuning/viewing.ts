import type { Channel, ChannelStream } from '@afterglow/core/channels/contract';
import { MINUTE, SECOND } from '@afterglow/core/time';
import {
  canRewind,
  isLive,
  landingAfterMove,
  landingFor,
  reachOf,
  resumptionOf,
  type Displacement,
  type Holding,
  type Position,
} from '@afterglow/core/timeshift/reach';
import { createStore } from 'zustand';
import { refusalCodeOf } from '../../../api/ApiError';
import { fetchSignal, fetchStream, needsRenewal, streamAtHand } from '../../../api/streams';
import type { Basics } from '../../../app/services';
import { createPlayback, type Fault, type Opening } from '../../../player/playback';

const SIGNAL_REFRESH_MS = MINUTE;
/** A picture runs dry a little before the backend gives its feed up for dead. */
const STALLED_SIGNAL_REFRESH_MS = 2 * SECOND;
/** No live picture is this far from live, unless the clock has jumped or its playlist was old. */
const ASTRAY_MS = 2 * MINUTE;

export interface ViewingWorld extends Omit<Basics, 'device'> {
  onDisplaced(why: Displacement): void;
  onRefused(): void;
  onDecoderFault(): void;
}

interface ViewingState extends Holding {
  channel: Channel;
  position: Position;
  /** False while the channel's feed is dead. */
  onAir: boolean;
}

export const hasNoSignal = ({ position, onAir }: ViewingState) => position === 'live' && !onAir;

export type Viewing = ReturnType<typeof createViewing>;

/** One channel being watched: a playback, steered by the timeshift rules. */
export function createViewing(world: ViewingWorld, channel: Channel) {
  const { api, clock } = world;
  const store = createStore<ViewingState>(() => ({ channel, position: 'live', onAir: true }));
  const { getState: state, setState: set } = store;
  const reach = () => reachOf(state().channel, clock.now(), state());
  const isAstray = (moment: number) => Math.abs(moment - reach().live) > ASTRAY_MS;

  let running = false;
  let stream: ChannelStream | undefined;
  let signalAskedAt = -Infinity;
  let measuresDelay = false;
  let nextStallCheck: ReturnType<typeof setTimeout> | undefined;

  const playback = createPlayback({
    locate: (fault) =>
      locate(fault).catch((error: unknown) => {
        if (refusalCodeOf(error) === 'channel_not_allowed') world.onRefused();
        throw error;
      }),
    positionOf({ broadcastAt }) {
      // Every player opens at live, so its first picture shows how far live trails the clock.
      if (measuresDelay && broadcastAt !== null) {
        measuresDelay = false;
        set({ delayMs: clock.now() - broadcastAt });
      }
      return broadcastAt;
    },
  });
  const playing = playback.store.getState;
  const reopen = () => running && playback.start();

  async function askForSignal() {
    signalAskedAt = clock.now();
    const { airsUpTo, ...holding } = await fetchSignal(api, channel.id);
    if (airsUpTo === null) return set({ ...holding, onAir: false, delayMs: undefined });
    const delayMs = isAstray(airsUpTo) ? clock.now() - airsUpTo : state().delayMs;
    set({ ...holding, onAir: true, delayMs });
  }

  function resumption(): Position {
    const { position } = state();
    if (position === 'live') return position;
    const { at, moved } = resumptionOf(position, reach());
    if (moved) world.onDisplaced(moved);
    return at;
  }

  async function locate(fault: Fault | null): Promise<Opening> {
    if (fault === 'refused') world.onRefused();
    if (fault === 'decoder') world.onDecoderFault();
    if (fault || state().position !== 'live') await askForSignal();
    stream = (!fault && streamAtHand(world, channel.id)) || (await fetchStream(api, channel.id));

    const position = resumption();
    set({ position });
    if (hasNoSignal(state())) throw new Error('No signal');
    measuresDelay = state().onAir;
    return {
      source: { uri: stream.url, format: 'hls' },
      seekTo: position === 'live' ? undefined : position,
    };
  }

  function go(position: Position) {
    set({ position });
    const canSeekToLive = state().delayMs !== undefined && canRewind(reach());
    if (!playing().opened || (position === 'live' && !canSeekToLive)) reopen();
    else playback.seek(position === 'live' ? reach().live : position);
  }

  // A failed call changes nothing here: if the stream is in trouble too, it will say so.
  const checkSignal = () =>
    askForSignal().then(
      () => hasNoSignal(state()) && reopen(),
      () => {},
    );

  function checkSignalWhileStalled() {
    clearTimeout(nextStallCheck);
    if (playing().status !== 'waiting') return;
    nextStallCheck = setTimeout(checkSignalWhileStalled, STALLED_SIGNAL_REFRESH_MS);
    void checkSignal();
  }

  function follow(picture: number, paused: boolean) {
    if (state().position === 'live' && !paused && isAstray(picture)) return void reopen();
    const position = !paused && isLive(picture, reach()) ? 'live' : picture;
    if (position !== state().position) set({ position });
    if (stream && needsRenewal(stream, clock.now())) reopen();
    else if (Math.abs(clock.now() - signalAskedAt) >= SIGNAL_REFRESH_MS) void checkSignal();
  }

  playback.store.subscribe(({ position, paused, status }, before) => {
    const changed = position !== before.position || paused !== before.paused;
    if (before.paused && !paused) go(resumption());
    else if (status === 'waiting' && before.status === 'showing') checkSignalWhileStalled();
    else if (status === 'showing' && position !== null && changed) follow(position, paused);
  });

  function moment() {
    const { position } = state();
    return position === 'live' ? reach().live : position;
  }

  const moveTo = (to: number) => go(landingAfterMove({ from: moment(), to }, reach()));

  return {
    channelId: channel.id,
    store,
    playback,
    moveTo,
    skip: (byMs: number) => moveTo(moment() + byMs),

    /** Stopped, it holds no player but remembers the position. */
    setRunning(run: boolean) {
      running = run;
      playback[run ? 'start' : 'stop']();
    },

    /** Plays from an exact moment, or from live. */
    playFrom(wanted: Position) {
      const position = landingFor(wanted, reach());
      if (!playing().paused) return void (position !== state().position && go(position));
      set({ position });
      playback.setPaused(false);
    },
  };
}
