import { GLYPH_FONT_ASSETS } from '@/components/common/Glyph';
import { FONT_ASSETS } from '@/theme/fonts';

export const ALL_FONT_ASSETS = { ...FONT_ASSETS, ...GLYPH_FONT_ASSETS };
