import type { ReactNode } from 'react';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { Button } from '@/components/common/Button';
import { BodyText, CaptionText } from '@/components/common/Typography';
import type { LoadedSession } from '@/engine/session/sessionState';
import type { CardRecipient } from '@/engine/session/step';
import { SPANISH_COUNT_TEXT } from '@/engine/text/presetLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsTallWindow';

import { HandSlots } from './HandSlots';
import { getLoggerPrompt, type LoggerStatus } from './loggerPrompt';
import { RecentCards } from './RecentCards';

interface LoggerFeltProps extends LoggerStatus {
  readonly active: LoadedSession;
  onSelectRecipient(recipient: CardRecipient): void;
  onEnterCount(): void;
}

/** The hand or the latest cards, above a prompt for the next input. */
export function LoggerFelt({
  active,
  onSelectRecipient,
  onEnterCount,
  ...status
}: LoggerFeltProps): ReactNode {
  const { session, state } = active;
  const { hand, recipient, isCountAsked, isShuffleSuggested } = status;
  const isShort = useIsShortWindow();
  const prompt = getLoggerPrompt(status);
  useAnnouncement(prompt);

  return (
    <FeltSurface flexGrow={1} padding={isShort ? '$xs' : '$sm'} gap="$xs">
      {hand && !isCountAsked ? (
        <HandSlots hand={hand} recipient={recipient} onSelectRecipient={onSelectRecipient} />
      ) : (
        <RecentCards
          cardsSeen={state.cardsSeen}
          display={session.isCountHidden ? 'last' : 'tagged'}
        >
          {isCountAsked && (
            <Button label="Enter count" glyph="hash" variant="primary" onPress={onEnterCount} />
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
    </FeltSurface>
  );
}
