import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { FeltSurface } from '@/components/cards/FeltSurface';
import { CaptionText, LabelText } from '@/components/common/Typography';
import { AREA_CAPACITIES } from '@/engine/calculator/holdemDraft';
import { formatQuantity } from '@/engine/text/numbers';

import { CardSlot, type DraftProps } from './CardSlot';

const STREET_LABELS = ['Flop', 'Flop', 'Flop', 'Turn', 'River'];

interface BoardEditorProps extends DraftProps {
  /** The number of the session's cards that are dead as well. */
  readonly loggedDeadCount: number;
}

/** The board and the dead cards. */
export function BoardEditor({ loggedDeadCount, ...slotProps }: BoardEditorProps): ReactNode {
  const { dead } = slotProps.draft;
  return (
    <FeltSurface padding="$xs" borderRadius="$md">
      <XStack>
        {STREET_LABELS.map((placeholder, cardIndex) => (
          <CardSlot
            key={cardIndex}
            {...slotProps}
            location={{ area: 'board', cardIndex }}
            placeholder={placeholder}
          />
        ))}
        <View flex={1} />
        {dead.length < AREA_CAPACITIES.dead && (
          <CardSlot
            {...slotProps}
            location={{ area: 'dead', cardIndex: dead.length }}
            placeholder="Dead"
          />
        )}
      </XStack>
      {dead.length > 0 && (
        <XStack flexWrap="wrap" alignItems="center" justifyContent="flex-end">
          <LabelText color="$secondary" paddingHorizontal="$xs">
            Dead
          </LabelText>
          {dead.map((_, cardIndex) => (
            <CardSlot key={cardIndex} {...slotProps} location={{ area: 'dead', cardIndex }} />
          ))}
        </XStack>
      )}
      {loggedDeadCount > 0 && (
        <CaptionText size="xs" textAlign="right" paddingHorizontal="$xs">
          {formatQuantity(loggedDeadCount, 'logged card is', 'logged cards are')} dead
        </CaptionText>
      )}
    </FeltSurface>
  );
}
