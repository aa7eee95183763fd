import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { EstimateNotice } from '@/components/blackjack/EstimateNotice';
import { FigureText, StrongText } from '@/components/common/Typography';
import { getLegalActions } from '@/engine/blackjack/actions';
import type { BlackjackRules } from '@/engine/blackjack/rules';
import { getInsuranceEv, type Choice, type Hand } from '@/engine/session/hand';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { formatEv } from '@/engine/text/numbers';
import { useStoredHandEvaluation } from '@/hooks/useBlackjackFigures';
import type { ColorName } from '@/theme/palette';

interface HandEvStripProps {
  readonly hand: Hand;
  readonly rules: BlackjackRules;
}

interface ChoiceEv {
  readonly choice: Choice;
  readonly color: ColorName;
  /** Undefined until it is calculated. */
  readonly ev: number | undefined;
}

/** Each choice's EV on the shoe as it stood. Its height does not change when the figures arrive. */
export function HandEvStrip({ hand, rules }: HandEvStripProps): ReactNode {
  const { kind, situation, unseen, estimateReason } = hand;
  const evaluation = useStoredHandEvaluation(hand, rules);
  if (estimateReason !== null) return <EstimateNotice reason={estimateReason} />;

  const actionEvs = evaluation?.kind === 'exact' ? evaluation.actionEvs : {};
  const choiceEvs: ChoiceEv[] =
    kind === 'insurance'
      ? [
          { choice: 'insure', color: 'secondary', ev: getInsuranceEv(unseen) },
          { choice: 'declineInsurance', color: 'secondary', ev: 0 },
        ]
      : getLegalActions(situation, rules).map((action) => ({
          choice: action,
          color: action,
          ev: actionEvs[action],
        }));

  return (
    <XStack flexWrap="wrap" borderRadius="$sm" backgroundColor="$shade">
      {choiceEvs.map(({ choice, color, ev }) => (
        <YStack
          key={choice}
          flexGrow={1}
          minWidth={52}
          alignItems="center"
          paddingVertical="$xs"
          borderRadius="$sm"
          borderWidth={1}
          borderColor={choice === hand.action ? `$${color}` : 'transparent'}
        >
          <StrongText size="xs" color={`$${color}`}>
            {CHOICE_LABELS[choice]}
          </StrongText>
          <FigureText size="xs">{ev === undefined ? '…' : formatEv(ev)}</FigureText>
        </YStack>
      ))}
    </XStack>
  );
}
