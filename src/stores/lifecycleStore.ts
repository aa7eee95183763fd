import { createStore, type StoreApi } from 'zustand/vanilla';

import { removeAppKeys } from '@/persistence/removeAppKeys';
import type { Services } from '@/services/services';
import type { TabLockHandle } from '@/services/tabLock/tabLock';

import { openStores, type Stores } from './stores';

type LifecyclePhase =
  | { readonly name: 'starting' | 'waitingForTab' | 'resetting' }
  /** `generation` differs for each set of stores. */
  | { readonly name: 'ready'; readonly stores: Stores; readonly generation: number }
  | { readonly name: 'failed'; readonly error: unknown };

/** Owns the app's stores, and replaces them whenever storage changes underneath them. */
export interface LifecycleState {
  readonly phase: LifecyclePhase;
  /** Opens the stores as soon as this tab holds the lock. Returns the function that closes them. */
  startLifecycle(): () => void;
  takeOverLock(): void;
  resetAllData(): Promise<void>;
}

export function createLifecycleStore(services: Services): StoreApi<LifecycleState> {
  let lockHandle: TabLockHandle | undefined;
  // Incremented by every transition, so that one that was superseded discards its result.
  let latestGeneration = 0;

  return createStore<LifecycleState>((set, get) => {
    /** Resolves when the previous stores have finished their last write. */
    async function closeStores(name: 'starting' | 'waitingForTab' | 'resetting'): Promise<void> {
      const { phase } = get();
      latestGeneration += 1;
      const closed = phase.name === 'ready' ? phase.stores.data.storage.closeStorage() : undefined;
      set({ phase: { name } });
      await closed;
    }

    async function reopenStores(): Promise<Stores | undefined> {
      const generation = ++latestGeneration;
      const phase = await openStores(services).then<LifecyclePhase, LifecyclePhase>(
        (stores) => ({ name: 'ready', stores, generation }),
        (error: unknown) => ({ name: 'failed', error }),
      );
      if (generation === latestGeneration) set({ phase });
      return phase.name === 'ready' ? phase.stores : undefined;
    }

    async function removeAllData(): Promise<boolean> {
      try {
        await removeAppKeys(services.storage);
        services.files.clearSharedFiles();
        return true;
      } catch {
        return false;
      }
    }

    return {
      phase: { name: 'starting' },

      startLifecycle() {
        lockHandle = services.tabLock.requestLock((isHeld) => {
          void (isHeld ? reopenStores() : closeStores('waitingForTab'));
        });
        return () => {
          lockHandle?.releaseLock();
          void closeStores('starting');
        };
      },

      takeOverLock() {
        if (get().phase.name !== 'waitingForTab') return;
        set({ phase: { name: 'starting' } });
        lockHandle?.takeOverLock();
      },

      async resetAllData() {
        if (get().phase.name !== 'ready') return;
        await closeStores('resetting');
        const isComplete = await removeAllData();
        if (get().phase.name !== 'resetting') return;
        const toasts = (await reopenStores())?.toasts.getState();
        if (isComplete) toasts?.showToast('All data was removed');
        else toasts?.showToast('Some data could not be removed. Try again.', { tone: 'error' });
      },
    };
  });
}
