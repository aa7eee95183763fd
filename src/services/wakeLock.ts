import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

export function createDeviceWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `cutcard-${lockCount++}`;
      const activation = activateKeepAwakeAsync(tag);
      // A browser or a power-saving mode may refuse the lock; the caller works without it.
      activation.catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
