import { useRef } from 'react';

import type { LoadedSession } from '@/engine/session/sessionState';
import { getSessionTitle } from '@/engine/session/summary';
import { createFileName } from '@/persistence/backup/fileName';
import { serializeSessionFile } from '@/persistence/backup/sessionFile';

import { useServices } from './useServices';
import { useToasts } from './useStores';

/** A download finishes at once, so without this delay a double tap would start two. */
const REPEAT_DELAY_MS = 500;

/** Returns a function that hands one session to the share sheet, or downloads it on web. */
export function useExportSession(): (loaded: LoadedSession) => void {
  const { files, clock } = useServices();
  const showToast = useToasts((state) => state.showToast);
  const blockedUntilMs = useRef(0);

  async function shareSession({ session }: LoadedSession): Promise<void> {
    const fileName = createFileName(getSessionTitle(session), Date.parse(session.startedAt));
    await files.shareJsonFile(fileName, [serializeSessionFile(session)]);
  }

  return (loaded) => {
    if (clock.getMonotonicMs() < blockedUntilMs.current) return;
    blockedUntilMs.current = Infinity;
    void shareSession(loaded)
      .catch(() =>
        showToast('The session could not be exported. Storage may be full.', { tone: 'error' }),
      )
      .then(() => {
        blockedUntilMs.current = clock.getMonotonicMs() + REPEAT_DELAY_MS;
      });
  };
}
