import type { ReactNode } from 'react';

import { ErrorText } from '@/components/common/ErrorText';
import { LabelledFigure, FigureStrip, getSignColor } from '@/components/common/FigureStrip';
import { CaptionText } from '@/components/common/Typography';
import type { BlackjackInput } from '@/engine/blackjack/evaluation';
import { evaluateNatural } from '@/engine/blackjack/shoeOdds';
import { ESTIMATE_REASON_LABELS } from '@/engine/text/blackjackLabels';
import { formatChance, formatEv } from '@/engine/text/numbers';
import { formatPayout } from '@/engine/text/presetLabels';

export function NaturalFigures({ input }: { readonly input: BlackjackInput }): ReactNode {
  const { rules, situation, unseen } = input;
  const natural = evaluateNatural({ rules, dealerUp: situation.dealerUp, unseen });
  if (natural === null) return <ErrorText message={ESTIMATE_REASON_LABELS.insufficientCards} />;

  return (
    <>
      <FigureStrip>
        <LabelledFigure
          label="Blackjack pays"
          value={formatPayout(rules.bjPayout)}
          color="goldBright"
        />
        <LabelledFigure label="EV" value={formatEv(natural.ev)} color={getSignColor(natural.ev)} />
        <LabelledFigure label="Push" value={formatChance(natural.dealerBlackjackChance)} />
      </FigureStrip>
      <CaptionText textAlign="center">
        A natural takes no decision.
        {natural.dealerBlackjackChance > 0 &&
          ` It pushes with a dealer blackjack, and is worth ${formatEv(natural.evAfterPeek)} once the peek shows none.`}
      </CaptionText>
    </>
  );
}
