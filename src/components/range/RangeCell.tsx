import { memo, useEffect, useRef } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { DISABLED_STYLE } from '@/components/common/Touchable';
import { parseHandCode } from '@/engine/holdem/ranges/handCodes';
import { FONT_FAMILY } from '@/theme/fonts';
import { palette } from '@/theme/palette';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface RangeCellProps {
  readonly code: string;
  readonly fontSize: number;
  readonly isSelected: boolean;
  readonly isInDeck: boolean;
  /** The grid's one tab stop. */
  readonly isTabStop: boolean;
  /** Takes the keyboard focus on becoming true. */
  readonly shouldFocus: boolean;
  /** Called by screen readers. Touches and keys are handled by the grid. */
  onActivate(code: string): void;
}

export const RangeCell = memo(function RangeCell({
  code,
  fontSize,
  isSelected,
  isInDeck,
  isTabStop,
  shouldFocus,
  onActivate,
}: RangeCellProps) {
  const cellRef = useRef<View>(null);
  const { shape } = parseHandCode(code);

  useEffect(() => {
    if (shouldFocus) cellRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View
      ref={cellRef}
      accessible
      role="checkbox"
      aria-label={code}
      aria-checked={isSelected}
      {...(Platform.OS === 'web'
        ? { tabIndex: isTabStop ? 0 : -1 }
        : {
            accessibilityActions: ACCESSIBILITY_ACTIONS,
            onAccessibilityAction: () => onActivate(code),
          })}
      style={[
        styles.cell,
        isSelected ? selectedStyles[shape] : styles[shape],
        !isInDeck && DISABLED_STYLE,
      ]}
    >
      {isInDeck && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={[styles.code, { fontSize }, isSelected && styles.selectedCode]}
        >
          {code}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 3 },
  pair: { backgroundColor: palette.selected },
  suited: { backgroundColor: palette.track },
  offsuit: { backgroundColor: palette.panel },
  code: { color: palette.secondary, fontFamily: FONT_FAMILY.strong, letterSpacing: -0.3 },
  selectedCode: { color: palette.onGold },
});

const selectedStyles = StyleSheet.create({
  pair: { backgroundColor: palette.text },
  suited: { backgroundColor: palette.goldBright },
  offsuit: { backgroundColor: palette.gold },
});
