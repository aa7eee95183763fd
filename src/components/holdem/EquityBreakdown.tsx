import { useState, type ReactNode } from 'react';

import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import { Hairline, Panel } from '@/components/common/Panel';
import { CaptionText, HeadingText } from '@/components/common/Typography';
import { ShareChart } from '@/components/equity/ShareChart';
import type { EquityReport } from '@/engine/holdem/calculateEquity';
import type { EquityInput } from '@/engine/holdem/equity';
import { HAND_CATEGORIES } from '@/engine/holdem/evaluator/handScore';
import { CATEGORY_NAMES } from '@/engine/holdem/madeHands';
import { hasNextCard } from '@/engine/holdem/nextCards';
import { roundSeatEquities } from '@/engine/holdem/rounding';
import { formatSeatName } from '@/engine/text/holdemLabels';

import { MadeHandsPanel } from './MadeHandsPanel';
import { NextCardSection } from './NextCardSection';

const LABEL_WIDTH = 98;
const MAX_NAMED_TILE_COUNT = 4;

interface EquityBreakdownProps {
  readonly input: EquityInput;
  /** Null renders nothing, but keeps the chosen seat for the next report. */
  readonly report: EquityReport | null;
}

export function EquityBreakdown({ input, report }: EquityBreakdownProps): ReactNode {
  const [chosenIndex, setChosenIndex] = useState(0);
  if (report === null) return null;

  const seatCount = input.seats.length;
  const seatIndex = chosenIndex < seatCount ? chosenIndex : 0;
  const { perSeat } = report.result;
  const { winPercent, tiePercent, equityPercent } = roundSeatEquities(perSeat)[seatIndex];

  return (
    <>
      <MadeHandsPanel input={input} result={report.result} />
      <Panel heading={`Breakdown for ${formatSeatName(seatIndex)}`} padding="$md">
        <ChoiceTiles
          label="Seat to break down"
          isLabelHidden
          options={input.seats.map((_, value) => ({
            value,
            label: seatCount > MAX_NAMED_TILE_COUNT ? String(value + 1) : formatSeatName(value),
          }))}
          value={seatIndex}
          onChange={setChosenIndex}
        />
        <ShareChart
          labelWidth={LABEL_WIDTH}
          rows={[
            { label: 'Win', fraction: winPercent / 100 },
            { label: 'Tie', fraction: tiePercent / 100 },
            { label: 'Equity', fraction: equityPercent / 100 },
          ]}
        />
        <CaptionText size="xs" color="$muted">
          Tie is the seat’s share of split pots, so equity is win plus tie.
        </CaptionText>
        <Hairline />
        {hasNextCard(input) && (
          <>
            <NextCardSection
              input={input}
              seatIndex={seatIndex}
              equity={perSeat[seatIndex].equity}
            />
            <Hairline />
          </>
        )}
        <HeadingText>Final hand</HeadingText>
        <ShareChart
          labelWidth={LABEL_WIDTH}
          rows={HAND_CATEGORIES.map((category) => ({
            label: CATEGORY_NAMES[category],
            fraction: report.categories[seatIndex][category],
          }))}
        />
      </Panel>
    </>
  );
}
