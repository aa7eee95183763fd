import { isNatural } from '../blackjack/actions';
import { getCurrentHand } from '../session/playerHands';
import {
  createCardStep,
  type CardRecipient,
  type CardStep,
  type ShuffleStep,
  type Step,
} from '../session/step';
import { collectBustHands, listFaceUpCards, type Round } from './round';
import { applyTableStep, countUndealtCards, type TableState } from './tableState';

export interface TableTransition {
  readonly table: TableState;
  readonly steps: readonly Step[];
}

/** As in the Logger, "dealer" is the up card and the dealer's later cards are "other". */
function findNextRecipient(round: Round): CardRecipient | null {
  const { phase, spots, spotIndex, dealerCards } = round;
  if (phase === 'dealerTurn') return 'other';
  if (phase === 'initialDeal') {
    const isSecondPass = spots[spotIndex][0].cards.length === 1;
    return isSecondPass && dealerCards.length === 0 ? 'dealer' : 'player';
  }
  const needsCard =
    phase === 'playerTurn' && getCurrentHand(spots[spotIndex])?.status === 'awaitingCard';
  return needsCard ? 'player' : null;
}

/** The step that the dealer takes next, or null if the table waits for the user. */
export function findDealerStep(table: TableState): CardStep | ShuffleStep | null {
  const { round, holeCard } = table;
  if (!round) return null;
  if (holeCard) {
    const isPeekedNatural =
      round.phase === 'playerTurn' && isNatural([round.dealerCards[0], holeCard], 1);
    if (isPeekedNatural || round.phase === 'dealerTurn') return createCardStep(holeCard);
  }

  const recipient = findNextRecipient(round);
  if (recipient === null) return null;
  // Dealing the last card would leave the hole card as the only unseen one, which identifies it.
  if (countUndealtCards(table) <= 1) {
    return { kind: 'shuffle', cardsInPlay: listFaceUpCards(collectBustHands(round)) };
  }
  return createCardStep(table.shoe.getCard(table.dealtCount), recipient);
}

/** Applies `userStep`, then the dealer's steps until the table waits for the user again. */
export function playUserStep(initialTable: TableState, userStep: Step): TableTransition {
  const steps: Step[] = [];
  let table = initialTable;
  for (let step: Step | null = userStep; step; step = findDealerStep(table)) {
    steps.push(step);
    table = applyTableStep(table, step);
  }
  return { table, steps };
}
