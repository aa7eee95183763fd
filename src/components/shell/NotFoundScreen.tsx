import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';

interface NotFoundScreenProps {
  readonly title?: string;
  readonly message?: string;
}

export function NotFoundScreen({
  title = 'Page not found',
  message = 'There is nothing at this address.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen title="Cutcard">
      <StatusMessage picture="compass" title={title} message={message}>
        <Button label="Go to Practice" variant="primary" onPress={() => router.dismissTo('/')} />
      </StatusMessage>
    </Screen>
  );
}
