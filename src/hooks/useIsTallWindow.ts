import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TALL_HEIGHT = 740;
const MAX_SHORT_HEIGHT = 610;

function useSafeAreaHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom;
}

/** True when the safe area has room for larger keys and cards. */
export function useIsTallWindow(): boolean {
  return useSafeAreaHeight() >= MIN_TALL_HEIGHT;
}

/** True when pictures must shrink to leave room for the controls and the text. */
export function useIsShortWindow(): boolean {
  return useSafeAreaHeight() <= MAX_SHORT_HEIGHT;
}
