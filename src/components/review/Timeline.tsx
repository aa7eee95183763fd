import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { YStack } from 'tamagui';

import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import { StatusMessage } from '@/components/common/StatusMessage';
import type { Hand } from '@/engine/session/hand';
import type { LoadedSession } from '@/engine/session/sessionState';
import { buildTimeline, isErrorEntry } from '@/engine/session/timeline';
import { SPACE } from '@/theme/metrics';

import { ReviewOverview } from './ReviewOverview';
import { TimelineRow } from './TimelineRow';

const FILTER_OPTIONS = [
  { value: false, label: 'Full timeline' },
  { value: true, label: 'Errors only' },
];

/** Each decision runs the solver when it mounts, so rows mount a few at a time. */
const ROWS_PER_BATCH = 4;

interface TimelineProps {
  readonly loaded: LoadedSession;
  onOpenHand(hand: Hand): void;
  onDeleteHand(stepIndex: number): void;
}

export function Timeline({ loaded, onOpenHand, onDeleteHand }: TimelineProps): ReactNode {
  const [prefersErrorsOnly, setPrefersErrorsOnly] = useState(false);
  const hasGrades = loaded.state.hands.length + loaded.state.countChecks.length > 0;
  const isErrorsOnly = prefersErrorsOnly && hasGrades;
  const entries = buildTimeline(loaded);

  return (
    <FlatList
      data={isErrorsOnly ? entries.filter(isErrorEntry) : entries}
      keyExtractor={(entry) => String(entry.stepIndex)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TimelineRow
            entry={item}
            preset={loaded.session.presetSnapshot}
            onOpenHand={onOpenHand}
            onDeleteHand={onDeleteHand}
          />
        </View>
      )}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <YStack gap="$lg" paddingBottom="$md">
          <ReviewOverview loaded={loaded} />
          {hasGrades && (
            <ChoiceTiles
              label="Timeline"
              isLabelHidden
              options={FILTER_OPTIONS}
              value={isErrorsOnly}
              onChange={setPrefersErrorsOnly}
            />
          )}
        </YStack>
      }
      ListEmptyComponent={
        isErrorsOnly ? (
          <StatusMessage
            picture="award"
            title="No errors"
            message="Nothing to correct in this session."
          />
        ) : (
          <StatusMessage
            picture="layers"
            title="Nothing to review"
            message="This session has no cards or hands."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  row: { paddingBottom: SPACE.sm },
});
