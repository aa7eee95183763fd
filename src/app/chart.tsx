import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const StrategyChartScreen = createDeferredScreen('StrategyChartScreen');

export default function StrategyChartRoute(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return <StrategyChartScreen source={source} />;
}
