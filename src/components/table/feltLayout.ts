import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';

/** In card widths. The index of a card fits in the part that the next card leaves uncovered. */
const CARD_STEP = { min: 0.5, max: 1.07 } as const;
const LINE_STEP = 0.8;
export const TAG_OVERHANG = 0.14;

const FRAME_PADDING = 3;
const LABEL_GAP = 3;
const MAX_CARD_WIDTH = 96;
/** A hand wraps onto another line only if its cards would be narrower than this. */
const LEGIBLE_CARD_WIDTH = 42;
/** The share of its cell's width that a hand may fill when packed, and when spread out. */
const CELL_SHARES = { packed: 0.9, spread: 0.76 } as const;
const MAX_ARC_OFFSET = 14;
const BAND_HEIGHT = { min: 48, max: 76, share: 0.17 } as const;

/** The dealer's share of the height outside the band, for one, two and three rows of hands. */
const DEALER_SHARES = [0.47, 0.32, 0.25];

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box extends Point, Size {}

export interface HandLayout {
  /** Encloses the cards and the label below them. */
  readonly frame: Box;
  readonly cardWidth: number;
  /** The width of a card that the next card leaves uncovered. */
  readonly exposedWidth: number;
  readonly cardPositions: readonly Point[];
}

export interface FeltLayout {
  readonly dealer: HandLayout;
  /** The strip between the dealer and the spots. */
  readonly band: Box;
  readonly hands: readonly HandLayout[];
}

export interface LayoutOptions extends Size {
  readonly labelHeight: number;
  readonly hasTags: boolean;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** `arcPosition` from -1 to 1 moves the hand up or down, within the room that `cell` has spare. */
function layOutHand(
  cell: Box,
  cardCount: number,
  { labelHeight, hasTags }: LayoutOptions,
  arcPosition = 0,
): HandLayout {
  // Room for two cards keeps a hand still while its second card is dealt.
  const slotCount = Math.max(cardCount, 2);
  const cardHeight = CARD_ASPECT_RATIO + (hasTags ? TAG_OVERHANG : 0);
  const lineStep = hasTags ? cardHeight : LINE_STEP;
  const fixedHeight = 2 * FRAME_PADDING + LABEL_GAP + labelHeight;

  const candidates = [1, 2, 3].map((lineCount) => {
    const columnCount = Math.max(Math.ceil(slotCount / lineCount), 2);
    const heightFactor = cardHeight + (Math.ceil(slotCount / columnCount) - 1) * lineStep;
    const cardWidth = Math.min(
      MAX_CARD_WIDTH,
      (cell.width * CELL_SHARES.packed) / (1 + (columnCount - 1) * CARD_STEP.min),
      (cell.height - fixedHeight) / heightFactor,
    );
    return { columnCount, heightFactor, cardWidth: Math.floor(cardWidth) };
  });
  const { columnCount, heightFactor, cardWidth } = candidates.reduce((best, other) =>
    best.cardWidth < Math.min(other.cardWidth, LEGIBLE_CARD_WIDTH) ? other : best,
  );
  const cardStep = clampValue(
    (cell.width * CELL_SHARES.spread - cardWidth) / (columnCount - 1),
    cardWidth * CARD_STEP.min,
    cardWidth * CARD_STEP.max,
  );

  const height = cardWidth * heightFactor + fixedHeight;
  const margin = (cell.height - height) / 2;
  const top = cell.y + margin + arcPosition * Math.min(margin, MAX_ARC_OFFSET);
  const left = cell.x + (cell.width - cardWidth - (columnCount - 1) * cardStep) / 2;
  return {
    frame: { x: cell.x, y: top, width: cell.width, height },
    cardWidth,
    exposedWidth: Math.min(cardStep, cardWidth),
    cardPositions: Array.from({ length: cardCount }, (_, index) => ({
      x: left + (index % columnCount) * cardStep,
      y: top + FRAME_PADDING + Math.floor(index / columnCount) * lineStep * cardWidth,
    })),
  };
}

/** Fits the dealer and up to twelve hands, in playing order, with the largest cards possible. */
export function layOutFelt(
  dealerCardCount: number,
  handCardCounts: readonly number[],
  options: LayoutOptions,
): FeltLayout {
  const { width, height } = options;
  const handCount = handCardCounts.length;
  const rowCount = handCount <= 3 ? 1 : Math.max(Math.ceil(handCount / 4), 2);
  const columnCount = Math.ceil(handCount / rowCount);

  const { min, max, share } = BAND_HEIGHT;
  const bandHeight = rowCount > 2 ? min : clampValue(height * share, min, max);
  const dealerHeight = (height - bandHeight) * DEALER_SHARES[rowCount - 1];
  const cellWidth = width / columnCount;
  const cellHeight = (height - bandHeight - dealerHeight) / rowCount;

  return {
    dealer: layOutHand({ x: 0, y: 0, width, height: dealerHeight }, dealerCardCount, options),
    band: { x: 0, y: dealerHeight, width, height: bandHeight },
    hands: handCardCounts.map((cardCount, handIndex) => {
      const rowIndex = Math.floor(handIndex / columnCount);
      const emptyCellCount = Math.max((rowIndex + 1) * columnCount - handCount, 0);
      const cell = {
        x: ((handIndex % columnCount) + emptyCellCount / 2) * cellWidth,
        y: dealerHeight + bandHeight + rowIndex * cellHeight,
        width: cellWidth,
        height: cellHeight,
      };
      return layOutHand(cell, cardCount, options, handCount === 3 ? [-1, 1, -1][handIndex] : 0);
    }),
  };
}
