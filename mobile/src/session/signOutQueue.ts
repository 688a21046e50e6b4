import { signOut } from '@afterglow/core/accounts/contract';
import type { Api } from '../api/client';
import type { Secrets } from '../platform/secrets';

/** Refresh tokens, one on each line. */
const SECRET_NAME = 'sign-outs';

/** Keeps each sign-out in the keychain until the backend has confirmed it. */
export function createSignOutQueue(secrets: Secrets, api: Api) {
  let waiting: Set<string> | undefined;
  let delivering: Promise<unknown> | null = null;

  async function load() {
    if (waiting) return waiting;
    const stored = await secrets.read(SECRET_NAME);
    return (waiting ??= new Set(stored?.split('\n')));
  }

  const store = (refreshTokens: Set<string>) =>
    refreshTokens.size > 0
      ? secrets.write(SECRET_NAME, [...refreshTokens].join('\n'))
      : secrets.remove(SECRET_NAME);

  async function sendAll() {
    const refreshTokens = await load();
    for (const refreshToken of refreshTokens) {
      await api.call(signOut, { body: { refreshToken } });
      refreshTokens.delete(refreshToken);
      await store(refreshTokens);
    }
  }

  return {
    /** Rejects if the keychain fails. */
    add: async (refreshToken: string) => store((await load()).add(refreshToken)),

    /** What does not get through waits for the next time. */
    deliver() {
      delivering ??= Promise.allSettled([sendAll()]).finally(() => (delivering = null));
    },
  };
}
