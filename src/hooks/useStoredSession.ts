import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { LoadedSession } from '@/engine/session/sessionState';

import { useHistory } from './useStores';

interface SessionRead {
  readonly sessionId: string;
  readonly loaded: LoadedSession | null;
}

/** Reads a finished session, and reads it again after it is edited or deleted. */
export function useStoredSession(sessionId: string): LoadedSession | 'loading' | 'missing' {
  const loadSession = useHistory((state) => state.loadSession);
  const revision = useHistory((state) => state.revision);
  const isFocused = useIsFocused();
  const [result, setResult] = useState<SessionRead | null>(null);

  useEffect(() => {
    // A screen that is closing after a deletion keeps its content until it is gone.
    if (!isFocused) return undefined;
    let isCurrent = true;
    void loadSession(sessionId).then((loaded) => {
      if (isCurrent) setResult({ sessionId, loaded });
    });
    return () => {
      isCurrent = false;
    };
  }, [loadSession, sessionId, revision, isFocused]);

  if (result?.sessionId !== sessionId) return 'loading';
  return result.loaded ?? 'missing';
}
