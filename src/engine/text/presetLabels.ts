import type { SurrenderRule } from '../blackjack/rules';
import type { DeckVariant } from '../cards/deck';
import type { Game, RulePreset } from '../presets/preset';
import { formatQuantity } from './numbers';

export const GAME_LABELS: Readonly<Record<Game, string>> = {
  blackjack: 'Blackjack',
  holdem: 'Hold’em',
};

export const VARIANT_LABELS: Readonly<Record<DeckVariant, string>> = {
  std52: 'Standard 52',
  spanish48: 'Spanish 48',
};

const SURRENDER_DESCRIPTIONS: Readonly<Record<SurrenderRule, string>> = {
  none: 'No surrender',
  late: 'Late surrender',
  early: 'Early surrender',
};

export const FIXED_RULES_TEXT =
  'The dealer peeks for blackjack. You may double on any first two cards and resplit to four ' +
  'hands. Aces split once and get one card each. A 21 after a split is not a natural.';

export const SPANISH_COUNT_TEXT =
  'Hi-Lo is unbalanced without the 10s: a full Spanish deck counts to +4, not 0.';

export function formatPayout(bjPayout: number): string {
  return bjPayout === 1.5 ? '3:2' : '6:5';
}

/** The game, deck count and key rules on one line. */
export function describePreset(preset: RulePreset): string {
  const parts = [GAME_LABELS[preset.game], formatQuantity(preset.decks, 'deck')];
  if (preset.game === 'holdem' || preset.variant !== 'std52') {
    parts.push(VARIANT_LABELS[preset.variant]);
  }
  if (preset.game === 'blackjack') {
    parts.push(
      preset.h17 ? 'H17' : 'S17',
      preset.das ? 'DAS' : 'No DAS',
      SURRENDER_DESCRIPTIONS[preset.surrender],
      formatPayout(preset.bjPayout),
      `${preset.penetration}% dealt`,
    );
  }
  // A line breaks between rules, never inside one.
  return parts.map((part) => part.replace(' ', '\u00A0')).join(' · ');
}
