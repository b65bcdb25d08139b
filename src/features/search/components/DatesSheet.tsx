import {useState, type ReactNode} from 'react';

import {PERIOD_WORDS} from '@documents/reports';
import type {Day, Period} from '@domain/days';
import {
  REPORT_PERIODS,
  reportPeriod,
  type ReportPeriodName,
} from '@domain/reports/periods';
import {PeriodInput} from '@/components/form/PeriodInput';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

type Named = ReportPeriodName | 'any';

interface Props {
  /** Undefined for any date. */
  period: Period | undefined;
  onChoose(period: Period | undefined): void;
  onClose(): void;
}

function choiceOf(period: Period | undefined, today: Day): Named | Period {
  if (!period) return 'any';
  const name = REPORT_PERIODS.find(each => {
    const {from, to} = reportPeriod(each, today);
    return from === period.from && to === period.to;
  });
  return name ?? period;
}

/** A named period is taken at a tap. Two dates wait for the button. */
export function DatesSheet({period, onChoose, onClose}: Props): ReactNode {
  const t = useWords();
  const {today} = useOpenShop();
  const [choice, setChoice] = useState(choiceOf(period, today));
  const days = reportPeriod(choice === 'any' ? 'thisMonth' : choice, today);

  function choose(next: Named | Period): void {
    if (typeof next !== 'string') setChoice(next);
    else onChoose(next === 'any' ? undefined : reportPeriod(next, today));
  }

  return (
    <Sheet title={t('search.dates')} onClose={onClose}>
      <PeriodInput<Named>
        named={[
          {value: 'any', label: t('search.anyDate')},
          ...REPORT_PERIODS.map(value => ({
            value,
            label: t(PERIOD_WORDS[value]),
          })),
        ]}
        choice={choice}
        period={days}
        onChange={choose}
      />
      {typeof choice !== 'string' && (
        <Button
          label={t('search.showDates')}
          disabled={days.to < days.from}
          onPress={() => onChoose(days)}
        />
      )}
    </Sheet>
  );
}
