import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Panel } from '@/components/common/Panel';
import { CaptionText, TitleText } from '@/components/common/Typography';
import { getSessionRoute } from '@/components/sessions/sessionRoute';
import type { LoadedSession } from '@/engine/session/sessionState';
import { summarizeSession } from '@/engine/session/summary';
import { formatQuantity } from '@/engine/text/numbers';
import { formatDateTime } from '@/engine/text/time';

/** Shows neither the count nor the grades, which the session may be hiding. */
export function ActiveSessionPanel({ active }: { readonly active: LoadedSession }): ReactNode {
  const summary = summarizeSession(active);
  return (
    <Panel heading="Unfinished session" borderColor="$goldBorder">
      <YStack>
        <TitleText numberOfLines={2}>{summary.title}</TitleText>
        <CaptionText>
          {summary.presetName} · {formatQuantity(summary.cardCount, 'card')} ·{' '}
          {formatQuantity(summary.handCount, 'hand')}
        </CaptionText>
        <CaptionText size="xs" color="$muted">
          Started {formatDateTime(summary.startedAt)}
        </CaptionText>
      </YStack>
      <Button
        label="Resume session"
        glyph="play"
        variant="primary"
        onPress={() => router.navigate(getSessionRoute(active.session))}
      />
    </Panel>
  );
}
