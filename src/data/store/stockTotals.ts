/**
 * Keeps the items' stock. Average cost depends on the order of moves, so an item is replayed
 * from the first day that changed. For today's sale, that is today's few moves.
 */
import {sql} from 'kysely';

import type {Day} from '@domain/days';
import {groupBy} from '@domain/groupBy';
import {EARLIEST_DAY} from '@domain/limits';
import type {Entry, Item} from '@domain/records';
import {replayStock, stockMoves, type StockMovement} from '@domain/stock';
import {inBatches} from '../sql';
import type {BookTables, Db} from '../tables';

/** For each item's id, the first day to replay. */
type Stale = Record<string, Day>;

/** Each item's stock at the start of its first stale day. An item that has not arrived yet is replayed when it does. */
async function readStarts(
  tx: Db,
  stale: string,
): Promise<BookTables['stockTotals'][]> {
  const {rows} = await sql<BookTables['stockTotals']>`
    select items.id as itemId,
      coalesce(stockDays.qty, items.body ->> 'openingQty') as qty,
      coalesce(stockDays.avgCost, items.body ->> 'openingCost') as avgCost
    from json_each(${stale}) as stale
    cross join items on items.id = stale.key
    left join stockDays on stockDays.itemId = stale.key
      and stockDays.date = (select max(date) from stockDays where itemId = stale.key and date < stale.value)
  `.execute(tx);
  return rows;
}

async function replay(
  tx: Db,
  firstDays: Stale,
  timeZone: string,
): Promise<void> {
  if (Object.keys(firstDays).length === 0) return;
  const stale = JSON.stringify(firstDays);
  const starts = await readStarts(tx, stale);
  const {rows: moves} = await sql<StockMovement>`
    select stockMoves.* from json_each(${stale}) as stale
    cross join stockMoves on itemId = stale.key and date >= stale.value
  `.execute(tx);

  const movesOf = groupBy(moves, move => move.itemId);
  const days: BookTables['stockDays'][] = [];
  const totals: BookTables['stockTotals'][] = [];
  for (const {itemId, ...start} of starts) {
    const replayed = replayStock(start, movesOf.get(itemId) ?? [], timeZone);
    for (const {date, closing} of replayed)
      days.push({itemId, date, ...closing});
    totals.push({itemId, ...(replayed.at(-1)?.closing ?? start)});
  }

  await sql`
    delete from stockDays where (itemId, date) in (
      select itemId, date from json_each(${stale}) as stale
      cross join stockDays on itemId = stale.key and date >= stale.value
    )
  `.execute(tx);
  await inBatches(days, batch => tx.insertInto('stockDays').values(batch));
  await inBatches(totals, batch => tx.replaceInto('stockTotals').values(batch));
}

/** Replays, from their opening figures, the items that are new or whose opening figures have changed. */
export function replayItems(
  tx: Db,
  before: Map<string, Item>,
  after: Item[],
  timeZone: string,
): Promise<void> {
  const changed = after.filter(({id, openingQty, openingCost}) => {
    const held = before.get(id);
    return held?.openingQty !== openingQty || held.openingCost !== openingCost;
  });
  return replay(
    tx,
    Object.fromEntries(changed.map(({id}) => [id, EARLIEST_DAY])),
    timeZone,
  );
}

function without(
  moves: StockMovement[],
  others: StockMovement[],
): StockMovement[] {
  if (moves.length === 0 || others.length === 0) return moves;
  const known = new Set(others.map(move => JSON.stringify(move)));
  return moves.filter(move => !known.has(JSON.stringify(move)));
}

export async function updateStock(
  tx: Db,
  before: Entry[],
  after: Entry[],
  timeZone: string,
): Promise<void> {
  const oldMoves = before.flatMap(stockMoves);
  const newMoves = after.flatMap(stockMoves);
  // A phone pulls back all that it has pushed, and must not replay years of stock for that.
  const undone = without(oldMoves, newMoves);
  const done = without(newMoves, oldMoves);
  if (undone.length > 0) {
    await sql`
      delete from stockMoves where (itemId, date, id) in (
        select value ->> 'itemId', value ->> 'date', value ->> 'id' from json_each(${JSON.stringify(undone)})
      )
    `.execute(tx);
  }
  await inBatches(done, batch => tx.insertInto('stockMoves').values(batch));

  const stale: Stale = {};
  for (const {itemId, date} of [...undone, ...done]) {
    if (!(itemId in stale) || date < stale[itemId]) stale[itemId] = date;
  }
  await replay(tx, stale, timeZone);
}
