import type { ComponentType } from 'react';

import { EvFigure, RunningCountFigure, TagsFigure, TrueCountFigure } from './PrimerFigures';

interface PrimerPage {
  readonly title: string;
  readonly Illustration: ComponentType;
  readonly paragraphs: readonly string[];
}

export const PRIMER_PAGES: readonly PrimerPage[] = [
  {
    title: 'The Hi-Lo tags',
    Illustration: TagsFigure,
    paragraphs: [
      'Tens and aces favour the player. Low cards favour the dealer, who must draw to 17.',
      'So each card you see gets a tag: +1 for 2 to 6, 0 for 7 to 9, and −1 for tens, picture cards and aces. Suits do not matter.',
    ],
  },
  {
    title: 'The running count',
    Illustration: RunningCountFigure,
    paragraphs: [
      'Start at 0 after the shuffle and add the tag of every card you see. You remember one number, not the cards.',
      'Above 0, more low cards than high ones have gone, so the rest are rich in tens and aces.',
    ],
  },
  {
    title: 'The true count',
    Illustration: TrueCountFigure,
    paragraphs: [
      'Six extra high cards matter more in two decks than in five. Divide the running count by the decks left, and round down.',
      'Judge the decks from the discard tray. This one holds four of six, so two are left.',
    ],
  },
  {
    title: 'Expected value',
    Illustration: EvFigure,
    paragraphs: [
      'EV is what a play wins or loses on average, in bets. With 11 against a 6, doubling earns about twice as much as hitting.',
      'A mistake costs the gap between the best play and yours. It is an average over many hands: any one of them can still lose.',
    ],
  },
];
