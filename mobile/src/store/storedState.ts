import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** Writes nothing until a read has succeeded, or the defaults would replace what is stored. */
function readBeforeWriting(): StateStorage {
  let wasRead = false;
  return {
    async getItem(key) {
      const stored = await AsyncStorage.getItem(key);
      wasRead = true;
      return stored;
    },
    setItem: (key, value) => wasRead && AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/**
 * A zustand store that is kept on the phone. Give each field of the schema a `.catch()` default,
 * so that one unreadable value does not cost the others. Await `loaded` before the first write.
 */
export function createStoredState<State extends object>(name: string, schema: z.ZodType<State>) {
  const store = create<State>()(
    persist(() => schema.parse({}), {
      name: `afterglow.${name}`,
      version: 1,
      storage: createJSONStorage(readBeforeWriting),
      merge: (stored, initial) => schema.safeParse(stored).data ?? initial,
      skipHydration: true,
    }),
  );
  const load = async () => void (await store.persist.rehydrate());
  return Object.assign(store, { loaded: load() });
}

/** A stored list in which one unreadable entry does not cost the others. */
export const listOfReadable = <Entry>(entry: z.ZodType<Entry>) =>
  z
    .array(entry.nullable().catch(null))
    .transform((entries) => entries.filter((each) => each !== null))
    .catch([]);
