import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Glyph } from './Glyph';
import { CaptionText } from './Typography';

/** An announced message beside the input that caused it. */
export function ErrorText({ message }: { readonly message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <XStack role="alert" gap={6}>
      <View paddingTop={2}>
        <Glyph name="alert-circle" size={16} color="negative" />
      </View>
      <CaptionText flex={1} color="$negative">
        {message}
      </CaptionText>
    </XStack>
  );
}
