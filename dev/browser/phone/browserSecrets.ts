import type { Secrets } from '../../../mobile/src/platform/secrets';

const keyOf = (name: string) => `keychain.${name}`;

export const browserSecrets: Secrets = {
  read: async (name) => localStorage.getItem(keyOf(name)),
  write: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};
