import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { CardRow } from '@/components/cards/CardRow';
import { FeltSurface } from '@/components/cards/FeltSurface';
import { Touchable } from '@/components/common/Touchable';
import { BodyText, CaptionText } from '@/components/common/Typography';
import { parseCardCodes } from '@/engine/cards/card';

const ONE_CARD_PER_TAG = parseCardCodes('5h8cKd');

export function PrimerBanner(): ReactNode {
  return (
    <Touchable
      aria-label="New to counting? Read the two-minute primer"
      onPress={() => router.navigate('/primer')}
    >
      <FeltSurface flexDirection="row" alignItems="center" gap="$md" padding="$lg">
        <YStack flex={1} gap={2}>
          <BodyText fontFamily="$title" size="lg">
            New to counting?
          </BodyText>
          <CaptionText color="$goldBright">Read the two-minute primer</CaptionText>
        </YStack>
        <CardRow cards={ONE_CARD_PER_TAG} cardWidth={30} hasTags flexShrink={0} />
      </FeltSurface>
    </Touchable>
  );
}
