import { setSuspended, signOutHousehold } from '@afterglow/backend/accounts/edit-households';
import { verifyPin } from '@afterglow/backend/accounts/pin';
import { describe, expect, test } from 'vitest';
import { NEWCOMER } from '../../dev/households/newcomer';
import { devHouseholdIds } from '../../dev/households/seed';
import { codeMailedAfter } from '../support/households';
import { button, expectGone, expectVisible, openTab, useWorld } from '../support/journey';
import { picture } from '../support/live';
import {
  completeSignIn,
  field,
  HOME_LOGIN,
  openFromMenu,
  OTHER_EQUIPMENT_LOGIN,
  OTHER_LOGIN,
  signIn,
  switchNetwork,
} from '../support/session';

const world = useWorld({ livePicture: false });

const expectText = (phone, text) => expectVisible(phone.getByText(text, { exact: true }));
const askForCode = (phone) =>
  codeMailedAfter(world.backend, () => button(phone, 'Email me a code').click());

async function expectSignedIn(phone, { username } = HOME_LOGIN) {
  await openTab(phone, 'Menu');
  await expectText(phone, username);
}

async function signedInPhone(login) {
  const phone = await world.openPhone();
  await signIn(phone, login);
  return phone;
}

async function signOut(phone) {
  await button(phone, 'Sign out').click();
  await button(phone.getByRole('dialog'), 'Sign out').click();
}

describe('signing in', () => {
  test('a refusal shows inline, a sign-in outlasts 48 h, and sign-out leaves nothing', async () => {
    const phone = await world.openPhone();
    await openTab(phone, 'Menu');
    await button(phone, 'Sign in').click();
    await field(phone, 'Username').fill(` ${HOME_LOGIN.username.toUpperCase()} `);
    await button(phone, 'Sign in').click();
    await expectText(phone, 'Enter your password.');
    await field(phone, 'Password').fill('not the password');
    await button(phone, 'Sign in').click();
    await expectText(phone, 'Wrong username or password.');
    await field(phone, 'Password').fill(HOME_LOGIN.password);
    await button(phone, 'Sign in').click();
    await expectSignedIn(phone);

    await world.backend.changeState({ clockOffsetSec: 48 * 3600 + 60 });
    await phone.reload();
    await expectSignedIn(phone);

    await openFromMenu(phone, 'Settings');
    await signOut(phone);
    await expectGone(phone.getByText(`${HOME_LOGIN.username}@example.com`));
    expect(await phone.evaluate('JSON.stringify(localStorage)')).not.toContain('refreshToken');
    await expect
      .poll(() => phone.evaluate('Object.keys(localStorage).join()'))
      .not.toContain('keychain');
  });

  test('a newcomer activates the account with a mailed code', async () => {
    const phone = await world.openPhone();
    await openTab(phone, 'Menu');
    await button(phone, 'Sign in').click();
    await field(phone, 'Username').fill(NEWCOMER);
    await button(phone, /Activate your account/).click();
    await field(phone, 'Code').fill(await askForCode(phone));
    await field(phone, 'New password').fill('short');
    await field(phone, 'New PIN').fill('5170');
    await button(phone, 'Activate account').click();
    await expectText(phone, 'Use at least 10 characters.');

    const login = { username: NEWCOMER, password: 'a long walk north' };
    await field(phone, 'New password').fill(login.password);
    await button(phone, 'Activate account').click();
    await expectSignedIn(phone, login);
    const { body } = await world.api().post('/auth/login', login);
    await verifyPin(world.backend.platform, body.userId, '5170');
  });

  test('an ended sign-in returns to Sign-in, and the PIN change then resumes', async () => {
    const { platform } = world.backend;
    const { body: tablet } = await world.api().post('/auth/login', OTHER_LOGIN);
    const phone = await signedInPhone(OTHER_LOGIN);
    await openFromMenu(phone, 'Settings');
    await button(phone, /^Change PIN/).click();
    await field(phone, 'Code').fill(await askForCode(phone));
    await field(phone, 'New PIN').fill('6203');

    async function endSignInFirst(route) {
      await signOutHousehold(platform, tablet.householdId);
      await expect.poll(async () => (await world.api(tablet).get('/context')).status).toBe(401);
      await route.continue();
    }
    await phone.route('**/account/pin', endSignInFirst, { times: 1 });
    await button(phone, 'Save PIN').click();
    await expectVisible(phone.getByText('You have been signed out'));
    await completeSignIn(phone, OTHER_LOGIN);
    await expectVisible(button(phone, /^Change PIN/));
    await verifyPin(platform, tablet.userId, '6203');
  });

  test('the other equipment and a suspension each get a screen, with a way out', async () => {
    const phone = await signedInPhone(OTHER_EQUIPMENT_LOGIN);
    await expectText(phone, 'Your decoder uses our other TV app');
    await expectGone(phone.getByRole('tab'));

    const { platform } = world.backend;
    const { home } = await devHouseholdIds(platform);
    await setSuspended(platform, home, true);
    await signOut(phone);
    await expectText(phone, 'Your subscription is on hold');
    await setSuspended(platform, home, false);
    await switchNetwork(phone);
    await expectVisible(phone.getByRole('tab'));
  });
});

