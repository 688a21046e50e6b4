import {
  getChannelSignal,
  getChannelStream,
  listChannelStreams,
  type ChannelStream,
} from '@afterglow/core/channels/contract';
import { HOUR, MINUTE } from '@afterglow/core/time';
import type { Holding } from '@afterglow/core/timeshift/reach';
import { queryOptions } from '@tanstack/react-query';
import type { Basics } from '../app/services';
import type { Api } from './client';

const RENEW_BEFORE_EXPIRY_MS = 5 * MINUTE;

/** Every allowed channel's address, kept at hand so that a channel change needs no call. */
export const streamsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['viewer', 'streams'],
    queryFn: () => api.call(listChannelStreams, {}),
    staleTime: HOUR,
    refetchInterval: HOUR,
  });

export const needsRenewal = ({ expiresAt }: ChannelStream, now: number) =>
  now > Date.parse(expiresAt) - RENEW_BEFORE_EXPIRY_MS;

export function streamAtHand({ api, queries, clock }: Omit<Basics, 'device'>, id: string) {
  const streams = queries.getQueryData(streamsQuery(api).queryKey);
  return streams?.find((stream) => stream.channelId === id && !needsRenewal(stream, clock.now()));
}

export const fetchStream = (api: Api, id: string) => api.call(getChannelStream, { params: { id } });

interface Signal extends Holding {
  /** The time of the newest picture, or null while the feed is dead. */
  airsUpTo: number | null;
}

export async function fetchSignal(api: Api, id: string): Promise<Signal> {
  const { live, held, gaps } = await api.call(getChannelSignal, { params: { id } });
  const past = gaps.map(({ from, to }) => ({ from: Date.parse(from), to: Date.parse(to) }));
  const present = held && !live ? [{ from: Date.parse(held.to), to: Infinity }] : [];
  return {
    airsUpTo: held && live ? Date.parse(held.to) : null,
    heldFrom: held ? Date.parse(held.from) : Infinity,
    gaps: [...past, ...present],
  };
}

export const signalQuery = (api: Api, id: string) =>
  queryOptions({ queryKey: ['viewer', 'signal', id], queryFn: () => fetchSignal(api, id) });
