import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ErrorText } from '@/components/common/ErrorText';
import { BodyText, CaptionText } from '@/components/common/Typography';
import { getLegalActions, isNatural } from '@/engine/blackjack/actions';
import type { BlackjackTarget } from '@/engine/calculator/blackjackDraft';
import type { BlackjackScenario } from '@/engine/calculator/blackjackScenario';
import { describeCard } from '@/engine/text/cardLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DecisionFigures } from './DecisionFigures';
import { NaturalFigures } from './NaturalFigures';

const TARGET_PROMPTS: Readonly<Record<BlackjackTarget, string>> = {
  player: 'Tap your two cards',
  dealer: 'Tap the dealer’s up card',
  removed: 'Tap the cards that have left the shoe',
};

interface EntryPromptProps {
  readonly title: string;
  readonly message: string;
}

function EntryPrompt({ title, message }: EntryPromptProps): ReactNode {
  useAnnouncement(title);
  return (
    <YStack role="status" flexGrow={1} justifyContent="center" gap="$xs" paddingHorizontal="$lg">
      <BodyText textAlign="center">{title}</BodyText>
      <CaptionText textAlign="center" color="$muted">
        {message}
      </CaptionText>
    </YStack>
  );
}

interface BlackjackFiguresProps {
  readonly scenario: BlackjackScenario;
  readonly target: BlackjackTarget;
}

export function BlackjackFigures({ scenario, target }: BlackjackFiguresProps): ReactNode {
  const { rules, shoe, situation, overdrawnRank, isHandLogged } = scenario;
  if (overdrawnRank !== null) {
    const rankName = describeCard({ rank: overdrawnRank, suit: null });
    return (
      <ErrorText
        message={`This shoe has too few ${rankName}s for these cards. Take one back, or choose another shoe.`}
      />
    );
  }
  if (situation === null) {
    return (
      <EntryPrompt
        title={TARGET_PROMPTS[target]}
        message="You will see your bust chance, how the dealer finishes and what each play is worth."
      />
    );
  }
  const isNaturalHand = isNatural(situation.playerCards, situation.splitHandCount);
  if (!isNaturalHand && getLegalActions(situation, rules).length === 0) {
    return (
      <EntryPrompt title="This hand is over" message="Undo the last card, or clear the hand." />
    );
  }

  const input = { rules, situation, unseen: shoe.unseen };
  return (
    <>
      {isNaturalHand ? <NaturalFigures input={input} /> : <DecisionFigures input={input} />}
      {isHandLogged && (
        <CaptionText size="xs" color="$muted">
          This is your session’s latest hand, so its cards are not taken out of the shoe again.
        </CaptionText>
      )}
    </>
  );
}
