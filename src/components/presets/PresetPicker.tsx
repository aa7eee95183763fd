import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ChoiceList } from '@/components/common/ChoiceList';
import { tileStyles } from '@/components/common/ChoiceTiles';
import { Glyph } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import type { Game, RulePreset } from '@/engine/presets/preset';
import { describePreset } from '@/engine/text/presetLabels';
import { useGamePresets } from '@/hooks/useDefaultPreset';
import { SPACE } from '@/theme/metrics';

interface PresetPickerProps {
  /** Omit to offer the presets of both games. */
  readonly game?: Game;
  readonly label?: string;
  readonly preset: RulePreset;
  onChange(preset: RulePreset): void;
}

export function PresetChoices({
  game,
  label = 'Rule preset',
  preset,
  onChange,
}: PresetPickerProps): ReactNode {
  const presets = useGamePresets(game);
  return (
    <ChoiceList
      label={label}
      options={presets.map((option) => ({
        value: option.id,
        label: option.name,
        description: describePreset(option),
      }))}
      value={preset.id}
      onChange={(presetId) => onChange(presets.find(({ id }) => id === presetId) ?? preset)}
    />
  );
}

/** Shows the chosen preset on one row, and the others in a sheet. */
export function PresetPicker({
  game,
  label = 'Rule preset',
  preset,
  onChange,
}: PresetPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choosePreset(chosenPreset: RulePreset): void {
    setIsOpen(false);
    onChange(chosenPreset);
  }

  return (
    <>
      <ListRow
        aria-label={`${label}: ${preset.name}`}
        label={preset.name}
        glyph="sliders"
        accessory={<Glyph name="chevron-down" color="muted" />}
        onPress={() => setIsOpen(true)}
        style={[tileStyles.tile, styles.row]}
      />
      <BottomSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PresetChoices game={game} label={label} preset={preset} onChange={choosePreset} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.md } });
