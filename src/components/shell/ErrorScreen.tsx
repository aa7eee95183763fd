import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { CaptionText } from '@/components/common/Typography';

import { ThemeRoot } from './ThemeRoot';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeRoot>
      <Screen title="Cutcard" isTab>
        <StatusMessage
          picture="alert-triangle"
          title="Something went wrong"
          message="Everything that was saved is still on this device."
        >
          <Button label="Try again" variant="primary" onPress={retry} />
          <CaptionText size="xs" color="$muted" textAlign="center">
            {error.message}
          </CaptionText>
        </StatusMessage>
      </Screen>
    </ThemeRoot>
  );
}
