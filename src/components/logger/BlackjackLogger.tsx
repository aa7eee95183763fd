import { useState, type ReactNode } from 'react';

import { ActionButtons } from '@/components/blackjack/ActionButtons';
import { CountFigures } from '@/components/blackjack/CountFigures';
import { HandCheckSheet } from '@/components/blackjack/HandCheckSheet';
import { NumberKeypad } from '@/components/blackjack/NumberKeypad';
import { BottomSheet } from '@/components/common/BottomSheet';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { Screen } from '@/components/common/Screen';
import { EndSessionButton } from '@/components/sessions/EndSessionButton';
import { getDecksRemaining } from '@/engine/counting/counts';
import {
  getLoggedHand,
  getPendingDecision,
  isLoggingOtherCards,
  pickRecipient,
} from '@/engine/session/loggedHand';
import { isPenetrationReached, type LoadedSession } from '@/engine/session/sessionState';
import { sumRankCounts } from '@/engine/shoe/shoe';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';

import { BlackjackTools } from './BlackjackTools';
import { HandControls } from './HandControls';
import { LoggerFelt } from './LoggerFelt';
import { LoggerKeypad } from './LoggerKeypad';
import { useCountQuestion } from './useCountQuestion';
import { useHandLogging } from './useHandLogging';

export function BlackjackLogger({ active }: { readonly active: LoadedSession }): ReactNode {
  const { session, state } = active;
  const { presetSnapshot: preset, isCountHidden } = session;
  const logging = useHandLogging();
  const countQuestion = useCountQuestion(active);
  const [isCheckOpen, setIsCheckOpen] = useState(false);

  const hand = getLoggedHand(session.steps);
  const isHandInProgress = hand !== null && !hand.isFinished;
  const shownHand = isHandInProgress || !isLoggingOtherCards(session.steps) ? hand : null;
  const handDecisions = hand
    ? state.hands.filter(({ stepIndex }) => stepIndex > hand.startStepIndex).reverse()
    : [];
  const recipient = pickRecipient(hand, logging.preferredRecipient);

  const decision = getPendingDecision(active);
  // Evaluating while the user thinks makes the grade ready when an action is pressed.
  useBlackjackEvaluation(decision?.input ?? null);

  const isShuffleSuggested = !isHandInProgress && isPenetrationReached(state, preset);
  const isCountAsked = !isHandInProgress && countQuestion.isDue;

  return (
    <Screen
      title={session.label || 'Card Logger'}
      subtitle={preset.name}
      isDense
      actions={<EndSessionButton />}
      footer={
        <>
          <HandControls
            canCheck={handDecisions.length > 0}
            isNewHandPrimary={!isHandInProgress && !isCountAsked}
            onCheck={() => setIsCheckOpen(true)}
            onStartHand={logging.startHand}
          />
          <ActionButtons
            legalActions={decision?.legalActions ?? []}
            hasShortcuts={!session.isExactCards}
            onChoose={logging.logDecision}
          />
          <LoggerKeypad onPressCard={logging.logHandCard} />
        </>
      }
    >
      <FigureStrip>
        <CountFigures shoe={state} isCountHidden={isCountHidden} />
        <LabelledFigure
          label="Seen"
          spokenLabel="Cards seen"
          value={String(state.cardsSeen.length)}
        />
        <LabelledFigure
          label="Decks left"
          value={getDecksRemaining(sumRankCounts(state.unseen)).toFixed(2)}
        />
      </FigureStrip>
      <LoggerFelt
        active={active}
        hand={shownHand}
        recipient={recipient}
        isCountAsked={isCountAsked}
        isShuffleSuggested={isShuffleSuggested}
        onSelectRecipient={logging.setPreferredRecipient}
        onEnterCount={() => countQuestion.setIsPadOpen(true)}
      />
      <BlackjackTools
        isCountHidden={isCountHidden}
        canShuffle={state.cardsSeen.length > 0}
        isShuffleSuggested={isShuffleSuggested}
        onToggleCountHidden={countQuestion.toggleCountHidden}
      />
      <HandCheckSheet
        hands={handDecisions}
        rules={preset}
        isCountHidden={isCountHidden}
        isOpen={isCheckOpen}
        onClose={() => setIsCheckOpen(false)}
      />
      <BottomSheet
        title="Running count?"
        isOpen={countQuestion.isPadOpen}
        onClose={() => countQuestion.setIsPadOpen(false)}
      >
        <NumberKeypad isBusy={!countQuestion.isPadOpen} onSubmit={countQuestion.submitCount} />
      </BottomSheet>
    </Screen>
  );
}
