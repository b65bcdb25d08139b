import {
  accountRows,
  printedLines,
  walletNameOf,
  type Names,
  type PrintedLine,
} from './accountRows';
import type {Paisa} from './money';
import type {Entry, Party, Shop} from './records';

export interface InvoiceSource extends Names {
  shop: Shop;
  bill: Entry;
  party: Party | null;
  /** All of the party's, in book order. With none, the invoice shows no balance. */
  entries: readonly Entry[];
}

export interface Invoice extends Pick<
  Entry,
  'kind' | 'status' | 'date' | 'billNo' | 'discount' | 'total' | 'paid'
> {
  shop: Shop;
  party: Party | null;
  lines: PrintedLine[];
  walletName: string | null;
  /** What was not paid with the bill. */
  left: Paisa;
  /** The party's balance around the bill, signed as in `accountRows`. A void bill has none. */
  balance: {before: Paisa; after: Paisa} | null;
}

export function invoiceOf(source: InvoiceSource): Invoice {
  const {shop, bill, party} = source;
  const {kind, status, date, billNo, discount, total, paid} = bill;
  const row =
    party &&
    accountRows({...source, party}).find(each => each.entryId === bill.id);
  return {
    shop,
    party,
    kind,
    status,
    date,
    billNo,
    discount,
    total,
    paid,
    lines: printedLines(bill, source),
    walletName: walletNameOf(bill, source),
    left: total - paid,
    balance: row
      ? {before: row.balance - row.billed + row.paid, after: row.balance}
      : null,
  };
}
