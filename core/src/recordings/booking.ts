import { PLANNING_REASONS, type Recording, type RecordingReason } from './contract';

/** A half-open stretch of one channel, in epoch milliseconds. */
export interface Span {
  channelId: string;
  start: number;
  end: number;
}

/** A program as the guide lists it now. */
export interface Showing
  extends
    Span,
    Pick<Recording, 'programId' | 'seriesId' | 'title' | 'episodeTitle' | 'season' | 'episode'> {
  episodeKey: string | null;
}

export interface Requested extends Pick<Recording, 'createdFrom'> {
  requestedAt: number;
}

export interface Rule extends Requested {
  id: string;
  channelId: string;
  seriesId: string;
  /** The showing that the viewer set the rule from. */
  programId: string;
}

/** A recording as the planner sees it, with its own copy of the showing. */
export interface Booking
  extends Showing, Requested, Pick<Recording, 'id' | 'ruleId' | 'kind' | 'state' | 'reason'> {
  /** The padded times that the decoder is given. */
  recordFrom: number;
  recordUntil: number;
}

type Standing = Pick<Recording, 'state' | 'reason'>;

export const SCHEDULED: Standing = { state: 'scheduled', reason: null };

export const failed = (reason: RecordingReason): Standing => ({ state: 'failed', reason });

/** Without a reason, the viewer cancelled it. */
export const cancelled = (reason: RecordingReason | null = null): Standing => ({
  state: 'cancelled',
  reason,
});

/** It is on the decoder's schedule. */
export const isActive = ({ state }: Pick<Standing, 'state'>) =>
  state === 'scheduled' || state === 'recording';

/** The decoder is recording the program itself, and not just the padding before it. */
export const isUnderWay = ({ state, start }: Booking, now: number) =>
  state === 'recording' && start <= now;

/** Other recordings hold every tuner. */
export const hasLost = ({ reason }: Standing) => reason === 'conflict';

/** Neither the viewer nor the decoder has had the last word on it. */
export const isOpen = (booking: Standing) =>
  isActive(booking) || PLANNING_REASONS.some((reason) => reason === booking.reason);

/** The decoder has reported on it, or its time has passed in silence. */
export const hasResult = (booking: Booking) => !isOpen(booking) && booking.state !== 'cancelled';

/** The viewer cancelled this episode of a series rule, which then skips its other showings too. */
export const isUnwanted = ({ ruleId, state, reason }: Booking) =>
  ruleId !== null && state === 'cancelled' && reason === null;

type OfSeries = Pick<Showing, 'seriesId' | 'channelId'>;

/** A series rule covers its series on its own channel alone. */
export const inSameSeries = (a: OfSeries, b: OfSeries) =>
  a.seriesId !== null && a.seriesId === b.seriesId && a.channelId === b.channelId;

/** Equal for showings of one episode. A showing that cannot be told is an episode of its own. */
export const episodeOf = ({ seriesId, episodeKey, programId }: Showing) =>
  seriesId === null || episodeKey === null ? programId : `${seriesId} ${episodeKey}`;

export function newBooking(
  id: string,
  showing: Showing,
  { createdFrom, requestedAt }: Requested,
  ruleId: string | null,
): Booking {
  return {
    id,
    ruleId,
    kind: ruleId === null ? 'single' : 'series',
    createdFrom,
    requestedAt,
    // An empty window, until the planner pads it.
    recordFrom: showing.end,
    recordUntil: showing.end,
    ...SCHEDULED,
    ...showing,
  };
}
