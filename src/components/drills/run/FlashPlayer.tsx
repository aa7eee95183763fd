import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Card } from '@/engine/cards/card';
import { describeCard } from '@/engine/text/cardLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AdvanceButton } from './AdvanceButton';
import { DiscStage } from './DiscStage';
import { LeadIn } from './LeadIn';
import { RunLayout } from './RunLayout';
import { StopwatchText } from './StopwatchText';
import { useRunControls } from './useRunControls';
import { useFlashTimer } from './useRunTimers';

interface FlashPlayerProps {
  readonly flashes: readonly (readonly Card[])[];
  /** Plays from `startIndex` up to but excluding `endIndex`; by default, all of `flashes`. */
  readonly startIndex?: number;
  readonly endIndex?: number;
  /** 0 lets the user set the pace. */
  readonly speedSec: number;
  /** Shown during the countdown. */
  readonly hint: string;
  onComplete(durationMs: number): void;
}

/** Counts down, then shows each flash in turn. It counts down again after a pause. */
export function FlashPlayer({
  flashes,
  startIndex = 0,
  endIndex = flashes.length,
  speedSec,
  hint,
  onComplete,
}: FlashPlayerProps): ReactNode {
  const { isPaused } = useRunControls();
  const [phase, setPhase] = useState<'starting' | 'dealing' | 'resuming'>('starting');
  const [flashIndex, setFlashIndex] = useState(startIndex);
  const isDealing = phase === 'dealing';
  const isSelfPaced = speedSec === 0;
  const cards = flashes[flashIndex];
  const unit = cards.length === 1 ? 'Card' : 'Pair';
  const status = `${unit} ${flashIndex + 1} of ${flashes.length}`;

  if (isPaused && isDealing) setPhase('resuming');

  function endFlash(elapsedMs: number): void {
    if (flashIndex + 1 < endIndex) setFlashIndex(flashIndex + 1);
    else onComplete(elapsedMs);
  }

  // The stopwatch starts at `startIndex`, so the timer's index is relative to it.
  const timerIndex = isDealing ? flashIndex - startIndex : null;
  const stopwatch = useFlashTimer(timerIndex, speedSec * 1000, endFlash);
  useAnnouncement(isDealing ? `${cards.map(describeCard).join(', ')}. ${status}` : null);

  function handleTap(): void {
    if (isSelfPaced && isDealing) endFlash(stopwatch.getElapsedMs());
  }

  return (
    <RunLayout
      status={isDealing || isPaused ? status : 'Get ready'}
      remainingFraction={1 - flashIndex / flashes.length}
      controls={
        isSelfPaced && (
          <>
            <StopwatchText stopwatch={stopwatch} />
            <AdvanceButton
              label={`Next ${unit.toLowerCase()}`}
              disabled={!isDealing}
              onPress={handleTap}
            />
          </>
        )
      }
    >
      <Pressable accessible={false} tabIndex={-1} onPress={handleTap} style={styles.stage}>
        <DiscStage cards={isDealing ? cards : null} flashIndex={flashIndex}>
          <LeadIn
            hint={
              phase === 'resuming'
                ? `The last ${unit.toLowerCase()} you saw shows again first`
                : hint
            }
            onComplete={() => setPhase('dealing')}
          />
        </DiscStage>
      </Pressable>
    </RunLayout>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1 } });
