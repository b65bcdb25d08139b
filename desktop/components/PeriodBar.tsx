import {useMemo, type ReactNode} from 'react';

import {PERIOD_WORDS} from '@documents/reports';
import type {Day, Period} from '@domain/days';
import {
  REPORT_PERIODS,
  reportPeriod,
  type ReportPeriodName,
} from '@domain/reports/periods';
import {daySchema} from '@domain/schemas';
import type {MessageKey} from '@i18n/messages';
import {useBooks} from '../books';
import {choose, useRoute} from '../route';
import {Chips, type Choice} from './Chips';

const ENDS = ['from', 'to'] as const;

export interface ChosenPeriod {
  named: Choice<string>[];
  /** Null when it is two dates. */
  name: string | null;
  period: Period;
  /** Why the dates can't be used. */
  problem: MessageKey | null;
}

function problemWith({from, to}: Period, today: Day): MessageKey | null {
  if (![from, to].every(day => daySchema.safeParse(day).success))
    return 'desktop.badDates';
  if (to > today) return 'problems.futureDay';
  return to < from ? 'statements.endsBeforeStart' : null;
}

/** The period in the address: two dates, one of the names, or else the usual one. */
export function usePeriod<Name extends string>(
  named: Choice<Name>[],
  usual: Name,
  periodOf: (name: Name) => Period,
): ChosenPeriod {
  const {today} = useBooks();
  const choices = useRoute(route => route.choices);
  const hasDates = Boolean(choices.from ?? choices.to);
  const name = hasDates
    ? null
    : (named.find(each => each.value === choices.period)?.value ?? usual);
  const {from = '', to = ''} = name ? periodOf(name) : choices;
  const period = useMemo(() => ({from, to}), [from, to]);
  return {named, name, period, problem: problemWith(period, today)};
}

export function useReportPeriod(): ChosenPeriod {
  const {t, today} = useBooks();
  return usePeriod<ReportPeriodName>(
    REPORT_PERIODS.map(value => ({value, label: t(PERIOD_WORDS[value])})),
    'thisMonth',
    name => reportPeriod(name, today),
  );
}

export function PeriodBar({
  named,
  name,
  period,
  problem,
}: ChosenPeriod): ReactNode {
  const {t, today} = useBooks();
  return (
    <div className="toolbar">
      <Chips
        label={t('statements.period')}
        choices={named}
        value={name}
        onChange={chosen =>
          choose({period: chosen, from: undefined, to: undefined})
        }
      />
      <div className="dates">
        {ENDS.map(end => (
          <label key={end}>
            {t(`statements.${end}`)}
            <input
              type="date"
              max={today}
              value={period[end]}
              aria-invalid={problem !== null}
              onChange={event =>
                choose({
                  ...period,
                  period: undefined,
                  [end]: event.target.value,
                })
              }
            />
          </label>
        ))}
      </div>
      {problem && (
        <p role="alert" className="notice">
          {t(problem)}
        </p>
      )}
    </div>
  );
}
