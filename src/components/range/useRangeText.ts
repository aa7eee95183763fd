import { useEffect, useState } from 'react';

import type { DeckVariant } from '@/engine/cards/deck';
import { formatRange } from '@/engine/holdem/ranges/formatRange';
import { parseRangeText } from '@/engine/holdem/ranges/rangeText';

import type { RangeEditor } from './useSeatRange';

/** Half-typed terms are invalid, so their message waits for a pause in typing. */
const ERROR_DELAY_MS = 900;

interface TypedText {
  readonly text: string;
  /** One run of typing is one undo step. */
  readonly group: symbol;
  readonly error?: string;
  readonly isErrorShown?: boolean;
}

interface RangeText {
  /** The user's own text while typing, and the short form of the range otherwise. */
  readonly text: string;
  readonly isValid: boolean;
  readonly shownError: string | undefined;
  changeText(text: string): void;
  /** Writes the short form back if the text is valid, and shows its error if not. */
  finishTyping(): void;
  discardText(): void;
}

export function useRangeText(
  range: readonly string[],
  variant: DeckVariant,
  editRange: RangeEditor,
): RangeText {
  const [typed, setTyped] = useState<TypedText | null>(null);

  useEffect(() => {
    if (!typed?.error || typed.isErrorShown) return undefined;
    const timer = setTimeout(() => setTyped({ ...typed, isErrorShown: true }), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function changeText(text: string): void {
    const group = typed?.group ?? Symbol('typing');
    const result = parseRangeText(text, variant);
    if (result.ok || result.cause === 'empty') {
      editRange(() => (result.ok ? result.hands : []), group);
      setTyped({ text, group });
    } else {
      setTyped({ text, group, error: result.message });
    }
  }

  return {
    text: typed?.text ?? formatRange(range),
    isValid: typed?.error === undefined,
    shownError: typed?.isErrorShown ? typed.error : undefined,
    changeText,
    finishTyping: () =>
      setTyped((current) => (current?.error ? { ...current, isErrorShown: true } : null)),
    discardText: () => setTyped(null),
  };
}
