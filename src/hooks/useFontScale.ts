import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/metrics';

/** The factor by which the app's text is enlarged, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
