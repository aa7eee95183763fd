import { router } from 'expo-router';

/** A screen that was opened by its address has no previous screen, so it goes to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
