import * as fc from 'fast-check';

import { getHandTotal, isPair } from '@/engine/blackjack/hand';
import { SURRENDER_RULES } from '@/engine/blackjack/rules';
import { formatCardCode, type Card } from '@/engine/cards/card';
import { DECK_VARIANTS } from '@/engine/cards/deck';
import { BLACKJACK_PAYOUTS, PRESET_LIMITS } from '@/engine/presets/preset';
import { createSeededRandom, shuffleItems } from '@/engine/random/random';
import type { Choice } from '@/engine/session/hand';
import { listFaceUpCards } from '@/engine/table/round';
import { HELP_LEVELS } from '@/engine/table/tableConfig';
import { getTableRequest, isChoiceRequest } from '@/engine/table/tableRequest';
import { countUndealtCards, isDealingDiscards, type TableState } from '@/engine/table/tableState';
import { createTableView, showStep } from '@/engine/table/tableView';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { decodeSession, encodeSession } from '@/persistence/sessionRecord';

import { answerRequest, createGame, type TableGame } from '../../support/tableBuilders';

/** Twelve hands of at most 21 decisions, plus the offers before the peek. */
const MAX_DECISIONS_PER_ROUND = 256;

interface Snapshot extends TableGame {
  /** The cards that have left the table since the last shuffle, as tracked by this test. */
  readonly discards: readonly Card[];
}

function listTableCards({ round }: TableState) {
  return round ? listFaceUpCards(round) : [];
}

/** Plays until the second shuffle, or until a round exceeds `MAX_DECISIONS_PER_ROUND`. */
function playTwoShoes(initialGame: TableGame, prefersCards: boolean) {
  const random = createSeededRandom(initialGame.table.setup.seed);
  const snapshots: Snapshot[] = [];
  let game = initialGame;
  let discards: Card[] = [];
  let decisionCount = 0;
  while (game.table.shuffleCount < 2 && decisionCount < MAX_DECISIONS_PER_ROUND) {
    const { table } = game;
    const choices = shuffleItems(random, Object.keys(CHOICE_LABELS) as Choice[]);
    game = answerRequest(game, prefersCards ? ['split', 'hit'] : choices);
    decisionCount = game.table.roundCount > table.roundCount ? 0 : decisionCount + 1;
    if (game.table.roundCount > table.roundCount)
      discards = [...discards, ...listTableCards(table)];
    if (game.table.shuffleCount > table.shuffleCount) discards = [];
    snapshots.push({ ...game, discards });
  }
  return snapshots;
}

function buildSessionArbitrary(
  decks = fc.integer(PRESET_LIMITS.decks),
  penetration = fc.integer(PRESET_LIMITS.penetration),
) {
  return fc.record({
    config: fc.record({
      seed: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
      spotCount: fc.integer({ min: 1, max: 3 }),
      helpLevel: fc.constantFrom(...HELP_LEVELS),
    }),
    rules: fc.record({
      decks,
      penetration,
      h17: fc.boolean(),
      das: fc.boolean(),
      surrender: fc.constantFrom(...SURRENDER_RULES),
      variant: fc.constantFrom(...DECK_VARIANTS),
      bjPayout: fc.constantFrom(...BLACKJACK_PAYOUTS),
    }),
    prefersCards: fc.boolean(),
  });
}

/** Checks sessions over all rules, then more on the single deep-dealt decks that run out. */
function checkSessions(checkSnapshots: (snapshots: Snapshot[]) => void) {
  for (const arbitrary of [
    buildSessionArbitrary(),
    buildSessionArbitrary(fc.constantFrom(1), fc.constantFrom(95)),
  ]) {
    fc.assert(
      fc.property(arbitrary, ({ config, rules, prefersCards }) =>
        checkSnapshots(playTwoShoes(createGame(config, rules), prefersCards)),
      ),
      { seed: 21, numRuns: 40 },
    );
  }
}

function checkEverySnapshot(checkSnapshot: (snapshot: Snapshot) => void) {
  checkSessions((snapshots) => snapshots.forEach(checkSnapshot));
}

