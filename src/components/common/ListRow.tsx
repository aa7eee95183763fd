import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { BodyText, CaptionText } from './Typography';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly description?: string;
  readonly glyph?: GlyphName;
  /** Replaces the chevron. */
  readonly accessory?: ReactNode;
}

/** A pressable row inside a Panel. */
export function ListRow({
  label,
  description,
  glyph,
  accessory,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable {...props}>
      <XStack minHeight="$touch" alignItems="center" gap="$md">
        {glyph && <Glyph name={glyph} />}
        <YStack flex={1}>
          <BodyText>{label}</BodyText>
          {description !== undefined && <CaptionText color="$muted">{description}</CaptionText>}
        </YStack>
        {accessory ?? <Glyph name="chevron-right" color="muted" />}
      </XStack>
    </Touchable>
  );
}
