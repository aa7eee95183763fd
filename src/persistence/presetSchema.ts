import * as z from 'zod/mini';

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

export const presetSchema: z.ZodMiniType<RulePreset> = z
  .object({
    id: z.string().check(z.minLength(1), z.maxLength(100)),
    name: z.string().check(z.refine(isNameLengthValid, NAME_MESSAGE)),
    game: z.enum(GAMES),
    decks: z
      .int(DECKS_MESSAGE)
      .check(z.gte(decks.min, DECKS_MESSAGE), z.lte(decks.max, DECKS_MESSAGE)),
    h17: z.boolean(),
    das: z.boolean(),
    surrender: z.enum(SURRENDER_RULES),
    bjPayout: z.literal(BLACKJACK_PAYOUTS),
    penetration: z
      .number(PENETRATION_MESSAGE)
      .check(
        z.gte(penetration.min, PENETRATION_MESSAGE),
        z.lte(penetration.max, PENETRATION_MESSAGE),
      ),
    variant: z.enum(DECK_VARIANTS),
    system: z.literal('hilo'),
    builtIn: z.boolean(),
    updatedAt: z.iso.datetime(),
  })
  .check(z.refine((preset) => preset.game === 'blackjack' || preset.decks === 1));

/** Built-in presets ship in code and are never stored. */
export const userPresetSchema: z.ZodMiniType<RulePreset> = presetSchema.check(
  z.refine((preset) => !preset.builtIn && !RESERVED_IDS.includes(preset.id)),
);
