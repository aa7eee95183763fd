import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { keypadStyles } from '@/components/common/keypadStyles';
import { Touchable } from '@/components/common/Touchable';
import { StrongText } from '@/components/common/Typography';
import { ACTIONS, type Action } from '@/engine/blackjack/actions';
import { CHOICE_LABELS } from '@/engine/text/blackjackLabels';
import { useKeyPress } from '@/hooks/useKeyPress';
import { RADIUS, SIZE } from '@/theme/metrics';
import { palette } from '@/theme/palette';

/** The letters of the strategy chart. */
const ACTIONS_BY_KEY: Readonly<Record<string, Action>> = {
  h: 'hit',
  s: 'stand',
  d: 'double',
  p: 'split',
  r: 'surrender',
};

interface ActionButtonsProps {
  /** The other actions stay in place, disabled. */
  readonly legalActions: readonly Action[];
  /** Pass false where H, S and D type suits. */
  readonly hasShortcuts?: boolean;
  onChoose(action: Action): void;
}

interface ActionKeyProps extends Pick<ActionButtonsProps, 'onChoose'> {
  readonly action: Action;
  readonly isLegal: boolean;
}

const ActionKey = memo(function ActionKey({ action, isLegal, onChoose }: ActionKeyProps) {
  return (
    <Touchable
      aria-label={CHOICE_LABELS[action]}
      disabled={!isLegal}
      onPress={() => onChoose(action)}
      style={[
        styles.button,
        { borderColor: palette[action] },
        isLegal && { backgroundColor: palette[action] },
      ]}
    >
      <StrongText size="sm" color={isLegal ? '$onGold' : `$${action}`}>
        {CHOICE_LABELS[action]}
      </StrongText>
    </Touchable>
  );
});

export function ActionButtons({
  legalActions,
  hasShortcuts = true,
  onChoose,
}: ActionButtonsProps): ReactNode {
  useKeyPress((key) => {
    const isHandled = hasShortcuts && legalActions.includes(ACTIONS_BY_KEY[key]);
    if (isHandled) onChoose(ACTIONS_BY_KEY[key]);
    return isHandled;
  });

  return (
    <View role="group" aria-label="Actions" style={[keypadStyles.row, styles.row]}>
      {ACTIONS.map((action) => (
        <ActionKey
          key={action}
          action={action}
          isLegal={legalActions.includes(action)}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
