import { sumValues } from '@/engine/math/arithmetic';

import type { SuitedCard } from '../cards/card';
import { scaleProgress, type Task } from '../tasks/task';
import { sampleEquity } from './calculateEquity';
import type { EquityInput, EquityResult, HoldemDeal } from './equity';
import { encodeCards } from './evaluator/cardSet';
import { scoreCards } from './evaluator/evaluator';
import { SAMPLE_SIZES } from './methods';
import { addBoardCard, calculateCardResults, type CardResult } from './nextCardResults';
import { buildScenario, FLOP_SIZE, FULL_BOARD_SIZE, hasOnlyKnownHands } from './scenario';
import { assertValidInput } from './validation';

const ROUNDING_TOLERANCE = 1e-9;

interface NextCard {
  readonly card: SuitedCard;
  /** Each seat's equity once `card` is on the board. */
  readonly equities: readonly number[];
}

export interface SeatOuts {
  /** Whether the seat leads alone, shares the lead or is behind before the next card. */
  readonly standing: 'ahead' | 'tied' | 'behind';
  /** The cards that put the seat ahead. Empty if it is ahead already. */
  readonly outs: readonly SuitedCard[];
  /** The cards that take the seat from behind to a shared lead. */
  readonly tieOuts: readonly SuitedCard[];
}

export interface NextCardReport {
  /** Every card that can come next. A card that some range must hold is left out. */
  readonly cards: readonly NextCard[];
  readonly perSeat: readonly SeatOuts[];
  /** What leading means: the best made hand if all hands are known, else the highest equity. */
  readonly leadBasis: 'madeHand' | 'equity';
  readonly exact: boolean;
  /** The widest 95% margin of any card, as a fraction; 0 when exact. */
  readonly margin: number;
}

type Standings = readonly SeatOuts['standing'][];

/** True on the flop and the turn. */
export function hasNextCard({ board }: HoldemDeal): boolean {
  return board.length >= FLOP_SIZE && board.length < FULL_BOARD_SIZE;
}

function listEquities(result: EquityResult): number[] {
  return result.perSeat.map((seat) => seat.equity);
}

/** Strengths within `margin` of the highest share the lead. */
function getStandings(strengths: readonly number[], margin: number): Standings {
  const threshold = Math.max(...strengths) - margin - ROUNDING_TOLERANCE;
  const leaderCount = strengths.filter((strength) => strength >= threshold).length;
  const leaderStanding = leaderCount === 1 ? 'ahead' : 'tied';
  return strengths.map((strength) => (strength >= threshold ? leaderStanding : 'behind'));
}

function getMadeHandStandings({ seats, board }: EquityInput): Standings {
  const scores = seats.map(({ cards }) => scoreCards(encodeCards([...(cards ?? []), ...board])));
  return getStandings(scores, 0);
}

/** The difference between two sampled equities can be off by the sum of their margins. */
function getEquityStandings(result: EquityResult): Standings {
  return getStandings(listEquities(result), 2 * result.margin);
}

/** Exact results count their deals, so their weighted mean is the equity before the card. */
function getMeanEquityStandings(exactResults: readonly EquityResult[]): Standings {
  const dealCount = sumValues(exactResults.map((result) => result.iterations));
  const equities = exactResults[0].perSeat.map((_, seatIndex) => {
    const pots = exactResults.map(
      ({ perSeat, iterations }) => perSeat[seatIndex].equity * iterations,
    );
    return sumValues(pots) / dealCount;
  });
  return getStandings(equities, 0);
}

function listOuts(
  input: EquityInput,
  before: Standings,
  cardResults: readonly CardResult[],
): SeatOuts[] {
  const standingsByCard = cardResults.map(({ card, result }) =>
    hasOnlyKnownHands(input)
      ? getMadeHandStandings(addBoardCard(input, card))
      : getEquityStandings(result),
  );
  return before.map((standing, seatIndex) => {
    function listCardsGiving(target: SeatOuts['standing']): SuitedCard[] {
      return cardResults
        .filter((_, cardIndex) => standingsByCard[cardIndex][seatIndex] === target)
        .map(({ card }) => card);
    }
    return {
      standing,
      outs: standing === 'ahead' ? [] : listCardsGiving('ahead'),
      tieOuts: standing === 'behind' ? listCardsGiving('tied') : [],
    };
  });
}

/** Each seat's equity for every next card, and its outs. `input` must satisfy `hasNextCard`. */
export function* calculateNextCards(input: EquityInput): Task<NextCardReport> {
  assertValidInput(input);
  if (!hasNextCard(input)) {
    throw new RangeError(`input.board must have 3 or 4 cards, received ${input.board.length}`);
  }
  yield 0;
  const cardResults = yield* calculateCardResults(input);
  const results = cardResults.map(({ result }) => result);
  const exact = results.every((result) => result.exact);

  let standings: Standings;
  if (hasOnlyKnownHands(input)) {
    standings = getMadeHandStandings(input);
  } else if (exact) {
    standings = getMeanEquityStandings(results);
  } else {
    const task = sampleEquity(buildScenario(input), SAMPLE_SIZES.sample20k);
    standings = getEquityStandings((yield* scaleProgress(task, 1, 1)).result);
  }

  return {
    cards: cardResults.map(({ card, result }) => ({ card, equities: listEquities(result) })),
    perSeat: listOuts(input, standings, cardResults),
    leadBasis: hasOnlyKnownHands(input) ? 'madeHand' : 'equity',
    exact,
    margin: Math.max(...results.map((result) => result.margin)),
  };
}