function formatSortedCodes(cards: readonly Card[]) {
  return cards.map(formatCardCode).sort().join();
}

function listExpectedChoices({ round, setup: { preset } }: TableState) {
  const { phase, spots, spotIndex, dealerCards } = round!;
  const upRank = dealerCards[0].rank;
  const isEarlyOffer = preset.surrender === 'early' && 'TJQKA'.includes(upRank);
  if (phase === 'insurance') return upRank === 'A' ? ['insure', 'declineInsurance'] : [];
  if (phase === 'earlySurrender') return isEarlyOffer ? ['surrender', 'playOn'] : [];

  const hands = spots[spotIndex];
  const { cards } = hands.find((hand) => hand.status !== 'finished')!;
  const isSplit = hands.length > 1;
  if (getHandTotal(cards).total >= 21 || (isSplit && cards[0].rank === 'A')) return [];
  return [
    'hit',
    'stand',
    cards.length === 2 && (!isSplit || preset.das) && 'double',
    isPair(cards) && hands.length < 4 && 'split',
    cards.length === 2 && !isSplit && preset.surrender !== 'none' && !isEarlyOffer && 'surrender',
  ].filter(Boolean);
}

test('the shoe, the table and the discards always hold every card once', () => {
  checkEverySnapshot(({ table, discards }) => {
    const undealtCards = Array.from({ length: countUndealtCards(table) }, (_, index) =>
      table.shoe.getCard(table.dealtCount + index),
    );
    const cards = [...undealtCards, ...listTableCards(table), ...discards].concat(
      table.holeCard ?? [],
    );
    expect(formatSortedCodes(cards)).toBe(formatSortedCodes(table.setup.cards));
  });
});

test('exactly the legal choices are offered', () => {
  checkEverySnapshot(({ table }) => {
    const request = getTableRequest(table);
    if (isChoiceRequest(request)) expect(request.choices).toEqual(listExpectedChoices(table));
  });
});

test('every round ends', () => {
  checkSessions((snapshots) => expect(snapshots.at(-1)!.table.shuffleCount).toBe(2));
});

test('the running count equals the tags of the cards shown', () => {
  checkEverySnapshot(({ loaded, table, discards }) => {
    const shownCards = [...discards, ...listTableCards(table)];
    const countRanks = (ranks: string) =>
      shownCards.filter(({ rank }) => ranks.includes(rank)).length;
    expect(loaded.state.runningCount).toBe(countRanks('23456') - countRanks('TJQKA'));
  });
});

test('a round starts only before the cut card and with five cards a hand', () => {
  checkEverySnapshot(({ loaded, table }) => {
    const { kind } = getTableRequest(table);
    if ((kind !== 'deal' && kind !== 'shuffle') || isDealingDiscards(table)) return;
    const { cards, preset, spotCount } = table.setup;
    const seenCount = loaded.state.cardsSeen.length;
    const canDeal =
      seenCount * 100 < cards.length * preset.penetration &&
      cards.length - seenCount >= 5 * (spotCount + 1);
    expect(kind).toBe(canDeal ? 'deal' : 'shuffle');
  });
});

test('a stored session resumes to the view that showing each step produces', () => {
  checkSessions((snapshots) => {
    const { loaded } =
      snapshots.find(({ table }) => isDealingDiscards(table)) ?? snapshots[snapshots.length >> 1];
    const { id, steps, table: config } = loaded.session;
    const firstView = createTableView(snapshots[0].loaded, config!);
    const expected = steps.slice(firstView.state.stepCount).reduce(showStep, firstView);
    const actual = createTableView(decodeSession(id, encodeSession(loaded.session)), config!);
    expect([actual.table.round, actual.table.holeCard, actual.state, actual.event]).toEqual([
      expected.table.round,
      expected.table.holeCard,
      expected.state,
      expected.event,
    ]);
  });
});

test('the generated sessions include shoes that run out in mid-round', () => {
  let exhaustedCount = 0;
  checkSessions((snapshots) => {
    if (snapshots.some(({ table }) => isDealingDiscards(table))) exhaustedCount += 1;
  });
  expect(exhaustedCount).toBeGreaterThan(0);
});
