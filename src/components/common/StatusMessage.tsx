import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { View, YStack } from 'tamagui';

import { palette } from '@/theme/palette';

import { Glyph, type GlyphName } from './Glyph';
import { BodyText, CaptionText, TitleText } from './Typography';

interface StatusMessageProps {
  /** An icon's name, or a drawing. */
  readonly picture: GlyphName | Exclude<ReactNode, string>;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

/** An empty or error state that fills the free space. */
export function StatusMessage({
  picture,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$sm" padding="$lg">
      {typeof picture === 'string' ? (
        <View padding="$gutter" borderRadius="$pill" backgroundColor="$goldFaint">
          <Glyph name={picture as GlyphName} size={32} />
        </View>
      ) : (
        picture
      )}
      <TitleText textAlign="center" marginTop="$sm">
        {title}
      </TitleText>
      <BodyText color="$secondary" textAlign="center" maxWidth={360}>
        {message}
      </BodyText>
      {children && (
        <YStack width="100%" maxWidth={360} gap="$sm" marginTop="$md">
          {children}
        </YStack>
      )}
    </YStack>
  );
}

export function BusyMessage({ message }: { readonly message: string }): ReactNode {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$md" padding="$xl">
      <ActivityIndicator color={palette.gold} aria-label={message} />
      <CaptionText textAlign="center">{message}</CaptionText>
    </YStack>
  );
}
