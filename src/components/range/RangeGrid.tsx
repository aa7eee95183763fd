import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  clampGridIndex,
  getNearestCell,
  isInCellCorner,
  listHandsOnLine,
  setHandsSelected,
  type GridPoint,
} from '@/engine/calculator/rangeStroke';
import type { DeckVariant } from '@/engine/cards/deck';
import {
  getGridPosition,
  getHandCodeAt,
  GRID_SIZE,
  HAND_CODES,
  type GridPosition,
} from '@/engine/holdem/ranges/handCodes';
import { isHandInDeck } from '@/engine/holdem/ranges/rangeSize';
import { useTapFeedback } from '@/hooks/useTapFeedback';
import { FONT_SIZE, SIZE } from '@/theme/metrics';

import { RangeCell } from './RangeCell';
import { DRAG_SURFACE_STYLE, useDragResponder, type DragPhase } from './useDragResponder';
import type { RangeEditor } from './useSeatRange';

const CODE_ROWS = Array.from({ length: GRID_SIZE }, (_, row) =>
  HAND_CODES.slice(row * GRID_SIZE, (row + 1) * GRID_SIZE),
);

/** The font size, as a fraction of the window's width, at which "AQo" fits its cell. */
const FONT_SIZE_FRACTION = 0.031;

const ARROW_OFFSETS: Readonly<Record<string, GridPosition | undefined>> = {
  ArrowUp: { row: -1, column: 0 },
  ArrowDown: { row: 1, column: 0 },
  ArrowLeft: { row: 0, column: -1 },
  ArrowRight: { row: 0, column: 1 },
};

interface Stroke {
  readonly group: symbol;
  /** Decided by the first cell: a stroke that starts on a selected hand deselects. */
  isSelecting?: boolean;
  lastCell: GridPosition;
}

interface RangeGridProps {
  readonly range: readonly string[];
  readonly variant: DeckVariant;
  readonly onEdit: RangeEditor;
}

export function RangeGrid({ range, variant, onEdit }: RangeGridProps): ReactNode {
  const playTapFeedback = useTapFeedback();
  const fontSize = Math.min(FONT_SIZE.sm, useWindowDimensions().width * FONT_SIZE_FRACTION);
  const strokeRef = useRef<Stroke | null>(null);
  const [focusedCode, setFocusedCode] = useState<string | null>(null);
  const selectedCodes = new Set(range);
  const tabStopCode = focusedCode ?? HAND_CODES[0];

  function handleDrag(point: GridPoint, phase: DragPhase): void {
    const cell = getNearestCell(point);
    if (phase === 'start') {
      strokeRef.current = { group: Symbol('stroke'), lastCell: cell };
      playTapFeedback();
      // A click moves the browser's focus to the cell.
      if (Platform.OS === 'web') setFocusedCode(getHandCodeAt(cell.row, cell.column));
    }
    const stroke = strokeRef.current;
    if (stroke === null || (phase === 'move' && isInCellCorner(point))) return;
    const hands = listHandsOnLine(stroke.lastCell, cell);
    stroke.lastCell = cell;
    onEdit((current) => {
      stroke.isSelecting = stroke.isSelecting ?? !current.includes(hands[0]);
      return setHandsSelected(current, hands, stroke.isSelecting);
    }, stroke.group);
  }

  function toggleHand(code: string): void {
    onEdit((current) => setHandsSelected(current, [code], !current.includes(code)));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const offset = ARROW_OFFSETS[event.key];
    if (offset) {
      event.preventDefault();
      const { row, column } = getGridPosition(tabStopCode);
      const code = getHandCodeAt(
        clampGridIndex(row + offset.row),
        clampGridIndex(column + offset.column),
      );
      setFocusedCode(code);
      if (!event.shiftKey) return;
      onEdit((current) => setHandsSelected(current, [code], current.includes(tabStopCode)));
    } else if (event.key === ' ' || event.key === 'Enter') {
      event.preventDefault();
      toggleHand(tabStopCode);
    }
  }

  const dragProps = useDragResponder(handleDrag);
  return (
    <View
      role="group"
      aria-label="Starting hands"
      {...dragProps}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      style={[styles.grid, DRAG_SURFACE_STYLE]}
    >
      {CODE_ROWS.map((codes) => (
        <View key={codes[0]} style={styles.row}>
          {codes.map((code) => (
            <RangeCell
              key={code}
              code={code}
              fontSize={fontSize}
              isSelected={selectedCodes.has(code)}
              isInDeck={isHandInDeck(code, variant)}
              isTabStop={code === tabStopCode}
              shouldFocus={code === focusedCode}
              onActivate={toggleHand}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, minHeight: GRID_SIZE * 13, maxHeight: SIZE.column, gap: 1 },
  row: { flex: 1, flexDirection: 'row', gap: 1 },
});
