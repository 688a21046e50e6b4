import {
  cancelAutoSwitch,
  listAutoSwitches,
  Reminder,
  SwitchConflict,
  tuneDecoder,
} from '@afterglow/core/reminders/contract';
import { isPending } from '@afterglow/core/reminders/rules';
import { MINUTE, SECOND } from '@afterglow/core/time';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices, type Basics } from '../app/services';
import { useAlerts } from '../store/alerts';
import { hasHousehold, useSession } from '../store/session';
import { nullIfRefused, refusalIn } from './ApiError';
import type { Api } from './client';

export const autoSwitchesQuery = (api: Api) =>
  queryOptions({
    queryKey: ['household', 'auto-switches'],
    queryFn: () => api.call(listAutoSwitches, {}),
    staleTime: 3 * SECOND,
  });

/** Asks for nothing while the viewer is away and signed out. */
export function useAutoSwitches(refetchInterval = MINUTE) {
  const enabled = useSession(hasHousehold);
  return useQuery({ ...autoSwitchesQuery(useServices().api), enabled, refetchInterval });
}

export type ProgramReminders = Partial<Record<Reminder['type'], Reminder>>;

export function pendingByProgram(reminders: Reminder[]): Map<string, ProgramReminders> {
  const byProgram = new Map<string, ProgramReminders>();
  for (const reminder of reminders.filter(isPending)) {
    const { programId, type } = reminder;
    byProgram.set(programId, { ...byProgram.get(programId), [type]: reminder });
  }
  return byProgram;
}

/** The waiting alert and auto-switch of each program that has one, by program id. */
export function useRemindersByProgram(): Map<string, ProgramReminders> {
  const alerts = useAlerts();
  const { data: switches } = useAutoSwitches();
  return useMemo(() => pendingByProgram([...alerts, ...(switches ?? [])]), [alerts, switches]);
}

export interface AutoSwitchWish {
  decoderId: string;
  programId: string;
  replace?: boolean;
}

/** A failure refreshes the list too, without waiting: the call may still have been carried out. */
async function thenRefresh<Result>({ api, queries }: Basics, change: Promise<Result>) {
  const refresh = () => queries.invalidateQueries(autoSwitchesQuery(api));
  const [result] = await Promise.all([change, change.then(refresh, refresh)]);
  return result;
}

export async function setAutoSwitch(
  basics: Basics,
  { decoderId, programId, replace }: AutoSwitchWish,
) {
  const storing = basics.api.call(tuneDecoder, {
    params: { id: decoderId },
    body: { programId, replace },
  });
  return Reminder.parse(await thenRefresh(basics, storing));
}

export async function removeAutoSwitch(basics: Basics, id: string) {
  const cancelling = basics.api.call(cancelAutoSwitch, { params: { id } });
  await thenRefresh(basics, cancelling.catch(nullIfRefused('not_found')));
}

/** Resolves once the decoder says that it has switched. */
export async function showOnTv({ api }: Basics, decoderId: string, channelId: string) {
  await api.call(tuneDecoder, { params: { id: decoderId }, body: { channelId } });
}

/** The switch that already has the decoder at that moment, if that is why the call failed. */
export const switchInTheWay = (error: unknown) =>
  SwitchConflict.safeParse(refusalIn(error)).data?.conflict;
