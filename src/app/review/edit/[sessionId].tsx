import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionNotesScreen } from '@/components/review/SessionNotesScreen';

export default function SessionNotesRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionNotesScreen sessionId={sessionId} />;
}
