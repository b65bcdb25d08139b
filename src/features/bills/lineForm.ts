import {z} from 'zod';

import {figureFromTotal, type BillKind} from '@domain/bills';
import {
  amountOrZeroField,
  problem,
  quantityField,
  textField,
} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {lineTotalOf, priceFor, quantityFor} from '@domain/lines';
import {plainAmount} from '@domain/money';
import {plainQuantity} from '@domain/quantity';
import type {Line} from '@domain/records';

export const lineFormSchema = z.object({
  description: textField(LIMITS.description).refine(
    text => text !== '',
    problem('problems.nameEmpty'),
  ),
  qty: quantityField,
  unitPrice: amountOrZeroField,
  lineTotal: amountOrZeroField,
  /** The figure that follows the other two. */
  workedOut: z.enum(['qty', 'unitPrice', 'lineTotal']),
});

export type TypedLine = z.input<typeof lineFormSchema>;
export type LineFigure = TypedLine['workedOut'];

/** A new line with no price starts blank, so that nothing is given away by an oversight. */
export function typedLineOf(line: Line, isNew: boolean): TypedLine {
  const isUnpriced = isNew && line.unitPrice === 0;
  return {
    description: line.description,
    qty: plainQuantity(line.qty),
    unitPrice: isUnpriced ? '' : plainAmount(line.unitPrice),
    lineTotal: isUnpriced ? '' : plainAmount(line.lineTotal),
    workedOut: 'lineTotal',
  };
}

/** Blank while either of the other two doesn't read. */
function workOut(line: TypedLine, figure: LineFigure): string {
  const qty = quantityField.safeParse(line.qty).data;
  const price = amountOrZeroField.safeParse(line.unitPrice).data;
  const total = amountOrZeroField.safeParse(line.lineTotal).data;
  switch (figure) {
    case 'lineTotal':
      return qty && price !== undefined
        ? plainAmount(lineTotalOf(qty, price))
        : '';
    case 'unitPrice':
      return qty && total !== undefined
        ? plainAmount(priceFor(total, qty))
        : '';
    case 'qty':
      return price && total !== undefined
        ? plainQuantity(quantityFor(total, price))
        : '';
  }
}

/** The line after one figure was typed in. A typed total stands until the figure that it gave is typed over. */
export function afterTyping(
  line: TypedLine,
  kind: BillKind,
  typedIn: LineFigure,
): TypedLine {
  const price = amountOrZeroField.safeParse(line.unitPrice).data ?? 0;
  const givesWay =
    typedIn === 'lineTotal' ? figureFromTotal(kind, price) : 'lineTotal';
  const workedOut = typedIn === line.workedOut ? givesWay : line.workedOut;
  return {...line, workedOut, [workedOut]: workOut(line, workedOut)};
}
