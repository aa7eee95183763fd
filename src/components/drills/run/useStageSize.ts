import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/theme/metrics';

/** The header, the progress bar and the padding around the felt. */
const LAYOUT_HEIGHT = 112;
/** Below this the screen scrolls. */
const MIN_STAGE_HEIGHT = 100;

/** The room inside the felt, when controls and feedback take `reservedHeight` points. */
export function useStageSize(reservedHeight: number): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width: Math.min(width, SIZE.column) - 4 * SPACE.md,
    height: Math.max(height - top - bottom - LAYOUT_HEIGHT - reservedHeight, MIN_STAGE_HEIGHT),
  };
}
