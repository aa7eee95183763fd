import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import type { Choice } from '@/engine/session/hand';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';

interface OfferButtonsProps {
  readonly choices: readonly Choice[];
  readonly disabled: boolean;
  onChoose(choice: Choice): void;
}

/** Takes or declines insurance or early surrender. */
export function OfferButtons({ choices, disabled, onChoose }: OfferButtonsProps): ReactNode {
  return (
    <XStack gap="$sm">
      {choices.map((choice) => (
        <Button
          key={choice}
          label={CHOICE_LABELS[choice]}
          isCompact
          isFlexible
          disabled={disabled}
          onPress={() => onChoose(choice)}
        />
      ))}
    </XStack>
  );
}
