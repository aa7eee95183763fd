import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { tileStyles } from './ChoiceTiles';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { CaptionText, StrongText } from './Typography';

export interface ListOption<Value extends string> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
}

interface ChoiceListProps<Value extends string> {
  /** Spoken, not shown. */
  readonly label: string;
  readonly options: readonly ListOption<Value>[];
  readonly value: Value;
  onChange(value: Value): void;
}

/** Stacked choices, for options that are too many or too long for a row of tiles. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactNode {
  return (
    <YStack role="radiogroup" aria-label={label} gap="$sm">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[tileStyles.tile, option.value === value && tileStyles.selected]}
        >
          <XStack alignItems="center" gap="$md" paddingHorizontal="$md" paddingVertical="$sm">
            <YStack flex={1}>
              <StrongText>{option.label}</StrongText>
              {option.description !== undefined && (
                <CaptionText size="xs">{option.description}</CaptionText>
              )}
            </YStack>
            {option.value === value ? (
              <Glyph name="check-circle" color="goldBright" />
            ) : (
              <Glyph name="circle" color="muted" />
            )}
          </XStack>
        </Touchable>
      ))}
    </YStack>
  );
}
