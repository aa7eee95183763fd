import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, LINE_HEIGHT, MAX_FONT_SCALE } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

interface PlainFigureTextProps {
  readonly value: string;
  readonly size: keyof typeof FONT_SIZE;
  readonly color: ColorName;
}

/** `FigureText` without Tamagui's style resolution, for figures that render on every key press. */
export function PlainFigureText({ value, size, color }: PlainFigureTextProps): ReactNode {
  const style = { fontSize: FONT_SIZE[size], lineHeight: LINE_HEIGHT[size], color: palette[color] };
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.figure, style]}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONT_FAMILY.strong, fontVariant: ['tabular-nums'] },
});
