import {
  accountRows,
  printedLines,
  walletNameOf,
  type Names,
  type PrintedLine,
} from './accountRows';
import {isBill} from './entries';
import type {Paisa} from './money';
import type {Entry, Party, Shop} from './records';

export interface InvoiceSource extends Names {
  shop: Shop;
  /** Or a payment, whose receipt is made from the same figures. */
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

/** A bill has one, and so has money from or to a party. The shop's own cash in and out has nobody to hand it to. */
export function hasReceipt({kind, partyId}: Entry): boolean {
  const isPayment = kind === 'payment_in' || kind === 'payment_out';
  return isBill(kind) || (isPayment && partyId !== null);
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
