import type { KeyValueStorage } from '@/services/storage';

import { isAppKey } from './keys';

/** Includes unreadable records. Resolves to false if a key could not be removed. */
export async function removeAppKeys(storage: KeyValueStorage): Promise<boolean> {
  const keys = (await storage.getAllKeys()).filter(isAppKey);
  const results = await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
  return results.every(({ status }) => status === 'fulfilled');
}
