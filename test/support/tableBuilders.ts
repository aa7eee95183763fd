import { parseCardCodes } from '@/engine/cards/card';
import { SIX_DECK_PRESET, type RulePreset } from '@/engine/presets/preset';
import { createSeededRandom } from '@/engine/random/random';
import type { Choice } from '@/engine/session/hand';
import { createSession } from '@/engine/session/session';
import { extendSession, replaySession, type LoadedSession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP, HAND_START_STEP, type Step } from '@/engine/session/step';
import { createChoiceStep } from '@/engine/table/choiceStep';
import { playUserStep } from '@/engine/table/dealing';
import type { TableConfig } from '@/engine/table/tableConfig';
import { getTableRequest, isChoiceRequest } from '@/engine/table/tableRequest';
import { createTableState, type TableState } from '@/engine/table/tableState';
import { getSessionKey } from '@/persistence/keys';
import { serializeSession } from '@/persistence/sessionRepository';

export interface TableGame {
  readonly loaded: LoadedSession;
  readonly table: TableState;
}

export function createGame(
  options: Partial<TableConfig> = {},
  rules: Partial<RulePreset> = {},
): TableGame {
  const config: TableConfig = {
    seed: 1,
    spotCount: 1,
    helpLevel: 'guided',
    pace: 'instant',
    ...options,
  };
  const presetSnapshot = { ...SIX_DECK_PRESET, ...rules };
  const session = createSession(
    { type: 'count', presetSnapshot, table: config },
    Date.UTC(2027, 0, 1),
    createSeededRandom(1),
  );
  return { loaded: replaySession(session), table: createTableState(presetSnapshot, config) };
}

function playStep(game: TableGame, step: Step): TableGame {
  const { table, steps } = playUserStep(game.table, step);
  return { table, loaded: extendSession(game.loaded, steps) };
}

/** Deals a round from `codes`: a card for each spot, the up card, a second for each, the hole card. */
export function dealFixedRound(codes: string, rules: Partial<RulePreset> = {}, spotCount = 1) {
  const { loaded, table } = createGame({ spotCount }, rules);
  const cards = parseCardCodes(codes.replaceAll(' ', ''));
  const shoe = { size: table.shoe.size, getCard: (index: number) => cards[index] };
  return playStep({ loaded, table: { ...table, shoe } }, HAND_START_STEP);
}

/** Answers with the first of `preferences` that is offered, without calculating any EV. */
export function answerRequest(game: TableGame, preferences: readonly Choice[] = []) {
  const request = getTableRequest(game.table);
  if (!isChoiceRequest(request)) {
    const countCheck: Step = { kind: 'countCheck', enteredCount: game.loaded.state.runningCount };
    const steps = { deal: HAND_START_STEP, shuffle: FULL_SHUFFLE_STEP, countCheck };
    return playStep(game, steps[request.kind]);
  }
  const candidates: Choice[] = [...preferences, 'stand', 'playOn', 'declineInsurance'];
  const choice = candidates.find((candidate) => request.choices.includes(candidate))!;
  return playStep(
    game,
    createChoiceStep(request.situation, choice, () => ({
      kind: 'estimated',
      reason: 'timeout',
      chartAction: 'stand',
      bustChance: 0,
    })),
  );
}

export function playUntil(
  initialGame: TableGame,
  isDone: (table: TableState) => boolean,
  preferences: readonly Choice[] = [],
) {
  let game = initialGame;
  while (!isDone(game.table)) game = answerRequest(game, preferences);
  return game;
}

/** The storage entries of an app whose active session is `game`. */
export function buildStorageEntries({ loaded: { session } }: TableGame) {
  return {
    activeSessionId: JSON.stringify(session.id),
    [getSessionKey(session.id)]: serializeSession(session),
  };
}
