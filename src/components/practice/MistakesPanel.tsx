import { Fragment, useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { HandCheckSheet } from '@/components/blackjack/HandCheckSheet';
import { Glyph } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import { Hairline, Panel } from '@/components/common/Panel';
import { CaptionText, FigureText } from '@/components/common/Typography';
import type { Hand } from '@/engine/session/hand';
import type { LoadedSession } from '@/engine/session/sessionState';
import { sortErrorsByCost } from '@/engine/session/summary';
import { describeHand, describeWrongChoice } from '@/engine/text/blackjackLabels';
import { formatEv } from '@/engine/text/numbers';

const MAX_MISTAKE_COUNT = 5;

export function MistakesPanel({ session, state }: LoadedSession): ReactNode {
  const [selectedHands, setSelectedHands] = useState<readonly Hand[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mistakes = sortErrorsByCost(state.hands).slice(0, MAX_MISTAKE_COUNT);

  function openMistake(hand: Hand): void {
    setSelectedHands([hand]);
    setIsSheetOpen(true);
  }

  return (
    <Panel heading="Costliest mistakes">
      {mistakes.length === 0 && (
        <CaptionText>
          {state.hands.length === 0
            ? 'No hands were played, so there was nothing to grade.'
            : 'None. You gave up no EV in this session.'}
        </CaptionText>
      )}
      {mistakes.map((hand, index) => (
        <Fragment key={hand.stepIndex}>
          {index > 0 && <Hairline />}
          <ListRow
            label={describeHand(hand)}
            description={describeWrongChoice(hand)}
            onPress={() => openMistake(hand)}
            accessory={
              <XStack alignItems="center" gap="$xs">
                <FigureText color="$negative">
                  {hand.evLoss === null ? 'estimated' : formatEv(-hand.evLoss)}
                </FigureText>
                <Glyph name="chevron-right" color="muted" />
              </XStack>
            }
          />
        </Fragment>
      ))}
      <HandCheckSheet
        title="Mistake"
        hands={selectedHands}
        rules={session.presetSnapshot}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Panel>
  );
}
