import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface GlyphButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly glyph: GlyphName;
  /** Spoken, not shown. */
  readonly label: string;
  readonly color?: ColorName;
  /** Has no fill or border. */
  readonly isPlain?: boolean;
}

export function GlyphButton({
  glyph,
  label,
  color,
  isPlain,
  ...props
}: GlyphButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.base, !isPlain && styles.filled]}>
      <Glyph name={glyph} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  filled: { backgroundColor: palette.panel, borderWidth: 1, borderColor: palette.border },
});
