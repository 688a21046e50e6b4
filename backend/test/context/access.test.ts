import { fillPath } from '@afterglow/core/api/route';
import { HOUR } from '@afterglow/core/time';
import { beforeAll, expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { addHousehold, AWAY } from '../../../test/support/households';
import { addChannels, addPrograms } from '../../../test/support/listings';
import { addTitle } from '../../../test/support/titles';
import { setSuspended } from '../../src/accounts/edit-households';
import { addDecoder } from '../../src/decoders/registry';

const backend = useBackend();

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;
const closedRoutes = () => backend.routes.filter(({ access }) => access !== 'anyone');

let owner;
/** Whatever would give the owner away in an answer. */
let traces;
/** For each closed route: a call on the owner's things, and the status that another household gets. */
let aims;

beforeAll(async () => {
  owner = await addHousehold(backend, { username: 'the-owner', pin: '9090' });
  await addChannels(backend, { id: 'one' });
  const [{ id: programId }] = await addPrograms(backend, {
    channelId: 'one',
    title: 'Harbour Watch',
    seriesId: 'harbour-watch',
    start: backend.clock.now() + HOUR,
  });
  const { id: titleId } = await addTitle(backend);
  const { id: decoderId } = await addDecoder(backend.platform, owner.id, {
    name: 'Den',
    tuners: 2,
  });
  const order = { decoderId, programId, kind: 'series' };
  const sale = { id: titleId, body: { pin: owner.pin }, status: 403 };
  await owner.api.post('/recordings', order);
  await owner.api.post(`/decoders/${decoderId}/tune`, { programId });
  await owner.api.post(`/titles/${titleId}/buy`, sale.body);

  const [recording, rule, reminder, entitlement] = await Promise.all(
    ['/recordings', '/series-rules', '/reminders', '/entitlements'].map(
      async (path) => (await owner.api.get(path)).body[0].id,
    ),
  );
  traces = [owner.id, owner.userId, owner.email, decoderId, recording, rule, reminder, entitlement];
  aims = {
    'GET /account': { status: 200 },
    'POST /account/pin/code': { status: 204 },
    'PUT /account/pin': { body: { code: '00000000', pin: '1111' }, status: 403 },
    'GET /entitlements': { status: 200 },
    'POST /titles/{id}/rent': sale,
    'POST /titles/{id}/buy': sale,
    'GET /titles/{id}/stream': { id: titleId, status: 403 },
    'POST /downloads/{entitlementId}/license': { id: entitlement, body: { titleId }, status: 404 },
    'GET /decoders': { status: 200 },
    'POST /decoders/{id}/tune': { id: decoderId, body: { programId }, status: 404 },
    'GET /recordings': { status: 200 },
    'POST /recordings': { body: order, status: 404 },
    'DELETE /recordings/{id}': { id: recording, status: 404 },
    'GET /series-rules': { status: 200 },
    'DELETE /series-rules/{id}': { id: rule, status: 404 },
    'GET /reminders': { status: 200 },
    'DELETE /reminders/{id}': { id: reminder, status: 404 },
  };
});

function call(api, route) {
  const { id = 'one', body } = aims[nameOf(route)] ?? {};
  return api[route.method](
    fillPath(route.path, () => id),
    body,
  );
}

/** Calls every route. `expected` gives what a closed one must answer. */
async function walk(api, expected) {
  for (const route of backend.routes) {
    const answer = await call(api, route);
    const leaked = traces.filter((trace) => JSON.stringify(answer.body).includes(trace));
    expect(leaked, nameOf(route)).toEqual([]);
    expect(answer.status, nameOf(route)).not.toBe(500);
    if (route.access !== 'anyone') expect(answer, nameOf(route)).toMatchObject(expected(route));
  }
}

const refusedWith = (code) => ({ body: { code } });
const asAimed = (route) => ({ status: aims[nameOf(route)].status });

test('every route declares an access rule, and the closed ones are those listed here', () => {
  for (const route of backend.routes) {
    expect(['anyone', 'household', 'decoders', 'account'], nameOf(route)).toContain(route.access);
  }
  expect(closedRoutes().map(nameOf).sort()).toEqual(Object.keys(aims).sort());
});

test('a stranger is asked to sign in on every closed route', () =>
  walk(backend.api({ from: AWAY }), () => refusedWith('sign_in_required')));

test("another household reaches nothing of the owner's, even from the owner's network", async () => {
  const other = await addHousehold(backend);
  await walk(other.api, asAimed);
  await walk(backend.api({ from: owner.address, token: other.token }), asAimed);
  await walk(other.atHome, (route) =>
    route.access === 'account' ? refusedWith('sign_in_required') : asAimed(route),
  );
});

test('a household on the other equipment commands no decoder', async () => {
  const { api } = await addHousehold(backend, { equipment: 'silver-button' });
  await walk(api, (route) =>
    route.access === 'decoders' ? refusedWith('other_equipment') : asAimed(route),
  );
});

test('a suspended household is refused on every closed route', async () => {
  const { api, reference } = await addHousehold(backend);
  await setSuspended(backend.platform, reference, true);
  await backend.admission.catchUp();
  await walk(api, () => refusedWith('household_suspended'));
});

test('the same calls succeed for the owner, whose things are as they were', async () => {
  expect((await owner.api.get('/recordings')).body).toMatchObject([{ state: 'scheduled' }]);
  expect((await owner.api.get('/reminders')).body).toMatchObject([{ state: 'pending' }]);
  expect((await owner.api.get('/series-rules')).body).toHaveLength(1);
  // The film is already bought, and no code was mailed to the owner.
  const repeatable = closedRoutes().filter(({ path }) => !/\/(rent|pin)$/.test(path));
  for (const route of repeatable) {
    expect((await call(owner.api, route)).status, nameOf(route)).toBeLessThan(300);
  }
});
