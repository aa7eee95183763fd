import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { palette } from '@/theme/palette';

interface RunProgressProps {
  /** Spoken, not shown. */
  readonly label: string;
  /** In [0, 1]. */
  readonly progress: number;
}

export function RunProgress({ label, progress }: RunProgressProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        color={palette.gold}
        unfilledColor={palette.track}
      />
    </View>
  );
}
