import type { GlyphName } from '@/components/common/Glyph';
import type { DrillKind } from '@/engine/drills/drillResult';

interface DrillDescription {
  readonly glyph: GlyphName;
  /** One line on what the drill trains. */
  readonly purpose: string;
  readonly instructions: string;
  /** Null draws a discard tray. */
  readonly pictureCardCodes: string | null;
}

export const DRILL_CATALOG: Readonly<Record<DrillKind, DrillDescription>> = {
  countdeck: {
    glyph: 'layers',
    pictureCardCodes: '4sKh8c2d',
    purpose: 'Keep the running count at speed',
    instructions:
      'Start at 0 and count each card. A few are held back, so you cannot guess the total.',
  },
  pairs: {
    glyph: 'copy',
    pictureCardCodes: '5hKs',
    purpose: 'Count two cards at a glance',
    instructions:
      'Start at 0 and count each pair as one figure: a high card and a low card cancel out.',
  },
  truecount: {
    glyph: 'divide',
    pictureCardCodes: null,
    purpose: 'Judge the decks left, then divide',
    instructions:
      'Judge the decks left from the discard tray, then turn a running count into a true count. Each step is graded on its own.',
  },
  chartquiz: {
    glyph: 'grid',
    pictureCardCodes: 'As7h',
    purpose: 'Make basic strategy a reflex',
    instructions:
      'Choose the chart’s play for each hand. A miss shows the right play and its cost.',
  },
  indexplays: {
    glyph: 'git-branch',
    pictureCardCodes: 'Td6c',
    purpose: 'Know when to leave the chart',
    instructions:
      'Some plays change once the true count reaches their index. Read the count, then choose.',
  },
  recall: {
    glyph: 'eye',
    pictureCardCodes: '9dJc3h',
    purpose: 'Stretch your memory for cards',
    instructions:
      'Watch a run of cards, then log their ranks in order. Each success adds a card, and two misses in a row end the drill.',
  },
  equityguess: {
    glyph: 'percent',
    pictureCardCodes: 'AhKh',
    purpose: 'Size up a Hold’em hand',
    instructions:
      'Guess your share of the pot if both hands go to the river. Within 5 points counts as right.',
  },
};

/** The drills in the order in which a beginner takes them. */
export const COURSE_SECTIONS: readonly { heading: string; kinds: readonly DrillKind[] }[] = [
  { heading: '1 · Keep the count', kinds: ['countdeck', 'pairs', 'truecount'] },
  { heading: '2 · Play the hand', kinds: ['chartquiz', 'indexplays'] },
  { heading: '3 · Go further', kinds: ['recall', 'equityguess'] },
];
