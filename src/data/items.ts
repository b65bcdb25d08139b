import type {Entry, Item} from '@domain/records';
import type {Stock} from '@domain/stock';
import type {Books} from './books';
import {findRecord, noLongerThere} from './records';

export interface StockedItem extends Item, Stock {
  nameKey: string;
}

async function readItems(
  books: Books,
  itemId?: string,
): Promise<StockedItem[]> {
  const all = books.db
    .selectFrom('items')
    .innerJoin('stockTotals', 'itemId', 'id')
    .select(['body', 'nameKey', 'qty', 'avgCost']);
  const rows = await (
    itemId ? all.where('id', '=', itemId) : all.orderBy('nameKey')
  ).execute();
  return rows.map(({body, nameKey, qty, avgCost}) =>
    Object.assign(JSON.parse(body), {nameKey, qty, avgCost}),
  );
}

/** Every item, by name, with its stock today. */
export function listItems(books: Books): Promise<StockedItem[]> {
  return readItems(books);
}

export async function readItem(
  books: Books,
  itemId: string,
): Promise<StockedItem> {
  const [item] = await readItems(books, itemId);
  if (!item) throw noLongerThere();
  return item;
}

export interface CountContext {
  /** The count, if it is already in the book. */
  entry?: Entry;
  item: Item;
}

/** What the form for a count needs to know. With no item given, it is the count's own. */
export async function readCountContext(
  books: Books,
  entryId: string,
  itemId?: string,
): Promise<CountContext> {
  const entry = await findRecord(books.db, 'entries', entryId);
  return {
    entry,
    item: await readItem(books, itemId ?? entry?.lines[0].itemId ?? ''),
  };
}
