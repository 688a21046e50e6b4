import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { findChannel as storedChannel } from '@afterglow/backend/channels/change-channel';
import { endOf, startOf } from '@afterglow/core/guide/listings';
import { MINUTE, toIso } from '@afterglow/core/time';
import { addDays, format, startOfDay } from 'date-fns';
import { expect, test } from 'vitest';
import { programme, xmltv } from '../support/guide-files';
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
import { expectPlaying } from '../support/live';
import { completeSignIn, switchNetwork } from '../support/session';

const world = useWorldAtNoon({ livePicture: false });

async function openGuide(device) {
  const phone = await world.openPhone(device);
  await openTab(phone, 'Guide');
  return phone;
}

async function onAir(channel) {
  const [from, to] = [NOON, NOON + MINUTE].map(toIso);
  const { body } = await world.api().get(`/guide?from=${from}&to=${to}&channels=${channel.id}`);
  return body[0];
}

const findChannel = async (test) => (await world.api().get('/guide/channels')).body.find(test);

const ruler = (phone) => phone.getByTestId('guide-ruler');

async function drag(phone, distance) {
  await phone.mouse.move(230 - distance / 2, 400);
  await phone.mouse.down();
  await phone.mouse.move(230 + distance / 2, 400, { steps: 4 });
  await phone.mouse.up();
}

/** Drags until the ruler's label for a time has stopped at `x`. */
const dragUntil = (phone, distance, time, x) =>
  expect
    .poll(
      async () => {
        await drag(phone, distance);
        const [label] = await ruler(phone).getByText(time).all();
        return label && Math.round((await label.boundingBox()).x);
      },
      { timeout: 100_000 },
    )
    .toBe(x);

test('the guide scrolls to both ends of its 15 days, and a program opens its channel', async () => {
  const phone = await openGuide({ livePicture: true });
  const days = phone.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  const labelOf = (daysAhead) => format(addDays(NOON, daysAhead), 'EEE d');
  await expect.poll(() => days.count()).toBe(15);

  await days.first().click();
  await dragUntil(phone, 280, '00:00', 72);
  await expectVisible(ruler(phone).getByText(labelOf(-7), { exact: true }));
  await expectVisible(button(phone, /, 00:00–.*, Norda 1$/));

  await days.last().click();
  await dragUntil(phone, -280, '23:30', 390 - 120);
  await expectVisible(ruler(phone).getByText(labelOf(7), { exact: true }));
  await expectVisible(button(phone, /–00:00, Norda 1$/));
  expect(await phone.getByRole('dialog').count()).toBe(0);

  await phone.setViewportSize({ width: 844, height: 390 });
  const lastTick = ruler(phone).getByText('23:30');
  await expect.poll(async () => Math.round((await lastTick.boundingBox()).x)).toBe(844 - 120);
  await phone.setViewportSize({ width: 390, height: 844 });

  await button(phone, 'Now').click();
  const last = await findChannel(({ number }) => number === 44);
  await phone.mouse.move(230, 400);
  await phone.mouse.wheel(0, 5000);
  const program = await onAir(last);
  await expectVisible(guideCell(phone, last, program));
  await expectGone(button(phone, 'Norda 1 schedule'));
  await guideCell(phone, last, program).click();
  await expectVisible(phone.getByRole('dialog').getByText(program.synopsis));
  await button(phone, 'Go to channel').click();
  await expectPlaying(phone, last.name);
});

test('away from home, Go to channel explains itself, and carries on after sign-in', async () => {
  await world.backend.changeState({ network: 'away' });
  const channel = await findChannel(({ allowedAway, homeOnly }) => !allowedAway && !homeOnly);
  const phone = await openGuide({ livePicture: true });
  await guideCell(phone, channel, await onAir(channel)).click();
  await button(phone, 'Go to channel').click();
  const sheet = phone.getByRole('dialog');
  await expectVisible(sheet.getByText('Not available outside your home'));
  await button(sheet, 'Sign in').click();
  await completeSignIn(phone);
  await expectPlaying(phone, channel.name);
});

test("a program's details offer Restart only if its start has been stored", async () => {
  const channel = await findChannel(({ number }) => number === 2);
  const program = await onAir(channel);
  const asked = [];
  const phone = await openGuide({
    prepare: (page) => page.route(`**/${channel.id}/signal`, (route) => asked.push(route)),
  });
  const restart = button(phone.getByRole('dialog'), 'Restart');
  await guideCell(phone, channel, program).click();
  await expectVisible(restart);

  const held = { from: toIso(Date.parse(program.start) + 1), to: toIso(NOON) };
  await expect.poll(() => asked).toHaveLength(1);
  await asked[0].fulfill({ json: { channelId: channel.id, live: true, held, gaps: [] } });
  await expectGone(restart);
  await expectVisible(button(phone, 'Go to channel'));
});

