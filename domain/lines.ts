import {scale, sumOf} from './decimals';
import type {Paisa} from './money';
import {ONE_UNIT, type Quantity} from './quantity';

interface LineFigures {
  qty: Quantity;
  unitPrice: Paisa;
  lineTotal: Paisa;
}

export function lineTotalOf(qty: Quantity, unitPrice: Paisa): Paisa {
  return scale(qty, unitPrice, ONE_UNIT);
}

/** How much a typed total buys: "100 of sugar". The price is above 0. */
export function quantityFor(lineTotal: Paisa, unitPrice: Paisa): Quantity {
  return scale(lineTotal, ONE_UNIT, unitPrice);
}

/** The price that a typed total comes to: a carton of 144 for 1,000. The quantity is above 0. */
export function priceFor(lineTotal: Paisa, qty: Quantity): Paisa {
  return scale(lineTotal, ONE_UNIT, qty);
}

/** True when one of a line's three figures was worked out from the other two. */
export function lineAddsUp({qty, unitPrice, lineTotal}: LineFigures): boolean {
  return (
    lineTotal === lineTotalOf(qty, unitPrice) ||
    (unitPrice > 0 && qty === quantityFor(lineTotal, unitPrice)) ||
    (qty > 0 && unitPrice === priceFor(lineTotal, qty))
  );
}

export function subtotalOf(
  lines: readonly Pick<LineFigures, 'lineTotal'>[],
): Paisa {
  return sumOf(lines, line => line.lineTotal);
}
