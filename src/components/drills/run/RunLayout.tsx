import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { GlyphButton } from '@/components/common/GlyphButton';
import { RunProgress } from '@/components/common/RunProgress';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { DRILL_NAMES } from '@/engine/drills/drillResult';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useKeyPress } from '@/hooks/useKeyPress';

import { AdvanceButton } from './AdvanceButton';
import { useRunControls } from './useRunControls';

interface RunLayoutProps {
  /** Such as "Question 3 of 10". */
  readonly status: string;
  /** In [0, 1]. */
  readonly remainingFraction: number;
  readonly controls?: ReactNode;
  /** Change it when `controls` start to answer another question. */
  readonly controlsKey?: number;
  readonly children: ReactNode;
}

/** The screen of a running drill. It hides the cards while the run is paused. */
export function RunLayout({
  status,
  remainingFraction,
  controls,
  controlsKey,
  children,
}: RunLayoutProps): ReactNode {
  const { kind, isPaused, setIsPaused, quitRun } = useRunControls();

  useKeyPress((key) => {
    if (key === 'escape') setIsPaused(true);
    return key === 'escape';
  });
  useDoubleTapGuard(controlsKey);

  return (
    <Screen
      title={DRILL_NAMES[kind]}
      subtitle={status}
      isDense
      actions={
        !isPaused && <GlyphButton glyph="pause" label="Pause" onPress={() => setIsPaused(true)} />
      }
      footer={!isPaused && controls}
    >
      <RunProgress label="Still to come" progress={remainingFraction} />
      {isPaused ? (
        <StatusMessage
          picture="pause"
          title="Paused"
          message="The clock has stopped. If you leave now, this run is not saved."
        >
          <AdvanceButton label="Resume" glyph="play" onPress={() => setIsPaused(false)} />
          <Button label="Quit drill" onPress={quitRun} />
        </StatusMessage>
      ) : (
        children
      )}
    </Screen>
  );
}
