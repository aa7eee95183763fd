import type { ReactNode } from 'react';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { Button } from '@/components/common/Button';
import { BodyText, CaptionText } from '@/components/common/Typography';
import { SPANISH_COUNT_TEXT } from '@/engine/text/presetLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { HandSlots } from './HandSlots';
import { getLoggerPrompt } from './loggerPrompt';
import { useLogger } from './loggerState';
import { RecentCards } from './RecentCards';

function FeltContent(): ReactNode {
  const { active, logging, countQuestion, ...status } = useLogger();
  const { session, state } = active;
  const { hand, recipient, isCountAsked, isShuffleSuggested } = status;
  const prompt = getLoggerPrompt(status);
  useAnnouncement(prompt);

  return (
    <>
      {hand && !isCountAsked ? (
        <HandSlots
          hand={hand}
          recipient={recipient}
          onSelectRecipient={logging.setPreferredRecipient}
        />
      ) : (
        <RecentCards
          cardsSeen={state.cardsSeen}
          display={session.isCountHidden ? 'last' : 'tagged'}
        >
          {isCountAsked && (
            <Button
              label="Enter count"
              glyph="hash"
              variant="primary"
              onPress={() => countQuestion.setIsPadOpen(true)}
            />
          )}
          {session.presetSnapshot.variant === 'spanish48' && state.cardsSeen.length === 0 && (
            <CaptionText size="xs">{SPANISH_COUNT_TEXT}</CaptionText>
          )}
        </RecentCards>
      )}
      <BodyText
        role="status"
        size="sm"
        textAlign="center"
        color={isCountAsked || isShuffleSuggested ? '$goldBright' : '$text'}
      >
        {prompt}
      </BodyText>
    </>
  );
}

/** The hand or the latest cards, above a prompt for the next input. */
export function LoggerFelt(): ReactNode {
  const isShort = useWindowSizeClass() === 'short';
  return (
    <FeltSurface flexGrow={1} padding={isShort ? '$xs' : '$sm'} gap="$xs">
      <FeltContent />
    </FeltSurface>
  );
}
