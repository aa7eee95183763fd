import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { keypadStyles } from '@/components/common/keypadStyles';
import { Touchable } from '@/components/common/Touchable';
import { FigureText } from '@/components/common/Typography';
import type { DrillAnswer } from '@/engine/drills/drillResult';
import { palette } from '@/theme/palette';

/** Fixed, so that the tiles keep their height from one question to the next. */
const ROW_COUNT = 3;

interface AnswerTilesProps {
  readonly choices: readonly string[];
  /** Marks the given and the expected tile. */
  readonly answer: DrillAnswer | null;
  onChoose(choice: string): void;
}

export function AnswerTiles({ choices, answer, onChoose }: AnswerTilesProps): ReactNode {
  const getRowStart = (rowIndex: number): number =>
    Math.ceil((rowIndex * choices.length) / ROW_COUNT);

  return (
    <View role="group" aria-label="Answers" style={keypadStyles.keypad}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={keypadStyles.row}>
          {choices.slice(getRowStart(rowIndex), getRowStart(rowIndex + 1)).map((choice) => (
            <Touchable
              key={choice}
              aria-label={choice}
              onPress={() => onChoose(choice)}
              style={[
                keypadStyles.key,
                styles.tile,
                choice === answer?.given && styles.given,
                choice === answer?.expected && styles.expected,
              ]}
            >
              <FigureText size="xl">{choice}</FigureText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderColor: palette.gold, backgroundColor: palette.sheet },
  given: { borderWidth: 3, borderColor: palette.negative, backgroundColor: palette.negativeFaint },
  expected: {
    borderWidth: 3,
    borderColor: palette.positive,
    backgroundColor: palette.positiveFaint,
  },
});
