import { STANDARD_HOLDEM_PRESET, type Game, type RulePreset } from '@/engine/presets/preset';

import { usePreferences, usePresets } from './useStores';

/** The presets that a session of `game` can use, or with no `game` the preset list. Never empty. */
export function useGamePresets(game?: Game): readonly RulePreset[] {
  const presets = usePresets((state) => state.presets);
  if (!game) return presets;
  return [STANDARD_HOLDEM_PRESET, ...presets].filter((preset) => preset.game === game);
}

/** The default preset, or the first one of `game` if the default is for another game or is gone. */
export function useDefaultPreset(game?: Game): RulePreset {
  const defaultPresetId = usePreferences((state) => state.defaultPresetId);
  const presets = useGamePresets(game);
  return presets.find((preset) => preset.id === defaultPresetId) ?? presets[0];
}
