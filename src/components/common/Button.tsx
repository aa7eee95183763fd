import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { StrongText } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  /** A screen has one "primary" at most. */
  readonly variant?: ButtonVariant;
  readonly glyph?: GlyphName;
  /** 44 points high with smaller text, for rows of buttons. */
  readonly isCompact?: boolean;
  /** Shares the width of a row equally with its siblings. */
  readonly isFlexible?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onGold',
  secondary: 'text',
  danger: 'negative',
  plain: 'goldBright',
};

export function Button({
  label,
  variant = 'secondary',
  glyph,
  isCompact,
  isFlexible,
  style,
  ...props
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.base,
        styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {glyph && (
        <Glyph
          name={glyph}
          size={isCompact ? 16 : 18}
          color={variant === 'secondary' ? 'gold' : color}
        />
      )}
      <StrongText
        size={isCompact ? 'sm' : 'md'}
        color={`$${color}`}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </StrongText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: SIZE.touch, gap: 6, paddingHorizontal: SPACE.sm },
  flexible: { flex: 1 },
  primary: { backgroundColor: palette.gold },
  secondary: { backgroundColor: palette.panel, borderWidth: 1, borderColor: palette.goldBorder },
  danger: { backgroundColor: palette.panel, borderWidth: 1, borderColor: palette.negative },
  plain: {},
});
