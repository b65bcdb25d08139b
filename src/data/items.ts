import type {Item} from '@domain/records';
import type {Stock} from '@domain/stock';
import type {Books} from './books';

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
  if (!item) throw new Error('No such item');
  return item;
}
