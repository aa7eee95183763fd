import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const RangePickerScreen = createDeferredScreen('RangePickerScreen');

export default function RangePickerRoute(): ReactNode {
  const { seat = '1' } = useLocalSearchParams<{ seat?: string }>();
  return <RangePickerScreen seatIndex={Number(seat) - 1} />;
}
