import { selectionAsync } from 'expo-haptics';

/** There is one pattern for every press, so that feedback can never signal the count. */
export interface Haptics {
  playTap(): void;
}

export const deviceHaptics: Haptics = {
  playTap() {
    // A device with no vibration motor rejects; the press must still go through.
    selectionAsync().catch(() => undefined);
  },
};
