import type { KeyValueStorage } from '@/services/storage';

import { isAppKey } from './keys';

/** Includes unreadable records. Rejects if a key could not be removed. */
export async function removeAppKeys(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isAppKey);
  // iOS rewrites its index of all keys on every call, so one call per key would be quadratic.
  await storage.multiRemove(keys);
}
