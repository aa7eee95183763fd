import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { BusyMessage, StatusMessage } from '@/components/common/StatusMessage';
import { CaptionText } from '@/components/common/Typography';
import { formatQuantity } from '@/engine/text/numbers';
import type { HistoryState } from '@/stores/historyStore';

import { HistoryLoadFailure } from './HistoryLoadFailure';

interface HistoryListFooterProps {
  readonly status: HistoryState['status'];
  /** The number of finished sessions in the list. */
  readonly rowCount: number;
  readonly hasActiveRow: boolean;
  readonly isFiltered: boolean;
  onClearFilter(): void;
  onRetry(): void;
}

/** The busy, failed and empty states, or the total below a complete list. */
export function HistoryListFooter({
  status,
  rowCount,
  hasActiveRow,
  isFiltered,
  onClearFilter,
  onRetry,
}: HistoryListFooterProps): ReactNode {
  if (status === 'failed') return <HistoryLoadFailure onRetry={onRetry} />;
  if (status !== 'complete') {
    return <BusyMessage message={isFiltered ? 'Searching older sessions' : 'Loading sessions'} />;
  }
  if (rowCount > 0) {
    return (
      <CaptionText size="xs" color="$muted" textAlign="center" paddingVertical="$sm">
        {formatQuantity(rowCount, 'session')} · Swipe left to delete
      </CaptionText>
    );
  }
  if (isFiltered) {
    return (
      <StatusMessage
        picture="filter"
        title="No matching sessions"
        message="None of your saved sessions fits these filters."
      >
        <Button label="Clear filters" onPress={onClearFilter} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      picture="clock"
      title="No saved sessions"
      message="Finish a session or a drill and it is kept here, with every mistake and what it cost."
    >
      {!hasActiveRow && (
        <Button
          label="Start practising"
          variant="primary"
          onPress={() => router.navigate('/setup')}
        />
      )}
    </StatusMessage>
  );
}
