import { getCardPair, SUIT_COUNT, type CardSet } from '../evaluator/cardSet';
import { parseHandCode, type HandShape } from './handCodes';

const SUIT_RULES: Record<HandShape, (highSuit: number, lowSuit: number) => boolean> = {
  pair: (highSuit, lowSuit) => highSuit < lowSuit,
  suited: (highSuit, lowSuit) => highSuit === lowSuit,
  offsuit: (highSuit, lowSuit) => highSuit !== lowSuit,
};

const combosByCode = new Map<string, readonly CardSet[]>();

function buildCombos(code: string): CardSet[] {
  const { highRank, lowRank, shape } = parseHandCode(code);
  const combos: CardSet[] = [];
  for (let highSuit = 0; highSuit < SUIT_COUNT; highSuit++) {
    for (let lowSuit = 0; lowSuit < SUIT_COUNT; lowSuit++) {
      if (SUIT_RULES[shape](highSuit, lowSuit)) {
        combos.push(getCardPair(highRank * SUIT_COUNT + highSuit, lowRank * SUIT_COUNT + lowSuit));
      }
    }
  }
  return combos;
}

export function getHandCombos(code: string): readonly CardSet[] {
  let combos = combosByCode.get(code);
  if (combos === undefined) {
    combos = buildCombos(code);
    combosByCode.set(code, combos);
  }
  return combos;
}
