import { z } from 'zod';

import { createFakeLogger, createFakeStorage } from '../../dev/fakes/device';
import type { VersionedFormat } from './migrations';
import { createPersistedStore } from './persistedStore';

const schema = z.object({ count: z.number().catch(0), label: z.string().catch('default') });

function createCountMigration(convert: (count: number) => number) {
  return (stored: unknown) => ({ count: convert(schema.parse(stored).count) });
}

async function openStoredCount(storedVersion: number, format: VersionedFormat) {
  const storage = createFakeStorage();
  storage.items.set('counter', JSON.stringify({ version: storedVersion, state: { count: 1 } }));
  const services = { storage, logger: createFakeLogger() };
  const store = await createPersistedStore(services, { name: 'counter', schema, ...format });
  return { storage, store };
}

it('keeps the state when the version is raised without a migration', async () => {
  const { store } = await openStoredCount(1, { version: 2 });

  expect(store.getState()).toEqual({ count: 1, label: 'default' });
});

it('applies the migrations after the stored version, in order', async () => {
  const migrations = {
    2: createCountMigration(count => count + 100),
    3: createCountMigration(count => count + 1),
    4: createCountMigration(count => count * 10),
  };

  const { store } = await openStoredCount(2, { version: 4, migrations });

  expect(store.getState().count).toBe(20);
});

it('keeps the state of a later version', async () => {
  const { store } = await openStoredCount(3, { version: 2 });

  expect(store.getState().count).toBe(1);
});

it('does not overwrite an entry whose migration failed', async () => {
  const migrations = {
    2: () => {
      throw new Error('Migration failed');
    },
  };
  const { storage, store } = await openStoredCount(1, { version: 2, migrations });

  store.setState({ count: 5 });
  await store.waitUntilSaved();

  expect(storage.items.get('counter')).toContain('"count":1');
});
