import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createDeferredScreen } from '@/components/shell/deferredScreen';

const DrillKindScreen = createDeferredScreen('DrillKindScreen');

export default function DrillRoute(): ReactNode {
  const { kind, cell } = useLocalSearchParams<{ kind: string; cell?: string }>();
  return <DrillKindScreen kind={kind} cellKey={cell} />;
}
