import { DAY, HOUR, MINUTE } from '@afterglow/core/time';
import { describe, expect, test, vi } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { addHousehold, codeMailedAfter } from '../../../test/support/households';
import { setAccount } from '../../src/accounts/edit-households';
import { pruneAccounts } from '../../src/accounts/feature';
import { verifyPin } from '../../src/accounts/pin';
import { attempts, mailedCodes, signIns } from '../../src/accounts/tables';
import { userWithId } from '../../src/accounts/users';
import { enqueue } from '../../src/platform/jobs';

const backend = useBackend();

const post = (path, body, from) => backend.api({ from }).post(path, body);
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const statusWith = async ({ token }) => (await backend.api({ token }).get('/context')).status;
const passwordCode = (username, language) =>
  codeMailedAfter(backend, () => post('/auth/code', { username, language }));

/** How many of `times` simultaneous calls ended with each status. */
async function race(times, call) {
  const tally = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, n) => call(n)))) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

describe('passwords', () => {
  test('a username ignores case and stray spaces, and secrets are kept as Argon2', async () => {
    const { id, userId, login } = await addHousehold(backend, { username: 'åse' });
    expect((await post('/auth/login', { ...login, username: ' ÅSE ' })).body).toEqual({
      token: expect.any(String),
      refreshToken: expect.any(String),
      userId,
      householdId: id,
    });
    const argon2 = expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,/);
    expect(await userWithId(backend.platform.db, userId)).toMatchObject({
      passwordHash: argon2,
      pinHash: argon2,
    });
  });

  test('answers are the same for an account that exists and one that does not', async () => {
    const { login } = await addHousehold(backend);
    for (const path of ['/auth/login', '/auth/password', '/auth/code']) {
      const guess = { password: 'a wrong password', code: '00000000' };
      const { status, body } = await post(path, { ...guess, username: 'nobody' });
      expect(await post(path, { ...guess, username: login.username })).toMatchObject({
        status,
        body,
      });
    }
    await expect.poll(() => backend.mailbox.length).toBe(1);
  });

  test('racing guesses from many addresses get ten tries, also across a restart', async () => {
    const { login } = await addHousehold(backend);
    for (const username of [login.username, 'no-such-user']) {
      const guess = (n) =>
        post('/auth/login', { username, password: `guess ${n}` }, `192.0.2.${n}`);
      expect(await race(25, guess)).toEqual({ 401: 10, 429: 15 });
    }
    await backend.restart();
    expect((await post('/auth/login', login)).body).toMatchObject({
      code: 'too_many_requests',
      retryAfterSec: expect.any(Number),
    });
    backend.clock.advance(15 * MINUTE);
    expect((await post('/auth/login', login)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an expired token is refused on an open route, and a refresh mends it 48 h later', async () => {
    const { api, refreshToken } = await addHousehold(backend);
    backend.clock.advance(48 * HOUR + MINUTE);
    expect(await api.get('/context')).toMatchObject({
      status: 401,
      body: { code: 'session_expired' },
    });
    const { body: renewed } = await api.post('/auth/refresh', { refreshToken });
    expect(await statusWith(renewed)).toBe(200);
    backend.clock.advance(-48 * HOUR);
    expect(await statusWith((await refresh(renewed)).body)).toBe(200);
  });

  test('neither token passes for the other, and a changed one passes for nothing', async () => {
    const { token, refreshToken } = await addHousehold(backend);
    expect(await statusWith({ token: refreshToken })).toBe(401);
    expect(await statusWith({ token: token.replace(/[^.]+$/, '') })).toBe(401);
    expect((await refresh({ refreshToken: token })).body.code).toBe('sign_in_ended');
    expect((await refresh({ refreshToken })).status).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated, at once or days later', async () => {
    const household = await addHousehold(backend);
    const [first, second] = await Promise.all([refresh(household), refresh(household)]);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
    expect(second.body.refreshToken).not.toBe(household.refreshToken);
    backend.clock.advance(5 * DAY);
    const { body: late } = await refresh(household);
    expect(await statusWith((await refresh(late)).body)).toBe(200);
  });

  test('a token that returns after its successor was used ends the sign-in', async () => {
    const household = await addHousehold(backend);
    const { body: newest } = await refresh((await refresh(household)).body);
    expect((await refresh(household)).status).toBe(401);
    expect((await refresh(newest)).status).toBe(401);
    expect(await statusWith(newest)).toBe(401);
  });

  test('two devices cannot take turns on one sign-in', async () => {
    const household = await addHousehold(backend);
    const { body: onPhone } = await refresh(household);
    backend.clock.advance(10 * MINUTE);
    const { body: onCopy } = await refresh(household);
    expect((await refresh(onPhone)).status).toBe(401);
    expect((await refresh(onCopy)).status).toBe(401);
  });

  test('sign-out ends that device at once, and leaves the others', async () => {
    const household = await addHousehold(backend);
    const { body: tablet } = await post('/auth/login', household.login);
    expect((await household.signOut()).status).toBe(204);
    expect(await statusWith(household)).toBe(401);
    expect((await refresh(household)).status).toBe(401);
    expect(await statusWith(tablet)).toBe(200);
  });
});

describe('mailed codes', () => {
  test('an imported account is activated with a code that works once', async () => {
    const { reference, id } = await addHousehold(backend);
    await setAccount(backend.platform, reference, { username: 'Liv', email: 'liv@example.com' });
    const login = { username: 'liv', password: 'a fresh password' };
    expect((await post('/auth/login', login)).status).toBe(401);

    const code = await passwordCode('liv', 'nb');
    expect(backend.mailbox[0]).toMatchObject({
      to: 'liv@example.com',
      subject: 'Aktiver Afterglow-kontoen din',
    });
    expect(await race(3, () => post('/auth/password', { ...login, code, pin: '0042' }))).toEqual({
      200: 1,
      403: 2,
    });
    const { body } = await post('/auth/login', login);
    expect(body.householdId).toBe(id);
    await verifyPin(backend.platform, body.userId, '0042');
  });

  test('a new password lifts a lockout, signs out other devices and keeps the PIN', async () => {
    const household = await addHousehold(backend);
    const login = { ...household.login, password: 'a fresh password' };
    expect(await race(11, () => post('/auth/login', login))).toEqual({ 401: 10, 429: 1 });

    const code = await passwordCode(login.username);
    expect(await statusWith((await post('/auth/password', { ...login, code })).body)).toBe(200);
    expect(await statusWith(household)).toBe(401);
    expect((await post('/auth/login', household.login)).status).toBe(401);
    expect((await post('/auth/login', login)).status).toBe(200);
    await verifyPin(backend.platform, household.userId, household.pin);
  });

  test.each([
    ['after 15 minutes', () => backend.clock.advance(15 * MINUTE)],
    ['once a newer one is mailed', ({ login }) => passwordCode(login.username)],
    [
      'once the email is corrected',
      ({ reference, login }) =>
        setAccount(backend.platform, reference, { ...login, email: 'right@example.com' }),
    ],
  ])('a code stops working %s', async (_when, spoil) => {
    const household = await addHousehold(backend);
    const code = await passwordCode(household.login.username);
    await spoil(household);
    expect((await post('/auth/password', { ...household.login, code })).body.code).toBe(
      'wrong_code',
    );
  });

  test('guesses at a code, and requests for one, are limited', async () => {
    const { login } = await addHousehold(backend);
    const code = await passwordCode(login.username);
    const wrong = code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10);
    expect(await race(12, () => post('/auth/password', { ...login, code: wrong }))).toEqual({
      403: 5,
      429: 7,
    });
    expect((await post('/auth/password', { ...login, code })).status).toBe(429);
    expect(await race(8, () => post('/auth/code', { username: 'flooded' }))).toEqual({
      204: 5,
      429: 3,
    });
  });

  test('one address, or one IPv6 home, cannot try account after account', async () => {
    const guess = { code: '00000000', password: 'a wrong password' };
    const attempt = (n) =>
      post('/auth/password', { ...guess, username: `u${n}` }, `2001:db8:5::${n}`);
    expect(await race(205, attempt)).toEqual({ 403: 200, 429: 5 });
  });

  test('a failed mail is retried, and no secret is in the queue or the log', async () => {
    const { login, token, refreshToken } = await addHousehold(backend);
    const { mailer, pool } = backend.platform;
    let stored;
    const send = vi.spyOn(mailer, 'send').mockImplementationOnce(async () => {
      stored = await pool.query(`select job::text from graphile_worker._private_jobs job
        union all select code::text from mailed_codes code`);
      throw new Error('The mail server is down');
    });
    const code = await passwordCode(login.username);
    expect((await post('/auth/password', { ...login, code })).status).toBe(200);

    const [unsentCode] = /^\d+$/m.exec(send.mock.calls[0][0].text);
    const written = JSON.stringify(stored.rows) + backend.logLines.join('');
    expect(written).toContain('The mail server is down');
    for (const secret of [code, unsentCode, login.password, token, refreshToken]) {
      expect(written).not.toContain(secret);
    }
  });
});