describe('launch', () => {
  const banner = (phone) => phone.getByRole('alert').filter({ has: button(phone, 'Retry') });

  test('a hanging backend leaves Downloads in reach, then brings the retry banner', async () => {
    const phone = await signedInPhone();
    await world.backend.changeState({ delayMs: 600_000 });
    await phone.reload();
    await button(phone, 'Open Downloads').click();
    await expectText(phone, 'No downloads yet');
    await expectVisible(banner(phone).getByText('The TV service is taking too long.'));

    await world.backend.changeState({ delayMs: 0 });
    await switchNetwork(phone);
    await expectGone(banner(phone));
    await button(phone, 'Back').click();
    await expectSignedIn(phone);
  });

  test("a hotel's page brings the banner and signs nobody out, whatever its status", async () => {
    const phone = await signedInPhone();
    const headers = { 'access-control-allow-origin': '*', 'content-type': 'text/html' };
    await phone.route(`${world.backend.url}/**`, async (route) => {
      // The guest is let out at the moment of the tap, so no poll clears the banner first.
      if (await phone.evaluate('window.tapped').catch(() => false)) return route.continue();
      const status = route.request().url().endsWith('/context') ? 200 : 401;
      return route.fulfill({ status, headers, body: '<h1>Enter your room number</h1>' });
    });
    await phone.reload();
    await button(banner(phone), 'Open Downloads').click();
    await expectText(phone, 'No downloads yet');

    await phone.evaluate("addEventListener('click', () => (window.tapped = true), true)");
    await button(banner(phone), 'Retry').click();
    await expectGone(banner(phone));
    await button(phone, 'Back').click();
    await expectSignedIn(phone);
  });

  test('with no network the app opens Downloads, at launch and later, and other screens say why', async () => {
    const phone = await world.openPhone({
      prepare: (page) => page.addInitScript("localStorage.setItem('phone.connection', 'none')"),
    });
    const offlineNote = phone.getByRole('alert').getByText('You are offline');
    await expectText(phone, 'No downloads yet');
    await expectVisible(offlineNote);

    await switchNetwork(phone, 'wifi');
    await expectGone(offlineNote);
    await button(phone, 'Back').click();
    await expectVisible(picture(phone));
    await openTab(phone, 'Menu');
    await expectText(phone, 'At home');

    await phone.context().setOffline(true);
    await expectText(phone, 'No downloads yet');

    await button(phone, 'Back').click();
    await openTab(phone, 'Live TV');
    await expectText(phone.getByRole('status'), 'You are offline');
    await openFromMenu(phone, 'Settings');
    await expectText(phone, /^Connect to watch TV, or to sign in/);
    await button(phone, 'Back').click();

    await openTab(phone, 'Film and Series');
    await expectVisible(phone.getByRole('heading', { name: 'You are offline' }));
    await button(phone, 'Open Downloads').click();
    await expectVisible(offlineNote);
    await button(phone, 'Back').click();
    await phone.context().setOffline(false);
    await expectText(phone, 'New releases');
  });
});
