import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import { pickInteger, type RandomSource } from '@/engine/random/random';
import { createDecisionStep } from '@/engine/session/hand';
import { createSession, type Session } from '@/engine/session/session';
import { extendSession, replaySession, type SessionState } from '@/engine/session/sessionState';
import { createInsuranceStep, HAND_START_STEP, type Step } from '@/engine/session/step';
import { playUserStep } from '@/engine/table/dealing';
import type { TableConfig } from '@/engine/table/tableConfig';
import { getTableRequest, isChoiceRequest, type TableRequest } from '@/engine/table/tableRequest';
import { createTableState } from '@/engine/table/tableState';

import { pickEnteredCount, pickSamplePlay, shouldMakeError } from './samplePlayer';

const MAX_SEED = 2 ** 31 - 1;

function answerRequest(
  request: TableRequest,
  { runningCount, unseen }: SessionState,
  skill: number,
  random: RandomSource,
): Step {
  if (request.kind === 'countCheck') {
    return { kind: 'countCheck', enteredCount: pickEnteredCount(runningCount, skill, random) };
  }
  if (!isChoiceRequest(request)) return HAND_START_STEP;
  const { situation } = request;
  if (request.kind === 'insurance') {
    return createInsuranceStep(situation, shouldMakeError(skill, random));
  }
  const input = { rules: SIX_DECK_PRESET, situation, unseen };
  const { action, evaluation } = pickSamplePlay(input, skill, random);
  return createDecisionStep(situation, action, evaluation);
}

/** One shoe played to the cut card at a coached practice table, starting at epoch 0. */
export function createSampleTable(skill: number, random: RandomSource): Session {
  const seed = pickInteger(random, 0, MAX_SEED);
  const config: TableConfig = { seed, spotCount: 2, helpLevel: 'coached', pace: 'normal' };
  let table = createTableState(SIX_DECK_PRESET, config);
  let loaded = replaySession(
    createSession({ type: 'count', presetSnapshot: SIX_DECK_PRESET, table: config }, 0, random),
  );
  while (getTableRequest(table).kind !== 'shuffle') {
    const step = answerRequest(getTableRequest(table), loaded.state, skill, random);
    const transition = playUserStep(table, step);
    table = transition.table;
    loaded = extendSession(loaded, transition.steps);
  }
  return loaded.session;
}
