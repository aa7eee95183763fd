import type { DeckVariant } from '../cards/deck';
import { getDefaultMethod, SAMPLE_SIZES, type EquityMethod } from '../holdem/methods';
import { STANDARD_HOLDEM_PRESET, type RulePreset } from '../presets/preset';
import type { SavedEquity } from '../session/step';
import { EMPTY_HOLDEM_DRAFT, setDeal, type HoldemDraft } from './holdemDraft';

const FALLBACK_PRESETS: Readonly<Record<DeckVariant, RulePreset>> = {
  std52: STANDARD_HOLDEM_PRESET,
  spanish48: {
    ...STANDARD_HOLDEM_PRESET,
    id: 'spanish-holdem',
    name: 'Spanish deck',
    variant: 'spanish48',
  },
};

export function createDraftFromHand(hand: SavedEquity): HoldemDraft {
  return setDeal({ ...EMPTY_HOLDEM_DRAFT, variant: hand.variant }, hand);
}

/** The method that reproduces the saved figures, or undefined if the default one does. */
export function getSavedMethod(hand: SavedEquity): EquityMethod | undefined {
  const { exact, iterations } = hand.result;
  if (exact) return getDefaultMethod(hand) === 'exact' ? undefined : 'exact';
  return iterations >= SAMPLE_SIZES.sample100k ? 'sample100k' : undefined;
}

/** The snapshot for a new session: the first of `holdemPresets` that uses `variant`. */
export function pickSessionPreset(
  holdemPresets: readonly RulePreset[],
  variant: DeckVariant,
): RulePreset {
  return holdemPresets.find((preset) => preset.variant === variant) ?? FALLBACK_PRESETS[variant];
}
