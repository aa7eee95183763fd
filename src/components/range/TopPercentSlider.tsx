import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { XStack } from 'tamagui';

import { GlyphButton } from '@/components/common/GlyphButton';
import { FigureText } from '@/components/common/Typography';
import { ShadedBar } from '@/components/equity/ShadedBar';
import type { DeckVariant } from '@/engine/cards/deck';
import { getRangePercent, getTopRange } from '@/engine/holdem/ranges/rangeSize';
import { clampValue } from '@/engine/math/arithmetic';
import { useFontScale } from '@/hooks/useFontScale';
import { RADIUS, SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DRAG_SURFACE_STYLE, useDragResponder } from './useDragResponder';
import type { RangeEditor } from './useSeatRange';

const LABEL_WIDTH = 70;
const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** By `KeyboardEvent.key` or accessibility action. */
const PERCENT_STEPS: Readonly<Record<string, number | undefined>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: 100,
  Home: -100,
};

interface TopPercentSliderProps {
  readonly range: readonly string[];
  readonly variant: DeckVariant;
  readonly onEdit: RangeEditor;
}

export function TopPercentSlider({ range, variant, onEdit }: TopPercentSliderProps): ReactNode {
  const fontScale = useFontScale();
  const dragGroup = useRef<symbol | undefined>(undefined);
  const [requestedPercent, setRequestedPercent] = useState(0);
  const isTopRange = (candidate: number): boolean =>
    getTopRange(candidate, variant).join() === range.join();
  // A range holds whole hands, so its size can round to a neighbour of the requested value.
  const percent = isTopRange(requestedPercent)
    ? requestedPercent
    : Math.round(getRangePercent(range, variant));

  function selectTopHands(value: number, group?: symbol): void {
    const nextPercent = clampValue(Math.round(value), 0, 100);
    setRequestedPercent(nextPercent);
    onEdit(() => getTopRange(nextPercent, variant), group);
  }

  function stepPercent(command: string): void {
    const step = PERCENT_STEPS[command];
    if (step !== undefined) selectTopHands(percent + step);
  }

  const dragProps = useDragResponder(({ x }, phase) => {
    if (phase === 'start') dragGroup.current = Symbol('slide');
    selectTopHands(x * 100, dragGroup.current);
  });

  return (
    <XStack alignItems="center">
      <FigureText size="sm" minWidth={LABEL_WIDTH * fontScale} color="$secondary">
        {range.length > 0 && isTopRange(percent) ? `Top ${percent}%` : 'Top %'}
      </FigureText>
      <GlyphButton
        glyph="minus"
        label="Fewer top hands"
        disabled={percent === 0}
        onPress={() => stepPercent('decrement')}
      />
      <View
        accessible
        role="slider"
        aria-label="Top per cent of hands"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        {...dragProps}
        {...(Platform.OS === 'web'
          ? { tabIndex: 0, onKeyDown: (event: KeyboardEvent) => stepPercent(event.key) }
          : {
              accessibilityActions: ACCESSIBILITY_ACTIONS,
              onAccessibilityAction: (event) => stepPercent(event.nativeEvent.actionName),
            })}
        style={[styles.slider, DRAG_SURFACE_STYLE]}
      >
        <ShadedBar fraction={percent / 100} />
        <View
          style={[styles.thumb, { left: `${percent}%`, marginLeft: (-THUMB_SIZE * percent) / 100 }]}
        />
      </View>
      <GlyphButton
        glyph="plus"
        label="More top hands"
        disabled={percent === 100}
        onPress={() => stepPercent('increment')}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: SIZE.touch, justifyContent: 'center', marginHorizontal: 8 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.goldBright,
  },
});
