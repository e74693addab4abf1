import { v4 as createUuid, validate as isUuid } from 'uuid';

import type { PersistenceServices } from './persistedStore';

const STORAGE_KEY = 'deviceId';

/** When storage fails, the id lasts for this launch only and a stored one is left untouched. */
export async function loadDeviceId({ storage, logger }: PersistenceServices): Promise<string> {
  const newId = createUuid();
  try {
    const storedId = await storage.getItem(STORAGE_KEY);
    if (storedId !== null && isUuid(storedId)) {
      return storedId;
    }
    await storage.setItem(STORAGE_KEY, newId);
  } catch (error) {
    logger.warn(`Cannot access storage key "${STORAGE_KEY}"`, error);
  }
  return newId;
}
