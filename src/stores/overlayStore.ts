import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogChoice {
  readonly label: string;
  readonly variant: 'primary' | 'secondary' | 'danger';
  /** Disables the button at first, so that a double tap that opens the dialog cannot press it. */
  readonly isDelayed?: boolean;
  onPress(): void;
}

interface Dialog {
  readonly title: string;
  readonly message: string;
  /** A button that only closes the dialog is added after these. */
  readonly choices: readonly DialogChoice[];
  readonly cancelLabel?: string;
}

export interface OverlayState {
  /** The open sheets and dialogs, topmost last. */
  readonly overlayIds: readonly string[];
  readonly dialog: Dialog | null;
  addOverlay(overlayId: string): void;
  removeOverlay(overlayId: string): void;
  showDialog(dialog: Dialog): void;
  closeDialog(): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    overlayIds: [],
    dialog: null,
    addOverlay: (overlayId) => set({ overlayIds: [...get().overlayIds, overlayId] }),
    removeOverlay: (overlayId) =>
      set({ overlayIds: get().overlayIds.filter((id) => id !== overlayId) }),
    showDialog: (dialog) => set({ dialog }),
    closeDialog: () => set({ dialog: null }),
  }));
}
