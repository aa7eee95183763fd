import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { YStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Glyph } from '@/components/common/Glyph';
import { keypadStyles } from '@/components/common/keypadStyles';
import { Touchable } from '@/components/common/Touchable';
import { FigureText } from '@/components/common/Typography';
import { formatWithSign } from '@/engine/text/numbers';
import { useKeyPress } from '@/hooks/useKeyPress';

const MAX_DIGIT_COUNT = 3;

/** Named as a hardware keyboard reports them. */
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['-', '0', 'backspace'],
];
const KEY_LABELS: Readonly<Record<string, string>> = { '-': 'Minus', backspace: 'Delete digit' };

interface Entry {
  readonly digits: string;
  readonly isNegative: boolean;
}

function applyKey(entry: Entry, key: string): Entry {
  if (key === '-') return { ...entry, isNegative: !entry.isNegative };
  if (key !== 'backspace') {
    return { ...entry, digits: String(Number(entry.digits + key)).slice(0, MAX_DIGIT_COUNT) };
  }
  return { digits: entry.digits.slice(0, -1), isNegative: entry.isNegative && entry.digits !== '' };
}

interface NumberKeypadProps {
  /** Enters 0 to 100 instead. */
  readonly isPercent?: boolean;
  /** Digits can be entered, but not submitted yet. */
  readonly isBusy?: boolean;
  onSubmit(count: number): void;
}

/** Enters a signed integer. Phone number pads have no minus key. Change its `key` to clear it. */
export function NumberKeypad({ isPercent, isBusy, onSubmit }: NumberKeypadProps): ReactNode {
  const [entry, setEntry] = useState<Entry>({ digits: '', isNegative: false });
  const isEmpty = entry.digits === '';
  const count = entry.isNegative ? 0 - Number(entry.digits) : Number(entry.digits);
  const placeholder = entry.isNegative ? '−' : '?';
  const countText = isEmpty ? placeholder : formatWithSign(count);
  const canSubmit = !isEmpty && !isBusy;

  function pressKey(key: string): void {
    setEntry((current) => {
      const next = applyKey(current, key);
      return isPercent && (next.isNegative || Number(next.digits) > 100) ? current : next;
    });
  }

  useKeyPress((key) => {
    if (key === 'enter' && canSubmit) onSubmit(count);
    else if (KEY_ROWS.flat().includes(key)) pressKey(key);
    else return false;
    return true;
  });

  return (
    <YStack gap="$sm">
      <FigureText
        role="status"
        size="xxxl"
        textAlign="center"
        color={isEmpty ? '$muted' : '$goldBright'}
      >
        {isPercent ? `${entry.digits || placeholder}%` : countText}
      </FigureText>
      <View role="group" aria-label="Number pad" style={keypadStyles.keypad}>
        {KEY_ROWS.map((keys) => (
          <View key={keys[0]} style={keypadStyles.row}>
            {keys.map((key) => (
              <Touchable
                key={key}
                aria-label={KEY_LABELS[key] ?? key}
                disabled={isPercent && key === '-'}
                onPress={() => pressKey(key)}
                style={keypadStyles.key}
              >
                {key === 'backspace' ? (
                  <Glyph name="delete" color="text" />
                ) : (
                  <FigureText size="xl">{key === '-' ? '−' : key}</FigureText>
                )}
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <Button
        label="Submit"
        variant="primary"
        disabled={!canSubmit}
        onPress={() => onSubmit(count)}
      />
    </YStack>
  );
}
