export interface TabLockHandle {
  /** Takes the lock from the tab that holds it. */
  takeOverLock(): void;
  /** Gives up the lock or the wait for it. The listener is not called again. */
  releaseLock(): void;
}

/** Lets one running copy of the app use the storage at a time. */
export interface TabLock {
  /** Calls `onChange(true)` when this copy gets the lock, and `onChange(false)` when another has it. */
  requestLock(onChange: (isHeld: boolean) => void): TabLockHandle;
}

/** A phone runs one copy of the app. */
export const singleInstanceLock: TabLock = {
  requestLock(onChange) {
    onChange(true);
    return { takeOverLock: () => undefined, releaseLock: () => undefined };
  },
};
