import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { VERDICT_STYLES } from '@/components/blackjack/VerdictBanner';
import { CardRow } from '@/components/cards/CardRow';
import { Glyph } from '@/components/common/Glyph';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Hairline, Panel } from '@/components/common/Panel';
import { CaptionText, LabelText } from '@/components/common/Typography';
import { SavedHandRow } from '@/components/holdem/SavedHandRow';
import type { RulePreset } from '@/engine/presets/preset';
import type { Hand } from '@/engine/session/hand';
import type { GradedCount } from '@/engine/session/sessionState';
import type { TimelineEntry } from '@/engine/session/timeline';
import { describeCountCheck } from '@/engine/text/blackjackLabels';

import { HandEntry } from './HandEntry';

interface TimelineRowProps {
  readonly entry: TimelineEntry;
  readonly preset: RulePreset;
  onOpenHand(hand: Hand): void;
  onDeleteHand(stepIndex: number): void;
}

function CountCheckEntry({ check }: { readonly check: GradedCount }): ReactNode {
  const { glyph, color } = VERDICT_STYLES[check.isCorrect ? 'correct' : 'error'];
  return (
    <Panel gap="$xs" padding="$md" backgroundColor="$sheet">
      <LabelText>Count check</LabelText>
      <XStack alignItems="center" gap="$sm">
        <Glyph name={glyph} size={18} color={color} />
        <CaptionText flex={1} color={`$${color}`}>
          {describeCountCheck(check)}
        </CaptionText>
      </XStack>
    </Panel>
  );
}

export function TimelineRow({
  entry,
  preset,
  onOpenHand,
  onDeleteHand,
}: TimelineRowProps): ReactNode {
  switch (entry.kind) {
    case 'hand':
      return (
        <HandEntry
          hand={entry.hand}
          handNumber={entry.handNumber}
          rules={preset}
          onPress={() => onOpenHand(entry.hand)}
        />
      );
    case 'holdemHand':
      return (
        <Panel
          heading={`Hold’em hand ${entry.handNumber}`}
          gap={0}
          paddingTop="$xs"
          paddingRight="$xs"
          accessory={
            <GlyphButton
              glyph="trash-2"
              label={`Delete Hold’em hand ${entry.handNumber}`}
              color="muted"
              isPlain
              onPress={() => onDeleteHand(entry.stepIndex)}
            />
          }
        >
          <YStack paddingRight="$md">
            <SavedHandRow hand={entry.hand} />
          </YStack>
        </Panel>
      );
    case 'countCheck':
      return <CountCheckEntry check={entry.check} />;
    case 'cards':
      return (
        <Panel padding="$md" backgroundColor="$felt">
          <CardRow cards={entry.cards} cardWidth={32} hasTags={preset.game === 'blackjack'} />
        </Panel>
      );
    case 'shuffle':
      return (
        <XStack alignItems="center" gap="$sm" paddingVertical="$sm">
          <Hairline flex={1} />
          <Glyph name="shuffle" size={14} />
          <LabelText>Shuffle</LabelText>
          <Hairline flex={1} />
        </XStack>
      );
  }
}
