import { HOUR, MINUTE, SECOND, toIso } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import {
  button,
  expectGone,
  expectVisible,
  NOON,
  openTab,
  setDevClock,
  useWorldFrom,
} from '../support/journey';
import {
  dragTimeline,
  expectPlaying,
  openPhoneWith,
  picture,
  pressOverVideo,
  readBroadcastTime,
  swipe,
  swipeThrough,
  WATCHED_VIDEO,
} from '../support/live';
import { completeSignIn, movePhone } from '../support/session';

// To the backend, a feed whose clock is set back has restarted, so this one only goes forward.
const world = useWorldFrom(NOON);
const now = () => world.backend.platform.clock.now();
const allChannels = async () => (await world.api().get('/guide/channels')).body;
const namesOf = (channels) => new Set(channels.map(({ name }) => name));
const behind = async (phone) => (await readBroadcastTime(phone, { now })).behind;
const players = (phone) => phone.locator('video').count();

async function watch(suits = ({ timeshiftHours }) => timeshiftHours === 3) {
  const channel = (await allChannels()).find(suits);
  const phone = await openPhoneWith(world, { lastChannelId: channel.id, subtitleLanguage: 'en' });
  await expectPlaying(phone, channel.name);
  return phone;
}

async function rewind(phone, byMs) {
  await dragTimeline(phone, 1 - byMs / (3 * HOUR));
  await expect.poll(async () => Math.abs((await behind(phone)) - byMs)).toBeLessThan(MINUTE);
  await expectPlaying(phone);
}

/** Scrolls the grid from top to bottom, and gives the name of every channel in it. */
async function channelsInGrid(phone) {
  const found = await phone.getByRole('heading', { name: 'On now' }).evaluate(async (heading) => {
    let list = heading;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    const names = [];
    for (let top = 0; top < list.scrollHeight; top += list.clientHeight / 2) {
      list.scrollTop = top;
      for (let frames = 0; frames < 8; frames++) await new Promise(requestAnimationFrame);
      const tiles = list.querySelectorAll('[role=radio]:not([role=radiogroup] *)');
      names.push(...[...tiles].map((tile) => tile.ariaLabel.split(' · ')[0]));
    }
    return names;
  });
  return new Set(found);
}

test('Acceptance 1, Home context: signed out, Live TV plays and lists the home channels', async () => {
  const phone = await world.openPhone();
  const atHome = (await allChannels()).filter(({ allowedHome }) => allowedHome);
  await expectPlaying(phone, atHome[0].name);
  await expect.poll(() => channelsInGrid(phone)).toEqual(namesOf(atHome));
  expect(atHome.length).toBeGreaterThan(40);
  await expectGone(button(phone, /^Sign in for/));

  const { name } = atHome.at(-1);
  await phone.getByRole('radio', { name: `${name} · ` }).click();
  await expectPlaying(phone, name);
});

test('Acceptance 2, Away context: only open channels appear, with a sign-in prompt for the rest', async () => {
  await world.backend.changeState({ network: 'away' });
  const phone = await world.openPhone();
  const channels = await allChannels();
  const open = channels.filter(({ allowedAway }) => allowedAway);
  const portable = channels.filter(({ homeOnly }) => !homeOnly);
  await expectPlaying(phone, open[0].name);
  await expect.poll(() => channelsInGrid(phone)).toEqual(namesOf(open));

  await button(
    phone,
    new RegExp(`^Sign in for ${portable.length - open.length} more channels`),
  ).click();
  await completeSignIn(phone);
  await expect.poll(() => channelsInGrid(phone)).toEqual(namesOf(portable));
});

test('Acceptance 3, Rewind: the far left is within a minute of 3 h back, and no earlier', async () => {
  const phone = await watch();
  const before = now();
  await dragTimeline(phone, 0, () => expectVisible(phone.getByText('3 h behind', { exact: true })));
  const after = now();
  await expect.poll(() => behind(phone)).toBeGreaterThan(3 * HOUR - MINUTE);
  await expectPlaying(phone);
  const { earliest } = await readBroadcastTime(phone, { now });
  expect(earliest).toBeGreaterThanOrEqual(before - 3 * HOUR);
  expect(earliest).toBeLessThan(after - 3 * HOUR + MINUTE);
});

