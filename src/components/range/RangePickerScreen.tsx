import { Redirect, router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { LabelledFigure, FigureStrip } from '@/components/common/FigureStrip';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { ToolButton } from '@/components/common/ToolButton';
import { useHoldemInput } from '@/components/holdem/useHoldemInput';
import { countRangeCombos, getRangePercent } from '@/engine/holdem/ranges/rangeSize';
import { countSeatCombos } from '@/engine/holdem/scenario';
import { formatPercentPoints, formatSeatName } from '@/engine/text/holdemLabels';
import { formatInteger } from '@/engine/text/numbers';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useCalculator } from '@/hooks/useStores';

import { RangeGrid } from './RangeGrid';
import { SavedRangesTool } from './SavedRangesTool';
import { SaveRangeTool } from './SaveRangeTool';
import { TopPercentSlider } from './TopPercentSlider';
import { useRangeText } from './useRangeText';
import { useSeatRange, type RangeEditor } from './useSeatRange';

interface RangePickerProps {
  readonly seatIndex: number;
}

function RangePicker({ seatIndex }: RangePickerProps): ReactNode {
  const { input } = useHoldemInput();
  const { variant } = input;
  const undoHoldem = useCalculator((state) => state.undoHoldem);
  const { range, canUndo, editRange } = useSeatRange(seatIndex);
  const { text, isValid, shownError, changeText, finishTyping, discardText } = useRangeText(
    range,
    variant,
    editRange,
  );
  useDiscardConfirmation(!isValid);
  const liveComboCount = range.length === 0 ? 0 : countSeatCombos(input)[seatIndex];

  const handleEdit: RangeEditor = (edit, group) => {
    Keyboard.dismiss();
    discardText();
    editRange(edit, group);
  };

  function handleUndo(): void {
    discardText();
    // Invalid text never reached the range, so discarding it is the whole undo.
    if (isValid) undoHoldem();
  }

  function handleDone(): void {
    finishTyping();
    if (isValid) router.dismissTo('/equity');
  }

  return (
    <Screen
      title="Range Picker"
      subtitle={formatSeatName(seatIndex)}
      isDense
      isScrollable={false}
      actions={
        <Button label="Done" glyph="check" variant="primary" isCompact onPress={handleDone} />
      }
    >
      {/* iOS would take a rightward stroke on the grid for its swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <YStack flex={1} gap="$sm" paddingHorizontal="$md" paddingBottom="$xs">
        <TextField
          label="Range as text"
          placeholder="TT+, AQs+, KQo or 15%"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          value={text}
          error={shownError}
          onChangeText={changeText}
          onBlur={finishTyping}
        />
        <FigureStrip>
          <LabelledFigure
            label="Selected"
            value={formatPercentPoints(getRangePercent(range, variant))}
            color="goldBright"
          />
          <LabelledFigure label="Combos" value={formatInteger(countRangeCombos(range, variant))} />
          <LabelledFigure
            label="Live"
            spokenLabel="Live combos"
            value={formatInteger(liveComboCount)}
          />
        </FigureStrip>
        <RangeGrid range={range} variant={variant} onEdit={handleEdit} />
        <TopPercentSlider range={range} variant={variant} onEdit={handleEdit} />
        <XStack marginTop="auto">
          <ToolButton
            glyph="rotate-ccw"
            label="Undo"
            disabled={!canUndo && isValid}
            onPress={handleUndo}
          />
          <ToolButton
            glyph="trash-2"
            label="Clear"
            disabled={text === ''}
            onPress={() => handleEdit(() => [])}
          />
          <SaveRangeTool hands={range} disabled={range.length === 0 || !isValid} />
          <SavedRangesTool onChoose={(hands) => handleEdit(() => hands)} />
        </XStack>
      </YStack>
    </Screen>
  );
}

export function RangePickerScreen({ seatIndex }: RangePickerProps): ReactNode {
  const hasSeat = useCalculator((state) => seatIndex in state.holdem.present.seats);
  return hasSeat ? <RangePicker seatIndex={seatIndex} /> : <Redirect href="/equity" />;
}
