import { SECOND } from '@afterglow/core/time';
import { afterEach, expect, test } from 'vitest';
import { button, expectVisible, setDevClock, useWorldAtNoon } from '../support/journey';
import {
  comingPrograms,
  decoderNamed,
  openOnWatch,
  openWatch,
  rivalPrograms,
  tapOnWatch,
  watchRow,
} from '../support/reminders';
import { openFromMenu, signIn } from '../support/session';

const world = useWorldAtNoon({ livePicture: false });

const listed = async (path) => (await world.api().get(path)).body;
const scheduled = async () =>
  (await listed('/recordings')).filter(({ state }) => state === 'scheduled');
const expectHeading = (watch, name) => expectVisible(watch.getByRole('heading', { name }));

afterEach(async () => {
  await world.backend.changeState({ network: 'home' });
  for (const path of ['/series-rules', '/recordings', '/reminders']) {
    for (const { id } of await listed(path)) await world.api().delete(`${path}/${id}`);
  }
});

async function wearWatchAt(program) {
  const phone = await world.openPhone();
  await openFromMenu(phone, 'Settings');
  const watch = await openWatch(world, phone);
  await openOnWatch(watch, program);
  return { phone, watch };
}

test('an auto-switch set on the watch fires with the phone closed and the backend restarted', async () => {
  const program = (await comingPrograms(world)).find(({ channel }) => channel.number > 20);
  const channelOnTv = async () => (await decoderNamed(world, 'Living room')).channelId;
  const { watch } = await wearWatchAt(program);
  await tapOnWatch(watch, 'Auto-switch', 'Living room');
  await expectHeading(watch, 'Auto-switch set');

  await world.closePhones();
  await world.restartBackend();
  expect(await channelOnTv()).not.toBe(program.channelId);
  await setDevClock(world, Date.parse(program.start) - SECOND);

  await expect.poll(channelOnTv).toBe(program.channelId);
  await expect.poll(() => listed('/reminders')).toMatchObject([{ state: 'fired' }]);
});

test('Record on the watch can be undone, and shows what is already set', async () => {
  const [program] = await comingPrograms(world);
  const { watch } = await wearWatchAt(program);

  await tapOnWatch(watch, 'Record', 'Bedroom', 'Undo');
  await expectHeading(watch, 'Recording cancelled');
  expect(await scheduled()).toEqual([]);

  await button(watch, 'Done').click();
  await tapOnWatch(watch, 'Record', 'Living room');
  await expectHeading(watch, 'Recording set');
  expect(await scheduled()).toMatchObject([{ programId: program.id, createdFrom: 'watch' }]);
  await button(watch, 'Done').click();
  await expectVisible(watchRow(watch, 'Scheduled').getByText('Living room'));
});

test('Series record on the watch makes a rule, which the watch can end', async () => {
  const program = (await comingPrograms(world)).find(({ seriesId }) => seriesId);
  const { watch } = await wearWatchAt(program);

  await tapOnWatch(watch, 'Series record', 'Living room');
  await button(watch, 'Done').click();
  expect(await listed('/series-rules')).toMatchObject([
    { seriesId: program.seriesId, createdFrom: 'watch' },
  ]);

  await tapOnWatch(watch, 'Series set', 'Cancel the series');
  await expectHeading(watch, 'Series cancelled');
  expect(await listed('/series-rules')).toEqual([]);
});

test('Alert on the watch needs notifications on the phone, and then shows there', async () => {
  const [program] = await comingPrograms(world);
  const { phone, watch } = await wearWatchAt(program);

  await tapOnWatch(watch, 'Alert');
  await expectHeading(watch, 'Allow notifications on your phone');
  await button(phone, /Program alerts.*Not allowed/).click();
  await button(phone, 'Allow').click();
  await expectVisible(button(phone, /Program alerts.*Allowed/));
  await button(watch, 'Retry').click();
  await expectHeading(watch, 'Alert set');

  await setDevClock(world, Date.parse(program.start) - 120 * SECOND);
  await expectVisible(phone.getByLabel('Notification').getByText(`Starts at ${program.time}`));
});

test('a recording conflict on the watch names the program and offers ways out', async () => {
  const [first, second] = await rivalPrograms(world);
  const { id: decoderId } = await decoderNamed(world, 'Bedroom');
  await world.api().post('/recordings', { decoderId, programId: first.id, kind: 'single' });
  const { watch } = await wearWatchAt(second);

  await tapOnWatch(watch, 'Record', 'Bedroom');
  await expectVisible(watch.getByText(`This conflicts with ${first.title}.`));
  await expectVisible(watchRow(watch, 'Record on Living room'));
  await tapOnWatch(watch, `Replace ${first.title}`);

  await expectHeading(watch, 'Recording set');
  expect(await scheduled()).toMatchObject([{ programId: second.id, decoderId }]);
});

test('the watch asks which of two auto-switches to keep', async () => {
  const [first, second] = await rivalPrograms(world);
  const { id } = await decoderNamed(world, 'Bedroom');
  await world.api().post(`/decoders/${id}/tune`, { programId: first.id });
  const { watch } = await wearWatchAt(second);

  await tapOnWatch(watch, 'Auto-switch', 'Bedroom', `Switch to ${second.title} instead`);

  await expectHeading(watch, 'Auto-switch set');
  expect(await listed('/reminders')).toMatchObject([{ programId: second.id }]);
});

test('away and signed out, the watch asks for a sign-in on the phone', async () => {
  await world.backend.changeState({ network: 'away' });
  const program = (await comingPrograms(world)).find(({ channel }) => channel.homeOnly);
  const { phone, watch } = await wearWatchAt(program);

  await tapOnWatch(watch, 'Record');
  await expectHeading(watch, 'Sign in on your phone');
  await button(phone, 'Back').click();
  await signIn(phone);
  await button(watch, 'Retry').click();
  await tapOnWatch(watch, 'Living room');

  await expectHeading(watch, 'Recording set');
});

test('with the phone out of range, the watch says so and sets nothing', async () => {
  const [program] = await comingPrograms(world);
  const { watch } = await wearWatchAt(program);
  await tapOnWatch(watch, 'Record');
  await expectHeading(watch, 'Which decoder?');

  await watch.getByLabel('Out of range').check();
  await tapOnWatch(watch, 'Living room');
  await expectHeading(watch, 'Open the app on your phone');
  expect(await scheduled()).toEqual([]);

  await watch.getByLabel('Out of range').uncheck();
  await button(watch, 'Retry').click();
  await expectHeading(watch, 'Recording set');
});
