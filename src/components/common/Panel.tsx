import type { ReactNode } from 'react';
import { styled, View, XStack, YStack, type YStackProps } from 'tamagui';

import { HeadingText } from './Typography';

interface PanelProps extends YStackProps {
  readonly heading?: string;
  /** Shown at the end of the heading's row. */
  readonly accessory?: ReactNode;
}

export const Hairline = styled(View, { height: 1, backgroundColor: '$border' });

export function Panel({ heading, accessory, children, ...props }: PanelProps): ReactNode {
  return (
    <YStack
      gap="$md"
      padding="$lg"
      borderRadius="$lg"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$panel"
      {...props}
    >
      {heading !== undefined && (
        <XStack alignItems="center" justifyContent="space-between" gap="$sm">
          <HeadingText flexShrink={1}>{heading}</HeadingText>
          {accessory}
        </XStack>
      )}
      {children}
    </YStack>
  );
}
