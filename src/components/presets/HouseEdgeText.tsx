import type { ReactNode } from 'react';

import { CaptionText, FigureText } from '@/components/common/Typography';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { formatWithSign } from '@/engine/text/numbers';
import { useHouseEdge } from '@/hooks/useBlackjackFigures';

export function HouseEdgeText({ rules }: { readonly rules: BlackjackRules }): ReactNode {
  const houseEdge = useHouseEdge(rules);
  return (
    <CaptionText>
      House edge{' '}
      <FigureText size="sm" color="$goldBright">
        {houseEdge === null ? '…' : `${formatWithSign(houseEdge * 100, 2).replace('+', '')}%`}
      </FigureText>
    </CaptionText>
  );
}
