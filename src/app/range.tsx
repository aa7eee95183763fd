import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RangePickerScreen } from '@/components/range/RangePickerScreen';

export default function RangePickerRoute(): ReactNode {
  const { seat = '1' } = useLocalSearchParams<{ seat?: string }>();
  return <RangePickerScreen seatIndex={Number(seat) - 1} />;
}
