import { createStore, type StoreApi } from 'zustand/vanilla';

import { listUnreadableIds } from '@/persistence/appData';
import { openListDocument, type ListDocument } from '@/persistence/listDocument';
import type { OrderedStorage } from '@/persistence/orderedStorage';
import { namedRangeSchema, type NamedRange } from '@/persistence/rangeSchema';
import { upsertRecords } from '@/persistence/recordList';

import type { ToastState } from './toastStore';

/** The user's named ranges. Storage is read on the first call of any action, not at start-up. */
export interface RangeState {
  readonly ranges: readonly NamedRange[];
  /** After "failed", the next action reads storage again. */
  readonly status: 'unloaded' | 'loaded' | 'failed';
  readonly unreadableCount: number;
  loadRanges(): Promise<readonly NamedRange[]>;
  /** Adds each range, or replaces the one with the same id. Resolves to false if not stored. */
  saveRanges(ranges: readonly NamedRange[]): Promise<boolean>;
  deleteRange(rangeId: string): Promise<boolean>;
}

export function createRangeStore(
  storage: OrderedStorage,
  toasts: StoreApi<ToastState>,
): StoreApi<RangeState> {
  let pendingDocument: Promise<ListDocument<NamedRange> | null> | undefined;

  return createStore<RangeState>((set, get) => {
    async function readDocument(): Promise<ListDocument<NamedRange> | null> {
      try {
        const document = await openListDocument(storage, 'ranges', namedRangeSchema);
        toasts.getState().reportUnreadableRecords(listUnreadableIds('ranges', document));
        set({
          ranges: document.items,
          status: 'loaded',
          unreadableCount: document.unreadableCount,
        });
        return document;
      } catch {
        pendingDocument = undefined;
        set({ status: 'failed' });
        return null;
      }
    }

    function getDocument(): Promise<ListDocument<NamedRange> | null> {
      pendingDocument ??= readDocument();
      return pendingDocument;
    }

    async function updateRanges(
      update: (ranges: readonly NamedRange[]) => NamedRange[],
    ): Promise<boolean> {
      const document = await getDocument();
      if (!document) {
        toasts.getState().reportWriteFailure();
        return false;
      }
      set({ ranges: update(get().ranges) });
      return document.saveItems(get().ranges);
    }

    return {
      ranges: [],
      status: 'unloaded',
      unreadableCount: 0,
      async loadRanges() {
        await getDocument();
        return get().ranges;
      },
      saveRanges: (added) => updateRanges((ranges) => upsertRecords(ranges, added)),
      deleteRange: (rangeId) => updateRanges((ranges) => ranges.filter(({ id }) => id !== rangeId)),
    };
  });
}
