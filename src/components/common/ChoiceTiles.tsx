import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { RADIUS, SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { Touchable } from './Touchable';
import { CaptionText, StrongText } from './Typography';

/** Tiles share this much of a row equally. A longer label widens its tile, and the row can wrap. */
const EQUAL_WIDTH_PERCENT = 75;

export interface TileOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly disabled?: boolean;
}

interface ChoiceTilesProps<Value> {
  readonly label: string;
  /** The label is spoken but not shown. */
  readonly isLabelHidden?: boolean;
  readonly options: readonly TileOption<Value>[];
  readonly value: Value;
  onChange(value: Value): void;
}

export function listTileOptions<Value extends string>(
  labels: Readonly<Record<Value, string>>,
): TileOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function ChoiceTiles<Value>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactNode {
  return (
    <YStack gap="$xs">
      {!isLabelHidden && <CaptionText>{label}</CaptionText>}
      <XStack role="radiogroup" aria-label={label} gap="$sm" flexWrap="wrap">
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              tileStyles.tile,
              styles.rowTile,
              { minWidth: `${EQUAL_WIDTH_PERCENT / options.length}%` },
              option.value === value && tileStyles.selected,
            ]}
          >
            <StrongText
              size="sm"
              textAlign="center"
              color={option.value === value ? '$goldBright' : '$secondary'}
            >
              {option.label}
            </StrongText>
          </Touchable>
        ))}
      </XStack>
    </YStack>
  );
}

export const tileStyles = StyleSheet.create({
  tile: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
  },
  selected: { borderColor: palette.gold, backgroundColor: palette.selected },
});

const styles = StyleSheet.create({
  rowTile: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', paddingHorizontal: 6 },
});
