import { layOutHand, type Box, type HandLayout, type LayoutOptions } from './handLayout';

const BAND_HEIGHT = { max: 76, share: 0.17 } as const;
const NOTICE_MARGIN = 2;
/** The height that the cards of all rows share on the smallest felt. */
const MIN_CARDS_HEIGHT = 156;
const MAX_COLUMN_COUNT = 4;
/** Height over width. From this ratio, four hands get larger cards on two rows than on one. */
const TALL_FELT_RATIO = 1.3;

/** The dealer's share of the height outside the band, for one, two and three rows of hands. */
const DEALER_SHARES = [0.47, 0.32, 0.25];

export interface FeltOptions extends LayoutOptions {
  /** The band grows to fit this, so that a notice with wrapped text covers no card. */
  readonly noticeHeight: number;
}

export interface FeltLayout {
  readonly dealer: HandLayout;
  /** The strip between the dealer and the spots. */
  readonly band: Box;
  readonly hands: readonly HandLayout[];
}

/** Below this height the felt scrolls instead of shrinking its cards. */
export function getMinFeltHeight(
  handCount: number,
  labelHeight: number,
  noticeHeight: number,
): number {
  const labelRowCount = 1 + Math.ceil(handCount / MAX_COLUMN_COUNT);
  return MIN_CARDS_HEIGHT + labelRowCount * labelHeight + noticeHeight + 2 * NOTICE_MARGIN;
}

/** Fits the dealer and up to twelve hands, in playing order, with the largest cards possible. */
export function layOutFelt(
  dealerCardCount: number,
  handCardCounts: readonly number[],
  options: FeltOptions,
): FeltLayout {
  const { width, height, noticeHeight } = options;
  const handCount = handCardCounts.length;
  const isTwoByTwo = handCount === MAX_COLUMN_COUNT && height >= width * TALL_FELT_RATIO;
  const rowCount = isTwoByTwo ? 2 : Math.ceil(handCount / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(handCount / rowCount);

  const preferredBandHeight =
    rowCount > 2 ? 0 : Math.min(height * BAND_HEIGHT.share, BAND_HEIGHT.max);
  const bandHeight = Math.max(preferredBandHeight, noticeHeight + 2 * NOTICE_MARGIN);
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
