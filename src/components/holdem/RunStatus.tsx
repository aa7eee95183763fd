import { useEffect, useState, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { RunProgress } from '@/components/common/RunProgress';
import { CaptionText } from '@/components/common/Typography';

import type { CancellableRun } from './useCancellableRun';

/** A run that ends sooner shows no Cancel button, which would only flash. */
const LONG_RUN_MS = 250;

interface RunStatusProps {
  readonly label: string;
  readonly run: CancellableRun<unknown>;
}

/** Shows an unfinished run. */
export function RunStatus({ label, run }: RunStatusProps): ReactNode {
  const { isCancelled, progress, setIsCancelled } = run;
  const [isLongRun, setIsLongRun] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsLongRun(true), LONG_RUN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <XStack minHeight={20} alignItems="center" gap="$md">
      <YStack flex={1}>
        {isCancelled ? (
          <CaptionText role="status">Calculation cancelled</CaptionText>
        ) : (
          <RunProgress label={label} progress={progress} />
        )}
      </YStack>
      {isLongRun && (
        <Button
          label={isCancelled ? 'Run again' : 'Cancel'}
          variant="plain"
          isCompact
          onPress={() => setIsCancelled(!isCancelled)}
        />
      )}
    </XStack>
  );
}
