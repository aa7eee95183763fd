import { useEffect, useState } from 'react';

import type { LoadedSession } from '@/engine/session/sessionState';

import { useHistory } from './useStores';

interface LoadResult {
  readonly sessionId: string;
  readonly loaded: LoadedSession | null;
}

/** Reads a finished session, and reads it again after it is edited or deleted. */
export function useStoredSession(sessionId: string): LoadedSession | 'loading' | 'missing' {
  const loadSession = useHistory((state) => state.loadSession);
  const summary = useHistory((state) => state.summaries.find(({ id }) => id === sessionId));
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadSession(sessionId).then((loaded) => {
      if (isCurrent) setResult({ sessionId, loaded });
    });
    return () => {
      isCurrent = false;
    };
  }, [loadSession, sessionId, summary]);

  if (result?.sessionId !== sessionId) return 'loading';
  return result.loaded ?? 'missing';
}
