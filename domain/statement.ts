import {
  accountRows,
  bySide,
  type Account,
  type AccountRow,
} from './accountRows';
import {ageingOn, dueDay} from './ageing';
import {balanceOn} from './balances';
import {addDays, daysFromTo, type Day, type Period} from './days';
import {sumOf} from './decimals';
import {howToPay, type HowToPay} from './howToPay';
import type {Paisa} from './money';
import type {Party, Shop} from './records';

export interface StatementSource extends Account {
  shop: Shop;
  today: Day;
}

export interface Unpaid {
  row: AccountRow;
  left: Paisa;
  due: Day;
  /** At the period's end. 0 while it is not past due. */
  daysLate: number;
}

/** How old a debt is at the period's end. */
export interface Debt {
  buckets: Paisa[];
  pastDue: Paisa;
  unpaid: Unpaid[];
}

/** Balances are signed as in `accountRows`, and opening + billed − paid − letGo = closing. */
export interface Statement {
  shop: Shop;
  party: Party;
  period: Period;
  madeOn: Day;
  opening: Paisa;
  billed: Paisa;
  paid: Paisa;
  letGo: Paisa;
  closing: Paisa;
  rows: AccountRow[];
  /** Null when the period ends settled or in advance. */
  debt: Debt | null;
  /** Null unless it differs from the closing balance. */
  balanceToday: Paisa | null;
  /** Null unless the party owes the shop today. */
  howToPay: HowToPay | null;
}

function debtOn(
  {party, entries}: Account,
  rows: readonly AccountRow[],
  day: Day,
): Debt {
  const {buckets, pastDue, unpaid} = ageingOn(party, entries, day);
  const leftOf = new Map(
    unpaid.map(part => [part.entryId, Math.abs(part.amount)]),
  );
  return {
    buckets: buckets.map(Math.abs),
    pastDue: Math.abs(pastDue),
    unpaid: rows.flatMap(row => {
      const left = leftOf.get(row.entryId);
      if (!left) return [];
      const due = dueDay(party, row.date);
      return {row, left, due, daysLate: Math.max(daysFromTo(due, day), 0)};
    }),
  };
}

/** The one result that the screen, the PDF and the message all show. */
export function statementOf(
  source: StatementSource,
  period: Period,
): Statement {
  const {shop, party, entries, wallets, today} = source;
  const balanceAt = (day: Day): Paisa =>
    bySide(party.type, balanceOn(party, entries, day));

  const allRows = accountRows(source);
  const rows = allRows.filter(
    row => row.date >= period.from && row.date <= period.to,
  );
  const closing = balanceAt(period.to);
  const current = balanceAt(today);
  return {
    shop,
    party,
    period,
    madeOn: today,
    opening: balanceAt(addDays(period.from, -1)),
    billed: sumOf(rows, row => row.billed),
    paid: sumOf(rows, row => (row.kind === 'letGo' ? 0 : row.paid)),
    letGo: sumOf(rows, row => (row.kind === 'letGo' ? row.paid : 0)),
    closing,
    rows,
    debt: closing > 0 ? debtOn(source, allRows, period.to) : null,
    balanceToday: current === closing ? null : current,
    // An old period's closing balance may have been paid since, and must not be asked for twice.
    howToPay: howToPay(shop, wallets, bySide(party.type, current)),
  };
}
