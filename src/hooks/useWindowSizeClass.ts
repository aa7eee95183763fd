import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_SHORT_HEIGHT = 610;
const MIN_TALL_HEIGHT = 740;
const MIN_TABLET_SIZE = { width: 600, height: 850 };

export type WindowSizeClass = 'short' | 'medium' | 'tall' | 'tablet';

/** Classifies the safe area, for keys and cards that are sized in steps. */
export function useWindowSizeClass(): WindowSizeClass {
  const { top, bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const height = frame.height - top - bottom;
  if (height >= MIN_TABLET_SIZE.height && frame.width >= MIN_TABLET_SIZE.width) return 'tablet';
  if (height >= MIN_TALL_HEIGHT) return 'tall';
  return height <= MAX_SHORT_HEIGHT ? 'short' : 'medium';
}
