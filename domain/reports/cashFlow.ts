import {daysFromTo, monthOf, type Day, type Period} from '../days';
import {sumOf} from '../decimals';
import {groupBy} from '../groupBy';
import type {Paisa} from '../money';
import type {Entry, Wallet} from '../records';
import {compareText} from '../text';
import {
  FLOWS_IN,
  FLOWS_OUT,
  moneyInAndOut,
  walletMoves,
  type Flow,
  type MoneyInAndOut,
  type WalletMove,
} from '../wallets';

const MOST_DAYS_SHOWN = 62;

export type Step = 'day' | 'month';

/** How much of "2026-12-31" the days of one step have in common. */
export const STEP_LETTERS: Record<Step, number> = {day: 10, month: 7};

export interface DatedMove extends WalletMove {
  date: Day;
}

/** Opening + in − out + transfers = closing. */
export interface WalletFlow extends MoneyInAndOut {
  wallet: Wallet;
  opening: Paisa;
  transfers: Paisa;
  closing: Paisa;
}

export interface CashFlowReport extends MoneyInAndOut {
  name: 'cashFlow';
  period: Period;
  step: Step;
  /** The days or months in which money came or went, earliest first. */
  spans: (Period & MoneyInAndOut)[];
  /** Below 0, the money went out. */
  flows: {flow: Exclude<Flow, 'transfers'>; amount: Paisa}[];
  wallets: WalletFlow[];
}

export function stepOf({from, to}: Period): Step {
  return daysFromTo(from, to) < MOST_DAYS_SHOWN ? 'day' : 'month';
}

/** The day itself or, in a long period, as much of its month as the period covers. */
export function spanAround(day: Day, period: Period): Period {
  if (stepOf(period) === 'day') return {from: day, to: day};
  const {from, to} = monthOf(day);
  return {
    from: from < period.from ? period.from : from,
    to: to > period.to ? period.to : to,
  };
}

function sumOfFlow(moves: readonly WalletMove[], flow: Flow): Paisa {
  return sumOf(moves, move => (move.flow === flow ? move.amount : 0));
}

/** From each wallet's balance at the period's end, and the period's moves, which may already be added up by step. */
export function cashFlowReport(
  period: Period,
  wallets: readonly Pick<WalletFlow, 'wallet' | 'closing'>[],
  moves: readonly DatedMove[],
): CashFlowReport {
  const step = stepOf(period);
  const steps = groupBy(moves, move => move.date.slice(0, STEP_LETTERS[step]));
  return {
    name: 'cashFlow',
    period,
    step,
    ...moneyInAndOut(moves),
    spans: [...steps.values()]
      .map(own => ({...spanAround(own[0].date, period), ...moneyInAndOut(own)}))
      .filter(span => span.moneyIn + span.moneyOut > 0)
      .sort((a, b) => compareText(a.from, b.from)),
    flows: [...FLOWS_IN, ...FLOWS_OUT].map(flow => ({
      flow,
      amount: sumOfFlow(moves, flow),
    })),
    wallets: wallets.map(({wallet, closing}) => {
      const own = moves.filter(move => move.walletId === wallet.id);
      return {
        wallet,
        opening: closing - sumOf(own, move => move.amount),
        ...moneyInAndOut(own),
        transfers: sumOfFlow(own, 'transfers'),
        closing,
      };
    }),
  };
}

/** The money behind a row of the report: a period's, of one wallet or one flow if told. */
export interface MoveFilter extends Period {
  walletId?: string;
  flow?: Flow;
}

export function movesWithin(
  entry: Entry,
  {from, to, walletId, flow}: MoveFilter,
): WalletMove[] {
  if (entry.date < from || entry.date > to) return [];
  return walletMoves(entry).filter(
    move =>
      (!walletId || move.walletId === walletId) &&
      (!flow || move.flow === flow),
  );
}

/** What an entry adds to such a row. A transfer counts only for one of its wallets. */
export function amountWithin(entry: Entry, filter: MoveFilter): Paisa {
  return sumOf(movesWithin(entry, filter), move => move.amount);
}
