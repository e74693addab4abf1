import type { ZodType } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services, Unsubscribe } from '../shared/services';
import { migrateValue, type VersionedFormat } from './migrations';

export type PersistenceServices = Pick<Services, 'storage' | 'logger'>;

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the latest change has been written: true if it is now in storage. */
  waitUntilSaved: () => Promise<boolean>;
  /** Calls `listener` whenever storage has caught up with the current state. */
  subscribeToSaves: (listener: () => void) => Unsubscribe;
}

interface PersistedStoreOptions<State> extends VersionedFormat {
  name: string;
  /**
   * Validates the stored state, and gives the initial state for `{}`. Each field has a `catch`
   * value, so that one damaged field does not discard the others.
   */
  schema: ZodType<State>;
}

/** Resolves once the stored state is loaded. A storage failure is logged, never thrown. */
export async function createPersistedStore<State extends object>(
  { storage, logger }: PersistenceServices,
  { name, schema, ...format }: PersistedStoreOptions<State>,
): Promise<PersistedStore<State>> {
  let latestWrite = Promise.resolve(true);
  let canOverwriteEntry = false;
  const saveListeners = new Set<() => void>();

  async function writeItem(key: string, value: string): Promise<boolean> {
    // An entry that could not be read or migrated may be intact, so it is kept for the next launch.
    if (!canOverwriteEntry) {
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
      canOverwriteEntry = true;
      return value;
    },
    // Chained, so that an older state never overwrites a newer one.
    setItem: (key, value) => {
      const write = latestWrite.then(() => writeItem(key, value));
      latestWrite = write;
      void write.then(isSaved => {
        if (isSaved && write === latestWrite) {
          saveListeners.forEach(listener => listener());
        }
      });
    },
  };

  function migrateState(storedState: unknown, storedVersion: number): State {
    try {
      return schema.parse(migrateValue(storedState, storedVersion, format));
    } catch (error) {
      canOverwriteEntry = false;
      throw error;
    }
  }

  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      version: format.version,
      migrate: migrateState,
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
  return {
    ...store,
    waitUntilSaved: () => latestWrite,
    subscribeToSaves: listener => {
      saveListeners.add(listener);
      return () => saveListeners.delete(listener);
    },
  };
}