test('a channel starred in its schedule is the only one under Favourites', async () => {
  const channel = await findChannel(({ number }) => number === 3);
  const phone = await openGuide();
  await button(phone, `${channel.name} schedule`).click();
  await expectVisible(button(phone, /Live$/).filter({ hasText: (await onAir(channel)).title }));
  await phone.getByRole('switch', { name: 'Favourite channel' }).click();
  await button(phone, 'Back').click();
  await button(phone, 'Norda 1 schedule').hover();
  await phone.mouse.wheel(0, 5000);
  await button(phone, 'Jubel schedule').hover();
  const everShown = await phone.getByTestId('guide-grid').evaluateHandle((grid) => {
    const texts = [];
    const note = () => texts.push(grid.textContent);
    new MutationObserver(note).observe(grid, { childList: true, subtree: true });
    return texts;
  });

  const favouritesOnly = phone.getByRole('switch', { name: 'Favourites only' });
  await favouritesOnly.click();
  await expect.poll(() => button(phone, / schedule$/).count()).toBe(1);
  await expectVisible(guideCell(phone, channel, await onAir(channel)));
  await favouritesOnly.click();
  await expectVisible(button(phone, /, Norda 1$/));
  expect(String(await everShown.jsonValue())).not.toMatch(/No guide data|No listing/);
});

test('search ignores case and accents', async () => {
  const { title } = await onAir(await findChannel(() => true));
  const phone = await openGuide();
  await button(phone, 'Search the guide').click();
  await phone.getByRole('searchbox').fill('qqqq');
  await expectVisible(phone.getByText('No programs found'));
  await phone.getByRole('searchbox').fill(title.toUpperCase().replace(/[AEIOU]/, '$&\u0301'));
  await phone.getByRole('button', { name: title }).first().click();
  await expectVisible(phone.getByRole('dialog', { name: title }));
});

test('a program that has left the guide says so, and the grid catches up', async () => {
  const channel = await findChannel(({ number }) => number === 5);
  const program = await onAir(channel);
  const phone = await openGuide();
  await expectVisible(guideCell(phone, channel, program));

  const { platform } = world.backend;
  const { guideId } = await storedChannel(platform.db, channel.id);
  const minutes = (endOf(program) - startOf(program)) / MINUTE;
  await importGuide(platform, xmltv(programme(guideId, program.start, minutes, 'Newsflash')));

  await guideCell(phone, channel, program).click();
  await expectVisible(phone.getByText('no longer in the guide'));
  await button(phone, 'Close').click();
  await expectVisible(guideCell(phone, channel, { ...program, title: 'Newsflash' }));
});

test('the guide opens with the listings that Live TV has, each title inside its cell', async () => {
  const channel = await findChannel(() => true);
  const program = await onAir(channel);
  const phone = await world.openPhone({
    prepare: (page) => page.route(/\/guide\?.*channels=/, () => {}),
  });
  await expectVisible(phone.getByText(program.title).first());
  await openTab(phone, 'Guide');
  await expectVisible(guideCell(phone, channel, program));

  const cells = button(phone.getByTestId('guide-grid'), /–/);
  const overhangs = () =>
    cells.evaluateAll((all) =>
      all
        .filter((cell) => cell.getBoundingClientRect().left < 70)
        .filter((cell) => cell.firstChild?.checkVisibility({ opacityProperty: true }))
        .map(
          (cell) =>
            cell.firstChild.getBoundingClientRect().right - cell.getBoundingClientRect().right,
        ),
    );
  await expect.poll(async () => [...new Set(await overhangs())]).toEqual([0]);
});

test('the guide says that it is loading, offers Retry if it fails, and says if it is empty', async () => {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  let answer = (route) => failing.then(() => route.abort());
  const phone = await openGuide({
    prepare: (page) => page.route(/\/guide\?/, (route) => answer(route)),
  });
  await expectVisible(phone.getByTestId('guide-grid').getByRole('progressbar'));
  fail();
  await expectVisible(phone.getByText('This could not be loaded'));
  answer = (route) => route.fulfill({ json: [] });
  await button(phone, 'Retry').click();
  await expectVisible(phone.getByText('No guide data for this period'));
});

test('the guide keeps its place over midnight, and returns to now once left for an hour', async () => {
  const midnight = startOfDay(addDays(NOON, 1)).getTime();
  await setDevClock(world, midnight - 20 * MINUTE);
  const phone = await openGuide({ livePicture: false });
  await phone.getByRole('radio', { name: 'Fri 13' }).click();
  await expectVisible(ruler(phone).getByText('Fri 13'));

  for (const [minutes, chip, day] of [
    [1, 'Tomorrow', 'Fri 13'],
    [60, 'Today', 'Thu 12'],
  ]) {
    await setDevClock(world, midnight + minutes * MINUTE);
    await switchNetwork(phone);
    await expectVisible(phone.getByRole('radio', { name: chip, checked: true }));
    await expectVisible(ruler(phone).getByText(day));
  }
});
