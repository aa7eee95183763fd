import { Platform } from 'react-native';
import { styled, Text } from 'tamagui';

import { MAX_FONT_SCALE } from '@/theme/metrics';

// ARIA requires a level on a heading; phones have no such property.
const HEADING_PROPS = {
  role: 'heading',
  ...(Platform.OS === 'web' && { 'aria-level': 2 }),
} as const;

export const BodyText = styled(Text, {
  // Web text is static and inherits its alignment by default; phone text is neither.
  position: 'relative',
  textAlign: 'left',
  color: '$text',
  fontFamily: '$body',
  fontSize: '$md',
  lineHeight: '$md',
  ...(Platform.OS !== 'web' && { maxFontSizeMultiplier: MAX_FONT_SCALE }),
  variants: {
    size: {
      xs: { fontSize: '$xs', lineHeight: '$xs' },
      sm: { fontSize: '$sm', lineHeight: '$sm' },
      md: { fontSize: '$md', lineHeight: '$md' },
      lg: { fontSize: '$lg', lineHeight: '$lg' },
      xl: { fontSize: '$xl', lineHeight: '$xl' },
      xxl: { fontSize: '$xxl', lineHeight: '$xxl' },
      xxxl: { fontSize: '$xxxl', lineHeight: '$xxxl' },
    },
  } as const,
});

export const StrongText = styled(BodyText, { fontFamily: '$strong' });

export const CaptionText = styled(BodyText, { size: 'sm', color: '$secondary' });

/** Tabular numerals, so that a changing figure keeps its width. */
export const FigureText = styled(StrongText, { fontVariant: ['tabular-nums'] });

export const TitleText = styled(BodyText, { ...HEADING_PROPS, fontFamily: '$title', size: 'xl' });

/** Small capitals above a figure or a field. */
export const LabelText = styled(StrongText, {
  size: 'xs',
  color: '$muted',
  letterSpacing: 0.6,
  textTransform: 'uppercase',
});

export const HeadingText = styled(LabelText, {
  ...HEADING_PROPS,
  color: '$gold',
  letterSpacing: 1.2,
});
