import type { Page } from '@playwright/test';
import { cardCode, evaluateCardCodes } from 'phe';

import { getPublishedPlay, PUBLISHED_INDEX_ROWS } from '../../fixtures/publishedIndices';
import { ACTION_LABELS, SIX_DECK_CHART } from './publishedStrategy';

// Answers are worked out from the screen with published tables and another evaluator, never src/.

/** Turns "King of spades" into "Ks". */
export function parseCardName(cardName: string) {
  const [rankName, suitName] = cardName.split(' of ');
  return (rankName === '10' ? 'T' : rankName[0]) + suitName[0];
}

async function readCards(page: Page, groupName: string) {
  const cards = page.getByRole('group', { name: groupName }).getByRole('img', { name: / of / });
  return (await cards.evaluateAll((elements) => elements.map((card) => card.ariaLabel!))).map(
    parseCardName,
  );
}

export async function readFigure(page: Page, label: string) {
  const description = await page.getByLabel(`${label}: `).getAttribute('aria-label');
  return Number(description!.split(': ')[1].replace('−', '-'));
}

async function readHand(page: Page) {
  const codes = [...(await readCards(page, 'Dealer')), ...(await readCards(page, 'Your hand'))];
  const [upRank, ...ranks] = codes.map((code) => code[0].replace(/[JQK]/, 'T'));
  const hardTotal = ranks.reduce((sum, rank) => sum + 'A23456789T'.indexOf(rank) + 1, 0);
  const isSoft = ranks.includes('A') && hardTotal <= 11;
  const isPair = ranks.length === 2 && ranks[0] === ranks[1];
  return { upRank, ranks, isSoft, isPair, total: String(isSoft ? hardTotal + 10 : hardTotal) };
}

export async function findChartPlay(page: Page) {
  const { upRank, ranks, isSoft, isPair, total } = await readHand(page);
  const rows: Record<string, string> = SIX_DECK_CHART[isPair ? 'pairs' : isSoft ? 'soft' : 'hard'];
  const code = rows[isPair ? ranks[0] : total].split(' ')['23456789TA'.indexOf(upRank)];
  return ACTION_LABELS[code.at(ranks.length === 2 ? 0 : -1)!.toUpperCase()];
}

export async function findIndexPlay(page: Page, dealerRule: 's17' | 'h17') {
  const { upRank, isPair, total } = await readHand(page);
  const isInsurance = await page.getByText('Do you take insurance?').isVisible();
  const canSurrender = await page
    .getByRole('button', { name: 'Surrender', disabled: false })
    .isVisible();
  const hand = isInsurance ? 'insurance' : isPair ? 'TT' : total;
  const indexRow = PUBLISHED_INDEX_ROWS.find(
    (row) => row.hand === hand && row.up === upRank && (row.play === 'surrender') === canSurrender,
  )!;
  return getPublishedPlay(indexRow, dealerRule, await readFigure(page, 'True count'));
}

/** To the nearest half deck. */
export async function estimateDecksLeft(page: Page) {
  const description = await page
    .getByRole('img', { name: 'Discard tray' })
    .getAttribute('aria-label');
  const dealtFraction = Number(/\d+/.exec(description!)![0]) / 100;
  return Math.round((await readFigure(page, 'Decks in all')) * (1 - dealtFraction) * 2) / 2;
}

function encodeCards(codes: string[]) {
  return codes.map(([rank, suit]) => cardCode(rank, suit));
}

/** Enumerates every completion of the board. Returns a percentage. */
export async function calculateShownEquity(page: Page) {
  const groups = await Promise.all(
    ['Your hand', 'Opponent', 'Board'].map((name) => readCards(page, name)),
  );
  const deck = [...'23456789TJQKA'].flatMap((rank) => [...'shdc'].map((suit) => rank + suit));
  const unseen = encodeCards(deck.filter((code) => !groups.flat().includes(code)));
  const [player, opponent, shownBoard] = groups.map(encodeCards);

  function listPotShares(board: number[], firstIndex: number): number[] {
    if (board.length < 5) {
      return unseen
        .slice(firstIndex)
        .flatMap((card, offset) => listPotShares([...board, card], firstIndex + offset + 1));
    }
    // phe gives the stronger hand the lower score.
    const margin =
      evaluateCardCodes([...opponent, ...board]) - evaluateCardCodes([...player, ...board]);
    return [(Math.sign(margin) + 1) / 2];
  }

  const shares = listPotShares(shownBoard, 0);
  return (100 * shares.reduce((sum, share) => sum + share, 0)) / shares.length;
}
