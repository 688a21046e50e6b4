import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../platform/secrets';

const entry = (name: string) => ({ service: `afterglow.${name}` });

export const keychainSecrets: Secrets = {
  async read(name) {
    const stored = await getGenericPassword(entry(name));
    return stored ? stored.password : null;
  },
  async write(name, value) {
    // No biometrics: the watch uses the sign-in while the phone is locked in a pocket.
    const stored = await setGenericPassword(name, value, {
      ...entry(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error(`The keychain did not store "${name}"`);
  },
  async remove(name) {
    await resetGenericPassword(entry(name));
  },
};
