import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Panel } from '@/components/common/Panel';
import { BodyText } from '@/components/common/Typography';
import { DrillResultView } from '@/components/drills/DrillResultView';
import { SessionFigures } from '@/components/sessions/SessionFigures';
import { SessionHeading } from '@/components/sessions/SessionHeading';
import type { LoadedSession } from '@/engine/session/sessionState';
import { summarizeSession } from '@/engine/session/summary';
import { useExportSession } from '@/hooks/useExportSession';
import { useSessionDeletion } from '@/hooks/useSessionDeletion';

import { TrueCountPanel } from './TrueCountPanel';

/** Everything above the timeline. */
export function ReviewOverview({ loaded }: { readonly loaded: LoadedSession }): ReactNode {
  const { id, notes, drill } = loaded.session;
  const summary = summarizeSession(loaded);
  const exportSession = useExportSession();
  const confirmDeletion = useSessionDeletion(() => router.dismissTo('/history'));
  const hasCountGraph = !drill && summary.game === 'blackjack' && summary.cardCount > 0;

  return (
    <YStack gap="$md">
      <SessionHeading summary={summary} />
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          label="Edit"
          aria-label="Edit label and notes"
          glyph="edit-2"
          isCompact
          style={styles.action}
          onPress={() => router.navigate(`/review/edit/${id}`)}
        />
        <Button
          label="Export"
          aria-label="Export session"
          glyph="share"
          isCompact
          style={styles.action}
          onPress={() => exportSession(loaded)}
        />
        <Button
          label="Delete"
          aria-label="Delete session"
          glyph="trash-2"
          isCompact
          style={styles.action}
          onPress={() => confirmDeletion(summary)}
        />
      </XStack>
      {notes !== '' && (
        <Panel heading="Notes" gap="$xs">
          <BodyText>{notes}</BodyText>
        </Panel>
      )}
      {summary.type === 'drill' && <DrillResultView loaded={loaded} />}
      {summary.type === 'count' && <SessionFigures summary={summary} />}
      {hasCountGraph && <TrueCountPanel loaded={loaded} />}
    </YStack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
