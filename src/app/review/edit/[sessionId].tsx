import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const SessionNotesScreen = createDeferredScreen('SessionNotesScreen');

export default function SessionNotesRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionNotesScreen sessionId={sessionId} />;
}
