import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { VisualizerTool } from '@/components/deck/VisualizerTool';
import { CalculatorLayout } from '@/components/equity/CalculatorLayout';
import { clearDeal, findEntrySlot } from '@/engine/calculator/holdemDraft';
import { getRemainingDeck, isEntryPending } from '@/engine/calculator/holdemInput';
import { resolveMethod } from '@/engine/holdem/methods';
import { countRangeSeats } from '@/engine/holdem/scenario';
import { findInputProblems } from '@/engine/holdem/validation';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

import { DealEditor } from './DealEditor';
import { DealKeypad } from './DealKeypad';
import { DeckOptions } from './DeckOptions';
import { EquityBreakdown } from './EquityBreakdown';
import { EquityStatus } from './EquityStatus';
import { LoggedCardsPanel } from './LoggedCardsPanel';
import { MethodRow } from './MethodRow';
import { SaveHandTool } from './SaveHandTool';
import { TypeDealTool } from './TypeDealTool';
import { useCancellableRun } from './useCancellableRun';
import { useHoldemInput } from './useHoldemInput';

export function HoldemCalculator(): ReactNode {
  const { equityEvaluator } = useServices();
  const { calculator } = useStores();
  const state = useFocusedStore(calculator, (calculatorState) => calculatorState);
  const { holdem, editHoldem, undoHoldem, selectSlot } = state;
  const { input, loaded, defaultVariant } = useHoldemInput();
  const scrollRef = useRef<ScrollView>(null);

  const draft = holdem.present;
  const problems = findInputProblems(input);
  const errors = problems.filter((problem) => !isEntryPending(problem, draft.cursor));
  const method = resolveMethod(input, state.method);
  const run = useCancellableRun(
    problems.length === 0 ? JSON.stringify([input, method]) : null,
    (options) => equityEvaluator.evaluateEquity(input, { ...options, method }),
  );
  const result = run.result?.result ?? null;

  // A change to the seats moves another control under the finger.
  useDoubleTapGuard(draft.seats.length + countRangeSeats(draft));

  return (
    <CalculatorLayout
      scrollRef={scrollRef}
      status={<EquityStatus error={errors.at(0)} pendingEntry={problems.at(0)} run={run} />}
      keypad={<DealKeypad input={input} />}
      isKeypadShown={draft.cursor !== null}
      hasDetails={problems.length === 0}
      tools={
        <>
          <TypeDealTool deal={draft} variant={input.variant} />
          <VisualizerTool
            config={{ decks: 1, variant: input.variant }}
            shoe={getRemainingDeck(input)}
            isExactCards
          />
          <SaveHandTool input={input} result={result} />
        </>
      }
      canUndo={holdem.past.length > 0}
      onUndo={undoHoldem}
      onClear={() => editHoldem(clearDeal)}
      onToggleKeypad={() => selectSlot(draft.cursor ? null : findEntrySlot(draft))}
    >
      <DealEditor
        draft={draft}
        input={input}
        errors={errors}
        result={result}
        scrollRef={scrollRef}
      />
      <MethodRow input={input} method={method} />
      {loaded && <LoggedCardsPanel loaded={loaded} areLoggedCardsDead={draft.areLoggedCardsDead} />}
      <EquityBreakdown input={input} report={run.result} />
      <DeckOptions variant={input.variant} defaultVariant={defaultVariant} />
    </CalculatorLayout>
  );
}
