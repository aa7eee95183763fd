import { Redirect, type Href } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import type { LoadedSession } from '@/engine/session/sessionState';
import { useActiveSession } from '@/hooks/useStores';

import { getSessionRoute } from './sessionRoute';

interface ActiveSessionLoaderProps {
  /** The caller's route. A session that is played on another one is redirected there. */
  readonly route: Href;
  renderScreen(active: LoadedSession): ReactNode;
}

export function ActiveSessionLoader({ route, renderScreen }: ActiveSessionLoaderProps): ReactNode {
  const active = useActiveSession((state) => state.active);
  const [wasActiveOnMount] = useState(active !== null);

  if (!active) {
    // The session has just ended, and its Summary is replacing this screen.
    if (wasActiveOnMount) return null;
    return (
      <NotFoundScreen title="No session in progress" message="Start one from the Practice tab." />
    );
  }
  const sessionRoute = getSessionRoute(active.session);
  if (sessionRoute !== route) return <Redirect href={sessionRoute} />;
  return <Fragment key={active.session.id}>{renderScreen(active)}</Fragment>;
}
