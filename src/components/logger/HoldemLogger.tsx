import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { Button } from '@/components/common/Button';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { Hairline, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { ToolButton } from '@/components/common/ToolButton';
import { BodyText, CaptionText } from '@/components/common/Typography';
import { SavedHandRow } from '@/components/holdem/SavedHandRow';
import { EndSessionButton } from '@/components/sessions/EndSessionButton';
import type { LoadedSession } from '@/engine/session/sessionState';
import { sumRankCounts } from '@/engine/shoe/shoe';
import { useStores } from '@/hooks/useStores';

import { DeckToolButton } from './DeckToolButton';
import { LoggerKeypad } from './LoggerKeypad';
import { RecentCards } from './RecentCards';
import { useCardLogging } from './useCardLogging';
import { useStepUndo } from './useStepUndo';

export function HoldemLogger({ active }: { readonly active: LoadedSession }): ReactNode {
  const { session, state } = active;
  const { calculator } = useStores();
  const { logCard, shuffleShoe } = useCardLogging();
  const undoLastStep = useStepUndo();

  function openCalculator(): void {
    const { setOptions, editHoldem } = calculator.getState();
    setOptions({ game: 'holdem' });
    editHoldem((draft) => ({ ...draft, variant: null }));
    router.dismissTo('/equity');
  }

  return (
    <Screen
      title={session.label || 'Card Logger'}
      subtitle={`Hold’em · ${session.presetSnapshot.name}`}
      isDense
      actions={<EndSessionButton />}
      footer={
        <>
          <XStack gap="$xs">
            <ToolButton
              glyph="rotate-ccw"
              label="Undo"
              disabled={state.stepCount === 0}
              onPress={undoLastStep}
            />
            <ToolButton
              glyph="shuffle"
              label="Shuffle"
              disabled={state.cardsSeen.length === 0}
              onPress={shuffleShoe}
            />
            <DeckToolButton />
            <Button
              label="Calculator"
              glyph="percent"
              variant="primary"
              isCompact
              onPress={openCalculator}
            />
          </XStack>
          <LoggerKeypad onPressCard={logCard} />
        </>
      }
    >
      <FigureStrip>
        <LabelledFigure
          label="Seen"
          spokenLabel="Cards seen"
          value={String(state.cardsSeen.length)}
        />
        <LabelledFigure label="In the deck" value={String(sumRankCounts(state.unseen))} />
        <LabelledFigure
          label="Hands"
          spokenLabel="Saved hands"
          value={String(state.holdemHands.length)}
        />
      </FigureStrip>
      <FeltSurface flexGrow={1} padding="$sm" gap="$xs">
        <RecentCards cardsSeen={state.cardsSeen} display="plain" />
        <BodyText size="sm" textAlign="center">
          Tap each card as you see it
        </BodyText>
      </FeltSurface>
      <Panel heading="Saved hands" padding="$md">
        {state.holdemHands.length === 0 && (
          <CaptionText>None yet. Work out a hand in the calculator, then save it here.</CaptionText>
        )}
        {[...state.holdemHands].reverse().map((hand, index) => (
          <Fragment key={hand.stepIndex}>
            {index > 0 && <Hairline />}
            <SavedHandRow hand={hand} />
          </Fragment>
        ))}
      </Panel>
    </Screen>
  );
}
