import { DAY, MINUTE, toIso } from '@afterglow/core/time';
import { storeBeforeStart } from './browser';
import { button, NOON, openTab } from './journey';

const clockTime = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'Europe/Oslo' });

/** The next day's programs that are at least 20 minutes off, soonest first. */
export async function comingPrograms(world, now = NOON) {
  const from = now + 20 * MINUTE;
  const { body: channels } = await world.api().get('/guide/channels');
  const { body: programs } = await world
    .api()
    .get(`/guide?from=${toIso(from)}&to=${toIso(from + DAY)}`);
  return programs
    .filter(({ start }) => Date.parse(start) > from)
    .map((program) => ({
      ...program,
      time: clockTime.format(new Date(program.start)),
      channel: channels.find(({ id }) => id === program.channelId),
    }))
    .sort((a, b) => a.start.localeCompare(b.start) || a.channel.number - b.channel.number);
}

/** Two programs that start at the same moment. */
export async function rivalPrograms(world) {
  const programs = await comingPrograms(world);
  const first = programs.findIndex(
    ({ start, title }, index) =>
      start === programs[index + 1].start && title !== programs[index + 1].title,
  );
  return programs.slice(first, first + 2);
}

export const decoderNamed = async (world, name) =>
  (await world.api().get('/dev/decoders')).body.find((decoder) => decoder.name === name);

/** For `openPhone`: what the phone's system allows before the app starts. */
export const withNotifications = (state) => (page) =>
  storeBeforeStart(page, 'phone.notifications', { state, version: 0 });

export async function openOnPhone(phone, { title, time, channel }) {
  await openTab(phone, 'Guide');
  await button(phone, 'Search the guide').click();
  await phone.getByRole('searchbox').or(phone.getByRole('textbox')).fill(title);
  await phone
    .getByRole('button')
    .filter({ hasText: `${time} · ${channel.name}` })
    .first()
    .click();
}

/** Opens the app on a watch that is paired with the phone. */
export async function openWatch(world, phone) {
  const watch = await phone.context().newPage();
  await watch.goto(`${world.pagesUrl}/watch.html`);
  await button(watch, /^Afterglow/).click();
  return watch;
}

export const watchRow = (watch, title) =>
  watch
    .getByRole('button')
    .filter({ has: watch.locator('b').and(watch.getByText(title, { exact: true })) });

/** Scrolls down until the row has arrived from the phone. */
async function scrollAndTap(watch, row) {
  const page = watch.locator('.page').last();
  while ((await row.count()) === 0) {
    await page.evaluate((list) => list.scrollTo(0, list.scrollHeight));
    await row.or(page.getByRole('status')).first().waitFor();
  }
  await row.first().click();
}

export async function openOnWatch(watch, { channel, title, time }) {
  await scrollAndTap(watch, watchRow(watch, channel.name));
  await scrollAndTap(watch, watchRow(watch, title).filter({ hasText: time }));
}

export async function tapOnWatch(watch, ...titles) {
  for (const title of titles) await watchRow(watch, title).click();
}
