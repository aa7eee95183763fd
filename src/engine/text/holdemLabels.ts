import type { SuitedCard } from '../cards/card';
import type { EquityResult, Seat } from '../holdem/equity';
import { formatRange } from '../holdem/ranges/formatRange';
import { roundMarginPercent } from '../holdem/rounding';
import type { CardLocation } from '../holdem/validation';
import { describeCard } from './cardLabels';
import { formatPercent, formatQuantity } from './numbers';

export function formatSeatName(seatIndex: number): string {
  return `Seat ${seatIndex + 1}`;
}

export function describeLocation(location: CardLocation): string {
  const cardName = `card ${location.cardIndex + 1}`;
  if (location.area === 'seat') return `${formatSeatName(location.seatIndex)} ${cardName}`;
  return `${location.area === 'board' ? 'Board' : 'Dead'} ${cardName}`;
}

/** `percent` is in [0, 100]. */
export function formatPercentPoints(percent: number): string {
  return formatPercent(percent / 100);
}

export function describeCards(cards: readonly SuitedCard[]): string {
  return cards.map(describeCard).join(', ');
}

export function describeSeat({ cards, range }: Seat): string {
  return cards === null ? formatRange(range) : describeCards(cards);
}

export function formatMargin(margin: number): string {
  return `±${formatPercentPoints(roundMarginPercent(margin))}`;
}

/** Returns "Exact · 990 iterations" or "±0.3% · 20,000 iterations". */
export function describePrecision({ exact, iterations, margin }: EquityResult): string {
  return `${exact ? 'Exact' : formatMargin(margin)} · ${formatQuantity(iterations, 'iteration')}`;
}
