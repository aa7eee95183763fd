import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { CaptionText } from '@/components/common/Typography';
import { formatCellKey, type CellAddress } from '@/engine/blackjack/chartCell';
import type { CellRecord } from '@/engine/progress/strategyProgress';
import { describeCell } from '@/engine/text/blackjackLabels';
import { formatEvMagnitude, formatInteger } from '@/engine/text/numbers';

import { openCellQuiz } from './cellQuiz';

interface CellRecordSheetProps {
  readonly address: CellAddress;
  /** Undefined for a cell that was never played. */
  readonly record: CellRecord | undefined;
  readonly isOpen: boolean;
  onClose(): void;
}

export function CellRecordSheet({
  address,
  record,
  isOpen,
  onClose,
}: CellRecordSheetProps): ReactNode {
  function startQuiz(): void {
    onClose();
    openCellQuiz(formatCellKey(address));
  }

  return (
    <BottomSheet
      title={describeCell(address)}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Quiz this hand" glyph="zap" variant="primary" onPress={startQuiz} />}
    >
      {record ? (
        <FigureStrip>
          <LabelledFigure label="Played" value={formatInteger(record.attemptCount)} />
          <LabelledFigure label="Missed" value={formatInteger(record.missCount)} />
          <LabelledFigure
            label="EV lost"
            value={formatEvMagnitude(record.evLost)}
            color={record.evLost > 0 ? 'negative' : 'text'}
          />
        </FigureStrip>
      ) : (
        <CaptionText>You have not played this hand yet.</CaptionText>
      )}
    </BottomSheet>
  );
}
