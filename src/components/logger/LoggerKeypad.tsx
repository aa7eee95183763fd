import type { ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';

import { ExactCardKeypad } from '@/components/cards/ExactCardKeypad';
import { RankKeypad } from '@/components/cards/RankKeypad';
import { RANKS, type Card } from '@/engine/cards/card';
import { countUnseenCopies } from '@/engine/session/sessionState';
import { useActiveSession } from '@/hooks/useStores';

interface LoggerKeypadProps {
  onPressCard(card: Card): void;
}

function SessionRankKeypad({ onPressCard }: LoggerKeypadProps): ReactNode {
  const exhaustedRanks = useActiveSession(
    useShallow(({ active }) => RANKS.filter((rank) => active?.state.unseen[rank] === 0)),
  );
  return (
    <RankKeypad
      exhaustedRanks={exhaustedRanks}
      onPressRank={(rank) => onPressCard({ rank, suit: null })}
    />
  );
}

function SessionCardKeypad({ onPressCard }: LoggerKeypadProps): ReactNode {
  const active = useActiveSession((state) => state.active);
  if (!active) return null;
  return (
    <ExactCardKeypad
      isCardExhausted={(card) =>
        countUnseenCopies(active.state, active.session.presetSnapshot, card) === 0
      }
      onPressCard={onPressCard}
    />
  );
}

/** The keypad of the active session: 13 ranks, or 52 cards in exact-card mode. */
export function LoggerKeypad({ onPressCard }: LoggerKeypadProps): ReactNode {
  const isExactCards = useActiveSession((state) => state.active?.session.isExactCards);
  const Keypad = isExactCards ? SessionCardKeypad : SessionRankKeypad;
  return <Keypad onPressCard={onPressCard} />;
}
