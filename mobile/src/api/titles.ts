import {
  getStorefront,
  getTitle,
  listTitles,
  TITLES_PER_PAGE,
  type Title,
  type TitleFilter,
} from '@afterglow/core/catalogue/contract';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useServices } from '../app/services';
import type { Api } from './client';

export function useStorefront() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['public', 'titles', 'storefront'],
    queryFn: () => api.call(getStorefront, {}),
  });
}

const titleQuery = (api: Api, id: string) =>
  queryOptions({
    queryKey: ['viewer', 'title', id],
    queryFn: () => api.call(getTitle, { params: { id } }),
  });

export const useTitle = (id: string) => useQuery(titleQuery(useServices().api, id));

// A title that arrives between two pages pushes the last of one page onto the next.
const eachTitleOnce = ({ pages }: InfiniteData<Title[]>) => [
  ...new Map(pages.flat().map((title) => [title.id, title])).values(),
];

/** Each filter has a key of its own, so a slow answer to an old search cannot replace a new one. */
export function useTitles(filter: TitleFilter) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['public', 'titles', filter],
    queryFn: ({ pageParam: offset, signal }) =>
      api.call(listTitles, { query: { ...filter, offset }, signal }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < TITLES_PER_PAGE ? null : offset + page.length,
    select: eachTitleOnce,
    placeholderData: filter.q ? keepPreviousData : undefined,
  });
}
