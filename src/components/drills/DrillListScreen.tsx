import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Hairline, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { PrimerBanner } from '@/components/primer/PrimerBanner';
import { listDrillRuns } from '@/engine/drills/drillRecords';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';

import { COURSE_SECTIONS } from './drillCatalog';
import { DrillListRow } from './DrillListRow';

export function DrillListScreen(): ReactNode {
  const { summaries, status } = useSessionSummaries(Infinity);

  return (
    <Screen
      title="Drills"
      isTab
      actions={
        <Button
          label="Progress"
          glyph="trending-up"
          isCompact
          onPress={() => router.navigate('/progress')}
        />
      }
    >
      <PrimerBanner />
      {COURSE_SECTIONS.map(({ heading, kinds }) => (
        <Panel key={heading} heading={heading}>
          {kinds.map((kind, index) => (
            <Fragment key={kind}>
              {index > 0 && <Hairline />}
              <DrillListRow
                kind={kind}
                runs={listDrillRuns(summaries, kind)}
                isHistoryComplete={status === 'complete'}
              />
            </Fragment>
          ))}
        </Panel>
      ))}
    </Screen>
  );
}
