import { changeDecoder } from '@afterglow/backend/decoders/registry';
import { endOf, programAt, startOf } from '@afterglow/core/guide/listings';
import { isActive } from '@afterglow/core/recordings/booking';
import { DAY, HOUR, MINUTE, toIso } from '@afterglow/core/time';
import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  button,
  expectGone,
  expectVisible,
  guideCell,
  NOON,
  openTab,
  setDevClock,
  useWorldAtNoon,
} from '../support/journey';
import { completeSignIn, openFromMenu } from '../support/session';

const world = useWorldAtNoon({ livePicture: false });
let channels, livingRoom, bedroom;

const get = async (path) => (await world.api().get(path)).body;

beforeAll(async () => {
  channels = await get('/guide/channels');
  [livingRoom, bedroom] = await get('/decoders');
});

afterEach(async () => {
  await world.backend.changeState({ network: 'home' });
  await world.api().put(`/dev/decoders/${bedroom.id}`, { online: true, diskFull: false });
  for (const path of ['/series-rules', '/recordings']) {
    for (const { id } of await get(path)) await world.api().delete(`${path}/${id}`);
  }
});

const recordOn = (decoder, program) =>
  world.api().post('/recordings', { decoderId: decoder.id, programId: program.id, kind: 'single' });

const weekOn = ({ id }) =>
  get(`/guide?channels=${id}&from=${toIso(NOON + HOUR)}&to=${toIso(NOON + 6 * DAY)}`);

/** Sets the clock to shortly before an episode of a series that has more to come. */
async function nextEpisodeOn(channel, andIs = () => true) {
  const week = await weekOn(channel);
  const episodesOf = ({ seriesId, start }) =>
    week.filter((other) => seriesId && other.seriesId === seriesId && other.start >= start);
  const program = week
    .slice(1)
    .find(
      (one) =>
        new Set(episodesOf(one).map(({ episode }) => episode)).size > 1 &&
        andIs(one, episodesOf(one)),
    );
  await setDevClock(world, startOf(program) - 20 * MINUTE);
  return program;
}

function cellOf(phone, program) {
  const channel = channels.find(({ id }) => id === program.channelId);
  return guideCell(phone, channel, program);
}

async function tapRecord(program) {
  const phone = await world.openPhone();
  await openTab(phone, 'Guide');
  await cellOf(phone, program).click({ position: { x: 8, y: 20 } });
  await button(phone, 'Record').click();
  return { phone, sheet: phone.getByRole('dialog', { name: `Record ${program.title}` }) };
}

const choose = (scope, name) => scope.getByRole('radio', { name }).click();

const rowWith = (phone, ...texts) =>
  texts.reduce((rows, hasText) => rows.filter({ hasText }), phone.getByRole('button'));

test('Acceptance 9, Decoder recording: it appears as scheduled under the chosen decoder', async () => {
  const program = await nextEpisodeOn(channels[0]);
  const { phone, sheet } = await tapRecord(program);
  await choose(sheet, 'Bedroom');
  await button(sheet, 'Record').click();
  await expectGone(sheet);
  await button(phone, 'Close').click();
  await expect
    .poll(() => cellOf(phone, program).getAttribute('aria-label'))
    .toContain('set to record');

  await openFromMenu(phone, 'Recordings');
  await expectVisible(phone.getByText('Nothing set to record'));
  await choose(phone, 'Bedroom');
  await expectVisible(rowWith(phone, program.title, 'Scheduled'));
  await expect
    .poll(() => get('/dev/decoders'))
    .toMatchObject([{ scheduled: 0 }, { scheduled: 1 }, {}]);
});

test('Acceptance 10, Series recording: a rule is listed, with its next episodes scheduled', async () => {
  const program = await nextEpisodeOn(channels[0]);
  const { phone, sheet } = await tapRecord(program);
  await choose(sheet, 'Series record');
  await button(sheet, 'Record series').click();
  await rowWith(phone, 'Living room', 'Series record').click();

  const { length: count } = (await get('/recordings')).filter(({ state }) => state === 'scheduled');
  await expectVisible(phone.getByRole('heading', { name: 'Series rules' }));
  await expectVisible(phone.getByText(`${count} episodes coming up`));
  await rowWith(phone, 'Scheduled').nth(1).waitFor();

  const cancelFirst = () =>
    phone
      .getByRole('button', { name: `Cancel ${program.title},` })
      .first()
      .click();
  await cancelFirst();
  await button(phone, 'Cancel this episode').click();
  await expectVisible(rowWith(phone, 'Cancelled'));
  await button(phone, /^Restore/).click();
  await expectGone(rowWith(phone, 'Cancelled'));
  await cancelFirst();
  await button(phone, 'Cancel the series').click();
  await expectVisible(phone.getByText('Nothing set to record'));
});

test('Acceptance 11, Recording away: Sign-in opens, and the record flow then resumes', async () => {
  const program = await nextEpisodeOn(channels[1]);
  await world.backend.changeState({ network: 'away' });
  const { phone, sheet } = await tapRecord(program);
  await completeSignIn(phone);
  await button(sheet, 'Record').click();
  await expectVisible(rowWith(phone, 'Living room', 'Scheduled'));
});

