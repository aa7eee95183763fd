import { useEffect, useState, type ReactNode } from 'react';

import { FigureText } from '@/components/common/Typography';
import type { Stopwatch } from '@/engine/drills/timing';
import { formatDuration } from '@/engine/text/time';

const REFRESH_INTERVAL_MS = 100;

export function StopwatchText({ stopwatch }: { readonly stopwatch: Stopwatch }): ReactNode {
  const [elapsedMs, setElapsedMs] = useState(() => stopwatch.getElapsedMs());

  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(stopwatch.getElapsedMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stopwatch]);

  return (
    <FigureText role="timer" size="xl" textAlign="center" color="$goldBright">
      {formatDuration(elapsedMs)}
    </FigureText>
  );
}
