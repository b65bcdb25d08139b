import type {Routes} from '@/navigation/routes';
import {reportScreen} from './screens/ReportScreen';

export const reportRoutes: Routes = {
  CashFlowReport: {component: reportScreen('cashFlow')},
  AgeingReport: {component: reportScreen('ageing')},
  StockReport: {component: reportScreen('stock')},
  BalancesReport: {component: reportScreen('balances')},
};