test('Acceptance 4, Skip forward: dragging fully right returns to live, and not past it', async () => {
  const phone = await watch();
  await rewind(phone, 10 * MINUTE);
  await expectVisible(button(phone, 'Go to live'));

  await dragTimeline(phone, 1.04);
  await expectGone(button(phone, 'Go to live'));
  await expect.poll(() => behind(phone)).toBeLessThan(30 * SECOND);
  await expectPlaying(phone);
  expect(await behind(phone)).toBeGreaterThan(0);
});

test('a swipe slides the neighbour in under the finger, in number order, wrapping', async () => {
  const channels = await allChannels();
  const phone = await world.openPhone();
  await expectPlaying(phone, channels[0].name);

  let neighbour;
  await swipe(phone, -160, async () => {
    neighbour = await phone.locator('video[data-standby=true]').elementHandle();
    await phone.waitForFunction((video) => video.played.length > 0 && video.muted, neighbour);
    await expect.poll(async () => (await neighbour.boundingBox()).x).toBe(390 - 160);
    expect(await players(phone)).toBe(2);
  });
  await expectPlaying(phone, channels[1].name);
  expect(await neighbour.getAttribute('data-standby')).toBe('false');

  for (const { name } of [channels[0], channels.at(-1)]) {
    await swipe(phone, 160, async () => expect(await players(phone)).toBeLessThanOrEqual(2));
    await expectVisible(picture(phone, name));
  }
  await expect.poll(() => players(phone)).toBe(1);
});

test('a swipe is called off by a flick back, but not by unevenly timed touches', async () => {
  const [first, second] = await allChannels();
  const phone = await world.openPhone({ livePicture: false, hasTouch: true });
  await expectVisible(picture(phone, first.name));
  await swipeThrough(phone, [95, 0], [295, 200], [255, 216], [215, 232], [175, 248]);
  // The curve through the last three points ends heading back, although the finger never does.
  await swipeThrough(phone, [295, 0], [268, 20], [215, 220], [202, 221], [95, 250]);
  await expectVisible(picture(phone, second.name));
});

test('the tap that follows a quick swipe is not lost', async () => {
  const [first, second] = await allChannels();
  const phone = await world.openPhone({ livePicture: false, hasTouch: true });
  await expectVisible(picture(phone, first.name));
  await swipeThrough(phone, [295, 0], [245, 4], [195, 8], [145, 12], [95, 16]);
  await expectVisible(picture(phone, second.name));
  await phone.getByRole('radio', { name: first.name, exact: true }).tap();
  await expectVisible(picture(phone, first.name));
});

test('the channel, the favourites and the choice of tracks are remembered', async () => {
  const phone = await world.openPhone();
  const [first, second] = await allChannels();
  await expectPlaying(phone);
  await pressOverVideo(phone, 'Subtitles and audio');
  await phone.getByRole('radio', { name: 'Broadcast time' }).click();
  await phone.getByRole('radio', { name: 'Norsk' }).click();
  await button(phone, 'Close').click();
  const strip = phone.getByRole('radiogroup', { name: 'Channels' });
  const logo = ({ name }) => strip.getByRole('radio', { name, exact: true });
  await logo(second).click();
  // The panel with the star follows the picture, a moment later.
  await expectVisible(button(phone, new RegExp(`^Now: .*${second.name} · `)));
  await button(phone, 'Add to favourites').click();

  await phone.reload();
  await expectPlaying(phone, second.name);
  expect(await behind(phone)).toBeGreaterThan(0);
  expect((await logo(second).boundingBox()).x).toBeLessThan((await logo(first).boundingBox()).x);

  const { url } = (await world.api().get(`/channels/${first.id}/stream`)).body;
  const [, norwegian] = (await world.api().get(url)).body.match(/^(?=.*"nb").*URI="([\w-]+)\//m);
  await Promise.all([phone.waitForRequest(`**/${norwegian}/*.m4s`), logo(first).click()]);
});

test('turning the phone fills the screen without restarting the stream', async () => {
  const phone = await watch();
  const video = await phone.locator(WATCHED_VIDEO).elementHandle();
  await phone.setViewportSize({ width: 844, height: 390 });
  await expectGone(phone.getByRole('tab'));
  await expect.poll(() => video.boundingBox()).toEqual({ x: 0, y: 0, width: 844, height: 390 });

  await pressOverVideo(phone, 'Leave full screen');
  await expectVisible(phone.getByRole('tab'));
  await pressOverVideo(phone, 'Full screen');
  await expectGone(phone.getByRole('tab'));
});

test("it plays on under a program's details, and waits in another tab or in the background", async () => {
  const phone = await watch();
  const showApp = (visibility) =>
    phone.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibility);
  await rewind(phone, HOUR);

  for (const [leave, comeBack] of [
    [() => openTab(phone, 'Menu'), () => openTab(phone, 'Live TV')],
    [() => showApp('hidden'), () => showApp('visible')],
  ]) {
    await leave();
    await expect.poll(() => players(phone)).toBe(0);
    await comeBack();
    await expect.poll(() => behind(phone)).toBeGreaterThan(HOUR - MINUTE);
  }

  await button(phone, /^Now: /).click();
  await expectVisible(button(phone, 'Go to channel'));
  expect(await players(phone)).toBe(1);
  await button(phone, 'Go to channel').click();
  await expect.poll(() => behind(phone)).toBeLessThan(MINUTE);
});

