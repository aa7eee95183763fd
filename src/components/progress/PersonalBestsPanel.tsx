import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Hairline, Panel } from '@/components/common/Panel';
import { CaptionText, FigureText } from '@/components/common/Typography';
import { findBestRun, formatDrillResult, listDrillRuns } from '@/engine/drills/drillRecords';
import { DRILL_KINDS, DRILL_NAMES } from '@/engine/drills/drillResult';
import type { SessionSummary } from '@/engine/session/summary';
import { formatDate } from '@/engine/text/time';

export function PersonalBestsPanel({
  summaries,
}: {
  readonly summaries: readonly SessionSummary[];
}): ReactNode {
  const bestRuns = DRILL_KINDS.flatMap((kind) => findBestRun(listDrillRuns(summaries, kind)) ?? []);
  return (
    <Panel heading="Personal bests" gap="$sm">
      {bestRuns.length === 0 && (
        <CaptionText>A run with a right answer sets your first record.</CaptionText>
      )}
      {bestRuns.map(({ id, drill, startedAt }, index) => (
        <Fragment key={id}>
          {index > 0 && <Hairline />}
          <ListRow
            label={DRILL_NAMES[drill.kind]}
            description={formatDate(startedAt)}
            accessory={<FigureText color="$goldBright">{formatDrillResult(drill)}</FigureText>}
            onPress={() => router.navigate(`/review/${id}`)}
          />
        </Fragment>
      ))}
    </Panel>
  );
}
