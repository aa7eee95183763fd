import type { ReactNode } from 'react';
import { View } from 'tamagui';

import type { ColorName } from '@/theme/palette';

import { StrongText } from './Typography';

interface TagProps {
  readonly label: string;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
}

export function Tag({ label, color = 'secondary', isFilled }: TagProps): ReactNode {
  return (
    <View
      paddingHorizontal="$sm"
      paddingVertical={2}
      borderRadius="$pill"
      borderWidth={1}
      borderColor={`$${color}`}
      backgroundColor={isFilled ? `$${color}` : undefined}
    >
      <StrongText size="xs" color={isFilled ? '$onGold' : `$${color}`}>
        {label}
      </StrongText>
    </View>
  );
}
