/** Feeds the reports from records in memory. A phone feeds them from its cached totals. */
import type {Report, ReportName} from '.';
import {ageingOn} from '../ageing';
import {balanceOn} from '../balances';
import type {Day, Period} from '../days';
import {sumOf} from '../decimals';
import {groupBy} from '../groupBy';
import type {Ledger} from '../ledger';
import {openingStock, replayStock, stockMoves} from '../stock';
import {walletMoves} from '../wallets';
import {ageingReport, type AgeingReport} from './ageing';
import {balancesReport, type BalancesReport} from './balances';
import {cashFlowReport, type CashFlowReport} from './cashFlow';
import {stockReport, type StockReport} from './stock';

export function cashFlowIn(
  {entries, wallets}: Ledger,
  period: Period,
): CashFlowReport {
  const moves = entries
    .filter(entry => entry.date <= period.to)
    .flatMap(entry =>
      walletMoves(entry).map(move => Object.assign(move, {date: entry.date})),
    );
  const closings = wallets.map(wallet => ({
    wallet,
    closing:
      wallet.openingBalance +
      sumOf(moves, move => (move.walletId === wallet.id ? move.amount : 0)),
  }));
  return cashFlowReport(
    period,
    closings,
    moves.filter(move => move.date >= period.from),
  );
}

export function balancesIn(
  {parties, entriesOf}: Ledger,
  day: Day,
): BalancesReport {
  return balancesReport(
    day,
    parties.map(party => ({
      ...party,
      balance: balanceOn(party, entriesOf(party), day),
    })),
  );
}

export function ageingIn({parties, entriesOf}: Ledger, day: Day): AgeingReport {
  return ageingReport(
    day,
    parties.map(party => {
      const {buckets, pastDue} = ageingOn(party, entriesOf(party), day);
      return {
        ...party,
        buckets,
        pastDue,
        balance: sumOf(buckets, part => part),
      };
    }),
  );
}

export function stockIn({entries, items, shop}: Ledger, day: Day): StockReport {
  const movesOf = groupBy(
    entries.filter(entry => entry.date <= day).flatMap(stockMoves),
    move => move.itemId,
  );
  return stockReport(
    day,
    items.map(item => {
      const opening = openingStock(item);
      const days = replayStock(
        opening,
        movesOf.get(item.id) ?? [],
        shop.timeZone,
      );
      return {
        id: item.id,
        name: item.name,
        unit: item.unit,
        ...(days.at(-1)?.closing ?? opening),
      };
    }),
  );
}

const ON_A_DAY = {ageing: ageingIn, stock: stockIn, balances: balancesIn};

export function reportIn(
  ledger: Ledger,
  name: ReportName,
  period: Period,
): Report {
  return name === 'cashFlow'
    ? cashFlowIn(ledger, period)
    : ON_A_DAY[name](ledger, period.to);
}
