import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { palette, type ColorName } from '@/theme/palette';

export type GlyphName = keyof typeof Feather.glyphMap;

export const GLYPH_FONT_ASSETS = Feather.font;

interface GlyphProps {
  readonly name: GlyphName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Glyph({ name, size = 20, color = 'gold' }: GlyphProps): ReactNode {
  return <Feather name={name} size={size} color={palette[color]} aria-hidden />;
}
