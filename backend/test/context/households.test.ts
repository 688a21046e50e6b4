import { writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { addHousehold } from '../../../test/support/households';
import { runOperator } from '../../../test/support/operator';
import {
  assignNetwork,
  editHousehold,
  removeAccount,
  setSuspended,
  signOutHousehold,
} from '../../src/accounts/edit-households';
import { describeHousehold, searchHouseholds } from '../../src/accounts/households';
import { importHouseholds } from '../../src/accounts/import-households';
import { startAdmission } from '../../src/context/admission';
import { locateAddress } from '../../src/context/network-claims';
import { sourceAddressBehind } from '../../src/context/source-address';

const backend = useBackend();

const csv = (...rows) => ['household,networks,username,email', ...rows].join('\n');
const importRows = (...rows) => importHouseholds(backend.platform, Buffer.from(csv(...rows)));

async function contextAt(from) {
  await backend.admission.catchUp();
  return (await backend.api({ from }).get('/context')).body;
}

const AS_STRANGER = { context: 'away', householdId: null };

/** Another node on the same database, which hears no announcement. */
async function startDeafNode(trustedProxies = ['loopback']) {
  const node = await startAdmission({
    ...backend.platform,
    announcements: { on() {} },
    sourceAddress: sourceAddressBehind(trustedProxies),
  });
  onTestFinished(node.stop);
  return node;
}

const requestVia = (forwardedFor, token) => ({
  socket: { remoteAddress: '127.0.0.1' },
  headers: { 'x-forwarded-for': forwardedFor, authorization: token && `Bearer ${token}` },
});

test('home is matched by prefix, in every spelling of an address', async () => {
  const { id } = await addHousehold(backend, {
    networks: ['203.0.113.7', '2001:db8:aa:bb00::/56'],
  });
  for (const address of ['203.0.113.7', '::ffff:203.0.113.7', '2001:DB8:aa:bb01::9']) {
    expect(await contextAt(address)).toMatchObject({ context: 'home', householdId: id });
  }
  for (const address of ['203.0.113.6', '2001:db8:aa:bc00::9', 'fe80::1%eth0', 'unknown']) {
    expect(await contextAt(address)).toMatchObject(AS_STRANGER);
  }
});

test('only listed proxies are believed, reading from the right', async () => {
  const { address } = await addHousehold(backend);
  const node = await startDeafNode(['loopback', '192.0.2.1']);
  expect(node.identify(requestVia(`${address}, 192.0.2.1`)).context).toBe('home');
  expect(node.identify(requestVia(`${address}, 198.51.100.9`)).context).toBe('away');
  expect(node.identify(requestVia(undefined)).context).toBe('away');
  expect((await startDeafNode([])).identify(requestVia(address)).context).toBe('away');
});

test("a signed-in viewer is away on another household's network", async () => {
  const [guest, host] = [await addHousehold(backend), await addHousehold(backend)];
  const { body } = await backend.api({ from: host.address, token: guest.token }).get('/context');
  expect(body).toMatchObject({ context: 'away', householdId: guest.id });
});

test('a shared address is nobody’s home until it is assigned to one household', async () => {
  const address = '198.51.100.20';
  const first = await addHousehold(backend, { address });
  const { warnings } = await importRows(`second,${address},,`);
  expect(warnings).toMatchObject([{ message: expect.stringContaining(address) }]);
  expect(await contextAt(address)).toMatchObject(AS_STRANGER);
  expect((await first.api.get('/context')).body.context).toBe('away');
  expect((await first.atHome.get('/entitlements')).body.code).toBe('sign_in_required');
  expect((await locateAddress(backend.platform.db, address)).verdict).toBe('shared');

  await assignNetwork(backend.platform, 'second', address);
  const second = await describeHousehold(backend.platform, 'second');
  expect(await contextAt(address)).toMatchObject({ context: 'home', householdId: second.id });
  expect(await locateAddress(backend.platform.db, `::ffff:${address}`)).toMatchObject({
    verdict: 'home',
    claims: [{ household: first.reference, releasedAt: expect.any(Date) }, { releasedAt: null }],
  });
});

test('a claim ends when an import passes the address on, and can return', async () => {
  const [a, b] = [await addHousehold(backend), await addHousehold(backend)];
  await importRows(`${a.reference},192.0.2.77,,`, `${b.reference},${a.address},,`);
  expect((await contextAt(a.address)).householdId).toBe(b.id);
  expect(await contextAt(b.address)).toMatchObject(AS_STRANGER);

  await editHousehold(backend.platform, b.reference, { networks: b.address });
  await editHousehold(backend.platform, b.reference, { equipment: 'Silver button' });
  expect(await contextAt(b.address)).toMatchObject({
    householdId: b.id,
    equipment: 'silver-button',
  });
});

test('a large import reaches the node whole, and importing it again changes nothing', async () => {
  const addressOf = (n) => `10.9.${n >> 8}.${n & 255}`;
  const rows = Array.from(
    { length: 2500 },
    (_, n) => `h${n},${addressOf(n)},u${n},u${n}@example.com`,
  );
  expect(await importRows(...rows)).toMatchObject({
    households: { added: 2500 },
    accounts: { added: 2500 },
  });
  await backend.admission.catchUp();
  const found = rows.map(
    (_, n) => backend.admission.identify(requestVia(addressOf(n))).householdId,
  );
  expect(new Set(found.filter(Boolean)).size).toBe(2500);

  const untouched = { added: 0, changed: 0 };
  expect(await importRows(...rows)).toMatchObject({ households: untouched, accounts: untouched });
  expect(await searchHouseholds(backend.platform.db, 'U2499@')).toMatchObject([
    { reference: 'h2499', usernames: ['u2499'] },
  ]);
});

test("an import that would take another household's account changes nothing", async () => {
  const { login, reference, email } = await addHousehold(backend);
  await expect(importRows(`taker,,${login.username},taker@example.com`)).rejects.toThrow(
    'belongs to another household',
  );
  expect(await searchHouseholds(backend.platform.db, 'taker')).toEqual([]);
  expect((await describeHousehold(backend.platform, reference)).accounts).toEqual([
    { username: login.username, email, activated: true, hasPin: true, devices: 1 },
  ]);
});

test('a household is found by its reference as the file spelled it', async () => {
  await importRows('№ ４２,,,');
  expect((await describeHousehold(backend.platform, '№ ４２')).reference).toBe('No 42');
  expect(await searchHouseholds(backend.platform.db, '№ ４')).toMatchObject([
    { reference: 'No 42' },
  ]);
});

test('a suspended household is told so, and has its sign-ins back when resumed', async () => {
  const household = await addHousehold(backend);
  await setSuspended(backend.platform, household.reference, true);
  await importRows(`${household.reference},${household.address},,`);
  expect(await contextAt(household.address)).toMatchObject({ ...AS_STRANGER, suspended: true });
  expect((await household.away.get('/context')).body.suspended).toBe(true);
  expect((await household.api.get('/account')).body.code).toBe('household_suspended');
  expect((await household.atHome.post('/auth/login', household.login)).body.code).toBe(
    'household_suspended',
  );

  await setSuspended(backend.platform, household.reference, false);
  await expect.poll(async () => (await household.api.get('/account')).status).toBe(200);
});

test('sign-out, removal and suspension reach a node that hears no announcement', async () => {
  const endings = [
    (household) => household.signOut(),
    ({ reference }) => signOutHousehold(backend.platform, reference),
    ({ reference, login }) => removeAccount(backend.platform, reference, login.username),
    ({ reference }) => setSuspended(backend.platform, reference, true),
  ];
  const viewers = await Promise.all(endings.map(() => addHousehold(backend)));
  const node = await startDeafNode();
  const holders = viewers.map(({ address, token }) => node.identify(requestVia(address, token)));
  const admitted = (on) => holders.filter((holder) => on.readmit(requestVia(), holder)).length;
  expect(admitted(node)).toBe(endings.length);

  await Promise.all(endings.map((end, index) => end(viewers[index])));
  await expect.poll(() => admitted(node)).toBe(0);
  expect(admitted(await startDeafNode())).toBe(0);
});

test('the operator imports a file, asks about an address, and gets plain refusals', async () => {
  const operator = (...args) => runOperator(backend.scratch.env, 'households', ...args);
  const file = `${backend.scratch.dir}/households.csv`;
  await writeFile(file, csv('Lund,192.0.2.40/30,kim,kim@example.com'));
  expect((await operator('import', file)).stdout).toContain('Households: 1 added');

  const [located, refused] = await Promise.all([
    operator('locate', '192.0.2.41', '--json'),
    operator('suspend', 'Lunde'),
  ]);
  expect(JSON.parse(located.stdout)).toMatchObject({ verdict: 'home', household: 'Lund' });
  expect(refused).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('no household "Lunde"'),
  });
});
