import type { ReactNode } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { BodyText, CaptionText, HeadingText } from '@/components/common/Typography';
import type { EquityInput } from '@/engine/holdem/equity';
import type { NextCardReport, SeatOuts } from '@/engine/holdem/nextCards';
import { FLOP_SIZE } from '@/engine/holdem/scenario';
import { formatMargin } from '@/engine/text/holdemLabels';
import { formatQuantity } from '@/engine/text/numbers';
import { useServices } from '@/hooks/useServices';

import { NextCardHeatMap } from './NextCardHeatMap';
import { RunStatus } from './RunStatus';
import { useCancellableRun } from './useCancellableRun';

const OUT_CARD_WIDTH = 28;

const LEAD_LABELS: Readonly<Record<NextCardReport['leadBasis'], string>> = {
  madeHand: 'the best hand',
  equity: 'the highest equity',
};

interface OutsListProps extends SeatOuts {
  readonly leadLabel: string;
}

function OutsList({ standing, outs, tieOuts, leadLabel }: OutsListProps): ReactNode {
  if (standing === 'ahead') {
    return <BodyText size="sm">This seat has {leadLabel} now, so it needs no outs.</BodyText>;
  }
  return (
    <>
      <BodyText size="sm">
        {outs.length === 0 ? 'No outs' : formatQuantity(outs.length, 'out')} to {leadLabel}
      </BodyText>
      {outs.length > 0 && <CardRow cards={outs} cardWidth={OUT_CARD_WIDTH} />}
      {tieOuts.length > 0 && (
        <>
          <BodyText size="sm">{formatQuantity(tieOuts.length, 'card')} to draw level</BodyText>
          <CardRow cards={tieOuts} cardWidth={OUT_CARD_WIDTH} />
        </>
      )}
    </>
  );
}

interface NextCardSectionProps {
  readonly input: EquityInput;
  readonly seatIndex: number;
  /** The seat's equity before the next card. */
  readonly equity: number;
}

export function NextCardSection({ input, seatIndex, equity }: NextCardSectionProps): ReactNode {
  const { equityEvaluator } = useServices();
  const run = useCancellableRun(JSON.stringify(input), (options) =>
    equityEvaluator.evaluateNextCards(input, options),
  );
  const report = run.result;

  return (
    <>
      <HeadingText>
        {input.board.length === FLOP_SIZE ? 'Equity by turn card' : 'Equity by river card'}
      </HeadingText>
      {report === null ? (
        <RunStatus label="Calculating each next card" run={run} />
      ) : (
        <>
          <NextCardHeatMap report={report} seatIndex={seatIndex} currentEquity={equity} />
          <CaptionText size="xs" color="$muted">
            In per cent, {report.exact ? 'exact' : formatMargin(report.margin)}. Green cards raise
            this seat’s equity and red ones lower it. Outs are outlined.
          </CaptionText>
          <OutsList {...report.perSeat[seatIndex]} leadLabel={LEAD_LABELS[report.leadBasis]} />
        </>
      )}
    </>
  );
}
