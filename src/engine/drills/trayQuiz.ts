import { CARDS_PER_DECK, getTrueCount } from '../counting/counts';
import { pickInteger, pickItem, type RandomSource } from '../random/random';
import { formatWithSign } from '../text/numbers';
import type { DrillAnswer } from './drillResult';
import { gradeText } from './drillSession';

export const TRAY_SHOE_DECKS = [2, 4, 6, 8] as const;

const TRUE_COUNT_CHOICES = Array.from({ length: 15 }, (_, index) => index - 6);
const MAX_RUNNING_COUNT = 24;
/** The tray is within this many cards of a choice, so the nearest one is never in doubt. */
const MAX_CARD_OFFSET = 2;
const FRACTION_SIGNS = ['', '¼', '½', '¾'];

/** One of the two steps of a tray. The conversion uses the right `decksLeft`, not the estimate. */
export interface TrayQuestion {
  readonly step: 'estimate' | 'convert';
  readonly shoeDecks: number;
  readonly dealtCount: number;
  readonly decksLeft: number;
  readonly runningCount: number;
  readonly choices: readonly string[];
}

/** `deckCount` is a multiple of 0.25. Returns "3", "2½" or "¾". */
export function formatDeckFraction(deckCount: number): string {
  return `${Math.floor(deckCount) || ''}${FRACTION_SIGNS[(deckCount * 4) % 4]}`;
}

/** Quarter decks in a double-deck game, where the divisor matters more; half decks in a shoe. */
function listDecksLeft(shoeDecks: number): number[] {
  const step = shoeDecks > 2 ? 0.5 : 0.25;
  return Array.from({ length: shoeDecks / step - 1 }, (_, index) => (index + 1) * step);
}

function getWholeTrueCount(runningCount: number, decksLeft: number): number {
  return Math.floor(getTrueCount(runningCount, decksLeft * CARDS_PER_DECK));
}

/** Counts that the cards on both sides of the cut can produce, and whose answer is a choice. */
function listRunningCounts(shoeDecks: number, decksLeft: number): number[] {
  const smallerCardCount = Math.min(decksLeft, shoeDecks - decksLeft) * CARDS_PER_DECK;
  const limit = Math.min(MAX_RUNNING_COUNT, Math.floor(smallerCardCount / 3));
  return Array.from({ length: 2 * limit + 1 }, (_, index) => index - limit).filter(
    (count) => count !== 0 && TRUE_COUNT_CHOICES.includes(getWholeTrueCount(count, decksLeft)),
  );
}

/** Returns two questions for each tray. */
export function dealTrayQuestions(
  shoeDecks: number,
  trayCount: number,
  random: RandomSource,
): TrayQuestion[] {
  const deckChoices = listDecksLeft(shoeDecks);
  return Array.from({ length: trayCount }).flatMap((): TrayQuestion[] => {
    const decksLeft = pickItem(random, deckChoices);
    const offset = pickInteger(random, -MAX_CARD_OFFSET, MAX_CARD_OFFSET);
    const dealtCount = (shoeDecks - decksLeft) * CARDS_PER_DECK + offset;
    const runningCount = pickItem(random, listRunningCounts(shoeDecks, decksLeft));
    const tray = { shoeDecks, dealtCount, decksLeft, runningCount };
    return [
      { ...tray, step: 'estimate', choices: deckChoices.map(formatDeckFraction) },
      {
        ...tray,
        step: 'convert',
        choices: TRUE_COUNT_CHOICES.map((count) => formatWithSign(count)),
      },
    ];
  });
}

function describeDivision({ runningCount, decksLeft }: TrayQuestion): string {
  return `${formatWithSign(runningCount)} ÷ ${formatDeckFraction(decksLeft)}`;
}

function describeDealtDecks({ shoeDecks, decksLeft }: TrayQuestion): string {
  return `${formatDeckFraction(shoeDecks - decksLeft)} of ${shoeDecks}`;
}

/** `choice` is one of the question's `choices`. */
export function gradeTrayAnswer(question: TrayQuestion, choice: string): DrillAnswer {
  const { step, runningCount, decksLeft } = question;
  if (step === 'estimate') {
    const prompt = `Decks left, with ${describeDealtDecks(question)} dealt`;
    return gradeText(prompt, choice, formatDeckFraction(decksLeft));
  }
  const expected = formatWithSign(getWholeTrueCount(runningCount, decksLeft));
  return gradeText(`True count of ${describeDivision(question)}`, choice, expected);
}

export function explainTrayAnswer(question: TrayQuestion): string {
  if (question.step === 'estimate') return `The tray holds ${describeDealtDecks(question)} decks.`;
  const quotient = question.runningCount / question.decksLeft;
  const result = Number.isInteger(quotient)
    ? formatWithSign(quotient)
    : `${formatWithSign(quotient, 2)}, rounded down`;
  return `${describeDivision(question)} = ${result}.`;
}