test('leaving home stops a home-only channel and says why, also when only the address changes', async () => {
  const phone = await watch(({ homeOnly }) => homeOnly);
  await world.backend.changeState({ network: 'away' });
  await expectVisible(phone.getByText('Not available outside your home'));
  await expectVisible(phone.getByText(/VPN/));
  expect(await players(phone)).toBe(0);

  await button(phone, /^(Another|Other) channel/).click();
  await expectPlaying(phone);
});

test('leaving home on an allowed channel keeps its player and its position', async () => {
  const phone = await watch(({ allowedAway }) => allowedAway);
  await rewind(phone, HOUR);
  const video = await phone.locator(WATCHED_VIDEO).elementHandle();
  await Promise.all([phone.waitForResponse('**/streams'), movePhone(world, phone, 'away')]);
  await expectPlaying(phone);
  expect(await video.evaluate((element) => element.isConnected)).toBe(true);
  expect(await behind(phone)).toBeGreaterThan(HOUR - MINUTE);
});

test('a dead feed shows No signal, still rewinds, and comes back', async () => {
  const phone = await watch(({ number }) => number === 3);
  await world.backend.changeState({ cutChannel: 3 });
  await phone.getByText('No signal').waitFor({ timeout: 90 * SECOND });
  await button(phone, 'Rewind').click();
  await expect.poll(() => behind(phone)).toBeGreaterThan(5 * MINUTE);
  await expectPlaying(phone);

  await button(phone, 'Go to live').click();
  await expectVisible(phone.getByText('No signal'));
  await world.backend.changeState({ cutChannel: null });
  await expectPlaying(phone);
});

test("Acceptance 5, Restart: playback begins within one segment of the program's start", async () => {
  // Well into an hour, some program has both begun and a while to go.
  await setDevClock(world, now() - (now() % HOUR) + HOUR + 20 * MINUTE);
  const [from, to] = [now() - 2 * MINUTE, now() + 5 * MINUTE].map(toIso);
  const { body: programs } = await world.api().get(`/guide?from=${from}&to=${to}`);
  const program = programs.find(
    (it) =>
      it.restartAllowed && it.start < from && it.end > to && it.start > toIso(now() - 50 * MINUTE),
  );
  const phone = await watch(({ id }) => id === program.channelId);

  await button(phone, 'Restart').click();
  await expect.poll(() => behind(phone)).toBeGreaterThan(2 * MINUTE);
  await expectPlaying(phone);
  const { earliest } = await readBroadcastTime(phone, { now });
  expect(Math.abs(earliest - Date.parse(program.start))).toBeLessThanOrEqual(2 * SECOND);
  await expectVisible(phone.getByLabel(`Now: ${program.title},`));
});

test('a viewer who is live stays live when the clock jumps an hour ahead', async () => {
  const phone = await watch();
  await setDevClock(world, now() + HOUR);
  await movePhone(world, phone, 'home');
  await expect.poll(() => behind(phone), { timeout: 90 * SECOND }).toBeLessThan(MINUTE);
  await expectPlaying(phone);
});

test('a pause that outlasts the window resumes just inside it, with a notice', async () => {
  const phone = await watch();
  await rewind(phone, 2 * HOUR + 55 * MINUTE);
  await button(phone, 'Pause').click();
  await setDevClock(world, now() + 10 * MINUTE);
  await movePhone(world, phone, 'home');
  await expectVisible(phone.getByText(/3 h \d+ min behind/));

  await button(phone, 'Play').click();
  await expectVisible(phone.getByText(/Playing from the earliest point/));
  await expect.poll(async () => Math.abs((await behind(phone)) - 3 * HOUR)).toBeLessThan(MINUTE);
  await expectPlaying(phone);
});
