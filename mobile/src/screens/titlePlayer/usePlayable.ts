import { useMemo } from 'react';
import { useTitle } from '../../api/titles';
import { findDownload, useDownloads } from '../../store/downloads';
import { findPosition } from '../../store/positions';
import { cardOf, type Playable, type TitleCard } from '../../store/titleCard';

const order = (a: TitleCard, b: TitleCard) =>
  (a.season ?? 0) - (b.season ?? 0) || (a.episode ?? 0) - (b.episode ?? 0);

function nextDownloaded(current: TitleCard): Playable | undefined {
  return useDownloads
    .getState()
    .downloads.filter(
      ({ state, title }) =>
        state === 'done' && title.seriesId === current.seriesId && order(title, current) > 0,
    )
    .map(({ titleId, title }) => ({ titleId, title }))
    .sort((a, b) => order(a.title, b.title))[0];
}

/** What is playing and the episode after it. Offline, both come from the downloads. */
export function usePlayable(titleId: string): { title?: TitleCard; next?: Playable } {
  const { data: detail } = useTitle(titleId);
  return useMemo(() => {
    if (!detail) {
      const title = (findDownload(titleId) ?? findPosition(titleId))?.title;
      return { title, next: title && nextDownloaded(title) };
    }
    const episodes = detail.seasons.flatMap((season) => season.episodes);
    const next = episodes[episodes.findIndex(({ id }) => id === titleId) + 1];
    return {
      title: cardOf(detail, detail.series),
      next: next && { titleId: next.id, title: cardOf(next, detail.series) },
    };
  }, [detail, titleId]);
}
