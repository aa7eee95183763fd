// Subpath imports keep the other weights out of the bundle.
import { BodoniModa_600SemiBold } from '@expo-google-fonts/bodoni-moda/600SemiBold';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';

/** Each weight is its own family, because Android cannot select a weight of a loaded font. */
export const FONT_FAMILY = {
  body: 'Jost_400Regular',
  strong: 'Jost_600SemiBold',
  title: 'BodoniModa_600SemiBold',
} as const;

export const FONT_ASSETS = { Jost_400Regular, Jost_600SemiBold, BodoniModa_600SemiBold };
