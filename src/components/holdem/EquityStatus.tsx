import type { ReactNode } from 'react';

import { ErrorText } from '@/components/common/ErrorText';
import { CaptionText } from '@/components/common/Typography';
import type { EquityReport } from '@/engine/holdem/calculateEquity';
import type { EquityResult } from '@/engine/holdem/equity';
import { roundSeatEquities } from '@/engine/holdem/rounding';
import type { InputProblem } from '@/engine/holdem/validation';
import { describePrecision, formatPercentPoints, formatSeatName } from '@/engine/text/holdemLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { RunStatus } from './RunStatus';
import type { CancellableRun } from './useCancellableRun';

interface EquityStatusProps {
  /** A mistake in the input. */
  readonly error?: InputProblem;
  /** What the user has yet to enter. */
  readonly pendingEntry?: InputProblem;
  readonly run: CancellableRun<EquityReport>;
}

function describeEquities({ perSeat }: EquityResult): string {
  return roundSeatEquities(perSeat)
    .map(
      (seat, seatIndex) =>
        `${formatSeatName(seatIndex)} ${formatPercentPoints(seat.equityPercent)}`,
    )
    .join(', ');
}

export function EquityStatus({ error, pendingEntry, run }: EquityStatusProps): ReactNode {
  const result = run.result?.result;
  useAnnouncement(result ? describeEquities(result) : null);

  if (error) return <ErrorText message={error.message} />;
  const message = result ? describePrecision(result) : pendingEntry?.message;
  if (message === undefined) return <RunStatus label="Calculating equity" run={run} />;
  return (
    <CaptionText role="status" textAlign="center">
      {message}
    </CaptionText>
  );
}
