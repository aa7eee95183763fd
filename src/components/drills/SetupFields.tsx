import type { ReactNode } from 'react';

import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import { NumberStepper } from '@/components/common/NumberStepper';
import { formatPace, PACE_UNITS } from '@/engine/drills/drillRecords';
import type { DrillKind } from '@/engine/drills/drillResult';
import { DRILL_SPEED_RANGE } from '@/persistence/settingsDocument';

interface NumberFieldProps {
  readonly value: number;
  onChange(value: number): void;
}

export function SpeedStepper({
  kind,
  ...props
}: NumberFieldProps & { readonly kind: DrillKind }): ReactNode {
  return (
    <NumberStepper
      {...props}
      label="Time on screen"
      range={DRILL_SPEED_RANGE}
      formatValue={(speedSec) => `${formatPace(speedSec)} ${PACE_UNITS[kind]}`}
    />
  );
}

interface NumberTilesProps extends NumberFieldProps {
  readonly label: string;
  readonly values: readonly number[];
}

export function NumberTiles({ values, ...props }: NumberTilesProps): ReactNode {
  return (
    <ChoiceTiles {...props} options={values.map((value) => ({ value, label: String(value) }))} />
  );
}
