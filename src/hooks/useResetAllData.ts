import { createContext, use } from 'react';

export const ResetAllDataContext = createContext<(() => Promise<void>) | null>(null);

/** The returned function removes every record and remounts the app on new stores. */
export function useResetAllData(): () => Promise<void> {
  const resetAllData = use(ResetAllDataContext);
  if (!resetAllData) throw new Error('useResetAllData requires a ResetAllDataContext provider');
  return resetAllData;
}
