import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { palette } from '@/theme/palette';

const KEY_GAP = 6;

export const keypadStyles = StyleSheet.create({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  tallRow: { minHeight: 62 },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.goldBorder,
    backgroundColor: palette.track,
  },
});
