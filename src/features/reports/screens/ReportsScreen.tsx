import {useState, type ReactNode} from 'react';

import {PERIOD_WORDS} from '@documents/reports';
import {REPORT_NAMES} from '@domain/reports';
import {
  REPORT_PERIODS,
  reportPeriod,
  type ReportPeriodChoice,
  type ReportPeriodName,
} from '@domain/reports/periods';
import {PeriodInput} from '@/components/form/PeriodInput';
import {Screen} from '@/components/ui/Screen';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {ReportCard} from '../components/ReportCard';

export function ReportsScreen(): ReactNode {
  const t = useWords();
  const {today, format} = useOpenShop();
  const [choice, setChoice] = useState<ReportPeriodChoice>('thisMonth');
  const period = reportPeriod(choice, today);
  const isValid = period.from <= period.to;
  return (
    <Screen
      root
      title={t('tabs.reports')}
      subtitle={isValid ? format.period(period) : undefined}>
      <PeriodInput<ReportPeriodName>
        scroll
        named={REPORT_PERIODS.map(value => ({
          value,
          label: t(PERIOD_WORDS[value]),
        }))}
        choice={choice}
        period={period}
        onChange={setChoice}
      />
      {isValid &&
        REPORT_NAMES.map(name => (
          <ReportCard key={name} name={name} period={period} />
        ))}
    </Screen>
  );
}
