import { importHouseholds } from '@afterglow/backend/accounts/import-households';
import { storeSecrets, userNamed } from '@afterglow/backend/accounts/users';
import { vi } from 'vitest';

/** An address that belongs to no household. */
export const AWAY = '198.51.100.50';

let lastNumber = 0;

/**
 * Imports a household with one activated account, and signs it in. `pin: null` sets no PIN.
 * Its clients are `api` (signed in at home), `away` (signed in elsewhere) and `atHome` (signed
 * out). Tokens last 15 minutes, so call `signIn()` after moving the clock; the clients follow.
 */
export async function addHousehold(backend, given = {}) {
  const number = ++lastNumber;
  const {
    reference = `household-${number}`,
    address = `10.77.${number >> 8}.${number & 255}`,
    networks = [address],
    equipment = '',
    username = `viewer${number}`,
    password = `long enough ${number}`,
    pin = '4821',
  } = given;
  const email = `${username}@example.com`;
  const row = [reference, networks.join(' '), username, email, equipment];

  const { platform } = backend;
  await importHouseholds(
    platform,
    Buffer.from(`household,networks,username,email,equipment\n${row}`),
  );
  const user = await userNamed(platform.db, username);
  await storeSecrets(platform.db, user.id, { password, pin });
  await backend.admission?.catchUp();

  const asAtHome = { from: address };
  const asAway = { from: AWAY };
  const household = {
    id: user.householdId,
    userId: user.id,
    reference,
    address,
    email,
    login: { username, password },
    pin,
    api: backend.api(asAtHome),
    away: backend.api(asAway),
    atHome: backend.api({ from: address }),
    async signIn() {
      const { status, body } = await household.atHome.post('/auth/login', household.login);
      if (status !== 200) throw new Error(`Could not sign in: ${body.message}`);
      household.token = asAtHome.token = asAway.token = body.token;
      household.refreshToken = body.refreshToken;
    },
    signOut: () => household.api.post('/auth/logout', { refreshToken: household.refreshToken }),
  };
  await household.signIn();
  return household;
}

/** Does something that mails a code to `backend.mailbox`, and gives that code. */
export async function codeMailedAfter(backend, ask) {
  const before = backend.mailbox.length;
  await ask();
  await vi.waitUntil(() => backend.mailbox.length > before, 30_000);
  return /^\d+$/m.exec(backend.mailbox[0].text)[0];
}
