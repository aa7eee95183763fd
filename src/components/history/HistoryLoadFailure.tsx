import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { StatusMessage } from '@/components/common/StatusMessage';

export function HistoryLoadFailure({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <StatusMessage
      picture="alert-triangle"
      title="History could not be opened"
      message="The device’s storage did not answer. Your sessions have not been changed."
    >
      <Button label="Try again" variant="primary" onPress={onRetry} />
    </StatusMessage>
  );
}
