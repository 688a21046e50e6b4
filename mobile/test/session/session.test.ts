import { getAccount, requestPinCode, signIn } from '@afterglow/core/accounts/contract';
import { signOutHousehold } from '@afterglow/backend/accounts/edit-households';
import { HOUR } from '@afterglow/core/time';
import { AxiosError, getAdapter } from 'axios';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { addHousehold, AWAY } from '../../../test/support/households';
import { addChannels } from '../../../test/support/listings';

const backend = useBackend();

beforeAll(() => addChannels(backend, { id: 'members', allowedAway: false, homeOnly: false }));

/** The session service with no screen, as when the watch wakes the app. */
async function startPhone({ from = AWAY, keychain = new Map(), locked = false } = {}) {
  vi.resetModules();
  const { allowedChannelsQuery } = await import('../../src/api/channels');
  const { createApi } = await import('../../src/api/client');
  const { createQueryClient } = await import('../../src/api/queryClient');
  const { createServerClock } = await import('../../src/api/serverClock');
  const { startSession } = await import('../../src/session/startSession');
  const { useSession } = await import('../../src/store/session');

  const api = createApi(backend.url);
  const queries = createQueryClient({ record: console.error });
  const phone = {
    ...{ from, keychain, locked, api, queries },
    connection: 'wifi',
    clock: createServerClock(),
    calls: [],
    askToSignInAgain: vi.fn(async () => {}),
    state: useSession.getState,
    channels: () => queries.fetchQuery(allowedChannelsQuery(api)),
    signIn: async ({ login }) => phone.session.signIn(await api.call(signIn, { body: login })),
  };
  api.http.defaults.proxy = false;
  api.http.interceptors.request.use((request) => {
    phone.calls.push(request.url);
    request.headers.set('x-forwarded-for', phone.from);
    return request;
  });
  api.http.interceptors.response.use(async (response) => {
    await phone.beforeReply?.(response.config.url);
    return response;
  });
  const unlocked = (use) => async (name, value) => {
    if (phone.locked) throw new Error('The keychain is locked');
    return keychain[use](name, value) ?? null;
  };
  phone.device = {
    secrets: { read: unlocked('get'), write: unlocked('set'), remove: unlocked('delete') },
    network: {
      current: async () => phone.connection,
      onChange: (listener) => (phone.networkChanged = listener),
    },
  };
  phone.session = startSession(phone, phone.askToSignInAgain);
  onTestFinished(() => void (phone.connection = 'none'));
  await phone.session.launched;
  return phone;
}

async function signedInPhone() {
  const [household, phone] = await Promise.all([addHousehold(backend), startPhone()]);
  await phone.signIn(household);
  return { household, phone };
}

test("launch makes three calls, and learns the place and the server's time", async () => {
  backend.clock.advance(30 * HOUR);
  const { id, address } = await addHousehold(backend);
  const phone = await startPhone({ from: address });
  expect(phone.state()).toMatchObject({ context: 'home', householdId: id, launching: false });
  expect(await phone.channels()).toHaveLength(1);
  expect(phone.calls.sort()).toEqual(['/channels', '/context', '/streams']);
  expect(Math.abs(phone.clock.now() - backend.clock.now())).toBeLessThan(HOUR);
});

test("leaving home signed out drops the household's data and its channels", async () => {
  const phone = await startPhone({ from: (await addHousehold(backend)).address });
  phone.queries.setQueryData(['household', 'library'], ['a film']);
  phone.from = AWAY;
  phone.networkChanged('cellular');
  await expect.poll(() => phone.state()).toMatchObject({ context: 'away', householdId: null });
  expect(phone.queries.getQueryData(['household', 'library'])).toBeUndefined();
  expect(await phone.channels()).toEqual([]);
});

test('a late answer from the old network does not undo a newer one', async () => {
  const phone = await startPhone({ from: (await addHousehold(backend)).address });
  phone.beforeReply = () => {
    Object.assign(phone, { beforeReply: null, from: AWAY });
    return phone.session.recheck();
  };
  await phone.session.recheck();
  expect(phone.state().context).toBe('away');
});

test('a timeout is an outage, unless the call is left over from one that has ended', async () => {
  const { phone, household } = await signedInPhone();
  const { defaults } = phone.api.http;
  const reachBackend = getAdapter(defaults.adapter);
  let hanging = true;
  const timeOuts = [];
  defaults.adapter = (request) =>
    new Promise((resolve, reject) => {
      if (!hanging) resolve(reachBackend(request));
      timeOuts.push(() => reject(new AxiosError('Timed out', AxiosError.ETIMEDOUT, request)));
    });
  const [first, second] = [phone.api.call(getAccount, {}), phone.api.call(getAccount, {})];
  await expect.poll(() => timeOuts.length).toBeGreaterThan(1);
  timeOuts[0]();
  await expect(first).rejects.toThrow('timeout');
  expect(phone.state().outage).toBe('timeout');

  hanging = false;
  await phone.session.recheck();
  timeOuts[1]();
  expect((await second).email).toBe(household.email);
  expect(phone.state().outage).toBeNull();
});

