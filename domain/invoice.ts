import {
  bySide,
  printedLines,
  type Names,
  type PrintedLine,
  walletNameOf,
} from './accountRows';
import {openingOn} from './balances';
import {isBill, isPayment, partyEffect} from './entries';
import type {Paisa} from './money';
import type {Entry, Party, Shop} from './records';

export interface InvoiceSource extends Names {
  shop: Shop;
  /** Or a payment, whose receipt is made from the same figures. */
  bill: Entry;
  party: Party | null;
  /** What the party's entries add to their balance, up to and with this one. With null, the invoice shows no balance. */
  traded: Paisa | null;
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
  return isBill(kind) || (isPayment(kind) && partyId !== null);
}

function balanceAround({
  bill,
  party,
  traded,
}: InvoiceSource): Invoice['balance'] {
  if (!party || traded === null || bill.status === 'void') return null;
  const after = openingOn(party, bill.date) + traded;
  return {
    before: bySide(party.type, after - partyEffect(bill)),
    after: bySide(party.type, after),
  };
}

export function invoiceOf(source: InvoiceSource): Invoice {
  const {shop, bill, party} = source;
  const {kind, status, date, billNo, discount, total, paid} = bill;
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
    balance: balanceAround(source),
  };
}
