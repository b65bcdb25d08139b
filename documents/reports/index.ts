import type {Report} from '@domain/reports';
import type {ReportPeriodName} from '@domain/reports/periods';
import type {MessageKey} from '@i18n/messages';
import type {Wording} from '../wording';
import {ageingView} from './ageing';
import {balancesView} from './balances';
import {cashFlowView} from './cashFlow';
import {stockView} from './stock';
import type {ReportView} from './view';

export const PERIOD_WORDS: Record<ReportPeriodName, MessageKey> = {
  today: 'dates.today',
  last7Days: 'reports.last7Days',
  thisMonth: 'statements.thisMonth',
  lastMonth: 'statements.lastMonth',
  last12Months: 'reports.last12Months',
};

export function reportView(report: Report, wording: Wording): ReportView {
  switch (report.name) {
    case 'cashFlow':
      return cashFlowView(report, wording);
    case 'ageing':
      return ageingView(report, wording);
    case 'stock':
      return stockView(report, wording);
    case 'balances':
      return balancesView(report, wording);
  }
}
