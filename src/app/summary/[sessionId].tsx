import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const SummaryScreen = createDeferredScreen('SummaryScreen');

export default function SummaryRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SummaryScreen sessionId={sessionId} />;
}
