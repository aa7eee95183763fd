import { getLegalActions, type Situation } from '../blackjack/actions';
import { createSeededRandom, pickInteger } from '../random/random';
import type { Choice } from '../session/hand';
import { getRoundSituation } from './round';
import {
  countUndealtCards,
  isDealingDiscards,
  type TableSetup,
  type TableState,
} from './tableState';

/** A round starts only with this many cards for each spot and for the dealer. */
const RESERVED_CARDS_PER_HAND = 5;
const CHECK_INTERVAL_ROUNDS = { min: 2, max: 4 } as const;

export interface ChoiceRequest {
  readonly kind: 'action' | 'earlySurrender' | 'insurance';
  readonly situation: Situation;
  readonly choices: readonly Choice[];
}

/** What the table needs from the user next. */
export type TableRequest = ChoiceRequest | { readonly kind: 'deal' | 'shuffle' | 'countCheck' };

export function isChoiceRequest(request: TableRequest | null): request is ChoiceRequest {
  return request !== null && 'choices' in request;
}

/** The number of cards in front of the cut card in a full shoe. */
export function getCutCardIndex({ cards, preset }: TableSetup): number {
  return Math.ceil((cards.length * preset.penetration) / 100);
}

export function isCutCardReached(table: TableState): boolean {
  return isDealingDiscards(table) || table.dealtCount >= getCutCardIndex(table.setup);
}

function getRequestBetweenRounds(table: TableState): TableRequest {
  const { seed, spotCount, helpLevel } = table.setup;
  const needsShuffle =
    isCutCardReached(table) || countUndealtCards(table) < (spotCount + 1) * RESERVED_CARDS_PER_HAND;

  if (helpLevel !== 'guided') {
    // The interval comes from the seed, so a check that is due is still due after a restart.
    const random = createSeededRandom(~seed - table.checkedRoundCount);
    const { min, max } = CHECK_INTERVAL_ROUNDS;
    const interval = needsShuffle ? 1 : pickInteger(random, min, max);
    if (table.roundCount >= table.checkedRoundCount + interval) return { kind: 'countCheck' };
  }
  return { kind: needsShuffle ? 'shuffle' : 'deal' };
}

/** `table` must be waiting for the user: `findDealerStep` returns null for it. */
export function getTableRequest(table: TableState): TableRequest {
  const { round, setup } = table;
  const situation = round && getRoundSituation(round, setup.preset);
  if (!situation) return getRequestBetweenRounds(table);
  switch (round.phase) {
    case 'earlySurrender':
      return { kind: 'earlySurrender', situation, choices: ['surrender', 'playOn'] };
    case 'insurance':
      return { kind: 'insurance', situation, choices: ['insure', 'declineInsurance'] };
    default:
      return { kind: 'action', situation, choices: getLegalActions(situation, setup.preset) };
  }
}
