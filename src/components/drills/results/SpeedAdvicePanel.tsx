import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Panel } from '@/components/common/Panel';
import { CaptionText, FigureText } from '@/components/common/Typography';
import { formatPace, PACE_UNITS } from '@/engine/drills/drillRecords';
import type { DrillTotals } from '@/engine/drills/drillResult';
import { suggestSpeed, type SpeedAdvice } from '@/engine/drills/speedAdvice';
import { DRILL_SPEED_RANGE } from '@/persistence/settingsDocument';

/** Seconds per answer, in drills that wait for the user. */
const ANSWER_PACE_RANGE = { min: 1, max: 30 } as const;

const REASON_TEXTS: Readonly<Record<SpeedAdvice['reason'], string>> = {
  faster: 'Two strong runs in a row. You are ready to go faster.',
  confirm: 'One more strong run at this speed, then go faster.',
  retry: 'Accuracy comes first. Aim for a strong run at this speed.',
  slower: 'Two hard runs in a row. Slow down and build back up.',
  fastest: 'That is table speed. Keep it there with longer runs.',
};

interface SpeedAdvicePanelProps {
  /** Newest first, and not empty. */
  readonly runs: readonly DrillTotals[];
  /** Given for drills whose speed can be set. */
  readonly onTrySpeed?: (speedSec: number) => void;
}

export function SpeedAdvicePanel({ runs, onTrySpeed }: SpeedAdvicePanelProps): ReactNode {
  const [latest] = runs;
  const { reason, speedSec } = suggestSpeed(
    runs,
    onTrySpeed ? DRILL_SPEED_RANGE : ANSWER_PACE_RANGE,
  );
  const speedText = formatPace(speedSec);

  return (
    <Panel
      heading="Next speed"
      gap="$sm"
      accessory={
        <FigureText>
          {speedText} {PACE_UNITS[latest.kind]}
        </FigureText>
      }
    >
      <XStack alignItems="center" gap="$md">
        <CaptionText flex={1}>{REASON_TEXTS[reason]}</CaptionText>
        {onTrySpeed && speedSec !== latest.speedSec && (
          <Button label={`Try ${speedText}`} isCompact onPress={() => onTrySpeed(speedSec)} />
        )}
      </XStack>
    </Panel>
  );
}
