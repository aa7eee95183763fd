import type { ReactNode } from 'react';

import { ChoiceTiles, listTileOptions } from '@/components/common/ChoiceTiles';
import { Panel } from '@/components/common/Panel';
import { CaptionText } from '@/components/common/Typography';
import { MAX_SPOT_COUNT, type HelpLevel, type TableConfig } from '@/engine/table/tableConfig';
import { formatQuantity } from '@/engine/text/numbers';

import { HELP_LEVEL_LABELS, PACE_LABELS } from './tableText';

export type TableOptions = Omit<TableConfig, 'seed'>;

export const INITIAL_TABLE_OPTIONS: TableOptions = {
  spotCount: 1,
  helpLevel: 'guided',
  pace: 'normal',
};

const HELP_LEVEL_DESCRIPTIONS: Readonly<Record<HelpLevel, string>> = {
  guided: 'Start here. The count and each card’s Hi-Lo tag are shown, and you can ask for a hint.',
  coached: 'You keep the count and give it between rounds. Each play gets a verdict.',
  exam: 'You keep the count, with no chart. Nothing is revealed until the Summary.',
};

const SPOT_OPTIONS = Array.from({ length: MAX_SPOT_COUNT }, (_, index) => ({
  value: index + 1,
  label: formatQuantity(index + 1, 'spot'),
}));

interface TableOptionsPanelProps {
  readonly options: TableOptions;
  onChange(options: TableOptions): void;
}

export function TableOptionsPanel({ options, onChange }: TableOptionsPanelProps): ReactNode {
  return (
    <Panel heading="Table">
      <ChoiceTiles
        label="Level of help"
        options={listTileOptions(HELP_LEVEL_LABELS)}
        value={options.helpLevel}
        onChange={(helpLevel) => onChange({ ...options, helpLevel })}
      />
      <CaptionText aria-live="polite" color="$text">
        {HELP_LEVEL_DESCRIPTIONS[options.helpLevel]}
      </CaptionText>
      <ChoiceTiles
        label="You play"
        options={SPOT_OPTIONS}
        value={options.spotCount}
        onChange={(spotCount) => onChange({ ...options, spotCount })}
      />
      <ChoiceTiles
        label="Dealing speed"
        options={listTileOptions(PACE_LABELS)}
        value={options.pace}
        onChange={(pace) => onChange({ ...options, pace })}
      />
    </Panel>
  );
}
