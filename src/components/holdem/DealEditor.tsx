import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { isSameArea, type HoldemDraft } from '@/engine/calculator/holdemDraft';
import type { EquityInput, EquityResult } from '@/engine/holdem/equity';
import { roundSeatEquities } from '@/engine/holdem/rounding';
import { countSeatCombos } from '@/engine/holdem/scenario';
import type { InputProblem } from '@/engine/holdem/validation';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

import { BoardEditor } from './BoardEditor';
import { SeatRow } from './SeatRow';

/** The share of the window's height that stays above a row after scrolling to it. */
const SCROLL_MARGIN_FRACTION = 0.25;

interface ScrollTargetProps {
  readonly isActive: boolean;
  readonly scrollRef: RefObject<ScrollView | null>;
  readonly children: ReactNode;
}

/** Scrolls into view on becoming active. Its parent must start at the top of the content. */
function ScrollTarget({ isActive, scrollRef, children }: ScrollTargetProps): ReactNode {
  const margin = useWindowDimensions().height * SCROLL_MARGIN_FRACTION;
  const animated = !useIsMotionReduced();
  const [top, setTop] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive || top === null) return;
    scrollRef.current?.scrollTo({ y: Math.max(0, top - margin), animated });
  }, [isActive, top, margin, animated, scrollRef]);

  return <View onLayout={(event) => setTop(event.nativeEvent.layout.y)}>{children}</View>;
}

interface DealEditorProps extends Pick<ScrollTargetProps, 'scrollRef'> {
  readonly draft: HoldemDraft;
  readonly input: EquityInput;
  readonly errors: readonly InputProblem[];
  readonly result: EquityResult | null;
}

export function DealEditor({
  draft,
  input,
  errors,
  result,
  scrollRef,
}: DealEditorProps): ReactNode {
  const { cursor } = draft;
  const percentages = result && roundSeatEquities(result.perSeat);
  const comboCounts = countSeatCombos(input);

  return (
    <>
      <ScrollTarget isActive={cursor !== null && cursor.area !== 'seat'} scrollRef={scrollRef}>
        <BoardEditor
          draft={draft}
          errors={errors}
          loggedDeadCount={input.dead.length - draft.dead.length}
        />
      </ScrollTarget>
      {draft.seats.map((_, seatIndex) => (
        <ScrollTarget
          key={seatIndex}
          isActive={cursor !== null && isSameArea(cursor, { area: 'seat', seatIndex })}
          scrollRef={scrollRef}
        >
          <SeatRow
            draft={draft}
            errors={errors}
            seatIndex={seatIndex}
            comboCount={comboCounts[seatIndex]}
            percentages={percentages?.[seatIndex]}
          />
        </ScrollTarget>
      ))}
    </>
  );
}
