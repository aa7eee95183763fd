import type { Href } from 'expo-router';

import type { Session } from '@/engine/session/session';

/** The screen on which an active session is played. */
export function getSessionRoute(session: Pick<Session, 'table'>): Href {
  return session.table ? '/table' : '/logger';
}
