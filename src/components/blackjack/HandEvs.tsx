import type { ReactNode } from 'react';

import { BusyMessage } from '@/components/common/StatusMessage';
import { CaptionText } from '@/components/common/Typography';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { getInsuranceEv, type Hand } from '@/engine/session/hand';
import { getTenDensity } from '@/engine/shoe/shoe';
import { formatEv, formatPercent } from '@/engine/text/numbers';
import { useStoredHandEvaluation } from '@/hooks/useBlackjackFigures';

import { ActionEvList } from './ActionEvList';
import { EstimateNotice } from './EstimateNotice';

interface HandEvsProps {
  readonly hand: Hand;
  readonly rules: BlackjackRules;
}

/** The EV of each choice of a stored hand, on the shoe as it stood. */
export function HandEvs({ hand, rules }: HandEvsProps): ReactNode {
  const { unseen, estimateReason } = hand;
  const evaluation = useStoredHandEvaluation(hand, rules);

  if (hand.kind === 'insurance') {
    return (
      <CaptionText>
        {formatPercent(getTenDensity(unseen))} of the unseen cards were worth ten, so insurance had
        an EV of {formatEv(getInsuranceEv(unseen))}. It pays only above one in three.
      </CaptionText>
    );
  }
  if (estimateReason !== null) return <EstimateNotice reason={estimateReason} />;
  if (evaluation === null) return <BusyMessage message="Working out each play" />;
  if (evaluation.kind === 'estimated') return <EstimateNotice reason={evaluation.reason} />;
  return <ActionEvList {...evaluation} chosenAction={hand.action} />;
}
