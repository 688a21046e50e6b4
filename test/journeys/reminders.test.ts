import { MINUTE } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { button, expectGone, expectVisible, setDevClock, useWorldAtNoon } from '../support/journey';
import {
  comingPrograms,
  decoderNamed,
  openOnPhone,
  rivalPrograms,
  withNotifications,
} from '../support/reminders';
import { openFromMenu } from '../support/session';

const world = useWorldAtNoon({ livePicture: false });

const toggle = (phone, name, checked) => phone.getByRole('switch', { name, checked });
const playing = (phone, channel) => phone.getByLabel(`Watching ${channel.name}`, { exact: true });

async function openReminders(phone) {
  await phone.reload();
  await openFromMenu(phone, 'Reminders');
}

test('Acceptance 12, Denied alert: a prompt is shown, and declining saves no reminder', async () => {
  const [program] = await comingPrograms(world);
  const phone = await world.openPhone({
    prepare: withNotifications({ allowed: false, prompts: 1 }),
  });
  await openOnPhone(phone, program);

  await toggle(phone, 'Alert').click();
  const prompt = phone.getByRole('dialog', { name: 'Allow Afterglow to send you notifications?' });
  await button(prompt, 'Don’t allow').click();

  await expectVisible(phone.getByText('The alert was not saved'));
  await button(phone, 'Not now').click();
  await expectVisible(toggle(phone, 'Alert', false));
  await openReminders(phone);
  await expectVisible(phone.getByText('No reminders yet'));
});

test("when the system has stopped asking, the app leads to the phone's settings", async () => {
  const [program] = await comingPrograms(world);
  const phone = await world.openPhone({
    prepare: withNotifications({ punctual: false, prompts: 2 }),
  });
  async function allow(opener, setting) {
    await button(phone, opener).click();
    await phone.getByRole('checkbox', { name: setting }).check();
    await button(phone, 'Back to Afterglow').click();
  }
  await openOnPhone(phone, program);

  await toggle(phone, 'Alert').click();
  await allow('Open phone settings', 'Allow notifications');
  await expectVisible(toggle(phone, 'Alert', true));

  await expectVisible(phone.getByText('Alerts may come late'));
  await allow('Allow alarms', 'Allow exact alarms');
  await expectGone(phone.getByText('Alerts may come late'));
});

test('an alert outlives a restart of the app, and a tap on it opens the channel', async () => {
  const program = (await comingPrograms(world)).find(({ channel }) => channel.number > 3);
  const phone = await world.openPhone({ prepare: withNotifications({ allowed: true }) });
  await openOnPhone(phone, program);
  await toggle(phone, 'Alert').click();
  await expectVisible(toggle(phone, 'Alert', true));
  await openReminders(phone);
  await expectVisible(phone.getByRole('list', { name: 'Coming up' }).getByText(program.title));

  await setDevClock(world, Date.parse(program.start) - 2 * MINUTE);
  await phone.getByLabel('Notification').getByText(`Starts at ${program.time}`).click();
  await expectVisible(playing(phone, program.channel));

  const startedByTap = await world.openPhone({ path: `/phone.html?alert=${program.channelId}` });
  await expectVisible(playing(startedByTap, program.channel));
});

test('Auto-switch asks which to keep, and Reminders cancels it', async () => {
  const [first, second] = await rivalPrograms(world);
  const { id } = await decoderNamed(world, 'Bedroom');
  await world.api().post(`/decoders/${id}/tune`, { programId: first.id });
  const phone = await world.openPhone();
  await openOnPhone(phone, second);

  await toggle(phone, 'Auto-switch').click();
  await button(phone, /^Bedroom/).click();
  await expectVisible(phone.getByText(`Bedroom already switches to ${first.title}`));
  await button(phone, `Switch to ${second.title} instead`).click();
  await phone.waitForFunction(() => {
    const boxOf = (role) => document.querySelector(`[role=${role}]`)?.getBoundingClientRect();
    const gapUnderNotice = boxOf('dialog')?.top - boxOf('alert')?.bottom;
    return gapUnderNotice > 0 && gapUnderNotice < 24;
  });
  await expectVisible(toggle(phone, 'Auto-switch', true));

  await openReminders(phone);
  await button(phone, `Cancel the auto-switch to ${second.title}`).click();
  await expectVisible(phone.getByText('No reminders yet'));
  expect((await world.api().get('/reminders')).body).toEqual([]);
});

test('"Show on TV now" changes the channel on the chosen decoder', async () => {
  const program = (await comingPrograms(world)).find(({ channel }) => channel.number > 3);
  await setDevClock(world, Date.parse(program.start));
  const phone = await world.openPhone();
  await openOnPhone(phone, program);

  await button(phone, 'Show on TV now').click();
  await button(phone, /^Living room/).click();

  await expect
    .poll(() => decoderNamed(world, 'Living room'))
    .toMatchObject({ channelId: program.channelId });
});
