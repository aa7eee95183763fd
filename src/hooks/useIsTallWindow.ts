import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TALL_HEIGHT = 740;
const MAX_SHORT_HEIGHT = 610;
const MIN_TABLET_SIZE = { width: 600, height: 850 };

function useSafeAreaHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom;
}

/** True when the safe area has room for larger keys and cards. */
export function useIsTallWindow(): boolean {
  return useSafeAreaHeight() >= MIN_TALL_HEIGHT;
}

/** True when the column has its full width, and the height for cards to match. */
export function useIsTabletWindow(): boolean {
  const { width } = useSafeAreaFrame();
  return useSafeAreaHeight() >= MIN_TABLET_SIZE.height && width >= MIN_TABLET_SIZE.width;
}

/** True when pictures must shrink to leave room for the controls and the text. */
export function useIsShortWindow(): boolean {
  return useSafeAreaHeight() <= MAX_SHORT_HEIGHT;
}