test('leaving home halfway through keeps the choices across Sign-in', async () => {
  const { phone, sheet } = await tapRecord(await nextEpisodeOn(channels[1]));
  await choose(sheet, 'Bedroom');
  await choose(sheet, 'Series record');
  await phone.route('**/recordings', async (route) => {
    if (route.request().method() === 'POST') await world.backend.changeState({ network: 'away' });
    await route.continue();
  });
  await button(sheet, 'Record series').click();
  await completeSignIn(phone);
  await expectVisible(rowWith(phone, 'Bedroom', 'Scheduled', 'Series record'));
});

test('a conflict names the program in the way, and one tap takes each way out', async () => {
  const isRepeated = (one, episodes) =>
    episodes.some(
      (other) =>
        other.start > one.start && other.episode === one.episode && other.season === one.season,
    );
  const program = await nextEpisodeOn(channels[0], isRepeated);
  const rival = programAt(await weekOn(channels[1]), startOf(program));
  await recordOn(bedroom, rival);
  const { phone, sheet } = await tapRecord(program);

  /** Gives the titles that the bedroom's decoder is then set to record. */
  async function takeWayOut(name) {
    await choose(sheet, 'Bedroom');
    await button(sheet, 'Record').click();
    await expectVisible(sheet.getByRole('alert').filter({ hasText: rival.title }));
    await sheet.getByRole('button', { name }).click();
    await expectGone(sheet);
    const active = (await get('/recordings')).filter(isActive);
    return active.flatMap(({ decoderId, title }) => (decoderId === bedroom.id ? title : [])).sort();
  }

  expect(await takeWayOut('Record another showing')).toEqual([rival.title, program.title].sort());
  await button(phone, 'Record').click();
  await takeWayOut('Record on Living room');
  await expectVisible(rowWith(phone, 'Living room', 'Scheduled'));

  await button(phone, /^Cancel /).click();
  await button(phone, 'Cancel recording').click();
  await button(phone, 'Record').click();
  expect(await takeWayOut(`Replace ${rival.title}`)).toEqual([program.title, program.title]);
});

test('a recording that loses its tuner says so before it airs, and can be moved to another decoder', async () => {
  const program = await nextEpisodeOn(channels[0]);
  const rival = programAt(await weekOn(channels[1]), startOf(program));
  await recordOn(livingRoom, rival);
  await recordOn(livingRoom, program);
  await changeDecoder(world.backend.platform, livingRoom.id, { tuners: 1 });
  onTestFinished(() => changeDecoder(world.backend.platform, livingRoom.id, { tuners: 2 }));

  const phone = await world.openPhone();
  await openFromMenu(phone, 'Recordings');
  await expectVisible(rowWith(phone, program.title, 'Will not record'));
  await button(phone, 'Resolve conflict').click();
  await button(phone, 'Record').click();
  await button(phone, /^Record on Bedroom/).click();
  await expectGone(phone.getByText('Needs attention'));
  await choose(phone, 'Bedroom, Online');
  await expectVisible(rowWith(phone, program.title, 'Scheduled'));
});

test('an offline decoder with a full disk queues the recording, and takes it once plugged in', async () => {
  const program = await nextEpisodeOn(channels[0]);
  for (const change of [{ diskFull: true }, { online: false }])
    await world.api().put(`/dev/decoders/${bedroom.id}`, change);
  const { phone, sheet } = await tapRecord(program);
  await choose(sheet, /Bedroom.*Offline/);
  await button(sheet, 'Record').click();
  await expectVisible(sheet.getByText('Decoder offline, will record when reachable'));
  await expectVisible(sheet.getByText('Storage on Bedroom is too full'));
  await button(sheet, 'Done').click();

  await rowWith(phone, 'Bedroom', 'Queued').click();
  await expectVisible(rowWith(phone, program.title, 'Queued'));
  await world.api().put(`/dev/decoders/${bedroom.id}`, { online: true });
  await expectVisible(rowWith(phone, program.title, 'Scheduled'));
});

test('the Recordings screen and the simulated box follow a recording until it is done', async () => {
  const program = await nextEpisodeOn(channels[2]);
  await recordOn(livingRoom, program);
  const desk = await world.openPhone({ path: '/', viewport: { width: 1400, height: 1000 } });
  const light = desk.getByRole('group', { name: 'Living room' }).getByText('REC', { exact: true });
  const phone = desk.frameLocator('iframe[src*="phone"]');
  await openFromMenu(phone, 'Recordings');
  await expectVisible(rowWith(phone, program.title, 'Scheduled'));

  await setDevClock(world, startOf(program));
  await expectVisible(rowWith(phone, program.title, 'Recording'));
  await expectVisible(light);
  await setDevClock(world, endOf(program) + 5 * MINUTE);
  await expectVisible(rowWith(phone, program.title, 'Recorded'));
  await expectGone(light);
});
