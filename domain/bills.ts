/** The arithmetic of a bill that is being written. */
import {lineTotalOf, priceFor, quantityFor} from './lines';
import type {Paisa} from './money';
import {ONE_UNIT, type Quantity} from './quantity';
import type {Item, Line} from './records';
import type {Stock} from './stock';

export type BillKind = 'sale' | 'purchase';

/** Who is usually on the other side of each kind of bill. */
export const PARTY_TYPE_OF = {sale: 'customer', purchase: 'supplier'} as const;

export interface Settlement {
  total: Paisa;
  paid: Paisa;
  unpaid: Paisa;
  change: Paisa;
}

/** Paid is at most the total. Whatever else was handed over is change. */
export function settle(total: Paisa, handedOver: Paisa): Settlement {
  const paid = Math.min(handedOver, total);
  return {total, paid, unpaid: total - paid, change: handedOver - paid};
}

export function freeLine(id: string, description: string, price: Paisa): Line {
  return {
    id,
    itemId: null,
    description,
    qty: ONE_UNIT,
    unitPrice: price,
    lineTotal: price,
  };
}

export function usualPrice(kind: BillKind, item: Item & Stock): Paisa {
  return kind === 'sale' ? item.salePrice : Math.round(item.avgCost);
}

/** One unit of an item, at its usual price. */
export function itemLine(id: string, kind: BillKind, item: Item & Stock): Line {
  return {...freeLine(id, item.name, usualPrice(kind, item)), itemId: item.id};
}

export function withQuantity(line: Line, qty: Quantity): Line {
  return {...line, qty, lineTotal: lineTotalOf(qty, line.unitPrice)};
}

/** Which figure gives way to a typed total: a sale's quantity, or else the price. */
export function figureFromTotal(
  kind: BillKind,
  unitPrice: Paisa,
): 'qty' | 'unitPrice' {
  return kind === 'sale' && unitPrice > 0 ? 'qty' : 'unitPrice';
}

export function withTotal(line: Line, kind: BillKind, lineTotal: Paisa): Line {
  return figureFromTotal(kind, line.unitPrice) === 'qty'
    ? {...line, lineTotal, qty: quantityFor(lineTotal, line.unitPrice)}
    : {...line, lineTotal, unitPrice: priceFor(lineTotal, line.qty)};
}

/** Replaces the line that has the same id, or adds it at the end. */
export function putLine(lines: readonly Line[], line: Line): Line[] {
  return lines.some(each => each.id === line.id)
    ? lines.map(each => (each.id === line.id ? line : each))
    : [...lines, line];
}

/** More of an item joins its line, unless that has another price or a total that was typed. */
export function addItemLine(lines: readonly Line[], added: Line): Line[] {
  const same = lines.find(
    line =>
      line.itemId === added.itemId &&
      line.unitPrice === added.unitPrice &&
      line.lineTotal === lineTotalOf(line.qty, line.unitPrice),
  );
  return putLine(
    lines,
    same ? withQuantity(same, same.qty + added.qty) : added,
  );
}
