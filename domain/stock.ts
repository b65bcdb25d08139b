import {dayAt, type Day, type Instant} from './days';
import {inBookOrder, isBill} from './entries';
import {groupBy} from './groupBy';
import type {Paisa} from './money';
import {ONE_UNIT, type Quantity} from './quantity';
import type {Entry, Item, Line, Unsaved} from './records';

export interface Stock {
  qty: Quantity;
  /** Paisa for one unit. It is never rounded. */
  avgCost: number;
}

/** One line of a bill or a count, as its item sees it. */
export interface StockMovement {
  itemId: string;
  /** The entry's. */
  id: string;
  lineNo: number;
  date: Day;
  createdAt: Instant;
  kind: 'sale' | 'purchase' | 'stock_count';
  qty: Quantity;
  /** What one unit cost, for a purchase. */
  unitCost: number;
}

export function openingStock(
  item: Pick<Item, 'openingQty' | 'openingCost'>,
): Stock {
  return {qty: item.openingQty, avgCost: item.openingCost};
}

/** A purchase's discount lowers each line's cost in proportion to its total. */
function unitCostOf(line: Line, {total, discount}: Unsaved<Entry>): number {
  return (line.lineTotal * total * ONE_UNIT) / ((total + discount) * line.qty);
}

/** What an entry does to the shelves. */
export function stockMoves(entry: Unsaved<Entry>): StockMovement[] {
  const {id, kind, date, createdAt} = entry;
  if (entry.status === 'void' || !(isBill(kind) || kind === 'stock_count'))
    return [];
  return entry.lines.flatMap((line, lineNo) => {
    if (line.itemId === null) return [];
    const unitCost = kind === 'purchase' ? unitCostOf(line, entry) : 0;
    return [
      {
        itemId: line.itemId,
        id,
        lineNo,
        date,
        createdAt,
        kind,
        qty: line.qty,
        unitCost,
      },
    ];
  });
}

function stockAfter({qty, avgCost}: Stock, move: StockMovement): Stock {
  switch (move.kind) {
    case 'sale':
      return {qty: qty - move.qty, avgCost};
    case 'stock_count':
      return {qty: move.qty, avgCost};
    case 'purchase':
      return {
        qty: qty + move.qty,
        avgCost:
          qty <= 0
            ? move.unitCost
            : (qty * avgCost + move.qty * move.unitCost) / (qty + move.qty),
      };
  }
}

/** A bill entered on a later day than its date was already on the shelf when that date's count was made. */
function withLateBillsBeforeCounts(
  dayMoves: StockMovement[],
  timeZone: string,
): StockMovement[] {
  const firstCount = dayMoves.findIndex(move => move.kind === 'stock_count');
  if (firstCount < 0) return dayMoves;
  const isLateBill = (move: StockMovement): boolean =>
    move.kind !== 'stock_count' && dayAt(move.createdAt, timeZone) > move.date;
  const rest = dayMoves.slice(firstCount);
  return [
    ...dayMoves.slice(0, firstCount),
    ...rest.filter(isLateBill),
    ...rest.filter(move => !isLateBill(move)),
  ];
}

export interface StockDay {
  date: Day;
  /** In the order that they count. */
  moves: StockMovement[];
  closing: Stock;
}

/** Replays one item's moves, given in any order, from the stock that it had before the first of them. */
export function replayStock(
  start: Stock,
  moves: readonly StockMovement[],
  timeZone: string,
): StockDay[] {
  const sorted = [...moves].sort(
    (a, b) => inBookOrder(a, b) || a.lineNo - b.lineNo,
  );
  const days: StockDay[] = [];
  let closing = start;
  for (const [date, dayMoves] of groupBy(sorted, move => move.date)) {
    const ordered = withLateBillsBeforeCounts(dayMoves, timeZone);
    closing = ordered.reduce(stockAfter, closing);
    days.push({date, moves: ordered, closing});
  }
  return days;
}

export interface StockStep {
  move: StockMovement;
  before: Quantity;
  after: Quantity;
}

/** The quantity before and after each move, in the order that they count. */
export function stockSteps(
  start: Stock,
  moves: StockMovement[],
  timeZone: string,
): StockStep[] {
  const ordered = replayStock(start, moves, timeZone).flatMap(day => day.moves);
  const steps: StockStep[] = [];
  let stock = start;
  for (const move of ordered) {
    const before = stock.qty;
    stock = stockAfter(stock, move);
    steps.push({move, before, after: stock.qty});
  }
  return steps;
}

/** Negative stock is worth nothing. */
export function stockValue({qty, avgCost}: Stock): Paisa {
  return qty > 0 ? Math.round((qty * avgCost) / ONE_UNIT) : 0;
}

export type ShelfLevel = 'negative' | 'low' | 'enough';

export function stockLevel(
  qty: Quantity,
  lowStockAt: Quantity | null,
): ShelfLevel {
  if (qty < 0) return 'negative';
  return lowStockAt !== null && qty <= lowStockAt ? 'low' : 'enough';
}

/** The levels that each of the item list's filters keeps. */
export const LEVELS_SHOWN: Record<'all' | 'low' | 'negative', ShelfLevel[]> = {
  all: ['enough', 'low', 'negative'],
  low: ['low', 'negative'],
  negative: ['negative'],
};
