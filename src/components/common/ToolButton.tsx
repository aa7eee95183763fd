import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { StrongText } from './Typography';

interface ToolButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly glyph: GlyphName;
  readonly label: string;
  readonly isHighlighted?: boolean;
}

/** An icon above its label. It shares the width of a row with its siblings. */
export function ToolButton({ glyph, label, isHighlighted, ...props }: ToolButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      <Glyph name={glyph} size={18} color={isHighlighted ? 'goldBright' : 'gold'} />
      <StrongText size="xs" color={isHighlighted ? '$goldBright' : '$secondary'}>
        {label}
      </StrongText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.md,
  },
  highlighted: { backgroundColor: palette.selected },
});
