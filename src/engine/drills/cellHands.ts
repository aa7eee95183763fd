import { createSituation, isNatural, type Situation } from '../blackjack/actions';
import { formatCellKey, getCellAddress, type CellAddress } from '../blackjack/chartCell';
import { getCardValue } from '../blackjack/hand';
import { MAX_SPLIT_HANDS } from '../blackjack/rules';
import type { Card, Rank } from '../cards/card';
import { buildDeck, type DeckVariant } from '../cards/deck';
import { pickItem, shuffleItems, type RandomSource } from '../random/random';

/** One card of each value, at index value − 1. */
const VALUE_CARDS: readonly Card[] = Array.from('A23456789T', (rank) => ({
  rank: rank as Rank,
  suit: null,
}));

/** Every multiset of `cardCount` values from `firstIndex` up. */
function listValueHands(cardCount: number, firstIndex = 0): Card[][] {
  if (cardCount === 0) return [[]];
  return VALUE_CARDS.slice(firstIndex).flatMap((card, offset) =>
    listValueHands(cardCount - 1, firstIndex + offset).map((rest) => [card, ...rest]),
  );
}

function listCellSituations(address: CellAddress, cardCount: number): Situation[] {
  const cellKey = formatCellKey(address);
  // Hard 4 is a pair of twos that cannot split again.
  const splitHandCount = address.section === 'hard' && address.row === 4 ? MAX_SPLIT_HANDS : 1;
  return listValueHands(cardCount)
    .filter((cards) => !isNatural(cards.slice(0, 2), splitHandCount))
    .map((cards) => ({
      ...createSituation(cards, VALUE_CARDS[address.upValue - 1]),
      splitHandCount,
    }))
    .filter((situation) => formatCellKey(getCellAddress(situation)) === cellKey);
}

/**
 * Deals a hand of the cell at `address` from one deck. It has `preferredCardCount` cards if the
 * cell has such a hand. Soft 12 has no hand.
 */
export function dealCellSituation(
  address: CellAddress,
  variant: DeckVariant,
  random: RandomSource,
  preferredCardCount: 2 | 3 = 2,
): Situation {
  const preferred = listCellSituations(address, preferredCardCount);
  const template = pickItem(
    random,
    preferred.length > 0
      ? preferred
      : listCellSituations(address, preferredCardCount === 2 ? 3 : 2),
  );
  const deck = shuffleItems(random, buildDeck(variant));

  function drawCard(valueCard: Card): Card {
    const deckIndex = deck.findIndex((card) => getCardValue(card) === getCardValue(valueCard));
    return deck.splice(deckIndex, 1)[0];
  }

  const cards = template.playerCards.map(drawCard);
  // Three cards stay in ascending order, so that the first two are a hand that would draw.
  const playerCards = cards.length === 2 ? shuffleItems(random, cards) : cards;
  return { ...template, playerCards, dealerUp: drawCard(template.dealerUp) };
}
