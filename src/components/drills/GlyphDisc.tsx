import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/common/Glyph';
import { RADIUS } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

interface GlyphDiscProps {
  readonly glyph: GlyphName;
  readonly diameter: number;
  readonly color: ColorName;
  readonly fill: ColorName;
}

export function GlyphDisc({ glyph, diameter, color, fill }: GlyphDiscProps): ReactNode {
  return (
    <View
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: palette[fill] }]}
    >
      <Glyph name={glyph} size={diameter / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
