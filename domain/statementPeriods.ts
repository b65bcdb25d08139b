import {accountRows, type AccountRow} from './accountRows';
import {addDays, monthBefore, monthOf, type Day, type Period} from './days';
import type {StatementSource} from './statement';

export const PERIOD_NAMES = [
  'sinceSettled',
  'thisMonth',
  'lastMonth',
  'allTime',
] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** A period by its name, or two dates. */
export type PeriodChoice = PeriodName | Period;

export const USUAL_PERIOD: PeriodName = 'sinceSettled';

const MOST_DAYS_SINCE_SETTLED = 90;

/** The last day on which the account started from nothing. A settled account thus shows how it came to be settled. */
function lastFreshStart(rows: readonly AccountRow[]): Day | undefined {
  return rows.filter((_, at) => at === 0 || rows[at - 1].balance === 0).at(-1)
    ?.date;
}

export function periodFor(
  source: StatementSource,
  choice: PeriodChoice,
): Period {
  const {today} = source;
  const rowsSoFar = (): AccountRow[] =>
    accountRows(source).filter(row => row.date <= today);
  switch (choice) {
    case 'sinceSettled': {
      const start = lastFreshStart(rowsSoFar()) ?? today;
      const earliest = addDays(today, 1 - MOST_DAYS_SINCE_SETTLED);
      return {from: start > earliest ? start : earliest, to: today};
    }
    case 'thisMonth':
      return {from: monthOf(today).from, to: today};
    case 'lastMonth':
      return monthBefore(today);
    case 'allTime':
      return {from: rowsSoFar().at(0)?.date ?? today, to: today};
    default:
      return choice;
  }
}
