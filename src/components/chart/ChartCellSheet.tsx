import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ActionEvList } from '@/components/blackjack/ActionEvList';
import { BottomSheet } from '@/components/common/BottomSheet';
import { BodyText, HeadingText, StrongText } from '@/components/common/Typography';
import type { ChartCell } from '@/engine/blackjack/chart';
import { describeCell } from '@/engine/text/blackjackLabels';
import { describeCellAction, explainCell } from '@/engine/text/chartExplanation';

interface ChartCellSheetProps {
  readonly cell: ChartCell;
  readonly isOpen: boolean;
  onClose(): void;
}

export function ChartCellSheet({ cell, isOpen, onClose }: ChartCellSheetProps): ReactNode {
  return (
    <BottomSheet title={describeCell(cell.address)} isOpen={isOpen} onClose={onClose}>
      <StrongText size="lg" color={`$${cell.action}`}>
        {describeCellAction(cell)}
      </StrongText>
      <BodyText>{explainCell(cell)}</BodyText>
      <YStack gap="$xs">
        <HeadingText>EV on a fresh shoe</HeadingText>
        <ActionEvList
          actionEvs={cell.actionEvs}
          chartAction={cell.action}
          isBeforePeek={cell.isBeforePeek}
        />
      </YStack>
    </BottomSheet>
  );
}
