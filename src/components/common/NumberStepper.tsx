import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { clampValue } from '@/engine/math/arithmetic';

import { GlyphButton } from './GlyphButton';
import { FigureText } from './Typography';

interface NumberStepperProps {
  /** Spoken, not shown. */
  readonly label: string;
  readonly value: number;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function NumberStepper({
  label,
  value,
  range,
  formatValue,
  onChange,
}: NumberStepperProps): ReactNode {
  function changeValue(delta: number): void {
    // Rounding removes the float error of decimal steps.
    const nextValue = Number((value + delta).toFixed(6));
    onChange(clampValue(nextValue, range.min, range.max));
  }

  return (
    <XStack role="group" aria-label={label} alignItems="center" gap="$md">
      <GlyphButton
        glyph="minus"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= range.min}
        onPress={() => changeValue(-range.step)}
      />
      <FigureText flex={1} size="lg" textAlign="center" aria-live="polite">
        {formatValue(value)}
      </FigureText>
      <GlyphButton
        glyph="plus"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= range.max}
        onPress={() => changeValue(range.step)}
      />
    </XStack>
  );
}
