import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ChoiceList, type ListOption } from '@/components/common/ChoiceList';
import { tileStyles } from '@/components/common/ChoiceTiles';
import { Glyph } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import { StrongText } from '@/components/common/Typography';
import { SPACE } from '@/theme/metrics';

interface FilterMenuProps<Value extends string> {
  readonly label: string;
  /** The label of the option that clears the filter. */
  readonly allLabel: string;
  readonly options: readonly ListOption<Value>[];
  readonly value: Value | null;
  /** Mounted below the options while the sheet is open. */
  readonly children?: ReactNode;
  onChange(value: Value | null): void;
}

/** A tile that shows one filter's value and opens its options in a sheet. */
export function FilterMenu<Value extends string>({
  label,
  allLabel,
  options,
  value,
  children,
  onChange,
}: FilterMenuProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const color = value === null ? 'secondary' : 'goldBright';

  function selectOption(selectedValue: Value | ''): void {
    onChange(selectedValue === '' ? null : selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? allLabel}`}
        onPress={() => setIsOpen(true)}
        style={[tileStyles.tile, styles.tile, value !== null && tileStyles.selected]}
      >
        <StrongText flexShrink={1} size="sm" color={`$${color}`} numberOfLines={1}>
          {selectedLabel ?? label}
        </StrongText>
        <Glyph name="chevron-down" size={16} color={color} />
      </Touchable>
      <BottomSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChoiceList<Value | ''>
          label={label}
          options={[{ value: '', label: allLabel }, ...options]}
          value={value ?? ''}
          onChange={selectOption}
        />
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
});
