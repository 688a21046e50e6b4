import path from 'node:path';
import { Readable } from 'node:stream';
import { chargesIn, monthIn } from '@afterglow/backend/catalogue/billing';

/** Each release's sample is a folder here, named by its version. */
export const sampleFile = (version, name = '') => path.join(import.meta.dirname, version, name);

/** How the browser keeps each of the phone's stores in its localStorage. */
const PREFIXES = { asyncStorage: /^(?=afterglow\.)/, keychain: /^keychain\./ };

/** AsyncStorage and the keychain by key, and the bytes of the app's files by name. */
export async function readPhoneStorage(phone) {
  const entries = await phone.evaluate(() => Object.entries(localStorage).sort());
  const store = (prefix) =>
    Object.fromEntries(
      entries.flatMap(([key, value]) =>
        prefix.test(key) ? [[key.replace(prefix, ''), value]] : [],
      ),
    );
  const files = await phone.evaluate(async () => {
    const found = {};
    for await (const [name, handle] of await navigator.storage.getDirectory()) {
      found[name] = [...new Uint8Array(await (await handle.getFile()).arrayBuffer())];
    }
    return found;
  });
  return { asyncStorage: store(PREFIXES.asyncStorage), keychain: store(PREFIXES.keychain), files };
}

/** The app must not be running. */
export const writePhoneStorage = (phone, storage) =>
  phone.evaluate(async ({ asyncStorage, keychain, files }) => {
    Object.assign(localStorage, asyncStorage);
    for (const [name, value] of Object.entries(keychain)) localStorage[`keychain.${name}`] = value;
    const folder = await navigator.storage.getDirectory();
    for (const [name, bytes] of Object.entries(files)) {
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(Uint8Array.from(bytes));
      await file.close();
    }
  }, storage);

const ROUTES = [
  ...['/account', '/channels', '/guide/search?q=quiz', '/decoders', '/recordings'],
  ...['/series-rules', '/reminders', '/titles', '/entitlements'],
];

/** All that the household can see of what is stored, by route. */
export async function answersTo(api) {
  const answers = ROUTES.map(async (route) => [route, (await api.get(route)).body]);
  return Object.fromEntries(await Promise.all(answers));
}

export const ledgerOf = ({ platform }, madeAt) =>
  Readable.from(chargesIn(platform.db, monthIn(madeAt.slice(0, 7), 'UTC'))).toArray();
