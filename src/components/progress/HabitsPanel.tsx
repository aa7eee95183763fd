import { Fragment, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Hairline, Panel } from '@/components/common/Panel';
import { Tag } from '@/components/common/Tag';
import { CaptionText } from '@/components/common/Typography';
import { parseCellKey } from '@/engine/blackjack/chartCell';
import { describeMisses, type CellRecord } from '@/engine/progress/strategyProgress';
import { describeCell } from '@/engine/text/blackjackLabels';
import { formatEvMagnitude } from '@/engine/text/numbers';

import { openCellQuiz } from './cellQuiz';

export function HabitsPanel({ habits }: { readonly habits: readonly CellRecord[] }): ReactNode {
  return (
    <Panel heading="Costliest habits" gap="$sm">
      {habits.length === 0 && (
        <CaptionText>None so far. You have not misplayed a hand.</CaptionText>
      )}
      {habits.map((habit, index) => (
        <Fragment key={habit.cellKey}>
          {index > 0 && <Hairline />}
          <ListRow
            label={describeCell(parseCellKey(habit.cellKey))}
            description={`${describeMisses(habit)} · EV\u00A0lost\u00A0${formatEvMagnitude(habit.evLost)}`}
            accessory={<Tag label="Quiz" color="goldBright" />}
            onPress={() => openCellQuiz(habit.cellKey)}
          />
        </Fragment>
      ))}
    </Panel>
  );
}
