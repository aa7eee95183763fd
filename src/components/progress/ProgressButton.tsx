import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';

export function ProgressButton(): ReactNode {
  return (
    <Button
      label="Progress"
      glyph="trending-up"
      isCompact
      onPress={() => router.navigate('/progress')}
    />
  );
}
