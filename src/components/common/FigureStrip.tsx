import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled, XStack } from 'tamagui';

import { LINE_HEIGHT, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { Glyph } from './Glyph';
import { PlainFigureText } from './PlainFigureText';
import { Touchable } from './Touchable';
import { LabelText } from './Typography';

/** A row of `LabelledFigure`s. */
export const FigureStrip = styled(XStack, {
  borderRadius: '$md',
  borderWidth: 1,
  borderColor: '$border',
  backgroundColor: '$sheet',
  flexWrap: 'wrap',
  paddingHorizontal: '$xs',
});

interface FigureProps {
  readonly label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  readonly spokenLabel?: string;
  /** Null hides the value. */
  readonly value: string | null;
  readonly color?: ColorName;
  /**
   * Pass false in a strip that is sized by its content. On a phone, a child with `flexGrow`
   * stretches such a parent to all the space available.
   */
  readonly isFlexible?: boolean;
  readonly onPress?: () => void;
}

export function getSignColor(value: number): ColorName {
  if (value === 0) return 'neutral';
  return value > 0 ? 'positive' : 'negative';
}

export function LabelledFigure({
  label,
  spokenLabel = label,
  value,
  color = 'text',
  isFlexible = true,
  onPress,
}: FigureProps): ReactNode {
  const description = `${spokenLabel}: ${value ?? 'hidden'}`;
  const style = [styles.figure, isFlexible && styles.flexible];
  const content = (
    <>
      <LabelText textAlign="center" letterSpacing={0.3}>
        {label}
      </LabelText>
      {value === null ? (
        <View style={styles.hiddenValue}>
          <Glyph name={onPress ? 'eye' : 'eye-off'} color={onPress ? 'gold' : 'muted'} />
        </View>
      ) : (
        <PlainFigureText size="xl" color={color} value={value} />
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={description} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={description} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    minWidth: 56,
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingHorizontal: 3,
  },
  flexible: { flexGrow: 1 },
  hiddenValue: { height: LINE_HEIGHT.xl, justifyContent: 'center' },
});
