import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { CaptionText } from '@/components/common/Typography';
import { SessionFigures } from '@/components/sessions/SessionFigures';
import { SessionHeading } from '@/components/sessions/SessionHeading';
import { StoredSessionLoader } from '@/components/sessions/StoredSessionLoader';
import type { LoadedSession } from '@/engine/session/sessionState';
import { summarizeSession } from '@/engine/session/summary';

import { CountChecksPanel } from './CountChecksPanel';
import { MistakesPanel } from './MistakesPanel';

function SummaryContent({ loaded }: { readonly loaded: LoadedSession }): ReactNode {
  const summary = summarizeSession(loaded);
  return (
    <Screen
      title="Summary"
      footer={
        <XStack gap="$sm">
          <Button
            label="Review session"
            isFlexible
            onPress={() => router.navigate(`/review/${summary.id}`)}
          />
          <Button label="Done" variant="primary" isFlexible onPress={() => router.dismissTo('/')} />
        </XStack>
      }
    >
      <SessionHeading summary={summary} />
      <YStack gap="$sm">
        <SessionFigures summary={summary} />
        <CaptionText size="xs" color="$muted">
          Saved to History.
          {summary.gradedCount > 0 &&
            ' Each decision counts as a hand. Error EV is what your mistakes cost in all, in bets.'}
        </CaptionText>
      </YStack>
      {summary.game === 'blackjack' && (
        <>
          <MistakesPanel {...loaded} />
          <CountChecksPanel checks={loaded.state.countChecks} />
        </>
      )}
    </Screen>
  );
}

export function SummaryScreen({ sessionId }: { readonly sessionId: string }): ReactNode {
  return (
    <StoredSessionLoader
      sessionId={sessionId}
      title="Summary"
      renderScreen={(loaded) => <SummaryContent loaded={loaded} />}
    />
  );
}
