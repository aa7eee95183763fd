import type { ReactNode } from 'react';

import { CountFigures } from '@/components/blackjack/CountFigures';
import { NumberKeypad } from '@/components/blackjack/NumberKeypad';
import { BottomSheet } from '@/components/common/BottomSheet';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { Screen } from '@/components/common/Screen';
import { EndSessionButton } from '@/components/sessions/EndSessionButton';
import { getDecksRemaining } from '@/engine/counting/counts';
import type { LoadedSession } from '@/engine/session/sessionState';
import { sumRankCounts } from '@/engine/shoe/shoe';

import { BlackjackTools } from './BlackjackTools';
import { HandControls } from './HandControls';
import { LoggerFelt } from './LoggerFelt';
import { LoggerKeypad } from './LoggerKeypad';
import { LoggerContext, useLogger, useLoggerState } from './loggerState';

function ShoeFigures(): ReactNode {
  const { session, state } = useLogger().active;
  return (
    <>
      <CountFigures shoe={state} isCountHidden={session.isCountHidden} />
      <LabelledFigure
        label="Seen"
        spokenLabel="Cards seen"
        value={String(state.cardsSeen.length)}
      />
      <LabelledFigure
        label="Decks left"
        value={getDecksRemaining(sumRankCounts(state.unseen)).toFixed(2)}
      />
    </>
  );
}

export function BlackjackLogger({ active }: { readonly active: LoadedSession }): ReactNode {
  const logger = useLoggerState(active);
  const { label, presetSnapshot } = active.session;
  const { isPadOpen, setIsPadOpen, submitCount } = logger.countQuestion;

  return (
    <LoggerContext value={logger}>
      <Screen
        title={label || 'Card Logger'}
        subtitle={presetSnapshot.name}
        isDense
        actions={<EndSessionButton />}
        footer={
          <>
            <HandControls />
            <LoggerKeypad onPressCard={logger.logging.logHandCard} />
          </>
        }
      >
        <FigureStrip>
          <ShoeFigures />
        </FigureStrip>
        <LoggerFelt />
        <BlackjackTools />
      </Screen>
      <BottomSheet title="Running count?" isOpen={isPadOpen} onClose={() => setIsPadOpen(false)}>
        <NumberKeypad isBusy={!isPadOpen} onSubmit={submitCount} />
      </BottomSheet>
    </LoggerContext>
  );
}
