import { z } from 'zod/v3';

import { SURRENDER_RULES } from '@/engine/blackjack/rules';
import { DECK_VARIANTS } from '@/engine/cards/deck';
import {
  BLACKJACK_PAYOUTS,
  BUILT_IN_PRESETS,
  GAMES,
  PRESET_LIMITS,
  STANDARD_HOLDEM_PRESET,
  type RulePreset,
} from '@/engine/presets/preset';

const { nameLength, decks, penetration } = PRESET_LIMITS;

// The preset editor shows these messages beside its fields.
const NAME_MESSAGE = `${nameLength.min}–${nameLength.max} characters`;
const DECKS_MESSAGE = `${decks.min}–${decks.max} decks`;
const PENETRATION_MESSAGE = `${penetration.min}–${penetration.max}%`;

const RESERVED_IDS = [...BUILT_IN_PRESETS, STANDARD_HOLDEM_PRESET].map((preset) => preset.id);

/** Counts code points, so that an emoji is one character. */
function isNameLengthValid(name: string): boolean {
  const characterCount = [...name.trim()].length;
  return characterCount >= nameLength.min && characterCount <= nameLength.max;
}

export const presetSchema: z.ZodType<RulePreset> = z
  .object({
    id: z.string().min(1).max(100),
    name: z.string().refine(isNameLengthValid, NAME_MESSAGE),
    game: z.enum(GAMES),
    decks: z
      .number({ message: DECKS_MESSAGE })
      .int(DECKS_MESSAGE)
      .min(decks.min, DECKS_MESSAGE)
      .max(decks.max, DECKS_MESSAGE),
    h17: z.boolean(),
    das: z.boolean(),
    surrender: z.enum(SURRENDER_RULES),
    bjPayout: z.number().refine((payout) => BLACKJACK_PAYOUTS.includes(payout)),
    penetration: z
      .number({ message: PENETRATION_MESSAGE })
      .min(penetration.min, PENETRATION_MESSAGE)
      .max(penetration.max, PENETRATION_MESSAGE),
    variant: z.enum(DECK_VARIANTS),
    system: z.literal('hilo'),
    builtIn: z.boolean(),
    updatedAt: z.string().datetime(),
  })
  .refine((preset) => preset.game === 'blackjack' || preset.decks === 1);

/** Built-in presets ship in code and are never stored. */
export const userPresetSchema: z.ZodType<RulePreset> = presetSchema.refine(
  (preset) => !preset.builtIn && !RESERVED_IDS.includes(preset.id),
);
