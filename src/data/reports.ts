/** Feeds the reports from the cached totals. A past day is worked back from today, so earlier years cost nothing. */
import {sql} from 'kysely';

import {
  ageBalance,
  ageingHorizon,
  type Posting,
  type Terms,
} from '@domain/ageing';
import {openingOn} from '@domain/balances';
import type {Day, Period} from '@domain/days';
import {groupBy} from '@domain/groupBy';
import type {Paisa} from '@domain/money';
import type {Report, ReportName} from '@domain/reports';
import {ageingReport} from '@domain/reports/ageing';
import {balancesReport, type PartyBalance} from '@domain/reports/balances';
import {
  cashFlowReport,
  STEP_LETTERS,
  stepOf,
  type DatedMove,
} from '@domain/reports/cashFlow';
import {stockReport, type ItemStock} from '@domain/reports/stock';
import type {Books} from './books';
import type {Db} from './tables';
import {listWallets, walletsOn} from './wallets';

async function readCashFlow(db: Db, period: Period): Promise<Report> {
  const wallets = await walletsOn(db, await listWallets({db}), period.to);
  const closings = wallets.map(({balance, ...wallet}) => ({
    wallet,
    closing: balance,
  }));
  const {rows: moves} = await sql<DatedMove>`
    select min(date) as date, walletId, flow, sum(amount) as amount from walletDays
    where date between ${period.from} and ${period.to}
    group by substr(date, 1, ${STEP_LETTERS[stepOf(period)]}), walletId, flow
  `.execute(db);
  return cashFlowReport(period, closings, moves);
}

async function readPartiesOn(
  db: Db,
  day: Day,
): Promise<(PartyBalance & Terms)[]> {
  const {rows} = await sql<
    Omit<PartyBalance, 'balance'> & Terms & {traded: Paisa}
  >`
    select id, name, phone, type, creditDays, openingBalance, openingDate, deletedAt,
      coalesce(partyTotals.amount, 0) - (
        select coalesce(sum(partyEffect), 0) from entries where partyId = parties.id and date > ${day}
      ) as traded
    from parties left join partyTotals on partyId = id
  `.execute(db);
  return rows.map(row =>
    Object.assign(row, {balance: openingOn(row, day) + row.traded}),
  );
}

async function readBalances(db: Db, {to}: Period): Promise<Report> {
  return balancesReport(to, await readPartiesOn(db, to));
}

async function readAgeing(db: Db, {to}: Period): Promise<Report> {
  const parties = await readPartiesOn(db, to);
  const horizons = Object.fromEntries(
    parties
      .filter(party => party.balance !== 0)
      .map(party => [party.id, ageingHorizon(party, to)]),
  );
  const {rows} = await sql<Posting & {partyId: string}>`
    select partyId, entries.id as entryId, date, partyEffect as amount
    from json_each(${JSON.stringify(horizons)}) as horizon
    cross join entries on partyId = horizon.key and date between horizon.value and ${to}
    order by date
  `.execute(db);
  const postingsOf = groupBy(rows, row => row.partyId);
  return ageingReport(
    to,
    parties.map(party => {
      const {buckets, pastDue} = ageBalance(
        party,
        party.balance,
        postingsOf.get(party.id) ?? [],
        to,
      );
      return Object.assign(party, {buckets, pastDue});
    }),
  );
}

async function readStock(db: Db, {to}: Period): Promise<Report> {
  const {rows} = await sql<ItemStock>`
    select id, body ->> 'name' as name, body ->> 'unit' as unit,
      coalesce(qty, body ->> 'openingQty') as qty,
      coalesce(avgCost, body ->> 'openingCost') as avgCost
    from items left join stockDays on itemId = id
      and date = (select max(date) from stockDays where itemId = items.id and date <= ${to})
  `.execute(db);
  return stockReport(to, rows);
}

const READERS = {
  cashFlow: readCashFlow,
  ageing: readAgeing,
  stock: readStock,
  balances: readBalances,
};

export function readReport(
  books: Books,
  name: ReportName,
  period: Period,
): Promise<Report> {
  return books.db.connection().execute(db => READERS[name](db, period));
}
