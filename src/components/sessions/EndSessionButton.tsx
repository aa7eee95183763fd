import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useSessionControls } from '@/hooks/useSessionControls';

export function EndSessionButton(): ReactNode {
  const { endSession } = useSessionControls();
  return <Button label="End session" isCompact onPress={endSession} />;
}
