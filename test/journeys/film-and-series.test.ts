import { allDrafts, saveTitles } from '@afterglow/backend/catalogue/editing';
import { expect, test } from 'vitest';
import { codeMailedAfter } from '../support/households';
import { button, expectGone, expectVisible, useWorld } from '../support/journey';
import {
  completeSignIn,
  field,
  HOME_LOGIN,
  openFromMenu,
  OTHER_LOGIN,
  switchNetwork,
} from '../support/session';

const world = useWorld({ livePicture: false });

const HOUR_SEC = 3600;

const expectText = (scope, text) => expectVisible(scope.getByText(text));
const sheet = (phone) => phone.getByRole('dialog');

async function openStore(device) {
  const phone = await world.openPhone(device);
  await phone.getByRole('tab', { name: /^Film/ }).click();
  return phone;
}

async function search(phone, typed) {
  await button(phone, 'Search films and series').click();
  await phone.getByRole('searchbox').fill(typed);
}

/** Starts signed out, and ends on the PIN sheet. */
async function startSale(name, offer, login = HOME_LOGIN) {
  const phone = await openStore();
  await search(phone, name);
  await expectGone(phone.getByRole('heading', { name: 'New releases' }));
  await button(phone, new RegExp(`^${name}`)).click();
  await button(phone, offer).click();
  await completeSignIn(phone, login);
  return phone;
}

async function enterPin(phone, pin = HOME_LOGIN.pin) {
  for (const digit of pin) await button(sheet(phone), digit).click();
}

/** The app learns the time whenever it checks where it is. */
async function moveClock(clockOffsetSec, ...phones) {
  await world.backend.changeState({ clockOffsetSec });
  for (const phone of phones) await switchNetwork(phone);
}

async function changeTitles(id, ...changes) {
  const { db } = world.backend.platform;
  const title = (await allDrafts(db)).find((draft) => draft.id === id);
  await saveTitles(
    db,
    changes.map((change) => ({ ...title, ...change })),
  );
}

test('Acceptance 6, Rental expiry: 48 h and 1 min on, Play is disabled and My library drops it', async () => {
  const phone = await startSale('Perihelion', 'Rent NOK 59');
  await expectText(sheet(phone), /^Watch until \w{3},? \d+ \w+, \d\d:\d\d$/);
  await enterPin(phone);
  await expect.poll(() => button(phone, 'Play').isEnabled()).toBe(true);

  const signedOutAtHome = await world.openPhone();
  await openFromMenu(signedOutAtHome, 'My library');
  await expectVisible(button(signedOutAtHome, 'Perihelion 48 h left'));

  await moveClock(48 * HOUR_SEC + 60, phone, signedOutAtHome);
  await expectText(phone, /^Your rental ended/);
  expect(await button(phone, 'Play').isDisabled()).toBe(true);
  await expectVisible(button(phone, 'Rent NOK 59'));
  await expectText(signedOutAtHome, 'Your library is empty');
});

test('buying a series survives a wrong PIN, a changed price and a lost answer', async () => {
  const phone = await startSale('Ravensail', 'Buy NOK 259');
  await enterPin(phone, '0000');
  await expectText(phone, 'Wrong PIN. 4 attempts left.');

  await changeTitles('ravensail', { buyPrice: 27950 });
  await enterPin(phone);
  await expectText(phone, /^The price is now NOK\s279\.50\. Nothing was charged/);

  await phone.route('**/buy', (route) => route.fetch().then(() => route.abort()));
  await enterPin(phone);
  await button(sheet(phone), 'OK').click();
  await expectVisible(button(phone, 'Play S1 E1'));
  await phone.getByRole('radio', { name: 'Season 2' }).click();
  await expectVisible(button(phone, /^1\. Winter Hall/));
});

test('after five wrong PINs, a mailed code sets a new one and the rental goes on', async () => {
  const phone = await startSale('Tallow', /^Rent/, OTHER_LOGIN);
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(phone, '0000');
  await button(phone, 'Reset PIN').click();
  const code = await codeMailedAfter(world.backend, () => button(phone, /code/).click());
  await field(phone, /^Code/).fill(code);
  await field(phone, /PIN$/).and(phone.locator('input')).fill('9753');
  await phone.keyboard.press('Enter');

  await enterPin(phone, '9753');
  await expectText(phone, /^Tallow is yours until/);
});

test('a category opens as a grid that filters, sorts and pages', async () => {
  const sequels = Array.from({ length: 70 }, (_, index) => `Waddle-${index + 10}`);
  await changeTitles('captain-waddle', ...sequels.map((id) => ({ id, name: id })));
  const phone = await openStore();
  await button(phone, 'Animation').click();

  await phone.getByRole('radio', { name: 'Series' }).click();
  await expectVisible(button(phone, /^Owl School/));
  await expectGone(button(phone, /Waddle/));

  await phone.getByRole('radio', { name: 'Films' }).click();
  await button(phone, 'Sorted by: Newest').click();
  await button(phone, /^Captain Waddle/).hover();
  await expect
    .poll(() => phone.mouse.wheel(0, 2000).then(() => button(phone, /^Waddle-79/).count()))
    .toBe(1);
});

test('search forgives accents and typos, and a slow old answer replaces nothing', async () => {
  const phone = await openStore();
  const slowCall = new Promise((resolve) => phone.route(/q=night/, resolve));
  await search(phone, 'night');
  const held = await slowCall;

  await phone.getByRole('searchbox').fill('cafe ete');
  await expectVisible(button(phone, /^Café Été/));
  await held.continue();
  expect(await held.request().response()).toBeNull();
  await expectVisible(button(phone, /^Café Été/));

  await phone.getByRole('searchbox').fill('lisbon exchnage');
  await expectVisible(button(phone, /^The Lisbon Exchange/));
  await phone.getByRole('searchbox').fill('qqqq');
  await expectText(phone, 'No titles found');
});

test('a store that arrives while another screen covers it is there on return', async () => {
  let slowCall;
  const phone = await openStore({
    prepare: (page) =>
      page.route('**/storefront', (route) => void (slowCall = route), { times: 1 }),
  });
  await button(phone, 'My library').click();
  await expect.poll(() => slowCall).toBeDefined();
  await slowCall.continue();
  await phone.getByText('New releases').waitFor({ state: 'attached' });

  await button(phone, 'Back').click();
  await expectVisible(button(phone.getByRole('group', { name: 'New releases' }), /^Blåbærøya/));
});

test('prices follow the locale', async () => {
  await expectVisible(button(await openStore({ locale: 'nb-NO' }), 'Lei 59 kr'));
});
