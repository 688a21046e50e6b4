import { listDecoders } from '@afterglow/core/decoders/contract';
import {
  createRecording,
  deleteRecording,
  deleteSeriesRule,
  listRecordings,
  listSeriesRules,
  RECORDING_STATES,
  RecordingConflict,
  type Recording,
  type RecordingRequest,
} from '@afterglow/core/recordings/contract';
import { SECOND } from '@afterglow/core/time';
import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices, type Basics } from '../app/services';
import { hasHousehold, useSession } from '../store/session';
import { refusalIn } from './ApiError';
import type { Api } from './client';

const KEY = ['household', 'recording'] as const;

const staleTime = 3 * SECOND;

/** Decoders and the rest of the household change things too, so what is shown is asked for anew. */
const REFRESH_MS = { background: 20 * SECOND, watched: 3 * SECOND };

type Pace = keyof typeof REFRESH_MS;

export const decodersQuery = (api: Api) =>
  queryOptions({
    queryKey: [...KEY, 'decoders'],
    queryFn: () => api.call(listDecoders, {}),
    staleTime,
  });

export const recordingsQuery = (api: Api) =>
  queryOptions({
    queryKey: [...KEY, 'recordings'],
    queryFn: () => api.call(listRecordings, {}),
    staleTime,
  });

export const seriesRulesQuery = (api: Api) =>
  queryOptions({
    queryKey: [...KEY, 'rules'],
    queryFn: () => api.call(listSeriesRules, {}),
    staleTime,
  });

const usePolling = (pace: Pace = 'background') => ({
  enabled: useSession(hasHousehold),
  refetchInterval: REFRESH_MS[pace],
});

export const useDecoders = (pace?: Pace) =>
  useQuery({ ...decodersQuery(useServices().api), ...usePolling(pace) });

export const useRecordings = (pace?: Pace) =>
  useQuery({ ...recordingsQuery(useServices().api), ...usePolling(pace) });

export const useSeriesRules = (pace?: Pace) =>
  useQuery({ ...seriesRulesQuery(useServices().api), ...usePolling(pace) });

/** Leaves out what was cancelled. Of a program's recordings on two decoders, gives the best. */
export function recordingsByProgram(recordings: Recording[] = []): Map<string, Recording> {
  const rank = ({ state }: Recording) => RECORDING_STATES.indexOf(state);
  const worstFirst = recordings
    .filter(({ state }) => state !== 'cancelled')
    .sort((a, b) => rank(b) - rank(a));
  return new Map(worstFirst.map((recording) => [recording.programId, recording]));
}

export function useRecordingsByProgram() {
  const { data } = useRecordings();
  return useMemo(() => recordingsByProgram(data), [data]);
}

type Caller = Pick<Basics, 'api' | 'queries'>;

/** After a failure too, since a call that timed out may still have been carried out. */
function thenRefresh<Result>(queries: QueryClient, change: Promise<Result>) {
  return change.finally(() => void queries.invalidateQueries({ queryKey: KEY }));
}

export const record = ({ api, queries }: Caller, body: RecordingRequest) =>
  thenRefresh(queries, api.call(createRecording, { body }));

export const cancelRecording = ({ api, queries }: Caller, id: string) =>
  thenRefresh(queries, api.call(deleteRecording, { params: { id } }));

export const cancelSeries = ({ api, queries }: Caller, ruleId: string) =>
  thenRefresh(queries, api.call(deleteSeriesRule, { params: { id: ruleId } }));

/** The programs in the way and the ways out, if that is why `record` failed. */
export const conflictOf = (error: unknown) => RecordingConflict.safeParse(refusalIn(error)).data;
