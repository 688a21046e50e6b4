import { isActive } from '@afterglow/core/recordings/booking';
import { MINUTE, toIso } from '@afterglow/core/time';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { importGuide } from '../../src/guide/import/import-guide';

export const eventually = (read) => expect.poll(read, { interval: 15 });

const stamp = (moment) => `${toIso(moment).replace(/\D/g, '').slice(0, 14)} +0000`;

const programme = ({ channelId, title, start, end = start + 30 * MINUTE, ...numbers }) => `
  <programme channel="${channelId}" start="${stamp(start)}" stop="${stamp(end)}">
    <title>${title}</title>
    ${Object.entries(numbers)
      .map(([system, value]) => `<episode-num system="${system}">${value}</episode-num>`)
      .join('')}
  </programme>`;

/** Waits until every guide change and deadline so far has been planned for. */
export const untilPlanned = (backend) =>
  eventually(async () => {
    const { rows } = await backend.platform.db.execute(sql`
      select from graphile_worker.jobs where task_identifier = 'recordings_follow_guide'
      union all select from decoders where replan_at <= ${toIso(backend.clock.now())}`);
    return rows.length;
  }).toBe(0);

/** Imports programs as XMLTV. Any further field of a program is a system of episode numbers. */
export async function publishGuide(backend, programs) {
  await importGuide(backend.platform, Buffer.from(`<tv>${programs.map(programme).join('')}</tv>`));
  await untilPlanned(backend);
}

export async function comingPrograms(backend, channels, withinMs) {
  const now = backend.clock.now();
  const query = new URLSearchParams({ from: toIso(now), to: toIso(now + withinMs), channels });
  return (await backend.api().get(`/guide?${query}`)).body;
}

/** The recording routes, as a viewer at home calls them. */
export function recorderOf({ atHome }) {
  const list = async () => (await atHome.get('/recordings')).body;
  return {
    list,
    /** Each recording's reason, or its state if it has none, in order of start. */
    verdicts: async () => (await list()).map(({ state, reason }) => reason ?? state),
    active: async () =>
      (await list())
        .filter(isActive)
        .map(({ title }) => title)
        .sort(),
    record: (decoder, program, more = {}) =>
      atHome.post('/recordings', {
        decoderId: decoder.id,
        programId: program.id,
        kind: 'single',
        ...more,
      }),
    cancel: ({ id }) => atHome.delete(`/recordings/${id}`),
  };
}
