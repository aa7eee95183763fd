import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { GlyphButton } from './GlyphButton';
import { goBack } from './navigation';
import { CaptionText, TitleText } from './Typography';

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A tab has a large title and no back button. */
  readonly isTab?: boolean;
  /** Narrows the gutters, for screens that are mostly controls. */
  readonly isDense?: boolean;
  readonly actions?: ReactNode;
  readonly onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab,
  isDense,
  actions,
  onBack = goBack,
}: ScreenHeaderProps): ReactNode {
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      minHeight={isDense ? 56 : 64}
      paddingHorizontal={isDense ? '$md' : '$gutter'}
    >
      {!isTab && <GlyphButton glyph="chevron-left" label="Back" onPress={onBack} />}
      <YStack flex={1} paddingLeft={isTab ? 0 : '$xs'}>
        <TitleText size={isTab ? 'xxl' : subtitle ? 'lg' : 'xl'} numberOfLines={2}>
          {title}
        </TitleText>
        {subtitle !== undefined && (
          <CaptionText size="xs" numberOfLines={1}>
            {subtitle}
          </CaptionText>
        )}
      </YStack>
      {actions}
    </XStack>
  );
}
