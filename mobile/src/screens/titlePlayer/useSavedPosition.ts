import { SECOND } from '@afterglow/core/time';
import { useEffect } from 'react';
import { useServices } from '../../app/services';
import { savePosition } from '../../store/positions';
import type { Playable, TitleCard } from '../../store/titleCard';
import type { TitlePlayback } from './titlePlayback';

const SAVE_EVERY_MS = 5 * SECOND;

/** Saves as the picture moves, since a phone app can be killed without warning. */
export function useSavedPosition(
  { playback, facts }: TitlePlayback,
  titleId: string,
  title?: TitleCard,
  next?: Playable,
) {
  const { clock } = useServices();
  useEffect(() => {
    let saved = playback.store.getState().position ?? 0;

    function saveIfMoved(byMs: number) {
      const { position } = playback.store.getState();
      const { durationMs } = facts.getState();
      if (!title || !durationMs || position === null || Math.abs(position - saved) < byMs) return;
      saved = position;
      savePosition(
        { titleId, title, positionSec: position / SECOND, durationSec: durationMs / SECOND },
        next,
        clock.now(),
      );
    }

    const unsubscribe = playback.store.subscribe(({ paused }) =>
      saveIfMoved(paused ? SECOND : SAVE_EVERY_MS),
    );
    return () => {
      unsubscribe();
      saveIfMoved(SECOND);
    };
  }, [clock, facts, next, playback, title, titleId]);
}
