import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Tag } from '@/components/common/Tag';
import { CaptionText } from '@/components/common/Typography';
import { ACTIONS } from '@/engine/blackjack/actions';
import { ACTION_CODES } from '@/engine/blackjack/chart';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';

export function ChartLegend({ hasSurrender }: { readonly hasSurrender: boolean }): ReactNode {
  const actions = ACTIONS.filter((action) => action !== 'surrender' || hasSurrender);
  return (
    <YStack gap="$sm">
      <XStack flexWrap="wrap" gap="$xs">
        {actions.map((action) => (
          <Tag
            key={action}
            label={`${ACTION_CODES[action]} · ${CHOICE_LABELS[action]}`}
            color={action}
            isFilled
          />
        ))}
      </XStack>
      <CaptionText size="xs">
        A second letter is the play when the first is not allowed: Dh is double, otherwise hit. Tap
        a cell to see why.
      </CaptionText>
    </YStack>
  );
}
