import type { Hand } from '@/engine/session/hand';
import type { HoldemHand, LoadedSession } from '@/engine/session/sessionState';

function describeBlackjackHand(hand: Hand): object {
  return {
    kind: hand.kind,
    playerCards: hand.situation.playerCards,
    dealerUp: hand.situation.dealerUp,
    trueCountAtDecision: hand.trueCountAtDecision,
    action: hand.action,
    correctAction: hand.correctAction,
    correct: hand.verdict === 'correct',
    evLoss: hand.evLoss,
    hinted: hand.isHinted,
  };
}

function describeHoldemHand({ variant, seats, board, dead, result, note }: HoldemHand): object {
  return { kind: 'holdem', variant, seats, board, dead, result, note };
}

/** The session as people and other programs read it, with its derived fields written out. */
export function createReadableSession({ session, state }: LoadedSession): object {
  const hands = [...state.hands, ...state.holdemHands]
    .sort((left, right) => left.stepIndex - right.stepIndex)
    .map((hand) => ({
      id: `${session.id}-${hand.stepIndex}`,
      ...('seats' in hand ? describeHoldemHand(hand) : describeBlackjackHand(hand)),
    }));
  return {
    id: session.id,
    type: session.type,
    game: session.presetSnapshot.game,
    presetId: session.presetSnapshot.id,
    presetSnapshot: session.presetSnapshot,
    label: session.label,
    notes: session.notes,
    status: session.endedAt === null ? 'active' : 'finished',
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    cardsSeen: state.cardsSeen,
    runningCount: state.runningCount,
    hands,
    drill: session.drill,
  };
}
