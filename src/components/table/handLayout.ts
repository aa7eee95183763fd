import { CARD_ASPECT_RATIO } from '@/components/cards/CardGraphic';
import { clampValue } from '@/engine/math/arithmetic';

// These lengths are in card widths.
/** The side of the top left square of a card that holds its rank and must stay uncovered. */
export const INDEX_SIZE = 0.5;
const MAX_ROW_STEP = 1.07;
const MAX_CASCADE_STEP = 0.3;
const LINE_STEP = 0.8;
const TAG_OVERHANG = 0.14;

const FRAME_PADDING = 4;
const LABEL_GAP = 3;
const TAG_INSET = 3;
const MAX_TAG_SIZE = { width: 28, height: 18 } as const;
/** A hand wraps onto another line only if its cards would be narrower than this. */
const LEGIBLE_CARD_WIDTH = 42;
/** The share of the felt's width that one card may fill. */
const MAX_CARD_SHARE = 0.3;
/** The share of its cell's width that a hand may fill when packed, and when spread out. */
const CELL_SHARES = { packed: 0.9, spread: 0.76 } as const;
const MAX_ARC_OFFSET = 14;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box extends Point, Size {}

interface CardLayout extends Point {
  /** The Hi-Lo tag, relative to the card. */
  readonly tag: Box;
}

export interface HandLayout {
  /** Encloses the cards and the label below them. */
  readonly frame: Box;
  readonly cardWidth: number;
  readonly cardLayouts: readonly CardLayout[];
}

/** `width` and `height` are those of the whole felt. */
export interface LayoutOptions extends Size {
  readonly labelHeight: number;
  readonly hasTags: boolean;
}

/** The cards of a hand, relative to their bounding box. */
interface Arrangement extends Size, Omit<HandLayout, 'frame'> {}

function getTagSize(cardWidth: number, availableWidth: number): Size {
  return {
    width: Math.min(availableWidth - 1, MAX_TAG_SIZE.width),
    height: Math.min(cardWidth * 0.36, MAX_TAG_SIZE.height),
  };
}

/** Left to right on `lineCount` lines, with each tag on the bottom edge of its card. */
function arrangeInLines(
  bounds: Size,
  cardCount: number,
  lineCount: number,
  { width: feltWidth, hasTags }: LayoutOptions,
): Arrangement {
  // At least two columns keep a hand still while its second card is dealt.
  const columnCount = Math.max(Math.ceil(cardCount / lineCount), 2);
  const lineHeight = CARD_ASPECT_RATIO + (hasTags ? TAG_OVERHANG : 0);
  const lineStep = hasTags ? lineHeight : LINE_STEP;
  const heightFactor = lineHeight + (Math.ceil(cardCount / columnCount) - 1) * lineStep;
  const cardWidth = Math.floor(
    Math.min(
      feltWidth * MAX_CARD_SHARE,
      (bounds.width * CELL_SHARES.packed) / (1 + (columnCount - 1) * INDEX_SIZE),
      bounds.height / heightFactor,
    ),
  );
  const stepX = clampValue(
    (bounds.width * CELL_SHARES.spread - cardWidth) / (columnCount - 1),
    cardWidth * INDEX_SIZE,
    cardWidth * MAX_ROW_STEP,
  );
  const tagSize = getTagSize(cardWidth, stepX);
  const tagOverhang = Math.min(cardWidth * TAG_OVERHANG, tagSize.height / 2);
  const tagY = cardWidth * CARD_ASPECT_RATIO + tagOverhang - tagSize.height;

  return {
    width: cardWidth + (columnCount - 1) * stepX,
    height: cardWidth * heightFactor,
    cardWidth,
    cardLayouts: Array.from({ length: cardCount }, (_, index) => {
      const columnIndex = index % columnCount;
      const isLastInLine = columnIndex === columnCount - 1 || index === cardCount - 1;
      const exposedWidth = isLastInLine ? cardWidth : Math.min(stepX, cardWidth);
      return {
        x: columnIndex * stepX,
        y: Math.floor(index / columnCount) * lineStep * cardWidth,
        tag: { ...tagSize, x: (exposedWidth - tagSize.width) / 2, y: tagY },
      };
    }),
  };
}

/** Diagonally downward, with each tag in the top right corner of its card. */
function arrangeInCascade(bounds: Size, cardCount: number, maxCardWidth: number): Arrangement {
  const stepCount = cardCount - 1;
  const heightFactor = CARD_ASPECT_RATIO + stepCount * INDEX_SIZE;
  const cardWidth = Math.floor(Math.min(maxCardWidth, bounds.height / heightFactor));
  const stepX = Math.min(
    (bounds.width * CELL_SHARES.packed - cardWidth) / stepCount,
    cardWidth * MAX_CASCADE_STEP,
  );
  const tagSize = getTagSize(cardWidth, cardWidth * (1 - INDEX_SIZE));
  const tag = { ...tagSize, x: cardWidth - tagSize.width - TAG_INSET, y: TAG_INSET };

  return {
    width: cardWidth + stepCount * stepX,
    height: cardWidth * heightFactor,
    cardWidth,
    cardLayouts: Array.from({ length: cardCount }, (_, index) => ({
      x: index * stepX,
      y: index * INDEX_SIZE * cardWidth,
      tag,
    })),
  };
}

/** Prefers one line, then a cascade if its cards are larger, then wrapped lines. */
function chooseArrangement(bounds: Size, cardCount: number, options: LayoutOptions): Arrangement {
  const line = arrangeInLines(bounds, cardCount, 1, options);
  if (cardCount <= 2) return line;
  const maxCardWidth = arrangeInLines(bounds, 2, 1, options).cardWidth;
  const cascade = arrangeInCascade(bounds, cardCount, maxCardWidth);
  return [2, 3]
    .map((lineCount) => arrangeInLines(bounds, cardCount, lineCount, options))
    .reduce(
      (best, wrapped) =>
        best.cardWidth < Math.min(wrapped.cardWidth, LEGIBLE_CARD_WIDTH) ? wrapped : best,
      cascade.cardWidth > line.cardWidth ? cascade : line,
    );
}

/** `arcPosition` from -1 to 1 moves the hand up or down, within the unused height of `cell`. */
export function layOutHand(
  cell: Box,
  cardCount: number,
  options: LayoutOptions,
  arcPosition = 0,
): HandLayout {
  const fixedHeight = 2 * FRAME_PADDING + LABEL_GAP + options.labelHeight;
  const bounds = { width: cell.width, height: cell.height - fixedHeight };
  // An empty hand is arranged as one card, which sizes its outline.
  const arrangement = chooseArrangement(bounds, Math.max(cardCount, 1), options);

  const height = arrangement.height + fixedHeight;
  const margin = (cell.height - height) / 2;
  const top = cell.y + margin + arcPosition * Math.min(margin, MAX_ARC_OFFSET);
  const left = cell.x + (cell.width - arrangement.width) / 2;
  return {
    frame: { x: cell.x, y: top, width: cell.width, height },
    cardWidth: arrangement.cardWidth,
    cardLayouts: arrangement.cardLayouts
      .slice(0, cardCount)
      .map(({ x, y, tag }) => ({ x: left + x, y: top + FRAME_PADDING + y, tag })),
  };
}
