import { excludeCards, type Card } from '../cards/card';
import type { RulePreset } from '../presets/preset';
import { createSeededRandom, pickSeed } from '../random/random';
import type { CardStep, Step } from '../session/step';
import { buildShoe } from '../shoe/shoe';
import { createLazyShoe, type LazyShoe } from './lazyShoe';
import {
  addRoundCard,
  addRoundDecision,
  collectBustHands,
  createRound,
  passTurn,
  type Round,
} from './round';
import type { TableConfig } from './tableConfig';

/** Everything that is fixed for a session. */
export interface TableSetup extends Omit<TableConfig, 'pace'> {
  readonly preset: RulePreset;
  /** The full shoe, unshuffled. */
  readonly cards: readonly Card[];
}

/** Derived from the seed and the steps. Screens must not read `shoe` or `holeCard`. */
export interface TableState {
  readonly setup: TableSetup;
  readonly shoe: LazyShoe;
  readonly shuffleCount: number;
  /** The number of cards taken from `shoe`, the hole card included. */
  readonly dealtCount: number;
  /** Null unless a card is face down. */
  readonly holeCard: Card | null;
  /** Null before the first round of a shoe. */
  readonly round: Round | null;
  readonly roundCount: number;
  /** The value of `roundCount` at the latest count check. */
  readonly checkedRoundCount: number;
}

function shuffleCards(cards: readonly Card[], seed: number, shuffleCount: number): LazyShoe {
  const shoeSeed = pickSeed(createSeededRandom(seed + shuffleCount));
  return createLazyShoe(cards, createSeededRandom(shoeSeed));
}

export function createTableState(preset: RulePreset, config: TableConfig): TableState {
  const { seed, spotCount, helpLevel } = config;
  const cards = buildShoe(preset);
  return {
    setup: { seed, spotCount, helpLevel, preset, cards },
    shoe: shuffleCards(cards, seed, 0),
    shuffleCount: 0,
    dealtCount: 0,
    holeCard: null,
    round: null,
    roundCount: 0,
    checkedRoundCount: 0,
  };
}

/** Lists the fields for speed, as `updateRound` does. */
function updateTable(table: TableState, changes: Partial<TableState>): TableState {
  const {
    shoe = table.shoe,
    shuffleCount = table.shuffleCount,
    dealtCount = table.dealtCount,
    holeCard = table.holeCard,
    round = table.round,
    roundCount = table.roundCount,
    checkedRoundCount = table.checkedRoundCount,
  } = changes;
  const { setup } = table;
  return { setup, shoe, shuffleCount, dealtCount, holeCard, round, roundCount, checkedRoundCount };
}

export function countUndealtCards(table: TableState): number {
  return table.shoe.size - table.dealtCount;
}

/** True from a mid-round shuffle until the next full shuffle. */
export function isDealingDiscards(table: TableState): boolean {
  return table.shoe.size < table.setup.cards.length;
}

function requireRound({ round }: TableState, step: Step): Round {
  if (!round) throw new RangeError(`step "${step.kind}" requires a round, but round is null`);
  return round;
}

function applyCard(table: TableState, step: CardStep): TableState {
  const previousRound = requireRound(table, step);
  const round = addRoundCard(previousRound, table.setup.preset, step);
  if (table.holeCard && step.recipient !== 'player')
    return updateTable(table, { round, holeCard: null });

  const dealtCount = table.dealtCount + 1;
  const isHoleCardNext = previousRound.phase === 'initialDeal' && round.phase !== 'initialDeal';
  if (!isHoleCardNext) return updateTable(table, { round, dealtCount });
  return updateTable(table, {
    round,
    dealtCount: dealtCount + 1,
    holeCard: table.shoe.getCard(dealtCount),
  });
}

function applyShuffle(table: TableState, cardsInPlay: readonly Card[]): TableState {
  const { setup, holeCard } = table;
  const shuffleCount = table.shuffleCount + 1;
  const round = table.round && cardsInPlay.length > 0 ? collectBustHands(table.round) : null;
  const cards = round
    ? excludeCards(setup.cards, holeCard ? [...cardsInPlay, holeCard] : cardsInPlay)
    : setup.cards;
  const shoe = shuffleCards(cards, setup.seed, shuffleCount);
  return updateTable(table, { shoe, shuffleCount, dealtCount: 0, round });
}

/** Does not check that `step` is the one that is due; `replayTable` does. */
export function applyTableStep(table: TableState, step: Step): TableState {
  switch (step.kind) {
    case 'card':
      return applyCard(table, step);
    case 'decision':
      return updateTable(table, {
        round: addRoundDecision(requireRound(table, step), step.action),
      });
    case 'handStart':
      return updateTable(table, {
        round: createRound(table.setup.spotCount),
        roundCount: table.roundCount + 1,
      });
    case 'shuffle':
      return applyShuffle(table, step.cardsInPlay);
    case 'insurance':
      return updateTable(table, { round: passTurn(requireRound(table, step)) });
    case 'countCheck':
      return updateTable(table, { checkedRoundCount: table.roundCount });
    case 'holdemHand':
      return table;
  }
}
