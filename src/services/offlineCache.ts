import { Platform } from 'react-native';

/** Lets the web build load with no network. The development server has no service worker. */
export function registerOfflineCache(): void {
  // `serviceWorker` is undefined on an origin that is not secure.
  if (Platform.OS === 'web' && !__DEV__) void navigator.serviceWorker?.register('/sw.js');
}
