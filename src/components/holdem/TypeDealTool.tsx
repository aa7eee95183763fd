import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { ToolButton } from '@/components/common/ToolButton';
import { formatDealTexts, parseDealTexts, type DealTexts } from '@/engine/calculator/dealText';
import { setDeal } from '@/engine/calculator/holdemDraft';
import type { DeckVariant } from '@/engine/cards/deck';
import type { HoldemDeal } from '@/engine/holdem/equity';
import { formatSeatName } from '@/engine/text/holdemLabels';
import { useCalculator } from '@/hooks/useStores';

const TRAILING_FIELDS = [
  { label: 'Board', placeholder: 'Such as Qs 10h 2d' },
  { label: 'Dead cards', placeholder: 'None' },
];

interface DealFormProps {
  readonly initialTexts: DealTexts;
  readonly variant: DeckVariant;
  onChange(texts: DealTexts): void;
  onSubmit(deal: HoldemDeal): void;
}

function DealForm({ initialTexts, variant, onChange, onSubmit }: DealFormProps): ReactNode {
  const [texts, setTexts] = useState(initialTexts);
  const [messages, setMessages] = useState<readonly (string | undefined)[]>([]);
  const seatFields = texts.slice(0, -TRAILING_FIELDS.length).map((_, seatIndex) => ({
    label: formatSeatName(seatIndex),
    placeholder: 'As Kh, or a range such as TT+, AQs+',
  }));

  function changeText(fieldIndex: number, text: string): void {
    const nextTexts = texts.map((old, index) => (index === fieldIndex ? text : old));
    setTexts(nextTexts);
    setMessages(messages.map((old, index) => (index === fieldIndex ? undefined : old)));
    onChange(nextTexts);
  }

  function submitTexts(): void {
    const result = parseDealTexts(texts, variant);
    if (result.ok) onSubmit(result.deal);
    else setMessages(result.messages);
  }

  return (
    <>
      {[...seatFields, ...TRAILING_FIELDS].map((field, fieldIndex) => (
        <TextField
          key={field.label}
          {...field}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          value={texts[fieldIndex]}
          error={messages[fieldIndex]}
          onChangeText={(text) => changeText(fieldIndex, text)}
          onSubmitEditing={submitTexts}
        />
      ))}
      <Button label="Use these cards" variant="primary" onPress={submitTexts} />
    </>
  );
}

interface TypeDealToolProps {
  readonly deal: HoldemDeal;
  readonly variant: DeckVariant;
}

export function TypeDealTool({ deal, variant }: TypeDealToolProps): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);
  const [isOpen, setIsOpen] = useState(false);
  // Closing the sheet keeps what was typed, until the deal is changed in another way.
  const [unsubmitted, setUnsubmitted] = useState<{ dealKey: string; texts: DealTexts } | null>(
    null,
  );
  const dealTexts = formatDealTexts(deal);
  const dealKey = JSON.stringify(dealTexts);

  function submitDeal(typedDeal: HoldemDeal): void {
    editHoldem((draft) => setDeal(draft, typedDeal));
    setUnsubmitted(null);
    setIsOpen(false);
  }

  return (
    <>
      <ToolButton glyph="type" label="Type" onPress={() => setIsOpen(true)} />
      <BottomSheet title="Type the cards" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DealForm
          key={dealKey}
          initialTexts={unsubmitted?.dealKey === dealKey ? unsubmitted.texts : dealTexts}
          variant={variant}
          onChange={(texts) => setUnsubmitted({ dealKey, texts })}
          onSubmit={submitDeal}
        />
      </BottomSheet>
    </>
  );
}
