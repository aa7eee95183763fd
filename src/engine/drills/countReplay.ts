import type { Card } from '../cards/card';
import { getHiLoTag } from '../counting/counts';
import type { GradedCount, LoadedSession } from '../session/sessionState';

export interface ReplayCard {
  readonly card: Card;
  /** Includes `card`. */
  readonly runningCount: number;
}

/** The cards between one count check and the next. */
export interface ReplaySegment {
  readonly label: string;
  readonly cards: readonly ReplayCard[];
  readonly check: GradedCount;
}

/** Names the cards from `startIndex` up to but excluding `endIndex`, numbered from 1. */
export function describeCardRange(startIndex: number, endIndex: number): string {
  return `Cards ${startIndex + 1}–${endIndex}`;
}

export function listReplaySegments({ session, state }: LoadedSession): ReplaySegment[] {
  const segments: ReplaySegment[] = [];
  let cards: ReplayCard[] = [];
  let runningCount = 0;
  let startIndex = 0;
  for (const step of session.steps) {
    if (step.kind === 'card') {
      runningCount += getHiLoTag(step.card);
      cards.push({ card: step.card, runningCount });
    } else if (step.kind === 'countCheck') {
      const label = describeCardRange(startIndex, startIndex + cards.length);
      segments.push({ label, cards, check: state.countChecks[segments.length] });
      startIndex += cards.length;
      cards = [];
    }
  }
  return segments;
}
