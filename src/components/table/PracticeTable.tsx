import { useState, type ReactNode } from 'react';

import { HandCheckSheet } from '@/components/blackjack/HandCheckSheet';
import { NumberKeypad } from '@/components/blackjack/NumberKeypad';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Screen } from '@/components/common/Screen';
import { EndSessionButton } from '@/components/sessions/EndSessionButton';
import type { LoadedSession } from '@/engine/session/sessionState';
import { FULL_SHUFFLE_STEP, HAND_START_STEP } from '@/engine/session/step';
import { getSessionTitle } from '@/engine/session/summary';
import type { TableConfig } from '@/engine/table/tableConfig';
import { getTableRequest, isChoiceRequest } from '@/engine/table/tableRequest';

import { CountRecapSheet } from './CountRecapSheet';
import { TableControls } from './TableControls';
import { TableFelt } from './TableFelt';
import { getEventNotice, HELP_LEVEL_LABELS } from './tableText';
import { TableTools } from './TableTools';
import { useTableInput } from './useTableInput';
import { useTablePlayback } from './useTablePlayback';

interface PracticeTableProps {
  readonly active: LoadedSession;
  readonly config: TableConfig;
}

export function PracticeTable({ active, config }: PracticeTableProps): ReactNode {
  const preset = active.session.presetSnapshot;
  const { helpLevel } = config;
  const { view, isDealing, acceptsInput, showAllSteps } = useTablePlayback(active, config);
  const request = isDealing ? null : getTableRequest(view.table);
  const { hint, requestHint, playStep, playChoice } = useTableInput(view, request, config);
  const [openSheet, setOpenSheet] = useState<'check' | 'count' | 'recap' | null>(null);

  const { event, state } = view;
  const wrongCheck = event?.kind === 'countCheck' && !event.check.isCorrect ? event.check : null;
  const hasNoticeDetails = !hint && (event?.kind === 'hand' || wrongCheck !== null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function continuePlay(): void {
    setOpenSheet(request?.kind === 'countCheck' ? 'count' : null);
    if (request?.kind === 'deal') playStep(HAND_START_STEP);
    if (request?.kind === 'shuffle') playStep(FULL_SHUFFLE_STEP);
  }

  function openNoticeDetails(): void {
    // The notice lies under the second tap of a double tap that skips the dealing delay.
    if (acceptsInput) setOpenSheet(wrongCheck ? 'recap' : 'check');
  }

  function submitCount(enteredCount: number): void {
    if (request?.kind !== 'countCheck') return;
    playStep({ kind: 'countCheck', enteredCount });
    // The recap exists only if the answer turns out to be wrong.
    setOpenSheet('recap');
  }

  return (
    <Screen
      title={getSessionTitle(active.session)}
      subtitle={`${HELP_LEVEL_LABELS[helpLevel]} · ${preset.name}`}
      isDense
      actions={<EndSessionButton />}
      footer={
        <>
          <TableTools
            preset={preset}
            config={config}
            shoe={state}
            canHint={isChoiceRequest(request)}
            canCheck={state.hands.length > 0}
            onHint={requestHint}
            onCheck={() => setOpenSheet('check')}
          />
          <TableControls
            request={request}
            isEnabled={acceptsInput}
            onChoose={playChoice}
            onContinue={continuePlay}
            onSkipDelay={showAllSteps}
          />
        </>
      }
    >
      <TableFelt
        view={view}
        request={request}
        notice={hint ?? getEventNotice(event, helpLevel)}
        onPressNotice={hasNoticeDetails ? openNoticeDetails : undefined}
        onSkipDelay={showAllSteps}
      />
      <HandCheckSheet
        hands={[...state.hands].reverse()}
        rules={preset}
        isCountHidden={helpLevel !== 'guided'}
        isOpen={openSheet === 'check'}
        onClose={closeSheet}
      />
      <BottomSheet title="Running count?" isOpen={openSheet === 'count'} onClose={closeSheet}>
        <NumberKeypad onSubmit={submitCount} />
      </BottomSheet>
      {wrongCheck && helpLevel === 'coached' && (
        <CountRecapSheet
          active={active}
          check={wrongCheck}
          isOpen={openSheet === 'recap'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
