import { refreshTokens, Tokens } from '@afterglow/core/accounts/contract';
import { nullIfRefused } from '../api/ApiError';
import type { Api } from '../api/client';
import type { Secrets } from '../platform/secrets';

const SECRET_NAME = 'tokens';

export interface TokenKeeper {
  current(): Promise<Tokens | null>;
  /** Rejects, and changes nothing, if the keychain fails. */
  replace(tokens: Tokens | null): Promise<void>;
  /** Callers share one refresh. Rejects, keeping the tokens, unless the backend gave a verdict. */
  refresh(): Promise<void>;
}

interface Listeners {
  onChange(tokens: Tokens | null): void;
  /** The backend has ended the sign-in. */
  onEnded(): void;
}

export function createTokenKeeper(secrets: Secrets, api: Api, listeners: Listeners): TokenKeeper {
  let held: Tokens | null | undefined;
  let reading: Promise<void> | null = null;
  let refreshing: Promise<void> | null = null;
  let replacements = 0;

  function hold(tokens: Tokens | null) {
    held = tokens;
    listeners.onChange(tokens);
  }

  const store = (tokens: Tokens | null) =>
    tokens ? secrets.write(SECRET_NAME, JSON.stringify(tokens)) : secrets.remove(SECRET_NAME);

  async function read() {
    try {
      const stored = await secrets.read(SECRET_NAME);
      if (held === undefined) hold(stored === null ? null : Tokens.parse(JSON.parse(stored)));
    } catch {
      // A locked keychain is not a sign-out; the next call reads it again.
    }
  }

  async function trade() {
    if (!held) return;
    const startedAfter = replacements;
    const renewed = await api
      .call(refreshTokens, { body: { refreshToken: held.refreshToken } })
      .catch(nullIfRefused('sign_in_ended'));
    if (replacements !== startedAfter) return;
    // Using the new pair retires the stored one, so it must be safe in the keychain first.
    await store(renewed);
    if (replacements !== startedAfter) return;
    hold(renewed);
    if (!renewed) listeners.onEnded();
  }

  return {
    async current() {
      if (held === undefined) await (reading ??= read().finally(() => (reading = null)));
      return held ?? null;
    },
    async replace(tokens) {
      replacements++;
      await store(tokens);
      replacements++;
      hold(tokens);
    },
    refresh: () => (refreshing ??= trade().finally(() => (refreshing = null))),
  };
}
