import { toIso } from '@afterglow/core/time';
import { z } from 'zod';
import { createStoredState, listOfReadable } from './storedState';
import { TitleCard, type Playable } from './titleCard';

const MOST_KEPT = 100;

/** What counts as the closing credits: the last tenth, and five minutes at most. */
const creditsSecOf = (durationSec: number) => Math.min(durationSec / 10, 5 * 60);

const PlaybackPosition = z.object({
  titleId: z.string(),
  title: TitleCard,
  positionSec: z.number(),
  durationSec: z.number(),
  updatedAt: z.string(),
});
export type PlaybackPosition = z.infer<typeof PlaybackPosition>;

/** Unfinished films and episodes, the last watched first. */
export const usePositions = createStoredState(
  'positions',
  z.object({ positions: listOfReadable(PlaybackPosition) }),
);

/** For a series, that of the episode which was watched last or is up next. */
export const findPosition = (id: string, { positions } = usePositions.getState()) =>
  positions.find(({ titleId, title }) => titleId === id || title.seriesId === id);

export const usePosition = (id: string) => usePositions((state) => findPosition(id, state));

export const watchedFraction = ({ positionSec, durationSec }: PlaybackPosition) =>
  positionSec / durationSec;

/** A finished title is forgotten, and the episode after it takes its place. */
export function savePosition(
  watched: Omit<PlaybackPosition, 'updatedAt'>,
  next: Playable | undefined,
  now: number,
) {
  const upNext =
    next &&
    (findPosition(next.titleId) ?? {
      ...next,
      positionSec: 0,
      durationSec: next.title.durationMin * 60,
    });
  const isFinished = watched.durationSec - watched.positionSec <= creditsSecOf(watched.durationSec);
  const latest = isFinished ? upNext : watched;
  const others = usePositions
    .getState()
    .positions.filter(({ titleId }) => titleId !== watched.titleId && titleId !== latest?.titleId);
  const positions = latest ? [{ ...latest, updatedAt: toIso(now) }, ...others] : others;
  usePositions.setState({ positions: positions.slice(0, MOST_KEPT) });
}
