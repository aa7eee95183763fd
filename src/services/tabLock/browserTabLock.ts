import type { TabLock } from './tabLock';
import { createWebLocksTabLock, LOCK_NAME } from './webLocksTabLock';

/** The tab that announced itself last holds the lock. */
const broadcastTabLock: TabLock = {
  requestLock(onChange) {
    const channel = new BroadcastChannel(LOCK_NAME);
    channel.addEventListener('message', () => onChange(false));

    function takeOverLock(): void {
      channel.postMessage('takeOverLock');
      onChange(true);
    }

    takeOverLock();
    return { takeOverLock, releaseLock: () => channel.close() };
  },
};

export function createBrowserTabLock(): TabLock {
  // Web Locks need a secure context, which a plain-HTTP address on a local network is not.
  if (!navigator.locks) return broadcastTabLock;
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return createWebLocksTabLock(navigator.locks, navigation?.type === 'reload');
}
