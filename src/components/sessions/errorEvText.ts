import type { SessionSummary } from '@/engine/session/summary';
import { formatEvMagnitude } from '@/engine/text/numbers';

/** An error of unknown cost makes the total a lower bound ("0.4156+"), or unknown ("–"). */
export function formatErrorEv({
  errorEv,
  cellAttempts,
}: Pick<SessionSummary, 'errorEv' | 'cellAttempts'>): string {
  const hasUnknownCost = cellAttempts.some(
    ({ isCorrect, evLoss }) => !isCorrect && evLoss === null,
  );
  if (!hasUnknownCost) return formatEvMagnitude(errorEv);
  return errorEv === 0 ? '–' : `${formatEvMagnitude(errorEv)}+`;
}
