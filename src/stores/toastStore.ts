import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatQuantity } from '@/engine/text/numbers';

const MAX_VISIBLE_TOAST_COUNT = 2;

interface ToastOptions {
  readonly tone?: 'info' | 'error';
  /** A toast replaces a visible one with the same key. Defaults to the message. */
  readonly key?: string;
  readonly action?: { readonly label: string; onPress(): void };
}

export interface Toast extends ToastOptions {
  readonly key: string;
  readonly message: string;
}

export interface ToastState {
  readonly toasts: readonly Toast[];
  showToast(message: string, options?: ToastOptions): void;
  dismissToast(key: string): void;
  reportWriteFailure(): void;
  /** Shows the total number of unreadable records, if `recordIds` raises it. */
  reportUnreadableRecords(recordIds: readonly string[]): void;
}

export function createToastStore(): StoreApi<ToastState> {
  const unreadableRecordIds = new Set<string>();

  return createStore<ToastState>((set, get) => ({
    toasts: [],
    showToast(message, options) {
      const toast = { key: message, ...options, message };
      const otherToasts = get().toasts.filter(({ key }) => key !== toast.key);
      set({ toasts: [...otherToasts, toast].slice(-MAX_VISIBLE_TOAST_COUNT) });
    },
    dismissToast(key) {
      set({ toasts: get().toasts.filter((toast) => toast.key !== key) });
    },
    reportWriteFailure() {
      get().showToast('The last action was not saved. Storage may be full.', { tone: 'error' });
    },
    reportUnreadableRecords(recordIds) {
      const previousCount = unreadableRecordIds.size;
      for (const recordId of recordIds) unreadableRecordIds.add(recordId);
      if (unreadableRecordIds.size === previousCount) return;
      const message = `${formatQuantity(unreadableRecordIds.size, 'record')} could not be read`;
      get().showToast(message, { tone: 'error', key: 'unreadable' });
    },
  }));
}
