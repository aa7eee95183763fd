import { parseSuitedCardCodes } from '@/engine/cards/card';
import { calculateEquity } from '@/engine/holdem/calculateEquity';
import type { EquityInput } from '@/engine/holdem/equity';
import { normalizeRange } from '@/engine/holdem/ranges/handCodes';
import { shuffleItems, type RandomSource } from '@/engine/random/random';
import type { HoldemHandStep } from '@/engine/session/step';
import { runTaskToCompletion } from '@/engine/tasks/task';

const HANDS_PER_SESSION = 3;

/** A seat is card codes or a range. */
const SAMPLE_DEALS = [
  { seats: ['AsAh', 'KsKh'], board: '', note: 'Aces against kings' },
  { seats: ['AhKh', 'QsQd'], board: '2h7hTc', note: 'Two overcards and a flush draw' },
  { seats: ['9c8c', 'AdTs', '7h7s'], board: 'Td7d2c', note: 'Open-ended, three ways' },
  {
    seats: ['JsJd', ['AA', 'KK', 'QQ', 'AKs', 'AKo']],
    board: '',
    note: 'Jacks against a four-bet',
  },
  { seats: ['KcQd', '6s5s'], board: 'Ks7s4d2h', note: '' },
];

export function createSampleHoldemSteps(random: RandomSource): HoldemHandStep[] {
  const deals = shuffleItems(random, SAMPLE_DEALS).slice(0, HANDS_PER_SESSION);
  return deals.map(({ seats, board, note }) => {
    const input: EquityInput = {
      seats: seats.map((seat) =>
        typeof seat === 'string'
          ? { cards: parseSuitedCardCodes(seat), range: [] }
          : { cards: null, range: normalizeRange(seat) },
      ),
      board: parseSuitedCardCodes(board),
      dead: [],
      variant: 'std52',
    };
    const { result } = runTaskToCompletion(calculateEquity(input));
    return { kind: 'holdemHand', hand: { ...input, result, note } };
  });
}
