import type { BlackjackRules } from '../blackjack/rules';

export const GAMES = ['blackjack', 'holdem'] as const;
export type Game = (typeof GAMES)[number];

export const BLACKJACK_PAYOUTS: readonly number[] = [1.5, 1.2];

export const PRESET_LIMITS = {
  nameLength: { min: 1, max: 40 },
  decks: { min: 1, max: 8 },
  penetration: { min: 50, max: 95 },
} as const;

export interface RulePreset extends BlackjackRules {
  readonly id: string;
  readonly name: string;
  readonly game: Game;
  /** The percentage of the shoe that is dealt before a shuffle. */
  readonly penetration: number;
  readonly system: 'hilo';
  readonly builtIn: boolean;
  readonly updatedAt: string;
}

export const SIX_DECK_PRESET: RulePreset = {
  id: 'six-deck',
  name: '6-deck S17 DAS',
  game: 'blackjack',
  decks: 6,
  h17: false,
  das: true,
  surrender: 'none',
  bjPayout: 1.5,
  penetration: 75,
  variant: 'std52',
  system: 'hilo',
  builtIn: true,
  updatedAt: '2027-01-08T00:00:00.000Z',
};

export const SINGLE_DECK_PRESET: RulePreset = {
  ...SIX_DECK_PRESET,
  id: 'single-deck',
  name: 'Single deck H17',
  decks: 1,
  h17: true,
  das: false,
  penetration: 65,
};

export const BUILT_IN_PRESETS: readonly RulePreset[] = [SIX_DECK_PRESET, SINGLE_DECK_PRESET];

/** The snapshot of a Hold'em session that uses no preset. It is not in the preset list. */
export const STANDARD_HOLDEM_PRESET: RulePreset = {
  ...SIX_DECK_PRESET,
  id: 'standard-holdem',
  name: 'Standard deck',
  game: 'holdem',
  decks: 1,
};

export function listUserPresets(presets: readonly RulePreset[]): RulePreset[] {
  return presets.filter((preset) => !preset.builtIn);
}
