import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TALL_HEIGHT = 740;

/** True when the safe area has room for larger keys and cards. */
export function useIsTallWindow(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom >= MIN_TALL_HEIGHT;
}
