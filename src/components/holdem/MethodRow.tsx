import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { ChoiceTiles } from '@/components/common/ChoiceTiles';
import { addSeat } from '@/engine/calculator/holdemDraft';
import { MAX_SEATS, type EquityInput } from '@/engine/holdem/equity';
import {
  EQUITY_METHODS,
  listOfferedMethods,
  SAMPLE_SIZES,
  type EquityMethod,
} from '@/engine/holdem/methods';
import { formatInteger } from '@/engine/text/numbers';
import { useCalculator } from '@/hooks/useStores';

interface MethodRowProps {
  readonly input: EquityInput;
  readonly method: EquityMethod;
}

/** The button that adds a seat, and the choice of iterations. */
export function MethodRow({ input, method }: MethodRowProps): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);
  const setOptions = useCalculator((state) => state.setOptions);
  const offeredMethods = listOfferedMethods(input);

  return (
    <XStack gap="$sm" alignItems="flex-start">
      {input.seats.length < MAX_SEATS && (
        <Button
          label="Seat"
          aria-label="Add seat"
          glyph="plus"
          isCompact
          onPress={() => editHoldem(addSeat)}
        />
      )}
      <View flex={1}>
        <ChoiceTiles
          label="Iterations"
          isLabelHidden
          options={EQUITY_METHODS.map((value) => ({
            value,
            label: value === 'exact' ? 'Exact' : formatInteger(SAMPLE_SIZES[value]),
            disabled: !offeredMethods.includes(value),
          }))}
          value={method}
          onChange={(chosenMethod) => setOptions({ method: chosenMethod })}
        />
      </View>
    </XStack>
  );
}