test('many expired calls share one refresh', async () => {
  const { phone } = await signedInPhone();
  backend.clock.advance(48 * HOUR);
  const accounts = await Promise.all([1, 2, 3, 4, 5].map(() => phone.api.call(getAccount, {})));
  expect(accounts).toHaveLength(5);
  expect(phone.calls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  expect(phone.askToSignInAgain).not.toHaveBeenCalled();
});

test('a lost refresh reply signs nobody out', async () => {
  const { phone, household } = await signedInPhone();
  backend.clock.advance(HOUR);
  phone.beforeReply = () => Promise.reject(new Error('The train entered a tunnel'));
  await expect(phone.api.call(getAccount, {})).rejects.toThrow('tunnel');

  backend.clock.advance(HOUR);
  phone.beforeReply = null;
  expect((await phone.api.call(getAccount, {})).email).toBe(household.email);
});

test('a refused refresh asks for sign-in, and the action resumes for the same account alone', async () => {
  const { phone, household } = await signedInPhone();
  async function actThenSignInAs(someone) {
    await signOutHousehold(backend.platform, household.reference);
    await backend.admission.catchUp();
    let signingIn;
    phone.askToSignInAgain.mockImplementation(() => (signingIn ??= phone.signIn(someone)));
    return phone.api.call(requestPinCode, { body: {} });
  }
  await expect(actThenSignInAs(household)).resolves.toBeUndefined();
  await expect(actThenSignInAs(await addHousehold(backend))).rejects.toThrow('session_expired');
});

test('signing out during a refresh stays signed out, with nothing left behind', async () => {
  const { phone } = await signedInPhone();
  phone.queries.setQueryData(['household', 'library'], ['a film']);
  backend.clock.advance(HOUR);
  phone.beforeReply = (url) => url === '/auth/refresh' && phone.session.signOut();
  await expect(phone.api.call(getAccount, {})).rejects.toThrow('sign_in_required');
  expect(phone.state()).toMatchObject({ signedIn: false, householdId: null });
  await expect.poll(() => phone.keychain.size).toBe(0);
  expect(phone.queries.getQueryData(['household', 'library'])).toBeUndefined();
});

test('sign-outs made offline end their sign-ins at the next contact, and no other', async () => {
  const { phone, household } = await signedInPhone();
  const held = () => JSON.parse(phone.keychain.get('tokens'));
  const statusesOf = (signIns) =>
    Promise.all(signIns.map(async (as) => (await backend.api(as).get('/account')).status));
  phone.connection = 'none';
  const ended = [];
  while (ended.length < 2) {
    ended.push(held());
    await phone.session.signOut();
    expect(phone.state().signedIn).toBe(false);
    await phone.signIn(household);
  }
  expect(await statusesOf(ended)).toEqual([200, 200]);

  const restarted = await startPhone({ keychain: phone.keychain });
  await expect.poll(() => [...restarted.keychain.keys()]).toEqual(['tokens']);
  expect(await statusesOf([...ended, held()])).toEqual([401, 401, 200]);
  expect((await backend.api().post('/auth/refresh', ended[0])).body.code).toBe('sign_in_ended');
});

test("a sign-out that a hotel's page answers is sent again", async () => {
  const { phone } = await signedInPhone();
  const ended = JSON.parse(phone.keychain.get('tokens'));
  const { defaults } = phone.api.http;
  const reachBackend = getAdapter(defaults.adapter);
  const hotel = vi.fn(async (config) => ({ config, status: 200, data: '<h1>Welcome</h1>' }));
  defaults.adapter = (request) => (request.url === '/auth/logout' ? hotel : reachBackend)(request);
  await phone.session.signOut();
  await expect.poll(() => hotel).toHaveBeenCalled();

  defaults.adapter = reachBackend;
  await expect.poll(() => phone.session.recheck().then(() => phone.keychain.size)).toBe(0);
  expect((await backend.api(ended).get('/account')).status).toBe(401);
});

test('a keychain that cannot be read at launch is read again later', async () => {
  const { keychain } = (await signedInPhone()).phone;
  const phone = await startPhone({ keychain, locked: true });
  expect(await phone.channels()).toEqual([]);
  phone.locked = false;
  await phone.session.recheck();
  expect(phone.state().signedIn).toBe(true);
  expect(await phone.channels()).toHaveLength(1);
});
