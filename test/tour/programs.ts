import { HOUR, toIso } from '@afterglow/core/time';

const clockTime = (locale) =>
  new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'Europe/Oslo' });

/** What the channel with this number is showing, followed by what comes next. */
export async function programsOn({ world, get }, number) {
  const channel = (await get('/guide/channels')).find((one) => one.number === number);
  const now = world.backend.platform.clock.now();
  const range = `from=${toIso(now)}&to=${toIso(now + 6 * HOUR)}`;
  const programs = await get(`/guide?channels=${channel.id}&${range}`);
  return programs.map((program) => ({ ...program, channel }));
}

/** Opens a program's sheet from the guide, where its cell may lie past the screen's edge. */
export async function openProgram({ phone, locale, openTab, see }, { channel, start, end }) {
  await openTab('Guide');
  const timeOf = (moment) => clockTime(locale).format(new Date(moment));
  const name = `${timeOf(start)}–${timeOf(end)}, ${channel.name}`;
  await phone.getByRole('button', { name }).dispatchEvent('click');
  await see('guide:goToChannel');
}
