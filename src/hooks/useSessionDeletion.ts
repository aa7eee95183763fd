import type { SessionSummary } from '@/engine/session/summary';

import { useStores } from './useStores';

/** Returns a function that asks before deleting a session. `onConfirm` runs before the deletion. */
export function useSessionDeletion(onConfirm?: () => void): (summary: SessionSummary) => void {
  const { history, overlays } = useStores();

  return ({ id, title }) => {
    function deleteSession(): void {
      onConfirm?.();
      void history.getState().deleteSessionWithUndo(id);
    }
    overlays.getState().showDialog({
      title: 'Delete this session?',
      message: `“${title}” will leave History and no longer count in Progress.`,
      choices: [{ label: 'Delete session', variant: 'danger', onPress: deleteSession }],
    });
  };
}
