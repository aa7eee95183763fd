import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Glyph } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import { CaptionText, FigureText, StrongText } from '@/components/common/Typography';
import { findBestRun, formatDrillResult, type DrillSummary } from '@/engine/drills/drillRecords';
import { DRILL_NAMES, type DrillKind } from '@/engine/drills/drillResult';

import { DRILL_CATALOG } from './drillCatalog';
import { GlyphDisc } from './GlyphDisc';

interface DrillListRowProps {
  readonly kind: DrillKind;
  /** Newest first. */
  readonly runs: readonly DrillSummary[];
  /** The best run is not known until every session is loaded. */
  readonly isHistoryComplete: boolean;
}

function RunRecord({
  label,
  run,
}: {
  label: 'Last' | 'Best';
  run: DrillSummary | null;
}): ReactNode {
  return (
    <CaptionText size="xs" color="$muted">
      {label}{' '}
      <FigureText size="xs" color={label === 'Best' ? '$goldBright' : '$text'}>
        {run ? formatDrillResult(run.drill) : '–'}
      </FigureText>
    </CaptionText>
  );
}

export function DrillListRow({ kind, runs, isHistoryComplete }: DrillListRowProps): ReactNode {
  const { glyph, purpose } = DRILL_CATALOG[kind];
  return (
    <Touchable onPress={() => router.navigate(`/drill/${kind}`)}>
      <XStack alignItems="center" gap="$md">
        <GlyphDisc glyph={glyph} diameter={40} color="gold" fill="goldFaint" />
        <YStack flex={1}>
          <XStack alignItems="center">
            <StrongText flex={1}>{DRILL_NAMES[kind]}</StrongText>
            <Glyph name="chevron-right" color="muted" />
          </XStack>
          <CaptionText>{purpose}</CaptionText>
          <XStack flexWrap="wrap" columnGap="$md" marginTop={2}>
            {isHistoryComplete && runs.length === 0 ? (
              <CaptionText size="xs" color="$muted">
                Not tried yet
              </CaptionText>
            ) : (
              <>
                <RunRecord label="Last" run={runs.at(0) ?? null} />
                <RunRecord label="Best" run={isHistoryComplete ? findBestRun(runs) : null} />
              </>
            )}
          </XStack>
        </YStack>
      </XStack>
    </Touchable>
  );
}
