import type { Program } from '@afterglow/core/guide/contract';
import { inSameSeries } from '@afterglow/core/recordings/booking';
import {
  decodersQuery,
  recordingsByProgram,
  recordingsQuery,
  seriesRulesQuery,
} from '../api/recordings';
import { autoSwitchesQuery, pendingByProgram } from '../api/reminders';
import type { Services } from '../app/services';
import { hasHousehold, useSession } from '../store/session';

export type Plans = ReturnType<Awaited<ReturnType<typeof loadPlans>>>;

/** Gives a function that tells what is already set on a program. */
export async function loadPlans({ api, queries, alerts }: Services) {
  const [decoders = [], recordings = [], rules = [], switches = []] = !hasHousehold(
    useSession.getState(),
  )
    ? []
    : await Promise.all([
        queries.fetchQuery(decodersQuery(api)),
        queries.fetchQuery(recordingsQuery(api)),
        queries.fetchQuery(seriesRulesQuery(api)),
        queries.fetchQuery(autoSwitchesQuery(api)),
      ]);
  const recorded = recordingsByProgram(recordings.filter(({ state }) => state !== 'failed'));
  const reminded = pendingByProgram([...alerts.list(), ...switches]);

  return (program: Program) => ({
    ...reminded.get(program.id),
    recording: recorded.get(program.id),
    rule: rules.find((rule) => inSameSeries(rule, program)),
    decoderOf: (plan: { decoderId: string | null }) =>
      decoders.find((decoder) => decoder.id === plan.decoderId),
  });
}
