import type {AgeingReport} from './ageing';
import type {BalancesReport} from './balances';
import type {CashFlowReport} from './cashFlow';
import type {StockReport} from './stock';

export const REPORT_NAMES = [
  'cashFlow',
  'ageing',
  'stock',
  'balances',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

/** Cash flow covers a period. The others stand at the end of its last day. */
export type Report =
  CashFlowReport | AgeingReport | StockReport | BalancesReport;
