import { useState, type ReactNode } from 'react';

import { CountPad } from '@/components/blackjack/CountPad';
import { BottomSheet } from '@/components/common/BottomSheet';
import { pickNextCheckCardCount } from '@/engine/session/countCheckSchedule';
import { describeCountCheck } from '@/engine/text/blackjackLabels';
import { useServices } from '@/hooks/useServices';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStores } from '@/hooks/useStores';

interface CountQuestionSheetProps {
  /** The number of cards seen in the session. */
  readonly cardCount: number;
  /** False while a question would interrupt a hand. */
  readonly canAsk: boolean;
}

/** While mounted, asks for the running count at random intervals. Closing it skips the question. */
export function CountQuestionSheet({ cardCount, canAsk }: CountQuestionSheetProps): ReactNode {
  const { random } = useServices();
  const { activeSession, toasts } = useStores();
  const { recordSteps } = useSessionControls();
  const [dueCardCount, setDueCardCount] = useState(() => pickNextCheckCardCount(cardCount, random));

  function scheduleNextQuestion(): void {
    setDueCardCount(pickNextCheckCardCount(cardCount, random));
  }

  function submitCount(enteredCount: number): void {
    scheduleNextQuestion();
    if (!recordSteps([{ kind: 'countCheck', enteredCount }])) return;
    const check = activeSession.getState().active?.state.countChecks.at(-1);
    if (!check) return;
    const tone = check.isCorrect ? 'info' : 'error';
    toasts.getState().showToast(describeCountCheck(check), { key: 'countCheck', tone });
  }

  return (
    <BottomSheet
      title="Running count?"
      isOpen={canAsk && cardCount >= dueCardCount}
      onClose={scheduleNextQuestion}
    >
      <CountPad key={dueCardCount} onSubmit={submitCount} />
    </BottomSheet>
  );
}
