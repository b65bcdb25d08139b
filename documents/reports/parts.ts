/** What views are built from. */
import type {Day} from '@domain/days';
import {groupBy} from '@domain/groupBy';
import {plainAmount, type Paisa} from '@domain/money';
import {plainQuantity, type Quantity} from '@domain/quantity';
import type {Party} from '@domain/records';
import type {Wording} from '../wording';
import type {Cell, Listing, RankChart, ReportView, Tone} from './view';

export const MOST_BARS = 5;

/** Green above 0 and red below it. */
export function toneOf(amount: Paisa): Tone | undefined {
  if (amount === 0) return undefined;
  return amount > 0 ? 'good' : 'bad';
}

export function moneyCell({format}: Wording, amount: Paisa, tone?: Tone): Cell {
  if (amount === 0) return {text: '–', value: 0};
  return {
    text: format.amount(amount),
    value: Number(plainAmount(amount)),
    amount,
    tone,
  };
}

export function quantityCell(
  {format}: Wording,
  qty: Quantity,
  tone?: Tone,
): Cell {
  return {text: format.quantity(qty), value: Number(plainQuantity(qty)), tone};
}

export function dayCell({format}: Wording, day: Day): Cell {
  return {text: format.day(day), value: day};
}

export function figureColumns(...heads: string[]): Listing['columns'] {
  return heads.map(head => ({head, look: 'end'}));
}

export function onDay(
  {t, format}: Wording,
  day: Day,
): Pick<ReportView, 'period' | 'when'> {
  return {
    period: {from: day, to: day},
    when: t('paper.asOf', {day: format.fullDay(day)}),
  };
}

type Named = Pick<Party, 'name' | 'phone'>;

/** Names a party, with its number where another of the list has the same name. */
export function namerOf(
  {format}: Wording,
  parties: readonly Named[],
): (party: Named) => string {
  const namesakes = groupBy(parties, party => party.name);
  return ({name, phone}) =>
    phone && namesakes.get(name)?.length !== 1
      ? format.parts(name, format.phone(phone))
      : name;
}

export function rankChart(
  {format}: Wording,
  title: string,
  parts: {label: string; amount: Paisa; tone?: Tone}[],
): RankChart {
  const largest = Math.max(1, ...parts.map(part => part.amount));
  return {
    kind: 'ranks',
    title,
    bars: parts.map(({label, amount, tone}) => ({
      label,
      tone,
      share: amount / largest,
      figure: amount === 0 ? '–' : format.money(amount),
    })),
  };
}