describe('the PIN', () => {
  const tryPin = ({ userId }, pin) =>
    verifyPin(backend.platform, userId, pin).then(
      () => ({ status: 'right' }),
      (refusal) => refusal,
    );

  test('the right PIN passes however many ask at once', async () => {
    const household = await addHousehold(backend);
    expect(await race(12, () => tryPin(household, household.pin))).toEqual({ right: 12 });
  });

  test('five wrong PINs lock it, and a mailed code sets a new one', async () => {
    const household = await addHousehold(backend);
    expect((await tryPin(household, '0000')).body).toMatchObject({
      code: 'wrong_pin',
      attemptsLeft: 4,
    });
    expect(await race(9, () => tryPin(household, '0000'))).toEqual({ 403: 4, 429: 5 });
    expect((await tryPin(household, household.pin)).status).toBe(429);

    const code = await codeMailedAfter(backend, () => household.api.post('/account/pin/code'));
    expect((await post('/auth/password', { ...household.login, code })).status).toBe(403);
    expect((await household.api.put('/account/pin', { code, pin: '7391' })).status).toBe(204);
    expect((await tryPin(household, '7391')).status).toBe('right');
  });

  test('an account without a PIN is told to choose one', async () => {
    const household = await addHousehold(backend, { pin: null });
    expect((await household.api.get('/account')).body.hasPin).toBe(false);
    expect((await tryPin(household, '0000')).code).toBe('pin_not_set');
  });
});

test('a sign-in ends after 90 idle days, and pruning removes only what is spent', async () => {
  const idle = await addHousehold(backend);
  await passwordCode(idle.login.username);
  backend.clock.advance(90 * DAY);
  expect((await refresh(idle)).status).toBe(401);

  const active = await addHousehold(backend);
  const { db } = backend.platform;
  await enqueue(db, pruneAccounts, {});
  const rowCounts = () =>
    Promise.all([signIns, attempts, mailedCodes].map((table) => db.$count(table)));
  await expect.poll(rowCounts).toEqual([1, 2, 0]);
  expect((await refresh(active)).status).toBe(200);
});
