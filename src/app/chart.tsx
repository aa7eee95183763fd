import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StrategyChartScreen } from '@/components/chart/StrategyChartScreen';

export default function StrategyChartRoute(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return <StrategyChartScreen source={source} />;
}
