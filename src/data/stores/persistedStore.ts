import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_VERSION = 1;

/** A list that drops its invalid items and keeps the others. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null))
    .catch([]);
}

/**
 * Creates a store under its own storage key. Every field of `schema` needs a `catch` value, which is
 * both its initial value and the replacement for a stored value that is missing or invalid.
 */
export function createPersistedStore<State>(name: string, schema: z.ZodType<State>) {
  return createStore<State>()(
    persist<State, [], [], unknown>(() => schema.parse({}), {
      name: `draftside.${name}`,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // Without `migrate`, zustand discards another version's state instead of passing it to `merge`.
      migrate: storedState => storedState,
      merge: (storedState, initialState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
}
