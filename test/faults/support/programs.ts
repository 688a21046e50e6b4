import { HOUR, SECOND, toIso } from '@afterglow/core/time';
import { expect } from 'vitest';
import { connectDecoder } from '../../support/decoders';
import { programme, xmltv } from '../../support/guide-files';
import { addPrograms } from '../../support/listings';
import { importText } from '../../support/production';
import { holdLock } from './service';

export async function guideAround(viewer, moment, hours = 2) {
  const [from, to] = [moment - hours * HOUR, moment + hours * HOUR].map(toIso);
  return (await viewer.get(`/guide?from=${from}&to=${to}`)).body;
}

/** Sets an auto-switch for a new program that starts in `seconds`. */
export async function switchSoon(node, viewer, decoder, channelId, seconds) {
  const start = Date.now() + seconds * SECOND;
  const [program] = await addPrograms(node, { channelId, title: 'Kick-off', start });
  const set = await viewer.post(`/decoders/${decoder.id}/tune`, { programId: program.id });
  expect(set.status).toBe(201);
  const state = async () =>
    (await viewer.get('/reminders')).body.find(({ id }) => id === set.body.id).state;
  return { start, state };
}

/**
 * Schedules a recording, imports a guide that moves its program, and returns while the job that
 * follows the guide is running. `expectFinished` lets it go on, and checks that it was not lost.
 */
export async function catchJobRunning(node, household, channelId) {
  const { api } = household;
  const start = Math.ceil(Date.now() / HOUR + 1) * HOUR;
  const listAt = (moment) =>
    importText(node.scratch, 'guide', xmltv(programme(channelId, moment, 90, 'The Final')));
  const recordings = async () => (await api.get('/recordings')).body;
  const jobs = "select from graphile_worker.jobs where task_identifier = 'recordings_follow_guide'";
  const untilNoJob = () =>
    expect.poll(async () => (await node.platform.pool.query(jobs)).rowCount).toBe(0);

  await listAt(start);
  const [{ id: programId }] = await guideAround(api, start);
  const { id: decoderId } = await connectDecoder(node, household.id);
  await api.post('/recordings', { decoderId, programId, kind: 'single' });
  await expect.poll(recordings).toMatchObject([{ confirmed: true }]);
  await untilNoJob();

  const lock = await holdLock(node, 'select from decoders for update');
  await listAt(start + HOUR);
  await lock.untilAwaited();
  return {
    async expectFinished() {
      lock.release();
      await untilNoJob();
      await expect
        .poll(recordings)
        .toMatchObject([
          { programId, state: 'scheduled', confirmed: true, start: toIso(start + HOUR) },
        ]);
    },
  };
}
