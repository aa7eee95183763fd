import { useState, type ReactNode } from 'react';

import { ActionButtons } from '@/components/blackjack/ActionButtons';
import { CountFigures } from '@/components/blackjack/CountFigures';
import { HandCheckSheet } from '@/components/blackjack/HandCheckSheet';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { Figure, FigureStrip } from '@/components/common/FigureStrip';
import { Screen } from '@/components/common/Screen';
import { BodyText, CaptionText } from '@/components/common/Typography';
import { EndSessionButton } from '@/components/sessions/EndSessionButton';
import { getDecksRemaining } from '@/engine/counting/counts';
import { getLoggedHand, getPendingDecision, pickRecipient } from '@/engine/session/loggedHand';
import { isPenetrationReached, type LoadedSession } from '@/engine/session/sessionState';
import { sumRankCounts } from '@/engine/shoe/shoe';
import { SPANISH_COUNT_TEXT } from '@/engine/text/presetLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBlackjackEvaluation } from '@/hooks/useBlackjackFigures';

import { BlackjackTools } from './BlackjackTools';
import { CountQuestionSheet } from './CountQuestionSheet';
import { HandControls } from './HandControls';
import { HandSlots } from './HandSlots';
import { LoggerKeypad } from './LoggerKeypad';
import { getLoggerPrompt } from './loggerPrompt';
import { RecentCards } from './RecentCards';
import { useHandLogging } from './useHandLogging';

const SHUFFLE_PROMPT = 'Cut card reached. Time to shuffle';

export function BlackjackLogger({ active }: { readonly active: LoadedSession }): ReactNode {
  const { session, state } = active;
  const { presetSnapshot: preset, isCountHidden } = session;
  const logging = useHandLogging();
  const [isCheckOpen, setIsCheckOpen] = useState(false);

  const hand = getLoggedHand(session.steps);
  const isHandInProgress = hand !== null && !hand.isFinished;
  const lastStep = session.steps.at(-1);
  const isLoggingOtherCards = lastStep?.kind === 'card' && lastStep.recipient === 'other';
  const shownHand = isHandInProgress || !isLoggingOtherCards ? hand : null;
  const handDecisions = hand
    ? state.hands.filter(({ stepIndex }) => stepIndex > hand.startStepIndex).reverse()
    : [];
  const recipient = pickRecipient(hand, logging.preferredRecipient);

  const decision = getPendingDecision(active);
  // Evaluating while the user thinks makes the grade ready when an action is pressed.
  useBlackjackEvaluation(decision?.input ?? null);

  const isShuffleSuggested = !isHandInProgress && isPenetrationReached(state, preset);
  const prompt = isShuffleSuggested ? SHUFFLE_PROMPT : getLoggerPrompt(shownHand, recipient);
  useAnnouncement(prompt);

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
            onCheck={() => setIsCheckOpen(true)}
            onStartHand={logging.startHand}
          />
          <ActionButtons
            legalActions={decision?.legalActions ?? []}
            onChoose={logging.chooseAction}
          />
          <LoggerKeypad onPressCard={logging.logHandCard} />
        </>
      }
    >
      <FigureStrip>
        <CountFigures shoe={state} isCountHidden={isCountHidden} />
        <Figure label="Seen" spokenLabel="Cards seen" value={String(state.cardsSeen.length)} />
        <Figure
          label="Decks left"
          value={getDecksRemaining(sumRankCounts(state.unseen)).toFixed(2)}
        />
      </FigureStrip>
      <FeltSurface flexGrow={1} padding="$sm" gap="$xs">
        {shownHand ? (
          <HandSlots
            hand={shownHand}
            recipient={recipient}
            onSelectRecipient={logging.setPreferredRecipient}
          />
        ) : (
          <RecentCards cardsSeen={state.cardsSeen} display={isCountHidden ? 'last' : 'tagged'} />
        )}
        <BodyText
          role="status"
          size="sm"
          textAlign="center"
          color={isShuffleSuggested ? '$goldBright' : '$text'}
        >
          {prompt}
        </BodyText>
        {preset.variant === 'spanish48' && state.stepCount === 0 && (
          <CaptionText size="xs" textAlign="center">
            {SPANISH_COUNT_TEXT}
          </CaptionText>
        )}
      </FeltSurface>
      <BlackjackTools
        isCountHidden={isCountHidden}
        canShuffle={state.cardsSeen.length > 0}
        isShuffleSuggested={isShuffleSuggested}
      />
      <HandCheckSheet
        hands={handDecisions}
        rules={preset}
        isCountHidden={isCountHidden}
        isOpen={isCheckOpen}
        onClose={() => setIsCheckOpen(false)}
      />
      {isCountHidden && (
        <CountQuestionSheet
          cardCount={state.cardCount}
          canAsk={!isHandInProgress && state.cardsSeen.length > 0}
        />
      )}
    </Screen>
  );
}
