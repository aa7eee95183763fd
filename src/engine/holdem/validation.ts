import { formatQuantity } from '@/engine/text/numbers';

import { formatCardCode, type SuitedCard } from '../cards/card';
import { isRankInDeck } from '../cards/deck';
import { describeCard } from '../text/cardLabels';
import { MAX_SEATS, MIN_SEATS, type EquityInput, type Seat } from './equity';
import { findConflictingSeats } from './jointDeal';
import { isHandCode } from './ranges/handCodes';
import {
  buildScenario,
  countRangeSeats,
  FLOP_SIZE,
  FULL_BOARD_SIZE,
  HOLE_CARD_COUNT,
  type Scenario,
} from './scenario';

export type InputArea =
  { readonly area: 'seat'; readonly seatIndex: number } | { readonly area: 'board' | 'dead' };

export type CardLocation = InputArea & { readonly cardIndex: number };

export type ProblemKind =
  | 'duplicateCard'
  | 'cardNotInDeck'
  | 'seatCount'
  | 'emptySeat'
  | 'holeCardCount'
  | 'emptyRange'
  | 'unknownHand'
  | 'noValidCombos'
  | 'boardSize'
  | 'notEnoughCards'
  | 'noJointDeal';

export interface InputProblem {
  readonly kind: ProblemKind;
  /** Shown to the user as it is. */
  readonly message: string;
  /** The seats, board or dead cards that the message is about. */
  readonly areas: readonly InputArea[];
  /** The single cards to highlight. */
  readonly cards: readonly CardLocation[];
}

interface LocatedCard {
  readonly card: SuitedCard;
  readonly locations: CardLocation[];
}

function createProblem(
  kind: ProblemKind,
  message: string,
  areas: readonly InputArea[],
  cards: readonly CardLocation[] = [],
): InputProblem {
  return { kind, message, areas, cards };
}

function getSeatArea(seatIndex: number): InputArea {
  return { area: 'seat', seatIndex };
}

function listLocatedCards({ seats, board, dead }: EquityInput): LocatedCard[] {
  const cardsByCode = new Map<string, LocatedCard>();
  function addCards(cards: readonly SuitedCard[], area: InputArea): void {
    cards.forEach((card, cardIndex) => {
      const located = cardsByCode.get(formatCardCode(card)) ?? { card, locations: [] };
      located.locations.push({ ...area, cardIndex });
      cardsByCode.set(formatCardCode(card), located);
    });
  }
  seats.forEach((seat, seatIndex) => addCards(seat.cards ?? [], getSeatArea(seatIndex)));
  addCards(board, { area: 'board' });
  addCards(dead, { area: 'dead' });
  return [...cardsByCode.values()];
}

function findCardProblems(input: EquityInput): InputProblem[] {
  return listLocatedCards(input).flatMap(({ card, locations }) => {
    if (!isRankInDeck(card.rank, input.variant)) {
      const message = `The Spanish deck has no ${describeCard(card)}`;
      return [createProblem('cardNotInDeck', message, locations, locations)];
    }
    if (locations.length === 1) return [];
    const message = `The ${describeCard(card)} is used more than once`;
    return [createProblem('duplicateCard', message, locations, locations)];
  });
}

function findSeatProblems(seat: Seat, seatIndex: number, scenario: Scenario): InputProblem[] {
  const name = `Seat ${seatIndex + 1}`;
  function reportProblem(kind: ProblemKind, message: string): InputProblem[] {
    return [createProblem(kind, message, [getSeatArea(seatIndex)])];
  }

  if (seat.cards !== null) {
    const cardCount = seat.cards.length;
    if (cardCount === HOLE_CARD_COUNT) return [];
    if (cardCount === 0) return reportProblem('emptySeat', `${name} needs two cards or a range`);
    if (cardCount === 1) return reportProblem('holeCardCount', `${name} needs a second card`);
    return reportProblem('holeCardCount', `${name} can hold only two cards`);
  }
  if (seat.range.length === 0) {
    return reportProblem('emptyRange', `${name} needs at least one hand in its range`);
  }
  const unknownCode = seat.range.find((code) => !isHandCode(code));
  if (unknownCode !== undefined) {
    return reportProblem('unknownHand', `${name} has "${unknownCode}", which is not a hand`);
  }
  const hasCombos = scenario.combosBySeat[seatIndex].length > 0;
  return hasCombos ? [] : reportProblem('noValidCombos', 'Range has no valid combos');
}

function findDealProblems(input: EquityInput, scenario: Scenario): InputProblem[] {
  const neededCount = countRangeSeats(input) * HOLE_CARD_COUNT + scenario.runoutSize;
  const missingCount = neededCount - scenario.unseen.cardIds.length;
  if (missingCount > 0) {
    const deadCards = formatQuantity(missingCount, 'dead card');
    const message = `Too few cards are left to finish the deal. Remove ${deadCards}`;
    return [createProblem('notEnoughCards', message, [{ area: 'dead' }])];
  }
  const seatIndices = findConflictingSeats(scenario.combosBySeat);
  if (seatIndices.length === 0) return [];

  const numbers = seatIndices.map((seatIndex) => seatIndex + 1);
  const seatList = `${numbers.slice(0, -1).join(', ')} and ${numbers[numbers.length - 1]}`;
  const message = `Seats ${seatList} cannot be dealt together: their ranges need the same cards`;
  return [createProblem('noJointDeal', message, seatIndices.map(getSeatArea))];
}

/** Lists what blocks the calculation, duplicate cards first. Empty when `input` is valid. */
export function findInputProblems(input: EquityInput): InputProblem[] {
  const { seats, board } = input;
  if (seats.length < MIN_SEATS || seats.length > MAX_SEATS) {
    return [createProblem('seatCount', `Use ${MIN_SEATS} to ${MAX_SEATS} seats`, [])];
  }
  const scenario = buildScenario(input);
  const problems = [
    ...findCardProblems(input),
    ...seats.flatMap((seat, seatIndex) => findSeatProblems(seat, seatIndex, scenario)),
  ];
  if (board.length > FULL_BOARD_SIZE || (board.length > 0 && board.length < FLOP_SIZE)) {
    const message = 'The board needs 3, 4 or 5 cards, or none';
    problems.push(createProblem('boardSize', message, [{ area: 'board' }]));
  }
  return problems.length > 0 ? problems : findDealProblems(input, scenario);
}

export function assertValidInput(input: EquityInput): void {
  const [problem] = findInputProblems(input);
  if (problem) throw new RangeError(`input has problem "${problem.kind}": ${problem.message}`);
}
