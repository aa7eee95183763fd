import { router } from 'expo-router';
import { useRef } from 'react';

import { getSessionRoute } from '@/components/sessions/sessionRoute';
import type { SessionOptions } from '@/engine/session/session';
import { getSessionTitle } from '@/engine/session/summary';
import { useStores } from '@/hooks/useStores';

/** Returns a function that starts a session and opens it, after asking about an active one. */
export function useStartSession(): (options: SessionOptions) => void {
  const { activeSession, overlays } = useStores();
  // The button stays pressable while the screen slides away.
  const hasStarted = useRef(false);

  function startSession(options: SessionOptions): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    activeSession.getState().startSession(options);
    router.replace(getSessionRoute({ table: options.table ?? null }));
  }

  return (options) => {
    const session = activeSession.getState().active?.session;
    if (!session || hasStarted.current) {
      startSession(options);
      return;
    }
    overlays.getState().showDialog({
      title: 'A session is in progress',
      message: `Only one can be active. If you end “${getSessionTitle(session)}”, it is kept in History.`,
      choices: [
        {
          label: 'Resume it',
          variant: 'primary',
          onPress: () => router.replace(getSessionRoute(session)),
        },
        {
          label: 'End it and start new',
          variant: 'secondary',
          onPress: () => startSession(options),
        },
      ],
    });
  };
}
