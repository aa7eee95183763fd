import { formatCardCodes, type Card } from '../cards/card';
import { SIX_DECK_PRESET, type RulePreset } from '../presets/preset';
import type { RandomSource } from '../random/random';
import { createSession, type Session } from '../session/session';
import type { Step } from '../session/step';
import {
  countCorrectAnswers,
  type DrillAnswer,
  type DrillKind,
  type DrillResult,
} from './drillResult';

/** What a finished run reports. Omitted fields do not apply to its drill. */
export interface DrillOutcome extends Partial<
  Omit<DrillResult, 'kind' | 'items' | 'correctCount'>
> {
  readonly answers: readonly DrillAnswer[];
  readonly durationMs: number;
  readonly steps?: readonly Step[];
}

interface DrillRunInfo {
  readonly kind: DrillKind;
  readonly preset: RulePreset;
  readonly startEpochMs: number;
}

/** The snapshot for a drill that sets its own shoe. Only the six-deck S17 one is a listed preset. */
export function createShoePreset(decks: number, h17: boolean): RulePreset {
  const name = `${decks}-deck ${h17 ? 'H17' : 'S17'} DAS`;
  if (name === SIX_DECK_PRESET.name) return SIX_DECK_PRESET;
  return { ...SIX_DECK_PRESET, id: `drill-${decks}-${h17 ? 'h17' : 's17'}`, name, decks, h17 };
}

/** An answer that is correct when `given` equals `expected`. */
export function gradeText(prompt: string, given: string, expected: string): DrillAnswer {
  return { prompt, given, expected, isCorrect: given === expected, cellKey: null, evLoss: null };
}

/** Builds `DrillAnswer.cardCodes`. */
export function formatAnswerCards(...groups: (readonly Card[])[]): string {
  return groups.map(formatCardCodes).join(' ').trim();
}

export function createDrillSession(
  { kind, preset, startEpochMs }: DrillRunInfo,
  { steps = [], ...outcome }: DrillOutcome,
  random: RandomSource,
): Session {
  const drill: DrillResult = {
    kind,
    speedSec: 0,
    enteredCount: null,
    actualCount: null,
    score: null,
    ...outcome,
    durationMs: Math.round(outcome.durationMs),
    items: outcome.answers.length,
    correctCount: countCorrectAnswers(outcome.answers),
  };
  return createSession(
    { type: 'drill', presetSnapshot: preset, steps, drill },
    startEpochMs,
    random,
  );
}
