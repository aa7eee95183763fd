import { isNatural } from '@/engine/blackjack/actions';
import { getHandTotal } from '@/engine/blackjack/hand';
import { formatCardCode, type Card } from '@/engine/cards/card';
import { getCurrentHandIndex, type PlayerHand } from '@/engine/session/playerHands';
import { findFixedOutcome, getHandOutcome, type HandOutcome } from '@/engine/table/outcome';
import type { Round } from '@/engine/table/round';
import type { PeekResult } from '@/engine/table/tableView';
import { describeHandTotal } from '@/engine/text/blackjackLabels';
import { describeCard } from '@/engine/text/cardLabels';
import type { ColorName } from '@/theme/palette';

const OUTCOME_STYLES: Readonly<Record<HandOutcome, { label: string; color: ColorName }>> = {
  blackjack: { label: 'Blackjack', color: 'goldBright' },
  win: { label: 'Win', color: 'positive' },
  push: { label: 'Push', color: 'neutral' },
  loss: { label: 'Lose', color: 'negative' },
  bust: { label: 'Bust', color: 'negative' },
  surrender: { label: 'Surrender', color: 'surrender' },
};

const PEEK_RESULT_LABELS: Readonly<Record<PeekResult, string>> = {
  noBlackjack: 'no blackjack',
  insuranceLost: 'insurance loses',
  insuranceWon: 'insurance wins',
};

interface FeltCard {
  /** Unique in the round. A card keeps it when a split moves it to another hand. */
  readonly key: string;
  /** Null while face down. */
  readonly card: Card | null;
}

/** One hand as the felt draws and announces it. */
export interface FeltHand {
  readonly name: string;
  readonly cards: readonly FeltCard[];
  /** The total and outcome. Empty before the second card. */
  readonly label: string;
  readonly color: ColorName;
  readonly hasTurn: boolean;
}

export function describeFeltHand({ name, cards, label }: FeltHand): string {
  const cardNames = cards.map(({ card }) => (card ? describeCard(card) : 'face-down card'));
  return `${name}: ${cardNames.join(', ') || 'no cards'}. ${label}`.trim();
}

function formatDealerLabel(dealerCards: readonly Card[]): string {
  if (isNatural(dealerCards, 1)) return OUTCOME_STYLES.blackjack.label;
  if (dealerCards.length === 1 && dealerCards[0].rank === 'A') return 'Ace';
  const { total } = getHandTotal(dealerCards);
  return total > 21 ? `${total} ${OUTCOME_STYLES.bust.label}` : describeHandTotal(dealerCards);
}

export function getDealerFeltHand(
  { phase, dealerCards }: Round,
  peekResult: PeekResult | null,
): FeltHand {
  const isHoleCardDown = phase !== 'initialDeal' && dealerCards.length === 1;
  const cards = isHoleCardDown ? [...dealerCards, null] : dealerCards;
  const suffix = peekResult ? ` · ${PEEK_RESULT_LABELS[peekResult]}` : '';
  return {
    name: 'Dealer',
    cards: cards.map((card, index) => ({ key: `dealer-${index}`, card })),
    label: cards.length < 2 ? '' : formatDealerLabel(dealerCards) + suffix,
    color: isNatural(dealerCards, 1) ? OUTCOME_STYLES.blackjack.color : 'text',
    hasTurn: false,
  };
}

function formatHandLabel({ cards, lastAction }: PlayerHand, outcome: HandOutcome | null): string {
  if (cards.length < 2) return '';
  if (outcome === 'blackjack' || outcome === 'surrender') return OUTCOME_STYLES[outcome].label;
  const label = outcome
    ? `${getHandTotal(cards).total} ${OUTCOME_STYLES[outcome].label}`
    : describeHandTotal(cards);
  return lastAction === 'double' ? `${label} ×2` : label;
}

export function listPlayerFeltHands(round: Round): FeltHand[] {
  const isTurnPhase = round.phase === 'playerTurn' || round.phase === 'earlySurrender';
  return round.spots.flatMap((hands, spotIndex) => {
    const copyCounts: Record<string, number | undefined> = {};
    function createFeltCard(card: Card): FeltCard {
      const code = formatCardCode(card);
      copyCounts[code] = (copyCounts[code] ?? 0) + 1;
      return { key: `${spotIndex}-${code}-${copyCounts[code]}`, card };
    }

    return hands.map((hand, handIndex) => {
      const outcome =
        round.phase === 'finished'
          ? getHandOutcome(hand, hands.length, round.dealerCards)
          : findFixedOutcome(hand, hands.length);
      return {
        name: `Spot ${spotIndex + 1}${hands.length > 1 ? `, hand ${handIndex + 1}` : ''}`,
        cards: round.collectedHands.includes(hand) ? [] : hand.cards.map(createFeltCard),
        label: formatHandLabel(hand, outcome),
        color: outcome ? OUTCOME_STYLES[outcome].color : 'text',
        hasTurn:
          isTurnPhase && spotIndex === round.spotIndex && handIndex === getCurrentHandIndex(hands),
      };
    });
  });
}
