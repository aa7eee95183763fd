import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const SessionReviewScreen = createDeferredScreen('SessionReviewScreen');

export default function ReviewRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionReviewScreen sessionId={sessionId} />;
}
