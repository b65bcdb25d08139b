import type {Day} from '@domain/days';
import {EARLIEST_DAY} from '@domain/limits';
import type {Quantity} from '@domain/quantity';
import type {NamedEntry} from '@domain/records';
import {
  openingStock,
  stockSteps,
  type Stock,
  type StockMovement,
} from '@domain/stock';
import type {Books} from './books';
import {
  ENTRIES_IN_PAGE,
  withNames,
  type EntryPlace,
  type Page,
} from './entries';
import {readRecord} from './records';
import {anyOf} from './sql';
import type {Db} from './tables';

export interface StockHistoryRow {
  /** Null for the opening stock. */
  entry: NamedEntry | null;
  lineNo: number;
  change: Quantity;
  /** The stock after this row. */
  qty: Quantity;
}

/** An item's stock as a day began. */
async function readStockBefore(
  db: Db,
  itemId: string,
  day: Day,
): Promise<Stock> {
  const lastClosing = await db
    .selectFrom('stockDays')
    .select(['qty', 'avgCost'])
    .where('itemId', '=', itemId)
    .where('date', '<', day)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastClosing ?? openingStock(await readRecord(db, 'items', itemId));
}

/**
 * A page of an item's movements, latest first. A page holds whole days, and is replayed
 * from the closing stock of the day before them, so a long history costs nothing.
 */
export function readStockHistory(
  books: Books,
  itemId: string,
  beforeDay?: Day,
): Promise<Page<StockHistoryRow, Day>> {
  return books.db.connection().execute(async db => {
    const ofItem = db
      .selectFrom('stockMoves')
      .selectAll()
      .where('itemId', '=', itemId);
    const unread = beforeDay ? ofItem.where('date', '<', beforeDay) : ofItem;
    const last = await unread
      .orderBy('date', 'desc')
      .limit(1)
      .offset(ENTRIES_IN_PAGE - 1)
      .executeTakeFirst();
    const firstDay = last?.date ?? EARLIEST_DAY;

    const moves = await unread.where('date', '>=', firstDay).execute();
    const start = await readStockBefore(db, itemId, firstDay);
    const entries = await withNames(
      db
        .selectFrom('entries')
        .where('id', 'in', anyOf(moves.map(move => move.id))),
    );
    const entryById = new Map(entries.map(entry => [entry.id, entry]));

    const rows = stockSteps(start, moves, books.timeZone)
      .map(({move, before, after}) => ({
        entry: entryById.get(move.id) ?? null,
        lineNo: move.lineNo,
        change: after - before,
        qty: after,
      }))
      .reverse();
    if (!last && start.qty > 0)
      rows.push({entry: null, lineNo: 0, change: start.qty, qty: start.qty});
    return {rows, next: last ? firstDay : null};
  });
}

/** What the book has of an item just before a count, whether or not that count is saved yet. */
export function readQtyBeforeCount(
  books: Books,
  itemId: string,
  {id, date, createdAt}: EntryPlace,
): Promise<Quantity> {
  return books.db.connection().execute(async db => {
    const others = await db
      .selectFrom('stockMoves')
      .selectAll()
      .where('itemId', '=', itemId)
      .where('date', '=', date)
      .where('id', '!=', id)
      .execute();
    const count: StockMovement = {
      itemId,
      id,
      date,
      createdAt,
      lineNo: 0,
      kind: 'stock_count',
      qty: 0,
      unitCost: 0,
    };
    const start = await readStockBefore(db, itemId, date);
    const [own] = stockSteps(start, [...others, count], books.timeZone).filter(
      step => step.move === count,
    );
    return own.before;
  });
}
