import { createSeededRandom, pickInteger } from '../random/random';
import type { LoadedSession } from './sessionState';

const MIN_CARD_INTERVAL = 6;
const MAX_CARD_INTERVAL = 18;

/**
 * Whether "Test me" asks for the count. The interval is seeded from the session, so a restart does
 * not reset it. It starts at the last count check, or at `revealedCardCount` if that is later:
 * the value of `state.cardCount` when the user last saw the count.
 */
export function shouldAskForCount(
  { session, state }: LoadedSession,
  revealedCardCount: number,
): boolean {
  if (!session.isCountHidden || state.cardsSeen.length < MIN_CARD_INTERVAL) return false;
  const lastCheckIndex = state.countChecks.at(-1)?.stepIndex ?? 0;
  const uncheckedCardCount = session.steps
    .slice(lastCheckIndex)
    .filter((step) => step.kind === 'card').length;
  const random = createSeededRandom(Date.parse(session.startedAt) + lastCheckIndex);
  const interval = pickInteger(random, MIN_CARD_INTERVAL, MAX_CARD_INTERVAL);
  return Math.min(uncheckedCardCount, state.cardCount - revealedCardCount) >= interval;
}
