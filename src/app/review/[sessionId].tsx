import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const ReviewScreen = createDeferredScreen('ReviewScreen');

export default function ReviewRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <ReviewScreen sessionId={sessionId} />;
}
