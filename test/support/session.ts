import logins from '../../dev/accounts.json' with { type: 'json' };
import { storeBeforeStart } from './browser';
import { button, expectGone, openTab } from './journey';

export const [HOME_LOGIN, OTHER_LOGIN, OTHER_EQUIPMENT_LOGIN] = logins;

export const field = (phone, label) =>
  phone.getByLabel(label, { exact: true }).filter({ visible: true });

/** Fills in the Sign-in screen that is open, and waits for it to close. */
export async function completeSignIn(phone, { username, password } = HOME_LOGIN) {
  await field(phone, 'Username').fill(username);
  await field(phone, 'Password').fill(password);
  await field(phone, 'Password').press('Enter');
  await expectGone(field(phone, 'Password'));
}

/** Signs in from the Menu tab, and stays there. */
export async function signIn(phone, login = HOME_LOGIN) {
  await openTab(phone, 'Menu');
  await button(phone, 'Sign in').click();
  await completeSignIn(phone, login);
}

/** Prepares a phone that was signed in when it was last used. */
export const signedInBefore = async (world, page) => {
  const { body: tokens } = await world.api().post('/auth/login', HOME_LOGIN);
  await storeBeforeStart(page, 'keychain.tokens', tokens);
};

/** Opens My library, Downloads, Recordings, Reminders or Settings. */
export async function openFromMenu(phone, name) {
  await openTab(phone, 'Menu');
  await button(phone, new RegExp(`^${name}`)).click();
}

/** Puts the phone on a new 'wifi' or 'cellular' network. For none, use `context().setOffline`. */
export const switchNetwork = (phone, connection = 'wifi') =>
  phone.evaluate((chosen) => {
    localStorage.setItem('phone.connection', chosen);
    new BroadcastChannel('phone.connection').postMessage(null);
  }, connection);

/** Takes the phone 'home' or 'away', with the network change that a real move brings. */
export async function movePhone(world, phone, network) {
  await world.backend.changeState({ network });
  await switchNetwork(phone);
}
