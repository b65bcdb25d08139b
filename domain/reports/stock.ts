import type {Day} from '../days';
import {sumOf} from '../decimals';
import type {Paisa} from '../money';
import type {Item} from '../records';
import {stockValue, type Stock} from '../stock';
import {compareText} from '../text';

export type ItemStock = Pick<Item, 'id' | 'name' | 'unit'> & Stock;
export type ValuedItem = ItemStock & {value: Paisa};

export interface StockReport {
  name: 'stock';
  day: Day;
  value: Paisa;
  /** Every item, the most valuable first. One that is below zero is worth nothing. */
  items: ValuedItem[];
}

/** From each item's stock at the end of the day. */
export function stockReport(
  day: Day,
  stocks: readonly ItemStock[],
): StockReport {
  const items = stocks
    .map(item => ({...item, value: stockValue(item)}))
    .sort((a, b) => b.value - a.value || compareText(a.id, b.id));
  return {name: 'stock', day, value: sumOf(items, item => item.value), items};
}
