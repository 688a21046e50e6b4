import { DAY, SECOND } from '@afterglow/core/time';
import { beforeAll, expect, test } from 'vitest';
import { button, expectGone, expectVisible, openTab, useWorld } from '../support/journey';
import { pressOverVideo } from '../support/live';
import { HOME_LOGIN, openFromMenu, signedInBefore, switchNetwork } from '../support/session';

const world = useWorld({ livePicture: false });
let bought, rented, series;

beforeAll(async () => {
  const api = world.api((await world.api().post('/auth/login', HOME_LOGIN)).body);
  const titles = (await api.get('/titles')).body.filter(({ buyPrice }) => buyPrice);
  [bought, rented] = titles.filter(({ kind, rentPrice }) => kind === 'movie' && rentPrice);
  series = titles.find(({ kind }) => kind === 'series');
  for (const sale of [`${bought.id}/buy`, `${series.id}/buy`, `${rented.id}/rent`]) {
    expect((await api.post(`/titles/${sale}`, HOME_LOGIN)).status).toBe(201);
  }
});

const noteWhereVideosStart = (page) =>
  page.addInitScript(() => {
    addEventListener('loadeddata', ({ target }) => (target.startedAt = target.currentTime), true);
  });

async function openTitle(title) {
  const phone = await world.openPhone({
    prepare: (page) => Promise.all([signedInBefore(world, page), noteWhereVideosStart(page)]),
  });
  await openFromMenu(phone, 'My library');
  await phone.getByRole('button', { name: title.name }).click();
  return phone;
}

async function restartInAirplaneMode(phone) {
  await phone.route(`${world.backend.url}/**`, (route) => route.abort());
  await switchNetwork(phone, 'none');
  await phone.reload();
}

/** Waits until decoded video has played, and tells where it started and from what. */
async function watch(phone) {
  const played = await phone.waitForFunction(() => {
    const video = document.querySelector('video');
    const { videoWidth, currentTime, startedAt, duration } = video ?? {};
    return videoWidth && currentTime > startedAt + 0.3 && { startedAt, duration };
  });
  return played.jsonValue();
}

async function pauseAt(phone, fraction) {
  await pressOverVideo(phone, 'Pause');
  const scrubber = phone.getByRole('slider', { name: 'Position' });
  const { width } = await scrubber.boundingBox();
  await scrubber.click({ position: { x: 16 + fraction * (width - 32), y: 22 } });
  await expect
    .poll(async () => (await scrubber.getAttribute('aria-valuenow')) / 100)
    .toBeCloseTo(fraction, 1);
}

const downloadCard = (phone) => phone.getByRole('button', { name: `Play ${bought.name}` });

const storedFiles = (phone) =>
  phone.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));

test('Acceptance 7, Download and offline play: a bought film plays from Downloads in airplane mode', async () => {
  const phone = await openTitle(bought);
  await button(phone, 'Download').click();
  await expectVisible(button(phone, 'Downloaded'));

  await restartInAirplaneMode(phone);
  const card = downloadCard(phone);
  await expect
    .poll(() => card.locator('img').evaluate((poster) => poster.naturalWidth))
    .toBeGreaterThan(0);
  await card.click();
  const { duration } = await watch(phone);

  await pauseAt(phone, 0.5);
  await phone.reload();
  await card.click();
  expect(Math.abs((await watch(phone)).startedAt - duration / 2)).toBeLessThan(3);

  await phone.reload();
  await button(phone, `Delete ${bought.name}`).click();
  await button(phone, 'Delete download').click();
  await expectVisible(phone.getByText('No downloads yet'));
  expect(await storedFiles(phone)).toEqual([]);
});

