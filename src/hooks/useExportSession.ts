import { useState } from 'react';

import type { LoadedSession } from '@/engine/session/sessionState';
import { getSessionTitle } from '@/engine/session/summary';
import { createFileName } from '@/persistence/backup/fileName';
import { serializeSessionFile } from '@/persistence/backup/sessionFile';
import { ignoreConcurrentCalls } from '@/services/concurrency';

import { useServices } from './useServices';
import { useToasts } from './useStores';

/** Returns a function that hands one session to the share sheet, or downloads it on web. */
export function useExportSession(): (loaded: LoadedSession) => void {
  const { files } = useServices();
  const showToast = useToasts((state) => state.showToast);
  const [shareSession] = useState(() =>
    ignoreConcurrentCalls(({ session }: LoadedSession) => {
      const fileName = createFileName(getSessionTitle(session), Date.parse(session.startedAt));
      return files.shareJsonFile(fileName, [serializeSessionFile(session)]);
    }),
  );

  return (loaded) => {
    shareSession(loaded).catch(() =>
      showToast('The session could not be exported. Storage may be full.', { tone: 'error' }),
    );
  };
}
