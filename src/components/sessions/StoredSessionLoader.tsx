import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { BusyMessage } from '@/components/common/StatusMessage';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useStoredSession } from '@/hooks/useStoredSession';

interface StoredSessionLoaderProps {
  readonly sessionId: string;
  /** The screen's title while the session loads. */
  readonly title: string;
  renderScreen(loaded: LoadedSession): ReactNode;
}

export function StoredSessionLoader({
  sessionId,
  title,
  renderScreen,
}: StoredSessionLoaderProps): ReactNode {
  const loaded = useStoredSession(sessionId);
  if (loaded === 'missing') {
    return (
      <NotFoundScreen
        title="Session not found"
        message="It was deleted, or it could not be read."
      />
    );
  }
  if (loaded !== 'loading') return renderScreen(loaded);
  return (
    <Screen title={title}>
      <BusyMessage message="Opening the session" />
    </Screen>
  );
}
