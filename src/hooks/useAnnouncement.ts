import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on a phone when it changes. On web, give the text role="alert" as well. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
