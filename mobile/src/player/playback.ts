import { SECOND } from '@afterglow/core/time';
import { createStore } from 'zustand';
import type {
  VideoFailure,
  VideoHandle,
  VideoProgress,
  VideoSource,
  VideoTracks,
} from '../platform/video';

/** Android seeks to within a segment, and iOS reports whole seconds. */
const CLOSE_ENOUGH_MS = 3 * SECOND;
/** Reports from the old place may trail a seek. After this many it is repeated, once. */
const REPORTS_PER_SEEK = 4;
/** A picture that stands still this long is shown as waiting. */
const STILL_MS = 2 * SECOND;
/** Waiting this long is a fault. Each new try waits longer, so a slow link gets there in the end. */
const PATIENCE_MS = 6 * SECOND;
const LONGEST_BACKOFF_MS = 5 * SECOND;
/** A player at live may take a tenth of a second to ask for a seek's first segment. */
const FIRST_REQUEST_MS = 110;

export type Fault = VideoFailure | 'stalled';

export interface Opening {
  source: VideoSource;
  /** A position to reach before the picture is shown. */
  seekTo?: number;
}

export interface PlaybackPlan {
  /** What to play, asked at each start and after each fault. A rejection is tried again later. */
  locate(fault: Fault | null): Promise<Opening>;
  /** The position, in milliseconds on any scale, that a report stands for. Null skips the report. */
  positionOf(progress: VideoProgress): number | null;
}

export interface PlaybackState {
  status: 'stopped' | 'opening' | 'seeking' | 'showing' | 'waiting';
  /** What the surface plays. Each has a `serial` of its own. */
  opened: { source: VideoSource; serial: number } | null;
  /** Where the picture is, or is about to be. It outlives faults and stops. */
  position: number | null;
  paused: boolean;
  /** Faults since the picture last moved. */
  faults: number;
  /** The next segment should be of the lowest rendition, which brings a picture soonest. */
  hurried: boolean;
  /** In picture in picture, or on AirPlay. */
  elsewhere: boolean;
  tracks: VideoTracks;
}

export type Playback = ReturnType<typeof createPlayback>;

/** One stream or file: starts it, seeks in it, and brings it back after faults. */
export function createPlayback(plan: PlaybackPlan) {
  const store = createStore<PlaybackState>(() => ({
    status: 'stopped',
    opened: null,
    position: null,
    paused: false,
    faults: 0,
    hurried: true,
    elsewhere: false,
    tracks: { audio: [], subtitles: [] },
  }));
  const { getState: state, setState: set } = store;
  const surface: { current: VideoHandle | null } = { current: null };

  /** The latest report. It ties our scale to the surface's, whose zero may slide. */
  let seen: { position: number; positionSec: number } | null = null;
  let sought: { position: number; reports: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hurry: typeof timer;
  let faultInPause: Fault | null = null;
  let turn = 0;

  /** Only one thing is awaited at a time: this drops the timer or the answer awaited before. */
  function takeTurn() {
    clearTimeout(timer);
    return ++turn;
  }

  function after(delayMs: number, act: () => void) {
    takeTurn();
    timer = setTimeout(act, delayMs);
  }

  function awaitMotion() {
    const { opened, status, paused, faults } = state();
    // A listener to the last change may have stopped this playback, or started it again.
    if (!opened) return;
    if (status !== 'showing') {
      return after(PATIENCE_MS * Math.min(1 + faults, 4), () => fail('stalled'));
    }
    if (paused) return void takeTurn();
    after(STILL_MS, () => {
      set({ status: 'waiting' });
      awaitMotion();
    });
  }

  function fail(fault: Fault) {
    const { faults, paused } = state();
    if (paused) {
      // By the time the viewer presses play, the right place to carry on may be another.
      stop();
      faultInPause = fault;
      return;
    }
    after(Math.min(faults * SECOND, LONGEST_BACKOFF_MS), () => void open(fault));
    seen = null;
    set({ status: 'opening', opened: null, faults: faults + 1, elsewhere: false });
  }

  async function open(fault: Fault | null) {
    const serial = takeTurn();
    const opening = await plan.locate(fault).catch(() => null);
    if (serial !== turn) return;
    if (!opening) return fail('network');
    const { source, seekTo } = opening;
    seen = null;
    sought = seekTo === undefined ? null : { position: seekTo, reports: 0 };
    set({ opened: { source, serial }, hurried: true });
    awaitMotion();
  }

  function steerTo(position: number) {
    if (seen) surface.current?.seek(seen.positionSec + (position - seen.position) / SECOND);
  }

  function hasLanded(position: number) {
    if (!sought || Math.abs(position - sought.position) <= CLOSE_ENOUGH_MS) return true;
    // A player that keeps landing elsewhere has met a gap in the stream, and is right.
    if (sought.reports === 2 * REPORTS_PER_SEEK) return true;
    if (sought.reports++ % REPORTS_PER_SEEK === 0) steerTo(sought.position);
    return false;
  }

  function onProgress(progress: VideoProgress) {
    const { opened, status, paused } = state();
    const position = opened && plan.positionOf(progress);
    if (position === null) return;
    const moved = position !== seen?.position;
    seen = { position, positionSec: progress.positionSec };
    if (status === 'opening' || status === 'seeking') {
      if (!hasLanded(position)) return;
      sought = null;
      set({ status: 'showing', position });
    } else {
      // A paused player jumps to live by itself when the window passes it.
      if (paused || !moved) return;
      set({ status: 'showing', position, faults: 0 });
    }
    awaitMotion();
  }

  function stop() {
    takeTurn();
    seen = faultInPause = null;
    set({ status: 'stopped', opened: null, faults: 0, elsewhere: false });
  }

  return {
    store,
    surface,
    onProgress,
    onLoad: (tracks: VideoTracks) => set({ tracks, hurried: false }),
    onFailure: (failure: VideoFailure) => state().opened && fail(failure),
    stop,

    /** Starts afresh with what the plan says now. */
    start() {
      stop();
      set({ status: 'opening' });
      void open(null);
    },

    /** A seek is coming, so the player can get its lowest rendition ready. */
    expectSeek() {
      clearTimeout(hurry);
      if (!state().hurried) set({ hurried: true });
    },

    seek(position: number) {
      const { opened, status } = state();
      clearTimeout(hurry);
      hurry = setTimeout(() => set({ hurried: false }), FIRST_REQUEST_MS);
      if (status === 'showing' && seen && Math.abs(position - seen.position) <= SECOND) return;
      sought = { position, reports: seen ? 1 : 0 };
      if (!opened) return set({ position });
      steerTo(position);
      set({ position, status: status === 'opening' ? status : 'seeking' });
      awaitMotion();
    },

    setPaused(paused: boolean) {
      set({ paused, ...(paused && state().status === 'waiting' && { status: 'showing' }) });
      if (state().status === 'showing') awaitMotion();
      else if (faultInPause) fail(faultInPause);
    },
  };
}
