import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

import { useOverlays } from './useStores';

/**
 * Asks before the screen is left while `hasChanges`, whether by button, gesture, Android's back
 * button or the browser. Call the returned function after saving, to leave without the question.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useOverlays((state) => state.showDialog);
  const isLeavingAllowed = useRef(false);

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  function confirmDiscard(leaveScreen: () => void): void {
    function discardChanges(): void {
      allowLeaving();
      leaveScreen();
    }
    showDialog({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      choices: [{ label: 'Discard', variant: 'danger', onPress: discardChanges }],
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  const handleBrowserNavigation = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.cancelable || isLeavingAllowed.current)
      return;
    event.preventDefault();
    confirmDiscard(() => window.navigation.traverseTo(event.destination.key));
  });

  // `usePreventRemove` sees neither the browser's Back button nor a reload.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener(
      'navigate',
      (event) => handleBrowserNavigation(event),
      options,
    );
    return () => controller.abort();
  }, [hasChanges]);

  return allowLeaving;
}
