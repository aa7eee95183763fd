import { useRef } from 'react';

import type { LoadedSession } from '@/engine/session/sessionState';
import { getSessionTitle } from '@/engine/session/summary';
import { createFileName } from '@/persistence/backup/fileName';
import { serializeSessionFile } from '@/persistence/backup/sessionFile';

import { useServices } from './useServices';
import { useToasts } from './useStores';

/** Returns a function that hands one session to the share sheet, or downloads it on web. */
export function useExportSession(): (loaded: LoadedSession) => void {
  const { files } = useServices();
  const showToast = useToasts((state) => state.showToast);
  // Android throws if a second share sheet is requested while one is open.
  const isSharing = useRef(false);

  async function shareSession({ session }: LoadedSession): Promise<void> {
    const fileName = createFileName(getSessionTitle(session), Date.parse(session.startedAt));
    await files.shareJsonFile(fileName, [serializeSessionFile(session)]);
  }

  return (loaded) => {
    if (isSharing.current) return;
    isSharing.current = true;
    void shareSession(loaded)
      .catch(() =>
        showToast('The session could not be exported. Storage may be full.', { tone: 'error' }),
      )
      .finally(() => {
        isSharing.current = false;
      });
  };
}
