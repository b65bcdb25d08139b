/** A statement's rows in its reader's words, for the page and the screen alike. */
import {
  isBillRow,
  type AccountRow,
  type PrintedLine,
} from '@domain/accountRows';
import type {PartyType} from '@domain/records';
import type {Unpaid} from '@domain/statement';
import type {Wording} from '../wording';

/** "Bill A-102", "You paid" */
export function rowTitle(
  row: AccountRow,
  type: PartyType,
  {t, typed}: Wording,
): string {
  if (row.kind === 'opening') return t('ledger.openingBalance');
  const title = t(`paper.${row.kind}_${type}`);
  return isBillRow(row) && row.number ? `${title} ${typed(row.number)}` : title;
}

/** How money moved, if any did: "Part paid · Cash", "JazzCash". */
export function rowMeans(row: AccountRow, {t, format}: Wording): string | null {
  if (!isBillRow(row)) return row.walletName;
  if (row.billed === 0 || row.paid === 0) return null;
  return format.parts(
    t(row.billed === row.paid ? 'paper.paidInFull' : 'paper.partPaid'),
    row.walletName,
  );
}

/** A payment's reference, or which goods were given. */
export function rowRemark(row: AccountRow, {t, typed}: Wording): string | null {
  if (isBillRow(row)) return null;
  if (row.number) return t('paper.reference', {number: row.number});
  return row.lines.length > 0 ? typed(row.lines[0].description) : null;
}

export interface ItemWords {
  name: string;
  /** "5 kg × 165" */
  sum: string;
  amount: string;
}

function itemWords(line: PrintedLine, {t, format, typed}: Wording): ItemWords {
  return {
    name: typed(line.description || t('ledger.goods')),
    sum: typed(
      `${format.quantity(line.qty, line.unit)} × ${format.amount(line.unitPrice)}`,
    ),
    amount: format.amount(line.lineTotal),
  };
}

/** A bill's items, and then its discount. */
export function rowItems(row: AccountRow, wording: Wording): ItemWords[] {
  if (!isBillRow(row)) return [];
  const items = row.lines.map(line => itemWords(line, wording));
  if (row.discount === 0) return items;
  return [
    ...items,
    {
      name: wording.t('paper.lessDiscount'),
      sum: '',
      amount: wording.format.amount(row.discount),
    },
  ];
}

/** "16 Nov · 45 days late" */
export function dueWords(
  {due, daysLate}: Unpaid,
  {t, format}: Wording,
): string {
  return format.parts(
    format.day(due),
    daysLate > 0 && t('paper.daysLate', {count: daysLate}),
  );
}
