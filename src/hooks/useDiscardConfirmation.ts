import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useOverlays } from './useStores';

/**
 * Asks before the screen is left while `hasChanges`, whether by button, gesture or Android's back
 * button. Call the returned function after saving, to leave without the question.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useOverlays((state) => state.showDialog);
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
      return;
    }
    showDialog({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      choices: [{ label: 'Discard', variant: 'danger', onPress: leaveScreen }],
      cancelLabel: 'Keep editing',
    });
  });

  return () => {
    isSaved.current = true;
  };
}
