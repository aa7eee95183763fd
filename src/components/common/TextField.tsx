import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { YStack } from 'tamagui';

import { FONT_FAMILY } from '@/theme/fonts';
import { FONT_SIZE, MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { ErrorText } from './ErrorText';
import { CaptionText } from './Typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  readonly label: string;
  readonly hint?: string;
  /** Replaces `hint`. */
  readonly error?: string;
}

export function TextField({ label, hint, error, onBlur, ...props }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <YStack gap="$xs">
      <CaptionText>{label}</CaptionText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        selectionColor={palette.gold}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <CaptionText size="xs" color="$muted">
          {hint}
        </CaptionText>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.track,
    color: palette.text,
    fontFamily: FONT_FAMILY.body,
    fontSize: FONT_SIZE.md,
  },
  multiline: { minHeight: 2 * SIZE.touch, textAlignVertical: 'top' },
  focused: { borderColor: palette.gold, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: palette.negative },
});
