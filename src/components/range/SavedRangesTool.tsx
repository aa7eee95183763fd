import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { GlyphButton } from '@/components/common/GlyphButton';
import { BusyMessage, StatusMessage } from '@/components/common/StatusMessage';
import { ToolButton } from '@/components/common/ToolButton';
import { Touchable } from '@/components/common/Touchable';
import { CaptionText, StrongText } from '@/components/common/Typography';
import { formatRange } from '@/engine/holdem/ranges/formatRange';
import { normalizeRange } from '@/engine/holdem/ranges/handCodes';
import { useOverlays, useRanges } from '@/hooks/useStores';
import type { NamedRange } from '@/persistence/rangeSchema';
import { SIZE, SPACE } from '@/theme/metrics';

import { RangeThumbnail } from './RangeThumbnail';
import { useNamedRanges } from './useNamedRanges';

interface RangeChoiceProps {
  onChoose(hands: readonly string[]): void;
}

function NamedRangeRow({ range, onChoose }: RangeChoiceProps & { range: NamedRange }): ReactNode {
  const deleteRange = useRanges((state) => state.deleteRange);
  const showDialog = useOverlays((state) => state.showDialog);

  function confirmDeletion(): void {
    showDialog({
      title: 'Delete this range?',
      message: `“${range.name}” will be removed. Saved hands that use it stay as they are.`,
      choices: [
        { label: 'Delete range', variant: 'danger', onPress: () => void deleteRange(range.id) },
      ],
    });
  }

  return (
    <XStack alignItems="center" gap="$sm">
      <Touchable
        aria-label={`Use ${range.name}`}
        onPress={() => onChoose(normalizeRange(range.hands))}
        style={styles.choice}
      >
        <RangeThumbnail range={range.hands} size={SIZE.button} />
        <YStack flex={1}>
          <StrongText>{range.name}</StrongText>
          <CaptionText size="xs" numberOfLines={2}>
            {formatRange(range.hands)}
          </CaptionText>
        </YStack>
      </Touchable>
      <GlyphButton
        glyph="trash-2"
        label={`Delete ${range.name}`}
        color="muted"
        isPlain
        onPress={confirmDeletion}
      />
    </XStack>
  );
}

function NamedRangeList({ onChoose }: RangeChoiceProps): ReactNode {
  const { ranges, status, loadRanges } = useNamedRanges();
  if (status === 'unloaded') return <BusyMessage message="Loading your ranges" />;
  if (status === 'failed') {
    return (
      <StatusMessage
        picture="alert-triangle"
        title="Ranges could not be read"
        message="Nothing was changed or deleted."
      >
        <Button label="Try again" onPress={loadRanges} />
      </StatusMessage>
    );
  }
  if (ranges.length === 0) {
    return (
      <StatusMessage
        picture="bookmark"
        title="No saved ranges"
        message="Select some hands, then tap Save to keep them under a name."
      />
    );
  }
  return [...ranges]
    .sort((left, right) => left.name.localeCompare(right.name))
    .map((range) => <NamedRangeRow key={range.id} range={range} onChoose={onChoose} />);
}

export function SavedRangesTool({ onChoose }: RangeChoiceProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function chooseRange(hands: readonly string[]): void {
    setIsOpen(false);
    onChoose(hands);
  }

  return (
    <>
      <ToolButton glyph="folder" label="Load" onPress={() => setIsOpen(true)} />
      <BottomSheet title="My ranges" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <NamedRangeList onChoose={chooseRange} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
