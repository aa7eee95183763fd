import { useStores } from '@/hooks/useStores';

/** The returned function undoes the last step. It asks first if that step is a saved Hold'em hand. */
export function useStepUndo(): () => void {
  const { activeSession, overlays } = useStores();

  return () => {
    const { active, undoStep } = activeSession.getState();
    if (active?.session.steps.at(-1)?.kind !== 'holdemHand') {
      undoStep();
      return;
    }
    overlays.getState().showDialog({
      title: 'Undo the saved hand?',
      message:
        'Your last step was to save a Hold’em hand. Undoing it deletes that hand and its note.',
      choices: [{ label: 'Delete hand', variant: 'danger', onPress: undoStep }],
    });
  };
}
