import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { BodyText } from '@/components/common/Typography';
import { createRound, type Round } from '@/engine/table/round';
import type { TableRequest } from '@/engine/table/tableRequest';
import type { TableView } from '@/engine/table/tableView';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { getDealerFeltHand, listPlayerFeltHands } from './feltHands';
import { describeFeltHand } from './HandLabel';
import { PlayArea } from './PlayArea';
import { ShoeRow } from './ShoeRow';
import { TableNotice } from './TableNotice';
import { getTablePrompt, type Notice } from './tableText';

interface TableFeltProps {
  readonly view: TableView;
  /** Null while cards are being dealt. */
  readonly request: TableRequest | null;
  readonly notice: Notice | null;
  readonly onPressNotice?: () => void;
  onHurry(): void;
}

/** The hand to play, or every hand once the round is over. */
function listSpokenHands(round: Round): string[] {
  return [getDealerFeltHand(round), ...listPlayerFeltHands(round)]
    .filter((hand) => hand.hasTurn || round.phase === 'finished')
    .map(describeFeltHand);
}

export function TableFelt({
  view,
  request,
  notice,
  onPressNotice,
  onHurry,
}: TableFeltProps): ReactNode {
  const { table, discardedRound } = view;
  const { preset, spotCount, helpLevel } = table.setup;
  const round = table.round ?? createRound(spotCount);
  const prompt = getTablePrompt(table, request);
  // One announcement, because on iOS a second one interrupts the first.
  useAnnouncement(
    request &&
      [notice?.title, notice?.detail, ...listSpokenHands(round), prompt].filter(Boolean).join('. '),
  );

  return (
    <FeltSurface
      flexGrow={1}
      padding="$sm"
      borderBottomLeftRadius={44}
      borderBottomRightRadius={44}
    >
      <ShoeRow view={view} />
      <PlayArea
        rules={preset}
        round={round}
        roundNumber={table.round ? table.roundCount : table.roundCount + 1}
        discardedRound={discardedRound}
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
          onPress={onHurry}
          style={StyleSheet.absoluteFill}
        />
      )}
    </FeltSurface>
  );
}
