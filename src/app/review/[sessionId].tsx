import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewScreen } from '@/components/review/ReviewScreen';

export default function ReviewRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <ReviewScreen sessionId={sessionId} />;
}
