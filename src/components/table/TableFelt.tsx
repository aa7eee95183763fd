import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { BodyText } from '@/components/common/Typography';
import { createRound } from '@/engine/table/round';
import type { TableRequest } from '@/engine/table/tableRequest';
import { findPeekResult, type TableView } from '@/engine/table/tableView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { describeFeltHand, getDealerFeltHand, listPlayerFeltHands } from './feltHands';
import { PlayArea } from './PlayArea';
import { ShoeRow } from './ShoeRow';
import { TableNotice } from './TableNotice';
import { getTablePrompt, type Notice } from './tableText';

const RAIL_WIDTH = 5;
const BOTTOM_RADIUS = 48;

interface TableFeltProps {
  readonly view: TableView;
  /** Null while cards are being dealt. */
  readonly request: TableRequest | null;
  readonly notice: Notice | null;
  readonly onPressNotice?: () => void;
  onSkipDelay(): void;
}

export function TableFelt({
  view,
  request,
  notice,
  onPressNotice,
  onSkipDelay,
}: TableFeltProps): ReactNode {
  const { table, discardedRound } = view;
  const { preset, spotCount, helpLevel } = table.setup;
  const round = table.round ?? createRound(spotCount);
  const prompt = getTablePrompt(table, request);
  const peekResult = findPeekResult(view);
  const isFinished = round.phase === 'finished';
  const spokenHands = [
    ...(isFinished || peekResult ? [getDealerFeltHand(round, peekResult)] : []),
    ...listPlayerFeltHands(round).filter((hand) => hand.hasTurn || isFinished),
  ].map(describeFeltHand);
  // One announcement, because on iOS a second one interrupts the first.
  useAnnouncement(
    request && [notice?.title, notice?.detail, ...spokenHands, prompt].filter(Boolean).join('. '),
  );

  return (
    <View style={styles.rail}>
      <FeltSurface
        flexGrow={1}
        padding="$sm"
        borderBottomLeftRadius={BOTTOM_RADIUS}
        borderBottomRightRadius={BOTTOM_RADIUS}
      >
        <ShoeRow view={view} />
        <PlayArea
          rules={preset}
          round={round}
          roundNumber={table.round ? table.roundCount : table.roundCount + 1}
          discardedRound={discardedRound}
          peekResult={peekResult}
          hasTags={helpLevel === 'guided'}
          isDealing={request === null}
          notice={notice && <TableNotice notice={notice} onPress={onPressNotice} />}
        />
        <BodyText
          role="status"
          marginTop="$xs"
          size="sm"
          textAlign="center"
          color={request ? '$text' : '$secondary'}
        >
          {prompt}
        </BodyText>
        {request === null && (
          <Pressable
            role="button"
            aria-label="Hurry the deal"
            onPress={onSkipDelay}
            style={StyleSheet.absoluteFill}
          />
        )}
      </FeltSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 1,
    marginHorizontal: -RAIL_WIDTH,
    padding: RAIL_WIDTH,
    borderRadius: RADIUS.lg + RAIL_WIDTH,
    borderBottomLeftRadius: BOTTOM_RADIUS + RAIL_WIDTH,
    borderBottomRightRadius: BOTTOM_RADIUS + RAIL_WIDTH,
    backgroundColor: palette.selected,
    boxShadow: `inset 0 0 4px ${palette.scrim}`,
  },
});
