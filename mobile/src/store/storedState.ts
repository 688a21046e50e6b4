import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A zustand store that is kept on the phone. Give each field of the schema a `.catch()` default,
 * so that one unreadable value does not cost the others. Await `loaded` before the first write.
 */
export function createStoredState<State extends object>(name: string, schema: z.ZodType<State>) {
  const store = create<State>()(
    persist(() => schema.parse({}), {
      name: `afterglow.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, initial) => schema.safeParse(stored).data ?? initial,
      skipHydration: true,
    }),
  );
  const load = async () => void (await store.persist.rehydrate());
  return Object.assign(store, { loaded: load() });
}
