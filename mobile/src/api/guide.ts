import { guideBlockAt, periodOfBlocks } from '@afterglow/core/guide/blocks';
import {
  getProgram,
  listOtherShowings,
  listPrograms,
  searchPrograms,
  type Program,
} from '@afterglow/core/guide/contract';
import { groupByChannel, programAt } from '@afterglow/core/guide/listings';
import { MINUTE } from '@afterglow/core/time';
import { keepPreviousData, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices, type Services } from '../app/services';
import { refusalCodeOf } from './ApiError';
import type { Api } from './client';

const FRESH = { staleTime: 5 * MINUTE, refetchInterval: 15 * MINUTE };

/** Programs by channel id, for blocks `first` to `last`. Without `channelIds`, every channel. */
export const guideQuery = (api: Api, first: number, last: number, channelIds?: string[]) => {
  const query = { ...periodOfBlocks(first, last), channels: channelIds?.join(',') };
  return queryOptions({
    queryKey: ['public', 'guide', query],
    queryFn:
      channelIds?.length === 0
        ? skipToken
        : async () => groupByChannel(await api.call(listPrograms, { query })),
    ...FRESH,
  });
};

/** One block for some channels. Live TV holds the current one for all, and that serves as it is. */
export function guideTileQuery({ api, queries }: Services, block: number, channelIds: string[]) {
  const whole = () => queries.getQueryState(guideQuery(api, block, block).queryKey);
  return queryOptions({
    ...guideQuery(api, block, block, channelIds),
    initialData: () => whole()?.data,
    initialDataUpdatedAt: () => (whole()?.isInvalidated ? 0 : whole()?.dataUpdatedAt),
  });
}

const isListedAs = (listed: Program, { title, start, end }: Program) =>
  listed.title === title && listed.start === start && listed.end === end;

/** A program that has moved or gone shows that the listings at hand are out of date. */
export const programQuery = (api: Api, id: string) =>
  queryOptions({
    queryKey: ['public', 'program', id],
    async queryFn({ client, queryKey }) {
      const listed = client.getQueryData<Program>(queryKey);
      const refreshListings = () =>
        void client.invalidateQueries({ queryKey: ['public', 'guide'] });
      try {
        const program = await api.call(getProgram, { params: { id } });
        if (listed && !isListedAs(listed, program)) refreshListings();
        return program;
      } catch (error) {
        if (listed && refusalCodeOf(error) === 'not_found') refreshListings();
        throw error;
      }
    },
  });

export const useProgram = (id: string) => useQuery(programQuery(useServices().api, id));

export function useOtherShowings(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['public', 'program', id, 'showings'],
    queryFn: () => api.call(listOtherShowings, { params: { id } }),
  });
}

export function useProgramSearch(q: string | null) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['public', 'guide', 'search', q],
    queryFn:
      q === null ? skipToken : ({ signal }) => api.call(searchPrograms, { query: { q }, signal }),
    // While more is typed the last results stay, but a different search does not show them.
    placeholderData: (results, last) =>
      q?.startsWith(String(last?.queryKey.at(-1))) ? results : undefined,
  });
}

const NO_PROGRAMS: Program[] = [];

/** One channel's programs from at least four hours before `now` to at least four after. */
export function useProgramsAround(channelId: string | undefined, now: number): Program[] {
  const { api, queries } = useServices();
  const block = guideBlockAt(now);
  const { data } = useQuery({
    ...guideQuery(api, block - 1, block + 1, channelId ? [channelId] : []),
    placeholderData: keepPreviousData,
  });
  // What is on the air is usually at hand already, so a new channel has its title at once.
  const onAir = queries.getQueryData(guideQuery(api, block, block).queryKey);
  return data?.get(channelId ?? '') ?? onAir?.get(channelId ?? '') ?? NO_PROGRAMS;
}

/** What each channel is showing at `now`. */
export function useOnAir(now: number): (channelId: string) => Program | undefined {
  const block = guideBlockAt(now);
  const { data } = useQuery({
    ...guideQuery(useServices().api, block, block),
    placeholderData: keepPreviousData,
  });
  return useMemo(() => (channelId) => programAt(data?.get(channelId) ?? [], now), [data, now]);
}
