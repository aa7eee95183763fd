import type { ReactNode } from 'react';

import { ActionButtons } from '@/components/blackjack/ActionButtons';
import { OfferButtons } from '@/components/blackjack/OfferButtons';
import { Button } from '@/components/common/Button';
import { ACTIONS } from '@/engine/blackjack/actions';
import type { Choice } from '@/engine/session/hand';
import { isChoiceRequest, type TableRequest } from '@/engine/table/tableRequest';
import { useKeyPress } from '@/hooks/useKeyPress';

const CONTINUE_BUTTONS = {
  deal: { label: 'Deal', glyph: 'layers' },
  shuffle: { label: 'Shuffle', glyph: 'shuffle' },
  countCheck: { label: 'Enter count', glyph: 'hash' },
} as const;

/** Yes and no, in the order of an offer's choices. */
const OFFER_KEYS = ['y', 'n'];

interface TableControlsProps {
  /** Null while cards are being dealt. */
  readonly request: TableRequest | null;
  readonly isEnabled: boolean;
  onChoose(choice: Choice): void;
  /** Answers a request that has no choices. */
  onContinue(): void;
  onSkipDelay(): void;
}

export function TableControls(props: TableControlsProps): ReactNode {
  const { request, isEnabled, onChoose, onContinue, onSkipDelay } = props;

  useKeyPress((key) => {
    if (isChoiceRequest(request)) {
      const isOfferKey = request.kind !== 'action' && OFFER_KEYS.includes(key);
      if (isOfferKey && isEnabled) onChoose(request.choices[OFFER_KEYS.indexOf(key)]);
      return isOfferKey;
    }
    if (key !== 'enter' && key !== ' ') return false;
    if (request === null) onSkipDelay();
    else if (isEnabled) onContinue();
    return true;
  });

  if (request === null || request.kind === 'action') {
    const legalActions = ACTIONS.filter((action) => isEnabled && request?.choices.includes(action));
    return <ActionButtons legalActions={legalActions} onChoose={onChoose} />;
  }
  if (!isChoiceRequest(request)) {
    return (
      <Button
        {...CONTINUE_BUTTONS[request.kind]}
        variant="primary"
        isCompact
        disabled={!isEnabled}
        onPress={onContinue}
      />
    );
  }
  return <OfferButtons choices={request.choices} disabled={!isEnabled} onChoose={onChoose} />;
}
