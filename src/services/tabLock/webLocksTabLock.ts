import type { TabLock } from './tabLock';

export const LOCK_NAME = 'cutcard-storage';

/** The previous page of the same tab can hold the lock for a moment after a navigation. */
const CONTENTION_DELAY_MS = 750;

/**
 * A reloaded tab takes the lock without waiting: its previous page may still hold it, or a waiting
 * tab may have received it during the reload.
 */
export function createWebLocksTabLock(locks: LockManager, isReload: boolean): TabLock {
  return {
    requestLock(onChange) {
      let controller = new AbortController();

      function startRequest(shouldSteal: boolean): void {
        controller.abort();
        controller = new AbortController();
        const { signal } = controller;
        const released = new Promise((resolve) => signal.addEventListener('abort', resolve));
        let isGranted = false;

        async function reportContention(): Promise<void> {
          // The reply is queued behind a grant that a busy page has not handled yet.
          const { pending = [] } = await locks.query();
          const isWaiting = !isGranted && pending.some(({ name }) => name === LOCK_NAME);
          if (isWaiting && !signal.aborted) onChange(false);
        }

        function holdLock(): Promise<unknown> {
          isGranted = true;
          if (!signal.aborted) onChange(true);
          return released;
        }

        function handleRejection(): void {
          if (signal.aborted) return;
          if (isGranted) {
            onChange(false);
            startRequest(false);
          } else {
            // The browser denies locks only with storage, whose failure the app then reports.
            onChange(true);
          }
        }

        const timer = setTimeout(reportContention, CONTENTION_DELAY_MS);
        locks
          .request(LOCK_NAME, shouldSteal ? { steal: true } : { signal }, holdLock)
          .finally(() => clearTimeout(timer))
          .catch(handleRejection);
      }

      startRequest(isReload);
      return { takeOverLock: () => startRequest(true), releaseLock: () => controller.abort() };
    },
  };
}
