import { router, type Href } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Touchable } from '@/components/common/Touchable';
import { SwipeToDeleteRow } from '@/components/motion/SwipeToDeleteRow';
import { SessionRowContent } from '@/components/sessions/SessionRowContent';
import type { SessionSummary } from '@/engine/session/summary';
import { useSessionDeletion } from '@/hooks/useSessionDeletion';
import { useStores } from '@/hooks/useStores';
import { RADIUS, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface HistoryRowProps {
  readonly summary: SessionSummary;
}

interface InProgressRowProps extends HistoryRowProps {
  /** The screen on which the session resumes. */
  readonly route: Href;
}

export function HistoryRow({ summary }: HistoryRowProps): ReactNode {
  const { history } = useStores();
  const confirmDeletion = useSessionDeletion();
  const isSwipingRef = useRef(false);

  function handleSwipingChange(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function handleOpenPress(): void {
    if (!isSwipingRef.current) router.navigate(`/review/${summary.id}`);
  }

  function handleDeletePress(): void {
    if (!isSwipingRef.current) confirmDeletion(summary);
  }

  return (
    <View style={styles.spacing}>
      <SwipeToDeleteRow
        onSwipingChange={handleSwipingChange}
        onDelete={() => void history.getState().deleteSessionWithUndo(summary.id)}
      >
        <View style={styles.card}>
          <Touchable onPress={handleOpenPress} style={styles.content}>
            <SessionRowContent summary={summary} />
          </Touchable>
          <GlyphButton
            glyph="trash-2"
            label={`Delete ${summary.title}`}
            color="muted"
            isPlain
            onPress={handleDeletePress}
          />
        </View>
      </SwipeToDeleteRow>
    </View>
  );
}

export function InProgressRow({ summary, route }: InProgressRowProps): ReactNode {
  return (
    <Touchable
      accessibilityHint="Resumes the session"
      onPress={() => router.navigate(route)}
      style={[styles.card, styles.inProgress, styles.spacing]}
    >
      <View style={styles.content}>
        <SessionRowContent summary={summary} isInProgress />
      </View>
      <Glyph name="play" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacing: { marginBottom: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  },
  inProgress: { gap: SPACE.sm, paddingRight: SPACE.md, borderColor: palette.gold },
  content: {
    flex: 1,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.lg,
    // The swipe container clips a focus ring that is drawn outside the row.
    outlineOffset: -2,
  },
});
