import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';

export function WaitingTabScreen({ onTakeOver }: { onTakeOver(): void }): ReactNode {
  return (
    <Screen title="Cutcard" isTab>
      <StatusMessage
        picture="copy"
        title="Already open in another tab"
        message="Cutcard runs in one tab at a time, so nothing gets overwritten. Everything you saved there will be here too."
      >
        <Button label="Continue in this tab" variant="primary" onPress={onTakeOver} />
      </StatusMessage>
    </Screen>
  );
}