test('a download resumes behind a backend that never answers, and behind a hotel page', async () => {
  const phone = await openTitle(bought);
  await button(phone, 'Download').click();
  await button(phone, 'Downloaded').click();
  const card = downloadCard(phone);
  await card.click();
  const { duration } = await watch(phone);

  const hang = () => {};
  const hotelPage = (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome</h1>' });
  for (const [answer, fraction] of [
    [hang, 0.5],
    [hotelPage, 0.25],
  ]) {
    await pauseAt(phone, fraction);
    await phone.route(`${world.backend.url}/**`, answer);
    await phone.reload();
    await button(phone, 'Open Downloads').first().click();
    await card.click();
    expect(Math.abs((await watch(phone)).startedAt - duration * fraction)).toBeLessThan(3);
  }
});

test('Acceptance 8, Rentals not downloadable: a rented title has no Download button', async () => {
  const phone = await openTitle(rented);
  await expectVisible(phone.getByText('48 h left').filter({ visible: true }));
  expect(await button(phone, 'Play').isEnabled()).toBe(true);
  expect(await button(phone, /^Download/).count()).toBe(0);
});

test('a download cut at 40% carries on from there, also after the app was killed', async () => {
  const starts = [];
  let bytesTotal;
  let cut = true;
  const phone = await openTitle(bought);
  await phone.route(/\/(standard|high)\.mp4$/, async (route) => {
    const start = Number(route.request().headers().range.match(/\d+/));
    starts.push(start);
    if (cut && start >= 0.4 * bytesTotal) {
      // The retry is left hanging, so that it is still under way when the app is killed.
      return starts.at(-2) === start || route.abort('connectionreset');
    }
    const response = await route.fetch();
    bytesTotal = Number(response.headers()['content-range'].split('/')[1]);
    return route.fulfill({ response });
  });
  await button(phone, 'Download').click();
  await expect
    .poll(() => starts.filter((start) => start >= 0.4 * bytesTotal).length)
    .toBeGreaterThan(1);
  await expectVisible(button(phone, 'Downloading 40%'));

  await phone.goto('about:blank');
  cut = false;
  starts.length = 0;
  await phone.goBack();
  await openFromMenu(phone, 'Downloads');
  await expectVisible(downloadCard(phone));
  expect(Math.min(...starts) / bytesTotal).toBeCloseTo(0.4);
});

test('a download needs room, and waits for Wi-Fi until Settings allow mobile data', async () => {
  const phone = await openTitle(bought);
  await phone.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 1e6, usage: 0 })));
  await button(phone, 'Download').click();
  await expectVisible(phone.getByText('Not enough space'));

  await phone.evaluate(() => delete navigator.storage.estimate);
  await switchNetwork(phone, 'cellular');
  await button(phone, 'Download').click();
  await expectVisible(phone.getByText('The download starts on Wi-Fi'));
  await expectVisible(button(phone, 'Waiting for Wi-Fi'));
  expect(await storedFiles(phone)).toEqual([]);

  await phone.reload();
  await openFromMenu(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Wi-Fi only' }).click();
  await button(phone, 'Back').click();
  await openFromMenu(phone, 'Downloads');
  await expectVisible(downloadCard(phone));
});

test('an expired licence locks a download, turning the clock back does not help, and going online renews it', async () => {
  const phone = await openTitle(bought);
  await button(phone, 'Download').click();
  await expectVisible(button(phone, 'Downloaded'));

  for (const daysAhead of [31, 0]) {
    await phone.clock.setSystemTime(Date.now() + daysAhead * DAY);
    await restartInAirplaneMode(phone);
    await expectVisible(phone.getByText('Locked. Go online once to renew it.'));
    await downloadCard(phone).click();
    await expectVisible(phone.getByText('This download is locked'));
  }

  await button(phone, 'Back').click();
  await world.backend.changeState({ clockOffsetSec: (31 * DAY) / SECOND });
  await phone.unrouteAll();
  await switchNetwork(phone, 'wifi');
  await expectGone(phone.getByText(/^Locked/));
  await restartInAirplaneMode(phone);
  await downloadCard(phone).click();
  expect((await watch(phone)).startedAt).toBeLessThan(1);
});

test('signing out on a plane warns that it takes a connection to unlock the downloads', async () => {
  const phone = await openTitle(bought);
  await restartInAirplaneMode(phone);
  await button(phone, 'Back').click();
  await openFromMenu(phone, 'Settings');
  await expectVisible(phone.getByText('There is no connection, so only your downloads play.'));
  await button(phone, 'Sign out').click();
  await expectVisible(phone.getByText('until you have a connection'));
});

test('pictures that could not be fetched offline come back with the connection', async () => {
  const phone = await world.openPhone();
  await openFromMenu(phone, 'My library');
  const poster = phone.getByRole('button', { name: bought.name }).locator('img');
  await expectVisible(poster);
  await button(phone, 'Back').click();

  await phone.route(`${world.backend.url}/**`, (route) => route.abort());
  await switchNetwork(phone, 'none');
  await expectVisible(phone.getByText('You are offline'));
  await button(phone, 'Back').click();
  await openFromMenu(phone, 'My library');
  await expectVisible(phone.getByRole('button', { name: bought.name }));
  await expectGone(poster);

  await phone.unrouteAll();
  await switchNetwork(phone, 'wifi');
  await expectVisible(poster);
});

test('an episode leads on to the next, which Continue watching then resumes', async () => {
  const phone = await openTitle(series);
  await button(phone, 'Play S1 E1').click();
  await pauseAt(phone, 1);
  await button(phone, 'Play').click();
  await expectVisible(phone.getByText('Up next'));
  await button(phone, 'Next episode').click();
  const { duration } = await watch(phone);
  await pauseAt(phone, 0.25);

  await phone.reload();
  await openTab(phone, 'Film and Series');
  await button(phone.getByRole('group', { name: 'Continue watching' }), /S1 E2/).click();
  expect(Math.abs((await watch(phone)).startedAt - duration / 4)).toBeLessThan(3);
});
