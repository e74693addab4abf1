import type { ZodType } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../shared/services';

export type PersistenceServices = Pick<Services, 'storage' | 'logger'>;

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the latest change has been written: true if it is now in storage. */
  waitUntilSaved: () => Promise<boolean>;
}

interface PersistedStoreOptions<State> {
  name: string;
  version: number;
  /**
   * Validates the stored state, and gives the initial state for `{}`. Each field has a `catch`
   * value, so that one damaged field does not discard the others.
   */
  schema: ZodType<State>;
}

/** Resolves once the stored state is loaded. A storage failure is logged, never thrown. */
export async function createPersistedStore<State extends object>(
  { storage, logger }: PersistenceServices,
  { name, version, schema }: PersistedStoreOptions<State>,
): Promise<PersistedStore<State>> {
  let latestWrite = Promise.resolve(true);
  let hasReadEntry = false;

  async function writeItem(key: string, value: string): Promise<boolean> {
    // An entry that could not be read may be intact, so it is kept for the next launch.
    if (!hasReadEntry) {
      return false;
    }
    try {
      await storage.setItem(key, value);
      return true;
    } catch (error) {
      logger.warn(`Cannot write storage key "${key}"`, error);
      return false;
    }
  }

  const orderedStorage: StateStorage = {
    removeItem: storage.removeItem,
    getItem: async key => {
      const value = await storage.getItem(key);
      hasReadEntry = true;
      return value;
    },
    // Chained, so that an older state never overwrites a newer one.
    setItem: (key, value) => {
      latestWrite = latestWrite.then(() => writeItem(key, value));
    },
  };

  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      version,
      storage: createJSONStorage(() => orderedStorage),
      skipHydration: true,
      merge: storedState => schema.parse(storedState ?? {}),
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          logger.warn(`Cannot load storage key "${name}"`, error);
        }
      },
    }),
  );
  await store.persist.rehydrate();
  return { ...store, waitUntilSaved: () => latestWrite };
}
