import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '../shared/services';

/** The default instance is excluded from iOS backups, so a restored phone gets its own device id. */
export const storage: StorageService = AsyncStorage;
