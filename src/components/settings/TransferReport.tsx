import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { ErrorText } from '@/components/common/ErrorText';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { Glyph, type GlyphName } from '@/components/common/Glyph';
import { CaptionText, StrongText } from '@/components/common/Typography';
import { formatInteger, formatQuantity } from '@/engine/text/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RecordCounts } from '@/persistence/backup/fileFormat';
import type { ColorName } from '@/theme/palette';

const COUNT_LABELS: readonly (readonly [keyof RecordCounts, string])[] = [
  ['sessions', 'Sessions'],
  ['presets', 'Presets'],
  ['ranges', 'Ranges'],
  ['settings', 'Settings'],
];

interface TransferReportProps {
  readonly glyph: GlyphName;
  readonly color?: ColorName;
  readonly title: string;
  readonly message: string;
  readonly counts?: RecordCounts;
  readonly notes?: readonly string[];
  readonly unreadableCount?: number;
}

export function TransferReport({
  glyph,
  color = 'gold',
  title,
  message,
  counts,
  notes = [],
  unreadableCount = 0,
}: TransferReportProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <XStack role="alert" gap="$md">
        <View alignSelf="flex-start" padding="$md" borderRadius="$pill" backgroundColor="$track">
          <Glyph name={glyph} color={color} />
        </View>
        <YStack flex={1}>
          <StrongText size="lg">{title}</StrongText>
          <CaptionText>{message}</CaptionText>
        </YStack>
      </XStack>
      {counts && (
        <FigureStrip>
          {COUNT_LABELS.map(([name, label]) => (
            <LabelledFigure
              key={name}
              label={label}
              value={formatInteger(counts[name])}
              color={counts[name] > 0 ? 'text' : 'muted'}
            />
          ))}
        </FigureStrip>
      )}
      {unreadableCount > 0 && (
        <ErrorText
          message={`${formatQuantity(unreadableCount, 'record')} could not be read and ${unreadableCount === 1 ? 'is' : 'are'} left out.`}
        />
      )}
      {notes.map((note) => (
        <XStack key={note} gap={6}>
          <View paddingTop={2}>
            <Glyph name="info" size={16} color="muted" />
          </View>
          <CaptionText flex={1}>{note}</CaptionText>
        </XStack>
      ))}
    </>
  );
}
