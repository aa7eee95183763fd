import { Fragment, type ReactNode } from 'react';

import { Hairline, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { PrimerBanner } from '@/components/primer/PrimerBanner';
import { ProgressButton } from '@/components/progress/ProgressButton';
import { listDrillRuns } from '@/engine/drills/drillRecords';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';

import { COURSE_SECTIONS } from './drillCatalog';
import { DrillListRow } from './DrillListRow';

export function DrillListScreen(): ReactNode {
  const { summaries, status } = useSessionSummaries(Infinity);

  return (
    <Screen title="Drills" isTab actions={<ProgressButton />}>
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
